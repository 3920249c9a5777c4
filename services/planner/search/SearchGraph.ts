import {getPointDistanceM, type Point} from '../../../models/geometry';
import {type Edge, type EdgeIndex, getCellKey} from '../chart/EdgeIndex';
import {type CostField, NODE_SPACING_M} from './CostField';
import {FENCE_CLEARANCE_M, type FreeSpace} from './FreeSpace';

/** The path turns around a corner in steps of this angle, which takes 2% more room than an arc. */
const CORNER_STEP = Math.PI / 8;
/** Keeps a leg along a border from failing its check by rounding. */
const OFFSET_MARGIN_M = 0.02;
/** A track has a point for every wobble of the fix, and the search's time grows with the square of their density. */
const MIN_TRACK_NODE_SPACING_M = 3;
/** Weights within this ratio are averaged instead of sampled along a leg. */
const MAX_UNIFORM_RATIO = 1.15;

export interface SearchNode extends Point {
  column: number;
  row: number;
  /** To the nearest border or fence, up to the index's reach. */
  roomM: number;
  weight: number;
  /** Whether the water around it has about its weight. */
  isUniform: boolean;
  /** Neighbours besides the nodes of the cells around it. */
  links: SearchNode[] | null;
  cost: number;
  parent: SearchNode | null;
  isClosed: boolean;
}

function thinPoints(points: Point[], spacingM: number): Point[] {
  const kept: Point[] = [];
  for (const point of points) {
    if (kept.every(other => getPointDistanceM(point, other) >= spacingM)) {
      kept.push(point);
    }
  }
  return kept;
}

/** The corners of a polygon around the arc at the start of `edge`, if the border turns away from the water there. */
function listCornerPoints(edge: Edge, radiusM: number): Point[] {
  // An open end is rounded like the tip of a line.
  const previous = edge.previous ?? {dx: -edge.dx, dy: -edge.dy};
  const cross = previous.dx * edge.dy - previous.dy * edge.dx;
  if (cross > 0) {
    return [];
  }
  const turn = Math.atan2(
    Math.abs(cross),
    previous.dx * edge.dx + previous.dy * edge.dy,
  );
  const count = Math.ceil(turn / CORNER_STEP);
  const distanceM = radiusM / Math.cos(turn / count / 2);
  const firstAngle = Math.atan2(previous.dx, -previous.dy);
  const points: Point[] = [];
  for (let step = 0.5; step < count; step++) {
    const angle = firstAngle - (turn * step) / count;
    points.push({
      x: edge.x + distanceM * Math.cos(angle),
      y: edge.y + distanceM * Math.sin(angle),
    });
  }
  return points;
}

/**
 * The nodes of one search, created cell by cell as it reaches them. A cell has
 * one in open water, and more along the clearance line of each border and on
 * each track. A channel is therefore found however coarse the cells are.
 */
export class SearchGraph {
  private readonly cells = new Map<number, SearchNode[]>();
  private readonly cornerPoints = new Map<Edge, Point[]>();
  /** A cell holds whole nodes of the depth map, so its size is a multiple of their spacing. */
  private readonly centreOffsetM: number;

  constructor(
    private readonly space: FreeSpace,
    private readonly costs: CostField,
    private readonly isInBounds: (x: number, y: number) => boolean,
    private readonly cellSizeM: number,
  ) {
    this.centreOffsetM = (cellSizeM - NODE_SPACING_M) / 2;
  }

  getNodes(column: number, row: number): SearchNode[] {
    const key = getCellKey(column, row);
    let nodes = this.cells.get(key);
    if (!nodes) {
      nodes = this.createCell(column, row);
      this.cells.set(key, nodes);
    }
    return nodes;
  }

  /** Adds a node whatever its clearance. */
  addNode({x, y}: Point): SearchNode {
    const node = this.createNode(x, y, Math.max(0, this.space.getRoomM(x, y)));
    this.getNodes(node.column, node.row).push(node);
    return node;
  }

  private toCellIndex(coordinate: number): number {
    return Math.floor((coordinate + NODE_SPACING_M / 2) / this.cellSizeM);
  }

  private createNode(x: number, y: number, roomM: number): SearchNode {
    return {
      x,
      y,
      column: this.toCellIndex(x),
      row: this.toCellIndex(y),
      roomM,
      weight: this.costs.getWeight(x, y),
      isUniform: false,
      links: null,
      cost: Infinity,
      parent: null,
      isClosed: false,
    };
  }

  private createCell(column: number, row: number): SearchNode[] {
    const {space, cellSizeM} = this;
    const x = column * cellSizeM + this.centreOffsetM;
    const y = row * cellSizeM + this.centreOffsetM;
    if (!this.isInBounds(x, y)) {
      return [];
    }
    const {borders, clearanceM, fence} = space.options;
    const points: Point[] = [];
    this.collectPointsAlong(
      borders,
      clearanceM + OFFSET_MARGIN_M,
      x,
      y,
      points,
    );
    if (fence) {
      this.collectPointsAlong(
        fence,
        FENCE_CLEARANCE_M + OFFSET_MARGIN_M,
        x,
        y,
        points,
      );
    }
    const trackPoints: Point[] = [];
    this.collectPointsAlong(this.costs.tracks, 0, x, y, trackPoints);
    points.push(...thinPoints(trackPoints, MIN_TRACK_NODE_SPACING_M));

    const {cheapest, weight, isUniform} = this.sampleCell(x, y);
    points.push(cheapest);
    const nodes: SearchNode[] = [];
    for (let index = 0; index < points.length; index++) {
      const point = points[index];
      const roomM = space.getRoomM(point.x, point.y);
      if (roomM >= 0) {
        const node = this.createNode(point.x, point.y, roomM);
        node.isUniform = isUniform && node.weight * MAX_UNIFORM_RATIO >= weight;
        nodes.push(node);
      }
    }
    return nodes;
  }

  /** The cheapest point keeps a strip of measured water connected that is narrower than a cell. */
  private sampleCell(
    x: number,
    y: number,
  ): {cheapest: Point; weight: number; isUniform: boolean} {
    const {costs, centreOffsetM} = this;
    const nodeOffsetM = centreOffsetM % NODE_SPACING_M;
    let cheapest = {x: x + nodeOffsetM, y: y + nodeOffsetM};
    let least = costs.getMapWeight(cheapest.x, cheapest.y);
    let most = least;
    if (costs.depths) {
      for (let dx = -centreOffsetM; dx <= centreOffsetM; dx += NODE_SPACING_M) {
        for (
          let dy = -centreOffsetM;
          dy <= centreOffsetM;
          dy += NODE_SPACING_M
        ) {
          const weight = costs.getMapWeight(x + dx, y + dy);
          if (weight * MAX_UNIFORM_RATIO < least) {
            least = weight;
            cheapest = {x: x + dx, y: y + dy};
          } else if (weight > most) {
            most = weight;
          }
        }
      }
    }
    return {
      cheapest,
      weight: least,
      isUniform:
        most <= least * MAX_UNIFORM_RATIO &&
        !costs.isNearRodLine(x, y, this.cellSizeM),
    };
  }

  /** Appends the points `offsetM` to the left of the edges that lie in the cell around `x, y`. */
  private collectPointsAlong(
    index: EdgeIndex,
    offsetM: number,
    x: number,
    y: number,
    points: Point[],
  ): void {
    const edges = index.listEdgesNear(x, y);
    const halfM = this.cellSizeM / 2;
    const cornerReachM = halfM + 1.1 * offsetM;
    for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
      const edge = edges[edgeIndex];
      const dx = x - edge.x;
      const dy = y - edge.y;
      const fraction = (dx * edge.dx + dy * edge.dy) / edge.lengthSquared;
      const candidates: Point[] = [];
      if (Math.abs(dx) <= cornerReachM && Math.abs(dy) <= cornerReachM) {
        candidates.push(
          ...(offsetM > 0 ? this.getCornerPoints(edge, offsetM) : [edge]),
        );
      }
      if (fraction > 0 && fraction < 1) {
        const scale = offsetM / Math.sqrt(edge.lengthSquared);
        candidates.push({
          x: edge.x + fraction * edge.dx - scale * edge.dy,
          y: edge.y + fraction * edge.dy + scale * edge.dx,
        });
      }
      for (let candidate = 0; candidate < candidates.length; candidate++) {
        const point = candidates[candidate];
        if (Math.abs(point.x - x) <= halfM && Math.abs(point.y - y) <= halfM) {
          points.push(point);
        }
      }
    }
  }

  private getCornerPoints(edge: Edge, radiusM: number): Point[] {
    const points =
      this.cornerPoints.get(edge) ?? listCornerPoints(edge, radiusM);
    this.cornerPoints.set(edge, points);
    return points;
  }
}

export function areWeightsSimilar(first: number, second: number): boolean {
  return (
    first <= second * MAX_UNIFORM_RATIO && second <= first * MAX_UNIFORM_RATIO
  );
}
