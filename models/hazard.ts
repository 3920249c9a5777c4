import {pairs, range} from 'd3-array';

import {createProjection, getDistanceM} from './geometry';
import type {Obstacle, ObstacleHit, ObstacleKind, ObstacleSource} from './plan';
import type {Position} from './position';

/** 2 s for the status to arrive, 2 s for the angler to react, and 4 s of coasting. */
const LOOKAHEAD_S = 8;
/** The hull, and the error of the fix and of a drawn outline. */
const MARGIN_M = 3;
/** Below this, GPS noise hides the direction of travel. */
const MIN_SPEED_MPS = 0.25;
const MIN_BASELINE_M = 0.7;
/** The angler brings the boat this near to Home on purpose, whatever the bank is like there. */
const LAUNCH_RADIUS_M = 10;
/** The suspect water along a bank reaches this far out. */
const SUSPECT_LAUNCH_RADIUS_M = 30;
const SUSPECT_STEP_M = 1;
/** How far past an ignored edge the search continues. */
const EDGE_STEP_M = 0.2;

export type Hazard =
  'land' | 'suspectedLand' | 'shallow' | 'exclusionZone' | 'exclusionLine';

const HAZARDS: Record<ObstacleKind, Hazard> = {
  shoreline: 'land',
  island: 'land',
  shallow: 'shallow',
  exclusionZone: 'exclusionZone',
  exclusionLine: 'exclusionLine',
};

export interface BoatMotion {
  position: Position;
  /** Of the last few seconds, oldest first. They give the direction, which in reverse or in wind is not the heading. */
  previousPositions: readonly Position[];
  speedMps: number;
  homePosition: Position | null;
}

function isGround({kind}: Obstacle): boolean {
  return HAZARDS[kind] === 'land' || kind === 'shallow';
}

/** What the boat reaches soon if it keeps its speed and direction. */
export function findHazardAhead(
  chart: ObstacleSource,
  {position, previousPositions, speedMps, homePosition}: BoatMotion,
): Hazard | null {
  const origin = previousPositions.findLast(
    previous => getDistanceM(previous, position) >= MIN_BASELINE_M,
  );
  if (!origin || speedMps < MIN_SPEED_MPS) {
    return null;
  }
  const {project, unproject} = createProjection(position);
  const {x, y} = project(origin);
  const getPositionAhead = (distanceM: number): Position => {
    const scale = -distanceM / Math.hypot(x, y);
    return unproject({x: x * scale, y: y * scale});
  };
  const currentObstacle = chart.findObstacleAt(position);
  const isLeavingBank =
    currentObstacle !== null && HAZARDS[currentObstacle.kind] === 'land';
  const isNearHome = (other: Position, radiusM: number): boolean =>
    homePosition !== null && getDistanceM(other, homePosition) <= radiusM;
  const isIgnored = (hit: ObstacleHit): boolean =>
    (isLeavingBank && hit.kind === 'shallow') ||
    (isGround(hit) && isNearHome(hit.position, LAUNCH_RADIUS_M));

  const lookaheadM = speedMps * LOOKAHEAD_S + MARGIN_M;
  let searchedM = 0;
  while (searchedM < lookaheadM) {
    const hit = chart.findObstacleAhead(
      getPositionAhead(searchedM),
      getPositionAhead(lookaheadM),
    );
    if (!hit) {
      break;
    }
    if (!isIgnored(hit)) {
      return HAZARDS[hit.kind];
    }
    searchedM += hit.distanceM + EDGE_STEP_M;
  }
  // As with an obstacle, only entering suspect water counts.
  const entersSuspectWater = pairs(
    range(0, lookaheadM, SUSPECT_STEP_M).map(getPositionAhead),
  ).some(
    ([previous, next]) =>
      chart.isSuspectAt(next) &&
      !chart.isSuspectAt(previous) &&
      !isNearHome(next, SUSPECT_LAUNCH_RADIUS_M),
  );
  return entersSuspectWater ? 'suspectedLand' : null;
}
