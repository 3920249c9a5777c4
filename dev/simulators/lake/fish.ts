import type {Point} from '../../../models/geometry';
import type {FishTarget} from '../../../models/sonarFrame';
import {getValueNoise, hashToUnit} from './noise';

/** Fish are generated per cell, so finding those near a point visits nine cells. */
const CELL_SIZE_M = 6;
const SWIM_RADIUS_M = 2;
const MAX_SCATTERED_FISH_COUNT = 2;
const MAX_SHOAL_FISH_COUNT = 9;

export interface Fish extends Point {
  id: string;
  /** From 0 at the surface to 1 at the bottom. */
  relativeDepth: number;
  size: FishTarget['size'];
}

function getFishCount(column: number, row: number): number {
  const value = hashToUnit(column, row);
  const isShoal = getValueNoise(column / 1.5, row / 1.5, 8) > 0.5;
  const maxCount = isShoal ? MAX_SHOAL_FISH_COUNT : MAX_SCATTERED_FISH_COUNT;
  return Math.round(value * maxCount);
}

/** Each fish circles slowly, so some also pass under a sonar that lies still. */
function createFish(
  column: number,
  row: number,
  index: number,
  timeMs: number,
): Fish {
  const getRandom = (channel: number): number =>
    hashToUnit(column, row, 100 + 8 * index + channel);
  const periodMs = 40_000 + 40_000 * getRandom(0);
  const angleRad = 2 * Math.PI * (getRandom(1) + timeMs / periodMs);
  const cellDepth = 0.45 + 0.35 * hashToUnit(column, row, 9);
  return {
    id: `${column},${row},${index}`,
    x:
      (column + getRandom(2)) * CELL_SIZE_M +
      SWIM_RADIUS_M * Math.cos(angleRad),
    y: (row + getRandom(3)) * CELL_SIZE_M + SWIM_RADIUS_M * Math.sin(angleRad),
    relativeDepth: cellDepth + 0.26 * (getRandom(4) - 0.5),
    size: ([1, 1, 2, 2, 3] as const)[Math.floor(5 * getRandom(5))],
  };
}

/** Includes every fish within 4 m of `point`. */
export function findNearbyFish(point: Point, timeMs: number): Fish[] {
  const centreColumn = Math.floor(point.x / CELL_SIZE_M);
  const centreRow = Math.floor(point.y / CELL_SIZE_M);
  const fish: Fish[] = [];
  for (let row = centreRow - 1; row <= centreRow + 1; row++) {
    for (let column = centreColumn - 1; column <= centreColumn + 1; column++) {
      const fishCount = getFishCount(column, row);
      for (let index = 0; index < fishCount; index++) {
        fish.push(createFish(column, row, index, timeMs));
      }
    }
  }
  return fish;
}
