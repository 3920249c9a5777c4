import {getPosition} from '../../models/localPositions';
import {
  createRectangle,
  createTestChart,
  listSoundings,
  toPoints,
} from './support';

let chart;

beforeAll(async () => {
  chart = await createTestChart({
    shapes: [
      createRectangle('shoreline', -100, -100, 100, 100),
      createRectangle('exclusionZone', -10, -90, 10, -70),
      {
        kind: 'exclusionLine',
        points: toPoints([
          [-10, 80],
          [10, 80],
        ]),
      },
    ],
    // A ring of 0.2 m around 0,0, with deep water inside it.
    soundings: listSoundings({
      radiusM: 60,
      spacingM: 2,
      getDepthM: ({x, y}) =>
        Math.min(2, 0.2 + 0.05 * Math.abs(Math.hypot(x, y) - 25)),
    }),
  });
});

test.each([
  [[0, 0], null],
  [[25, 0], 'shallow'],
  [[50, 0], null],
  [[0, -80], 'exclusionZone'],
  [[120, 0], 'shoreline'],
])('finds at %j: %s', (point, kind) => {
  expect(chart.findObstacleAt(getPosition(...point))?.kind ?? null).toBe(kind);
});

test.each([
  ['the bank', [80, 0], [120, 0], 'shoreline', 20],
  ['a shallow from outside', [50, 0], [0, 0], 'shallow', 19],
  ['a shallow from the water inside it', [0, 0], [50, 0], 'shallow', 19],
  ['a line from the south', [0, 70], [0, 110], 'exclusionLine', 10],
  ['a line from the north', [0, 90], [0, 70], 'exclusionLine', 10],
  [
    'the bank beyond the area that the boat is in',
    [0, -80],
    [0, -110],
    'shoreline',
    20,
  ],
])('finds %s ahead', (_, from, to, kind, distanceM) => {
  expect(
    chart.findObstacleAhead(getPosition(...from), getPosition(...to)),
  ).toMatchObject({
    kind,
    distanceM: expect.closeTo(distanceM, -0.5),
  });
});

test('finds nothing ahead of a boat that leaves the bank', () => {
  expect(
    chart.findObstacleAhead(getPosition(102, 0), getPosition(70, 0)),
  ).toBeNull();
});
