import {max, min, pairs, range} from 'd3-array';

import {WEIGHTS} from '../../../services/planner/search/CostField';
import {projection} from '../../models/localPositions';
import {drawOneSidedLake, drawStraddledLake} from './hiddenIslands';
import {
  createDraw,
  drawPoint,
  drawPolygon,
  drawShapes,
  drawSurveyedLake,
  drawWaterPoint,
  listSeeds,
  SURVEYED_RADIUS_M,
} from './randomLakes';
import {
  findCheapestPath,
  findShortestLength,
  getPathCost,
} from './referencePlanners';
import {
  createTestChart,
  listSoundings,
  planTestSurvey,
  planTestTrip,
} from './support';
import {
  getClearance,
  getLength,
  getPathClearance,
  getPathLength,
  isInside,
  isWater,
  listSegments,
  samplePoints,
} from './trueGeometry';

const CLEARANCE_M = 5;
const ROUNDING_M = 0.02;
/** A channel must be 10.3 m wide to be found. */
const SURE_CLEARANCE_M = 5.15;
const MAX_RATIO = 1.1;
const DRAUGHT_M = 0.2;

describe('a lake with drawn areas', () => {
  test.each(listSeeds(60))(
    'has a safe, short path whenever one exists: seed %i',
    async seed => {
      const draw = createDraw(seed);
      const radiusM = [60, 150, 400, 1200][seed % 4];
      const shapes = drawShapes(draw, radiusM);
      const [from, to] = range(2).map(() =>
        drawWaterPoint(draw, radiusM, shapes, SURE_CLEARANCE_M),
      );

      const plan = await planTestTrip(await createTestChart({shapes}), from, [
        to,
      ]);

      if (plan.status === 'blocked') {
        expect(findShortestLength(shapes, from, to, SURE_CLEARANCE_M)).toBe(
          Infinity,
        );
        return;
      }
      const shortestM = findShortestLength(shapes, from, to, SURE_CLEARANCE_M);
      expect(
        getPathClearance(plan.points, listSegments(shapes)),
      ).toBeGreaterThan(CLEARANCE_M - ROUNDING_M);
      expect(getPathLength(plan.points)).toBeLessThanOrEqual(
        MAX_RATIO * shortestM,
      );
    },
  );

  test.each(listSeeds(25))(
    'gives up clearance only near an end that lacks it: seed %i',
    async seed => {
      const draw = createDraw(seed);
      const shapes = drawShapes(draw, 200);
      const segments = listSegments(shapes);
      const ends = range(2).map(() =>
        drawWaterPoint(draw, 200, shapes, 0.3, CLEARANCE_M),
      );
      // Open water in sight of each end; without it, the end is in a narrow channel.
      const openPoints = ends.map(end =>
        range(0, 2 * Math.PI, 0.1)
          .map(angle => ({
            x: end.x + 6 * Math.cos(angle),
            y: end.y + 6 * Math.sin(angle),
          }))
          .find(
            point =>
              getClearance(point, segments) >=
                getClearance(end, segments) + 5.2 &&
              getPathClearance([end, point], segments) > 0,
          ),
      );

      const plan = await planTestTrip(
        await createTestChart({shapes}),
        ends[0],
        [ends[1]],
      );

      const isInOpenWater = openPoints.every(Boolean);
      if (plan.status === 'blocked') {
        expect(
          isInOpenWater
            ? findShortestLength(shapes, ...openPoints, SURE_CLEARANCE_M)
            : Infinity,
        ).toBe(Infinity);
        return;
      }
      const getRequiredM = point =>
        isInOpenWater && getLength(...ends) > 10
          ? Math.min(
              CLEARANCE_M,
              ...ends.map(
                end =>
                  getClearance(end, segments) +
                  0.6 * (getLength(end, point) - 0.25),
              ),
            )
          : Math.min(1, ...ends.map(end => getClearance(end, segments)));
      const slackM = min(
        samplePoints(plan.points, 0.2),
        point => getClearance(point, segments) - getRequiredM(point),
      );
      expect(slackM).toBeGreaterThan(-ROUNDING_M);
      expect(getPathClearance(plan.points, segments)).toBeGreaterThan(0);
    },
  );
});

// The last seed's shortest way is a channel between two drawn islands.
test.each([...listSeeds(12), 120_000])(
  'a survey of deep water does not lengthen the path between drawn areas: seed %i',
  async seed => {
    const draw = createDraw(seed);
    const shapes = [
      ...drawShapes(draw, 100).filter(({kind}) => kind !== 'shoreline'),
      {kind: 'shoreline', points: drawPolygon(draw, {x: 0, y: 0}, 130, 14)},
    ];
    const land = shapes.filter(
      ({kind}) => kind === 'shoreline' || kind === 'island',
    );
    const soundings = listSoundings({
      radiusM: 130,
      spacingM: draw(3, 6),
      getDepthM: () => 3,
      isSounded: point => isWater(point, land),
    });
    const [from, to] = range(2).map(() => drawWaterPoint(draw, 100, shapes, 6));

    const plan = await planTestTrip(
      await createTestChart({shapes, soundings}),
      from,
      [to],
    );

    const lengthM =
      plan.status === 'ok' ? getPathLength(plan.points) : Infinity;
    expect(lengthM).toBeLessThanOrEqual(
      MAX_RATIO * findShortestLength(shapes, from, to, SURE_CLEARANCE_M),
    );
  },
);

describe('a lake with only a survey', () => {
  test.each(listSeeds(8))(
    'keeps the path clear of a measured shallow: seed %i',
    async seed => {
      const {soundings, from, to, getContourDistanceM} = drawSurveyedLake(
        createDraw(seed),
        0.2,
      );

      const plan = await planTestTrip(
        await createTestChart({soundings}),
        from,
        [to],
      );

      const distanceM = min(samplePoints(plan.points, 0.5), point =>
        getContourDistanceM(point, 0.5),
      );
      // The map places the contour between passes up to 10 m apart.
      expect(distanceM).toBeGreaterThan(CLEARANCE_M - 2);
    },
  );

  test.each(listSeeds(12))(
    'keeps the path off an island that the soundings stop short of: seed %i',
    async seed => {
      const draw = createDraw(seed);
      const {soundings, from, to, getContourDistanceM} = drawSurveyedLake(
        draw,
        draw(0.55, 1),
      );

      const plan = await planTestTrip(
        await createTestChart({soundings}),
        from,
        [to],
        {home: from},
      );

      const points = samplePoints(plan.points, 0.5);
      expect(
        min(points, point => getContourDistanceM(point, 0)),
      ).toBeGreaterThan(CLEARANCE_M);
      expect(
        min(points, point => getContourDistanceM(point, 0.5)),
      ).toBeGreaterThan(0);
    },
  );

  test.each(listSeeds(10))(
    'costs at most 10% more than the cheapest path: seed %i',
    async seed => {
      const draw = createDraw(seed);
      const lake = drawSurveyedLake(draw, draw(0.55, 1));
      const {from, to} = lake;
      const gap = drawPolygon(
        draw,
        drawPoint(draw, 100, () => true),
        120,
        5,
      );
      const soundings = lake.soundings.filter(point => !isInside(point, gap));
      const shapes = range(3).map(() => ({
        kind: 'exclusionZone',
        points: drawPolygon(
          draw,
          drawPoint(draw, 80, point =>
            [from, to].every(end => getLength(end, point) > 32),
          ),
          25,
          4,
        ),
      }));
      const segments = listSegments(shapes);
      const chart = await createTestChart({shapes, soundings});
      const isHomeward = seed % 2 === 0;
      const weights = WEIGHTS[isHomeward ? 'homeward' : 'outbound'];
      const getWeight = point => {
        const {raster, sources, risks} = chart.depths;
        const {x, y} = chart.projection.project(projection.unproject(point));
        const node = raster.findNearestNode(x, y);
        return weights[risks[node] ?? 0][sources[node] ?? 0];
      };

      const plan = await planTestTrip(chart, from, isHomeward ? [] : [to], {
        home: isHomeward ? to : null,
      });

      const isFree = point => getClearance(point, segments) >= SURE_CLEARANCE_M;
      const cheapest = findCheapestPath(
        {getWeight, isFree},
        from,
        to,
        SURVEYED_RADIUS_M + 60,
      );
      expect(getPathCost(plan.points, getWeight)).toBeLessThanOrEqual(
        MAX_RATIO * getPathCost(cheapest, getWeight),
      );
    },
  );
});

describe.each([
  ['surveyed on one side', drawOneSidedLake],
  ['between two passes', drawStraddledLake],
])('an undrawn island %s', (_, drawLake) => {
  test.each(listSeeds(24))('is passed afloat: seed %i', async seed => {
    const {soundings, from, to, getDepthM} = drawLake(seed);

    const plan = await planTestTrip(
      await createTestChart({soundings}),
      from,
      [to],
      {home: from},
    );

    expect(min(samplePoints(plan.points, 0.5), getDepthM)).toBeGreaterThan(
      DRAUGHT_M,
    );
  });
});

describe('a survey of a concave outline with islands', () => {
  test.each(listSeeds(20))(
    'covers its area from inside, in parts that fit: seed %i',
    async seed => {
      const draw = createDraw(seed);
      const outline = drawPolygon(
        draw,
        {x: 0, y: 0},
        130,
        Math.floor(draw(5, 14)),
      );
      const boundary = listSegments([{points: outline}]);
      const shapes = [];
      for (const kind of ['island', 'exclusionZone', 'exclusionLine']) {
        const centre = drawPoint(draw, 100, () => true);
        const points = drawPolygon(draw, centre, draw(5, 22), 3);
        const others = [...boundary, ...listSegments(shapes)];
        // An obstacle that divides the area makes the boat leave it.
        if (getPathClearance([...points, points[0]], others) > 11) {
          shapes.push({
            kind,
            points: kind === 'exclusionLine' ? points.slice(1) : points,
          });
        }
      }
      const segments = listSegments(shapes);
      const home = drawWaterPoint(draw, 150, shapes, 6);
      const spacingM = [3, 5, 10, 20][seed % 4];
      const maxWaypointCount = [40, 250, 250][seed % 3];
      const chart = await createTestChart({shapes});

      const driven = [];
      for (let plan = null; plan?.remainingPassCount !== 0;) {
        const passes = plan?.passes.map((pass, index) => ({
          ...pass,
          isRecorded: pass.isRecorded || plan.passIndexes.includes(index),
        }));
        plan = await planTestSurvey(chart, home, outline, spacingM, {
          passes,
          maxWaypointCount,
        });
        const {from, to} = plan.passes[plan.passIndexes[0]];
        const firstIndex = plan.waypoints.findIndex(
          waypoint => waypoint === from || waypoint === to,
        );
        const working = plan.points.slice(firstIndex, plan.returnIndex + 1);
        driven.push(...pairs(working));

        expect(plan.points.length).toBeLessThanOrEqual(maxWaypointCount);
        expect(getLength(plan.points.at(-1), home)).toBeLessThan(ROUNDING_M);
        expect(getPathClearance(plan.points, segments)).toBeGreaterThan(
          CLEARANCE_M - ROUNDING_M,
        );
        expect(isInside(working[0], outline)).toBe(true);
        expect(getPathClearance(working, boundary)).toBeGreaterThan(0);
      }
      const probes = range(200).map(() =>
        drawPoint(
          draw,
          130,
          point =>
            isInside(point, outline) &&
            isWater(point, shapes) &&
            getClearance(point, segments) > CLEARANCE_M &&
            getClearance(point, boundary) > 1.5,
        ),
      );
      const gaps = probes.map(point => getClearance(point, driven) / spacingM);
      expect(max(gaps)).toBeLessThan(1.25);
      expect(gaps.filter(gap => gap <= 0.51).length).toBeGreaterThan(
        0.9 * probes.length,
      );
    },
  );
});
