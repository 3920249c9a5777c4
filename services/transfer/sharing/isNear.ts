import {getDistanceM, METRES_PER_DEGREE} from '../../../models/geometry';
import type {Position} from '../../../models/position';

export function isNear(
  first: Position,
  second: Position,
  radiusM: number,
): boolean {
  // The first comparison rules out nearly every pair cheaply.
  return (
    Math.abs(first.lat - second.lat) * METRES_PER_DEGREE <= radiusM &&
    getDistanceM(first, second) <= radiusM
  );
}
