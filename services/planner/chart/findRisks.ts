// The map leaves land unpainted, like water that nobody has surveyed. This tells the two apart.
import type {Point} from '../../../models/geometry';
import type {Task} from '../../common/Task';
import type {DepthRaster} from './DepthRaster';
import type {RasterScan} from './scanRaster';

/** `hole`: in or near an unpainted area that the survey surrounds. `land`: the soundings suggest land or a shallow. */
export const RISKS = {none: 0, hole: 1, land: 2} as const;

/** Half-widths in nodes of the rows of the disc that a risk spreads over, about 10 m in radius. */
const DISC_HALF_WIDTHS = [1, 2, 3, 3, 3, 2, 1];
/** A slope is extrapolated this far beyond the painted edge. */
const MAX_EXTRAPOLATION_M = 40;
/** Pairs of nodes inside the painted edge that give its slope. The outermost 5 m repeat the last sounding. */
const SLOPE_BASES = [
  [1, 3],
  [2, 6],
];
/** The map bridges a smaller gap unless it takes it for land. */
const MIN_OPEN_HOLE_AREA_M2 = 1900;
/** A hole is land when this share of its rim shoals towards it. */
const MIN_SHOALING_SHARE = 0.3;

/** The first unpainted node beyond the painted edge. */
interface RimNode {
  node: number;
  /** Where the slope towards it reaches the minimum depth, or -1. */
  shoalNode: number;
}

/** A run of nodes in one row, without `end`. */
interface Span {
  start: number;
  end: number;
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

/** Fills the region of zeros in `mask` around `seed`. The first and last column and row of `mask` are 1. */
async function fillRegion(
  mask: Uint8Array,
  columnCount: number,
  seed: number,
  task: Task,
): Promise<Span[]> {
  const spans: Span[] = [];
  const seeds = [seed];
  while (seeds.length > 0) {
    const node = seeds.pop()!;
    if (mask[node]) {
      continue;
    }
    const start = mask.lastIndexOf(1, node) + 1;
    const end = mask.indexOf(1, node);
    mask.fill(1, start, end);
    spans.push({start, end});
    for (const offset of [-columnCount, columnCount]) {
      const row = mask.subarray(start + offset, end + offset);
      for (let index = row.indexOf(0); index >= 0;) {
        seeds.push(start + offset + index);
        const runEnd = row.indexOf(1, index);
        index = runEnd < 0 ? -1 : row.indexOf(0, runEnd);
      }
    }
    if (spans.length % 100 === 0) {
      await task.checkpoint();
    }
  }
  return spans;
}

async function findHoles(
  {columnCount}: DepthRaster,
  paintMask: Uint8Array,
  task: Task,
): Promise<Span[][]> {
  const mask = paintMask.slice().fill(1, 0, columnCount).fill(1, -columnCount);
  for (let node = columnCount; node < mask.length; node += columnCount) {
    mask.fill(1, node - 1, node + 1);
  }
  const regions: Span[][] = [];
  for (let seed = mask.indexOf(0); seed >= 0; seed = mask.indexOf(0, seed)) {
    regions.push(await fillRegion(mask, columnCount, seed, task));
  }
  // The first region starts in the raster's padding, so it is the outside.
  return regions.slice(1);
}

async function listRimNodes(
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

/** One of `RISKS` per node. A risk does not spread from where `isCharted`, since the clearance covers that. */
export async function findRisks(
  raster: DepthRaster,
  scan: RasterScan,
  options: {minDepthM: number; isCharted(point: Point): boolean},
  task: Task,
): Promise<Uint8Array> {
  const {columnCount, spacingM} = raster;
  const rim = await listRimNodes(raster, scan, options.minDepthM, task);
  const holes = (await findHoles(raster, scan.paintMask, task)).map(spans => ({
    spans,
    rimNodes: [] as number[],
    shoalingCount: 0,
    nodeCount: spans.reduce((count, {start, end}) => count + end - start, 0),
  }));
  const holeIndexes = new Int32Array(scan.paintMask.length).fill(-1);
  holes.forEach(({spans}, index) =>
    spans.forEach(({start, end}) => holeIndexes.fill(index, start, end)),
  );
  const shoalNodes = new Set(scan.interpolatedShallowNodes);
  await task.forEachIndex(rim.length, index => {
    const {node, shoalNode} = rim[index];
    if (shoalNode >= 0) {
      shoalNodes.add(shoalNode);
    }
    if (holeIndexes[node] >= 0) {
      const hole = holes[holeIndexes[node]];
      hole.rimNodes.push(node);
      hole.shoalingCount += shoalNode >= 0 ? 1 : 0;
    }
  });

  const risks = new Uint8Array(scan.paintMask.length);
  const spreadRisk = (nodes: number[], risk: number): Promise<void> =>
    task.forEachIndex(nodes.length, index => {
      if (options.isCharted(raster.getPoint(nodes[index]))) {
        return;
      }
      let centre = nodes[index] - (DISC_HALF_WIDTHS.length >> 1) * columnCount;
      for (let row = 0; row < DISC_HALF_WIDTHS.length; row++) {
        const halfWidth = DISC_HALF_WIDTHS[row];
        risks.fill(risk, centre - halfWidth, centre + halfWidth + 1);
        centre += columnCount;
      }
    });
  // The greater risk is written last.
  for (const risk of [RISKS.hole, RISKS.land]) {
    for (const {spans, rimNodes, shoalingCount, nodeCount} of holes) {
      const isLand =
        nodeCount * spacingM ** 2 < MIN_OPEN_HOLE_AREA_M2 ||
        shoalingCount >= MIN_SHOALING_SHARE * rimNodes.length;
      if (isLand === (risk === RISKS.land)) {
        spans.forEach(({start, end}) => risks.fill(risk, start, end));
        await spreadRisk(rimNodes, risk);
      }
    }
  }
  await spreadRisk([...shoalNodes], RISKS.land);
  return risks;
}
