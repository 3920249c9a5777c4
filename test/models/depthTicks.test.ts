import fc from 'fast-check';

import {getDepthTicks} from '../../models/depthTicks';

test('ticks are round numbers in metres', () => {
  const {ticks, fractionDigits} = getDepthTicks(0, 8, 'm', 4);
  expect(ticks.map(tick => tick.value)).toEqual([0, 2, 4, 6, 8]);
  expect(fractionDigits).toBe(0);
});

test('ticks are round numbers in feet, placed at their depth in metres', () => {
  const {ticks} = getDepthTicks(0, 5, 'ft', 4);
  expect(ticks.map(tick => tick.value)).toEqual([0, 5, 10, 15]);
  expect(ticks[2].depthM).toBeCloseTo(3.048, 3);
});

test('an empty range has no ticks', () => {
  expect(getDepthTicks(2, 2, 'm', 4).ticks).toEqual([]);
});

test('labels never repeat and are exact at any zoom, in either unit', () => {
  fc.assert(
    fc.property(
      fc.double({min: 0, max: 300, noNaN: true}),
      fc.double({min: 0.01, max: 300, noNaN: true}),
      fc.constantFrom('m', 'ft'),
      fc.double({min: 1, max: 12, noNaN: true}),
      (topM, spanM, unit, targetCount) => {
        const {ticks, fractionDigits} = getDepthTicks(
          topM,
          topM + spanM,
          unit,
          targetCount,
        );
        const labels = ticks.map(tick => tick.value.toFixed(fractionDigits));
        expect(labels.length).toBeGreaterThan(0);
        expect(new Set(labels).size).toBe(labels.length);
        labels.forEach((label, index) =>
          expect(Number(label)).toBeCloseTo(ticks[index].value, 9),
        );
      },
    ),
    {seed: 7, numRuns: 2000},
  );
});
