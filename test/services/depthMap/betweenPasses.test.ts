// Narrow features between the passes. Passes run north–south, and each scene is turned to its heading.
import {cross, max, mean, range} from 'd3-array';

import {
  buildDepthMap,
  reduceScans,
  runBuild,
} from '../../../dev/depthMap/buildDepthMap';
import {
  drivePath,
  listPassCorners,
  logPings,
  toScenePosition,
} from '../../../dev/depthMap/simulateSurvey';
import {toSoundings} from '../../../dev/depthMap/soundingRows';
import {RADIANS_PER_DEGREE} from '../../../models/geometry';
import {DepthMapBuilder} from '../../../services/depthMap/DepthMapBuilder';

const TOP_DEPTH_M = 0.8;
const FLOOR_DEPTH_M = 3.6;
const STEEP_BAR = {name: 'steep bar', crestM: 8, slope: 20};
const NARROW_BAR = {name: 'narrow crest', crestM: 4, slope: 0.5};

function createOptions(seed) {
  return {
    seed,
    headingDeg: 47 * seed,
    speedMps: 2,
    pingRateHz: 5,
    fixRateHz: 5,
    depthNoiseM: 0.03,
    positionNoiseM: 0.3,
    positionDriftS: 30,
  };
}

function getBarDepthM({crestM, slope}, distanceM) {
  const riseM = slope * Math.max(0, Math.abs(distanceM) - crestM / 2);
  return Math.min(FLOOR_DEPTH_M, TOP_DEPTH_M + riseM);
}

/** The signed distance from a line through 0,0 that the passes cross at `angleDeg`. */
function getLineDistanceM({x, y}, angleDeg) {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  return y * Math.sin(angle) - x * Math.cos(angle);
}

/** Five passes 200 m long, the middle one through 0,0. */
function simulateSurvey(getDepthM, spacingM, options) {
  const corners = listPassCorners(4 * spacingM, spacingM).map(({x, y}) => ({
    x,
    y: 100 * Math.sign(y),
  }));
  return logPings(drivePath(corners, getDepthM, options), options);
}

function surveyBottom(getDepthM, spacingM, seed) {
  const options = createOptions(seed);
  const {getDepth} = buildDepthMap([
    {soundings: toSoundings(simulateSurvey(getDepthM, spacingM, options))},
  ]);
  return point => getDepth(toScenePosition(point, options));
}

function getHumpsDepthM(humps, {x, y}) {
  const hump = humps.find(centre => Math.hypot(x - centre.x, y - centre.y) < 4);
  return hump ? (hump.depthM ?? TOP_DEPTH_M) : FLOOR_DEPTH_M;
}

describe.each([STEEP_BAR, NARROW_BAR])('a $name', bar => {
  test.each(cross([60, 45, 30], [10, 20]))(
    'keeps its top between passes that cross it at %d°, %d m apart',
    (angleDeg, spacingM) => {
      const tap = surveyBottom(
        point => getBarDepthM(bar, getLineDistanceM(point, angleDeg)),
        spacingM,
        angleDeg + spacingM,
      );
      const errorsM = range(-1.75, 2, 0.25).map(passes => {
        const x = passes * spacingM;
        const y = x / Math.tan(angleDeg * RADIANS_PER_DEGREE);
        return Math.abs(tap({x, y}).depthM - TOP_DEPTH_M);
      });
      expect(max(errorsM)).toBeLessThan(0.15);
    },
  );

  test('keeps its top along a curve', () => {
    const radiusM = 70;
    const tap = surveyBottom(
      ({x, y}) => getBarDepthM(bar, Math.hypot(x + 20, y + 50) - radiusM),
      20,
      1,
    );
    const errorsM = range(-35, 36, 5).map(x => {
      const y = Math.sqrt(radiusM ** 2 - (x + 20) ** 2) - 50;
      return Math.abs(tap({x, y}).depthM - TOP_DEPTH_M);
    });
    expect(max(errorsM)).toBeLessThan(0.15);
  });
});

test('keeps the channel between two parallel bars', () => {
  const tap = surveyBottom(
    point =>
      getBarDepthM(STEEP_BAR, Math.abs(getLineDistanceM(point, 45)) - 12),
    20,
    2,
  );
  const errorsM = range(-30, 31, 5).map(x =>
    Math.abs(tap({x, y: x}).depthM - FLOOR_DEPTH_M),
  );
  expect(max(errorsM)).toBeLessThan(0.15);
});

test.each([10, 20])(
  'leaves the end of a bar between passes %d m apart estimated',
  spacingM => {
    const tap = surveyBottom(
      point =>
        point.x < 1.8 * spacingM
          ? getBarDepthM(STEEP_BAR, getLineDistanceM(point, 45))
          : FLOOR_DEPTH_M,
      spacingM,
      11,
    );
    const isMeasured = passes =>
      tap({x: passes * spacingM, y: passes * spacingM}).isMeasured;
    expect([0.5, 1, 1.5].map(isMeasured)).toEqual([true, true, false]);
  },
);

describe('humps on neighbouring passes', () => {
  const pair = [
    {x: 0, y: 0},
    {x: 20, y: 24},
  ];
  const tapBetween = humps =>
    surveyBottom(point => getHumpsDepthM(humps, point), 20, 3)({x: 10, y: 12});

  test.each([
    ['only two', pair],
    ['not in line', [...pair, {x: -20, y: 20}]],
    ['of unlike depths', [...pair, {x: -20, y: -24, depthM: 2.4}]],
  ])('are not joined when they are %s', (_, humps) => {
    expect(tapBetween(humps).depthM).toBeCloseTo(FLOOR_DEPTH_M, 0);
  });

  test('leave the bottom between them estimated', () => {
    expect(tapBetween(pair).isMeasured).toBe(false);
  });

  test('are not joined across a pass that found deep water', () => {
    const humps = [-20, 0, 20].map(x => ({x, y: x}));
    const tap = surveyBottom(point => getHumpsDepthM(humps, point), 10, 4);
    expect(tap({x: 13, y: 13}).depthM).toBeCloseTo(FLOOR_DEPTH_M, 0);
  });
});

test('does not join fish that lie in a line', () => {
  const tap = surveyBottom(
    ({x, y}) => (Math.abs(y - x) < 0.6 ? 1.5 : FLOOR_DEPTH_M),
    20,
    5,
  );
  expect(tap({x: 10, y: 10}).depthM).toBeCloseTo(FLOOR_DEPTH_M, 0);
});

test('does not join weed that the bottom shows through', () => {
  let pingCount = 0;
  const tap = surveyBottom(
    ({x, y}) =>
      Math.abs(y - x) < 6 && pingCount++ % 2 === 0 ? 2.1 : FLOOR_DEPTH_M,
    20,
    6,
  );
  expect(tap({x: 10, y: 10}).depthM).toBeCloseTo(FLOOR_DEPTH_M, 0);
});

test('gives a bar the depths of a full build after a scan is added or deleted', () => {
  const options = createOptions(0);
  const getDepthM = point =>
    getBarDepthM(STEEP_BAR, getLineDistanceM(point, 25));
  // The bar leads from the last scan through two more tiles.
  const origin = toScenePosition({x: -1, y: -36}, options);
  const scans = reduceScans(
    [
      [-20, -70, 70],
      [0, -70, 70],
      [20, -70, 25],
      [20, 25, 70],
    ].map(([x, fromY, toY]) => ({
      isLevelTyped: true,
      soundings: toSoundings(
        logPings(
          drivePath(
            [
              {x, y: fromY},
              {x, y: toY},
            ],
            getDepthM,
            options,
          ),
          options,
        ),
      ),
    })),
    origin,
  );
  const listDepthsM = ({builder}) =>
    range(-20, 21).map(
      x =>
        builder.getGridDepth(
          toScenePosition(
            {x, y: x / Math.tan(25 * RADIANS_PER_DEGREE)},
            options,
          ),
          0,
        )?.depthM,
    );
  const builder = new DepthMapBuilder(origin);
  for (const scanCount of [3, 4, 3]) {
    const current = scans.slice(0, scanCount);
    expect(listDepthsM(runBuild(builder, current))).toEqual(
      listDepthsM(runBuild(new DepthMapBuilder(origin), current)),
    );
  }
});

describe('a peninsula along the passes', () => {
  test.each([
    [10, 4, 7],
    [10, 2, 8],
    [20, 7, 9],
    [20, 10, 10],
  ])(
    'is not mapped as water with passes %d m apart, offset by %d m',
    (spacingM, offsetM, seed) => {
      const getShoreDistanceM = ({x, y}) => Math.hypot(x, Math.min(0, y)) - 15;
      const getDepthM = point => {
        const distanceM = getShoreDistanceM(point);
        return distanceM < 3 ? NaN : Math.min(FLOOR_DEPTH_M, 0.45 * distanceM);
      };
      const options = createOptions(seed);
      const pings = drivePath(
        listPassCorners(120, spacingM, offsetM),
        getDepthM,
        options,
      );
      const {builder} = buildDepthMap([
        {soundings: toSoundings(logPings(pings, options))},
      ]);
      const depths = cross(range(-15, 16, 2), range(-15, 56, 2), (x, y) => ({
        x,
        y,
      }))
        .filter(point => getShoreDistanceM(point) < 0)
        .map(point => builder.getGridDepth(toScenePosition(point, options), 0));
      expect(mean(depths, depth => Number(depth !== null))).toBeLessThan(0.25);
      expect(depths.filter(depth => depth?.isMeasured)).toEqual([]);
    },
  );
});
