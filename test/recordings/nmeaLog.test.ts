import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

import {summarizeNmeaLog} from '../../dev/tools/logs/summarizeLog';
import {DepthDeduplicator} from '../../protocols/nmea/DepthDeduplicator';
import {NmeaDecoder} from '../../protocols/nmea/NmeaDecoder';
import {getRecordingPath} from './getRecordingPath';

const bytes = readFileSync(getRecordingPath('nmea/gofree-merrimac.log'));
const sentences = new NmeaDecoder().push(bytes);

const toFixEntry = (time, {lat, lon}) => [
  time.slice(11, 19),
  `${lat.toFixed(7)} ${lon.toFixed(7)}`,
];

test('it has 284 depth messages of 0.5–0.6 m', () => {
  expect(summarizeNmeaLog(bytes)).toMatchObject({
    invalidMessageCount: 0,
    depthCount: 284,
    minDepthM: 0.5,
    maxDepthM: 0.6,
  });
});

test('its DBT and DPT pairs are 142 readings', () => {
  const deduplicator = new DepthDeduplicator();
  expect(
    sentences.filter(
      sentence =>
        sentence.type === 'depth' && deduplicator.isNewReading(sentence),
    ),
  ).toHaveLength(142);
});

test("its positions are gpsdecode's", () => {
  const reports = execFileSync('gpsdecode', {
    input: bytes,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
    timeout: 60_000,
  })
    .split('\n')
    .filter(line => line.includes('"class":"TPV"'))
    .map(line => JSON.parse(line));
  // gpsdecode merges the sentences of one second, so the last position of each second is compared.
  const expectedFixes = new Map(
    reports
      .filter(({time, lat}) => time && lat)
      .map(report => toFixEntry(report.time, report)),
  );
  const fixes = new Map(
    sentences
      .filter(({position}) => position)
      .map(({timeOfDayMs, position}) =>
        toFixEntry(new Date(timeOfDayMs).toISOString(), position),
      ),
  );
  expect(fixes.size).toBeGreaterThan(140);
  expect(fixes).toEqual(expectedFixes);
});
