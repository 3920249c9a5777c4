import {max, range, ticks} from 'd3-array';

import {
  getProfileEnd,
  type ProfileAxis,
  type DepthSample,
} from '../../../../models/profile';
import type {DistanceUnit} from '../../../../models/settings';
import {fromDistanceUnit, toDistanceUnit} from '../../../../models/units';
import type {Formatter} from '../../../../translation/formatter';

const TIME_STEPS_S = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600];
/** Room under the deepest point, so that the line clears the axis. */
const DEPTH_PADDING_RATIO = 1.12;
const MIN_DEPTH_RANGE_M = 1;

/** The plot area in the chart's own coordinates, and the data range that it shows from 0. */
export interface ChartScale {
  left: number;
  top: number;
  width: number;
  height: number;
  endX: number;
  maxDepthM: number;
}

export function getDataRange(
  profiles: DepthSample[][],
): Pick<ChartScale, 'endX' | 'maxDepthM'> {
  const deepestM = max(profiles.flat(), sample => sample.depthM) ?? 0;
  return {
    endX: max(profiles, getProfileEnd) || 1,
    maxDepthM: Math.max(MIN_DEPTH_RANGE_M, DEPTH_PADDING_RATIO * deepestM),
  };
}

export function toChartX(scale: ChartScale, x: number): number {
  return scale.left + (x / scale.endX) * scale.width;
}

export function toChartY(scale: ChartScale, depthM: number): number {
  return scale.top + (Math.max(0, depthM) / scale.maxDepthM) * scale.height;
}

/** Round values from 0 to `end`, about `count` of them. */
export function getAxisTicks(
  axis: ProfileAxis,
  end: number,
  count: number,
  unit: DistanceUnit,
): number[] {
  if (axis === 'distanceM') {
    return ticks(0, toDistanceUnit(end, unit), count)
      .filter(Number.isInteger)
      .map(value => fromDistanceUnit(value, unit));
  }
  if (axis === 'frameIndex') {
    return ticks(0, end, count).filter(Number.isInteger);
  }
  const minStepS = end / 1000 / count;
  const stepS =
    TIME_STEPS_S.find(step => step >= minStepS) ??
    3600 * Math.ceil(minStepS / 3600);
  return range(0, end + 1, 1000 * stepS);
}

export function formatAxisValue(
  formatter: Formatter,
  axis: ProfileAxis,
  value: number,
): string {
  switch (axis) {
    case 'timeMs':
      return formatter.formatDuration(value);
    case 'distanceM':
      return formatter.formatDistance(value);
    case 'frameIndex':
      return formatter.formatNumber(value);
  }
}
