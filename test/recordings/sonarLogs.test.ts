import fs from 'node:fs';

import {greatest, mean, quantile, range} from 'd3-array';

import {parseLocalFile} from '../../dev/adapters/parseLocalFile';
import {summarizeFile} from '../../services/transfer/import/summarizeFile';
import {
  listFrames,
  parseNamedFiles,
} from '../services/transfer/import/logSupport';
import {getRefusal} from '../services/transfer/support';
import {getRecordingPath} from './getRecordingPath';

const EDGE_WINDOW_M = 0.3;

function parseRecording(relativePath) {
  return parseLocalFile(getRecordingPath(relativePath));
}

function matchBounds([south, north, west, east], digitCount = 5.7) {
  return Object.fromEntries(
    Object.entries({south, north, west, east}).map(([key, degrees]) => [
      key,
      expect.closeTo(degrees, digitCount),
    ]),
  );
}

/** The depth of the echo's steepest rise below the surface clutter. */
function findBottomM({echo, rangeM}) {
  const width = Math.ceil((EDGE_WINDOW_M * echo.length) / rangeM);
  const index = greatest(
    range(2 * width, echo.length - width),
    start =>
      mean(echo.subarray(start, start + width)) -
      mean(echo.subarray(start - width, start)),
  );
  return (index * rangeM) / echo.length;
}

// The expected figures were read with KennethTM/sonarlight.
describe.each([
  [
    'sweden_dropoff_head.sl2',
    2912,
    {
      durationS: expect.closeTo(405, 0),
      startedAt: null,
      minDepthM: 0.736,
      maxDepthM: 7.765,
      ...matchBounds([59.127598, 59.128999, 12.377002, 12.379552]),
    },
  ],
  [
    'denmark_head.sl3',
    604,
    {
      durationS: expect.closeTo(25, 0),
      minTempC: null,
      minDepthM: 4.029,
      maxDepthM: 4.127,
      ...matchBounds([55.772967, 55.773225, 12.347339, 12.347744]),
    },
  ],
  [
    'shallow_three_channels.sl2',
    325,
    {
      durationS: expect.closeTo(87, -0.3),
      startedAt: null,
      minDepthM: 0.707,
      maxDepthM: 1.41,
      ...matchBounds([53.235148, 53.235315, 39.95905, 39.959221]),
    },
  ],
  [
    'southern_stationary.sl3',
    113,
    {
      minDepthM: 10.848,
      maxDepthM: 11.194,
      ...matchBounds([-42.88592, -42.88592, 147.33755, 147.33755], 4),
    },
  ],
])('%s', (name, frameCount, expected) => {
  test('gives the figures of an independent reader', async () => {
    expect(
      summarizeFile(await parseRecording(`lowrance/${name}`)),
    ).toMatchObject({
      ...expected,
      echoFrameCount: frameCount,
      soundingCount: frameCount,
      skippedRowCount: 0,
    });
  });

  test('has its bottom echo at the reported depth', async () => {
    const {tracks} = await parseRecording(`lowrance/${name}`);
    const errorsM = (await listFrames(tracks[0]))
      .filter((_, index) => index % 10 === 0)
      .map(frame => Math.abs(findBottomM(frame) - frame.depthM));
    expect(quantile(errorsM, 0.75)).toBeLessThan(0.15);
  });
});

test.each([
  [
    'importCases/rangefinder_default_max.tlog',
    {soundingCount: 2, minDepthM: 5, maxDepthM: 6.5},
  ],
  ['importCases/mission.waypoints', {routeCount: 1}],
  ['importCases/spots.kmz', {spotCount: 1}],
])('%s is imported', async (relativePath, expected) => {
  expect(summarizeFile(await parseRecording(relativePath))).toMatchObject(
    expected,
  );
});

test.each([
  ['Lctns_Instinct.fit', 'garminFit'],
  ['humminbird.hwr', 'humminbirdHwr'],
  ['lowrance-v2.usr', 'lowranceUsr'],
])('%s is recognised without its name', async (name, format) => {
  const bytes = fs.readFileSync(getRecordingPath(`unsupported/${name}`));
  expect(await getRefusal(parseNamedFiles({bytes}))).toEqual({
    reason: 'foreignFormat',
    format,
  });
});
