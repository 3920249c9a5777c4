import {readFileSync} from 'node:fs';

import {zipSync} from 'fflate';

import {summarizeFile} from '../../../../dev/tools/summarizeFile';
import {
  createMapArea,
  getLakePosition,
  getLakeRectangle,
} from '../../../support/createRecord';
import {createTestServices} from '../../../support/createTestServices';
import {
  exportText,
  importContent,
  parseContent,
  takeSnapshot,
} from '../support';
import {
  createAppWithWater,
  createSender,
  createSharedBytes,
  FILE_NAME,
  importSharedBytes,
  listAllIds,
  listPassPoints,
  recordScan,
} from './support';

const FIXTURE = 'test/fixtures/shared-water-v1.leadwater';

async function createPair(options = {}) {
  const sender = await createSender();
  const receiver = await createTestServices();
  const bytes = await createSharedBytes(sender, options);
  const {waterId} = await importSharedBytes(receiver, bytes);
  return {sender, receiver: {...receiver, waterId}, bytes};
}

async function readFirstPing({services}) {
  const [scan] = await services.records.scans.list();
  const reader = await services.scanLibrary.open(scan);
  return (await reader.readFrames(0, 1))[0];
}

test('the fixture of version 1 imports whole', async () => {
  const app = await createTestServices();

  const {waterId} = await importSharedBytes(app, readFileSync(FIXTURE));

  const {records} = app.services;
  expect(await takeSnapshot(app)).toMatchObject({
    waters: [{name: 'Heron Lake'}],
    launchSites: [{name: 'The Point', waterId}],
    mapAreas: [{kind: 'shoreline', waterId}],
    routes: [{name: 'Margins', waterId}],
    scans: [
      {
        waterId,
        hasEcho: true,
        startedAt: expect.stringMatching(/^2025-01-01T00:00/),
        transducerOffsetM: 0.1,
        sharedLevel: {levelM: 0.3},
      },
    ],
  });
  expect(await records.spots.list({sort: 'name'})).toMatchObject([
    {name: 'Reed bed', depthM: 2.4, bottomType: 'gravel', waterId},
    {name: 'Щука & 🐟', notes: 'A\n"B"', waterId},
  ]);
});

test('a route stays linked to its spots', async () => {
  const {sender, receiver} = await createPair();

  const [route] = await receiver.services.records.routes.list();

  expect(route.waypoints).toEqual(sender.route.waypoints);
});

test.each([
  [true, 32],
  [false, 0],
])('includeEchoes %s gives %i samples a ping', async (includeEchoes, count) => {
  const {receiver} = await createPair({includeEchoes});

  expect((await readFirstPing(receiver)).echo).toHaveLength(count);
});

test('hardness arrives without the echoes', async () => {
  const {sender, receiver} = await createPair();

  const {hardness} = await readFirstPing(receiver);

  expect(hardness).toBeCloseTo((await readFirstPing(sender)).hardness);
});

test('a later version adds only its new records', async () => {
  const {sender, receiver} = await createPair({selectedIds: []});
  await recordScan(sender, sender.waterId, {day: 9});

  const result = await importSharedBytes(
    receiver,
    await createSharedBytes(sender, {selectedIds: [sender.site.id]}),
  );

  expect(result).toMatchObject({
    waterId: receiver.waterId,
    scanCount: 1,
    launchSiteCount: 1,
    areaCount: 0,
    spotCount: 0,
  });
});

test('a second import keeps the receiver’s edits', async () => {
  const {sender, receiver, bytes} = await createPair();
  const {spots, launchSites} = receiver.services.records;
  await spots.update(sender.spots[0].id, {name: 'Mine', lat: 52});
  await launchSites.update(sender.site.id, {name: 'Mine'});
  const snapshot = await takeSnapshot(receiver);

  await importSharedBytes(receiver, bytes);

  expect(await takeSnapshot(receiver)).toEqual(snapshot);
});

test('sharing back adds only the receiver’s own scan', async () => {
  const {sender, receiver} = await createPair();
  await recordScan(receiver, receiver.waterId, {day: 9});
  const selectedIds = await listAllIds(receiver);

  const result = await importSharedBytes(
    sender,
    await createSharedBytes(receiver, {selectedIds}),
  );

  expect(result).toMatchObject({
    waterId: sender.waterId,
    scanCount: 1,
    spotCount: 0,
    routeCount: 0,
  });
});

test('a scan that came as a CSV export is not added again', async () => {
  const sender = await createSender();
  const receiver = await createTestServices();
  const csv = await exportText(sender, {type: 'all'}, 'csv');
  await importContent(receiver, 'scans.csv', csv);

  await importSharedBytes(receiver, await createSharedBytes(sender));

  expect(await receiver.services.records.scans.count()).toBe(1);
});

test('it joins the receiver’s own water of that lake', async () => {
  const receiver = await createAppWithWater('The Pit');
  const {waters} = await takeSnapshot(receiver);
  const bytes = await createSharedBytes(await createSender());

  const {waterId} = await importSharedBytes(receiver, bytes);

  expect(waterId).toBe(receiver.waterId);
  expect(await takeSnapshot(receiver)).toMatchObject({waters});
});

test('it does not join a neighbouring lake with a shoreline', async () => {
  const receiver = await createAppWithWater('The Pit');
  await createMapArea(receiver.services.records, receiver.waterId, {
    corners: getLakeRectangle(-400, 0, -200, 100),
  });

  await importSharedBytes(
    receiver,
    await createSharedBytes(await createSender()),
  );

  expect(await receiver.services.records.waters.count()).toBe(2);
});

test('the receiver’s own shoreline stays the only one', async () => {
  const receiver = await createAppWithWater();
  const {records} = receiver.services;
  const shoreline = await createMapArea(records, receiver.waterId, {
    corners: getLakeRectangle(-90, 0, 95, 140),
  });

  await importSharedBytes(
    receiver,
    await createSharedBytes(await createSender()),
  );

  expect(await records.mapAreas.list()).toEqual([shoreline]);
});

describe('a shared shoreline', () => {
  async function importBesideOwnScan(west) {
    const receiver = await createAppWithWater();
    const {waterId, services} = receiver;
    await recordScan(receiver, waterId, {points: listPassPoints(west), day: 9});
    const bytes = await createSharedBytes(await createSender());
    const result = await importSharedBytes(receiver, bytes);
    return {result, map: await services.depthMaps.load(waterId)};
  }

  test('does not clip the receiver’s own depth map', async () => {
    const {map} = await importBesideOwnScan(110);

    expect(map.bounds.east).toBeGreaterThan(getLakePosition(140, 0).lon);
  });

  test.each([
    ['is left out if the receiver has scanned beyond it', 110, 0],
    ['is added if the receiver’s scan only touches it', 72, 1],
  ])('%s', async (_, west, areaCount) => {
    const {result} = await importBesideOwnScan(west);

    expect(result).toMatchObject({
      areaCount,
      isShorelineOmitted: areaCount === 0,
    });
  });
});

test('it imports from a ZIP', async () => {
  const app = await createTestServices();
  const zip = zipSync({[FILE_NAME]: new Uint8Array(readFileSync(FIXTURE))});

  const result = await importContent(app, 'mail.zip', zip);

  expect(result).toMatchObject({scanCount: 1, spotCount: 2});
});

test('the summary counts every sounding of a file that is only sampled', async () => {
  const points = Array.from({length: 15_000}, (_, index) => [
    (index % 40) * 3,
    index % 3,
  ]);
  const bytes = await createSharedBytes(await createSender({points}));

  const file = await parseContent(bytes);

  expect(file.tracks[0].soundings.count).toBeLessThan(10_000);
  expect(summarizeFile(file)).toMatchObject({
    soundingCount: file.tracks[0].echoLog.frameCount,
    echoFrameCount: 0,
    maxRangeM: null,
  });
});
