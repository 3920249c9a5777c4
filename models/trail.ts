import {minIndex, pairs} from 'd3-array';

import {getDistanceM, getPathLengthM} from './geometry';
import type {Position} from './position';
import {PathSimplifier} from './simplifyPath';

export const MAX_TRAIL_POINT_COUNT = 5000;
const MIN_POINT_SPACING_M = 1;
// A cut loop leaves the travelled path by at most half this radius. Together
// with the tolerance below, that keeps Return within 2 m of it.
const LOOP_RADIUS_M = 2;
const RETURN_TOLERANCE_M = 1;
/** A longer step between points means that fixes were missed, so the path between them is unknown. */
const MAX_STEP_M = 8;
/** Farther than a boat travels during a link gap of some minutes. */
const MIN_JUMP_M = 500;

/** Why the angler must confirm a retraced trail: it may leave the water that the boat crossed, the chart forbids it, or no plan checked it against the no-go areas. */
export type TrailWarning = 'gaps' | 'simplified' | 'obstructed' | 'unchecked';

interface ReturnPath {
  /** From the boat to Home. */
  path: Position[];
  lengthM: number;
  warning: TrailWarning | null;
}

/** Where `position` meets the trail, drops everything that the boat travelled since. */
function cutLoop(trail: Position[], position: Position): Position[] {
  const loopIndex = trail.findIndex(
    point => getDistanceM(point, position) <= LOOP_RADIUS_M,
  );
  return loopIndex < 0 ? trail : trail.slice(0, loopIndex + 1);
}

/** Drops the stretch between a jump and the jump back from it, which a receiver with a lasting error leaves. */
function cutExcursion(trail: Position[], position: Position): Position[] {
  const isDistant = (point: Position): boolean =>
    getDistanceM(point, position) > MIN_JUMP_M;
  const lastPoint = trail.at(-1);
  if (!lastPoint || !isDistant(lastPoint)) {
    return trail;
  }
  const index = trail.findLastIndex(point => !isDistant(point));
  return index >= 0 && getDistanceM(trail[index], trail[index + 1]) > MIN_JUMP_M
    ? trail.slice(0, index + 1)
    : trail;
}

/** Returns `trail` itself when the boat has not moved far enough for a new point. */
export function extendTrail(trail: Position[], position: Position): Position[] {
  const lastPoint = trail.at(-1);
  if (lastPoint && getDistanceM(lastPoint, position) < MIN_POINT_SPACING_M) {
    return trail;
  }
  return [...cutLoop(cutExcursion(trail, position), position), position].slice(
    -MAX_TRAIL_POINT_COUNT,
  );
}

/** Drops the start of the trail when Home has been moved to a later point on it. */
export function trimTrail(
  trail: Position[],
  homePosition: Position,
): Position[] {
  const nearestIndex = minIndex(trail, point =>
    getDistanceM(point, homePosition),
  );
  const isHomeOnTrail =
    nearestIndex >= 0 &&
    getDistanceM(trail[nearestIndex], homePosition) <= MAX_STEP_M;
  return isHomeOnTrail ? trail.slice(nearestIndex) : trail;
}

/** The runs of `trail` between the gaps in its fixes. */
export function splitTrail(trail: readonly Position[]): Position[][] {
  const runs: Position[][] = [];
  trail.forEach((point, index) => {
    if (index === 0 || getDistanceM(trail[index - 1], point) > MAX_STEP_M) {
      runs.push([]);
    }
    runs[runs.length - 1].push(point);
  });
  return runs;
}

/** Retraces `trail` with at most `maxWaypointCount` points, both ends included. */
export function planReturnPath(options: {
  trail: Position[];
  boatPosition: Position;
  homePosition: Position;
  maxWaypointCount: number;
}): ReturnPath {
  const {trail, boatPosition, homePosition, maxWaypointCount} = options;
  const fullPath = [
    homePosition,
    ...cutLoop(trimTrail(trail, homePosition), boatPosition),
    boatPosition,
  ].reverse();

  const simplifier = new PathSimplifier(fullPath, maxWaypointCount);
  const closePath = simplifier.simplify(RETURN_TOLERANCE_M).points;
  const isOverLimit = closePath.length > Math.max(2, maxWaypointCount);
  const path = isOverLimit ? simplifier.fitToLimit().points : closePath;

  const lengthM = getPathLengthM(path);
  if (pairs(fullPath, getDistanceM).some(stepM => stepM > MAX_STEP_M)) {
    return {path, lengthM, warning: 'gaps'};
  }
  const warning = isOverLimit ? 'simplified' : null;
  return {path, lengthM, warning};
}
