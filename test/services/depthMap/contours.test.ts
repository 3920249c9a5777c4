import {range} from 'd3-array';

import {createProjection} from '../../../models/geometry';
import {isInsideRing} from '../../../models/polygon';
import {Task} from '../../../services/common/Task';
import {getContourPaths} from '../../../services/depthMap/getContourPaths';
import {
  buildSurveyMap,
  createSurvey,
  getSinusoidalDepthM,
  toLakePosition,
} from './surveys';

/** The level of the band that is painted last at `position`, or null. */
function findDrawnLevel(map, position) {
  const {x, y} = createProjection(map.origin).project(position);
  const coveringBands = map.tiles
    .flatMap(tile => tile.bands)
    .filter(({polygons}) =>
      polygons.some(
        ([outer, ...holes]) =>
          isInsideRing(outer, x, y) &&
          !holes.some(hole => isInsideRing(hole, x, y)),
      ),
    );
  return coveringBands.at(-1)?.level ?? null;
}

test('a depth query lies in the band that is drawn there', () => {
  const {map, getDepth} = buildSurveyMap([
    createSurvey(260, 20, getSinusoidalDepthM),
  ]);
  const positions = range(-20.1, 280, 3.7).flatMap(x =>
    range(-20.1, 280, 7.9).map(y => toLakePosition(x, y)),
  );
  const disagreements = positions.filter(position => {
    const depthM = getDepth(position)?.depthM ?? null;
    const level =
      depthM === null
        ? null
        : Math.floor(depthM / map.intervalM) * map.intervalM;
    return level !== findDrawnLevel(map, position);
  });
  // Contours are straight between grid edges, so points within centimetres of one can differ.
  expect(disagreements.length / positions.length).toBeLessThan(0.01);
});

describe('a bowl across several tiles', () => {
  const getBowlDepthM = ({x, y}) => 9.2 - 0.04 * Math.hypot(x - 150, y - 150);
  const {map} = buildSurveyMap([createSurvey(300, 15, getBowlDepthM)]);
  const {project} = createProjection(toLakePosition(150, 150));
  let paths;

  beforeAll(async () => {
    const levels = await getContourPaths(map, new Task());
    ({paths} = levels.find(({depthM}) => depthM === 4));
  });

  test('has a contour that closes across the tile borders', () => {
    expect(paths).toHaveLength(1);
    expect(paths[0].at(-1)).toEqual(paths[0][0]);
  });

  test('has a contour at the true radius', () => {
    for (const {x, y} of paths[0].map(project)) {
      expect(Math.abs(Math.hypot(x, y) - 130)).toBeLessThan(1);
    }
  });

  test('has labels on its contours', () => {
    const {unproject} = createProjection(map.origin);
    const labels = map.tiles
      .flatMap(tile => tile.labels)
      .filter(label => label.level === 4);
    expect(labels.length).toBeGreaterThan(5);
    for (const label of labels) {
      expect(
        getBowlDepthM({
          x: 150 + project(unproject(label)).x,
          y: 150 + project(unproject(label)).y,
        }),
      ).toBeCloseTo(4, 1);
    }
  });
});

test('a shoal is a hole in the deeper band around it', () => {
  const getShoalDepthM = ({x, y}) =>
    Math.min(5.1, 2 + 0.2 * Math.hypot(x - 50, y - 50));
  const {map} = buildSurveyMap([createSurvey(100, 5, getShoalDepthM)]);
  expect(findDrawnLevel(map, toLakePosition(50, 50))).toBeLessThan(3);
  expect(findDrawnLevel(map, toLakePosition(80, 50))).toBe(5);
});
