import {readFileSync} from 'node:fs';

import {parseLocalFile} from '../../dev/adapters/parseLocalFile';
import {summarizeFile} from '../../dev/tools/summarizeFile';
import {readTlog} from '../../protocols/mavlink/TlogDecoder';
import {summarizeNmeaLog} from '../../dev/tools/logs/summarizeLog';
import {Sounder} from '../../protocols/mavlink/Sounder';
import {GATEWAY_TCP_ENDPOINT} from '../../protocols/nmea/endpoints';
import {NmeaSession} from '../../protocols/nmea/NmeaSession';
import {getRecordingPath} from './getRecordingPath';

const getCasePath = name => getRecordingPath(`importCases/${name}`);
const parseCase = name => parseLocalFile(getCasePath(name));
const createTracks = depthsM => [
  {soundings: {depthM: Float32Array.from(depthsM)}, transducerOffsetM: 0},
];

test.each([
  [
    'humminbird_depth_cm.gpx',
    {spots: [{depthM: 2.5}], tracks: createTracks([1.8, 4.2, 11.5])},
  ],
  ['deeper_zero_temperature.csv', {tracks: [{minTempC: 14.5}]}],
  ['out_of_range_depth.nmea', {tracks: createTracks([8.2, 8.4])}],
  ['rangefinder_default_max.tlog', {tracks: createTracks([5, 6.5])}],
  ['two_gps_talkers.nmea', {tracks: [{soundings: {count: 31}}], skipped: []}],
  [
    'named_spots.csv',
    {
      spots: [
        {name: 'Gravel bar', depthM: 2.5},
        {name: 'Reed edge', depthM: null},
        {name: 'Deep hole', depthM: 6},
      ],
      tracks: [],
    },
  ],
  [
    'address_only_placemark.kml',
    {spots: [{name: 'Gravel bar'}], skipped: [{names: ['North slipway']}]},
  ],
  ['koggerapp_export.csv', {tracks: createTracks([2.25, 3.25, 4.25])}],
  ['sonartrx_elevation.csv', {tracks: createTracks([1.8, 2.4, 3.1])}],
  ['dbs_only.nmea', {tracks: createTracks([2, 3, 4])}],
  ['spots.kmz', {spots: [expect.anything()]}],
  [
    'mission.waypoints',
    {routes: [{points: [{lat: 52.1001}, {lat: 52.1002}, {lat: 52.1003}]}]},
  ],
])('%s gives its records', async (name, expected) => {
  expect(await parseCase(name)).toMatchObject(expected);
});

test.each([
  ['two_gps_talkers.nmea', '2024-05-03T08:15:02Z', 20],
  ['midnight_sparse_rmc.nmea', '2024-05-03T23:59:58Z', 5],
  ['excel_serial_time.csv', '2024-05-03T08:15:00', 20],
  ['koggerapp_export.csv', '2024-05-03T08:05:01Z', 2],
])('%s runs from %s for %d s', async (name, start, durationS) => {
  expect(summarizeFile(await parseCase(name))).toMatchObject({
    startedAt: new Date(start).toISOString(),
    durationS,
  });
});

test('a table with written times is refused for its missing header', async () => {
  await expect(parseCase('headerless_lon_lat_time.csv')).rejects.toMatchObject({
    refusal: {reason: 'missingHeader'},
  });
});

test('inspect-log leaves out an impossible depth', () => {
  const bytes = readFileSync(getCasePath('out_of_range_depth.nmea'));
  expect(summarizeNmeaLog(bytes)).toMatchObject({
    depthCount: 3,
    minDepthM: 8.2,
    maxDepthM: 8.4,
  });
});

test.each([
  ['out_of_range_depth.nmea', [8.2, null, 8.4]],
  ['dbs_only.nmea', [2, 3, 4]],
])('%s gives the depths %j on a live link', async (name, expectedDepthsM) => {
  const bytes = readFileSync(getCasePath(name));
  const depthsM = [];
  const session = new NmeaSession({
    options: {endpoint: GATEWAY_TCP_ENDPOINT},
    emitFrame: frame => depthsM.push(frame.depthM),
    emitStatus: () => {},
  });
  const handshake = session.start();
  session.receive(bytes);
  const {reportedTransducerOffsetM} = await handshake;
  session.receive(bytes);

  expect(depthsM).toEqual(expectedDepthsM);
  expect(reportedTransducerOffsetM).toBeUndefined();
});

test("a live link reports that the boat's depth limit hides readings", () => {
  const sounder = new Sounder();
  for (const {message} of readTlog(
    readFileSync(getCasePath('rangefinder_default_max.tlog')),
  )) {
    sounder.extractSounding(message);
  }
  expect(sounder.exceededLimitM.get()).toBe(7);
});
