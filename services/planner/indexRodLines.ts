import {pairs, range} from 'd3-array';

import {
  getPointDistanceM,
  interpolatePoint,
  type Point,
} from '../../models/geometry';
import {EdgeIndex} from './chart/EdgeIndex';

/** All lines meet at the bank, so the boat cannot keep off this much of each. */
const SHARED_LENGTH_M = 30;
/** A rod that fishes this near to the target shares the spot, and its line runs beside the new one. */
const SAME_SPOT_M = 10;
const STEP_M = 1;

function trimBankEnd(line: readonly Point[]): Point[] {
  for (const [index, [from, to]] of pairs(line).entries()) {
    const first = range(0, 1, STEP_M / getPointDistanceM(from, to))
      .map(fraction => interpolatePoint(from, to, fraction))
      .find(point => getPointDistanceM(line[0], point) >= SHARED_LENGTH_M);
    if (first) {
      return [first, ...line.slice(index + 1)];
    }
  }
  return [];
}

/** The parts of `lines`, each from the bank to its spot, that a trip to `target` should keep off. */
export function indexRodLines(
  lines: readonly (readonly Point[])[],
  target: Point,
): EdgeIndex {
  const index = new EdgeIndex();
  for (const line of lines.map(trimBankEnd)) {
    const spot = line.at(-1);
    if (spot && getPointDistanceM(spot, target) > SAME_SPOT_M) {
      index.addPolyline(line, null);
    }
  }
  return index;
}
