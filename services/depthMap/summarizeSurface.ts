import {greatest, min, sum} from 'd3-array';

import type {Rectangle} from '../../models/depthMap';
import type {Point} from '../../models/geometry';
import {clamp} from '../../models/math';
import {
  createEmptyRectangle,
  includePoint,
  NODE_SPACING_M,
} from './surface/grid';
import type {SurfaceTile} from './surface/SurfaceTile';

/** The statistics of a whole map, which are known before its tiles are read from the cache. */
export interface SurfaceSummary {
  paintedArea: Rectangle;
  areaM2: number;
  minDepthM: number;
  maxDepthM: number;
  deepestPoint: Point;
  hasHardness: boolean;
}

/** 0 inside `area`. */
export function getDistanceToAreaM(area: Rectangle, {x, y}: Point): number {
  return Math.hypot(
    x - clamp(x, area.minX, area.maxX),
    y - clamp(y, area.minY, area.maxY),
  );
}

/** Null when nothing is painted. */
export function summarizeSurface(
  tiles: SurfaceTile[],
  hasHardness: boolean,
): SurfaceSummary | null {
  const deepestTile = greatest(tiles, tile => tile.maxValue);
  if (!deepestTile) {
    return null;
  }
  const paintedArea = createEmptyRectangle();
  for (const {minX, minY, maxX, maxY} of tiles.map(tile => tile.paintedArea)) {
    includePoint(paintedArea, minX, minY);
    includePoint(paintedArea, maxX, maxY);
  }
  return {
    paintedArea,
    areaM2: sum(tiles, tile => tile.paintedNodeCount) * NODE_SPACING_M ** 2,
    minDepthM: min(tiles, tile => tile.minValue) ?? deepestTile.maxValue,
    maxDepthM: deepestTile.maxValue,
    deepestPoint: deepestTile.maxPoint,
    hasHardness,
  };
}
