import type {Rectangle} from '../../../models/depthMap';
import {
  expandRectangle,
  getTileKey,
  listTilesIn,
  TILE_SIZE_M,
  type TileAddress,
} from './grid';

const CELL_SIZE_M = 3;
const CELLS_PER_TILE = TILE_SIZE_M / CELL_SIZE_M;
/** Cells per side of a block. */
const BLOCK_SIZE = 4;
/** Beyond this distance from the area being triangulated, one cell per block stands for the rest. */
const DETAIL_MARGIN_M = 8;
/** A smaller drift of a cell's mean is not worth rebuilding its tile. */
const MIN_VALUE_CHANGE = 0.02;
const MIN_POSITION_CHANGE_M = 1;

/** The mean of the soundings in a square. */
export interface Cell {
  x: number;
  y: number;
  value: number;
  depthM: number;
  count: number;
  /** The mean when the cell's tile was last built; null before the first build. */
  built: {x: number; y: number; value: number} | null;
}

interface CellTile extends TileAddress {
  cells: Map<number, Cell>;
  /** The first cell of each block. */
  blockCells: Map<number, Cell>;
}

export interface TileChange {
  address: TileAddress;
  cells: Set<Cell>;
}

function hasChanged({x, y, value, built}: Cell): boolean {
  return (
    built === null ||
    Math.abs(value - built.value) > MIN_VALUE_CHANGE ||
    Math.abs(x - built.x) + Math.abs(y - built.y) > MIN_POSITION_CHANGE_M
  );
}

function containsCell(rectangle: Rectangle, {x, y}: Cell): boolean {
  return (
    x >= rectangle.minX &&
    x <= rectangle.maxX &&
    y >= rectangle.minY &&
    y <= rectangle.maxY
  );
}

/** Averages soundings into cells, so that memory and build time follow the surveyed area. */
export class CellStore {
  private readonly tiles = new Map<string, CellTile>();
  private readonly touchedTiles = new Set<CellTile>();
  /** Consecutive soundings mostly share a tile. */
  private currentTile: CellTile | null = null;

  get isEmpty(): boolean {
    return this.tiles.size === 0;
  }

  add(x: number, y: number, value: number, depthM: number): void {
    const cell = this.getCell(
      Math.floor(x / CELL_SIZE_M),
      Math.floor(y / CELL_SIZE_M),
    );
    const weight = 1 / ++cell.count;
    cell.x += (x - cell.x) * weight;
    cell.y += (y - cell.y) * weight;
    cell.value += (value - cell.value) * weight;
    cell.depthM += (depthM - cell.depthM) * weight;
  }

  /** Yields the cells that changed since they were last yielded, tile by tile. */
  *takeChanges(): Generator<TileChange> {
    const tiles = [...this.touchedTiles];
    this.touchedTiles.clear();
    this.currentTile = null;
    for (const tile of tiles) {
      const cells = new Set<Cell>();
      tile.cells.forEach(cell => {
        if (hasChanged(cell)) {
          cell.built = {x: cell.x, y: cell.y, value: cell.value};
          cells.add(cell);
        }
      });
      if (cells.size > 0) {
        yield {address: tile, cells};
      }
    }
  }

  get touchedTileCount(): number {
    return this.touchedTiles.size;
  }

  /** The cells in `rectangle` and, thinned out with distance, those within `marginM` of it. */
  listCellsAround(rectangle: Rectangle, marginM: number): Cell[] {
    const detailArea = expandRectangle(rectangle, DETAIL_MARGIN_M);
    const area = expandRectangle(rectangle, marginM);
    const cells: Cell[] = [];
    for (const neighbour of listTilesIn(area)) {
      const tile = this.tiles.get(getTileKey(neighbour));
      tile?.cells.forEach(cell => {
        if (containsCell(detailArea, cell)) {
          cells.push(cell);
        }
      });
      tile?.blockCells.forEach(cell => {
        if (containsCell(area, cell) && !containsCell(detailArea, cell)) {
          cells.push(cell);
        }
      });
    }
    return cells;
  }

  private getCell(cellColumn: number, cellRow: number): Cell {
    const tile = this.getTile(
      Math.floor(cellColumn / CELLS_PER_TILE),
      Math.floor(cellRow / CELLS_PER_TILE),
    );
    const column = cellColumn - tile.column * CELLS_PER_TILE;
    const row = cellRow - tile.row * CELLS_PER_TILE;
    const index = row * CELLS_PER_TILE + column;
    let cell = tile.cells.get(index);
    if (!cell) {
      cell = {x: 0, y: 0, value: 0, depthM: 0, count: 0, built: null};
      tile.cells.set(index, cell);
      const blockIndex =
        index - (row % BLOCK_SIZE) * CELLS_PER_TILE - (column % BLOCK_SIZE);
      if (!tile.blockCells.has(blockIndex)) {
        tile.blockCells.set(blockIndex, cell);
      }
    }
    return cell;
  }

  private getTile(column: number, row: number): CellTile {
    if (this.currentTile?.column === column && this.currentTile.row === row) {
      return this.currentTile;
    }
    const key = getTileKey({column, row});
    const tile = this.tiles.get(key) ?? {
      column,
      row,
      cells: new Map(),
      blockCells: new Map(),
    };
    this.tiles.set(key, tile);
    this.touchedTiles.add(tile);
    this.currentTile = tile;
    return tile;
  }
}
