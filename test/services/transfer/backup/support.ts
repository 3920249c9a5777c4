import {createHash} from 'node:crypto';

import {connectSimulatedDevice} from '../../../../dev/connectSimulatedDevice';
import {Task} from '../../../../services/common/Task';
import {createBackup} from '../../../../services/transfer/backup/createBackup';
import {restoreBackup} from '../../../../services/transfer/backup/restoreBackup';
import {
  createMapArea,
  createRoute,
  createSpot,
  getLakePosition,
} from '../../../support/createRecord';
import {createTestServices} from '../../../support/createTestServices';
import {
  advanceTime,
  installFakeTimers,
  waitUntilSettled,
} from '../../../support/fakeTimers';
import {createBowlCsv, createDocument, importContent} from '../support';

/** Uses fake timers, because the simulated link drops the frames that exceed its bandwidth. */
async function recordScan({services, simulation}) {
  const hasRealTimers = !setTimeout.clock;
  if (hasRealTimers) {
    installFakeTimers();
  }
  const {sonar} = simulation.devices.fullBoat;
  sonar.stop();
  await waitUntilSettled(
    connectSimulatedDevice(services, simulation, 'fullBoat'),
  );
  services.recorder.start();
  sonar.start(12);
  await advanceTime(2000);
  await services.recorder.stop();
  services.connections.disconnect('boat');
  await advanceTime();
  if (hasRealTimers) {
    jest.useRealTimers();
  }
}

async function addFishingRecords({services, files}, waterId, spot) {
  const {records} = services;
  const createdAt = '2026-06-01T04:00:00.000Z';
  await records.launchSites.save({
    id: 'site-1',
    name: 'The Point',
    ...getLakePosition(0, 0),
    waterId,
    createdAt,
  });
  await records.rods.save({
    id: 'rod-1',
    number: 2,
    waterId,
    spotId: spot.id,
    hopperIndexes: [1],
    baitedAt: '2026-06-01T05:00:00.000Z',
    baitPosition: getLakePosition(10, 40),
    confirmedPath: [getLakePosition(0, 0), getLakePosition(10, 40)],
  });
  await records.visits.save({
    id: 'visit-1',
    waterId,
    launchSiteId: 'site-1',
    startedAt: createdAt,
    lastActivityAt: '2026-06-01T06:00:00.000Z',
    endedAt: '2026-06-01T09:00:00.000Z',
  });
  await records.catches.save({
    id: 'catch-1',
    caughtAt: '2026-06-01T06:00:00.000Z',
    ...getLakePosition(10, 40),
    waterId,
    spotId: spot.id,
    launchSiteId: 'site-1',
    rodNumber: 2,
    depthM: 2.4,
    waterTempC: 17.5,
    baitDurationS: 3600,
    species: 'Mirror carp',
    weightKg: 11.3,
    bait: 'Tiger nut',
    notes: '',
  });
  const filePath = 'photos/photo-1.jpg';
  await files.write(filePath, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
  await records.photos.save({
    id: 'photo-1',
    catchId: 'catch-1',
    filePath,
    createdAt,
  });
}

/** A phone with settings and a record of every kind; one scan is recorded and one imported. */
export async function createFilledApp() {
  const app = await createTestServices();
  const {records, settings} = app.services;
  const {waterId} = await importContent(app, 'Mill pond.csv', createBowlCsv(4));
  const spots = [
    await createSpot(records, {
      name: 'Щука & 🐟',
      notes: 'Line 1\nLine 2',
      waterId,
    }),
    await createSpot(records, {
      ...getLakePosition(10, 40),
      bottomType: 'gravel',
      approachPosition: getLakePosition(20, 30),
    }),
  ];
  await createRoute(records, spots, {
    waterId,
    waypoints: spots.map(({id, lat, lon}, index) => ({
      lat,
      lon,
      spotId: id,
      hopperIndexes: [index],
    })),
    shouldReturn: true,
    speedMps: 0.8,
  });
  await createMapArea(records, waterId);
  await createMapArea(records, waterId, {
    kind: 'exclusionLine',
    name: 'Neighbour',
    corners: [getLakePosition(40, 0), getLakePosition(60, 80)],
    expiresAt: '2026-06-02T05:00:00.000Z',
  });
  await records.baitDrops.save({
    id: 'drop-1',
    ...getLakePosition(10, 41),
    releasedAt: '2026-06-01T05:00:00.000Z',
    hopperIndexes: [0, 1],
    waterId,
    spotId: spots[1].id,
    rodNumber: 2,
  });
  await addFishingRecords(app, waterId, spots[1]);
  await settings.update({depthUnit: 'ft', palette: 'night'});

  await recordScan(app);
  expect(await records.scans.count()).toBe(2);
  return app;
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export async function createBackupBytes({services, phone}) {
  await createBackup(services, 'shareSheet', new Task());
  return phone.sharedFiles.at(-1).bytes;
}

export function restoreBackupBytes(
  app,
  bytes,
  {task = new Task(), confirm = async () => true} = {},
) {
  return restoreBackup(
    app.services,
    createDocument(app, 'a.leadline', bytes),
    confirm,
    task,
  );
}

/** Applies `edit` to the text of every entry's path and of the records, and repairs the checksums. */
export function editBackup(
  bytes,
  {editPath = path => path, editRecords = text => text},
) {
  const buffer = Buffer.from(bytes);
  const manifestStart = buffer.indexOf('\n') + 1;
  const dataStart = buffer.indexOf('\n', manifestStart) + 1;
  const manifest = JSON.parse(
    buffer.toString('utf8', manifestStart, dataStart),
  );
  const [recordsEntry, ...scanEntries] = manifest.entries;
  const recordsEnd = dataStart + recordsEntry.sizeBytes;

  const records = Buffer.from(
    editRecords(buffer.toString('utf8', dataStart, recordsEnd)),
  );
  recordsEntry.sizeBytes = records.length;
  recordsEntry.sha256 = createHash('sha256').update(records).digest('hex');
  scanEntries.forEach(entry => (entry.path = editPath(entry.path)));
  const manifestText = `${JSON.stringify(manifest)}\n`;
  return Buffer.concat([
    Buffer.from(`LEADLINE-BACKUP 3 ${manifestText.length}\n${manifestText}`),
    records,
    buffer.subarray(recordsEnd),
  ]);
}
