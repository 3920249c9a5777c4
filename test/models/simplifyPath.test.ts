import {range} from 'd3-array';

import {PathSimplifier} from '../../models/simplifyPath';
import {getDistanceToPathM, getPosition} from './localPositions';

const SPIRAL = range(400).map(index =>
  getPosition(index * Math.cos(index / 20), index * Math.sin(index / 20)),
);

function findClosestFit(path, maxPointCount) {
  return new PathSimplifier(path, maxPointCount).fitToLimit();
}

test('the closest fit uses nearly all of the limit', () => {
  const {points} = findClosestFit(SPIRAL, 30);

  expect(points.length).toBeGreaterThan(25);
  expect(points.length).toBeLessThanOrEqual(30);
});

test('no original point is farther from the fit than its tolerance', () => {
  const {points, toleranceM} = findClosestFit(SPIRAL, 30);

  const distancesM = SPIRAL.map(point => getDistanceToPathM(point, points));
  expect(Math.max(...distancesM)).toBeLessThanOrEqual(toleranceM);
});

test('a limit under 2 keeps both ends', () => {
  expect(findClosestFit(SPIRAL, 0).points).toEqual([SPIRAL[0], SPIRAL.at(-1)]);
});

test('a path of zero length keeps both ends', () => {
  expect(findClosestFit(Array(5).fill(SPIRAL[0]), 3).points).toHaveLength(2);
});

test('a zigzag of 20,000 points fits the limit', () => {
  const zigzag = range(20_000).map(index =>
    getPosition(index / 100, (index % 2) * index),
  );

  expect(findClosestFit(zigzag, 20).points.length).toBeLessThanOrEqual(20);
});
