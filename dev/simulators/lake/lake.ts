import {createProjection, type Point} from '../../../models/geometry';
import {clamp, interpolate} from '../../../models/math';
import type {Position} from '../../../models/position';
import {getSmoothStep, getValueNoise} from './noise';

/** Converts between positions and metres from the centre of the lake, which measures about 420 × 300 m. */
export const LAKE_PROJECTION = createProjection({lat: 52.438, lon: 13.648});

export const WATER_TEMPERATURE_C = 14.6;

interface Ellipse extends Point {
  radiusXM: number;
  radiusYM: number;
}

const SHORE: Ellipse = {x: 0, y: 0, radiusXM: 210, radiusYM: 150};
const ISLAND: Ellipse = {x: 85, y: -30, radiusXM: 24, radiusYM: 17};
const GRAVEL_BAR: Ellipse = {x: -28, y: -52, radiusXM: 42, radiusYM: 13};
const SILT_BED: Ellipse = {x: -45, y: 40, radiusXM: 75, radiusYM: 45};
const WEED_BED: Ellipse = {x: -52, y: -102, radiusXM: 38, radiusYM: 17};

const SHELF_DEPTH_M = 4.2;
const DROP_OFF_HEIGHT_M = 3.4;
const DROP_OFF_Y_M = -15;
const GRAVEL_BAR_DEPTH_M = 1.7;

export const LANDMARKS = {
  /** Where the devices start, off the south bank, with open water for 250 m to the north. */
  launch: LAKE_PROJECTION.unproject({x: 0, y: -132}),
  gravelBar: LAKE_PROJECTION.unproject(GRAVEL_BAR),
  siltBed: LAKE_PROJECTION.unproject(SILT_BED),
  weedBed: LAKE_PROJECTION.unproject(WEED_BED),
  dropOff: LAKE_PROJECTION.unproject({x: 0, y: DROP_OFF_Y_M}),
  /** On land. */
  island: LAKE_PROJECTION.unproject(ISLAND),
  /** In the water; the straight line from `launch` crosses the island. */
  behindIsland: LAKE_PROJECTION.unproject({x: 118, y: 10}),
};

/** A closed circuit over the gravel bar, the drop-off, the silt and the weed. */
export const CRUISE_PATH: readonly Position[] = [
  {x: -38, y: -100},
  {x: -26, y: -52},
  {x: -22, y: 12},
  {x: -48, y: 18},
  {x: -46, y: -52},
  {x: -58, y: -104},
].map(LAKE_PROJECTION.unproject);

export interface Bottom {
  /** Zero or negative on land. */
  depthM: number;
  /** From 0 for silt to 1 for gravel. */
  hardness: number;
  weedHeightM: number;
}

/** 0 at the centre of `ellipse` and 1 on its edge. */
function getRelativeRadius({x, y}: Point, ellipse: Ellipse): number {
  return Math.hypot(
    (x - ellipse.x) / ellipse.radiusXM,
    (y - ellipse.y) / ellipse.radiusYM,
  );
}

/** 1 at the centre of `ellipse`, fading to 0 just outside it. */
function getCoverage(point: Point, ellipse: Ellipse): number {
  return getSmoothStep(getRelativeRadius(point, ellipse), 1.4, 0.2);
}

/** 1 in open water, 0 at a waterline and negative on land. */
function getBankFactor(point: Point): number {
  const shoreFactor = (1 - getRelativeRadius(point, SHORE)) / 0.42;
  const islandFactor = (getRelativeRadius(point, ISLAND) - 1) / 1.5;
  const factor = clamp(Math.min(shoreFactor, islandFactor), -1, 1);
  return Math.sin((factor * Math.PI) / 2);
}

export function getBottom(position: Position): Bottom {
  const {x, y} = LAKE_PROJECTION.project(position);
  // Displacing the point makes every outline irregular.
  const point = {
    x: x + 7 * getValueNoise(x / 45, y / 45, 1),
    y: y + 6 * getValueNoise(x / 45, y / 45, 2),
  };
  const gravel = getCoverage(point, GRAVEL_BAR);
  const silt = getCoverage(point, SILT_BED);
  const dropOffYM = DROP_OFF_Y_M + 20 * Math.sin(x / 38) + (x / 32) ** 2;
  const dropOff = getSmoothStep(point.y - dropOffYM, -8, 8);
  const basinDepthM = SHELF_DEPTH_M + DROP_OFF_HEIGHT_M * dropOff + 1.8 * silt;
  const reliefM =
    0.35 * getValueNoise(x / 24, y / 24, 3) +
    0.1 * (1 - silt) * getValueNoise(x / 5, y / 5, 4) +
    (0.025 + 0.04 * gravel) * getValueNoise(x / 0.8, y / 0.8, 5);
  const openWaterDepthM =
    interpolate(basinDepthM, GRAVEL_BAR_DEPTH_M, gravel) + reliefM;
  const weedDensity = 0.65 + 0.35 * getValueNoise(x / 1.3, y / 1.3, 6);
  const clayHardness = 0.48 + 0.1 * getValueNoise(x / 30, y / 30, 7);
  return {
    depthM: openWaterDepthM * getBankFactor(point),
    hardness: clamp(clayHardness + 0.55 * gravel - 0.42 * silt, 0, 1),
    weedHeightM: 1.5 * getCoverage(point, WEED_BED) * weedDensity,
  };
}
