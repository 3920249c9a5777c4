import simplify from 'simplify-js';

import {interpolatePoint, type Point} from '../../../models/geometry';
import type {Task} from '../../common/Task';
import type {DepthRaster} from './DepthRaster';

const TOLERANCE_M = 0.2;

/** The outlines of `shallowNodes` by marching squares, each with the water on its left. */
export async function traceShallows(
  raster: DepthRaster,
  shallowNodes: number[],
  minDepthM: number,
  task: Task,
): Promise<Point[][]> {
  const {leastValues: values, measuredCoverage, columnCount} = raster;
  const minValue = minDepthM - raster.levelM;
  const shallowMask = new Uint8Array(values.length);
  await task.forEachIndex(shallowNodes.length, index => {
    shallowMask[shallowNodes[index]] = 1;
  });
  // East, south, west and north: each turns right from the one before.
  const steps = [1, -columnCount, -1, columnCount];
  const tracedSides = new Set<number>();

  /** Where the water becomes deep enough, or is no longer measured. */
  const findBorder = (inner: number, outer: number): Point => {
    const toDeep = (minValue - values[inner]) / (values[outer] - values[inner]);
    const toUnmeasured =
      measuredCoverage[inner] /
      (measuredCoverage[inner] - measuredCoverage[outer]);
    const fraction = Math.min(
      values[outer] >= minValue ? toDeep : 1,
      measuredCoverage[outer] <= 0 ? toUnmeasured : 1,
    );
    return interpolatePoint(
      raster.getPoint(inner),
      raster.getPoint(outer),
      fraction,
    );
  };

  /** `side` points from `node` to the water. Diagonal neighbours count as one shallow. */
  const traceRing = (node: number, side: number): Point[] => {
    const ring: Point[] = [];
    while (!tracedSides.has(4 * node + side)) {
      tracedSides.add(4 * node + side);
      ring.push(findBorder(node, node + steps[side]));
      const ahead = node + steps[(side + 1) % 4];
      if (shallowMask[ahead + steps[side]]) {
        node = ahead + steps[side];
        side = (side + 3) % 4;
      } else if (shallowMask[ahead]) {
        node = ahead;
      } else {
        side = (side + 1) % 4;
      }
    }
    return ring;
  };

  const rings: Point[][] = [];
  await task.forEachIndex(shallowNodes.length, index => {
    const node = shallowNodes[index];
    // Every ring has a side that faces east.
    if (!shallowMask[node + 1] && !tracedSides.has(4 * node)) {
      rings.push(traceRing(node, 0));
    }
  });
  const simplified: Point[][] = [];
  for (const ring of rings) {
    await task.checkpoint();
    simplified.push(ring.length > 8 ? simplify(ring, TOLERANCE_M, true) : ring);
  }
  return simplified;
}
