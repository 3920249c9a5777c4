import fc from 'fast-check';

import {getEndedAt} from '../../../models/scan';
import {BOTTOM_TYPES} from '../../../models/spot';
import {
  getIndexPath,
  getScanFilePath,
} from '../../../services/scans/storage/scanFiles';
import {ScanWriter} from '../../../services/scans/storage/ScanWriter';
import {createRoute, createSpot} from '../../support/createRecord';
import {createTestServices} from '../../support/createTestServices';
import {
  createBowlCsv,
  exportText,
  getRefusal,
  importContent,
  previewContent,
  takeSnapshot,
} from './support';

const ALL = {type: 'all'};
const OPTIONS = {seed: 17, numRuns: Number(process.env.SEQUENCE_COUNT ?? 12)};
const UNTIMED_CSV = 'lat,lon,depth_m\n48.1,9.1,2\n48.1001,9.1,3';

function createTextArbitrary(unit) {
  return fc.string({unit, maxLength: 9}).map(text => `a${text}z`);
}

function createSpotsArbitrary(unit) {
  return fc.uniqueArray(
    fc.record({
      name: createTextArbitrary(unit),
      notes: createTextArbitrary(unit),
      lat: fc.double({min: 1, max: 80, noNaN: true}),
      lon: fc
        .double({min: -180, max: 180, noNaN: true})
        .map(lon => (Math.abs(lon) < 1e-6 ? 0 : lon)),
      depthM: fc.option(fc.double({min: 0.1, max: 90, noNaN: true})),
      bottomType: fc.option(fc.constantFrom(...BOTTOM_TYPES)),
    }),
    {minLength: 2, maxLength: 6, selector: spot => Math.round(spot.lat * 1e3)},
  );
}

const scansArbitrary = fc.array(
  fc.record({
    lakeIndex: fc.nat(1),
    timing: fc.constantFrom(undefined, 'relative', 'none'),
    transducerOffsetM: fc.nat(50).map(value => value / 100),
    levelOffsetM: fc.integer({min: -90, max: 90}).map(value => value / 100),
    pings: fc.array(
      fc.record({
        intervalMs: fc.integer({min: 50, max: 2000}),
        hasFix: fc.boolean(),
        depthM: fc.option(fc.double({min: 0.3, max: 30, noNaN: true})),
        tempC: fc.option(fc.double({min: 2, max: 30, noNaN: true})),
        hardness: fc.option(fc.double({min: 0, max: 1, noNaN: true})),
      }),
    ),
  }),
  {minLength: 1, maxLength: 3},
);

async function createAppWithSpots(spotFields) {
  const app = await createTestServices();
  const spots = [];
  for (const fields of spotFields) {
    spots.push(await createSpot(app.services.records, fields));
  }
  await createRoute(app.services.records, spots, {name: spots[0].name});
  return app;
}

/** Each scan gets two more pings that are sure to be exported. */
async function createAppWithScans(scans) {
  const app = await createTestServices();
  for (const [scanIndex, {lakeIndex, pings, ...fields}] of scans.entries()) {
    const id = `scan${scanIndex}`;
    const writer = new ScanWriter(app.files, getScanFilePath(id));
    const validPing = {
      intervalMs: 100,
      hasFix: true,
      depthM: 5,
      tempC: null,
      hardness: null,
    };
    let t = 0;
    for (const {intervalMs, hasFix, hardness, ...readings} of [
      ...pings,
      validPing,
      validPing,
    ]) {
      t += intervalMs;
      const lat = hasFix ? 48 + lakeIndex + t / 7e7 : null;
      const lon = hasFix ? 9 + scanIndex / 7e3 : null;
      writer.append(
        {t, lat, lon, ...readings, echo: new Uint8Array(), rangeM: 0, fish: []},
        hardness,
      );
    }
    await writer.flush();
    const startedAt = new Date(Date.UTC(2024, 5, 1 + scanIndex)).toISOString();
    await app.services.records.scans.save({
      ...writer.getSummary(),
      ...fields,
      id,
      name: '',
      deviceId: 'sonar',
      waterId: null,
      startedAt,
      endedAt: getEndedAt(startedAt, writer.durationMs),
      filePath: writer.filePath,
      importKey: null,
    });
  }
  return app;
}

async function expectUnchangedByOwnExport(app, scope, format) {
  const text = await exportText(app, scope, format);
  const snapshot = await takeSnapshot(app);
  await getRefusal(importContent(app, `a.${format}`, text));
  expect(await takeSnapshot(app)).toEqual(snapshot);
}

async function importOnNewPhone(app, format) {
  const other = await createTestServices();
  await importContent(other, `a.${format}`, await exportText(app, ALL, format));
  return other;
}

async function listExportedLines(app, format) {
  return (await exportText(app, ALL, format)).split(/\r?\n/).sort();
}

describe('GPX', () => {
  test('adds nothing to the phone that exported it', () =>
    fc.assert(
      fc.asyncProperty(
        createSpotsArbitrary(fc.constantFrom(...'a <&\t\n\u0001\uFFFD🐟')),
        async spots =>
          expectUnchangedByOwnExport(
            await createAppWithSpots(spots),
            ALL,
            'gpx',
          ),
      ),
      OPTIONS,
    ));

  test('is exported the same by a phone that imported it', () =>
    fc.assert(
      fc.asyncProperty(
        createSpotsArbitrary('grapheme-composite'),
        async spots => {
          const app = await createAppWithSpots(spots);
          const other = await importOnNewPhone(app, 'gpx');
          expect(await listExportedLines(other, 'gpx')).toEqual(
            await listExportedLines(app, 'gpx'),
          );
        },
      ),
      OPTIONS,
    ));
});

describe('CSV', () => {
  const createScanFields = lakeIndex => ({
    lakeIndex,
    transducerOffsetM: 0.2,
    levelOffsetM: 0,
    pings: [],
  });

  test('adds nothing to the phone that exported it', () =>
    fc.assert(
      fc.asyncProperty(scansArbitrary, async scans =>
        expectUnchangedByOwnExport(await createAppWithScans(scans), ALL, 'csv'),
      ),
      OPTIONS,
    ));

  test('gives another phone the same soundings', () => {
    // Without the scan's number and its elapsed times, which count from the first usable row.
    const listSoundings = async app =>
      (await listExportedLines(app, 'csv'))
        .filter(line => /^\d/.test(line) && line.split(',')[2] !== '0.000')
        .map(line => line.replace(/(,[\d.]+)?,\d+$/, ''));
    return fc.assert(
      fc.asyncProperty(scansArbitrary, async scans => {
        const app = await createAppWithScans(scans);
        const other = await importOnNewPhone(app, 'csv');
        expect(await listSoundings(other)).toEqual(await listSoundings(app));
      }),
      OPTIONS,
    );
  });

  test('gives another phone each scan on its own water', async () => {
    const app = await createAppWithScans([0, 1, 0].map(createScanFields));
    const {services} = await importOnNewPhone(app, 'csv');

    const [first, second, third] = await services.records.scans.list();
    expect(await services.records.waters.count()).toBe(2);
    expect(first.waterId).toBe(third.waterId);
    expect(first.waterId).not.toBe(second.waterId);
  });

  test('is recognised without the scan column, as earlier releases wrote it', async () => {
    const app = await createAppWithScans([0, 0].map(createScanFields));
    const text = (await exportText(app, ALL, 'csv')).replace(/,\w+\r/g, '\r');
    expect((await previewContent(app, 'a.csv', text)).skipped).toMatchObject([
      {reason: 'duplicateScan', count: 2},
    ]);
  });

  test('is new after one of its depths is edited', async () => {
    const app = await createAppWithScans([createScanFields(0)]);
    const text = (await exportText(app, ALL, 'csv')).replace('5.200', '4.200');
    expect((await previewContent(app, 'a.csv', text)).tracks).toHaveLength(1);
  });

  test('holds only possible values after any damage to an index', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(95),
        fc.integer({min: 1, max: 12}),
        fc.constantFrom(0, 0x7f, 0xc3, 0xff),
        async (offset, length, byte) => {
          const app = await createAppWithScans([0, 0].map(createScanFields));
          const indexPath = getIndexPath(getScanFilePath('scan0'));
          const bytes = await app.files.read(indexPath, 0, 96);
          await app.files.write(
            indexPath,
            bytes.fill(byte, offset, offset + length),
          );

          expect(await exportText(app, ALL, 'csv')).not.toMatch(
            /e\+|NaN|Infinity/,
          );
        },
      ),
      {
        ...OPTIONS,
        examples: [
          [8, 8, 0xff],
          [52, 8, 0x7f],
          [32, 4, 0x7f],
        ],
      },
    ));
});

test('GeoJSON adds nothing to the phone that exported it', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({min: 8, max: 20}), async sideCount => {
      const app = await createTestServices();
      const {waterId} = await importContent(
        app,
        'a.csv',
        createBowlCsv(sideCount),
      );
      await expectUnchangedByOwnExport(
        app,
        {type: 'water', id: waterId},
        'geojson',
      );
    }),
    {...OPTIONS, numRuns: 3},
  ));

describe('a file without dates', () => {
  test('gives a scan without a duration when it has no times', async () => {
    const app = await createTestServices();
    await importContent(app, 'a.csv', UNTIMED_CSV);
    const [scan] = await app.services.records.scans.list();
    expect(scan.endedAt).toBe(scan.startedAt);
  });

  test.each([
    ['no times', UNTIMED_CSV, ['', '']],
    [
      'its elapsed times',
      'lat,lon,depth_m,time_s\n48.1,9.1,2,7\n48.1001,9.1,3,9.5',
      ['0.000', '2.500'],
    ],
  ])('is exported with %s', async (_, text, expectedTimes) => {
    const app = await createTestServices();
    await importContent(app, 'a.csv', text);
    const rows = (await exportText(app, ALL, 'csv')).split('\r\n').slice(1, -1);
    expect(rows.map(row => row.split(',')[5])).toEqual(expectedTimes);
  });
});
