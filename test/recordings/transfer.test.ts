import {execFileSync} from 'node:child_process';
import path from 'node:path';

import Papa from 'papaparse';

import {createNodeFileAdapter} from '../../dev/adapters/nodeFileAdapter';
import {summarizeFile} from '../../dev/tools/summarizeFile';
import {Task} from '../../services/common/Task';
import {writeGpx} from '../../services/transfer/export/writeGpx';
import {parseFile} from '../../services/transfer/import/parseFile';
import {TextFileWriter} from '../../services/transfer/TextFileWriter';
import {getRecordingPath} from './getRecordingPath';

function parseRecording(relativePath) {
  const filePath = getRecordingPath(relativePath);
  return parseFile(
    createNodeFileAdapter(path.dirname(filePath)),
    path.basename(filePath),
    new Task(),
  );
}

test.each([
  [
    'soundings/lake_caputh.csv',
    {
      soundingCount: 43_155,
      skippedRowCount: 0,
      minDepthM: 0.52,
      maxDepthM: 9.26,
    },
  ],
  ['soundings/sweden_59.12N.csv', {soundingCount: 1217, skippedRowCount: 0}],
  [
    'nmea/gofree-merrimac.log',
    {soundingCount: 142, minDepthM: 0.5, maxDepthM: 0.6},
  ],
  [
    'waypoints/lowrance-v2.gpx',
    {spotCount: 69, routeCount: 0, soundingCount: 0},
  ],
  ['waypoints/navionics_route.gpx', {spotCount: 0, routeCount: 1}],
  ['waypoints/google_earth_route.kml', {spotCount: 0, routeCount: 1}],
])('%s imports as %j', async (relativePath, expected) => {
  expect(summarizeFile(await parseRecording(relativePath))).toMatchObject(
    expected,
  );
});

test('the Deeper export gives its 888 fixes and accounts for every other row', async () => {
  const {soundingCount, interpolatedCount, skippedRowCount} = summarizeFile(
    await parseRecording('soundings/deeper_aburatsubo_20220115_0717.csv'),
  );
  expect(soundingCount).toBe(888);
  expect(interpolatedCount).toBeGreaterThan(0);
  expect(soundingCount + interpolatedCount + skippedRowCount).toBe(51_156);
});

test('the Lowrance tracks, which have no depths, are listed as skipped', async () => {
  const {skipped} = await parseRecording('waypoints/lowrance-v2.gpx');
  expect(skipped).toMatchObject([{reason: 'trackWithoutDepth', count: 2}]);
});

describe('gpsbabel reads our GPX', () => {
  const spots = ['<Tom> & Jerry’s', 'Щучья яма', '🎣 gravel'].map(
    (name, index) => ({
      id: String(index),
      name,
      lat: 52.125 + index,
      lon: -1.5,
      depthM: 2.5,
      bottomType: 'gravel',
      notes: 'Two rods',
      createdAt: '2024-03-15T10:00:00.000Z',
    }),
  );
  const route = {
    name: 'Margins',
    waypoints: spots.map(({id, lat, lon}) => ({lat, lon, spotId: id})),
  };

  async function convertToRows(kindFlag) {
    const chunks = [];
    const files = {appendBulk: async (_, bytes) => chunks.push(bytes)};
    const writer = new TextFileWriter(files, 'export.gpx', new Task());
    await writeGpx(writer, spots, [route], async id => spots[id]);
    await writer.flush();
    const csv = execFileSync(
      'gpsbabel',
      [kindFlag, '-i', 'gpx', '-f', '-', '-o', 'unicsv', '-F', '-'],
      {
        input: Buffer.concat(chunks),
        encoding: 'utf8',
        env: {...process.env, LC_ALL: 'C.UTF-8'},
        timeout: 60_000,
      },
    );
    return Papa.parse(csv, {
      header: true,
      dynamicTyping: true,
      skipEmptyLines: true,
    }).data;
  }

  const expectedPoints = spots.map(({name, lat, lon}) => ({
    Name: name,
    Latitude: lat,
    Longitude: lon,
  }));

  test('with the names, positions and depths of its spots', async () => {
    expect(await convertToRows('-w')).toMatchObject(
      expectedPoints.map(point => ({...point, Depth: 2.5})),
    );
  });

  test('with the points of its route', async () => {
    expect(await convertToRows('-r')).toMatchObject(expectedPoints);
  });
});
