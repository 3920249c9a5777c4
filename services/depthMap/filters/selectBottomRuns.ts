// Finds the bottom among runs as the cheapest path through them (Viterbi).
// Costs are in metres of track: a path pays for each jump and for each run that it leaves out.
import {median, quantile, sum} from 'd3-array';

import {clamp} from '../../../models/math';
import {type Run, STEP_TOLERANCE_M, STEP_TOLERANCE_RATIO} from './Run';
import {getSeparationM, type Sample} from './Sample';

/** A shoal needs two jumps, so one of over twice this length is kept, and a fish is not. */
const JUMP_COST = 1.3;
/** A step that exceeds the tolerance by this much costs a whole jump. */
const FULL_JUMP_M = 0.7;
const LINK_SLOPE = 0.1;

// Cost per metre of leaving out a run.
const SHOAL_COST = 1;
const WEED_COST = 0.02;
/** Sound does not pass through the bottom, so a deeper run is strong evidence against a path. */
const DEEPER_COST = 1;
const FAR_DEEPER_COST = 0.25;
const SECOND_ECHO_COST = 0.1;

const FAR_DEEPER_RATIO = 1.8;
const SECOND_ECHO_TOLERANCE = 0.08;
/** Limits the track that one ping of a sparse log stands for. */
const MAX_PING_LENGTH_M = 1.2;
/** Lets pings count while the boat is at rest. */
const MIN_PING_LENGTH_M = 0.005;
const GPS_NOISE_M = 3;
const MAX_SKIPPED_RUN_COUNT = 24;

const MIN_WEED_RUN_COUNT = 3;
const MIN_WEED_SHARE = 0.08;
/** Rarer returns from below are false readings, which interrupt a real shoal. */
const MIN_BOTTOM_TO_WEED_RATIO = 0.22;
const MAX_WEED_HEIGHT_M = 5;
const MAX_MEDIAN_WEED_LENGTH_M = 6.5;
/** A run may exceed the typical weed by these factors and still be weed. */
const WEED_HEIGHT_FACTOR = 1.4;
const WEED_LENGTH_FACTOR = 15;

/** The highest and longest stretch without a return from the bottom that counts as weed. */
export interface WeedSize {
  heightM: number;
  lengthM: number;
}

export interface RunSelection {
  bottomRuns: Run[];
  weed: WeedSize | null;
}

/** The track that each run stands for. GPS noise exceeds the step between two pings, so their spacing comes from all runs together. */
function listLengthsM(runs: Run[], start: Sample): number[] {
  let trackLengthM = 0;
  let mark = start;
  for (const {last} of runs) {
    const stepM = getSeparationM(mark, last);
    if (stepM >= GPS_NOISE_M || last === runs[runs.length - 1].last) {
      trackLengthM += stepM;
      mark = last;
    }
  }
  const spacingM = Math.max(
    MIN_PING_LENGTH_M,
    trackLengthM / sum(runs, run => run.samples.length),
  );
  return runs.map(({samples: {length}, first, last}) =>
    Math.min(
      MAX_PING_LENGTH_M * length,
      Math.max(spacingM * length, getSeparationM(first, last) - GPS_NOISE_M),
    ),
  );
}

/** In weed the depth alternates: many short runs lie above both of their neighbours. */
function measureWeed(runs: Run[], lengthsM: number[]): WeedSize | null {
  const peaks: WeedSize[] = [];
  let peakLengthM = 0;
  let valleyLengthM = 0;
  let totalLengthM = 0;
  for (let index = 1; index < runs.length - 1; index++) {
    const {first, last} = runs[index];
    const heightM = Math.min(
      runs[index - 1].last.depthM - first.depthM,
      runs[index + 1].first.depthM - last.depthM,
    );
    totalLengthM += lengthsM[index];
    if (heightM > 0 && heightM <= MAX_WEED_HEIGHT_M) {
      peaks.push({heightM, lengthM: lengthsM[index]});
      peakLengthM += lengthsM[index];
      valleyLengthM += Math.min(
        lengthsM[index],
        (lengthsM[index - 1] + lengthsM[index + 1]) / 2,
      );
    }
  }
  const lengthM = median(peaks, peak => peak.lengthM) ?? 0;
  if (
    peaks.length < MIN_WEED_RUN_COUNT ||
    peakLengthM < MIN_WEED_SHARE * totalLengthM ||
    valleyLengthM < MIN_BOTTOM_TO_WEED_RATIO * peakLengthM ||
    lengthM > MAX_MEDIAN_WEED_LENGTH_M
  ) {
    return null;
  }
  const heightM = quantile(peaks, 0.75, peak => peak.heightM) ?? 0;
  return {
    heightM: WEED_HEIGHT_FACTOR * heightM + STEP_TOLERANCE_M,
    lengthM: WEED_LENGTH_FACTOR * lengthM,
  };
}

function getLinkCost(from: Sample | null, to: Sample): number {
  if (!from) {
    return 0;
  }
  const excessM =
    Math.abs(to.depthM - from.depthM) -
    STEP_TOLERANCE_M -
    STEP_TOLERANCE_RATIO * Math.min(from.depthM, to.depthM) -
    LINK_SLOPE * getSeparationM(from, to);
  return JUMP_COST * clamp(excessM / FULL_JUMP_M, 0, 1);
}

/** Adds up the cost of leaving out consecutive runs where the bottom is at `bottomM`. */
class SkipCost {
  total = 0;
  private remainingWeedM: number;

  constructor(
    private readonly bottomM: number,
    private readonly weed: WeedSize | null,
  ) {
    this.remainingWeedM = weed?.lengthM ?? 0;
  }

  add(run: Run, lengthM: number): void {
    const heightM = this.bottomM - run.minDepthM;
    if (heightM > STEP_TOLERANCE_M) {
      const isLow = this.weed !== null && heightM <= this.weed.heightM;
      const weedM = isLow ? Math.min(lengthM, this.remainingWeedM) : 0;
      this.remainingWeedM -= weedM;
      this.total += weedM * WEED_COST + (lengthM - weedM) * SHOAL_COST;
      return;
    }
    const ratio = run.first.depthM / this.bottomM;
    if (Math.abs(ratio - 2) <= SECOND_ECHO_TOLERANCE) {
      this.total += lengthM * SECOND_ECHO_COST;
    } else {
      this.total +=
        lengthM * (ratio >= FAR_DEEPER_RATIO ? FAR_DEEPER_COST : DEEPER_COST);
    }
  }
}

/**
 * `before` is the bottom ahead of the runs and `after` the bottom behind them, where
 * known. `previousWeed` applies when the runs are too few to show their own.
 */
export function selectBottomRuns(
  runs: Run[],
  before: Sample | null,
  after: Sample | null,
  previousWeed: WeedSize | null,
): RunSelection {
  if (runs.length === 0) {
    return {bottomRuns: [], weed: null};
  }
  const lengthsM = listLengthsM(runs, before ?? runs[0].first);
  const ownWeed = measureWeed(runs, lengthsM);
  const weed = ownWeed ?? previousWeed;

  // Entry `index` is the cheapest path that ends with that run; -1 stands for `before`.
  const costs: number[] = [];
  const predecessors: number[] = [];
  const addPathTo = (index: number, target: Sample): void => {
    const firstIndex = Math.max(-1, index - 1 - MAX_SKIPPED_RUN_COUNT);
    const skipCost = new SkipCost(target.depthM, weed);
    costs[index] = Infinity;
    for (let from = index - 1; from >= firstIndex; from--) {
      const baseCost = skipCost.total + (from < 0 ? 0 : costs[from]);
      if (baseCost < costs[index]) {
        const cost =
          baseCost + getLinkCost(from < 0 ? before : runs[from].last, target);
        if (cost < costs[index]) {
          costs[index] = cost;
          predecessors[index] = from;
        }
      }
      if (from >= 0) {
        skipCost.add(runs[from], lengthsM[from]);
      }
    }
  };
  runs.forEach((run, index) => addPathTo(index, run.first));

  let lastIndex = -1;
  if (after) {
    addPathTo(runs.length, after);
    lastIndex = predecessors[runs.length];
  } else {
    let lowestCost = Infinity;
    const firstIndex = Math.max(-1, runs.length - 1 - MAX_SKIPPED_RUN_COUNT);
    for (let end = firstIndex; end < runs.length; end++) {
      const bottom = end < 0 ? before : runs[end].last;
      const skipCost = new SkipCost(bottom?.depthM ?? NaN, weed);
      for (let index = end + 1; index < runs.length; index++) {
        skipCost.add(runs[index], lengthsM[index]);
      }
      const cost = skipCost.total + (end < 0 ? 0 : costs[end]);
      if (bottom && cost < lowestCost) {
        lowestCost = cost;
        lastIndex = end;
      }
    }
  }

  const bottomRuns: Run[] = [];
  for (let index = lastIndex; index >= 0; index = predecessors[index]) {
    bottomRuns.push(runs[index]);
  }
  return {bottomRuns: bottomRuns.reverse(), weed: ownWeed};
}
