import {range} from 'd3-array';
import simplify from 'simplify-js';

import {createProjection, getPathLengthM} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import {MAX_ROUTE_WAYPOINT_COUNT} from '../../../models/route';
import type {Task} from '../../core/Task';

const MIN_TOLERANCE_M = 0.01;
const TOLERANCE_PRECISION = 1.02;

export interface SimplifiedRoute {
  points: Position[];
  /** No original point is farther than this from the simplified path. */
  toleranceM: number;
}

/** The closest fit to `positions` within the waypoint limit, found by bisecting the tolerance. */
export async function simplifyRoute(
  positions: Position[],
  task: Task,
): Promise<SimplifiedRoute> {
  const points = positions.map(createProjection(positions[0]).project);
  let lowM = MIN_TOLERANCE_M;
  let highM = Math.max(lowM, getPathLengthM(positions));
  while (highM > lowM * TOLERANCE_PRECISION) {
    await task.checkpoint();
    const toleranceM = Math.sqrt(lowM * highM);
    if (simplify(points, toleranceM, true).length > MAX_ROUTE_WAYPOINT_COUNT) {
      lowM = toleranceM;
    } else {
      highM = toleranceM;
    }
  }
  const keptPoints = new Set(simplify(points, highM, true));
  return {
    points: positions.filter((_, index) => keptPoints.has(points[index])),
    toleranceM: highM,
  };
}

/** The fewest parts of similar length within the waypoint limit. Each starts where the last one ends. */
export function splitRoute(positions: Position[]): Position[][] {
  const legCount = positions.length - 1;
  const partCount = Math.ceil(legCount / (MAX_ROUTE_WAYPOINT_COUNT - 1));
  const getBoundary = (partIndex: number): number =>
    Math.round((partIndex * legCount) / partCount);
  return range(partCount).map(partIndex =>
    positions.slice(getBoundary(partIndex), getBoundary(partIndex + 1) + 1),
  );
}
