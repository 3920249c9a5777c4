import {
  getOverallProgress,
  isNewerVersion,
  parseFirmwareInfo,
} from '../../models/firmware';

const RECORD = {
  model: 'BB-2',
  version: '1.4.2',
  notes: 'Fixes reconnect',
  sizeBytes: 524288,
  sha256: 'a'.repeat(64),
  url: 'https://127.0.0.1/bb2-1.4.2.bin',
};

it.each([
  ['1.10.0', '1.9.9', true],
  ['1.9.9', '1.10.0', false],
  ['1.4.0', '1.4', false],
  ['1.4.2', 'factory', true],
])('isNewerVersion(%s, %s) is %s', (available, installed, expected) => {
  expect(isNewerVersion(available, installed)).toBe(expected);
});

it('parses a record and converts its hash to lower case', () => {
  const json = JSON.stringify({...RECORD, sha256: 'A'.repeat(64)});
  expect(parseFirmwareInfo(json)).toEqual(RECORD);
});

it.each([
  {version: 'latest'},
  {sizeBytes: 0},
  {sizeBytes: 1.5},
  {sha256: '../other'},
  {url: undefined},
])('refuses a record with %j', fields => {
  expect(parseFirmwareInfo(JSON.stringify({...RECORD, ...fields}))).toBeNull();
});

it('refuses a body that is not JSON', () => {
  expect(parseFirmwareInfo('<html>')).toBeNull();
});

it('starts the progress of each stage where the previous one ends', () => {
  expect(getOverallProgress('transfer', 0)).toBeCloseTo(
    getOverallProgress('download', 1),
  );
  expect(getOverallProgress('verify', 0)).toBeCloseTo(
    getOverallProgress('transfer', 1),
  );
});
