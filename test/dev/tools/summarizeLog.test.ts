import {strToU8} from 'fflate';

import {
  summarizeMavlinkLog,
  summarizeNmeaLog,
} from '../../../dev/tools/logs/summarizeLog';
import {MavlinkEncoder} from '../../../protocols/mavlink/codec';

const encoder = new MavlinkEncoder({systemId: 1, componentId: 1});
// A timestamp can contain the bytes that start a frame.
const TIMESTAMP = [0, 6, 0xfd, 0xfe, 0xfd, 0, 0xfe, 0xfd];
const createRecord = message => [...TIMESTAMP, ...encoder.encode(message)];
const createDepthRecord = distance =>
  createRecord({name: 'WATER_DEPTH', healthy: 1, distance});

test('an NMEA log counts unknown sentences as valid and depths without offsets', () => {
  const lines = [
    '$GPGSV,1,1,0',
    '$SDDBT,,f,2.5,M,,F',
    '$SDDPT,3.5,0.5',
    '$SDDPT,,',
    '$SDDPT,9*00',
    '$GPGLL,5310.8,N,00525.7,E',
  ];
  expect(summarizeNmeaLog(strToU8(lines.join('\r\n')))).toEqual({
    messageCount: 5,
    invalidMessageCount: 1,
    depthCount: 3,
    minDepthM: 2.5,
    maxDepthM: 3.5,
    fixCount: 1,
  });
});

test('a telemetry log counts positions only with a fix', () => {
  const position = createRecord({
    name: 'GLOBAL_POSITION_INT',
    lat: 523_380_000,
    lon: 129_950_000,
  });
  const log = [
    ...position,
    ...createRecord({name: 'GPS_RAW_INT', fixType: 3}),
    ...position,
  ];
  expect(summarizeMavlinkLog(Uint8Array.from(log))).toMatchObject({
    messageCount: 3,
    invalidMessageCount: 0,
    fixCount: 1,
    minDepthM: null,
  });
});

test.each([
  ['length', 9],
  ['payload', 20],
])('only the record with a damaged %s is skipped', (_, damagedIndex) => {
  const damagedRecord = createDepthRecord(9);
  damagedRecord[damagedIndex] ^= 0x40;
  const log = [
    ...createDepthRecord(1.1),
    ...damagedRecord,
    ...createDepthRecord(2.2),
  ];
  expect(summarizeMavlinkLog(Uint8Array.from(log))).toMatchObject({
    messageCount: 2,
    invalidMessageCount: 1,
    minDepthM: 1.1,
    maxDepthM: 2.2,
  });
});
