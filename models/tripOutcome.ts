import {isReleased, type ReleaseSummary} from './baitRelease';
import {getDistanceM} from './geometry';
import {isReturning} from './mission';
import type {MissionEnd, StopCause} from './missionState';
import type {Position} from './position';

/** The boat's waypoint radius, and what it coasts after that. */
const ARRIVAL_RADIUS_M = 6;

/** What the app has evidence for at the end of a mission. */
export interface TripOutcome {
  /** `finished` means that the boat completed its waypoints, and that it is not known to be at the last one. */
  result:
    | 'arrived'
    | 'atHome'
    | 'awayFromHome'
    | 'finished'
    | 'interrupted'
    | StopCause;
  /** The spot of a Send boat mission. */
  spotName: string | null;
  homeDistanceM: number | null;
  release: ReleaseSummary;
  releaseCount: number;
  confirmedReleaseCount: number;
}

function getArrivalResult(
  {mission, position}: MissionEnd,
  homeDistanceM: number | null,
): TripOutcome['result'] {
  if (isReturning(mission)) {
    if (homeDistanceM === null) {
      return 'finished';
    }
    return homeDistanceM <= ARRIVAL_RADIUS_M ? 'atHome' : 'awayFromHome';
  }
  const target = mission.waypoints.at(-1);
  return position &&
    target &&
    getDistanceM(position, target) <= ARRIVAL_RADIUS_M
    ? 'arrived'
    : 'finished';
}

export function getTripOutcome(
  end: MissionEnd,
  homePosition: Position | null,
): TripOutcome {
  const {mission, outcome, position, release, releases} = end;
  const homeDistanceM =
    position && homePosition && getDistanceM(position, homePosition);
  return {
    result:
      outcome === 'arrived' ? getArrivalResult(end, homeDistanceM) : outcome,
    spotName: mission.kind === 'sendBoat' ? mission.name : null,
    homeDistanceM,
    release,
    releaseCount: releases.length,
    confirmedReleaseCount: releases.filter(isReleased).length,
  };
}
