import {range} from 'd3-array';

import {DepthFilter} from '../../../services/depthMap/filters/DepthFilter';
import {PositionFilter} from '../../../services/depthMap/filters/PositionFilter';
import {PositionInterpolator} from '../../../services/depthMap/filters/PositionInterpolator';
import {TrackDensifier} from '../../../services/depthMap/filters/TrackDensifier';

/** Unless `fields` says otherwise, the samples are a second and a metre apart, and 3 m deep. */
function runFilter(Filter, fieldsList) {
  const output = [];
  const filter = new Filter({add: sample => output.push(sample), finish() {}});
  fieldsList.forEach((fields, index) =>
    filter.add({
      x: index,
      y: 0,
      timeMs: 1000 * index,
      depthM: 3,
      attribute: NaN,
      weight: 1,
      ...fields,
    }),
  );
  filter.finish();
  return output;
}

function filterDepths(depthsM, spacingM = 1) {
  const samples = depthsM.map((depthM, index) => ({
    depthM,
    x: index * spacingM,
  }));
  return runFilter(DepthFilter, samples).map(sample => sample.depthM);
}

function filterEastings(Filter, eastings) {
  return runFilter(
    Filter,
    eastings.map(x => ({x})),
  ).map(sample => sample.x);
}

function repeatValue(value, count) {
  return Array(count).fill(value);
}

describe('DepthFilter', () => {
  const bottom = repeatValue(3, 20);
  const falseBottom = repeatValue(45, 200);

  test.each([
    ['missing and impossible depths', [NaN, 0, -1, 5000]],
    ['a second echo', [6, 6]],
    ['a fish', [1.2]],
    ['a sonar out of the water', falseBottom],
    [
      'a noisy sonar out of the water',
      range(200).map(index => 45 + Math.sin(index)),
    ],
  ])('drops %s in the middle of a track', (_, outliers) => {
    expect(filterDepths([...bottom, ...outliers, ...bottom])).toEqual([
      ...bottom,
      ...bottom,
    ]);
  });

  test('drops a sonar that is carried to and from the water', () => {
    expect(filterDepths([...falseBottom, ...bottom, ...falseBottom])).toEqual(
      bottom,
    );
  });

  test('drops a scan that never reached the water', () => {
    expect(filterDepths(falseBottom)).toEqual([]);
  });

  test('drops a spike in a sparse track', () => {
    expect(filterDepths([3, 4, 5, 45, 6, 5], 30)).toEqual([3, 4, 5, 6, 5]);
  });

  test.each([
    ['a ledge', [...bottom, ...repeatValue(7, 20)]],
    ['a steep bar of 5 m', [...bottom, ...repeatValue(0.8, 5), ...bottom]],
    ['a quarry wall', [...bottom, ...range(20, 24, 0.1)]],
    ['a lake that is 45 m deep', range(45, 45.5, 0.01)],
    ['a track of a few metres', [3, 3.1, 3.2]],
  ])('keeps %s', (_, depthsM) => {
    expect(filterDepths(depthsM)).toEqual(depthsM);
  });

  test('keeps scattered soundings of any depth', () => {
    expect(filterDepths([2, 40, 7, 31], 100)).toEqual([2, 40, 7, 31]);
  });
});

describe('PositionFilter', () => {
  const track = range(40);

  test.each([
    ['in the middle', [...track, 120, 121, 42, 43], [...track, 42, 43]],
    ['at the start', [5000, 5001, ...track], track],
    ['at the end', [...track, 5000, 5001], track],
  ])('drops a jump %s of a track', (_, eastings, expected) => {
    expect(filterEastings(PositionFilter, eastings)).toEqual(expected);
  });

  test('keeps a track that continues elsewhere', () => {
    const eastings = [...track, ...range(300, 340)];
    expect(filterEastings(PositionFilter, eastings)).toEqual(eastings);
  });

  test('keeps scattered soundings', () => {
    const eastings = [0, 200, 10, 400, 30];
    expect(filterEastings(PositionFilter, eastings)).toEqual(eastings);
  });
});

describe('PositionInterpolator', () => {
  test.each([
    ['repeat the last fix', [0, 0, 0, 0, 4]],
    ['have no fix', [0, NaN, NaN, NaN, 4]],
  ])('spreads pings that %s', (_, eastings) => {
    expect(filterEastings(PositionInterpolator, eastings)).toEqual([
      0, 1, 2, 3, 4,
    ]);
  });

  test('interpolates no positions during a long loss of the fix', () => {
    expect(
      filterEastings(PositionInterpolator, [0, ...repeatValue(NaN, 10), 4]),
    ).toEqual([0, 4]);
  });
});

describe('TrackDensifier', () => {
  test('interpolates depths across a short gap', () => {
    const samples = runFilter(TrackDensifier, [
      {x: 0, depthM: 2},
      {x: 8, depthM: 6},
    ]);
    expect(samples.map(sample => sample.depthM)).toEqual([2, 3, 4, 5, 6]);
  });

  test('leaves a gap empty when the bottom rises towards it like a bank', () => {
    const samples = [2, 1.5, 1, 0.5].map(depthM => ({depthM}));
    expect(runFilter(TrackDensifier, [...samples, {x: 23}])).toHaveLength(5);
  });

  test('leaves a long gap empty', () => {
    expect(filterEastings(TrackDensifier, [0, 40])).toEqual([0, 40]);
  });
});
