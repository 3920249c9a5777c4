import type {DepthMap} from '../../../models/depthMap';
import {getBounds} from '../../../models/geometry';
import {createThumbnail} from '../../../services/depthMap/createThumbnail';
import {getLakePosition} from '../../support/createRecord';

const createBand = (level, minX, maxX) => ({
  level,
  polygons: [[[minX, 0, maxX, 0, maxX, 50, minX, 50]]],
});
const MAP = {
  origin: getLakePosition(0, 0),
  bounds: getBounds([getLakePosition(0, 0), getLakePosition(100, 50)]),
  levelsM: [1, 2],
  intervalM: 1,
  tiles: [
    {bands: [createBand(1, 0, 50)]},
    {bands: [createBand(1, 50, 100), createBand(2, 80, 100)]},
  ],
} as DepthMap;

test('a band is one path across the tiles', async () => {
  const {bandPaths} = await createThumbnail(MAP, [], []);
  expect(bandPaths).toEqual([
    'M0 250 250 250 250 0 0 0ZM250 250 500 250 500 0 250 0Z',
    'M400 250 500 250 500 0 400 0Z',
  ]);
});

test('north is up', async () => {
  const {spots} = await createThumbnail(MAP, [], [getLakePosition(20, 40)]);
  expect(spots).toEqual([{x: 100, y: 50}]);
});

test('a single spot is centred', async () => {
  const {spots} = await createThumbnail(null, [], [getLakePosition(20, 40)]);
  expect(spots).toEqual([{x: 250, y: 250}]);
});

test('an empty water has no thumbnail', async () => {
  expect(await createThumbnail(null, [], [])).toBeNull();
});
