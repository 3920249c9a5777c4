import type {Vertex} from './mergeCells';

/** Delaunator's half-edge arrays. The corners of the surrounding frame have NaN values. */
export interface Triangulation {
  vertices: Vertex[];
  triangles: Uint32Array;
  halfedges: Int32Array;
  maxDepthM: number;
}

export function getNextEdge(edge: number): number {
  return edge % 3 === 2 ? edge - 2 : edge + 1;
}
