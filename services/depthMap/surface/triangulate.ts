import Delaunator from 'delaunator';

import type {Rectangle} from '../../../models/depthMap';
import type {Cell} from './CellStore';
import {findSpikes} from './findSpikes';
import {expandRectangle} from './grid';
import {isWater, MAX_GAP_M} from './isWater';
import {getNextEdge} from './Triangulation';

/** Soundings up to this far apart are joined even when they form no triangle. */
const MAX_TRACK_STEP_M = 25;

export interface Mesh {
  /** Painted triangles, three cells each. */
  triangles: Cell[];
  /** The rim of the painted triangles and the tracks outside them, two cells each. */
  edges: Cell[];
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
  const spikes = findSpikes(triangulation);
  if (spikes.size > 0) {
    return triangulate(
      cells.filter(cell => !spikes.has(cell)),
      area,
    );
  }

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
