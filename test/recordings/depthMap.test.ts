import {mean, median, sort} from 'd3-array';

import {buildDepthMap} from '../../dev/depthMap/buildDepthMap';
import {readSoundingRows, toSoundings} from '../../dev/depthMap/soundingRows';
import {createProjection} from '../../models/geometry';
import {getRecordingPath} from './getRecordingPath';

const CAPUTH = 'lake_caputh.csv';
const SWEDEN = 'sweden_59.12N.csv';
const DEEPER = 'deeper_aburatsubo_20220115_0717.csv';
/** Mean absolute error of `gdal_grid -a linear` on a 1 m grid, on Lake Caputh's withheld soundings. */
const GDAL_ERROR_M = 0.092;

function readRows(fileName) {
  return readSoundingRows(getRecordingPath(`soundings/${fileName}`));
}

function buildFromRows(rows) {
  return buildDepthMap([{soundings: toSoundings(rows)}]);
}

/** Withholds a fifth of the 16 m squares, and keeps `maxRowCount` evenly spaced rows of the rest. */
function measureAccuracy(rows, maxRowCount = Infinity) {
  const {project} = createProjection({
    lat: median(rows, row => row.lat),
    lon: median(rows, row => row.lon),
  });
  const isWithheld = row => {
    const {x, y} = project(row);
    return (Math.floor(x / 16) + 2 * Math.floor(y / 16)) % 5 === 0;
  };
  const kept = rows.filter(row => !isWithheld(row));
  const stride = Math.ceil(kept.length / maxRowCount) || 1;
  const {getDepth} = buildFromRows(
    kept.filter((_, index) => index % stride === 0),
  );
  const withheld = rows.filter(isWithheld);
  const errorsM = withheld.flatMap(row => {
    const depth = getDepth(row);
    return depth ? [Math.abs(depth.depthM - row.depthM)] : [];
  });
  return {
    meanErrorM: mean(errorsM),
    paintedFraction: errorsM.length / withheld.length,
  };
}

test.each([
  ['Lake Caputh', CAPUTH, Infinity, GDAL_ERROR_M, 0.95],
  ['1,000 soundings of Lake Caputh', CAPUTH, 1000, 0.16, 0.95],
  ['a single zigzag track', SWEDEN, Infinity, 0.165, 0.9],
])(
  'predicts the withheld soundings of %s',
  async (_, fileName, maxRowCount, maxErrorM, minPaintedFraction) => {
    const {meanErrorM, paintedFraction} = measureAccuracy(
      await readRows(fileName),
      maxRowCount,
    );
    expect(meanErrorM).toBeLessThan(maxErrorM);
    expect(paintedFraction).toBeGreaterThanOrEqual(minPaintedFraction);
  },
);

// One withheld square holds a whole drift, far from any other sounding, so coverage is tested with all rows.
test('predicts the withheld soundings of a Deeper track at sea', async () => {
  expect(measureAccuracy(await readRows(DEEPER)).meanErrorM).toBeLessThan(0.22);
});

test('paints all of a Deeper track, including where the boat drifted', async () => {
  const rows = await readRows(DEEPER);
  const {getDepth} = buildFromRows(rows);
  const checkedRows = rows.filter((_, index) => index % 20 === 0);
  expect(checkedRows.filter(row => getDepth(row) === null)).toEqual([]);
});

test('leaves the land inside the bounds of Lake Caputh unpainted', async () => {
  const {getDepth, map} = buildFromRows(await readRows(CAPUTH));
  const {south, west, north, east} = map.bounds;
  const headland = {
    lat: south + 0.45 * (north - south),
    lon: west + 0.25 * (east - west),
  };
  expect(getDepth(headland)).toBeNull();
});

test('stretches of 45 m readings leave the map of Lake Caputh intact', async () => {
  const rows = await readRows(CAPUTH);
  const damagedRows = rows.map((row, index) =>
    index % 5000 < 150 ? {...row, depthM: 45} : row,
  );
  const {map} = buildFromRows(damagedRows);
  const expected = buildFromRows(rows).map;
  expect(map.levelsM).toEqual(expected.levelsM);
  expect(map.areaM2 / expected.areaM2).toBeGreaterThan(0.95);
});

test.each(['lat', 'lon', 'depthM'])(
  'sorting a track by %s leaves all of its soundings painted',
  async key => {
    const rows = await readRows(SWEDEN);
    const {getDepth} = buildFromRows(sort(rows, row => row[key]));
    expect(rows.filter(row => getDepth(row) === null)).toEqual([]);
  },
);
