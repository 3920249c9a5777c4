import Papa from 'papaparse';

import {getVisitFilter} from '../../../models/visit';
import {listVisitScans} from '../../../services/catches/listVisitScans';
import {createSpot} from '../../support/createRecord';
import {createTestServices} from '../../support/createTestServices';
import {createJpeg, saveCatch} from '../catches/support';
import {createBackupBytes, restoreBackupBytes} from './backup/support';
import {createBowlCsv, exportText, getRefusal, importContent} from './support';

let app;
let records;

beforeEach(async () => {
  app = await createTestServices();
  ({records} = app.services);
});

async function exportRows(filter = {}) {
  const text = await exportText(app, {type: 'catches', filter}, 'catchesCsv');
  return Papa.parse(text, {header: true, skipEmptyLines: true, newline: '\r\n'})
    .data;
}

async function restoreOnNewPhone() {
  const target = await createTestServices();
  await restoreBackupBytes(target, await createBackupBytes(app));
  return target;
}

test('a row has every value of its catch', async () => {
  const water = await records.waters.create('Mill Pond', null);
  const spot = await createSpot(records);
  const caughtAt = new Date(2026, 5, 2, 5, 7).toISOString();
  await saveCatch(records, {
    caughtAt,
    waterId: water.id,
    spotId: spot.id,
    rodNumber: 2,
    lat: 52.5,
    lon: -1.25,
    depthM: 2.4,
    baitDurationS: 5400,
    species: 'Щука',
    weightKg: 11.226,
    bait: '15 mm boilie',
    notes: 'Said "big",\nwas big',
  });
  expect(await exportRows()).toEqual([
    {
      caught_at: caughtAt,
      local_time: '2026-06-02 05:07',
      species: 'Щука',
      weight_kg: '11.226',
      weight_lb: '24',
      weight_oz: '12',
      bait: '15 mm boilie',
      water: 'Mill Pond',
      swim: '',
      spot: 'Reed bed',
      rod: '2',
      lat: '52.5000000',
      lon: '-1.2500000',
      depth_m: '2.40',
      temperature_c: '',
      bait_duration_min: '90',
      notes: 'Said "big",\nwas big',
    },
  ]);
});

test.each([
  '=1+1',
  ' =A1',
  '+44',
  '-boilie',
  '@SUM(A1)',
  '\tx',
  '007',
  '1/2',
  '3-4',
  '1e5',
  'May 5',
  '5. März',
  'Sept-24',
  '5 pm',
  '£5',
  '(3)',
  'TRUE',
])('the text %j stays text in a spreadsheet', async text => {
  const water = await records.waters.create('Pond', null);
  await records.waters.update(water.id, {name: text});
  await saveCatch(records, {
    species: text,
    bait: text,
    notes: text,
    waterId: water.id,
  });
  const [row] = await exportRows();
  expect([row.species, row.bait, row.notes, row.water]).toEqual(
    new Array(4).fill(`'${text}`),
  );
});

test.each(['15mm boilie', 'Peg 5', 'Mayfly 2', 'May'])(
  'the text %j gets no apostrophe',
  async bait => {
    await saveCatch(records, {bait});
    expect(await exportRows()).toMatchObject([{bait}]);
  },
);

test('the file is marked as UTF-8', async () => {
  await saveCatch(records);
  await exportRows();
  expect([...app.phone.sharedFiles[0].bytes.slice(0, 3)]).toEqual([
    0xef, 0xbb, 0xbf,
  ]);
});

test('only the filtered catches are exported', async () => {
  await saveCatch(records, {species: 'Carp'});
  await saveCatch(records, {species: 'Tench'});
  expect(await exportRows({search: 'tench'})).toMatchObject([
    {species: 'Tench'},
  ]);
});

test('an export without a catch is refused', async () => {
  expect(await getRefusal(exportRows())).toEqual({reason: 'nothingToExport'});
});

test('a photo is restored on a new phone', async () => {
  const {id} = await saveCatch(records);
  await app.services.photoLibrary.add(id, createJpeg());
  const {files, services} = await restoreOnNewPhone();
  const [{filePath}] = await services.records.photos.listByCatch(id);
  expect(await files.read(filePath, 0, Infinity)).toEqual(createJpeg());
});

test('a restore removes the file of a photo that is newer than the backup', async () => {
  const {id} = await saveCatch(records);
  await app.services.photoLibrary.add(id, createJpeg());
  const expectedNames = await app.files.list('photos');
  const backup = await createBackupBytes(app);
  await app.services.photoLibrary.add(id, createJpeg());
  await restoreBackupBytes(app, backup);
  expect(await app.files.list('photos')).toEqual(expectedNames);
});

test('the selected launch site is restored without a request to move Home', async () => {
  const site = await app.services.launchSites.create('Dam', {lat: 52, lon: 13});
  await app.services.launchSites.select(site);
  const {launchSites} = (await restoreOnNewPhone()).services;
  expect(launchSites.store.getState().selectedSite).toEqual(site);
  expect(launchSites.isHomeRequested).toBe(false);
});

test("restoring this minute's catch starts no visit", async () => {
  await saveCatch(records);
  const {services} = await restoreOnNewPhone();
  expect(await services.records.visits.count()).toBe(0);
});

test('an import starts no visit', async () => {
  await importContent(app, 'Mill pond.csv', createBowlCsv(4));
  expect(await records.visits.count()).toBe(0);
});

test('a file without dates is no part of the visit during which it is imported', async () => {
  const {id: waterId} = await app.services.currentWater.create('Pond', {
    lat: 52,
    lon: 13,
  });
  await app.services.visits.reportActivity({
    waterId,
    timeMs: Date.now() - 60_000,
  });
  await importContent(app, 'Pond.csv', createBowlCsv(4));
  const visit = await records.visits.findUnfinished();
  expect(await records.scans.count(getVisitFilter(visit))).toBe(1);
  expect(await listVisitScans(records, visit)).toEqual([]);
});
