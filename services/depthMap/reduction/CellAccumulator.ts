import type {Sample, SampleStore} from '../filters/Sample';
import {getTileKey, type TileAddress} from '../surface/grid';
import {
  CELL_DEPTH,
  CELL_FIELD_COUNT,
  CELL_ATTRIBUTE,
  CELL_SIZE_M,
  CELL_WEIGHT,
  CELL_X,
  CELL_Y,
  CELLS_PER_TILE,
  type ScanCells,
  type TileCells,
} from './ScanCells';

/** While a scan grows, a tile is worth rebuilding after this many cells came or went. */
const MIN_CHANGED_CELL_COUNT = 4;

/** Weighted sums. */
interface CellSums {
  x: number;
  y: number;
  depthM: number;
  weight: number;
  attribute: number;
  attributeWeight: number;
}

interface TileSums {
  address: TileAddress;
  /** By row and column; the keys are unique within one tile. */
  cells: Map<number, CellSums>;
  changedCellCount: number;
}

function encodeTile({address, cells}: TileSums, revision: number): TileCells {
  const records = new Float32Array(cells.size * CELL_FIELD_COUNT);
  let hasAttribute = false;
  let offset = 0;
  cells.forEach(({x, y, depthM, weight, attribute, attributeWeight}) => {
    records[offset + CELL_X] = x / weight;
    records[offset + CELL_Y] = y / weight;
    records[offset + CELL_DEPTH] = depthM / weight;
    records[offset + CELL_ATTRIBUTE] =
      attributeWeight > 0 ? attribute / attributeWeight : NaN;
    records[offset + CELL_WEIGHT] = weight < 1 ? weight : 1;
    hasAttribute ||= attributeWeight > 0;
    offset += CELL_FIELD_COUNT;
  });
  return {address, revision, hasAttribute, records};
}

/** Averages one scan's samples into cells. */
export class CellAccumulator implements SampleStore {
  private readonly tiles = new Map<string, TileSums>();
  private readonly partialCells = new Map<string, TileCells>();
  private revision = 0;
  /** Consecutive samples mostly share a tile. */
  private currentTile: TileSums | null = null;
  private firstColumn = 0;
  private firstRow = 0;

  add({x, y, depthM, attribute, weight}: Sample): void {
    const column = Math.floor(x / CELL_SIZE_M);
    const row = Math.floor(y / CELL_SIZE_M);
    const tile = this.getTile(column, row);
    const index = row * CELLS_PER_TILE + column;
    let cell = tile.cells.get(index);
    if (cell) {
      cell.x += x * weight;
      cell.y += y * weight;
      cell.depthM += depthM * weight;
      if ((cell.weight += weight) === 0) {
        tile.changedCellCount++;
        tile.cells.delete(index);
      }
    } else {
      cell = {
        x: x * weight,
        y: y * weight,
        depthM: depthM * weight,
        weight,
        attribute: 0,
        attributeWeight: 0,
      };
      tile.changedCellCount++;
      tile.cells.set(index, cell);
    }
    if (attribute >= 0) {
      cell.attribute += attribute * weight;
      cell.attributeWeight += weight;
    }
  }

  remove(sample: Sample): void {
    this.add({...sample, weight: -sample.weight});
  }

  /** The cells so far. A tile keeps its identity until enough of it has changed. */
  getPartialCells(): ScanCells {
    this.tiles.forEach((tile, key) => {
      if (tile.changedCellCount >= MIN_CHANGED_CELL_COUNT) {
        tile.changedCellCount = 0;
        this.partialCells.set(key, encodeTile(tile, ++this.revision));
      }
    });
    return new Map(this.partialCells);
  }

  /** Yields after each tile. */
  *encodeCells(): Generator<void, ScanCells> {
    const cells = new Map<string, TileCells>();
    for (const [key, tile] of this.tiles) {
      cells.set(key, encodeTile(tile, 0));
      yield;
    }
    return cells;
  }

  private getTile(cellColumn: number, cellRow: number): TileSums {
    const column = cellColumn - this.firstColumn;
    const row = cellRow - this.firstRow;
    if (
      this.currentTile &&
      column >= 0 &&
      column < CELLS_PER_TILE &&
      row >= 0 &&
      row < CELLS_PER_TILE
    ) {
      return this.currentTile;
    }
    const address = {
      column: Math.floor(cellColumn / CELLS_PER_TILE),
      row: Math.floor(cellRow / CELLS_PER_TILE),
    };
    const key = getTileKey(address);
    const tile = this.tiles.get(key) ?? {
      address,
      cells: new Map(),
      changedCellCount: 0,
    };
    this.tiles.set(key, tile);
    this.currentTile = tile;
    this.firstColumn = address.column * CELLS_PER_TILE;
    this.firstRow = address.row * CELLS_PER_TILE;
    return tile;
  }
}
