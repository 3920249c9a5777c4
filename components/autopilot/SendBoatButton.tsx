import {range} from 'd3-array';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getBoatControls} from '../../models/boatControls';
import {getDistanceM} from '../../models/geometry';
import type {Spot} from '../../models/spot';
import {getFreshPosition} from '../../services/connection/selectors';
import {SPACING} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {SegmentedControl} from '../generic/SegmentedControl';
import {Sheet} from '../generic/Sheet';
import {SwitchRow} from '../generic/SwitchRow';
import {useFormat} from '../generic/useFormat';
import {useServices} from '../generic/useServices';
import {getHopperName} from './getHopperName';
import {MissionButton} from './MissionButton';
import {useBoat} from './useBoat';
import {useBoatCommand} from './useBoatCommand';

interface SendBoatProps {
  spot: Pick<Spot, 'name' | 'lat' | 'lon'>;
}

export function SendBoatButton({spot}: SendBoatProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const closeSheet = (): void => setSheetVisible(false);
  return (
    <>
      <MissionButton
        kind="sendBoat"
        icon="navigation-variant"
        label={t('autopilot.sendBoat.action')}
        onPress={() => setSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('autopilot.sendBoat.title', {name: spot.name})}
        onClose={closeSheet}>
        <SendBoatForm spot={spot} onSubmit={closeSheet} />
      </Sheet>
    </>
  );
}

function SendBoatForm({
  spot,
  onSubmit,
}: SendBoatProps & {onSubmit(): void}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {missions} = useServices();
  const runCommand = useBoatCommand();
  const position = useBoat(getFreshPosition);
  const {hopperCount} = useBoat(boat => getBoatControls(boat?.device));
  const [hopperIndex, setHopperIndex] = useState<number | null>(null);
  const [returnAfter, setReturnAfter] = useState(false);

  const hopperOptions = range(hopperCount).map(index => ({
    value: index,
    label: t(`autopilot.hoppers.${getHopperName(index, hopperCount)}`, {
      number: index + 1,
    }),
  }));
  const sendBoat = (): void => {
    onSubmit();
    runCommand(() =>
      missions.sendBoat({target: spot, hopperIndex, returnAfter}),
    );
  };

  return (
    <>
      <AppText color="secondaryText">
        {t('autopilot.sendBoat.summary', {
          distance: format.distance(position && getDistanceM(position, spot)),
        })}
      </AppText>
      {hopperCount > 0 && (
        <View style={styles.field}>
          <AppText variant="strong">{t('autopilot.sendBoat.bait')}</AppText>
          <SegmentedControl
            accessibilityLabel={t('autopilot.sendBoat.bait')}
            options={[
              {value: null, label: t('autopilot.sendBoat.noRelease')},
              ...hopperOptions,
            ]}
            value={hopperIndex}
            onChange={setHopperIndex}
          />
        </View>
      )}
      <SwitchRow
        title={t('autopilot.sendBoat.returnAfter')}
        value={returnAfter}
        onChange={setReturnAfter}
      />
      <Button
        icon="navigation-variant"
        label={t('autopilot.sendBoat.confirm')}
        onPress={sendBoat}
      />
    </>
  );
}

const styles = StyleSheet.create({field: {gap: SPACING.sm}});
