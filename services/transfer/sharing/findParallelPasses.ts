import {pairs, range} from 'd3-array';

import {getTurnDeg} from '../../../models/angle';
import {getBearingDeg, getDistanceM} from '../../../models/geometry';
import type {Position} from '../../../models/position';

const PARALLEL_TOLERANCE_DEG = 15;
/** A pass, a step aside and the pass back. */
const LEGS_PER_TURN = 3;
/** A trip's way out and way back can make one such turn. */
const MIN_TURN_COUNT = 2;

/** The indexes in `path` where a survey's first pass starts and its last pass ends; null if it holds no survey. */
export function findParallelPasses(
  path: Position[],
): {firstIndex: number; lastIndex: number} | null {
  const legs = pairs(path, (from, to) => ({
    bearingDeg: getBearingDeg(from, to),
    lengthM: getDistanceM(from, to),
  }));
  const lastTurnIndex = legs.length - LEGS_PER_TURN;
  const turnIndexes = range(lastTurnIndex + 1).filter(index => {
    const [pass, step, nextPass] = legs.slice(index, index + LEGS_PER_TURN);
    const turnDeg = getTurnDeg(pass.bearingDeg, nextPass.bearingDeg);
    return (
      Math.abs(turnDeg) >= 180 - PARALLEL_TOLERANCE_DEG &&
      step.lengthM < Math.min(pass.lengthM, nextPass.lengthM)
    );
  });
  // The first and the last leg can be passes, but every trip has them too.
  const innerIndexes = turnIndexes.filter(
    index => index > 0 && index < lastTurnIndex,
  );
  return innerIndexes.length < MIN_TURN_COUNT
    ? null
    : {
        firstIndex: turnIndexes[0],
        lastIndex: turnIndexes[turnIndexes.length - 1] + LEGS_PER_TURN,
      };
}
