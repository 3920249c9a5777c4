import Delaunator from 'delaunator';

import type {Rectangle} from '../../../models/depthMap';
import {
  type BankCache,
  type Circle,
  findLand,
  type Land,
  mayHoldLand,
} from './findLand';
import {findSpikes} from './findSpikes';
import {expandRectangle} from './grid';
import type {Vertex} from './mergeCells';
import {getNextEdge, type Triangulation} from './Triangulation';

/** Diameter of the widest circle without soundings that is painted: passes 50 m apart, with GPS jitter. */
export const MAX_GAP_M = 60;
/** The same for the area that counts as measured: passes 20 m apart, with GPS jitter. */
export const MAX_MEASURED_GAP_M = 28;
const MIN_COARSE_GAP_RADIUS_M = 7;
/** Soundings up to this far apart are joined even when they form no triangle. */
const MAX_TRACK_STEP_M = 25;
/** Up to this distance, the track between them counts as measured. */
const MAX_MEASURED_STEP_M = 16;
/** An interpreter triangulates integers faster than fractions. */
const COORDINATE_UNITS_PER_M = 256;
const JITTER_MULTIPLIER = 0x27d4eb2d;

// Kinds of triangle.
const OUTSIDE_AREA = 0;
const UNPAINTED = 1;
const INTERPOLATED = 2;
const MEASURED = 3;

export interface Gap extends Circle {
  /** The shallowest sounding on its rim. */
  shallowest: Vertex;
}

/** Triangles have three vertices each, and edges two. */
export interface Mesh {
  measuredTriangles: Vertex[];
  interpolatedTriangles: Vertex[];
  /** Edges are the rim of the painted triangles and the tracks outside them. A lone vertex is both ends of one. */
  measuredEdges: Vertex[];
  interpolatedEdges: Vertex[];
  /** The corners of the interpolated triangles and edges, around which the depth is measured. */
  gapVertices: Vertex[];
  land: Land[];
  /** The painted circles without a sounding that have room for land, though no bank shows it. */
  gaps: Gap[];
  /** They count as interpolated, however close the soundings are. */
  uncertainAreas?: Circle[];
}

export function createMesh(): Mesh {
  return {
    measuredTriangles: [],
    interpolatedTriangles: [],
    measuredEdges: [],
    interpolatedEdges: [],
    gapVertices: [],
    land: [],
    gaps: [],
  };
}

/** Far corners that make every vertex an interior one, even on a straight track. */
function createFrame(area: Rectangle): Vertex[] {
  const {minX, minY, maxX, maxY} = expandRectangle(area, 4 * MAX_GAP_M);
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ].map(([x, y]) => ({
    x,
    y,
    value: NaN,
    depthM: NaN,
    isDetail: false,
    isSparse: false,
  }));
}

/** Cohen–Sutherland outcodes: shapes whose vertices share a bit lie outside `area`. */
function getOutcodes(vertices: Vertex[], area: Rectangle): Uint8Array {
  const {minX, minY, maxX, maxY} = area;
  const outcodes = new Uint8Array(vertices.length);
  for (let index = 0; index < vertices.length; index++) {
    const {x, y} = vertices[index];
    outcodes[index] =
      (x < minX ? 1 : x > maxX ? 2 : 0) | (y < minY ? 4 : y > maxY ? 8 : 0);
  }
  return outcodes;
}

export function getCircumcircle(a: Vertex, b: Vertex, c: Vertex): Circle {
  const {x: ax, y: ay} = a;
  const bx = b.x - ax;
  const by = b.y - ay;
  const cx = c.x - ax;
  const cy = c.y - ay;
  const bSquared = bx * bx + by * by;
  const cSquared = cx * cx + cy * cy;
  const scale = 0.5 / (bx * cy - by * cx);
  const x = (cy * bSquared - by * cSquared) * scale;
  const y = (bx * cSquared - cx * bSquared) * scale;
  return {x: ax + x, y: ay + y, radiusM: Math.sqrt(x * x + y * y)};
}

export function createTriangulation(
  points: Vertex[],
  area: Rectangle,
): Triangulation {
  const vertices = points.concat(createFrame(area));
  const coordinates = new Int32Array(2 * vertices.length);
  let maxDepthM = -Infinity;
  for (let index = 0; index < vertices.length; index++) {
    const vertex = vertices[index];
    const x = (vertex.x * COORDINATE_UNITS_PER_M) | 0;
    const y = (vertex.y * COORDINATE_UNITS_PER_M) | 0;
    // Regular passes have many equally good triangulations. A fixed jitter makes every build choose the same.
    const jitter = Math.imul(x ^ (y << 7), JITTER_MULTIPLIER) >> 26;
    coordinates[2 * index] = x + (jitter & 7);
    coordinates[2 * index + 1] = y + (jitter >> 3);
    if (vertex.depthM > maxDepthM) {
      maxDepthM = vertex.depthM;
    }
  }
  const {triangles, halfedges} = new Delaunator(coordinates);
  const triangulation = {vertices, triangles, halfedges, maxDepthM};
  const spikes = findSpikes(triangulation);
  return spikes.size === 0
    ? triangulation
    : createTriangulation(
        points.filter(point => !spikes.has(point)),
        area,
      );
}

/** Averaging in the largest squares leaves small circles without a vertex even where the soundings are dense. */
function isUnsounded(
  a: Vertex,
  b: Vertex,
  c: Vertex,
  {radiusM}: Circle,
): boolean {
  return (
    radiusM >= MIN_COARSE_GAP_RADIUS_M ||
    (a.isDetail && b.isDetail && c.isDetail)
  );
}

function addEdges(
  mesh: Mesh,
  {vertices, triangles, halfedges}: Triangulation,
  kinds: Uint8Array,
  outcodes: Uint8Array,
  unpaintedEdges: number[],
): void {
  const loneVertices = new Set<Vertex>();
  for (const edge of unpaintedEdges) {
    const from = triangles[edge];
    const to = triangles[getNextEdge(edge)];
    const otherKind = kinds[(halfedges[edge] / 3) | 0];
    if (
      outcodes[from] & outcodes[to] ||
      halfedges[edge] === -1 ||
      (otherKind === UNPAINTED && from > to)
    ) {
      continue;
    }
    const a = vertices[from];
    const b = vertices[to];
    const lengthM = Math.hypot(b.x - a.x, b.y - a.y);
    if (otherKind === MEASURED || lengthM <= MAX_MEASURED_STEP_M) {
      mesh.measuredEdges.push(a, b);
    } else if (otherKind === INTERPOLATED || lengthM <= MAX_TRACK_STEP_M) {
      mesh.interpolatedEdges.push(a, b);
    } else {
      loneVertices.add(a).add(b);
    }
  }
  for (const vertex of [...mesh.measuredEdges, ...mesh.interpolatedEdges]) {
    loneVertices.delete(vertex);
  }
  for (const vertex of loneVertices) {
    if (!Number.isNaN(vertex.depthM)) {
      mesh.measuredEdges.push(vertex, vertex);
    }
  }
}

/** The mesh over `area`. `points` must cover `MAX_GAP_M` around it. */
export function triangulate(points: Vertex[], area: Rectangle): Mesh {
  const triangulation = createTriangulation(points, area);
  const {vertices, triangles} = triangulation;
  const outcodes = getOutcodes(vertices, area);
  const banks: BankCache = new Array(vertices.length);
  const mesh = createMesh();
  const edgeCount = triangles.length;
  const kinds = new Uint8Array(edgeCount / 3).fill(OUTSIDE_AREA);
  const unpaintedEdges: number[] = [];
  for (let edge = 0; edge < edgeCount; edge += 3) {
    const aIndex = triangles[edge];
    const bIndex = triangles[edge + 1];
    const cIndex = triangles[edge + 2];
    const outcode = outcodes[aIndex];
    if (outcode !== 0 && outcode & outcodes[bIndex] & outcodes[cIndex]) {
      continue;
    }
    const a = vertices[aIndex];
    const b = vertices[bIndex];
    const c = vertices[cIndex];
    const circle = getCircumcircle(a, b, c);
    const {radiusM} = circle;
    const isBridged = radiusM <= MAX_GAP_M / 2;
    const hasRoom = mayHoldLand(a, b, c, radiusM);
    const land =
      hasRoom && findLand(triangulation, banks, edge, circle, isBridged);
    if (land) {
      mesh.land.push(land);
    } else if (hasRoom && isBridged && isUnsounded(a, b, c, circle)) {
      const shallower = a.depthM < b.depthM ? a : b;
      const {x, y} = circle;
      mesh.gaps.push({
        x,
        y,
        radiusM,
        shallowest: shallower.depthM < c.depthM ? shallower : c,
      });
    }
    if (!isBridged) {
      kinds[edge / 3] = UNPAINTED;
      unpaintedEdges.push(edge, edge + 1, edge + 2);
    } else if (radiusM <= MAX_MEASURED_GAP_M / 2) {
      kinds[edge / 3] = MEASURED;
      mesh.measuredTriangles.push(a, b, c);
    } else {
      kinds[edge / 3] = INTERPOLATED;
      mesh.interpolatedTriangles.push(a, b, c);
    }
  }
  addEdges(mesh, triangulation, kinds, outcodes, unpaintedEdges);
  mesh.gapVertices = [
    ...new Set(mesh.interpolatedTriangles.concat(mesh.interpolatedEdges)),
  ];
  return mesh;
}
