import Delaunator from 'delaunator';

import type {Rectangle} from '../../../models/depthMap';
import type {Cell} from './CellStore';
import {expandRectangle} from './grid';

/** Diameter of the widest circle without soundings that is painted: passes 50 m apart, with GPS wander. */
export const MAX_GAP_M = 60;
/** A narrower gap is never taken for an island. */
const MIN_ISLAND_RADIUS_M = 8;
/** A gap whose rim is deeper than this slope allows is never taken for an island. */
const MAX_SHORE_SLOPE = 0.3;
/** Soundings up to this far apart are joined even when they form no triangle. */
const MAX_TRACK_STEP_M = 25;

export interface Mesh {
  /** Painted triangles, three cells each. */
  triangles: Cell[];
  /** The rim of the painted triangles and the tracks outside them, two cells each. */
  edges: Cell[];
}

interface Triangulation {
  vertices: Cell[];
  triangles: Uint32Array;
  halfedges: Int32Array;
}

function getNextEdge(edge: number): number {
  return edge % 3 === 2 ? edge - 2 : edge + 1;
}

/** Far corners that make every cell an interior vertex, even on a straight track. */
function createFrame(area: Rectangle): Cell[] {
  const {minX, minY, maxX, maxY} = expandRectangle(area, 4 * MAX_GAP_M);
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ].map(([x, y]) => ({x, y, value: NaN, depthM: NaN, count: 0, built: null}));
}

/** Continues the bottom behind the start vertex of `firstEdge` to the centre of a gap. */
function extrapolateDepthM(
  {vertices, triangles, halfedges}: Triangulation,
  firstEdge: number,
  centreX: number,
  centreY: number,
): number {
  const vertex = vertices[triangles[firstEdge]];
  const outwardX = vertex.x - centreX;
  const outwardY = vertex.y - centreY;
  const radiusSquared = outwardX ** 2 + outwardY ** 2;
  // Least-squares slope over the neighbours behind the vertex, with distance in radii.
  let sumOfProducts = 0;
  let sumOfSquares = 0;
  let edge = firstEdge;
  do {
    const neighbour = vertices[triangles[getNextEdge(edge)]];
    const dx = neighbour.x - vertex.x;
    const dy = neighbour.y - vertex.y;
    const distance = (dx * outwardX + dy * outwardY) / radiusSquared;
    const isBehind =
      distance > 0 && 2 * distance ** 2 * radiusSquared > dx * dx + dy * dy;
    if (isBehind && neighbour.count > 0) {
      sumOfProducts += distance * (neighbour.depthM - vertex.depthM);
      sumOfSquares += distance ** 2;
    }
    edge = getNextEdge(halfedges[edge]);
  } while (edge !== firstEdge);
  return vertex.depthM - (sumOfSquares > 0 ? sumOfProducts / sumOfSquares : 0);
}

/**
 * A Delaunay triangle's circumcircle holds no sounding. It is water unless it is
 * too wide, or the bottom around it rises towards it steeply enough to surface.
 */
function isWater(triangulation: Triangulation, firstEdge: number): boolean {
  const {vertices, triangles} = triangulation;
  const a = vertices[triangles[firstEdge]];
  const b = vertices[triangles[firstEdge + 1]];
  const c = vertices[triangles[firstEdge + 2]];
  const bx = b.x - a.x;
  const by = b.y - a.y;
  const cx = c.x - a.x;
  const cy = c.y - a.y;
  const bSquared = bx * bx + by * by;
  const cSquared = cx * cx + cy * cy;
  const scale = 0.5 / (bx * cy - by * cx);
  const centreX = (cy * bSquared - by * cSquared) * scale;
  const centreY = (bx * cSquared - cx * bSquared) * scale;
  const radiusM = Math.sqrt(centreX * centreX + centreY * centreY);
  if (!(radiusM <= MAX_GAP_M / 2)) {
    return false;
  }
  if (
    radiusM < MIN_ISLAND_RADIUS_M ||
    Math.max(a.depthM, b.depthM, c.depthM) > MAX_SHORE_SLOPE * radiusM
  ) {
    return true;
  }
  let depthSumM = 0;
  for (let edge = firstEdge; edge < firstEdge + 3; edge++) {
    depthSumM += extrapolateDepthM(
      triangulation,
      edge,
      a.x + centreX,
      a.y + centreY,
    );
  }
  return depthSumM > 0;
}

/** Cohen–Sutherland outcode: shapes whose vertices share a bit lie outside `area`. */
function getOutcode({x, y}: Cell, area: Rectangle): number {
  return (
    (x < area.minX ? 1 : x > area.maxX ? 2 : 0) |
    (y < area.minY ? 4 : y > area.maxY ? 8 : 0)
  );
}

/** The mesh over `area`. `cells` must cover `MAX_GAP_M` around it. */
export function triangulate(cells: Cell[], area: Rectangle): Mesh {
  const vertices = cells.concat(createFrame(area));
  const coordinates = new Float64Array(2 * vertices.length);
  const outcodes = new Uint8Array(vertices.length);
  vertices.forEach((vertex, index) => {
    coordinates[2 * index] = vertex.x;
    coordinates[2 * index + 1] = vertex.y;
    outcodes[index] = getOutcode(vertex, area);
  });
  const {triangles, halfedges} = new Delaunator(coordinates);
  const triangulation = {vertices, triangles, halfedges};

  const mesh: Mesh = {triangles: [], edges: []};
  const isUnpainted = new Uint8Array(triangles.length);
  const unpaintedEdges: number[] = [];
  for (let edge = 0; edge < triangles.length; edge += 3) {
    const a = triangles[edge];
    const b = triangles[edge + 1];
    const c = triangles[edge + 2];
    if (outcodes[a] & outcodes[b] & outcodes[c]) {
      continue;
    }
    if (isWater(triangulation, edge)) {
      mesh.triangles.push(vertices[a], vertices[b], vertices[c]);
    } else {
      isUnpainted.fill(1, edge, edge + 3);
      unpaintedEdges.push(edge, edge + 1, edge + 2);
    }
  }

  for (const edge of unpaintedEdges) {
    const from = triangles[edge];
    const to = triangles[getNextEdge(edge)];
    if (outcodes[from] & outcodes[to]) {
      continue;
    }
    const a = vertices[from];
    const b = vertices[to];
    const isRim = !isUnpainted[halfedges[edge]];
    if (
      isRim ||
      (from < to && Math.hypot(b.x - a.x, b.y - a.y) <= MAX_TRACK_STEP_M)
    ) {
      mesh.edges.push(a, b);
    }
  }
  return mesh;
}
