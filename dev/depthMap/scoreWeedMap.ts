// A survey of the simulated lake's weed bed, and how well a weed map agrees with the truth.
import {cross, mean, range} from 'd3-array';

import type {Point} from '../../models/geometry';
import type {Position} from '../../models/position';
import type {SonarFrame} from '../../models/sonarFrame';
import {MIN_WEED_HEIGHT_M} from '../../models/weed';
import {resamplePath} from '../sampleData/samplePaths';
import {EchoSynthesizer} from '../simulators/lake/EchoSynthesizer';
import {getBottom, LAKE_PROJECTION, LANDMARKS} from '../simulators/lake/lake';
import {createRandom, listFixErrors, listPassCorners} from './simulateSurvey';

const BED_CENTRE = LAKE_PROJECTION.project(LANDMARKS.weedBed);
const SURVEY_SIZE_M = 130;
/** Weed covers about half of this rectangle, so "no weed" everywhere would score badly. */
const SCORED_POINTS = cross(range(-50, 51), range(-22, 23), (x, y) => ({x, y}));
const MIN_SCORED_DEPTH_M = 0.5;
const ECHO_SAMPLE_COUNT = 480;

interface WeedSurveyOptions {
  /** Sets the passes' direction and offset, and the GPS error. */
  seed: number;
  spacingM: number;
  pingRateHz: number;
}

interface WeedScore {
  weedShare: number;
  /** Classed correctly as weed or clean ground. An unpainted point counts as wrong. */
  correctShare: number;
  /** Over the points that have weed. */
  meanHeightErrorM: number;
}

function toBedPosition({x, y}: Point): Position {
  return LAKE_PROJECTION.unproject({x: BED_CENTRE.x + x, y: BED_CENTRE.y + y});
}

export function surveyWeedBed({
  seed,
  spacingM,
  pingRateHz,
}: WeedSurveyOptions): SonarFrame[] {
  const random = createRandom(-seed);
  const angle = Math.PI * random();
  const corners = listPassCorners(
    SURVEY_SIZE_M,
    spacingM,
    spacingM * random(),
  ).map(({x, y}) => ({
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  }));
  const points = resamplePath(corners, 1 / pingRateHz);
  const fixErrors = listFixErrors(points.length, {
    seed,
    pingRateHz,
    fixRateHz: pingRateHz,
    positionNoiseM: 1,
    positionDriftS: 30,
  });
  const synthesizer = new EchoSynthesizer(ECHO_SAMPLE_COUNT);
  return points.map(({x, y}, index) => ({
    ...synthesizer.createFrame(
      toBedPosition({x, y}),
      (1000 * index) / pingRateHz,
    ),
    ...toBedPosition({x: x + fixErrors[index].x, y: y + fixErrors[index].y}),
  }));
}

export function scoreWeedMap(
  getWeedHeightM: (position: Position) => number | null,
): WeedScore {
  const points = SCORED_POINTS.map(toBedPosition)
    .map(position => ({
      ...getBottom(position),
      mappedM: getWeedHeightM(position),
    }))
    .filter(({depthM}) => depthM >= MIN_SCORED_DEPTH_M);
  const weedPoints = points.filter(
    ({weedHeightM}) => weedHeightM >= MIN_WEED_HEIGHT_M,
  );
  const correctPoints = points.filter(({weedHeightM, mappedM}) =>
    weedHeightM < MIN_WEED_HEIGHT_M ? mappedM === 0 : Boolean(mappedM),
  );
  return {
    weedShare: weedPoints.length / points.length,
    correctShare: correctPoints.length / points.length,
    meanHeightErrorM:
      mean(weedPoints, ({weedHeightM, mappedM}) =>
        Math.abs((mappedM ?? 0) - weedHeightM),
      ) ?? NaN,
  };
}
