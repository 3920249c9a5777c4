import {createDepthBands} from '../../models/catchStatistics';

function listBands(depthsM, unit = 'm') {
  const counts = depthsM.map(depthM => ({depthM, catchCount: 2}));
  return createDepthBands(counts, unit).map(({from, to, catchCount}) => [
    from,
    to,
    catchCount,
  ]);
}

test('the bands between two catches are kept empty', () => {
  expect(listBands([1.2, 1.4, 2.1])).toEqual([
    [1, 1.5, 4],
    [1.5, 2, 0],
    [2, 2.5, 2],
  ]);
});

test('a depth is in the band of its displayed value', () => {
  expect(listBands([2.98])).toEqual([[3, 3.5, 2]]);
});

test('bands in feet have round limits', () => {
  expect(listBands([2, 2.2], 'ft')).toEqual([
    [6, 7, 2],
    [7, 8, 2],
  ]);
});

test('a wide range gets wider bands', () => {
  expect(listBands([1, 34])).toHaveLength(7);
});
