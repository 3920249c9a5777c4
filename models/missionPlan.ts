import {isReturning, type Mission} from './mission';
import type {ObstacleKind, Refusal, Stretch} from './plan';
import type {Position} from './position';
import type {Route} from './route';
import type {SurveyArea, SurveyPass} from './surveyCoverage';
import type {TrailWarning} from './trail';

export const TRIP_SPEEDS_MPS = [0.5, 1, 1.5] as const;
/** A shorter stretch lies within the error of the boat's fix. */
export const MAX_IGNORED_STRETCH_M = 5;
/** A longer leg leads to a spot or route of another water, and so into the bank. */
export const MAX_LEG_M = 2000;

/** Beyond the margin of crossed water, a longer stretch has room for a jetty. */
const MAX_UNSEEN_STRETCH_M = 1;

export interface SendBoatRequest {
  kind: 'sendBoat';
  target: Position;
  /** Null, like `spotId`, for a position that is not saved. */
  name: string | null;
  spotId: string | null;
  /** The boat passes it on the way to `target`. */
  approachPosition: Position | null;
  hopperIndexes: number[];
  shouldReturn: boolean;
  /** Null is the boat's own cruise speed. */
  speedMps: number | null;
  /** Set when the trip baits this rod. */
  rod?: {id: string; number: number};
}

export interface RouteRequest extends Pick<
  Route,
  'name' | 'waypoints' | 'shouldReturn' | 'speedMps'
> {
  kind: 'route';
}

export interface SurveyMissionRequest extends SurveyArea {
  kind: 'survey';
  /** Continues a survey with those that are not recorded. */
  passes?: SurveyPass[];
  speedMps: number | null;
}

/** What the angler asks for. */
export type MissionRequest =
  SendBoatRequest | RouteRequest | SurveyMissionRequest | {kind: 'return'};

/** What a plan was made for; it is outdated once any of this has changed. */
export interface PlanBasis {
  deviceId: string;
  start: Position;
  homePosition: Position;
  chartRevision: number;
}

export interface AcceptedPath {
  status: 'ok';
  /** Uploaded as it is. */
  mission: Mission;
  outboundLengthM: number;
  /** From the last target to Home, whether or not the mission includes it. */
  returnLengthM: number;
  /** The parts over water that is neither measured nor crossed. */
  stretches: Stretch[];
  leastDepthM: number | null;
  trailWarning: TrailWarning | null;
  /** The share of a survey's outline that its passes cover. */
  coveredFraction?: number;
}

export interface RefusedPath {
  status: 'refused';
  reason:
    | Refusal['reason']
    | 'homeObstructed'
    | 'missingHopper'
    | 'invalidRoute'
    | 'invalidOutline'
    | 'chartUnavailable';
  /** What to mark on the map. */
  position: Position | null;
  obstacleKind?: ObstacleKind;
}

export type MissionPath = AcceptedPath | RefusedPath;
export type MissionPlan = MissionPath & {
  request: MissionRequest;
  basis: PlanBasis;
};
export type AcceptedPlan = MissionPlan & AcceptedPath;

export function getDrivenLengthM(path: AcceptedPath): number {
  const {mission, outboundLengthM, returnLengthM} = path;
  return outboundLengthM + (isReturning(mission) ? returnLengthM : 0);
}

export function getStretchLengthM(stretches: readonly Stretch[]): number {
  return stretches.reduce((sumM, {lengthM}) => sumM + lengthM, 0);
}

/** True unless the whole way is measured or has been crossed. */
export function needsConfirmation(path: MissionPath): boolean {
  return (
    path.status !== 'ok' ||
    path.trailWarning !== null ||
    path.stretches.some(
      ({kind, lengthM}) =>
        kind === 'suspect' ||
        (kind === 'unsurveyed' && lengthM > MAX_UNSEEN_STRETCH_M),
    ) ||
    getStretchLengthM(path.stretches) > MAX_IGNORED_STRETCH_M
  );
}

/** What a preview must keep in view. */
export function listPlanPositions(plan: MissionPlan): Position[] {
  const {request, basis} = plan;
  if (plan.status === 'ok') {
    return plan.mission.waypoints;
  }
  return [
    basis.start,
    ...(plan.position ? [plan.position] : []),
    ...(request.kind === 'sendBoat' ? [request.target] : []),
    ...(request.kind === 'route' ? request.waypoints : []),
    ...(request.kind === 'survey' ? request.corners : []),
  ];
}
