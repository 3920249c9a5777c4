import {chooseDepthScale, listLevels} from '../../models/depthMap';
import {toDepthUnit} from '../../models/units';

test.each([
  [3, 'm', 0.25],
  [9, 'm', 0.5],
  [40, 'm', 2],
  [3, 'ft', 1],
  [9, 'ft', 2],
])('a range of %d m in %s gets an interval of %d', (rangeM, unit, expected) => {
  expect(
    toDepthUnit(chooseDepthScale(rangeM, unit).interval, unit),
  ).toBeCloseTo(expected);
});

test('levels cover both ends of the range', () => {
  expect(listLevels(0.7, 2.1, 0.5)).toEqual([0.5, 1, 1.5, 2]);
});
