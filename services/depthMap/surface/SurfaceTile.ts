import type {Rectangle} from '../../../models/depthMap';
import type {Point} from '../../../models/geometry';
import {interpolate} from '../../../models/math';
import {
  createEmptyRectangle,
  type Field,
  getTileRectangle,
  includePoint,
  NODE_SPACING_M,
  TILE_NODE_COUNT,
  type TileAddress,
} from './grid';
import {SMOOTH_NODE_COUNT} from './smoothField';

/** A smoothed field and the statistics of its painted nodes. Immutable. */
export interface SurfaceTile {
  address: TileAddress;
  field: Field;
  paintedArea: Rectangle;
  paintedNodeCount: number;
  hasInterpolatedNodes: boolean;
  minValue: number;
  maxValue: number;
  maxPoint: Point;
}

/** Null when no node is painted. */
export function createSurfaceTile(
  address: TileAddress,
  field: Field,
): SurfaceTile | null {
  const {values, coverage, measuredCoverage} = field;
  const {minX, minY} = getTileRectangle(address);
  const paintedArea = createEmptyRectangle();
  let paintedNodeCount = 0;
  let hasInterpolatedNodes = false;
  let minValue = Infinity;
  let maxValue = -Infinity;
  let maxPoint = {x: minX, y: minY};
  for (let row = 0, node = 0; row < SMOOTH_NODE_COUNT; row++) {
    const y = minY + row * NODE_SPACING_M;
    let firstColumn = -1;
    let lastColumn = -1;
    let rowNodeCount = 0;
    for (let column = 0; column < SMOOTH_NODE_COUNT; column++, node++) {
      if (coverage[node] <= 0) {
        continue;
      }
      if (rowNodeCount++ === 0) {
        firstColumn = column;
      }
      lastColumn = column;
      hasInterpolatedNodes ||= measuredCoverage[node] <= 0;
      const value = values[node];
      if (value < minValue) {
        minValue = value;
      }
      if (value > maxValue) {
        maxValue = value;
        maxPoint = {x: minX + column * NODE_SPACING_M, y};
      }
    }
    // The last row and column count towards the neighbouring tiles.
    if (row < TILE_NODE_COUNT) {
      paintedNodeCount +=
        rowNodeCount - (lastColumn === TILE_NODE_COUNT ? 1 : 0);
    }
    if (firstColumn >= 0) {
      includePoint(paintedArea, minX + firstColumn * NODE_SPACING_M, y);
      includePoint(paintedArea, minX + lastColumn * NODE_SPACING_M, y);
    }
  }
  if (minValue > maxValue) {
    return null;
  }
  return {
    address,
    field,
    paintedArea,
    paintedNodeCount,
    hasInterpolatedNodes,
    minValue,
    maxValue,
    maxPoint,
  };
}

function sampleBilinear(
  nodes: ArrayLike<number>,
  x: number,
  y: number,
): number {
  const column = Math.min(Math.floor(x), TILE_NODE_COUNT - 1);
  const row = Math.min(Math.floor(y), TILE_NODE_COUNT - 1);
  const south = row * SMOOTH_NODE_COUNT + column;
  const north = south + SMOOTH_NODE_COUNT;
  return interpolate(
    interpolate(nodes[south], nodes[south + 1], x - column),
    interpolate(nodes[north], nodes[north + 1], x - column),
    y - row,
  );
}

export interface SurfaceSample {
  value: number;
  isMeasured: boolean;
}

/** Null where unpainted. */
export function sampleTile(
  {address, field}: SurfaceTile,
  x: number,
  y: number,
): SurfaceSample | null {
  const {minX, minY} = getTileRectangle(address);
  const column = (x - minX) / NODE_SPACING_M;
  const row = (y - minY) / NODE_SPACING_M;
  const value = sampleBilinear(field.values, column, row);
  const isPainted = sampleBilinear(field.coverage, column, row) > 0;
  const isMeasured = sampleBilinear(field.measuredCoverage, column, row) > 0;
  return isPainted && !Number.isNaN(value) ? {value, isMeasured} : null;
}
