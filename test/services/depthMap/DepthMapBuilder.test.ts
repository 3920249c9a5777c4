import {cross, range} from 'd3-array';

import {
  buildDepthMap,
  reduceScans,
  runBuild,
} from '../../../dev/depthMap/buildDepthMap';
import {toSoundings} from '../../../dev/depthMap/soundingRows';
import {getDistanceM} from '../../../models/geometry';
import {toDepthUnit} from '../../../models/units';
import {DepthMapBuilder} from '../../../services/depthMap/DepthMapBuilder';
import {
  buildSurveyMap,
  createSurvey,
  createTrack,
  getSinusoidalDepthM,
  getSlopeDepthM,
  toLakePosition,
} from './surveys';

function createCircle(radiusM) {
  return range(0, 361, 5).map(degrees => [
    radiusM * Math.cos((degrees * Math.PI) / 180),
    radiusM * Math.sin((degrees * Math.PI) / 180),
  ]);
}

function createPass(x, depthM) {
  return createTrack(
    [
      [x, 0],
      [x, 100],
    ],
    () => depthM,
  );
}

function surveyRings(radiiM, getDepthM) {
  return buildSurveyMap(
    radiiM.map(radiusM =>
      createTrack(createCircle(radiusM), () => getDepthM(radiusM)),
    ),
  );
}

describe('painted area', () => {
  test('interpolates between passes 50 m apart', () => {
    const {getDepthM} = buildSurveyMap([createSurvey(300, 50, getSlopeDepthM)]);
    for (const x of range(5, 300, 11)) {
      for (const y of range(30, 280, 23)) {
        expect(getDepthM(x, y)).toBeCloseTo(getSlopeDepthM({x, y}), 1);
      }
    }
  });

  test('leaves the water between passes 80 m apart unpainted', () => {
    const {getDepthM} = buildSurveyMap([createSurvey(240, 80)]);
    expect(getDepthM(120, 120)).toBeNull();
  });

  test('paints a straight track as a narrow ribbon', () => {
    const {getDepthM} = buildSurveyMap([
      createTrack([
        [0, 0],
        [0, 200],
      ]),
    ]);
    expect([0, 3, 8].map(x => getDepthM(x, 100))).toEqual([3, 3, null]);
  });

  test('leaves an island unpainted although it is narrower than a bridged gap', () => {
    const {getDepthM} = surveyRings(
      [18, 28, 38],
      radiusM => 0.15 * (radiusM - 12),
    );
    expect(getDepthM(0, 0)).toBeNull();
    expect(getDepthM(23, 0)).toBeCloseTo(1.65, 1);
  });

  test('bridges the same gap in flat shallow water', () => {
    const {getDepthM} = surveyRings([18, 28, 38], () => 0.9);
    expect(getDepthM(0, 0)).toBeCloseTo(0.9);
  });

  test('has no tiles between two swims 20 km apart', () => {
    const near = createTrack([
      [0, 0],
      [0, 50],
    ]);
    const far = createTrack([
      [20_000, 0],
      [20_000, 50],
    ]);
    expect(buildSurveyMap([near, far]).map.tiles.length).toBeLessThanOrEqual(8);
  });

  test('gives no map for soundings without positions', () => {
    const rows = createSurvey(40, 10).map(row => ({
      ...row,
      lat: NaN,
      lon: NaN,
    }));
    expect(buildSurveyMap([rows]).map).toBeNull();
  });
});

describe('summary', () => {
  const {map} = buildSurveyMap([createSurvey(200, 20, getSlopeDepthM)]);

  test('measures the surveyed square and its 5 m rim', () => {
    expect(map.areaM2 / 210 ** 2).toBeCloseTo(1, 1);
  });

  test('finds the deepest point', () => {
    expect(map.deepestPoint.depthM).toBeCloseTo(8, 0);
    expect(
      getDistanceM(map.deepestPoint, toLakePosition(200, 200)),
    ).toBeLessThan(10);
  });

  test('bounds the painted area', () => {
    const {south, west, north, east} = map.bounds;
    expect(
      getDistanceM({lat: south, lon: west}, toLakePosition(0, 0)),
    ).toBeLessThan(10);
    expect(
      getDistanceM({lat: north, lon: east}, toLakePosition(200, 200)),
    ).toBeLessThan(10);
  });
});

test('rejects a 45 m reading among soundings in no order', () => {
  // Stepping through a 20 × 20 grid by 127 visits each node once, far from the one before.
  const rows = range(400)
    .map(index => (127 * index) % 400)
    .map(node => ({
      ...toLakePosition(20 * (node % 20), 20 * Math.floor(node / 20)),
      depthM: node === 210 ? 45 : 3.1,
    }));
  const {map, getDepthM} = buildSurveyMap([rows]);
  expect(map.levelsM).toEqual([3]);
  expect(getDepthM(200, 200)).toBeCloseTo(3.1);
});

test('uses round levels in feet', () => {
  const {map} = buildSurveyMap([createSurvey(100, 20, getSlopeDepthM)], {
    depthUnit: 'ft',
    includeHardness: false,
    levelM: 0,
  });
  const levelsFt = map.levelsM.map(levelM =>
    toDepthUnit(levelM, 'ft').toFixed(3),
  );
  expect(levelsFt).toEqual(range(6, 17).map(level => level.toFixed(3)));
});

test('merges scans at different water levels by their offsets', () => {
  const {getDepth} = buildDepthMap(
    [0, 0.6].map((levelOffsetM, index) => ({
      levelOffsetM,
      soundings: toSoundings(createPass(20 * index, 3.1 + levelOffsetM)),
    })),
  );
  expect(getDepth(toLakePosition(15, 50)).depthM).toBeCloseTo(3.1);
});

test('paints a sonar that never moved as a disc', () => {
  const rows = range(300).map(index => ({
    ...toLakePosition(0, 0),
    depthM: 2,
    timeMs: 1000 * index,
  }));
  const {getDepthM} = buildSurveyMap([rows]);
  expect([0, 8].map(x => getDepthM(x, 0))).toEqual([2, null]);
});

describe('at a water level of 2.5 m below the reference level', () => {
  const {map, getDepthM} = buildSurveyMap(
    [createSurvey(100, 20, getSlopeDepthM)],
    {depthUnit: 'm', includeHardness: false, levelM: -2.5},
  );

  test('a tap reads the lower depth', () => {
    expect(getDepthM(50, 50)).toBeCloseTo(1, 1);
  });

  test('a dry margin reads 0', () => {
    expect(getDepthM(5, 5)).toBe(0);
  });

  test('no band is negative', () => {
    const levels = map.tiles.flatMap(tile =>
      tile.bands.map(band => band.level),
    );
    expect(Math.min(...map.levelsM, ...levels)).toBe(0);
  });
});

test('maps hardness only where it was measured', () => {
  const withEchoes = createSurvey(40, 10).map(row => ({...row, hardness: 0.7}));
  const withoutEchoes = createTrack([
    [200, 0],
    [200, 50],
  ]);
  const {builder} = buildSurveyMap([withEchoes, withoutEchoes], {
    depthUnit: 'm',
    includeHardness: true,
    levelM: 0,
  });
  expect(builder.getHardness(toLakePosition(20, 20))).toBeCloseTo(0.7);
  expect(builder.getHardness(toLakePosition(200, 20))).toBeNull();
});

describe('incremental builds', () => {
  const rows = createSurvey(300, 30, getSinusoidalDepthM);
  const toScans = (parts, {origin}) =>
    reduceScans(
      parts.map(part => ({soundings: toSoundings(part), levelOffsetM: 0.1})),
      origin,
    );

  test.each([
    ['adding', [1, 2, 3, 4, 5], 5],
    ['removing', [5, 4, 3], 3],
  ])(
    'give the same map as one build after %s scans',
    (_, counts, finalCount) => {
      const partLength = Math.ceil(rows.length / 5);
      const parts = range(0, rows.length, partLength).map(start =>
        rows.slice(start, start + partLength),
      );
      const origin = toLakePosition(0, 0);
      const scans = toScans(parts, {origin});
      const builder = new DepthMapBuilder(origin);
      counts.forEach(count => runBuild(builder, scans.slice(0, count)));

      const expected = runBuild(
        new DepthMapBuilder(origin),
        scans.slice(0, finalCount),
      );
      const listDepths = source =>
        cross(range(-20, 320, 7), range(-20, 320, 7), (x, y) =>
          source.getGridDepth(toLakePosition(x, y), 0)?.depthM.toFixed(2),
        );
      expect(listDepths(builder)).toEqual(listDepths(expected.builder));
    },
  );

  test('keep the identity of distant tiles', () => {
    const builder = new DepthMapBuilder(toLakePosition(0, 0));
    const scans = toScans([rows, createPass(45, 5).slice(30, 50)], builder);
    const {map} = runBuild(builder, scans.slice(0, 1));
    const changedTiles = runBuild(builder, scans).map.tiles.filter(
      tile => !map.tiles.includes(tile),
    );
    expect(changedTiles.length).toBeGreaterThan(0);
    expect(changedTiles.length).toBeLessThanOrEqual(2);
  });
});
