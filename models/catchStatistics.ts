import {extent, range} from 'd3-array';

import type {DepthUnit} from './settings';
import {toDepthUnit} from './units';

const MAX_DEPTH_BAND_COUNT = 10;
const DEPTH_BAND_WIDTHS = {
  m: [0.5, 1, 2, 5, 10, 20, 50, 100],
  ft: [1, 2, 5, 10, 20, 50, 100, 300],
};

export interface CatchTotals {
  catchCount: number;
  /** The three weights are null while no catch has one. */
  totalWeightKg: number | null;
  meanWeightKg: number | null;
  maxWeightKg: number | null;
}

/** The catches that share a water, spot, species or bait. */
export interface CatchGroup {
  /** The ID of the water or spot, or the search form of the text. */
  key: string;
  name: string;
  catchCount: number;
  maxWeightKg: number | null;
}

export interface DepthCount {
  depthM: number;
  catchCount: number;
}

/** Groups are ordered by their count, and leave out the catches without a value. */
export interface CatchStatistics {
  totals: CatchTotals;
  byWater: CatchGroup[];
  bySpot: CatchGroup[];
  bySpecies: CatchGroup[];
  byBait: CatchGroup[];
  byDepth: DepthCount[];
  /** 24 counts from midnight, in the phone's time zone. */
  byHour: number[];
  /** 12 counts from January. */
  byMonth: number[];
}

export interface DepthBand {
  /** Both in the display unit; `to` is exclusive. */
  from: number;
  to: number;
  catchCount: number;
}

/** Bands of one round width in `unit`, from the shallowest catch to the deepest. */
export function createDepthBands(
  counts: readonly DepthCount[],
  unit: DepthUnit,
): DepthBand[] {
  if (counts.length === 0) {
    return [];
  }
  // Rounded as on the catch's page, so that "3.0 m" is never in the band below 3.
  const depths = counts.map(
    ({depthM}) => Math.round(10 * toDepthUnit(depthM, unit)) / 10,
  );
  const [min = 0, max = 0] = extent(depths);
  const countBands = (width: number): number =>
    Math.floor(max / width) - Math.floor(min / width) + 1;
  const width =
    DEPTH_BAND_WIDTHS[unit].find(
      candidate => countBands(candidate) <= MAX_DEPTH_BAND_COUNT,
    ) ?? max - min;
  const firstIndex = Math.floor(min / width);
  const bands = range(countBands(width)).map(index => ({
    from: (firstIndex + index) * width,
    to: (firstIndex + index + 1) * width,
    catchCount: 0,
  }));
  depths.forEach((depth, index) => {
    bands[Math.floor(depth / width) - firstIndex].catchCount +=
      counts[index].catchCount;
  });
  return bands;
}
