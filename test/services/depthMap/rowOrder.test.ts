import {cross, range, sort} from 'd3-array';

import {isPingOrder} from '../../../services/depthMap/filters/isPingOrder';
import {
  buildSurveyMap,
  createSurvey,
  getSinusoidalDepthM,
  PROJECTION,
  toLakePosition,
} from './surveys';

/** Irregular but repeatable points over a square of 100 m. */
const SCATTERED_POINTS = range(1500).map(index => ({
  x: 100 * ((index * 0.7548776662) % 1),
  y: 100 * ((index * 0.569840291) % 1),
}));
const GRID_POINTS = cross(range(0, 101, 5), range(0, 101, 5), (y, x) => ({
  x,
  y,
}));

function toRows(points, getDepthM) {
  return points.map(point => ({
    ...toLakePosition(point.x, point.y),
    depthM: getDepthM(point),
  }));
}

describe('soundings that are not in ping order', () => {
  const rows = toRows(SCATTERED_POINTS, getSinusoidalDepthM);

  test.each([
    ['latitude', row => row.lat],
    ['longitude', row => row.lon],
    ['depth', row => row.depthM],
  ])('give the true depths when sorted by %s', (_, getKey) => {
    const {getDepthM} = buildSurveyMap([sort(rows, getKey)]);
    for (const [x, y] of cross(range(10, 91, 4), range(10, 91, 4))) {
      expect(getDepthM(x, y)).toBeCloseTo(getSinusoidalDepthM({x, y}), 1);
    }
  });

  test('keep a steep, narrow bar in a grid', () => {
    const {getDepthM} = buildSurveyMap([
      toRows(GRID_POINTS, ({x}) => (x === 50 || x === 55 ? 1 : 8)),
    ]);
    expect(getDepthM(52, 50)).toBeLessThan(4);
  });

  test('keep a deep, level bottom in a grid', () => {
    const {getDepthM} = buildSurveyMap([toRows(GRID_POINTS, () => 20)]);
    expect(getDepthM(50, 50)).toBeCloseTo(20);
  });
});

test.each([
  ['a survey', createSurvey(60, 10).map(PROJECTION.project)],
  ['a sparse track', range(50).map(i => ({x: 30 * i, y: 20 * Math.sin(i)}))],
  ['a boat at rest', range(50).map(i => ({x: Math.sin(i * i), y: 0}))],
  [
    'pings that repeat each fix',
    range(50).map(i => ({x: 3 * Math.floor(i / 3), y: 0})),
  ],
  [
    'a pass down a slope with a GPS glitch',
    range(200).map(i => ({x: i === 100 ? 60 : 0, y: i, depthM: 3 + i / 100})),
  ],
  ['a single fix', [{x: 0, y: 0}]],
])('%s is in ping order', (_, points) => {
  expect(isPingOrder(points)).toBe(true);
});

test('two opposite passes that are sorted by depth are not in ping order', () => {
  const samples = range(400).map(index => {
    const isOutbound = Math.floor(index / 50) % 2 === 0;
    return {
      x: isOutbound ? index / 10 : 40 - index / 10,
      y: isOutbound ? 0 : 40,
      depthM: 1 + index / 100,
    };
  });
  expect(isPingOrder(samples)).toBe(false);
});
