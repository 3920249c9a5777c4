import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getRodHopperIndexes, type RodWithSpot} from '../../models/rod';
import {HopperField} from '../autopilot/HopperField';
import {useTripStore} from '../autopilot/tripStore';
import {Button} from '../generic/buttons/Button';
import {ButtonRow} from '../generic/buttons/ButtonRow';
import {AppText} from '../generic/display/AppText';
import {useSaveChange} from '../generic/hooks/useSaveChange';
import {useServices} from '../generic/hooks/useServices';
import {ListRow} from '../generic/layout/ListRow';
import {Sheet} from '../generic/overlays/Sheet';
import {useConfirm} from '../generic/overlays/useConfirm';
import {RodSpotPicker} from './RodSpotPicker';
import {useRodBoat} from './useRodBoat';
import {useRodText} from './useRodText';

interface RodSheetProps {
  rod: RodWithSpot;
  onClose(): void;
}

/** A rod's spot and hoppers, and what the angler does with it by hand. Mount it to open it. */
export function RodSheet({rod, onClose}: RodSheetProps): ReactElement {
  const {t} = useTranslation();
  const {records, rods, rodTrips} = useServices();
  const tripStore = useTripStore();
  const confirm = useConfirm();
  const saveChange = useSaveChange();
  const boat = useRodBoat();
  const text = useRodText(rod);
  const [isPickingSpot, setIsPickingSpot] = useState(false);
  const {id, number, spot} = rod;

  const removeRod = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('rods.remove.title', {number}),
      message: t('rods.remove.message'),
      confirmLabel: t('rods.remove.action'),
      destructive: true,
    });
    if (isConfirmed) {
      saveChange(() => records.rods.remove(id));
    }
  };

  if (isPickingSpot) {
    return <RodSpotPicker rod={rod} onClose={() => setIsPickingSpot(false)} />;
  }
  return (
    <Sheet visible title={t('rods.name', {number})} onClose={onClose}>
      <AppText color="secondaryText">{text.state}</AppText>
      <ButtonRow>
        <Button
          variant={boat ? 'secondary' : 'primary'}
          icon="hook"
          label={t('rods.markCast')}
          onPress={() => saveChange(() => rods.markCast(id).then(onClose))}
        />
        {rod.baitedAt && (
          <Button
            variant="secondary"
            icon="hook-off"
            label={t('rods.markReeledIn')}
            onPress={() =>
              saveChange(() => rods.markReeledIn(id).then(onClose))
            }
          />
        )}
      </ButtonRow>
      {boat && (
        <HopperField
          isRequired
          hopperCount={boat.hopperCount}
          hopperIndexes={getRodHopperIndexes(rod, boat.hopperCount)}
          onChange={indexes => saveChange(() => rods.setHoppers(id, indexes))}
        />
      )}
      <View>
        <ListRow
          icon="map-marker-outline"
          title={text.spotName}
          subtitle={text.wraps ?? undefined}
          accessibilityLabel={t('rods.chooseSpot', {number})}
          valueText={text.spotName}
          onPress={() => setIsPickingSpot(true)}
        />
        {boat && spot && (
          <ListRow
            icon="map-marker-path"
            title={t('autopilot.preview.open')}
            subtitle={t('rods.holdHint')}
            onPress={() => {
              onClose();
              const pendingRequest = rodTrips.createRequest(rod, spot);
              tripStore.setState({pendingRequest});
            }}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('rods.remove.action')}
          trailing={null}
          onPress={removeRod}
        />
      </View>
    </Sheet>
  );
}
