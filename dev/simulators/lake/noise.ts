import {clamp, interpolate} from '../../../models/math';

/** A repeatable pseudo-random value in [0, 1) for three integers. */
export function hashToUnit(first: number, second: number, seed = 0): number {
  let hash =
    Math.imul(first, 0x27d4eb2d) ^
    Math.imul(second, 0x165667b1) ^
    Math.imul(seed + 1, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Rises smoothly from 0 at `from` to 1 at `to`. */
export function getSmoothStep(value: number, from: number, to: number): number {
  const fraction = clamp((value - from) / (to - from), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Smooth noise in [-1, 1] whose features are about one unit wide. */
export function getValueNoise(x: number, y: number, seed: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const interpolateRow = (rowIndex: number): number =>
    interpolate(
      hashToUnit(column, rowIndex, seed),
      hashToUnit(column + 1, rowIndex, seed),
      getSmoothStep(x, column, column + 1),
    );
  const value = interpolate(
    interpolateRow(row),
    interpolateRow(row + 1),
    getSmoothStep(y, row, row + 1),
  );
  return 2 * value - 1;
}
