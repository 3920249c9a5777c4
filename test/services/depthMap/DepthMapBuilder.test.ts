import {range} from 'd3-array';

import {runBuild} from '../../../dev/depthMap/buildDepthMap';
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
  });
  const levelsFt = map.levelsM.map(levelM =>
    toDepthUnit(levelM, 'ft').toFixed(3),
  );
  expect(levelsFt).toEqual(range(6, 17).map(level => level.toFixed(3)));
});

test('merges scans at different water levels by their offsets', () => {
  const builder = new DepthMapBuilder();
  for (const [x, depthOffsetM] of [
    [0, 0],
    [20, -0.6],
  ]) {
    const input = builder.addScan(depthOffsetM);
    input.add(
      toSoundings(
        createTrack(
          [
            [x, 0],
            [x, 100],
          ],
          () => 3.1 - depthOffsetM,
        ),
      ),
    );
    input.finish();
  }
  runBuild(builder);
  expect(builder.getDepthM(toLakePosition(15, 50))).toBeCloseTo(3.1);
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
  });
  expect(builder.getHardness(toLakePosition(20, 20))).toBeCloseTo(0.7);
  expect(builder.getHardness(toLakePosition(200, 20))).toBeNull();
});

describe('incremental builds', () => {
  const rows = createSurvey(300, 30, getSinusoidalDepthM);

  test('give the same map as one build', () => {
    const builder = new DepthMapBuilder();
    const input = builder.addScan(0);
    input.add(toSoundings(rows.slice(0, 200)));
    for (const start of range(200, rows.length, 25)) {
      runBuild(builder);
      input.add(toSoundings(rows.slice(start, start + 25)));
    }
    input.finish();
    const map = runBuild(builder);

    const expected = buildSurveyMap([rows]);
    expect(map.areaM2 / expected.map.areaM2).toBeCloseTo(1, 2);
    for (const x of range(10, 300, 17)) {
      for (const y of range(20, 290, 19)) {
        expect(builder.getDepthM(toLakePosition(x, y))).toBeCloseTo(
          expected.getDepthM(x, y),
          1,
        );
      }
    }
  });

  test('keep the identity of distant tiles', () => {
    const {builder, map} = buildSurveyMap([rows]);
    const input = builder.addScan(0);
    input.add(
      toSoundings(
        createTrack(
          [
            [45, 30],
            [45, 50],
          ],
          () => 5,
        ),
      ),
    );
    const changedTiles = runBuild(builder).tiles.filter(
      tile => !map.tiles.includes(tile),
    );
    expect(changedTiles.length).toBeGreaterThan(0);
    expect(changedTiles.length).toBeLessThanOrEqual(2);
  });
});
