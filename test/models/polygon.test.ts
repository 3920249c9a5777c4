import {findCrossings, getSignedArea, isInsideRing} from '../../models/polygon';

const SQUARE = [0, 0, 10, 0, 10, 10, 0, 10];
const U_SHAPE = [0, 0, 9, 0, 9, 9, 6, 9, 6, 3, 3, 3, 3, 9, 0, 9];

test('the area of a counterclockwise ring is positive', () => {
  expect(getSignedArea(SQUARE)).toBe(100);
});

test('the area of a clockwise ring is negative', () => {
  expect(getSignedArea([0, 0, 0, 10, 10, 0])).toBe(-50);
});

test('crossings are ascending', () => {
  expect(findCrossings(U_SHAPE, 5)).toEqual([0, 3, 6, 9]);
});

test.each([
  [1, 5, true],
  [4, 5, false],
  [1, 3, true],
  [-1, 3, false],
])('isInsideRing of a concave ring at (%d, %d) is %s', (x, y, expected) => {
  expect(isInsideRing(U_SHAPE, x, y)).toBe(expected);
});
