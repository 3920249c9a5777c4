import {mean} from 'd3-array';

import type {Point} from '../../../models/geometry';
import {getSeparationM} from '../filters/Sample';
import {interpolatePoint, type Peak, type ProfilePoint} from './findPeaks';

/** Where one pass crosses a rise. Its position is midway between its sides, and its depth is that of the top. */
export interface Crest extends ProfilePoint {
  /** Identifies it, since the links of two tiles may hold separate copies. */
  key: string;
  /** The unit direction of the pass, in which `profile` is ordered. */
  direction: Point;
  /** Foot, middle of the side, shoulder, top, shoulder, middle of the side, foot. */
  profile: ProfilePoint[];
  reliefM: number;
  /** Along the pass, between the middles of the sides. */
  lengthM: number;
  /** Along the pass, from shoulder to middle on the steeper side. */
  upperSideM: number;
}

/** Null unless the bottom falls on both sides of the peak. */
export function toCrest({
  vertex,
  direction,
  behind,
  ahead,
}: Peak): Crest | null {
  if (!ahead) {
    return null;
  }
  const top = [...behind.top, ...ahead.top];
  const depthM = mean(top, point => point.depthM) ?? vertex.depthM;
  const value = mean(top, point => point.value) ?? vertex.value;
  return {
    ...interpolatePoint(behind.middle, ahead.middle, 0.5),
    depthM,
    value,
    key: `${vertex.x},${vertex.y}`,
    direction,
    profile: [
      behind.foot,
      behind.middle,
      behind.shoulder,
      {
        ...interpolatePoint(behind.shoulder, ahead.shoulder, 0.5),
        depthM,
        value,
      },
      ahead.shoulder,
      ahead.middle,
      ahead.foot,
    ],
    reliefM: (behind.foot.depthM + ahead.foot.depthM) / 2 - depthM,
    upperSideM: Math.min(
      ...[behind, ahead].map(side =>
        getSeparationM(side.shoulder, side.middle),
      ),
    ),
    lengthM: getSeparationM(behind.middle, ahead.middle),
  };
}
