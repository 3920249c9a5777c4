import {estimateHardness} from '../../models/hardness';
import {createFrame} from '../support/createFrames';

function createUniformFrame(level, fields = {}) {
  const frame = createFrame(fields);
  frame.echo.fill(level);
  return frame;
}

test.each([
  [60, 0],
  [180, 0.5],
  [255, 1],
])('a bottom return of %d has hardness %d', (level, expected) => {
  expect(estimateHardness(createUniformFrame(level))).toBeCloseTo(expected);
});

test('the same bottom has the same hardness at another range', () => {
  expect(estimateHardness(createFrame({rangeM: 4}))).toBeCloseTo(
    estimateHardness(createFrame({rangeM: 12})),
  );
});

test.each([
  ['no bottom lock', {depthM: null}],
  ['no echo', {sampleCount: 0}],
  ['a bottom beyond the range', {depthM: 45}],
])('hardness is unknown with %s', (_, fields) => {
  expect(estimateHardness(createFrame(fields))).toBeNull();
});
