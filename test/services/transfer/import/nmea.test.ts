import {formatSentence} from '../../../../protocols/nmea/sentence';
import {listRows, parseContent} from '../support';

function formatFix(time, minutes, date = '150324') {
  return [
    `GPGGA,${time},52${minutes},N,01300.0000,E,1,08,1.0,30,M,,M,,`,
    `GPRMC,${time},A,52${minutes},N,01300.0000,E,1.0,0.0,${date},,,A`,
  ];
}

function formatDepth(depthM) {
  return [`SDDBT,,f,${depthM},M,,F`, `SDDPT,${depthM},0.3`];
}

async function parseLog(...groups) {
  return parseContent(groups.flat().map(formatSentence).join(''));
}

test('a reading sent as DBT and DPT gives one sounding at the last fix', async () => {
  const {tracks} = await parseLog(
    formatFix('100000', '06.0000'),
    ['YXMTW,11.5,C'],
    formatDepth(2.5),
  );
  expect(listRows(tracks[0])).toEqual([[52.1, 13, 2.5]]);
  expect(tracks[0].soundings.tempC[0]).toBe(11.5);
  expect(tracks[0].startedAt).toBe('2024-03-15T10:00:00.000Z');
});

test('the transducer offset goes to the scan and not into the depths', async () => {
  const {tracks} = await parseLog(
    formatFix('100000', '06.0000'),
    formatDepth(2.5),
  );
  expect(tracks[0]).toMatchObject({transducerOffsetM: 0.3, maxDepthM: 2.5});
});

test('further readings are spread up to the next fix, also across midnight', async () => {
  const {tracks} = await parseLog(
    formatFix('235959', '06.0000'),
    formatDepth(2),
    formatDepth(3),
    formatFix('000000', '06.0012', '160324'),
    formatDepth(4),
  );
  expect(listRows(tracks[0])).toEqual([
    [52.1, 13, 2],
    [52.10001, 13, 3],
    [52.10002, 13, 4],
  ]);
  expect([...tracks[0].soundings.timeMs]).toEqual([0, 500, 1000]);
});

test('readings after the fix is lost never reuse the old position', async () => {
  const {tracks, skipped} = await parseLog(
    formatFix('100000', '06.0000'),
    formatDepth(2),
    ['GPRMC,100001,V,,,,,,,150324,,,N'],
    formatDepth(3),
  );
  expect(listRows(tracks[0])).toEqual([[52.1, 13, 2]]);
  expect(skipped).toMatchObject([{reason: 'noPosition', count: 1}]);
});

test('a sentence with a wrong checksum is reported', async () => {
  const log = [...formatFix('100000', '06.0000'), ...formatDepth(2)]
    .map(formatSentence)
    .join('');
  const {skipped} = await parseContent(`${log}$SDDPT,9.9,0.0*00\r\n`);
  expect(skipped).toMatchObject([{reason: 'invalidSentence', count: 1}]);
});

test('an implausible transducer offset is ignored', async () => {
  const {tracks} = await parseLog(formatFix('100000', '06.0000'), [
    'SDDPT,2.5,99.0',
  ]);
  expect(tracks[0].transducerOffsetM).toBe(0);
});

test('an impossible temperature is imported as missing', async () => {
  const {tracks} = await parseLog(
    formatFix('100000', '06.0000'),
    ['YXMTW,9999,C'],
    formatDepth(2.5),
  );
  expect(tracks[0].soundings.tempC[0]).toBeNaN();
});
