import type {Cell} from './CellStore';

/** Delaunator's half-edge arrays. The corners of the surrounding frame have a `count` of 0 and NaN values. */
export interface Triangulation {
  vertices: Cell[];
  triangles: Uint32Array;
  halfedges: Int32Array;
}

export function getNextEdge(edge: number): number {
  return edge % 3 === 2 ? edge - 2 : edge + 1;
}
