import {median, pairs} from 'd3-array';

import {getDistanceM} from '../../../../models/geometry';
import type {Position} from '../../../../models/position';

/** Consecutive soundings are closer together than this. */
const MIN_SPOT_SPACING_M = 25;

/** Tells named places from soundings that carry their track's name, a few remarks or IDs such as P1, P2. */
export function isListOfSpots(
  rows: (Position & {name: string})[],
  hasDepthColumn: boolean,
): boolean {
  const names = rows.map(({name}) => name).filter(Boolean);
  const isMostlyDistinct = (texts: string[]): boolean =>
    new Set(texts).size > rows.length / 2;
  const isSparse =
    (median(pairs(rows, getDistanceM)) ?? Infinity) > MIN_SPOT_SPACING_M;
  if (!hasDepthColumn) {
    return isSparse || isMostlyDistinct(names);
  }
  return (
    isMostlyDistinct(names.map(removeIds)) ||
    (isSparse && names.length > rows.length / 2 && new Set(names).size > 1)
  );
}

function removeIds(name: string): string {
  return name.replace(/\S+/g, word => (/\d/.test(word) ? '' : word));
}
