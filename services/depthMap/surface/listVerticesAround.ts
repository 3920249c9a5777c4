import type {Rectangle} from '../../../models/depthMap';
import {expandRectangle, getTileKey, listTilesIn} from './grid';
import type {Vertex} from './mergeCells';
import {MAX_GAP_M} from './triangulate';

/** Vertices thin out with their distance from the area: all of them, then one per block. */
const MARGINS = [
  {marginM: 10, blockSizeM: 0},
  {marginM: 26, blockSizeM: 12},
  {marginM: MAX_GAP_M, blockSizeM: 24},
];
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

/** One list for each of `MARGINS`. */
function getThinnedVertices(vertices: Vertex[]): Vertex[][] {
  let lists = thinnedVerticesCache.get(vertices);
  if (!lists) {
    lists = [vertices];
    for (const {blockSizeM} of MARGINS.slice(1)) {
      lists.push(thinVertices(lists[lists.length - 1], blockSizeM));
    }
    thinnedVerticesCache.set(vertices, lists);
  }
  return lists;
}

function containsVertex(rectangle: Rectangle, {x, y}: Vertex): boolean {
  return (
    x >= rectangle.minX &&
    x <= rectangle.maxX &&
    y >= rectangle.minY &&
    y <= rectangle.maxY
  );
}

/** The vertices in `rectangle` and, thinned out with distance, those that its triangles can reach. */
export function listVerticesAround(
  rectangle: Rectangle,
  getTileVertices: (key: string) => Vertex[] | undefined,
): Vertex[] {
  const areas = MARGINS.map(({marginM}) => expandRectangle(rectangle, marginM));
  const result: Vertex[] = [];
  for (const address of listTilesIn(areas[areas.length - 1])) {
    const vertices = getTileVertices(getTileKey(address)) ?? [];
    getThinnedVertices(vertices).forEach((list, index) => {
      for (let position = 0; position < list.length; position++) {
        const vertex = list[position];
        if (
          containsVertex(areas[index], vertex) &&
          (index === 0 || !containsVertex(areas[index - 1], vertex))
        ) {
          result.push(vertex);
        }
      }
    });
  }
  return result;
}
