// Synthetic surveys of a known bottom, for tests and benchmarks.
import {range} from 'd3-array';

import {
  createProjection,
  type Point,
  RADIANS_PER_DEGREE,
} from '../../models/geometry';
import type {Position} from '../../models/position';
import {resamplePath} from '../sampleData/samplePaths';
import {hashToUnit} from '../simulators/lake/noise';
import type {SoundingRow} from './soundingRows';

const PROJECTION = createProjection({lat: 52, lon: 13});

export interface SurveyOptions {
  seed: number;
  /** Turns the whole scene. */
  headingDeg: number;
  speedMps: number;
  pingRateHz: number;
  /** Pings between two fixes repeat the earlier one. */
  fixRateHz: number;
  /** Standard deviations. The position's error drifts over `positionDriftS`. */
  depthNoiseM: number;
  positionNoiseM: number;
  positionDriftS: number;
}

/** Where the boat truly is, what the sounder reads there, and any error that is added to the fix. */
export interface SimulatedPing extends Point {
  depthM: number;
  fixError?: Point;
}

/** Returns repeatable values in [0, 1). */
export function createRandom(seed: number): () => number {
  let index = 0;
  return () => hashToUnit(index++, 0, seed);
}

function drawGaussian(random: () => number): number {
  return (
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random())
  );
}

/** The corners of north–south passes over a square around 0,0, the first one `offsetM` from its edge. */
export function listPassCorners(
  sizeM: number,
  spacingM: number,
  offsetM = 0,
): Point[] {
  const halfM = sizeM / 2;
  return range(offsetM - halfM, halfM + 0.01, spacingM).flatMap((x, index) => {
    const y = index % 2 === 0 ? -halfM : halfM;
    return [
      {x, y},
      {x, y: -y},
    ];
  });
}

export function drivePath(
  corners: Point[],
  getDepthM: (point: Point) => number,
  {speedMps, pingRateHz}: SurveyOptions,
): SimulatedPing[] {
  return resamplePath(corners, speedMps / pingRateHz).map(point => ({
    x: point.x,
    y: point.y,
    depthM: getDepthM(point),
  }));
}

export function toScenePosition(
  {x, y}: Point,
  {headingDeg}: Pick<SurveyOptions, 'headingDeg'>,
): Position {
  const sine = Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(headingDeg * RADIANS_PER_DEGREE);
  return PROJECTION.unproject({
    x: x * cosine + y * sine,
    y: y * cosine - x * sine,
  });
}

/** The errors of `count` consecutive fixes. */
export function listFixErrors(
  count: number,
  options: Omit<SurveyOptions, 'headingDeg' | 'speedMps' | 'depthNoiseM'>,
): Point[] {
  const random = createRandom(options.seed);
  const fixRateHz = Math.min(options.fixRateHz, options.pingRateHz);
  const retention = Math.exp(-1 / fixRateHz / options.positionDriftS);
  const stepM = options.positionNoiseM * Math.sqrt(1 - retention ** 2);
  let error = {x: 0, y: 0};
  return range(count).map(() => {
    error = {
      x: retention * error.x + stepM * drawGaussian(random),
      y: retention * error.y + stepM * drawGaussian(random),
    };
    return error;
  });
}

/** What the instruments log, with their noise. A ping whose depth is NaN takes its time but gives no row. */
export function logPings(
  pings: SimulatedPing[],
  options: SurveyOptions,
): SoundingRow[] {
  const {pingRateHz, fixRateHz, depthNoiseM, seed} = options;
  const pingsPerFix = Math.max(1, Math.round(pingRateHz / fixRateHz));
  const fixCount = Math.ceil(pings.length / pingsPerFix);
  const fixes = listFixErrors(fixCount, options).map((error, index) => {
    const {x, y, fixError = {x: 0, y: 0}} = pings[index * pingsPerFix];
    return toScenePosition(
      {x: x + error.x + fixError.x, y: y + error.y + fixError.y},
      options,
    );
  });
  const random = createRandom(-1 - seed);
  return pings
    .map(({depthM}, index) => {
      const {lat, lon} = fixes[Math.floor(index / pingsPerFix)];
      return {
        lat,
        lon,
        depthM: depthM + depthNoiseM * drawGaussian(random),
        timeMs: (1000 * index) / pingRateHz,
      };
    })
    .filter(row => !Number.isNaN(row.depthM));
}
