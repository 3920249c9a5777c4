import {min, range} from 'd3-array';

import {
  createIslandLap,
  createPasses,
  resamplePath,
} from '../../../dev/sampleData/samplePaths';
import {
  getBottom,
  LAKE_PROJECTION,
  LANDMARKS,
} from '../../../dev/simulators/lake/lake';
import {getPosition, projection} from '../../models/localPositions';
import {
  createRectangle,
  createTestChart,
  listSoundings,
  planTestTrip,
  toPoints,
} from './support';
import {
  getClearance,
  getLength,
  getPathClearance,
  listSegments,
  samplePoints,
} from './trueGeometry';

const [WEST, EAST] = toPoints([
  [-80, 0],
  [80, 0],
]);
const SHORELINE = createRectangle('shoreline', -100, -100, 100, 100);
const ISLAND = createRectangle('island', -20, -20, 20, 20);

/** A wall across the lake with one channel, 40 m long, along y = 50. */
const createChannel = widthM => [
  SHORELINE,
  createRectangle('island', -20, -110, 20, 50 - widthM / 2),
  createRectangle('island', -20, 50 + widthM / 2, 20, 110),
];

describe('an unknown lake', () => {
  test('is crossed in a straight line that is marked unsurveyed', async () => {
    const plan = await planTestTrip(await createTestChart(), WEST, [EAST]);

    expect(plan.waypoints).toEqual([getPosition(-80, 0), getPosition(80, 0)]);
    expect(plan.stretches).toMatchObject([{kind: 'unsurveyed'}]);
    expect(plan.unsurveyedLengthM).toBeCloseTo(160, 1);
    expect(plan.leastDepth).toBeNull();
  });

  test('is returned over along the water that the boat has crossed', async () => {
    const track = toPoints([
      [0, 0],
      [0, 100],
      [80, 100],
    ]);

    const plan = await planTestTrip(await createTestChart(), track[2], [], {
      home: track[0],
      tracks: [samplePoints(track, 1)],
    });

    const segments = listSegments([{kind: 'exclusionLine', points: track}]);
    expect(
      samplePoints(plan.points, 0.5).filter(
        point => getClearance(point, segments) > 2,
      ),
    ).toEqual([]);
    expect(plan.stretches).toEqual([]);
  });

  test('is come back over by the way out', async () => {
    const plan = await planTestTrip(
      await createTestChart(),
      WEST,
      [{x: 0, y: 80}, EAST],
      {home: WEST},
    );

    expect(
      getClearance(
        {x: 0, y: 80},
        listSegments([{kind: 'exclusionLine', points: plan.points.slice(2)}]),
      ),
    ).toBeLessThan(3);
    expect(plan.waypoints.at(-1)).toEqual(getPosition(-80, 0));
  });
});

describe('drawn areas', () => {
  test('leave the waypoints of a route unchanged', async () => {
    const targets = [EAST, EAST, {x: -60, y: 5}];

    const plan = await planTestTrip(
      await createTestChart({shapes: [ISLAND]}),
      WEST,
      targets,
    );

    expect(plan.targetIndexes.map(index => plan.waypoints[index])).toEqual(
      targets.map(projection.unproject),
    );
    expect(new Set(plan.targetIndexes).size).toBe(3);
  });

  test.each([
    ['an island', {x: 0, y: 0}, {kind: 'island', areaIndex: 1}],
    ['the bank', {x: 101, y: 0}, {kind: 'shoreline', areaIndex: 0}],
  ])('refuse a target on %s', async (_, target, obstacle) => {
    const chart = await createTestChart({shapes: [SHORELINE, ISLAND]});

    expect(await planTestTrip(chart, WEST, [target])).toMatchObject({
      reason: 'targetObstructed',
      obstacle,
      position: projection.unproject(target),
    });
  });

  test('let a path through a channel of 10.4 m', async () => {
    const shapes = createChannel(10.4);

    const plan = await planTestTrip(await createTestChart({shapes}), WEST, [
      EAST,
    ]);

    expect(getPathClearance(plan.points, listSegments(shapes))).toBeGreaterThan(
      4.99,
    );
  });

  test('refuse a channel of 9 m, marking what is in the way', async () => {
    const plan = await planTestTrip(
      await createTestChart({shapes: createChannel(9)}),
      WEST,
      [EAST],
    );

    expect(plan).toMatchObject({
      reason: 'noWay',
      obstacle: {kind: 'island', areaIndex: 1},
    });
    expect(
      getLength(projection.project(plan.position), {x: -20, y: 0}),
    ).toBeLessThan(0.01);
  });

  test.each([WEST, EAST])(
    'let a path leave a channel of 7 m that it starts in, towards %o',
    async target => {
      const shapes = createChannel(7);

      const plan = await planTestTrip(
        await createTestChart({shapes}),
        {x: -10, y: 50},
        [target],
      );

      expect(
        getPathClearance(plan.points, listSegments(shapes)),
      ).toBeGreaterThan(2.99);
    },
  );

  test('let the boat return through a channel of 7 m that it has crossed', async () => {
    const shapes = createChannel(7);
    const track = [WEST, {x: -30, y: 50}, {x: 30, y: 50}, EAST];

    const plan = await planTestTrip(await createTestChart({shapes}), EAST, [], {
      home: WEST,
      tracks: [track],
    });

    expect(getPathClearance(plan.points, listSegments(shapes))).toBeGreaterThan(
      2,
    );
  });

  test('let a trip start and end at a Home just outside the shoreline', async () => {
    const home = {x: -103, y: 0};

    const plan = await planTestTrip(
      await createTestChart({shapes: [SHORELINE]}),
      home,
      [EAST],
      {home},
    );

    expect(plan.waypoints.at(-1)).toEqual(getPosition(-103, 0));
    expect(plan.lengthM).toBeLessThan(2 * 185);
  });

  test('refuse a start far inside a no-go area', async () => {
    const chart = await createTestChart({
      shapes: [{...ISLAND, kind: 'exclusionZone'}],
    });

    expect(await planTestTrip(chart, {x: 0, y: 0}, [EAST])).toMatchObject({
      reason: 'startObstructed',
      obstacle: {kind: 'exclusionZone'},
    });
  });

  test('join overlapping shorelines into one water', async () => {
    const shapes = [
      createRectangle('shoreline', -100, -20, 10, 60),
      createRectangle('shoreline', -10, 40, 100, 60),
      createRectangle('shoreline', 60, -20, 100, 60),
    ];
    const bank = createRectangle('island', 10, -50, 60, 40);

    const plan = await planTestTrip(await createTestChart({shapes}), WEST, [
      EAST,
    ]);

    expect(getPathClearance(plan.points, listSegments([bank]))).toBeCloseTo(
      5,
      0,
    );
  });

  test('are passed with fewer corners under a tight waypoint limit', async () => {
    const points = range(0, 2 * Math.PI, 0.1).map(angle => ({
      x: 50 * Math.cos(angle),
      y: 50 * Math.sin(angle),
    }));
    const shapes = [{kind: 'island', points}];

    const plan = await planTestTrip(
      await createTestChart({shapes}),
      WEST,
      [EAST],
      {maxWaypointCount: 3},
    );

    expect(plan.waypoints).toHaveLength(3);
    expect(getPathClearance(plan.points, listSegments(shapes))).toBeGreaterThan(
      4.99,
    );
  });

  test('refuse a trip that cannot fit the waypoint limit', async () => {
    const chart = await createTestChart({shapes: [ISLAND]});

    expect(
      await planTestTrip(chart, WEST, [EAST], {maxWaypointCount: 2}),
    ).toMatchObject({reason: 'tooManyWaypoints'});
  });
});

test('refuses a target beyond the chart', async () => {
  expect(
    await planTestTrip(await createTestChart(), WEST, [{x: 6000, y: 0}]),
  ).toMatchObject({reason: 'tooFar'});
});

describe('a measured bar of 0.8 m across the survey', () => {
  const soundings = listSoundings({
    radiusM: 90,
    spacingM: 5,
    getDepthM: ({x, y}) =>
      y > 50 ? 3 : Math.min(3, 0.8 + 0.1 * Math.max(0, Math.abs(x) - 6)),
  });

  test('is crossed, as the least depth', async () => {
    const plan = await planTestTrip(await createTestChart({soundings}), WEST, [
      EAST,
    ]);

    expect(plan.waypoints).toHaveLength(2);
    expect(plan.stretches).toEqual([]);
    expect(plan.leastDepth.depthM).toBeCloseTo(0.8, 1);
  });

  test.each([{levelM: -0.4}, {minDepthM: 1}])(
    'is avoided with %o',
    async options => {
      const plan = await planTestTrip(
        await createTestChart({soundings, ...options}),
        WEST,
        [EAST],
      );

      const bar = createRectangle('island', -6, -90, 6, 46);
      expect(
        getPathClearance(plan.points, listSegments([bar])),
      ).toBeGreaterThan(5);
    },
  );

  test('is refused as a target when it is too shallow', async () => {
    const chart = await createTestChart({soundings, minDepthM: 1});

    expect(await planTestTrip(chart, WEST, [{x: 0, y: 0}])).toMatchObject({
      reason: 'targetObstructed',
      obstacle: {kind: 'shallow'},
    });
  });

  test('is left by a boat that starts on it', async () => {
    const chart = await createTestChart({soundings, minDepthM: 1});

    expect(
      (await planTestTrip(chart, {x: 2, y: 0}, [EAST])).lengthM,
    ).toBeLessThan(80);
  });
});

describe('land that only the soundings reveal', () => {
  const surveyAround = (spine, radiusM, spacingM) => {
    const getShoreDistanceM = point =>
      getClearance(point, [toPoints(spine)]) - radiusM;
    const soundings = listSoundings({
      radiusM: 150,
      spacingM,
      getDepthM: point => Math.min(4, 0.2 * getShoreDistanceM(point)),
      isSounded: ({depthM}) => depthM >= 0.9,
    });
    return {soundings, getShoreDistanceM};
  };
  const [from, to] = toPoints([
    [-45, 0],
    [45, 0],
  ]);

  test.each([
    [
      'a long island',
      [
        [0, -110],
        [0, 110],
      ],
      15,
    ],
    [
      'a spit that leaves the survey',
      [
        [0, -900],
        [0, 110],
      ],
      15,
    ],
  ])(
    'is avoided at three times the distance: %s',
    async (_, spine, radiusM) => {
      const {soundings, getShoreDistanceM} = surveyAround(spine, radiusM, 6);

      const plan = await planTestTrip(
        await createTestChart({soundings}),
        from,
        [to],
      );

      expect(
        min(samplePoints(plan.points, 1), getShoreDistanceM),
      ).toBeGreaterThan(5);
      expect(plan.unsurveyedLengthM).toBe(0);
    },
  );

  test('is marked as suspect under a target', async () => {
    const {soundings} = surveyAround(
      [
        [0, -10],
        [0, 10],
      ],
      20,
      6,
    );

    const plan = await planTestTrip(await createTestChart({soundings}), from, [
      {x: 0, y: 0},
    ]);

    expect(plan.stretches.at(-1).kind).toBe('suspect');
  });

  const getTrueDepthM = point =>
    getBottom(LAKE_PROJECTION.unproject(point)).depthM;
  const [launch, behindIsland] = [LANDMARKS.launch, LANDMARKS.behindIsland].map(
    LAKE_PROJECTION.project,
  );
  const wideLap = range(-2.3, 4.2, 0.1).map(angle => ({
    x: 85 + 34 * Math.cos(angle),
    y: -30 + 27 * Math.sin(angle),
  }));

  test.each([
    ['passes 10 m apart', createPasses(-20, 170, 10), launch],
    ['passes 30 m apart', createPasses(-20, 170, 30), launch],
    ['one close lap', createIslandLap(), launch],
    ['one wide lap', wideLap, {x: 105, y: -75}],
  ])('is avoided on the simulated lake after %s', async (_, track, home) => {
    const soundings = resamplePath(track, 1).map(point => ({
      ...point,
      depthM: getTrueDepthM(point),
    }));
    const target = home === launch ? behindIsland : {x: 100, y: 20};

    const plan = await planTestTrip(
      await createTestChart({soundings}),
      home,
      [target],
      {home},
    );

    expect(min(samplePoints([home, target], 0.5), getTrueDepthM)).toBeLessThan(
      0,
    );
    expect(min(samplePoints(plan.points, 0.5), getTrueDepthM)).toBeGreaterThan(
      0.5,
    );
  });
});

describe('a measured shallow along the bank', () => {
  // The bank is at y = -40, and the bottom falls 1 m in 10 to the north.
  const getDepthM = ({y}) => 0.1 * (y + 40);
  const BOAT = {x: 10, y: 20};
  const LAUNCH = {x: 0, y: -39.5};
  const getSouthernmostY = plan => min(plan.points, ({y}) => y);
  const surveyFrom = southY =>
    listSoundings({
      radiusM: 60,
      spacingM: 5,
      getDepthM,
      isSounded: ({y}) => y >= southY,
    });

  test.each([
    ['behind it', surveyFrom(-30), []],
    ['at its landward edge', surveyFrom(-35), []],
    [
      'between it and the shoreline',
      surveyFrom(-30),
      [createRectangle('shoreline', -62, -40, 62, 62)],
    ],
  ])(
    'is crossed directly from and to a Home %s',
    async (_, soundings, shapes) => {
      const chart = await createTestChart({soundings, shapes, minDepthM: 1.5});

      const plan = await planTestTrip(chart, LAUNCH, [BOAT], {home: LAUNCH});

      expect(getSouthernmostY(plan)).toBeCloseTo(LAUNCH.y, 1);
      expect(plan.lengthM).toBeLessThan(2.2 * getLength(LAUNCH, BOAT));
    },
  );

  const strip = range(-30, 30).map(x => ({x, y: -33, depthM: 0.4}));

  test('is crossed where the boat crossed it when nothing else is surveyed', async () => {
    const chart = await createTestChart({soundings: strip});

    const plan = await planTestTrip(chart, BOAT, [], {
      home: LAUNCH,
      tracks: [[LAUNCH, BOAT]],
    });

    expect(plan.lengthM).toBeLessThan(1.1 * getLength(LAUNCH, BOAT));
  });

  test('is not crossed by a boat that came around it', async () => {
    const track = [BOAT, {x: 50, y: 0}, {x: 50, y: -45}, {x: 0, y: -45}];
    const soundings = [
      ...surveyFrom(-28).filter(({x}) => Math.abs(x) < 30),
      ...strip,
    ];

    const plan = await planTestTrip(
      await createTestChart({soundings}),
      track[3],
      [],
      {home: BOAT, tracks: [track]},
    );

    expect(plan.leastDepth.depthM).toBeGreaterThan(0.5);
  });

  test('makes the way to a target behind it suspect', async () => {
    const plan = await planTestTrip(
      await createTestChart({soundings: strip}),
      BOAT,
      [{x: 0, y: -41}],
    );

    expect(plan.stretches.at(-1).kind).toBe('suspect');
  });
});

describe('half a lap around the simulated island', () => {
  const track = toPoints([
    [0, -132],
    [85, -60],
    [120, -47],
    [122, -17],
    [100, 0],
    [85, 0],
  ]);
  const getTrueDepthM = point =>
    getBottom(LAKE_PROJECTION.unproject(point)).depthM;
  const soundings = resamplePath(track, 1).map(point => ({
    ...point,
    depthM: getTrueDepthM(point),
  }));

  test('keeps Return off the island that the map bridges', async () => {
    const plan = await planTestTrip(
      await createTestChart({soundings}),
      track.at(-1),
      [],
      {home: track[0], tracks: [track]},
    );

    expect(min(samplePoints(plan.points, 0.5), getTrueDepthM)).toBeGreaterThan(
      0.5,
    );
  });
});
