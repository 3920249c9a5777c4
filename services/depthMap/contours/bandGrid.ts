import type {Field} from '../surface/grid';
import {SMOOTH_NODE_COUNT} from '../surface/smoothField';

/** Nodes per side. A frame of nodes outside every band closes the rings along the tile's border. */
export const SIZE = SMOOTH_NODE_COUNT + 2;
export const FRAME = -2;
export const UNPAINTED = -1;
/** `RingTracer` has one bit per band. */
const MAX_BAND_INDEX = 30;

export interface BandGrid {
  /** Each node's band, `FRAME` or `UNPAINTED`. */
  bandIndexes: Int8Array;
  /** The nodes that are in a higher band than their eastern neighbour. Every ring passes one. */
  startNodes: number[];
}

function createUnpaintedGrid(): BandGrid {
  const bandIndexes = new Int8Array(SIZE * SIZE).fill(FRAME);
  for (let row = 1; row <= SMOOTH_NODE_COUNT; row++) {
    bandIndexes.fill(UNPAINTED, row * SIZE + 1, (row + 1) * SIZE - 1);
  }
  return {bandIndexes, startNodes: []};
}

/** `levels` ascend in steps of `interval`, and the first band also holds all lower values. */
export function classifyField(
  {values, coverage}: Field,
  levels: number[],
  interval: number,
): BandGrid {
  const {bandIndexes, startNodes} = createUnpaintedGrid();
  const firstLevel = levels[0];
  const lastBand = Math.min(levels.length - 1, MAX_BAND_INDEX);
  let source = 0;
  for (let row = 1; row <= SMOOTH_NODE_COUNT; row++) {
    const end = (row + 1) * SIZE - 1;
    let westBand = UNPAINTED;
    for (let node = row * SIZE + 1; node < end; node++, source++) {
      let band = UNPAINTED;
      if (coverage[source] > 0) {
        const index = (values[source] - firstLevel) / interval;
        band = index > lastBand ? lastBand : index > 0 ? index | 0 : 0;
        bandIndexes[node] = band;
      }
      if (westBand > band) {
        startNodes.push(node - 1);
      }
      westBand = band;
    }
    startNodes.push(end - 1);
  }
  return {bandIndexes, startNodes};
}

/** One band, of the nodes that are 1 in `mask`. The others are 0. */
export function classifyMask(mask: Int8Array): BandGrid {
  const {bandIndexes, startNodes} = createUnpaintedGrid();
  for (let start = mask.indexOf(1); start >= 0;) {
    const row = Math.floor(start / SMOOTH_NODE_COUNT);
    const rowEnd = (row + 1) * SMOOTH_NODE_COUNT;
    const runEnd = mask.indexOf(0, start);
    const end = runEnd >= 0 && runEnd < rowEnd ? runEnd : rowEnd;
    const frameOffset = SIZE + 1 + 2 * row;
    bandIndexes.fill(0, start + frameOffset, end + frameOffset);
    startNodes.push(end - 1 + frameOffset);
    start = mask.indexOf(1, end);
  }
  return {bandIndexes, startNodes};
}
