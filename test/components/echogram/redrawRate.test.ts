import {range} from 'd3-array';

import {createScrollEasing} from '../../../components/echogram/redrawRate';

function sampleOneSecond(displayRateHz) {
  const ease = createScrollEasing(1000);
  return range(displayRateHz).map(index => ease(index / displayRateHz));
}

test.each([
  [60, 60],
  [120, 60],
])('a %d Hz display shows %d positions a second', (displayRateHz, expected) => {
  expect(new Set(sampleOneSecond(displayRateHz)).size).toBe(expected);
});

test('each new position is where a linear scroll would be', () => {
  expect(sampleOneSecond(120).slice(0, 5)).toEqual(
    [0, 0, 2, 2, 4].map(index => index / 120),
  );
});
