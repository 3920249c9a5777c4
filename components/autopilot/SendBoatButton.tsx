import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getBoatControls} from '../../models/boatControls';
import type {Position} from '../../models/position';
import type {Spot} from '../../models/spot';
import {MissionButton} from './MissionButton';
import {useTripStore} from './tripStore';
import {useBoat} from './useBoat';

/** Opens the preview of a trip to a saved spot, or to any other position. */
export function SendBoatButton({
  target,
}: {
  target: Spot | Position;
}): ReactElement {
  const {t} = useTranslation();
  const tripStore = useTripStore();
  const {hopperCount} = useBoat(boat => getBoatControls(boat?.device));
  const spot = 'id' in target ? target : null;
  const openPreview = (): void =>
    tripStore.setState(({sendBoatDefaults}) => ({
      pendingRequest: {
        ...sendBoatDefaults,
        kind: 'sendBoat',
        target: {lat: target.lat, lon: target.lon},
        name: spot?.name ?? null,
        spotId: spot?.id ?? null,
        approachPosition: spot?.approachPosition ?? null,
        // The defaults can be from a boat with more hoppers.
        hopperIndexes: sendBoatDefaults.hopperIndexes.filter(
          index => index < hopperCount,
        ),
      },
    }));
  return (
    <MissionButton
      kind="sendBoat"
      icon="navigation-variant"
      label={t(spot ? 'autopilot.sendBoat.action' : 'autopilot.sendBoat.here')}
      onPress={openPreview}
    />
  );
}
