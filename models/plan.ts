// The inputs and results of the planner in services/planner.
import type {DepthGrid} from './depthMap';
import type {AreaOutline, MapAreaKind} from './mapArea';
import type {Position} from './position';
import type {SurveyPass} from './surveyCoverage';

export const DEFAULT_MIN_DEPTH_M = 0.5;
export const CLEARANCE_M = 5;

export interface ChartSource {
  /** Usually the boat. A chart covers 5 km around it. */
  centre: Position;
  /** Without the expired ones. */
  areas: readonly AreaOutline[];
  /** At today's level. Null when nothing is surveyed. */
  depthGrid: DepthGrid | null;
  minDepthM?: number;
}

export type ObstacleKind = MapAreaKind | 'shallow';

export interface Obstacle {
  kind: ObstacleKind;
  /** Into `ChartSource.areas`; null for a shallow. */
  areaIndex: number | null;
}

export interface ObstacleHit extends Obstacle {
  position: Position;
  distanceM: number;
}

/** The part of the planner's chart that rules in `models/` need. */
export interface ObstacleSource {
  findObstacleAt(position: Position): Obstacle | null;
  findObstacleAhead(from: Position, to: Position): ObstacleHit | null;
  isSuspectAt(position: Position): boolean;
}

/** `suspect` is unmeasured water where the soundings around it suggest land or a shallow. */
export type StretchKind = 'interpolated' | 'unsurveyed' | 'suspect';

/** A part of a path over water that is neither measured nor crossed. */
export interface Stretch {
  kind: StretchKind;
  positions: Position[];
  lengthM: number;
}

export interface PlannedPath {
  /** Starts with the start. */
  waypoints: Position[];
  lengthM: number;
  stretches: Stretch[];
  /** Of the `unsurveyed` and `suspect` stretches. */
  unsurveyedLengthM: number;
  /** Null when the whole path is off the depth map. */
  leastDepth: (Position & {depthM: number}) | null;
}

export type Refusal = {
  status: 'blocked';
  /** What to mark on the map. */
  position: Position;
} & (
  | {
      /** `startObstructed` and `targetObstructed`: it lies in `obstacle`. `noWay`: `obstacle` is the first on the straight line, if any is. */
      reason: 'startObstructed' | 'targetObstructed' | 'noWay';
      obstacle: Obstacle | null;
    }
  | {
      /** `noPasses`: the survey has no pass left that the boat can reach. `tooLong`: not one pass fits `maxLengthM`. */
      reason: 'tooFar' | 'tooManyWaypoints' | 'tooLong' | 'noPasses';
    }
);

interface PlanRequest {
  start: Position;
  /** For the whole result, with the start and the way to Home. */
  maxWaypointCount: number;
  /** Polylines that the boat has travelled, each without a gap in its fixes. */
  crossedPaths?: readonly (readonly Position[])[];
}

export interface TripRequest extends PlanRequest {
  /** Visited in order; empty for Return. */
  targets: readonly Position[];
  /** Adds the way back, from the last target or the start. */
  home?: Position | null;
  /** The other rods' lines, each from the bank to its spot. The path keeps off them where a short detour allows it. */
  rodLines?: readonly (readonly Position[])[];
}

export interface TripPlan extends PlannedPath {
  status: 'ok';
  /** The index in `waypoints` of each of the targets. The way back follows the last. */
  targetIndexes: number[];
}

export interface SurveyRequest extends PlanRequest {
  home: Position;
  outline: readonly Position[];
  spacingM: number;
  /** Continues a survey: the `passes` of its last plan, with `isRecorded` updated. */
  passes?: readonly SurveyPass[];
  /** For the whole result, with the way to Home. */
  maxLengthM?: number;
}

/** The next part of a survey, from the start to Home. */
export interface SurveyPartPlan extends PlannedPath {
  status: 'ok';
  /** Of the whole survey. Store them to continue it. */
  passes: SurveyPass[];
  /** The indexes in `passes` of those in this part, in driving order. */
  passIndexes: number[];
  /** The index in `waypoints` at which the last pass ends and the way to Home begins. */
  returnIndex: number;
  /** The unrecorded passes that this part leaves for later ones. */
  remainingPassCount: number;
  /** The share of the outline that `passes` cover. The rest is too near an obstacle, suspect or out of reach. */
  coveredFraction: number;
}
