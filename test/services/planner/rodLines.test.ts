import {min, pairs} from 'd3-array';

import {isSamePath} from '../../../models/isSamePath';
import {projection} from '../../models/localPositions';
import {
  createRectangle,
  createTestChart,
  planTestTrip,
  toPoints,
} from './support';
import {getClearance, getPathClearance, samplePoints} from './trueGeometry';

const HOME = {x: 0, y: 0};
const SPOT = {x: 0, y: 120};
/** The way to `SPOT` is a little shorter on its east side. */
const ISLAND = createRectangle('island', -16, 50, 12, 70);

const createLine = (x, y) => [HOME, {x, y}];

async function planAmongLines(lines, {shapes, start = HOME, ...options} = {}) {
  return planTestTrip(await createTestChart({shapes}), start, [SPOT], {
    home: HOME,
    rodLines: lines.map(line => line.map(projection.unproject)),
    ...options,
  });
}

describe("a trip among the other rods' lines", () => {
  test('takes the side of an island that has no line', async () => {
    const line = createLine(28, 110);

    const plan = await planAmongLines([line], {shapes: [ISLAND]});

    const offshore = samplePoints(plan.points, 1).filter(({y}) => y > 30);
    expect(min(offshore, point => getClearance(point, [line]))).toBeGreaterThan(
      3,
    );
  });

  test('does not follow the track that laid a line', async () => {
    const line = createLine(25, 110);

    const plan = await planAmongLines([line], {tracks: [line]});

    const offshore = samplePoints(plan.points, 1).filter(({y}) => y > 30);
    expect(min(offshore, point => getClearance(point, [line]))).toBeGreaterThan(
      2,
    );
  });

  test('passes beside a line that lies on its way', async () => {
    const plan = await planAmongLines([createLine(0.5, 80)]);

    expect(
      getPathClearance(
        plan.points,
        pairs(
          toPoints([
            [0.5, 35],
            [0.5, 75],
          ]),
        ),
      ),
    ).toBeGreaterThan(2);
  });

  test.each([
    ['fan out from Home', 20],
    ['end at the same spot', 2],
  ])('stays straight between two lines that %s', async (_, offsetM) => {
    const lines = [createLine(-offsetM, 120), createLine(offsetM, 120)];

    const plan = await planAmongLines(lines, {start: {x: 2, y: 1}, home: null});

    expect(plan.points).toHaveLength(2);
  });

  test('crosses a line that leaves no other way', async () => {
    const shapes = [createRectangle('shoreline', -30, -10, 30, 140)];
    const line = toPoints([
      [0, 0],
      [-29, 5],
      [-29, 60],
      [29, 60],
    ]);

    const plan = await planAmongLines([line], {shapes});

    expect(plan.lengthM).toBeCloseTo(240, 0);
  });
});

describe('isSamePath', () => {
  const toPath = pairList => toPoints(pairList).map(projection.unproject);

  test.each([
    {x: 4, y: 0},
    {x: -3, y: 3},
    {x: 0, y: -4},
  ])('accepts the next plan of a boat that has drifted to %o', async start => {
    const shoreline = createRectangle('shoreline', -90, -2, 90, 140);
    const chart = await createTestChart({shapes: [ISLAND, shoreline]});
    const first = await planTestTrip(chart, HOME, [{x: 8, y: 120}], {
      home: HOME,
    });

    const next = await planTestTrip(chart, start, [{x: 8, y: 120}], {
      home: HOME,
      tracks: [first.points],
    });

    expect(isSamePath(next.waypoints, first.waypoints, chart)).toBe(true);
  });

  test.each([
    [
      'bends 10 m aside',
      [
        [0, 0],
        [10, 60],
        [0, 120],
      ],
    ],
    [
      'ends 10 m short',
      [
        [0, 0],
        [0, 110],
      ],
    ],
    [
      'doubles back',
      [
        [0, 0],
        [0, 90],
        [0, 40],
        [0, 120],
      ],
    ],
    ['is empty', []],
  ])('rejects a path that %s', async (_, pairList) => {
    const usedPath = toPath([
      [0, 0],
      [0, 120],
    ]);

    expect(
      isSamePath(toPath(pairList), usedPath, await createTestChart()),
    ).toBe(false);
  });

  test('accepts a way out and back to a spot that has moved 4 m', async () => {
    const usedPath = toPath([
      [0, 0],
      [0, 22],
      [0, 0],
    ]);
    const path = toPath([
      [0, 0.7],
      [0.9, 18.9],
      [4, 22],
      [1.9, 18.3],
      [0, 0],
    ]);

    expect(isSamePath(path, usedPath, await createTestChart())).toBe(true);
  });

  test('rejects a path 4 m away on the other side of a jetty', async () => {
    const jetty = createRectangle('exclusionZone', -0.5, -5, 0.5, 10);
    const [west, east] = [-2, 2].map(x =>
      toPath([
        [x, 0],
        [0, 120],
      ]),
    );

    expect(
      isSamePath(west, east, await createTestChart({shapes: [jetty]})),
    ).toBe(false);
  });
});
