import type {Rectangle} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import {clamp} from '../../../models/math';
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
import {MAX_GAP_M} from './isWater';
import {rasterize} from './rasterize';
import {PADDING_NODE_COUNT, smoothField} from './smoothField';
import {createSurfaceTile, sampleTile, type SurfaceTile} from './SurfaceTile';
import {type Mesh, triangulate} from './triangulate';

/** A band excludes its upper limit. */
const MAX_BAND_FRACTION = 0.99;
const EMPTY_RASTER = createField(TILE_NODE_COUNT);

/** Grows `bounds` by the shapes, of `size` cells each, that have a changed cell. */
function includeChangedShapes(
  bounds: Rectangle,
  cells: Cell[],
  size: number,
  changedCells: Set<Cell>,
): void {
  for (let index = 0; index < cells.length; index++) {
    if (changedCells.has(cells[index])) {
      const end = index - (index % size) + size;
      for (let member = end - size; member < end; member++) {
        includePoint(bounds, cells[member].x, cells[member].y);
      }
      index = end - 1;
    }
  }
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
      const mesh = this.triangulateArea(getTileRectangle(address));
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
        this.rasterizeTile(
          address,
          this.triangulateArea(getTileRectangle(address)),
          staleTiles,
        );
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

  /**
   * Null where unpainted. Smoothing rounds off small features, so the value comes
   * from the triangulation itself, limited to the band of width `interval` that
   * is drawn at `point`.
   */
  getValue({x, y}: Point, interval: number): number | null {
    const tile = this.tiles.get(getTileKey(getTileAddress(x, y)));
    const drawnValue = tile ? sampleTile(tile, x, y) : null;
    if (drawnValue === null) {
      return null;
    }
    const point = {minX: x, minY: y, maxX: x, maxY: y};
    const mesh = this.triangulateArea(expandRectangle(point, VALUE_BUFFER_M));
    // The first node of a raster is at the corner of its rectangle.
    const [value] = rasterize(mesh, point).values;
    const level = Math.floor(drawnValue / interval) * interval;
    return Number.isNaN(value)
      ? drawnValue
      : clamp(value, level, level + MAX_BAND_FRACTION * interval);
  }

  private triangulateArea(rectangle: Rectangle): Mesh {
    return triangulate(
      this.cells.listCellsAround(rectangle, MAX_GAP_M),
      expandRectangle(rectangle, VALUE_BUFFER_M),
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
      PADDING_NODE_COUNT * NODE_SPACING_M,
    );
  }
}
