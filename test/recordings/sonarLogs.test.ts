import fs from 'node:fs';

import {greatest, mean, range} from 'd3-array';

import {parseLocalFile} from '../../dev/adapters/parseLocalFile';
import {summarizeFile} from '../../dev/tools/summarizeFile';
import {
  listFrames,
  parseNamedFiles,
} from '../services/transfer/import/logSupport';
import {getRefusal} from '../services/transfer/support';
import {getRecordingPath} from './getRecordingPath';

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

/** Aligns the echoes at their reported depths, and returns how far from it their mean rises most steeply. */
function findBottomOffsetM(frames) {
  const getMeanIntensity = offsetM =>
    mean(
      frames,
      ({echo, rangeM, depthM}) =>
        echo[Math.floor(((depthM + offsetM) * echo.length) / rangeM)],
    );
  return greatest(
    range(-0.5, 0.5, 0.02),
    offsetM =>
      getMeanIntensity(offsetM + 0.05) - getMeanIntensity(offsetM - 0.05),
  );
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
    const offsetM = findBottomOffsetM(await listFrames(tracks[0]));
    expect(Math.abs(offsetM)).toBeLessThan(0.15);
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
