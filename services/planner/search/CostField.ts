import {pairs, sum} from 'd3-array';
import simplify from 'simplify-js';

import {getPointDistanceM, type Point} from '../../../models/geometry';
import type {Task} from '../../common/Task';
import type {ChartDepths} from '../Chart';
import {EdgeIndex} from '../chart/EdgeIndex';
import {RISKS} from '../chart/findRisks';
import {SOURCES} from '../chart/scanRaster';

/** The cost of a metre, by risk and then by source: unsurveyed, interpolated, measured. Crossed water costs 1. */
export const WEIGHTS = {
  outbound: [
    [2, 1.1, 1],
    [2.5, 1.1, 1],
    [4, 1.1, 1],
    [6, 1.1, 1],
    [50, 1.8, 1.4],
    [50, 1.8, 1.8],
  ],
  homeward: [
    [10, 10, 1],
    [12, 10, 1],
    [20, 10, 1],
    [30, 10, 1],
    [50, 10, 1.4],
    [50, 10, 1.8],
  ],
};

/** Added to the cost of a metre beside a rod's line. The track that laid the line then costs more than unsurveyed water. */
const ROD_LINE_WEIGHT = 1.2;
const ROD_LINE_HALF_WIDTH_M = 3;
const ROD_LINE_CROSSING_COST = 60;

/** Water this near to the boat's track counts as crossed. */
export const CROSSED_HALF_WIDTH_M = 1.25;
const TRACK_TOLERANCE_M = 0.5;
const TRACK_BATCH_SIZE = 200;
const TRACK_SAMPLE_SPACING_M = 1.5;
/** The depth map's, whose nodes lie at its multiples. */
export const NODE_SPACING_M = 3;

/** The fraction of `change` after which `coordinate` is halfway between two nodes. */
function findFirstCut(coordinate: number, change: number): number {
  const node = Math.round(coordinate / NODE_SPACING_M);
  const cut = (node + Math.sign(change) / 2) * NODE_SPACING_M;
  return change === 0 ? Infinity : (cut - coordinate) / change;
}

export async function indexTracks(
  tracks: readonly (readonly Point[])[],
  task: Task,
): Promise<EdgeIndex> {
  const index = new EdgeIndex();
  for (const track of tracks) {
    await task.forEachBatch(
      track.length,
      (start, end) => {
        const points = track.slice(start, end + 1);
        index.addPolyline(simplify(points, TRACK_TOLERANCE_M, true), null);
      },
      TRACK_BATCH_SIZE,
    );
  }
  return index;
}

export interface CostOptions {
  direction: keyof typeof WEIGHTS;
  depths: ChartDepths | null;
  tracks: EdgeIndex;
  rodLines?: EdgeIndex;
  /** The angler has marked a survey's area as water, so it costs as measured unless it is suspect. */
  isInSurvey?(x: number, y: number): boolean;
}

/** What a metre costs at each point. */
export class CostField {
  readonly tracks: EdgeIndex;
  readonly depths: ChartDepths | null;
  /** No point costs less. */
  readonly minWeight: number;

  private readonly hasTracks: boolean;
  private readonly weights: number[][];
  private readonly rodLines: EdgeIndex | null;
  private readonly isInSurvey: CostOptions['isInSurvey'];

  constructor({direction, depths, tracks, rodLines, isInSurvey}: CostOptions) {
    this.rodLines = rodLines && !rodLines.isEmpty ? rodLines : null;
    this.tracks = tracks;
    this.hasTracks = !tracks.isEmpty;
    this.depths = depths;
    this.isInSurvey = isInSurvey;
    this.weights = WEIGHTS[direction];
    const isUniform = !depths && !isInSurvey && tracks.isEmpty;
    this.minWeight = isUniform
      ? this.weights[RISKS.none][SOURCES.unsurveyed]
      : 1;
  }

  /** Without regard to the tracks and the rods' lines. */
  getMapWeight(x: number, y: number): number {
    const {depths, isInSurvey} = this;
    const node = depths ? depths.raster.findNearestNode(x, y) : -1;
    const risk = depths && node >= 0 ? depths.risks[node] : RISKS.none;
    const source =
      depths && node >= 0 ? depths.sources[node] : SOURCES.unsurveyed;
    const weight = this.weights[risk][source];
    return isInSurvey && weight > 1 && risk !== RISKS.land && isInSurvey(x, y)
      ? 1
      : weight;
  }

  getWeight(x: number, y: number): number {
    const mapWeight = this.getMapWeight(x, y);
    const weight = mapWeight > 1 && this.isCrossed(x, y) ? 1 : mapWeight;
    return this.rodLines?.findEdgeWithin(x, y, ROD_LINE_HALF_WIDTH_M)
      ? weight + ROD_LINE_WEIGHT
      : weight;
  }

  /** Whether a rod's line adds to the cost anywhere within `radiusM`. */
  isNearRodLine(x: number, y: number, radiusM: number): boolean {
    return !!this.rodLines?.findEdgeWithin(
      x,
      y,
      radiusM + ROD_LINE_HALF_WIDTH_M,
    );
  }

  isCrossed(x: number, y: number): boolean {
    return (
      this.hasTracks &&
      this.tracks.findEdgeWithin(x, y, CROSSED_HALF_WIDTH_M) !== null
    );
  }

  /** Cuts the leg wherever the nearest node of the map changes, so that it cannot clip a dear one for free. Stops once it exceeds `maxCost`. */
  getLegCost(from: Point, to: Point, maxCost = Infinity): number {
    const {x, y} = from;
    const lengthM = getPointDistanceM(from, to);
    const dx = to.x - x;
    const dy = to.y - y;
    // All in fractions of the leg.
    const maxStep = this.hasTracks ? TRACK_SAMPLE_SPACING_M / lengthM : 1;
    const columnStep = NODE_SPACING_M / Math.abs(dx);
    const rowStep = NODE_SPACING_M / Math.abs(dy);
    let columnEnd = findFirstCut(x, dx);
    let rowEnd = findFirstCut(y, dy);
    let total = 0;
    for (let start = 0; start < 1 && total * lengthM <= maxCost;) {
      const end = Math.min(1, columnEnd, rowEnd, start + maxStep);
      const middle = (start + end) / 2;
      total += (end - start) * this.getWeight(x + middle * dx, y + middle * dy);
      columnEnd += end === columnEnd ? columnStep : 0;
      rowEnd += end === rowEnd ? rowStep : 0;
      start = end;
    }
    const crossingCount = this.rodLines?.listCrossings(from, to).length ?? 0;
    return total * lengthM + crossingCount * ROD_LINE_CROSSING_COST;
  }

  getPathCost(points: readonly Point[]): number {
    return sum(pairs(points), ([from, to]) => this.getLegCost(from, to));
  }
}
