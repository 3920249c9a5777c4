import {least, max, median} from 'd3-array';

import type {DepthMap} from '../../models/depthMap';
import {clamp} from '../../models/math';
import type {Task} from '../common/Task';
import {
  createEmptyRectangle,
  getTileRectangle,
  includePoint,
  MAX_COVERAGE,
  NODE_SPACING_M,
  TILE_SIZE_M,
} from '../depthMap/surface/grid';
import {SMOOTH_NODE_COUNT} from '../depthMap/surface/smoothField';
import type {SurfaceTile} from '../depthMap/surface/SurfaceTile';
import {ExtrapolatedField} from './ExtrapolatedField';
import type {HeightField} from './heightField';

/** A larger water keeps every second, third or later node. Every phone's GPU accepts this texture size. */
const MAX_SIDE_NODE_COUNT = 1536;
/** A stray scan further from the middle would leave too few nodes for the water itself. */
const MAX_RADIUS_M = 10_000;
/** Unpainted nodes on each side, which the texture repeats beyond its edge. */
const MARGIN_NODE_COUNT = 3;

export const MAX_DEPTH_CODE = 0xffff;
export const MAX_COVERAGE_CODE = 0xf;
const COVERAGE_PER_CODE = 5;
/** Indexed by the coverage's byte. The edge lies half way up the codes. */
const COVERAGE_CODES = Int8Array.from({length: 256}, (_, byte) => byte).map(
  coverage =>
    clamp(
      Math.floor(MAX_COVERAGE_CODE / 2) +
        Math.ceil(coverage / COVERAGE_PER_CODE),
      0,
      MAX_COVERAGE_CODE,
    ),
);
const ALPHA_PER_COVERAGE = 0xff / MAX_COVERAGE;
/** RGBA as a little-endian word. */
const OPAQUE_BLACK = 0xff000000;

/** What the 3D view needs of one depth map. Immutable. */
export interface Terrain {
  map: DepthMap;
  field: HeightField;
  extrapolatedField: ExtrapolatedField;
  /**
   * An opaque RGBA pixel per node. Red and green are the low and high byte of the depth, from 1 at
   * the surface, or 0 without one. Blue holds the painted and the measured coverage, 4 bits each.
   */
  pixels: Uint32Array;
  /** True when tiles beyond `MAX_RADIUS_M` are left out. */
  isPartial: boolean;
}

function listCentralTiles(tiles: SurfaceTile[]): SurfaceTile[] {
  const middle = {
    column: median(tiles, tile => tile.address.column) ?? 0,
    row: median(tiles, tile => tile.address.row) ?? 0,
  };
  const getDistanceM = ({address}: SurfaceTile, from = middle): number =>
    Math.hypot(address.column - from.column, address.row - from.row) *
    TILE_SIZE_M;
  const centre = least(tiles, tile => getDistanceM(tile))?.address;
  return tiles.filter(tile => getDistanceM(tile, centre) <= MAX_RADIUS_M);
}

function createEmptyField(tiles: SurfaceTile[], map: DepthMap): HeightField {
  const area = createEmptyRectangle();
  for (const {paintedArea} of tiles) {
    includePoint(area, paintedArea.minX, paintedArea.minY);
    includePoint(area, paintedArea.maxX, paintedArea.maxY);
  }
  const sidesM = [area.maxX - area.minX, area.maxY - area.minY];
  const stride =
    1 + Math.floor(Math.max(...sidesM) / NODE_SPACING_M / MAX_SIDE_NODE_COUNT);
  const spacingM = stride * NODE_SPACING_M;
  const [columnCount, rowCount] = sidesM.map(
    sideM => Math.ceil(sideM / spacingM) + 1 + 2 * MARGIN_NODE_COUNT,
  );
  const deepestM = (max(tiles, tile => tile.maxValue) ?? 0) + map.levelM;
  return {
    minX: area.minX - MARGIN_NODE_COUNT * spacingM,
    minY: area.minY - MARGIN_NODE_COUNT * spacingM,
    spacingM,
    columnCount,
    rowCount,
    maxDepthM: Math.max(map.intervalM, deepestM),
    depthsM: new Float32Array(columnCount * rowCount).fill(NaN),
    paintedMask: new Uint8Array(columnCount * rowCount),
  };
}

function copyTile(
  tile: SurfaceTile,
  levelM: number,
  field: HeightField,
  pixels: Uint32Array,
): void {
  const {values, coverage, measuredCoverage} = tile.field;
  const {spacingM, columnCount, rowCount, maxDepthM, depthsM, paintedMask} =
    field;
  const {minX, minY} = getTileRectangle(tile.address);
  const stride = spacingM / NODE_SPACING_M;
  // The field's first node, in nodes from the tile's.
  const columnOffset = (field.minX - minX) / NODE_SPACING_M;
  const rowOffset = (field.minY - minY) / NODE_SPACING_M;
  const getRange = (offset: number, count: number): number[] =>
    [0, SMOOTH_NODE_COUNT].map(limit =>
      clamp(Math.ceil((limit - offset) / stride), 0, count),
    );
  const [startColumn, endColumn] = getRange(columnOffset, columnCount);
  const [startRow, endRow] = getRange(rowOffset, rowCount);
  const codesPerM = (MAX_DEPTH_CODE - 1) / maxDepthM;

  for (let row = startRow; row < endRow; row++) {
    const sourceStart =
      (row * stride + rowOffset) * SMOOTH_NODE_COUNT + columnOffset;
    for (let column = startColumn; column < endColumn; column++) {
      const source = sourceStart + column * stride;
      const valueM = values[source] + levelM;
      // Clamped without a call, which would double the time of this loop. NaN stays NaN.
      const wetM = valueM < 0 ? 0 : valueM;
      const depthM = wetM > maxDepthM ? maxDepthM : wetM;
      if (depthM >= 0) {
        const node = row * columnCount + column;
        depthsM[node] = depthM;
        paintedMask[node] =
          coverage[source] > 0 ? coverage[source] * ALPHA_PER_COVERAGE : 0;
        pixels[node] =
          OPAQUE_BLACK |
          (COVERAGE_CODES[coverage[source] & 0xff] << 20) |
          (COVERAGE_CODES[measuredCoverage[source] & 0xff] << 16) |
          (1 + depthM * codesPerM);
      }
    }
  }
}

/** `drawnTiles` are the tiles that `map` was traced from, at least one. */
export async function buildTerrain(
  map: DepthMap,
  drawnTiles: SurfaceTile[],
  task: Task,
): Promise<Terrain> {
  const tiles = listCentralTiles(drawnTiles);
  const field = createEmptyField(tiles, map);
  await task.checkpoint();
  const pixels = new Uint32Array(field.depthsM.length).fill(OPAQUE_BLACK);
  for (const tile of tiles) {
    await task.checkpoint();
    copyTile(tile, map.levelM, field, pixels);
  }
  return {
    map,
    field,
    extrapolatedField: await ExtrapolatedField.create(field, task),
    pixels,
    isPartial: tiles.length < drawnTiles.length,
  };
}
