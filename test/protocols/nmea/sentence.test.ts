import {strToU8} from 'fflate';

import {DepthDeduplicator} from '../../../protocols/nmea/DepthDeduplicator';
import {NmeaDecoder} from '../../../protocols/nmea/NmeaDecoder';
import {formatSentence, parseSentence} from '../../../protocols/nmea/sentence';

const parseBody = body => parseSentence(formatSentence(body));

describe('framing', () => {
  test("Deeper's start sentence has its documented checksum", () => {
    expect(formatSentence('DEEP230,1')).toBe('$DEEP230,1*38\r\n');
  });

  test.each([
    '$SDDBT,8.1,f,2.4,M,1.3,F*0C',
    '$SDDBT,8.1,f,2.4,M,1.3,F*0',
    'SDDBT,8.1,f',
    '$SDDPT,2\u00004',
  ])('%j is invalid', line => {
    expect(parseSentence(line)).toEqual({type: 'invalid'});
  });

  test.each(['GPGSV,3,3,10', 'PGRMC,1,A,5310.8,N,00525.7,E'])(
    '%s is unknown',
    body => {
      expect(parseBody(body)).toEqual({type: 'unknown'});
    },
  );

  test("a logger's timestamp is skipped", () => {
    expect(parseSentence('1397678239000;N;$SDDPT,3.5,').depthM).toBe(3.5);
  });

  test('blank lines are skipped', () => {
    const sentences = new NmeaDecoder().push(
      strToU8('$SDDPT,1,\r\n  \n$SDDPT,2,\n'),
    );
    expect(sentences.map(({depthM}) => depthM)).toEqual([1, 2]);
  });

  test('the last line needs no terminator', () => {
    const decoder = new NmeaDecoder();
    const sentences = [
      ...decoder.push(strToU8('$SDDPT,1,\r\n  \n$SDDPT,2,')),
      ...decoder.flush(),
    ];
    expect(sentences.map(({depthM}) => depthM)).toEqual([1, 2]);
  });

  test('an overlong line is one invalid sentence', () => {
    expect(
      new NmeaDecoder().push(strToU8(`$SDDPT,1,${'0'.repeat(2000)}\n`)),
    ).toEqual([{type: 'invalid'}]);
  });
});

describe('depth', () => {
  test.each([
    ['$SDDBT,8.1,f,2.4,M,1.3,F*0B', 2.4],
    ['$SDDBT,6.66,f,2.03,M,1.10,F', 2.03],
    ['$SDDBT,8.1,f,2.4,M,,', 2.4],
    ['$IIDBT,32.808,f,,M,,F', expect.closeTo(10)],
    ['$IIDBT,,f,,M,2,F', expect.closeTo(3.658)],
    ['$SDDBT,39.4,f,1', expect.closeTo(12, 1)],
    ['$SDDBT,,f,,M,,F', null],
    ['$SDDBT,0.0,f,0.0,M,0.0,F', null],
    ['$SDDPT,,0.5,', null],
  ])('%s', (line, expectedDepthM) => {
    expect(parseSentence(line).depthM).toEqual(expectedDepthM);
  });

  test.each([
    ['0.5', 0.5],
    ['-1.2', null],
  ])(
    'the offset %s is reported apart from the depth',
    (field, transducerOffsetM) => {
      expect(parseBody(`SDDPT,3.0,${field},`)).toMatchObject({
        depthM: 3,
        transducerOffsetM,
      });
    },
  );
});

describe('position', () => {
  test.each([
    'GNGGA,120000,3351.600,S,07030.000,W,2,08,1.0,5,M,,M,,',
    'GPRMC,120000,A,3351.600,S,07030.000,W,0,0,010524,,',
    'IIGLL,3351.600,S,07030.000,W,120000,A',
    'LCGLL,3351.600,S,07030.000,W',
  ])('%s', body => {
    expect(parseBody(body).position).toEqual({
      lat: expect.closeTo(-33.86, 8),
      lon: -70.5,
    });
  });

  test.each([
    'GPGGA,120000,3351.600,S,07030.000,W,0,00,,,M,,M,,',
    'GPGGA,120000,3351.600,S,07030.000,W,6,00,,,M,,M,,',
    'GPGGA,120000,0000.000,N,00000.000,E,1,08,,,M,,M,,',
    'GPRMC,120000,V,3351.600,S,07030.000,W,,,010524,,',
    'GPGLL,3351.600,S,07030.000,W,120000,V',
    'GPGLL,3375.000,S,07030.000,W,120000,A',
    'GPGLL,,,,,120000,A',
  ])('%s has no fix', body => {
    expect(parseBody(body).position).toBeNull();
  });

  test('RMC has the date, time and motion', () => {
    expect(
      parseBody('GPRMC,195719.50,A,5310.8,N,00525.7,E,2.0,84.4,160414,,'),
    ).toMatchObject({
      dateMs: Date.parse('2014-04-16'),
      timeOfDayMs: 71_839_500,
      motion: {courseDeg: 84.4, speedMps: expect.closeTo(1.029, 3)},
    });
  });

  test('VTG has the motion', () => {
    expect(parseBody('GPVTG,54.7,T,34.4,M,5.5,N,10.2,K').motion).toEqual({
      courseDeg: 54.7,
      speedMps: expect.closeTo(2.83),
    });
  });
});

test.each([
  ['YXMTW,-0.5,C', -0.5],
  ['YXMTW,0.0,C', 0],
  ['YXMTW,,C', null],
])('temperature %s', (body, tempC) => {
  expect(parseBody(body)).toEqual({type: 'temperature', tempC});
});

test.each([
  ['one type', 'DBT:1 DBT:1 DBT:2', [1, 1, 2]],
  ['pairs', 'DBT:1 DPT:1 DBT:2 DPT:2', [1, 2]],
  ['a lost DBT', 'DBT:1 DPT:1 DPT:2 DBT:3 DPT:3', [1, 2, 3]],
  ['a faster DPT', 'DBT:1 DPT:1 DPT:2 DPT:3 DBT:4 DPT:4', [1, 2, 3, 4]],
  ['an empty DBT', 'DBT: DPT:1 DBT: DPT:2', [null, 1, 2]],
])('%s: each reading counts once', (_, stream, expectedDepthsM) => {
  const deduplicator = new DepthDeduplicator();
  const depthsM = stream
    .split(' ')
    .map(entry => ({
      source: entry.slice(0, 3),
      depthM: Number(entry.slice(4)) || null,
    }))
    .filter(sentence => deduplicator.isNewReading(sentence))
    .map(({depthM}) => depthM);
  expect(depthsM).toEqual(expectedDepthsM);
});
