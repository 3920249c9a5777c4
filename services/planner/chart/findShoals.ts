import type {Task} from '../../common/Task';
import type {DepthRaster} from './DepthRaster';
import type {RasterScan} from './scanRaster';

/** A slope is extrapolated this far beyond the painted edge. */
const MAX_EXTRAPOLATION_M = 40;
/** Pairs of nodes inside the painted edge that give its slope. The outermost 5 m repeat the last sounding. */
const SLOPE_BASES = [
  [1, 3],
  [2, 6],
];

/** The first unpainted node beyond the painted edge. */
export interface RimNode {
  node: number;
  /** Where the slope towards it reaches the minimum depth, or -1. */
  shoalNode: number;
}

/** `step` leads from the painted `node` to its unpainted neighbour. */
function findShoalNode(
  {values, coverage, levelM, spacingM}: DepthRaster,
  node: number,
  step: number,
  minDepthM: number,
): number {
  let nodeCount = Infinity;
  for (let index = 0; index < SLOPE_BASES.length; index++) {
    const near = SLOPE_BASES[index][0];
    const far = SLOPE_BASES[index][1];
    const nearDepthM = values[node - near * step] + levelM;
    const riseM = values[node - far * step] + levelM - nearDepthM;
    if (riseM > 0 && coverage[node - far * step] > 0) {
      const count = ((nearDepthM - minDepthM) * (far - near)) / riseM - near;
      nodeCount = Math.min(nodeCount, count);
    }
  }
  if (nodeCount * spacingM > MAX_EXTRAPOLATION_M) {
    return -1;
  }
  let shoalNode = node + step;
  for (let count = 2; count <= nodeCount; count++) {
    shoalNode += step;
    if (coverage[shoalNode] > 0) {
      return -1;
    }
  }
  return shoalNode;
}

export async function listRimNodes(
  raster: DepthRaster,
  {fringeNodes, paintMask}: RasterScan,
  minDepthM: number,
  task: Task,
): Promise<RimNode[]> {
  const steps = [1, -1, raster.columnCount, -raster.columnCount];
  const rim: RimNode[] = [];
  await task.forEachIndex(fringeNodes.length, index => {
    const node = fringeNodes[index];
    for (let side = 0; side < steps.length; side++) {
      const step = steps[side];
      if (!paintMask[node + step]) {
        const shoalNode = findShoalNode(raster, node, step, minDepthM);
        rim.push({node: node + step, shoalNode});
      }
    }
  });
  return rim;
}
