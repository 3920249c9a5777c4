// The map leaves land unpainted, like water that nobody has surveyed. This tells the two apart.
import {range, sum} from 'd3-array';

import {MAX_BANK_SLOPE, type TileHazards} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import type {Task} from '../../common/Task';
import type {DepthRaster} from './DepthRaster';
import {
  findHiddenLand,
  findRaisedGaps,
  spreadOverInterpolated,
} from './findHiddenLand';
import {findHoles, type Span} from './findHoles';
import {findRises} from './findRises';
import {listRimNodes, type RimNode} from './findShoals';
import {
  COVERAGE_PER_M,
  MAX_COVERAGE,
  type RasterScan,
  SOURCES,
} from './scanRaster';

/**
 * `outerRise` to `innerRise`: ever nearer to a rise at the painted edge. `gap`: in or near a gap
 * in the survey that may hold land. `land`: the soundings suggest land or a shallow.
 */
export const RISKS = {
  none: 0,
  outerRise: 1,
  middleRise: 2,
  innerRise: 3,
  gap: 4,
  land: 5,
} as const;

/** The farther from a rise, the less likely its land reaches there. Wider zones push paths onto banks that nobody has drawn. */
const RISE_ZONES = [
  {risk: RISKS.outerRise, radiusM: 60},
  {risk: RISKS.middleRise, radiusM: 45},
  {risk: RISKS.innerRise, radiusM: 25},
];

/** Half-widths in nodes of the rows of a disc. A risk spreads about 10 m. */
const RISK_DISC = [1, 2, 3, 3, 3, 2, 1];
/** Unpainted water within about 15 m of a measured shallow is probably the bank. So is that beside a rise to almost the minimum depth. */
const BANK_DISC = [2, 3, 4, 5, 5, 5, 5, 5, 4, 3, 2];
const MAX_BANK_SURPLUS_M = 0.5;
/** Within about 7 m of suspected land, the paint beyond the outermost soundings counts for nothing. */
const DISTRUST_DISC = [1, 2, 2, 2, 1];
/** The map bridges a smaller gap unless it takes it for land. */
const MIN_OPEN_HOLE_AREA_M2 = 1900;
/** A hole is land when this share of its rim shoals towards it. */
const MIN_SHOALING_SHARE = 0.3;

interface Hole {
  spans: Span[];
  rimNodes: number[];
  isLand: boolean;
}

function createDisc({spacingM}: DepthRaster, radiusM: number): number[] {
  const radius = radiusM / spacingM;
  return range(-Math.floor(radius), radius).map(row =>
    Math.floor(Math.sqrt(radius * radius - row * row)),
  );
}

function forEachDiscRow(
  {columnCount}: DepthRaster,
  node: number,
  disc: number[],
  visit: (start: number, end: number) => void,
): void {
  let centre = node - (disc.length >> 1) * columnCount;
  for (let row = 0; row < disc.length; row++, centre += columnCount) {
    visit(centre - disc[row], centre + disc[row] + 1);
  }
}

async function classifyHoles(
  raster: DepthRaster,
  {paintMask}: RasterScan,
  rim: RimNode[],
  task: Task,
): Promise<Hole[]> {
  const holes = await findHoles(raster, paintMask, task);
  const holeIndexes = new Int32Array(paintMask.length).fill(-1);
  holes.forEach((spans, index) =>
    spans.forEach(({start, end}) => holeIndexes.fill(index, start, end)),
  );
  const holeRims = holes.map((): RimNode[] => []);
  await task.forEachIndex(rim.length, index => {
    holeRims[holeIndexes[rim[index].node]]?.push(rim[index]);
  });
  return holes.map((spans, index) => {
    const holeRim = holeRims[index];
    const areaM2 =
      sum(spans, ({start, end}) => end - start) * raster.spacingM ** 2;
    const shoalingCount = holeRim.filter(
      ({shoalNode}) => shoalNode >= 0,
    ).length;
    return {
      spans,
      rimNodes: holeRim.map(({node}) => node),
      isLand:
        areaM2 < MIN_OPEN_HOLE_AREA_M2 ||
        shoalingCount >= MIN_SHOALING_SHARE * holeRim.length,
    };
  });
}

/** Marks `nodes` as unsurveyed, and the measured water beside them that the steepest bank would leave too shallow. */
async function distrustNodes(
  raster: DepthRaster,
  sources: Uint8Array,
  nodes: number[],
  minDepthM: number,
  task: Task,
): Promise<void> {
  const {values, measuredCoverage, columnCount, levelM, spacingM} = raster;
  const distrustBank = (start: number, end: number): void => {
    for (let node = start; node < end; node++) {
      if (sources[node]) {
        const distanceM =
          (MAX_COVERAGE - measuredCoverage[node]) / COVERAGE_PER_M +
          spacingM / 2;
        if (values[node] + levelM - MAX_BANK_SLOPE * distanceM < minDepthM) {
          sources[node] = SOURCES.unsurveyed;
        }
      }
    }
  };
  await task.forEachIndex(nodes.length, index => {
    sources[nodes[index]] = SOURCES.unsurveyed;
  });
  const borderNodes = nodes.filter(
    node =>
      sources[node - 1] ||
      sources[node + 1] ||
      sources[node - columnCount] ||
      sources[node + columnCount],
  );
  await task.forEachIndex(borderNodes.length, index =>
    forEachDiscRow(raster, borderNodes[index], DISTRUST_DISC, distrustBank),
  );
}

/**
 * One of `RISKS` per node. Sets `scan.sources` to unsurveyed where the paint cannot be trusted.
 * A risk does not spread from where `isCharted`, since the clearance covers that.
 */
export async function findRisks(
  raster: DepthRaster,
  scan: RasterScan,
  options: {
    minDepthM: number;
    tiles: TileHazards[];
    isCharted(point: Point): boolean;
  },
  task: Task,
): Promise<Uint8Array> {
  const {sources} = scan;
  const rim = await listRimNodes(raster, scan, options.minDepthM, task);
  const holes = await classifyHoles(raster, scan, rim, task);
  const isUncharted = (node: number): boolean =>
    !options.isCharted(raster.getPoint(node));
  const openRimNodes: number[] = [];
  for (const {rimNodes} of holes) {
    await task.forEachBatch(rimNodes.length, (start, end) => {
      openRimNodes.push(...rimNodes.slice(start, end).filter(isUncharted));
    });
  }
  const hiddenNodes = await findHiddenLand(
    raster,
    scan.interpolatedNodes,
    options.minDepthM,
    task,
  );
  // The map also cuts the corners of a hole with interpolated paint.
  const untrustedNodes = await spreadOverInterpolated(
    raster,
    hiddenNodes.filter(isUncharted).concat(openRimNodes),
    task,
  );
  const shoalNodes = rim
    .map(({shoalNode}) => shoalNode)
    .filter(node => node >= 0);
  await distrustNodes(raster, sources, untrustedNodes, options.minDepthM, task);

  const risks = new Uint8Array(sources.length);
  const rises = (await findRises(raster, rim, task)).filter(isUncharted);
  for (const {risk, radiusM} of RISE_ZONES) {
    const disc = createDisc(raster, radiusM);
    await task.forEachIndex(rises.length, index =>
      forEachDiscRow(raster, rises[index], disc, (start, end) =>
        risks.fill(risk, start, end),
      ),
    );
  }
  const raisedGaps = await findRaisedGaps(
    raster,
    options.tiles,
    isUncharted,
    task,
  );
  await task.forEachIndex(raisedGaps.length, index => {
    const {start, end} = raisedGaps[index];
    sources.fill(SOURCES.unsurveyed, start, end);
    risks.fill(RISKS.gap, start, end);
  });
  const distrustFringe = (start: number, end: number): void => {
    for (let node = start; node < end; node++) {
      if (raster.coverage[node] < MAX_COVERAGE) {
        sources[node] = SOURCES.unsurveyed;
      }
    }
  };
  const markRisk = async (
    risk: number,
    otherNodes: number[],
  ): Promise<void> => {
    const isLand = risk === RISKS.land;
    const fillRisk = (start: number, end: number): unknown =>
      risks.fill(risk, start, end);
    const marked = holes.filter(hole => hole.isLand === isLand);
    marked.forEach(({spans}) =>
      spans.forEach(({start, end}) => fillRisk(start, end)),
    );
    const nodes = [
      ...new Set(otherNodes.concat(marked.flatMap(hole => hole.rimNodes))),
    ];
    await task.forEachIndex(nodes.length, index => {
      const node = nodes[index];
      if (isUncharted(node)) {
        forEachDiscRow(raster, node, RISK_DISC, fillRisk);
        if (isLand) {
          forEachDiscRow(raster, node, DISTRUST_DISC, distrustFringe);
        }
      }
    });
  };
  // The greater risk is written last.
  await markRisk(RISKS.gap, untrustedNodes);
  await markRisk(RISKS.land, shoalNodes.concat(scan.interpolatedShallowNodes));
  const markUnpainted = (start: number, end: number): void => {
    for (let node = start; node < end; node++) {
      risks[node] = scan.paintMask[node] ? risks[node] : RISKS.land;
    }
  };
  const maxBankValue = options.minDepthM + MAX_BANK_SURPLUS_M - raster.levelM;
  const shallowFringe = scan.measuredShallowNodes
    .filter(node => raster.coverage[node] < MAX_COVERAGE / 2)
    .concat(rises.filter(node => raster.values[node] < maxBankValue));
  await task.forEachIndex(shallowFringe.length, index =>
    forEachDiscRow(raster, shallowFringe[index], BANK_DISC, markUnpainted),
  );
  return risks;
}
