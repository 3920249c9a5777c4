import {median} from 'd3-array';

import {type Block, type DepthGrid, predictDepthM} from './DepthGrid';

/** About 75 m of track. */
const MIN_SAMPLE_COUNT = 10;
const MAX_SAMPLE_COUNT = 120;
const MAX_STANDARD_ERROR_M = 0.05;
/** From the median absolute deviation to the standard error of a median, when neighbouring samples count as one. */
const STANDARD_ERROR_FACTOR = 2.6;
/** A prime step visits every block once, spread over the whole survey. */
const SAMPLING_STEP = 1_000_003;
const BLOCKS_PER_STEP = 256;

interface Comparison {
  /** Null when the samples are too few or disagree. */
  differenceM: number | null;
  /** The blocks of the grid that took part. */
  usedBlocks: Set<Block>;
}

/** How much deeper `blocks` are than `grid` at their positions. */
function* compareBlocks(
  blocks: Block[],
  grid: DepthGrid,
): Generator<void, Comparison> {
  const differencesM: number[] = [];
  const usedBlocks = new Set<Block>();
  for (
    let step = 0;
    step < blocks.length && differencesM.length < MAX_SAMPLE_COUNT;
    step++
  ) {
    const block = blocks[(step * SAMPLING_STEP) % blocks.length];
    const neighbours = grid.listNeighbours(block);
    const depthM =
      neighbours.length > 0 ? predictDepthM(block, neighbours) : null;
    if (depthM !== null) {
      differencesM.push(block.depthM - depthM);
      neighbours.forEach(neighbour => usedBlocks.add(neighbour));
    }
    if (step % BLOCKS_PER_STEP === 0) {
      yield;
    }
  }
  const differenceM = median(differencesM) ?? 0;
  const deviationM =
    median(differencesM, value => Math.abs(value - differenceM)) ?? 0;
  const isReliable =
    differencesM.length >= MIN_SAMPLE_COUNT &&
    STANDARD_ERROR_FACTOR * deviationM <=
      MAX_STANDARD_ERROR_M * Math.sqrt(differencesM.length);
  return {differenceM: isReliable ? differenceM : null, usedBlocks};
}

/** How much deeper `visit` is than `reference`; null with too little overlap. */
export function* compareGrids(
  visit: DepthGrid,
  reference: DepthGrid,
): Generator<void, number | null> {
  const forward = yield* compareBlocks(visit.listBlocks(), reference);
  if (forward.differenceM === null) {
    return null;
  }
  // A plane between two passes lies above a hollow bottom. Comparing both ways cancels that.
  const backward = yield* compareBlocks([...forward.usedBlocks], visit);
  return backward.differenceM === null
    ? forward.differenceM
    : (forward.differenceM - backward.differenceM) / 2;
}
