import {range} from 'd3-array';

import type {Position} from '../../../models/position';
import {MAX_ROUTE_WAYPOINT_COUNT} from '../../../models/route';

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
