import type {Point} from './geometry';
import type {Bounds, Position} from './position';
import type {DepthUnit} from './settings';
import {fromDepthUnit, toDepthUnit} from './units';
import {MIN_WEED_HEIGHT_M} from './weed';

/** `[x0, y0, x1, y1, ...]` in metres east and north of `DepthMap.origin`. */
export type Coordinates = number[];

/**
 * A counterclockwise outer ring, then its clockwise holes, so either fill rule
 * works. A ring does not repeat its first point.
 */
export type Polygon = Coordinates[];

export interface Rectangle {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/**
 * Covers everything at or above `level`. Bands are stacked: paint them opaque
 * and in order, so that each hides the inner part of the one before. Paint them
 * without antialiasing, which would show the tile borders.
 */
export interface Band {
  /** Lower limit of the band: metres of depth or of weed, or hardness in [0, 1). */
  level: number;
  polygons: Polygon[];
}

export interface Contour {
  level: number;
  /** Every few levels is a major one, for a heavier line and priority in labelling. */
  isMajor: boolean;
  /** Open polylines; a closed loop repeats its first point. */
  lines: Coordinates[];
}

/** A candidate position for a contour's label; the renderer drops those that collide. */
export interface ContourLabel extends Point {
  level: number;
  isMajor: boolean;
  /** Distance to the nearest contour of another level, or to the edge of the map. */
  clearanceM: number;
}

/** Immutable. A tile keeps its identity until its content changes. */
export interface MapTile {
  key: string;
  rectangle: Rectangle;
  /** In ascending order of level. */
  bands: Band[];
  contours: Contour[];
  /** Polylines along the edge of the painted area. */
  outlines: Coordinates[];
  labels: ContourLabel[];
  /** The painted parts that bridge a gap in the survey. */
  interpolatedAreas: Polygon[];
  /** The values that were contoured: a square grid over `rectangle` and its border, row by row from the south-west. */
  nodes: Float32Array;
  /** 1 for each of `nodes` in `interpolatedAreas`, else 0; null when there is none. */
  interpolatedNodes: Int8Array | null;
}

export interface ContourScale {
  interval: number;
  /** Every level that is a multiple of `majorStep * interval` is a major one. */
  majorStep: number;
}

/** What a map says about one position. */
export interface MapDepth {
  /** 0 where the bottom is dry at the map's level. */
  depthM: number;
  /** False where the depth bridges a gap in the survey. */
  isMeasured: boolean;
}

/** What a tile's nodes do not show. Positions are in metres from the origin. */
export interface TileHazards {
  /** `[x0, y0, depth0, x1, ...]`: where the bottom may be shallower than the nodes around it say. */
  ridgePoints: Float32Array;
  /**
   * Painted circles without a sounding, in which a steep bank could reach the surface.
   * Five numbers each: x, y, radius, and the x and y of the shallowest sounding on its rim.
   */
  gaps: Float32Array;
}

/** Square arrays of nodes, row by row from the south-west corner. */
export interface DepthGridTile extends TileHazards {
  /** Of the first node, in nodes from the origin. */
  firstColumn: number;
  firstRow: number;
  /** Depths in metres below the reference level. */
  values: Float32Array;
  /** Decimetres inside the painted edge, up to 50; negative outside. */
  coverage: Int8Array;
  /** The same for the edge of the measured area. */
  measuredCoverage: Int8Array;
}

/** A map's nodes before smoothing, for the planner. Immutable. */
export interface DepthGrid {
  origin: Position;
  nodeSpacingM: number;
  /** Nodes per side of a tile. */
  tileNodeCount: number;
  tiles: DepthGridTile[];
  /** The water level above the reference level; add it to each value. */
  levelM: number;
}

/** Immutable. */
export interface DepthMap {
  /** Pass it to `createProjection`. It changes only when the map is rebuilt from the start. */
  origin: Position;
  bounds: Bounds;
  tiles: MapTile[];
  /** Bands at `HARDNESS_LEVELS`; empty unless the hardness overlay is selected. */
  hardnessTiles: MapTile[];
  hasHardness: boolean;
  /** The water level that the depths are below, above the water's reference level. */
  levelM: number;
  /** A round number in the user's depth unit. */
  intervalM: number;
  /** As in `ContourScale`. */
  majorStep: number;
  /** Lower limit of each band from the shallowest to the deepest, for colours and the legend. */
  levelsM: number[];
  areaM2: number;
  deepestPoint: Position & {depthM: number};
}

/** What is mapped beside the depth, and built only while something shows it. */
export type BottomQuantity = 'hardness' | 'weed';

/** The first band is clean ground. */
export const WEED_SCALE: ContourScale = {
  interval: MIN_WEED_HEIGHT_M,
  majorStep: 1,
};
export const HARDNESS_SCALE: ContourScale = {interval: 0.2, majorStep: 1};
export const HARDNESS_LEVELS = [0, 1, 2, 3, 4].map(
  index => index * HARDNESS_SCALE.interval,
);

/** More bands than this cannot be told apart by colour. */
const MAX_BAND_COUNT = 22;

/** Pairs of an interval in the unit and its `majorStep`. */
const ROUND_INTERVALS: Record<DepthUnit, [number, number][]> = {
  m: [
    [0.25, 4],
    [0.5, 2],
    [1, 5],
    [2, 5],
    [5, 2],
    [10, 5],
    [20, 5],
    [50, 2],
  ],
  ft: [
    [1, 5],
    [2, 5],
    [5, 2],
    [10, 5],
    [20, 5],
    [50, 2],
    [100, 5],
    [200, 5],
  ],
};

/** Natural banks are no steeper, so land is at least depth / slope away from a sounding. */
export const MAX_BANK_SLOPE = 0.5;

/** Soundings beyond this depth are left out of maps. */
export const MAX_MAPPED_DEPTH_M = 1000;

/** The finest round interval that covers `depthRangeM` with a readable number of bands. */
export function chooseDepthScale(
  depthRangeM: number,
  unit: DepthUnit,
): ContourScale {
  const intervals = ROUND_INTERVALS[unit];
  const minInterval = toDepthUnit(depthRangeM, unit) / MAX_BAND_COUNT;
  const [interval, majorStep] =
    intervals.find(([candidate]) => candidate >= minInterval) ??
    intervals[intervals.length - 1];
  return {interval: fromDepthUnit(interval, unit), majorStep};
}

/** Lower limits of the bands that hold values from `min` to `max`. */
export function listLevels(
  min: number,
  max: number,
  interval: number,
): number[] {
  const firstIndex = Math.floor(min / interval);
  return Array.from(
    {length: Math.floor(max / interval) - firstIndex + 1},
    (_, offset) => (firstIndex + offset) * interval,
  );
}

export function toPoints(coordinates: Coordinates): Point[] {
  return Array.from({length: coordinates.length / 2}, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
  }));
}
