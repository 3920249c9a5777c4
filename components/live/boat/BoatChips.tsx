import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getBoatControls} from '../../../models/boatControls';
import {isConnected} from '../../../services/connection/selectors';
import {useBoat} from '../../autopilot/useBoat';
import {ReadoutChip} from '../../echogram/ReadoutChip';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useBoatReadings} from './useBoatReadings';

/** The boat panel's readouts, shown on the picture while the panel has no height for them. */
export function BoatChips(): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const hasReadings = useBoat(
    boat => isConnected(boat) && getBoatControls(boat?.device).hasGps,
  );
  const {headingDeg, homeDistanceM} = useBoatReadings();
  const heading = formatter.formatBearing(headingDeg);
  const distance = formatter.formatDistance(homeDistanceM);
  return hasReadings ? (
    <>
      <ReadoutChip
        icon="home"
        text={distance}
        accessibilityLabel={`${t('live.boat.home')}: ${distance}`}
      />
      <ReadoutChip
        icon="compass-outline"
        text={heading}
        accessibilityLabel={`${t('live.boat.heading')}: ${heading}`}
      />
    </>
  ) : null;
}
