import {
  chooseComparisonAxis,
  getMeanDifferenceM,
  interpolateDepthM,
  reverseProfile,
} from '../../models/profile';

function createSamples(depthsM) {
  return depthsM.map((depthM, index) => ({x: 10 * index, depthM}));
}

test.each([
  ['distanceM', {lengthM: 80, durationMs: 0}],
  ['timeMs', {lengthM: 0, durationMs: 5000}],
  ['frameIndex', {lengthM: 0, durationMs: 0}],
])('compares by %s with a second series of %j', (axis, second) => {
  expect(chooseComparisonAxis([{lengthM: 100, durationMs: 9000}, second])).toBe(
    axis,
  );
});

test.each([
  [-1, null],
  [0, 2],
  [5, 3],
  [15, null],
  [30, 5],
  [31, null],
])('the depth at %d is %s', (x, expectedM) => {
  expect(interpolateDepthM(createSamples([2, 4, null, 5]), x)).toBe(expectedM);
});

test('the mean difference covers only the shared stretch', () => {
  expect(
    getMeanDifferenceM(createSamples([2, 2, 9]), createSamples([2, 3])),
  ).toBeCloseTo(0.5);
});

test('a reversed profile starts at its former end', () => {
  expect(reverseProfile(createSamples([1, 2, 3]))).toEqual(
    createSamples([3, 2, 1]),
  );
});
