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

/** A cell's weighted sums have the fields of its record, and then this one. */
const ATTRIBUTE_WEIGHT = CELL_FIELD_COUNT;
const SUM_FIELD_COUNT = CELL_FIELD_COUNT + 1;
const NO_OFFSET = -1;

interface TileSums {
  address: TileAddress;
  /** Flat, because an object per cell makes garbage collection slow. A removed cell stays, with weight 0. */
  sums: number[];
  /** Into `sums` for each cell of the tile, row by row. */
  offsets: Int32Array;
  cellCount: number;
  changedCellCount: number;
}

function encodeTile(
  {address, sums, cellCount}: TileSums,
  revision: number,
): TileCells {
  const records = new Float32Array(cellCount * CELL_FIELD_COUNT);
  let hasAttribute = false;
  let target = 0;
  for (let source = 0; source < sums.length; source += SUM_FIELD_COUNT) {
    const weight = sums[source + CELL_WEIGHT];
    if (weight === 0) {
      continue;
    }
    const attributeWeight = sums[source + ATTRIBUTE_WEIGHT];
    records[target + CELL_X] = sums[source + CELL_X] / weight;
    records[target + CELL_Y] = sums[source + CELL_Y] / weight;
    records[target + CELL_DEPTH] = sums[source + CELL_DEPTH] / weight;
    records[target + CELL_ATTRIBUTE] =
      attributeWeight > 0
        ? sums[source + CELL_ATTRIBUTE] / attributeWeight
        : NaN;
    records[target + CELL_WEIGHT] = weight < 1 ? weight : 1;
    hasAttribute ||= attributeWeight > 0;
    target += CELL_FIELD_COUNT;
  }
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
    let tile = this.currentTile;
    let tileColumn = column - this.firstColumn;
    let tileRow = row - this.firstRow;
    if (
      !tile ||
      tileColumn < 0 ||
      tileColumn >= CELLS_PER_TILE ||
      tileRow < 0 ||
      tileRow >= CELLS_PER_TILE
    ) {
      tile = this.enterTile(column, row);
      tileColumn = column - this.firstColumn;
      tileRow = row - this.firstRow;
    }
    const {sums, offsets} = tile;
    const index = tileRow * CELLS_PER_TILE + tileColumn;
    let offset = offsets[index];
    if (offset === NO_OFFSET) {
      offset = sums.length;
      // In the order of the fields.
      sums.push(x * weight, y * weight, depthM * weight, 0, weight, 0);
      tile.changedCellCount++;
      tile.cellCount++;
      offsets[index] = offset;
    } else {
      sums[offset + CELL_X] += x * weight;
      sums[offset + CELL_Y] += y * weight;
      sums[offset + CELL_DEPTH] += depthM * weight;
      if ((sums[offset + CELL_WEIGHT] += weight) === 0) {
        tile.changedCellCount++;
        tile.cellCount--;
        offsets[index] = NO_OFFSET;
      }
    }
    if (attribute >= 0) {
      sums[offset + CELL_ATTRIBUTE] += attribute * weight;
      sums[offset + ATTRIBUTE_WEIGHT] += weight;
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

  private enterTile(cellColumn: number, cellRow: number): TileSums {
    const address = {
      column: Math.floor(cellColumn / CELLS_PER_TILE),
      row: Math.floor(cellRow / CELLS_PER_TILE),
    };
    const key = getTileKey(address);
    const tile = this.tiles.get(key) ?? {
      address,
      sums: [],
      offsets: new Int32Array(CELLS_PER_TILE ** 2).fill(NO_OFFSET),
      cellCount: 0,
      changedCellCount: 0,
    };
    this.tiles.set(key, tile);
    this.currentTile = tile;
    this.firstColumn = address.column * CELLS_PER_TILE;
    this.firstRow = address.row * CELLS_PER_TILE;
    return tile;
  }
}
