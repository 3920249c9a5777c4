import simplify from 'simplify-js';

import {createProjection, getPathLengthM} from './geometry';
import type {Position} from './position';

const MIN_TOLERANCE_M = 0.01;
const TOLERANCE_PRECISION = 1.02;

export interface SimplifiedPath {
  points: Position[];
  /** No original point is farther than this from the simplified path. */
  toleranceM: number;
}

/** Projects `path` once, for any number of tolerances. */
export function createPathSimplifier(
  path: readonly Position[],
): (toleranceM: number) => SimplifiedPath {
  const {project} = createProjection(path[0]);
  const points = path.map(position =>
    Object.assign(project(position), {position}),
  );
  return toleranceM => {
    // simplify-js returns the objects that it was given.
    const keptPoints = simplify(points, toleranceM, true) as typeof points;
    return {points: keptPoints.map(point => point.position), toleranceM};
  };
}

/**
 * Bisects the tolerance, and yields the closest fit so far after each step, so
 * that a caller can share the thread. Each fit has both ends of `path`, and
 * at most `maxPointCount` points if that is 2 or more.
 */
export function* fitPathToLimit(
  path: readonly Position[],
  maxPointCount: number,
): Generator<SimplifiedPath> {
  const simplifyPath = createPathSimplifier(path);
  let lowM = MIN_TOLERANCE_M;
  let closest = simplifyPath(getPathLengthM(path));
  yield closest;
  while (closest.toleranceM > lowM * TOLERANCE_PRECISION) {
    const trial = simplifyPath(Math.sqrt(lowM * closest.toleranceM));
    if (trial.points.length > maxPointCount) {
      lowM = trial.toleranceM;
    } else {
      closest = trial;
    }
    yield closest;
  }
}
