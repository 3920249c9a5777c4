import {range} from 'd3-array';

import {getRefusal, parseContent, summarizeContent} from '../support';

const UTC_START = '2024-06-14T05:30:00.000Z';
const LOCAL_START = new Date(2024, 5, 14, 5, 30).toISOString();

/** Soundings about a metre apart, each followed by one of `cells`. */
function createCsv(headers, cells) {
  const rows = cells.map((text, index) => `${48 + index / 1e5},9,2,${text}`);
  return [`lat,lon,depth_m,${headers}`, ...rows].join('\n');
}

describe('times', () => {
  test.each([
    [
      'a serial date',
      'time',
      ['45457.22916667', '45457.22928241'],
      LOCAL_START,
    ],
    [
      'a serial date in two columns',
      'date,time',
      ['45457,0.22916667', '45457,0.22928241'],
      LOCAL_START,
    ],
    [
      'a UTC header',
      'GNSS UTC Date,GNSS UTC Time',
      ['2024-6-14,5:30:0', '2024-6-14,5:30:10'],
      UTC_START,
    ],
    [
      'digits without separators',
      'date,utc',
      ['20240614,053000', '20240614,053010'],
      UTC_START,
    ],
    [
      'Unix time beside a time of day',
      'time,timestamp',
      ['07:30:00,1718343000', '07:30:10,1718343010'],
      UTC_START,
    ],
    [
      'a zoned time beside a local one',
      'datetime,timestamp',
      [
        '2024-06-14 17:45,2024-06-14T05:30:00Z',
        '2024-06-14 17:45,2024-06-14T05:30:10Z',
      ],
      UTC_START,
    ],
    [
      'a filled column beside an empty one',
      'time,utc',
      [',2024-06-14 05:30:00', ',2024-06-14 05:30:10'],
      UTC_START,
    ],
    [
      'a first row without a time',
      'time',
      ['', '1718343000', '1718343010'],
      UTC_START,
    ],
    [
      'a row without a time between two',
      'time',
      ['1718343000', '', '1718343010'],
      UTC_START,
    ],
    [
      'a date that starts in a later row',
      'date,utc',
      [',05:30:00', '2024-06-14,05:30:10'],
      UTC_START,
    ],
    ['seconds since midnight', 'time', ['45457.5', '45467.5'], null],
    ['times of day across midnight', 'time', ['23:59:55', '00:00:05'], null],
  ])('are read from %s', async (_, headers, cells, startedAt) => {
    expect(await summarizeContent(createCsv(headers, cells))).toMatchObject({
      startedAt,
      durationS: 10,
    });
  });

  test('are absent without a time column', async () => {
    expect(await summarizeContent(createCsv('x1', ['', '']))).toMatchObject({
      startedAt: null,
      durationS: null,
    });
  });
});

describe('temperatures', () => {
  test.each([
    ['omit a 0 among warm readings', [0, 17.5, 0, 18], 17.5],
    ['are absent when all are 0', [0, 0], null],
    ['keep a 0 under ice', [0.25, 0, 0.5], 0],
    ['are absent when they can be °F', [41, 44.5, 47], null],
    ['omit what water cannot have', [-15, 58, 12], 12],
  ])('%s', async (_, cells, minTempC) => {
    expect(await summarizeContent(createCsv('temp', cells))).toMatchObject({
      minTempC,
    });
  });
});

describe('depths', () => {
  test("come from KoggerApp's bottom track before its rangefinder", async () => {
    const text = 'Rangefinder,Beam distance,Latitude,Longitude\n3.1,3.5,48,9';
    expect(await summarizeContent(text)).toMatchObject({maxDepthM: 3.5});
  });

  test('come from negative bottom elevations', async () => {
    const text = 'Longitude,Latitude,ElevationBottom\n9,48,-3.5';
    expect(await summarizeContent(text)).toMatchObject({maxDepthM: 3.5});
  });

  test('come from z before a bottom elevation', async () => {
    const text = 'x,y,z,Bed elevation\n9,48,3.5,412.5';
    expect(await summarizeContent(text)).toMatchObject({maxDepthM: 3.5});
  });

  test('do not come from positive bottom elevations', async () => {
    const text = 'Longitude,Latitude,Bottom elevation (m)\n9,48,412.5';
    expect(await getRefusal(parseContent(text))).toEqual({
      reason: 'positiveElevations',
    });
  });
});

test("a table without a header is not Deeper's with a written time", async () => {
  const text = '9.1,48.1,2.5,2024-06-14T05:30:00Z';
  expect(await getRefusal(parseContent(text))).toEqual({
    reason: 'missingHeader',
  });
});

test("a table without a header is Deeper's with Unix seconds", async () => {
  expect(await summarizeContent('48.1,9.1,2.5,1718343000')).toMatchObject({
    south: 48.1,
    startedAt: '2024-06-14T05:30:00.000Z',
  });
});

describe('a table with names', () => {
  function createNamedCsv(getName, stepDeg) {
    const rows = range(6).map(
      index => `${getName(index)},${48 + index * stepDeg},9,2`,
    );
    return ['name,lat,lon,depth_m', ...rows].join('\n');
  }

  test('gives spots', async () => {
    const text =
      'Name,Lat,Lon,Depth (m),Notes\n#1 Plateau,48.1,9.1,1.5,Two rods\nLilies,48.2,9.2,,';
    expect((await parseContent(text)).spots).toMatchObject([
      {name: '#1 Plateau', lat: 48.1, lon: 9.1, depthM: 1.5, notes: 'Two rods'},
      {name: 'Lilies', depthM: null},
    ]);
  });

  test('needs no depth column', async () => {
    expect(await summarizeContent('lat,lon,name\n48,9,Lilies')).toMatchObject({
      spotCount: 1,
    });
  });

  test('is refused when it is a track whose depth column is unknown', async () => {
    const text = createNamedCsv(() => 'Morning', 1e-5).replace(
      'depth_m',
      'dpt',
    );
    expect(await getRefusal(parseContent(text))).toEqual({
      reason: 'missingColumn',
      column: 'depth',
    });
  });

  test('is a title when a table with depths follows', async () => {
    const text = 'Name,Lat,Lon\nMill Pond,48,9\n\nlat,lon,depth\n48.1,9,2';
    expect(await summarizeContent(text)).toMatchObject({
      spotCount: 0,
      soundingCount: 1,
    });
  });

  test('lists a spot without a position', async () => {
    const {skipped} = await parseContent('name,lat,lon\nDam,,\nLilies,48,9');
    expect(skipped).toMatchObject([
      {reason: 'spotWithoutPosition', names: ['Dam']},
    ]);
  });

  test('is refused when a name is not UTF-8', async () => {
    const bytes = Buffer.from('name,lat,lon\nBrücke,48,9', 'latin1');
    expect(await getRefusal(parseContent(bytes))).toEqual({reason: 'notUtf8'});
  });

  test('gives spots for serial numbers that lie far apart', async () => {
    const text = createNamedCsv(index => `WPT00${index}`, 1e-3);
    expect(await summarizeContent(text)).toMatchObject({spotCount: 6});
  });

  test.each([
    ['serial numbers that lie close together', index => `P${index}`, 1e-5],
    ["a track's name in each row", () => 'Morning', 1e-3],
    ['hexadecimal IDs', index => `${'abcdef'[index]}3f9`, 1e-5],
    ['one remark', index => (index === 2 ? 'Snag' : ''), 1e-3],
  ])('gives soundings for %s', async (_, getName, stepDeg) => {
    expect(
      await summarizeContent(createNamedCsv(getName, stepDeg)),
    ).toMatchObject({spotCount: 0, soundingCount: 6});
  });
});

test.each([
  ['carriage returns', text => text.replace(/\n/g, '\r')],
  ['upper-case headers', text => text.toUpperCase()],
  ['spaces after the commas', text => text.replace(/,/g, ', ')],
])('our export keeps its scans apart with %s', async (_, rewrite) => {
  const text =
    'lat,lon,depth_m,temperature_c,hardness,time,scan\n48,9,2,,,,1\n49,9,3,,,,2\n49,9,4,,,,2\n';
  const {tracks} = await parseContent(rewrite(text));
  expect(tracks.map(track => track.soundings.count)).toEqual([1, 2]);
});
