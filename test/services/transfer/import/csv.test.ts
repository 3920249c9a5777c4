import {summarizeFile} from '../../../../dev/tools/summarizeFile';
import {getRefusal, listRows, parseContent} from '../support';

const CLEAN = 'lat,lon,depth\n52.1,-1.5,2.5\n52.2,-1.6,3.25\n';
const CLEAN_ROWS = [
  [52.1, -1.5, 2.5],
  [52.2, -1.6, 3.25],
];
const EPOCH_MS = 1_700_000_000_000;

async function parseRows(text) {
  return listRows((await parseContent(text)).tracks[0]);
}

describe('a file as users save it', () => {
  test.each([
    ['the clean form', CLEAN],
    [
      'semicolons and decimal commas',
      CLEAN.replace(/,/g, ';').replace(/\./g, ','),
    ],
    [
      'quoted decimal commas',
      'lat,lon,depth\n"52,1","-1,5","2,5"\n"52,2","-1,6","3,25"',
    ],
    [
      'quoted cells after spaces',
      '"lat", "lon", "depth"\n"52.1", "-1.5", "2.5"\n"52.2", "-1.6", "3.25"',
    ],
    [
      'stray quotes in a notes column',
      'lat,lon,depth,note\n52.1,-1.5,2.5,"big" fish\n52.2,-1.6,3.25,"ok"\n',
    ],
    ['a title that starts with a quote', `"Heron" lake\n${CLEAN}`],
    ['a commented header', `# ${CLEAN.replace(/,/g, ' ')}`],
    [
      'hemisphere columns',
      'lat,N/S,lon,E/W,depth\n52.1,N,1.5,W,2.5\n52.2,N,1.6,W,3.25',
    ],
    ['tabs', CLEAN.replace(/,/g, '\t')],
    ['aligned spaces', CLEAN.replace(/,/g, '   ')],
    ['spaces after the commas', CLEAN.replace(/,/g, ', ')],
    ['a byte order mark', `\uFEFF${CLEAN}`],
    ['CRLF', CLEAN.replace(/\n/g, '\r\n')],
    ['CR', CLEAN.replace(/\n/g, '\r')],
    ['title rows', `Survey; 3 May, 2024\nExported by "Plotter\n\n${CLEAN}`],
    ['empty rows', CLEAN.replace(/\n/g, '\n\n,,\n  \n')],
    ['a rule under the header', CLEAN.replace('\n', '\n---,---,-\n')],
    ['comment rows', `${CLEAN}# end of survey\n`],
    ['upper-case headers', CLEAN.toUpperCase()],
    ['trailing separators', CLEAN.replace(/\n/g, ',\n')],
    [
      'another column order',
      'Depth,Note,longtitude,Latitude\n2.5,"a,\nb",-1.5,52.1\n3.25,c,-1.6,52.2',
    ],
    ['x, y and negative z', 'x,y,z\n-1.5,52.1,-2.5\n-1.6,52.2,-3.25'],
    ['German headers', 'Breite;Länge;Tiefe [m]\n52,1;-1,5;2,5\n52,2;-1,6;3,25'],
    [
      'feet in the header',
      'lat,lon,Water Depth (ft)\n52.1,-1.5,8.202\n52.2,-1.6,10.663',
    ],
    [
      'feet in a units row',
      'lat,lon,depth\ndeg,deg,ft\n52.1,-1.5,8.202\n52.2,-1.6,10.663',
    ],
    [
      'units in the cells',
      'lat,lon,depth\n52.1,-1.5,2.5 m\n52.2,-1.6,10.663ft',
    ],
    [
      'grouped millimetres',
      'lat;lon;depth_mm\n52,1;-1,5;2.500\n52,2;-1,6;3.250',
    ],
    ['exponents', 'lat,lon,depth\n5.21E+01,-1.5,25e-1\n52.2,-1.6,3.25'],
    [
      'degrees and minutes',
      "lat,lon,depth\n52° 6' N,1° 30' W,2.5\nN52.2,1.6°W,3.25",
    ],
  ])('reads %s', async (_, text) => {
    const file = await parseContent(text);
    expect(listRows(file.tracks[0])).toEqual(CLEAN_ROWS);
    expect(file.skipped).toEqual([]);
  });

  test('reads numbers from a file whose header is not UTF-8', async () => {
    const text = 'lat,lon,depth,temp °C\n52.1,-1.5,2.5,9\n52.2,-1.6,3.25,9';
    expect(await parseRows(Buffer.from(text, 'latin1'))).toEqual(CLEAN_ROWS);
  });

  test('keeps line numbers across read boundaries', async () => {
    const rows = '52.1,-1.5,2.5\r\n'.repeat(20_000);
    const file = await parseContent(
      `lat,lon,depth\r\n${rows}52.1,-1.5,deep\r\n`,
    );
    expect(file.tracks[0].soundings.count).toBe(20_000);
    expect(file.skipped).toMatchObject([{count: 1, lines: [20_002]}]);
  });

  test.each([
    ['depth', true],
    ['depth_m', false],
  ])(
    'reports whether the header %s leaves the unit open',
    async (header, expected) => {
      const file = await parseContent(CLEAN.replace('depth', header));
      expect(file.tracks[0].isDepthUnitAssumed).toBe(expected);
    },
  );
});

describe('a Deeper export', () => {
  const rows = [
    ['52.1,13.1,2', 0],
    ['0.0,0.0,3', 1000],
    [',,4', 3000],
    ['52.1004,13.1008,5', 4000],
    ['0,0,6', 5000],
  ];

  test.each([
    ['temperature, time', ([start, ms]) => `${start},12.5,${EPOCH_MS + ms}`],
    ['time, temperature', ([start, ms]) => `${start},${EPOCH_MS + ms},12.5`],
  ])('interpolates rows between two fixes, with %s', async (_, formatRow) => {
    const [track] = (await parseContent(rows.map(formatRow).join('\n'))).tracks;
    expect(listRows(track)).toEqual([
      [52.1, 13.1, 2],
      [52.1001, 13.1002, 3],
      [52.1003, 13.1006, 4],
      [52.1004, 13.1008, 5],
    ]);
    expect(track.soundings.tempC[0]).toBe(12.5);
    expect([...track.soundings.timeMs]).toEqual([0, 1000, 3000, 4000]);
    expect(track.startedAt).toBe(new Date(EPOCH_MS).toISOString());
  });

  test('counts own fixes, interpolated rows and skipped rows apart', async () => {
    const text = rows
      .map(([start, ms]) => `${start},${EPOCH_MS + ms}`)
      .join('\n');
    expect(summarizeFile(await parseContent(text))).toMatchObject({
      spotCount: 0,
      routeCount: 0,
      soundingCount: 2,
      interpolatedCount: 2,
      skippedRowCount: 1,
      minDepthM: 2,
      maxDepthM: 5,
    });
  });
});

describe('rows without a fix', () => {
  test('are skipped when the fixes are over 30 s apart', async () => {
    const text = 'lat,lon,depth,time_s\n52.1,13,2,0\n,,3,10\n52.2,13,4,31';
    expect((await parseContent(text)).skipped).toMatchObject([
      {reason: 'noPosition', count: 1},
    ]);
  });

  test('are skipped when the file has no times', async () => {
    expect(
      await parseRows('lat,lon,depth\n52.1,13,2\n0,0,3\n52.2,13,4'),
    ).toHaveLength(2);
  });

  test('use the fix of a row that has no depth', async () => {
    const text = 'lat,lon,depth,time_s\n52.1,13,0,0\n,,3,1\n52.2,13,,2';
    expect(await parseRows(text)).toEqual([[52.15, 13, 3]]);
  });

  test('use separate date and time columns', async () => {
    const text =
      'date,time,lat,lon,depth\n14.03.2024,23:59:59,52.1,13,2\n15.03.2024,00:00:00,,,3\n15.03.2024,00:00:01,52.2,13,4';
    expect((await parseRows(text))[1]).toEqual([52.15, 13, 3]);
  });
});

describe('skipped rows', () => {
  test.each([
    ['unreadableValue', '52.1,-1.5,deep'],
    ['unreadableValue', '#REF!,-1.5,2'],
    ['extraCells', '52,1,-1,5,2,5'],
    ['positionOutOfRange', '95,-1.5,2'],
    ['noDepth', '52.1,-1.5,0'],
    ['depthOutOfRange', '52.1,-1.5,-9999'],
    ['oppositeSign', '52.1,-1.5,-1'],
  ])('are reported as %s for %s', async (reason, row) => {
    const file = await parseContent(
      `${CLEAN}${'52.3,-1.7,4\n'.repeat(10)}${row}`,
    );
    expect(file.skipped).toMatchObject([{reason, count: 1}]);
    expect(file.tracks[0].soundings.count).toBe(12);
  });
});

describe('an ambiguous or unusable file', () => {
  test.each([
    ['52.1,13.1,2.5\n', {reason: 'missingHeader'}],
    [
      'lat,lon,height\n52.1,13.1,2.5',
      {reason: 'missingColumn', column: 'depth'},
    ],
    [
      'lat,lon,depth,Depth\n52.1,13.1,2,3',
      {reason: 'duplicateColumn', first: 'depth', second: 'Depth'},
    ],
    [
      'lat,lon,depth (yd)\n52.1,13.1,2',
      {reason: 'unknownDepthUnit', header: 'depth (yd)'},
    ],
    [
      'x (m),y (m),z\n10,20,2',
      {reason: 'projectedCoordinates', header: 'y (m)'},
    ],
    [
      'lat,lon,z\n52.1,13.1,2\n52.2,13.1,-2',
      {reason: 'mixedDepthSigns', positiveCount: 1, negativeCount: 1},
    ],
    [
      'lat,lon,depth\n52,1,13,1,2,5',
      {reason: 'nothingFound', skipped: {reason: 'extraCells', lines: [2]}},
    ],
    [
      'x,y,z\n363000,5800000,2',
      {reason: 'nothingFound', skipped: {reason: 'positionOutOfRange'}},
    ],
    [
      'lat,lon,depth\n52.1,13,2\n52.1,"13,2\n52.1,13,2',
      {reason: 'unclosedQuote', line: 3},
    ],
    ['lat,lon,depth\n', {reason: 'nothingFound', skipped: null}],
    [
      'caught_at,species,spot,lat,lon,depth_m\n,Carp,Dam,48,9,2',
      {reason: 'catchLog'},
    ],
    ['Dear diary', {reason: 'unknownFormat'}],
    [' \n', {reason: 'emptyFile'}],
    ['PK\x03\x04', {reason: 'damagedArchive'}],
    ['LEADLINE-BACKUP 1 2\n{}', {reason: 'backupFile'}],
  ])('%j is refused with its cause', async (text, expected) => {
    expect(await getRefusal(parseContent(text))).toMatchObject(expected);
  });

  test('UTF-16 is refused with its cause', async () => {
    const bytes = Buffer.from(`\uFEFF${CLEAN}`, 'utf16le');
    expect(await getRefusal(parseContent(bytes))).toEqual({reason: 'notUtf8'});
  });
});

describe('a file that is sorted by depth instead of time', () => {
  const text = ['lat,lon,depth,time']
    .concat(
      [7200, 0, 3600, 60, 9000, 30].map(
        (timeS, index) => `52.1,13,${index + 1},${EPOCH_MS + timeS * 1000}`,
      ),
    )
    .join('\n');

  test('gets evenly spaced times', async () => {
    const {soundings} = (await parseContent(text)).tracks[0];
    expect([...soundings.timeMs]).toEqual([0, 100, 200, 300, 400, 500]);
  });

  test('starts at its earliest time', async () => {
    const {startedAt} = (await parseContent(text)).tracks[0];
    expect(startedAt).toBe(new Date(EPOCH_MS).toISOString());
  });
});
