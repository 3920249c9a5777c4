import {formatSentence} from '../../../../protocols/nmea/sentence';
import {summarizeTracks} from '../../../../services/transfer/import/summarizeTracks';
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

test("the preview's depths include the transducer offset", async () => {
  const {tracks} = await parseLog(
    formatFix('100000', '06.0000'),
    formatDepth(2.5),
  );
  expect(summarizeTracks(tracks, 'm').maxDepthM).toBe(2.8);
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

describe("a log's time", () => {
  const formatUndatedFix = (time, minutes) =>
    formatFix(time, minutes).slice(0, 1);

  test.each([
    ['lags', 'IIRMC,095958,A,5205.9990,N,01300.0000,E,1.0,0.0,,,,A'],
    ['has no fix', 'IIRMC,,V,,,,,,,,,,N'],
    ['has no time', 'IIGLL,5205.9990,N,01300.0000,E'],
  ])('ignores a second talker that %s', async (_, sentence) => {
    const {tracks} = await parseLog(
      formatFix('100000', '06.0000'),
      formatDepth(2),
      [sentence],
      formatDepth(3),
      formatFix('100002', '06.0012'),
      formatDepth(4),
    );
    expect([...tracks[0].soundings.timeMs]).toEqual([0, 1000, 2000]);
  });

  test('is dated by a sentence after midnight', async () => {
    const {tracks} = await parseLog(
      formatUndatedFix('235958', '06.0000'),
      formatDepth(2),
      formatUndatedFix('000000', '06.0006'),
      formatDepth(3),
      formatFix('000001', '06.0012', '160324'),
      formatDepth(4),
    );
    expect(tracks[0]).toMatchObject({
      startedAt: '2024-03-15T23:59:58.000Z',
      durationMs: 3000,
    });
  });

  test('is not dated by a receiver without a fix', async () => {
    const {tracks} = await parseLog(
      ['GPRMC,000003,V,,,,,,,060180,,,N'],
      formatDepth(2),
      formatFix('100000', '06.0000'),
      formatDepth(3),
    );
    expect(tracks[0].startedAt).toBe('2024-03-15T10:00:00.000Z');
  });

  test('has no date without RMC', async () => {
    const {tracks} = await parseLog(
      formatUndatedFix('100000', '06.0000'),
      formatDepth(2),
    );
    expect(tracks[0].startedAt).toBeNull();
  });
});

describe('a depth below the surface', () => {
  const DBS = 'SDDBS,,f,2.75,M,,F';

  test('is imported without an offset', async () => {
    const {tracks} = await parseLog(formatFix('100000', '06.0000'), [
      DBS,
      'SDDPT,,0.3',
    ]);
    expect(tracks[0]).toMatchObject({maxDepthM: 2.75, transducerOffsetM: 0});
  });

  test('gives way to the depth below the transducer', async () => {
    const {tracks} = await parseLog(
      formatFix('100000', '06.0000'),
      [DBS, ...formatDepth(2.5)],
      formatFix('100001', '06.0000'),
      [DBS, ...formatDepth(2.5)],
    );
    expect([...tracks[0].soundings.depthM]).toEqual([2.5, 2.5]);
  });
});
