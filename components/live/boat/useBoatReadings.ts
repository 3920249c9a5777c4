import {useStore} from 'zustand';

import {getBearingDeg, getDistanceM} from '../../../models/geometry';
import {toPosition} from '../../../models/position';
import {getFreshStatus} from '../../../services/connection/selectors';
import {useBoat} from '../../autopilot/useBoat';
import {useServices} from '../../generic/hooks/useServices';

/** Each value is null when it is unknown or stale. */
export interface BoatReadings {
  headingDeg: number | null;
  speedMps: number | null;
  satelliteCount: number | null;
  accuracyM: number | null;
  homeDistanceM: number | null;
  /** From the boat to Home. */
  homeBearingDeg: number | null;
}

export function useBoatReadings(): BoatReadings {
  const status = useBoat(getFreshStatus);
  const {home} = useServices();
  const homePosition = useStore(home.store, state => state.homePosition);
  const position = status && toPosition(status);
  const hasBothEnds = position && homePosition;
  return {
    headingDeg: status?.headingDeg ?? null,
    speedMps: status?.speedMps ?? null,
    satelliteCount: status?.satelliteCount ?? null,
    accuracyM: position ? status.accuracyM : null,
    homeDistanceM: hasBothEnds && getDistanceM(position, homePosition),
    homeBearingDeg: hasBothEnds && getBearingDeg(position, homePosition),
  };
}
