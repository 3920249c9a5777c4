import {getPointDistanceM, type Point} from '../../../models/geometry';

/** A query sees the edges within this distance. */
export const REACH_M = 15;
const BUCKET_SIZE_M = 16;
/** A leg is looked up at points up to a bucket apart, which shortens the reach. */
const LEG_REACH_M = REACH_M - BUCKET_SIZE_M / 2;
const NO_EDGES: never[] = [];

/** From `x, y` to `x + dx, y + dy`. */
export interface Edge<Owner = unknown> extends Point {
  dx: number;
  dy: number;
  lengthSquared: number;
  previous: Edge<Owner> | null;
  owner: Owner;
}

export function getCellKey(column: number, row: number): number {
  return column * 0x8000 + row;
}

function getSquaredDistance(x: number, y: number, edge: Edge): number {
  const offsetX = x - edge.x;
  const offsetY = y - edge.y;
  const along = offsetX * edge.dx + offsetY * edge.dy;
  const fraction =
    along <= 0
      ? 0
      : along >= edge.lengthSquared
        ? 1
        : along / edge.lengthSquared;
  const gapX = offsetX - fraction * edge.dx;
  const gapY = offsetY - fraction * edge.dy;
  return gapX * gapX + gapY * gapY;
}

function createEdge<Owner>(from: Point, to: Point, owner: Owner): Edge<Owner> {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const lengthSquared = dx * dx + dy * dy;
  return {x: from.x, y: from.y, dx, dy, lengthSquared, previous: null, owner};
}

/** The fraction of `leg` at which it crosses `edge`; NaN if it does not. */
function findCrossingFraction(leg: Edge, edge: Edge): number {
  const determinant = leg.dx * edge.dy - leg.dy * edge.dx;
  const offsetX = edge.x - leg.x;
  const offsetY = edge.y - leg.y;
  const onLeg = (offsetX * edge.dy - offsetY * edge.dx) / determinant;
  const onEdge = (offsetX * leg.dy - offsetY * leg.dx) / determinant;
  return onLeg >= 0 && onLeg <= 1 && onEdge >= 0 && onEdge <= 1 ? onLeg : NaN;
}

export interface Crossing<Owner> {
  owner: Owner;
  distanceM: number;
  /** From the edge's left side to its right. */
  isEntry: boolean;
}

/** Exact distances to polylines. Each bucket lists every edge in reach of it, so a query reads one list. */
export class EdgeIndex<Owner = unknown> {
  private readonly buckets = new Map<number, Edge<Owner>[]>();

  get isEmpty(): boolean {
    return this.buckets.size === 0;
  }

  /** A polyline that ends at its first point is closed. */
  addPolyline(points: readonly Point[], owner: Owner): void {
    const edges: Edge<Owner>[] = [];
    for (let index = 1; index < points.length; index++) {
      const edge = createEdge(points[index - 1], points[index], owner);
      if (edge.lengthSquared > 0) {
        edge.previous = edges[edges.length - 1] ?? null;
        edges.push(edge);
        this.addEdge(edge);
      }
    }
    if (edges.length > 0 && points[0] === points[points.length - 1]) {
      edges[0].previous = edges[edges.length - 1];
    }
  }

  listEdgesNear(x: number, y: number): readonly Edge<Owner>[] {
    const key = getCellKey(
      Math.floor(x / BUCKET_SIZE_M),
      Math.floor(y / BUCKET_SIZE_M),
    );
    return this.buckets.get(key) ?? NO_EDGES;
  }

  /** At most `REACH_M`. */
  getDistanceM(x: number, y: number): number {
    const edges = this.listEdgesNear(x, y);
    let least = REACH_M * REACH_M;
    for (let index = 0; index < edges.length; index++) {
      const squared = getSquaredDistance(x, y, edges[index]);
      least = squared < least ? squared : least;
    }
    return Math.sqrt(least);
  }

  findEdgeWithin(
    x: number,
    y: number,
    distanceM: number,
    isRelevant?: (owner: Owner) => boolean,
  ): Edge<Owner> | null {
    const edges = this.listEdgesNear(x, y);
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index];
      if (
        getSquaredDistance(x, y, edge) <= distanceM * distanceM &&
        (!isRelevant || isRelevant(edge.owner))
      ) {
        return edge;
      }
    }
    return null;
  }

  /** Whether an edge is nearer to the leg than `distanceM`, which must not exceed 7 m. */
  isLegWithin(from: Point, to: Point, distanceM: number): boolean {
    const leg = createEdge(from, to, null);
    const limit = Math.min(distanceM, LEG_REACH_M) ** 2;
    const {x, y, dx, dy, lengthSquared} = leg;
    // The distance, and the edges' positions across and along the leg, are multiplied by its length.
    const margin = Math.sqrt(limit * lengthSquared);
    const maxAlong = lengthSquared + margin;
    const buckets = this.listBucketsAlong(leg);
    for (let bucket = 0; bucket < buckets.length; bucket++) {
      const edges = buckets[bucket];
      for (let index = 0; index < edges.length; index++) {
        const edge = edges[index];
        const offsetX = edge.x - x;
        const offsetY = edge.y - y;
        const startSide = dx * offsetY - dy * offsetX;
        const endSide = startSide + dx * edge.dy - dy * edge.dx;
        if (
          startSide > margin
            ? endSide > margin
            : startSide < -margin && endSide < -margin
        ) {
          continue;
        }
        const startAlong = dx * offsetX + dy * offsetY;
        const endAlong = startAlong + dx * edge.dx + dy * edge.dy;
        const isPastEnd =
          startAlong > maxAlong
            ? endAlong > maxAlong
            : startAlong < -margin && endAlong < -margin;
        if (
          !isPastEnd &&
          (getSquaredDistance(edge.x, edge.y, leg) < limit ||
            getSquaredDistance(edge.x + edge.dx, edge.y + edge.dy, leg) <
              limit ||
            getSquaredDistance(from.x, from.y, edge) < limit ||
            getSquaredDistance(to.x, to.y, edge) < limit ||
            findCrossingFraction(leg, edge) >= 0)
        ) {
          return true;
        }
      }
    }
    return false;
  }

  /** Nearest to `from` first. */
  listCrossings(from: Point, to: Point): Crossing<Owner>[] {
    const leg = createEdge(from, to, null);
    return [...new Set(this.listBucketsAlong(leg).flat())]
      .map(edge => ({
        owner: edge.owner,
        distanceM:
          findCrossingFraction(leg, edge) * getPointDistanceM(from, to),
        isEntry: edge.dx * leg.dy - edge.dy * leg.dx < 0,
      }))
      .filter(({distanceM}) => distanceM >= 0)
      .sort((first, second) => first.distanceM - second.distanceM);
  }

  private listBucketsAlong(leg: Edge): (readonly Edge<Owner>[])[] {
    const count = Math.ceil(Math.sqrt(leg.lengthSquared) / BUCKET_SIZE_M) || 1;
    const buckets: (readonly Edge<Owner>[])[] = [];
    for (let step = 0.5; step < count; step++) {
      const edges = this.listEdgesNear(
        leg.x + (leg.dx * step) / count,
        leg.y + (leg.dy * step) / count,
      );
      if (edges.length > 0 && edges !== buckets[buckets.length - 1]) {
        buckets.push(edges);
      }
    }
    return buckets;
  }

  /** Piece by piece, so that a long diagonal edge does not fill its bounding box. */
  private addEdge(edge: Edge<Owner>): void {
    const count = Math.ceil(Math.sqrt(edge.lengthSquared) / BUCKET_SIZE_M);
    const reachX = REACH_M + Math.abs(edge.dx) / count / 2;
    const reachY = REACH_M + Math.abs(edge.dy) / count / 2;
    for (let step = 0.5; step < count; step++) {
      const x = edge.x + (edge.dx * step) / count;
      const y = edge.y + (edge.dy * step) / count;
      const firstColumn = Math.floor((x - reachX) / BUCKET_SIZE_M);
      const firstRow = Math.floor((y - reachY) / BUCKET_SIZE_M);
      const maxColumn = (x + reachX) / BUCKET_SIZE_M;
      const maxRow = (y + reachY) / BUCKET_SIZE_M;
      for (let column = firstColumn; column <= maxColumn; column++) {
        for (let row = firstRow; row <= maxRow; row++) {
          const key = getCellKey(column, row);
          const edges = this.buckets.get(key);
          if (!edges) {
            this.buckets.set(key, [edge]);
          } else if (edges[edges.length - 1] !== edge) {
            edges.push(edge);
          }
        }
      }
    }
  }
}
