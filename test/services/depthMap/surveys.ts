import {range} from 'd3-array';

import {buildDepthMap} from '../../../dev/depthMap/buildDepthMap';
import {toSoundings} from '../../../dev/depthMap/soundingRows';
import {resamplePath} from '../../../dev/sampleData/samplePaths';
import {createProjection} from '../../../models/geometry';
import {createFrame} from '../../support/createFrames';

export const PROJECTION = createProjection({lat: 52, lon: 13});

export function toLakePosition(x, y) {
  return PROJECTION.unproject({x, y});
}

/** One sounding a second and a metre along `corners`, which are `[x, y]` pairs. */
export function createTrack(corners, getDepthM = () => 3) {
  return resamplePath(
    corners.map(([x, y]) => ({x, y})),
    1,
  ).map((point, index) => ({
    ...PROJECTION.unproject(point),
    depthM: getDepthM(point),
    timeMs: 1000 * index,
  }));
}

/** North–south passes over a square whose south-west corner is 0,0. */
export function createSurvey(sizeM, spacingM, getDepthM = undefined) {
  const corners = range(0, sizeM + 1, spacingM).flatMap((x, index) =>
    index % 2 === 0
      ? [
          [x, 0],
          [x, sizeM],
        ]
      : [
          [x, sizeM],
          [x, 0],
        ],
  );
  return createTrack(corners, getDepthM);
}

export function toFrames(rows, sampleCount = 80) {
  return rows.map(({timeMs, ...row}) =>
    createFrame({...row, t: timeMs, sampleCount}),
  );
}

export function getSlopeDepthM({x, y}) {
  return 2 + 0.01 * x + 0.02 * y;
}

export function getSinusoidalDepthM({x, y}) {
  return 5 + 2 * Math.sin(x / 25) * Math.cos(y / 35);
}

/** Each element of `scans` is an array of rows. */
export function buildSurveyMap(scans, options = undefined) {
  const result = buildDepthMap(
    scans.map(rows => ({soundings: toSoundings(rows)})),
    options,
  );
  return {
    ...result,
    getDepthM: (x, y) => result.getDepth(toLakePosition(x, y))?.depthM ?? null,
  };
}
