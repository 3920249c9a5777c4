// A bottom that rises at the painted edge is the foot of land or of a shallow. One pass does not show on which side, nor how far it reaches.
import {cross, range} from 'd3-array';

import type {Task} from '../../common/Task';
import type {DepthRaster} from './DepthRaster';
import type {RimNode} from './findShoals';

/** A rise is this much shallower than other water within `REACH_NODE_COUNT`. */
const MIN_RISE_M = 0.5;
const MIN_RISE_SHARE = 0.25;
const REACH_NODE_COUNT = 16;
/** A lone track has depths over a greater width than this. */
const SAMPLE_STRIDE = 4;

/** The nodes of `rim` that lie on a rise, one per `SAMPLE_STRIDE` rows and columns. */
export async function findRises(
  {values, levelM, columnCount}: DepthRaster,
  rim: RimNode[],
  task: Task,
): Promise<number[]> {
  const counts = range(-REACH_NODE_COUNT, REACH_NODE_COUNT + 1, SAMPLE_STRIDE);
  const offsets = cross(counts, counts)
    .filter(([east, north]) => Math.hypot(east, north) <= REACH_NODE_COUNT)
    .map(([east, north]) => north * columnCount + east);
  const visitedBlocks = new Set<number>();
  const rises: number[] = [];
  await task.forEachIndex(rim.length, index => {
    const {node} = rim[index];
    const block =
      Math.floor(node / columnCount / SAMPLE_STRIDE) * columnCount +
      Math.floor((node % columnCount) / SAMPLE_STRIDE);
    if (!visitedBlocks.has(block)) {
      visitedBlocks.add(block);
      const depthM = values[node] + levelM;
      const deepValue =
        Math.max(depthM + MIN_RISE_M, depthM / (1 - MIN_RISE_SHARE)) - levelM;
      if (offsets.some(offset => values[node + offset] >= deepValue)) {
        rises.push(node);
      }
    }
  });
  return rises;
}
