// The map leaves land unpainted, like water that nobody has surveyed. This tells the two apart.
import {sum} from 'd3-array';

import type {Point} from '../../../models/geometry';
import type {Task} from '../../common/Task';
import type {DepthRaster} from './DepthRaster';
import {findHiddenLand, spreadOverInterpolated} from './findHiddenLand';
import {findHoles, type Span} from './findHoles';
import {listRimNodes, type RimNode} from './findShoals';
import {MAX_COVERAGE, type RasterScan, SOURCES} from './scanRaster';

/** `gap`: in or near a gap in the survey that may hold land. `land`: the soundings suggest land or a shallow. */
export const RISKS = {none: 0, gap: 1, land: 2} as const;

/** Half-widths in nodes of the rows of a disc. A risk spreads about 10 m. */
const RISK_DISC = [1, 2, 3, 3, 3, 2, 1];
/** Unpainted water within about 15 m of a measured shallow is probably the bank. */
const BANK_DISC = [2, 3, 4, 5, 5, 5, 5, 5, 4, 3, 2];
/** Within about 7 m of suspected land, the paint beyond the outermost soundings counts for nothing. */
const DISTRUST_DISC = [1, 2, 2, 2, 1];
/** Water counts as measured for 5 m beside a track, which is too far towards hidden land. */
const NEIGHBOUR_DISC = [0, 1, 0];
/** The map bridges a smaller gap unless it takes it for land. */
const MIN_OPEN_HOLE_AREA_M2 = 1900;
/** A hole is land when this share of its rim shoals towards it. */
const MIN_SHOALING_SHARE = 0.3;

interface Hole {
  spans: Span[];
  rimNodes: number[];
  isLand: boolean;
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

/**
 * One of `RISKS` per node. Sets `scan.sources` to unsurveyed where the paint cannot be trusted.
 * A risk does not spread from where `isCharted`, since the clearance covers that.
 */
export async function findRisks(
  raster: DepthRaster,
  scan: RasterScan,
  options: {minDepthM: number; isCharted(point: Point): boolean},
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
    hiddenNodes.concat(openRimNodes),
    task,
  );
  const shoalNodes = rim
    .map(({shoalNode}) => shoalNode)
    .filter(node => node >= 0);
  await task.forEachIndex(untrustedNodes.length, index =>
    forEachDiscRow(
      raster,
      untrustedNodes[index],
      NEIGHBOUR_DISC,
      (start, end) => sources.fill(SOURCES.unsurveyed, start, end),
    ),
  );

  const risks = new Uint8Array(sources.length);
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
  const shallowFringe = scan.measuredShallowNodes.filter(
    node => raster.coverage[node] < MAX_COVERAGE / 2,
  );
  await task.forEachIndex(shallowFringe.length, index =>
    forEachDiscRow(raster, shallowFringe[index], BANK_DISC, markUnpainted),
  );
  return risks;
}
