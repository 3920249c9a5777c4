import type {Point} from '../../models/geometry';

/** `x` and `y` are metres east and north of the depth map's origin. */
export interface TerrainPoint extends Point {
  depthM: number;
}

/** A water's depths as one grid, row by row from the south-west corner. Plain data, so that a worklet can read it. */
export interface HeightField {
  minX: number;
  minY: number;
  spacingM: number;
  columnCount: number;
  rowCount: number;
  maxDepthM: number;
  /** They extend a little past the painted edge, and are NaN beyond that. */
  depthsM: Float32Array;
  /** An alpha byte per node, which is 0 where the map is unpainted. */
  paintedMask: Uint8Array;
}

/** NaN where the map is unpainted. */
export function sampleDepthM(field: HeightField, x: number, y: number): number {
  'worklet';
  const {columnCount, rowCount, spacingM, depthsM} = field;
  const column = (x - field.minX) / spacingM;
  const row = (y - field.minY) / spacingM;
  if (
    column < 0 ||
    row < 0 ||
    column >= columnCount - 1 ||
    row >= rowCount - 1
  ) {
    return NaN;
  }
  const nearest = Math.round(row) * columnCount + Math.round(column);
  if (field.paintedMask[nearest] === 0) {
    return NaN;
  }
  const east = column % 1;
  const north = row % 1;
  const lower = (row - north) * columnCount + (column - east);
  const upper = lower + columnCount;
  const depthM =
    (depthsM[lower] * (1 - east) + depthsM[lower + 1] * east) * (1 - north) +
    (depthsM[upper] * (1 - east) + depthsM[upper + 1] * east) * north;
  return Number.isNaN(depthM) ? depthsM[nearest] : depthM;
}
