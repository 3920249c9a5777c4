import type {Rectangle} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';

/** Spacing of the nodes at which the surface is stored. */
export const NODE_SPACING_M = 3;
/** Nodes per side of a tile. */
export const TILE_NODE_COUNT = 40;
export const TILE_SIZE_M = TILE_NODE_COUNT * NODE_SPACING_M;

/** Water is painted this far beyond the outermost soundings, which makes a single track a ribbon. */
export const EDGE_BUFFER_M = 5;
/** Values extend past the painted edge, so that the grid squares on it have four. */
export const VALUE_BUFFER_M = EDGE_BUFFER_M + 1.5 * NODE_SPACING_M;

export interface TileAddress {
  column: number;
  row: number;
}

/** Square arrays of nodes, row by row from the south-west corner. */
export interface Field {
  /** NaN far from any sounding. */
  values: Float32Array;
  /** Distance inside the painted edge, from `MIN_COVERAGE` to `MAX_COVERAGE`; negative outside. */
  coverage: Int8Array;
  /** The same for the edge of the measured area. */
  measuredCoverage: Int8Array;
}

/** Coverage is in whole decimetres. */
export const COVERAGE_PER_M = 10;
export const MAX_COVERAGE = EDGE_BUFFER_M * COVERAGE_PER_M;
export const MIN_COVERAGE = (EDGE_BUFFER_M - VALUE_BUFFER_M) * COVERAGE_PER_M;

export function createField(nodeCount: number): Field {
  return {
    values: new Float32Array(nodeCount ** 2).fill(NaN),
    coverage: new Int8Array(nodeCount ** 2).fill(MIN_COVERAGE),
    measuredCoverage: new Int8Array(nodeCount ** 2).fill(MIN_COVERAGE),
  };
}

export const EMPTY_RASTER = createField(TILE_NODE_COUNT);

export function getTileKey({column, row}: TileAddress): string {
  return `${column},${row}`;
}

export function getTileAddress(x: number, y: number): TileAddress {
  return {
    column: Math.floor(x / TILE_SIZE_M),
    row: Math.floor(y / TILE_SIZE_M),
  };
}

export function getTileRectangle({column, row}: TileAddress): Rectangle {
  return {
    minX: column * TILE_SIZE_M,
    minY: row * TILE_SIZE_M,
    maxX: (column + 1) * TILE_SIZE_M,
    maxY: (row + 1) * TILE_SIZE_M,
  };
}

export function listTilesIn(rectangle: Rectangle): TileAddress[] {
  const first = getTileAddress(rectangle.minX, rectangle.minY);
  const last = getTileAddress(rectangle.maxX, rectangle.maxY);
  const addresses: TileAddress[] = [];
  for (let row = first.row; row <= last.row; row++) {
    for (let column = first.column; column <= last.column; column++) {
      addresses.push({column, row});
    }
  }
  return addresses;
}

export function expandRectangle(
  {minX, minY, maxX, maxY}: Rectangle,
  margin: number,
): Rectangle {
  return {
    minX: minX - margin,
    minY: minY - margin,
    maxX: maxX + margin,
    maxY: maxY + margin,
  };
}

export function containsPoint(rectangle: Rectangle, {x, y}: Point): boolean {
  return (
    x >= rectangle.minX &&
    x <= rectangle.maxX &&
    y >= rectangle.minY &&
    y <= rectangle.maxY
  );
}

/** Contains nothing, until `includePoint` grows it. */
export function createEmptyRectangle(): Rectangle {
  return {minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity};
}

export function includePoint(rectangle: Rectangle, x: number, y: number): void {
  if (x < rectangle.minX) {
    rectangle.minX = x;
  }
  if (x > rectangle.maxX) {
    rectangle.maxX = x;
  }
  if (y < rectangle.minY) {
    rectangle.minY = y;
  }
  if (y > rectangle.maxY) {
    rectangle.maxY = y;
  }
}
