import {sort} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getDistanceM} from '../../models/geometry';
import type {RodWithSpot} from '../../models/rod';
import type {Spot} from '../../models/spot';
import {AppText} from '../generic/display/AppText';
import {ChoiceRow} from '../generic/forms/ChoiceRow';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useSaveChange} from '../generic/hooks/useSaveChange';
import {useServices} from '../generic/hooks/useServices';
import {Sheet} from '../generic/overlays/Sheet';
import {Banner} from '../generic/states/Banner';
import {useLaunchSite} from '../queries/useLaunchSite';
import {useSpots} from '../queries/useSpots';

/** The others are assigned from their card on the map. */
const MAX_SPOT_COUNT = 30;

interface RodSpotPickerProps {
  rod: RodWithSpot;
  onClose(): void;
}

/** The water's spots, nearest first. Mount it to open it. */
export function RodSpotPicker({
  rod,
  onClose,
}: RodSpotPickerProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {rods} = useServices();
  const saveChange = useSaveChange();
  const launchSite = useLaunchSite();
  const {spots, isError} = useSpots();
  const {number, waterId} = rod;
  const origin = launchSite ?? rod.spot;
  const nearestSpots = sort(
    spots.filter(spot => spot.waterId === waterId),
    spot => (origin ? getDistanceM(origin, spot) : 0),
  ).slice(0, MAX_SPOT_COUNT);

  const getSubtitle = (spot: Spot): string =>
    [
      spot.depthM !== null && formatter.formatDepth(spot.depthM),
      launchSite && formatter.formatWraps(getDistanceM(launchSite, spot)),
    ]
      .filter(Boolean)
      .join(' · ');
  const assignSpot = (spotId: string): void =>
    saveChange(() => rods.assignSpot({waterId, number, spotId}).then(onClose));

  return (
    <Sheet visible title={t('rods.chooseSpot', {number})} onClose={onClose}>
      {isError && <Banner tone="danger" message={t('common.loadFailed')} />}
      <View>
        {nearestSpots.map(spot => (
          <ChoiceRow
            key={spot.id}
            title={spot.name}
            subtitle={getSubtitle(spot)}
            selected={spot.id === rod.spotId}
            onPress={() => assignSpot(spot.id)}
          />
        ))}
      </View>
      <AppText color="secondaryText">{t('rods.chooseSpotHint')}</AppText>
    </Sheet>
  );
}
