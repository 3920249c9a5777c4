// The map bridges gaps of up to 60 m, which can paint over an island.
import {range} from 'd3-array';

import type {TileHazards} from '../../../models/depthMap';
import type {Task} from '../../common/Task';
import type {DepthRaster} from './DepthRaster';
import type {Span} from './findHoles';

/** A summit is at most this much deeper than the minimum, with deeper water on two opposite sides. */
const MAX_SUMMIT_SURPLUS_M = 0.75;
const MIN_SUMMIT_HEIGHT_M = 0.7;
const SUMMIT_REACH = 14;
const SUMMIT_STRIDE = 4;
/** The passes beside an island show only its foot, which is a summit of lesser height. */
const MIN_GAP_HEIGHT_M = 0.2;
const MIN_GAP_HEIGHT_SHARE = 0.12;
/** The water this near to the soundings around such a gap stays trusted, so that a path can follow the passes. */
const SOUNDED_MARGIN_M = 2.5;
/** A gap has room for an island if a bank of this slope, starting `BANK_OFFSET_M` inside it, would become too shallow. */
const BANK_SLOPE = 0.12;
const BANK_OFFSET_M = 5;
const MAX_GAP_NODE_COUNT = 20;
/** A lone lap has unpainted water this close behind it on this many of four sides. */
const LAP_WIDTH_NODE_COUNT = 6;
const MIN_LAP_SIDE_COUNT = 3;
/** Of the deeper nodes, only those in every third row and column are examined. */
const DEEP_NODE_STRIDE = 3;
/** How far the interpolated surroundings of a hole or of hidden land count as part of it. */
const MAX_SPREAD_NODE_COUNT = 7;

function reachesValue(
  values: Float32Array,
  node: number,
  step: number,
  value: number,
): boolean {
  for (let count = 2; count <= SUMMIT_REACH; count += SUMMIT_STRIDE) {
    if (values[node + count * step] >= value) {
      return true;
    }
  }
  return false;
}

function isSummit(
  {values, columnCount}: DepthRaster,
  node: number,
  minHeightM: number,
): boolean {
  const value = values[node] + minHeightM;
  return [1, columnCount, columnCount - 1, columnCount + 1].some(
    step =>
      reachesValue(values, node, step, value) &&
      reachesValue(values, node, -step, value),
  );
}

/** Whether measured water surrounds `node`, either as one lone lap or far enough away for a bank to rise in between. */
function isEncircled(
  {coverage, measuredCoverage, columnCount, spacingM}: DepthRaster,
  node: number,
  surplusM: number,
): boolean {
  let leastCount = Infinity;
  let lapSideCount = 0;
  for (const step of [1, -1, columnCount, -columnCount]) {
    let count = 1;
    while (!(measuredCoverage[node + count * step] > 0)) {
      if (++count > MAX_GAP_NODE_COUNT) {
        return false;
      }
    }
    leastCount = Math.min(leastCount, count);
    lapSideCount +=
      coverage[node + (count + LAP_WIDTH_NODE_COUNT) * step] > 0 ? 0 : 1;
  }
  return (
    lapSideCount >= MIN_LAP_SIDE_COUNT ||
    leastCount * spacingM >= BANK_OFFSET_M + surplusM / BANK_SLOPE
  );
}

/** Those of the interpolated `nodes` that may be the top of an island. */
export async function findHiddenLand(
  raster: DepthRaster,
  nodes: number[],
  minDepthM: number,
  task: Task,
): Promise<number[]> {
  const {values, levelM, columnCount} = raster;
  const found: number[] = [];
  await task.forEachIndex(nodes.length, index => {
    const node = nodes[index];
    const surplusM = values[node] + levelM - minDepthM;
    const stride = surplusM <= MAX_SUMMIT_SURPLUS_M ? 1 : DEEP_NODE_STRIDE;
    const column = node % columnCount;
    if (
      column % stride === 0 &&
      ((node - column) / columnCount) % stride === 0 &&
      ((stride === 1 && isSummit(raster, node, MIN_SUMMIT_HEIGHT_M)) ||
        isEncircled(raster, node, surplusM))
    ) {
      found.push(node);
    }
  });
  return found;
}

function listCircleSpans(
  raster: DepthRaster,
  x: number,
  y: number,
  radiusM: number,
): Span[] {
  const {spacingM} = raster;
  const roundUp = (coordinate: number): number =>
    Math.ceil(coordinate / spacingM) * spacingM;
  return range(roundUp(y - radiusM), y + radiusM, spacingM).map(rowY => {
    const halfM = Math.sqrt(Math.max(0, radiusM ** 2 - (rowY - y) ** 2));
    return {
      start: raster.findNearestNode(roundUp(x - halfM), rowY),
      end: raster.findNearestNode(roundUp(x + halfM), rowY),
    };
  });
}

/** The nodes in those gaps of `tiles` beside which a pass runs over a summit. */
export async function findRaisedGaps(
  raster: DepthRaster,
  tiles: TileHazards[],
  isUncharted: (node: number) => boolean,
  task: Task,
): Promise<Span[]> {
  // Neighbouring gaps share their shallowest sounding.
  const summits = new Map<number, boolean>();
  const isSummitNode = (node: number): boolean => {
    let result = summits.get(node);
    if (result === undefined) {
      const depthM = raster.values[node] + raster.levelM;
      result = isSummit(
        raster,
        node,
        Math.max(MIN_GAP_HEIGHT_M, MIN_GAP_HEIGHT_SHARE * depthM),
      );
      summits.set(node, result);
    }
    return result;
  };
  const spans: Span[] = [];
  for (const {gaps} of tiles) {
    await task.checkpoint();
    for (let index = 0; index < gaps.length; index += 5) {
      const x = gaps[index];
      const y = gaps[index + 1];
      const rimNode = raster.findNearestNode(gaps[index + 3], gaps[index + 4]);
      if (isSummitNode(rimNode) && isUncharted(raster.findNearestNode(x, y))) {
        spans.push(
          ...listCircleSpans(raster, x, y, gaps[index + 2] - SOUNDED_MARGIN_M),
        );
      }
    }
  }
  return spans;
}

/** The interpolated nodes among `seeds` and connected to them. */
export async function spreadOverInterpolated(
  {columnCount, coverage, measuredCoverage}: DepthRaster,
  seeds: number[],
  task: Task,
): Promise<number[]> {
  const steps = [1, -1, columnCount, -columnCount];
  const visited = new Set(seeds);
  let front = seeds;
  for (let count = 0; count < MAX_SPREAD_NODE_COUNT; count++) {
    const nextFront: number[] = [];
    await task.forEachIndex(front.length, index => {
      for (const step of steps) {
        const node = front[index] + step;
        if (
          coverage[node] > 0 &&
          measuredCoverage[node] <= 0 &&
          !visited.has(node)
        ) {
          visited.add(node);
          nextFront.push(node);
        }
      }
    });
    front = nextFront;
  }
  return [...visited].filter(node => coverage[node] > 0);
}
