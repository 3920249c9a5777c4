import type {Rectangle} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import {type Cell, CellStore} from './CellStore';
import {
  createEmptyRectangle,
  createField,
  expandRectangle,
  type Field,
  getTileAddress,
  getTileKey,
  getTileRectangle,
  includePoint,
  listTilesIn,
  NODE_SPACING_M,
  TILE_NODE_COUNT,
  type TileAddress,
  VALUE_BUFFER_M,
} from './grid';
import {rasterize} from './rasterize';
import {APRON_NODE_COUNT, smoothField} from './smoothField';
import {createSurfaceTile, sampleTile, type SurfaceTile} from './SurfaceTile';
import {MAX_GAP_M, type Mesh, triangulate} from './triangulate';

const EMPTY_RASTER = createField(TILE_NODE_COUNT);

/** Bounds of the shapes, of `size` cells each, that have a changed cell. */
function includeChangedShapes(
  bounds: Rectangle,
  cells: Cell[],
  size: number,
  changedCells: Set<Cell>,
): void {
  cells.forEach((cell, index) => {
    if (changedCells.has(cell)) {
      const start = index - (index % size);
      for (let member = start; member < start + size; member++) {
        includePoint(bounds, cells[member].x, cells[member].y);
      }
    }
  });
}

function findChangedNodes(
  before: Field,
  after: Field,
  {minX, minY}: Rectangle,
): Rectangle {
  const bounds = createEmptyRectangle();
  const isChanged = (node: number): boolean =>
    before.coverage[node] !== after.coverage[node] ||
    !Object.is(before.values[node], after.values[node]);
  for (let row = 0; row < TILE_NODE_COUNT; row++) {
    const start = row * TILE_NODE_COUNT;
    let first = 0;
    let last = TILE_NODE_COUNT - 1;
    while (first <= last && !isChanged(start + first)) {
      first++;
    }
    while (last > first && !isChanged(start + last)) {
      last--;
    }
    if (first <= last) {
      const y = minY + row * NODE_SPACING_M;
      includePoint(bounds, minX + first * NODE_SPACING_M, y);
      includePoint(bounds, minX + last * NODE_SPACING_M, y);
    }
  }
  return bounds;
}

/** Tiles keyed by `getTileKey`. */
type TileSet = Map<string, TileAddress>;

function addTiles(tiles: TileSet, bounds: Rectangle, marginM: number): void {
  for (const address of listTilesIn(expandRectangle(bounds, marginM))) {
    tiles.set(getTileKey(address), address);
  }
}

/** One quantity over a water: cell means, triangulated, sampled on a grid and smoothed, tile by tile. */
export class Surface {
  readonly cells = new CellStore();
  readonly tiles = new Map<string, SurfaceTile>();
  private readonly rasters = new Map<string, Field>();

  /** Rebuilds the tiles that new soundings affect. Yields its progress in [0, 1] after each step. */
  *update(): Generator<number> {
    const touchedCount = this.cells.touchedTileCount;
    const rasterizedKeys = new Set<string>();
    const influencedTiles: TileSet = new Map();
    const staleTiles: TileSet = new Map();

    for (const {address, cells} of this.cells.takeChanges()) {
      const mesh = this.triangulateTile(address);
      const progress = (0.7 * rasterizedKeys.size) / touchedCount;
      yield progress;
      this.rasterizeTile(address, mesh, staleTiles);
      rasterizedKeys.add(getTileKey(address));
      const influence = createEmptyRectangle();
      includeChangedShapes(influence, mesh.triangles, 3, cells);
      includeChangedShapes(influence, mesh.edges, 2, cells);
      addTiles(influencedTiles, influence, VALUE_BUFFER_M);
      yield progress;
    }

    for (const [key, address] of influencedTiles) {
      if (!rasterizedKeys.has(key)) {
        this.rasterizeTile(address, this.triangulateTile(address), staleTiles);
        yield 0.7;
      }
    }

    let smoothedCount = 0;
    for (const [key, address] of staleTiles) {
      const tile = createSurfaceTile(
        address,
        smoothField(address, this.rasters),
      );
      if (tile) {
        this.tiles.set(key, tile);
      } else {
        this.tiles.delete(key);
      }
      yield 0.7 + (0.3 * ++smoothedCount) / staleTiles.size;
    }
  }

  /** Reads the same nodes that the contours are traced from. Null where unpainted. */
  getValue({x, y}: Point): number | null {
    const tile = this.tiles.get(getTileKey(getTileAddress(x, y)));
    return tile ? sampleTile(tile, x, y) : null;
  }

  private triangulateTile(address: TileAddress): Mesh {
    return triangulate(
      this.cells.listCellsAround(address, MAX_GAP_M),
      expandRectangle(getTileRectangle(address), VALUE_BUFFER_M),
    );
  }

  private rasterizeTile(
    address: TileAddress,
    mesh: Mesh,
    staleTiles: TileSet,
  ): void {
    const key = getTileKey(address);
    const rectangle = getTileRectangle(address);
    const raster = rasterize(mesh, rectangle);
    const before = this.rasters.get(key) ?? EMPTY_RASTER;
    this.rasters.set(key, raster);
    addTiles(
      staleTiles,
      findChangedNodes(before, raster, rectangle),
      APRON_NODE_COUNT * NODE_SPACING_M,
    );
  }
}
