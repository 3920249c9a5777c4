import {
  createProjection,
  findNearestOnSegment,
  getBearingDeg,
  getBounds,
  getDistanceM,
  getPathLengthM,
} from '../../models/geometry';
import {toPosition} from '../../models/position';

const origin = {lat: 52, lon: 13};
const {project, unproject} = createProjection(origin);

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceM(origin, {lat: 53, lon: 13})).toBeCloseTo(111_195, 0);
});

test('project inverts unproject', () => {
  expect(project(unproject({x: 300, y: -400}))).toEqual({
    x: expect.closeTo(300),
    y: expect.closeTo(-400),
  });
});

test('a position to the west has bearing 270', () => {
  expect(getBearingDeg(origin, unproject({x: -10, y: 0}))).toBeCloseTo(270);
});

test('path length is the sum of its segments', () => {
  expect(
    getPathLengthM([
      origin,
      unproject({x: 30, y: 0}),
      unproject({x: 30, y: 40}),
    ]),
  ).toBeCloseTo(70);
});

test('bounds enclose all positions', () => {
  expect(getBounds([origin, {lat: 51, lon: 14}])).toEqual({
    south: 51,
    west: 13,
    north: 52,
    east: 14,
  });
});

test.each([
  [0, 0],
  [null, 13],
  [91, 13],
  [NaN, 13],
])('lat %p, lon %p is no fix', (lat, lon) => {
  expect(toPosition({lat, lon})).toBeNull();
});

test.each([
  ['beside the segment', {x: 4, y: 3}, {x: 4, y: 0}],
  ['before its start', {x: -4, y: 3}, {x: 0, y: 0}],
  ['beyond its end', {x: 14, y: 3}, {x: 10, y: 0}],
])('findNearestOnSegment handles a point %s', (_, point, expected) => {
  expect(findNearestOnSegment(point, {x: 0, y: 0}, {x: 10, y: 0})).toEqual(
    expected,
  );
});
