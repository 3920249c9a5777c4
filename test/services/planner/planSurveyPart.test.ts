import {min} from 'd3-array';

import {getPosition, projection} from '../../models/localPositions';
import {
  createRectangle,
  createTestChart,
  listSoundings,
  planTestSurvey,
  toPoints,
} from './support';
import {
  getClearance,
  getLength,
  getPathClearance,
  listSegments,
  samplePoints,
} from './trueGeometry';

const HOME = {x: -10, y: -20};
const AREA = createRectangle('area', 0, 0, 100, 60).points;
const U_SHAPE = toPoints([
  [0, 0],
  [30, 0],
  [30, 70],
  [70, 70],
  [70, 0],
  [100, 0],
  [100, 100],
  [0, 100],
]);

const toSegments = passes =>
  passes.map(({from, to}) => [from, to].map(projection.project));
const recordPart = ({passes, passIndexes}) =>
  passes.map((pass, index) => ({
    ...pass,
    isRecorded: pass.isRecorded || passIndexes.includes(index),
  }));

test('covers a rectangle along its long side, from Home to Home', async () => {
  const plan = await planTestSurvey(await createTestChart(), HOME, AREA, 10);

  expect(toSegments(plan.passes).map(([from]) => Math.round(from.y))).toEqual([
    5, 15, 25, 35, 45, 55,
  ]);
  expect(plan).toMatchObject({
    passIndexes: [0, 1, 2, 3, 4, 5],
    remainingPassCount: 0,
  });
  expect(plan.waypoints[plan.returnIndex]).toBe(plan.passes[5].from);
  expect(plan.coveredFraction).toBeCloseTo(1, 2);
  expect([plan.waypoints[0], plan.waypoints.at(-1)]).toEqual([
    getPosition(-10, -20),
    getPosition(-10, -20),
  ]);
});

test('does not cut across the bay of a concave outline on the way Home', async () => {
  const plan = await planTestSurvey(await createTestChart(), HOME, U_SHAPE, 10);

  const bay = createRectangle('island', 31, 1, 69, 69);
  expect(getPathClearance(plan.points, listSegments([bay]))).toBeGreaterThan(0);
});

test('gives an arm between two lines its own pass', async () => {
  const outline = toPoints([
    [0, 0],
    [100, 0],
    [100, 16],
    [190, 16],
    [190, 24],
    [100, 24],
    [100, 40],
    [0, 40],
  ]);

  const plan = await planTestSurvey(await createTestChart(), HOME, outline, 20);

  expect(getClearance({x: 180, y: 20}, toSegments(plan.passes))).toBeLessThan(
    5,
  );
});

test('goes around a jetty that divides the area', async () => {
  const jetty = createRectangle('exclusionZone', 48, -30, 52, 70);

  const plan = await planTestSurvey(
    await createTestChart({shapes: [jetty]}),
    HOME,
    AREA,
    10,
  );

  expect(plan.passIndexes).toHaveLength(12);
  expect(getPathClearance(plan.points, listSegments([jetty]))).toBeGreaterThan(
    4.99,
  );
});

test('omits the passes that the boat cannot reach', async () => {
  const shapes = [
    createRectangle('shoreline', -50, -50, 150, 100),
    {
      kind: 'exclusionLine',
      points: toPoints([
        [50, -60],
        [50, 110],
      ]),
    },
  ];

  const plan = await planTestSurvey(
    await createTestChart({shapes}),
    HOME,
    AREA,
    10,
  );

  expect(plan.passes).toHaveLength(6);
  expect(plan.remainingPassCount).toBe(0);
  expect(plan.coveredFraction).toBeCloseTo(0.45, 1);
});

test('keeps off an island that an earlier survey revealed', async () => {
  const getShoreDistanceM = point => getLength(point, {x: 0, y: 0}) - 25;
  const soundings = listSoundings({
    radiusM: 80,
    spacingM: 8,
    getDepthM: point => Math.min(4, 0.2 * getShoreDistanceM(point)),
    isSounded: ({depthM}) => depthM >= 0.8,
  });
  const outline = createRectangle('area', -70, -60, 70, 60).points;

  const plan = await planTestSurvey(
    await createTestChart({soundings}),
    {x: -75, y: 0},
    outline,
    10,
  );

  expect(min(samplePoints(plan.points, 1), getShoreDistanceM)).toBeGreaterThan(
    5,
  );
});

test('surveys the deep water inside a lap along the bank', async () => {
  const lap = createRectangle('lap', -20, -30, 120, 90).points;
  const soundings = samplePoints([...lap, lap[0]], 1).map(point => ({
    ...point,
    depthM: 2,
  }));

  const plan = await planTestSurvey(
    await createTestChart({soundings}),
    HOME,
    AREA,
    10,
  );

  expect(plan.coveredFraction).toBeCloseTo(1, 2);
});

test('continues with the passes that a part of limited length left', async () => {
  const chart = await createTestChart();
  const first = await planTestSurvey(chart, HOME, AREA, 10, {maxLengthM: 550});

  const second = await planTestSurvey(chart, HOME, AREA, 10, {
    passes: recordPart(first),
  });

  expect(first.lengthM).toBeLessThanOrEqual(550);
  expect(first).toMatchObject({
    passIndexes: [0, 1, 2, 3],
    remainingPassCount: 2,
  });
  expect(second).toMatchObject({passIndexes: [4, 5], remainingPassCount: 0});
});

test('keeps a continued survey clear of an area that was drawn since', async () => {
  const first = await planTestSurvey(await createTestChart(), HOME, AREA, 10, {
    maxLengthM: 550,
  });
  const shapes = [createRectangle('exclusionZone', 40, 44, 60, 50)];

  const second = await planTestSurvey(
    await createTestChart({shapes}),
    HOME,
    AREA,
    10,
    {passes: recordPart(first)},
  );

  expect(getPathClearance(second.points, listSegments(shapes))).toBeGreaterThan(
    4.99,
  );
});

test.each([
  ['tooLong', {maxLengthM: 150}, []],
  ['tooManyWaypoints', {maxWaypointCount: 3}, []],
  ['noPasses', {}, [createRectangle('island', -1, -1, 101, 61)]],
  [
    'noWay',
    {},
    [
      createRectangle('shoreline', -30, -40, 10, -10),
      createRectangle('shoreline', 0, 0, 100, 60),
    ],
  ],
])('refuses a survey as %s', async (reason, options, shapes) => {
  const plan = await planTestSurvey(
    await createTestChart({shapes}),
    HOME,
    AREA,
    10,
    options,
  );

  expect(plan).toMatchObject({status: 'blocked', reason});
});
