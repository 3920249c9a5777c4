import {bisector} from 'd3-array';

import type {Rectangle} from '../../../models/depthMap';
import type {Vertex} from '../surface/mergeCells';

const sortedVerticesCache = new WeakMap<Vertex[], Vertex[]>();
const xBisector = bisector((vertex: Vertex) => vertex.x);

/** Those of a tile's vertices that lie in a rectangle, from west to east. */
export function listVerticesIn(
  vertices: Vertex[] | undefined,
  {minX, minY, maxX, maxY}: Rectangle,
): Vertex[] {
  if (!vertices) {
    return [];
  }
  let sorted = sortedVerticesCache.get(vertices);
  if (!sorted) {
    sorted = [...vertices].sort((a, b) => a.x - b.x);
    sortedVerticesCache.set(vertices, sorted);
  }
  return sorted
    .slice(xBisector.left(sorted, minX), xBisector.right(sorted, maxX))
    .filter(({y}) => y >= minY && y <= maxY);
}
