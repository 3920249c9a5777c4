import {strFromU8, strToU8, zipSync} from 'fflate';

import {createPings} from '../../../../dev/logWriters/createPings';
import {writeDeeperScan} from '../../../../dev/logWriters/writeDeeperScan';
import {getRefusal} from '../support';
import {getMaxBottomErrorM, parseLog, parseNamedFiles} from './logSupport';

const PINGS = createPings(60);
const SCAN = writeDeeperScan(PINGS);

function parseWithEchoRows(editRows) {
  const rows = editRows(strFromU8(SCAN['sonar.csv']).split('\r\n'));
  return parseLog(zipSync({...SCAN, 'sonar.csv': strToU8(rows.join('\n'))}));
}

test.each([
  {samplesPerMetre: 96, maxIntensity: 4096},
  {samplesPerMetre: 101, maxIntensity: 1600},
  {samplesPerMetre: 577, maxIntensity: 4096},
])('the bottom of each echo is at its depth with %j', async scale => {
  const {frames} = await parseLog(zipSync(writeDeeperScan(PINGS, scale)));
  expect(getMaxBottomErrorM(frames)).toBeLessThan(0.03);
});

test('a ping between two fixes gets its position by time', async () => {
  const {frames} = await parseLog(zipSync(SCAN));
  expect(frames[15].lat).toBeCloseTo(PINGS[15].position.lat, 8);
});

test('echoes join their depths by time', async () => {
  const {frames} = await parseWithEchoRows(rows => rows.slice(20));
  expect(getMaxBottomErrorM(frames.slice(20))).toBeLessThan(0.03);
});

test('a depth without an echo is kept', async () => {
  const {frames} = await parseWithEchoRows(rows => rows.slice(20, 30));
  expect(frames).toHaveLength(60);
});

test('an echo without a depth is listed', async () => {
  const {skipped} = await parseWithEchoRows(rows => [
    '1914724100000,1,2',
    ...rows,
  ]);
  expect(skipped).toMatchObject([{reason: 'noDepth', count: 1}]);
});

test('a value above the full scale saturates', async () => {
  const {frames} = await parseWithEchoRows(rows =>
    rows.map(row => row.replace(/,\d+/, ',70000')),
  );
  expect(frames[0].echo[0]).toBe(255);
});

test('a scan without GPS keeps its echoes', async () => {
  const pings = PINGS.map(ping => ({...ping, position: null}));
  const {frames} = await parseLog(zipSync(writeDeeperScan(pings)));
  expect(frames).toHaveLength(60);
  expect(getMaxBottomErrorM(frames)).toBeLessThan(0.03);
});

test.each([
  ['picked together', SCAN],
  [
    'in a directory, in another letter case',
    {
      'a.zip': zipSync({
        'Scan/SONAR.CSV': SCAN['sonar.csv'],
        'Scan/Bathymetry.csv': SCAN['bathymetry.csv'],
      }),
    },
  ],
])('the two files are one scan when %s', async (_, files) => {
  expect(await parseNamedFiles(files)).toMatchObject({
    tracks: [{echoLog: {frameCount: 60}}],
    refusedFiles: [],
  });
});

test('sonar.csv alone is refused with that cause', async () => {
  expect(await getRefusal(parseLog(SCAN['sonar.csv']))).toEqual({
    reason: 'echoesAlone',
  });
});
