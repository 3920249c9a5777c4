import {TILE_SIZE_M, type TileAddress} from '../surface/grid';

/** Fine enough to keep the edges of a narrow bar. */
export const CELL_SIZE_M = 1.5;
export const CELLS_PER_TILE = TILE_SIZE_M / CELL_SIZE_M;

// Fields of a cell's record, which holds the mean of one scan's samples in it.
export const CELL_X = 0;
export const CELL_Y = 1;
/** Raw, without the scan's offsets. */
export const CELL_DEPTH = 2;
/** Hardness, or the height of weed; NaN where it is unknown. */
export const CELL_ATTRIBUTE = 3;
/** 1 for a cell with a ping, so that a scan counts once however slowly it passed. */
export const CELL_WEIGHT = 4;
export const CELL_FIELD_COUNT = 5;

/** The cells of one scan in one tile. Immutable. */
export interface TileCells {
  address: TileAddress;
  /** Changes with the records while the scan is incomplete; 0 for a complete scan. */
  revision: number;
  hasAttribute: boolean;
  records: Float32Array;
}

/** All that a depth map needs of a scan, by tile key. Its size follows the track's length, not the ping count. */
export type ScanCells = ReadonlyMap<string, TileCells>;
