import {pairs} from 'd3-array';

import {getBearingDeg, getDistanceM} from '../../../models/geometry';
import type {Position} from '../../../models/position';

const PARALLEL_TOLERANCE_DEG = 15;
/** A trip's way out and way back can make one such turn. */
const MIN_TURN_COUNT = 2;

/** Whether the track through `corners` repeatedly steps aside and runs back, as a survey does. */
export function hasParallelPasses(corners: Position[]): boolean {
  const legs = pairs(corners, (from, to) => ({
    bearingDeg: getBearingDeg(from, to),
    lengthM: getDistanceM(from, to),
  }));
  const turnCount = legs.slice(2).filter((pass, index) => {
    const [previousPass, step] = legs.slice(index);
    const turnDeg = Math.abs(pass.bearingDeg - previousPass.bearingDeg);
    return (
      Math.abs(turnDeg - 180) <= PARALLEL_TOLERANCE_DEG &&
      step.lengthM < Math.min(previousPass.lengthM, pass.lengthM)
    );
  }).length;
  return turnCount >= MIN_TURN_COUNT;
}
