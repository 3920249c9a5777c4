import type {Rectangle} from '../../../models/depthMap';
import {
  containsPoint,
  expandRectangle,
  getTileKey,
  getTileRectangle,
  listTilesIn,
} from './grid';
import type {Vertex} from './mergeCells';
import {MAX_GAP_M} from './triangulate';

/** With their distance from the area, vertices thin out: all of them, then the details and one per block, then one per large block. */
const MARGINS_M = [6, 26, MAX_GAP_M];
const BLOCK_SIZE_M = 12;
const LARGE_BLOCK_SIZE_M = 24;
/** More blocks than a tile has per row. */
const BLOCK_KEYS_PER_ROW = 64;

const thinnedVerticesCache = new WeakMap<Vertex[], Vertex[][]>();

/** The first vertex of each block. */
function thinVertices(vertices: Vertex[], blockSizeM: number): Vertex[] {
  const blocks = new Set<number>();
  return vertices.filter(({x, y}) => {
    const block =
      Math.floor(x / blockSizeM) +
      BLOCK_KEYS_PER_ROW * Math.floor(y / blockSizeM);
    return !blocks.has(block) && blocks.add(block);
  });
}

/** One list for each of `MARGINS_M`. */
function getThinnedVertices(vertices: Vertex[]): Vertex[][] {
  let lists = thinnedVerticesCache.get(vertices);
  if (!lists) {
    const even = vertices.filter(vertex => !vertex.isDetail);
    const nearList = vertices
      .filter(vertex => vertex.isDetail)
      .concat(thinVertices(even, BLOCK_SIZE_M));
    // Without its neighbours, a detail would pass for the end of a track.
    const farList = thinVertices(nearList, LARGE_BLOCK_SIZE_M).map(vertex => ({
      ...vertex,
      isDetail: false,
    }));
    lists = [vertices, nearList, farList];
    thinnedVerticesCache.set(vertices, lists);
  }
  return lists;
}

function isInside(inner: Rectangle, outer: Rectangle): boolean {
  return (
    containsPoint(outer, {x: inner.minX, y: inner.minY}) &&
    containsPoint(outer, {x: inner.maxX, y: inner.maxY})
  );
}

/** The vertices in `rectangle` and, thinned out with distance, those that its triangles can reach. */
export function listVerticesAround(
  rectangle: Rectangle,
  getTileVertices: (key: string) => Vertex[] | undefined,
): Vertex[] {
  const areas = MARGINS_M.map(marginM => expandRectangle(rectangle, marginM));
  const result: Vertex[] = [];
  for (const address of listTilesIn(areas[areas.length - 1])) {
    const vertices = getTileVertices(getTileKey(address)) ?? [];
    if (isInside(getTileRectangle(address), areas[0])) {
      result.push(...vertices);
      continue;
    }
    getThinnedVertices(vertices).forEach((list, index) => {
      const {minX, minY, maxX, maxY} = areas[index];
      for (let position = 0; position < list.length; position++) {
        const vertex = list[position];
        const {x} = vertex;
        // Most vertices fail this test, so it is made without a call.
        if (
          x >= minX &&
          x <= maxX &&
          vertex.y >= minY &&
          vertex.y <= maxY &&
          (index === 0 || !containsPoint(areas[index - 1], vertex))
        ) {
          result.push(vertex);
        }
      }
    });
  }
  return result;
}
