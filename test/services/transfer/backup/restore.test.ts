import fs from 'node:fs';
import path from 'node:path';

import {range} from 'd3-array';

import {CancelledError} from '../../../../models/cancellation';
import {Task} from '../../../../services/common/Task';
import {createBackup} from '../../../../services/transfer/backup/createBackup';
import {deleteAllData} from '../../../../services/transfer/backup/deleteAllData';
import version3Records from '../../../fixtures/database-v3.json';
import version4Records from '../../../fixtures/database-v4.json';
import {crashAtCall} from '../../../support/crashAtCall';
import {createSpot} from '../../../support/createRecord';
import {createTestServices} from '../../../support/createTestServices';
import {installFakeTimers} from '../../../support/fakeTimers';
import {
  createBowlCsv,
  createCancellingTask,
  getRefusal,
  importContent,
  takeSnapshot,
} from '../support';
import {
  createBackupBytes,
  createFilledApp,
  editBackup,
  restoreBackupBytes,
} from './support';

let source;
let sourceSnapshot;
let backup;

beforeEach(async () => {
  source = await createFilledApp();
  sourceSnapshot = await takeSnapshot(source);
  backup = await createBackupBytes(source);
});

async function createUsedApp() {
  const app = await createTestServices();
  await importContent(app, 'Old lake.csv', createBowlCsv(5));
  await createSpot(app.services.records, {name: 'Old spot'});
  return app;
}

test('backup, delete all and restore return identical records, settings and scan bytes', async () => {
  expect(sourceSnapshot.devices).toHaveLength(1);
  expect(sourceSnapshot.scans.map(scan => scan.hasEcho).sort()).toEqual([
    false,
    true,
  ]);
  await deleteAllData(source.services);
  await restoreBackupBytes(source, backup);
  expect(await takeSnapshot(source)).toEqual(sourceSnapshot);
});

test('restoring replaces the records and scan files of another phone', async () => {
  const app = await createUsedApp();
  await restoreBackupBytes(app, backup);
  expect(await takeSnapshot(app)).toEqual(sourceSnapshot);
  expect(await app.files.list('staging')).toEqual([]);
});

test('restoring selects one of the restored waters', async () => {
  const app = await createUsedApp();
  await restoreBackupBytes(app, backup);
  expect(app.services.currentWater.store.getState().waterId).toBe(
    sourceSnapshot.waters[0].id,
  );
});

test('restoring over the same data changes nothing', async () => {
  await restoreBackupBytes(source, backup);
  expect(await takeSnapshot(source)).toEqual(sourceSnapshot);
});

test('restoring repairs a scan whose file was damaged', async () => {
  const [{id, filePath}] = sourceSnapshot.scans;
  const expectedHash = await source.files.computeSha256(filePath);
  await source.files.write(filePath, Uint8Array.of(1, 2, 3));
  await restoreBackupBytes(source, backup);
  const scan = await source.services.records.scans.get(id);
  expect(await source.files.computeSha256(scan.filePath)).toBe(expectedHash);
  expect(await source.files.list('scans')).toHaveLength(4);
});

test('a scan whose file is missing does not prevent a backup or its restore', async () => {
  await source.files.remove(sourceSnapshot.scans[0].filePath);
  const app = await createTestServices();
  await restoreBackupBytes(app, await createBackupBytes(source));
  expect(await takeSnapshot(app)).toEqual(await takeSnapshot(source));
});

test('a missing index does not count as a missing file', async () => {
  await source.files.remove(`${sourceSnapshot.scans[0].filePath}.index`);
  expect(await createBackup(source.services, 'storage', new Task())).toEqual({
    missingFileCounts: {},
  });
});

test('a saved backup leaves no copy in the app', async () => {
  await createBackup(source.services, 'storage', new Task());
  expect(await source.files.list('staging')).toEqual([]);
});

test('no read or write grows with the size of a scan', async () => {
  await source.files.append(
    sourceSnapshot.scans[0].filePath,
    new Uint8Array(2_000_000),
  );
  const largeBackup = await createBackupBytes(source);
  const app = await createTestServices();
  const read = jest.spyOn(app.files, 'read');
  await restoreBackupBytes(app, largeBackup);
  const append = jest.spyOn(app.files, 'append');
  const lengths = read.mock.calls.map(([, , length]) => length);
  await createBackupBytes(app);
  lengths.push(...append.mock.calls.map(([, bytes]) => bytes.length));
  expect(Math.max(...lengths.filter(Number.isFinite))).toBe(512 * 1024);
});

test('the backup fixture of format version 1 restores', async () => {
  const app = await createTestServices();
  await restoreBackupBytes(
    app,
    fs.readFileSync(
      path.join(__dirname, '../../../fixtures/backup-v1.leadline'),
    ),
  );
  const {records, scanLibrary, settings} = app.services;
  expect(await takeSnapshot(app)).toMatchObject({
    devices: [{model: 'BB-2'}],
    waters: [{name: 'Mill pond'}],
    routes: [
      {
        name: 'Margins',
        waypoints: [{hopperIndexes: []}, {hopperIndexes: []}],
        shouldReturn: false,
      },
    ],
  });
  expect(
    (await records.spots.list({sort: 'name'})).map(spot => spot.name),
  ).toEqual(['Reed bed', 'Щука & 🐟']);
  expect(settings.store.getState().depthUnit).toBe('ft');
  const recorded = (await records.scans.list()).find(scan => scan.hasEcho);
  const frames = await (await scanLibrary.open(recorded)).readFrames(0, 100);
  expect(frames.filter(frame => frame.echo.length > 0)).toHaveLength(11);
});

// Each backup fixture was written from the same records as a database fixture.
test.each([
  [2, version3Records],
  [3, version4Records],
])(
  'the backup fixture of format version %d restores',
  async (version, expectedRecords) => {
    // After its timeout, the app would end the fixture's open visit.
    installFakeTimers({
      now: Date.parse(version4Records.visits[0].lastActivityAt),
      advanceTimers: true,
    });
    const app = await createTestServices();
    await restoreBackupBytes(
      app,
      fs.readFileSync(
        path.join(__dirname, `../../../fixtures/backup-v${version}.leadline`),
      ),
    );
    expect(await takeSnapshot(app)).toMatchObject(expectedRecords);
  },
);

describe('existing data stays whole', () => {
  let app;
  let snapshot;

  beforeEach(async () => {
    app = await createUsedApp();
    snapshot = await takeSnapshot(app);
  });

  async function expectRefusal(bytes, reason) {
    const confirm = jest.fn();
    expect(await getRefusal(restoreBackupBytes(app, bytes, {confirm}))).toEqual(
      {
        reason,
      },
    );
    expect(confirm).not.toHaveBeenCalled();
    expect(await takeSnapshot(app)).toEqual(snapshot);
  }

  test('when the backup is cut at any point', async () => {
    for (const length of [
      17,
      ...range(20, backup.length, 397),
      backup.length - 1,
    ]) {
      await expectRefusal(backup.subarray(0, length), 'truncatedBackup');
    }
  });

  test('when a byte of the records or of a scan is changed', async () => {
    const dataStart = Buffer.from(backup).indexOf('{"type":"settings"');
    for (const index of range(dataStart, backup.length, 997)) {
      const damaged = backup.slice();
      damaged[index] ^= 1;
      await expectRefusal(damaged, 'corruptBackup');
    }
  });

  test.each(['../', '/', 'scans/../../', 'firmware/', 'scans\\..\\'])(
    'when a scan lies under %s',
    async directory => {
      const editPath = text => text.replace('scans/', directory);
      const editRecords = text =>
        text.replaceAll('scans/', JSON.stringify(directory).slice(1, -1));
      await expectRefusal(editBackup(backup, {editPath}), 'corruptBackup');
      await expectRefusal(
        editBackup(backup, {editPath, editRecords}),
        'corruptBackup',
      );
    },
  );

  test.each([
    [
      'an invalid record',
      text => text.replace(/"lat":[\d.]+/, '"lat":"north"'),
    ],
    ['a missing water', text => text.replace(/.*"type":"waters".*\n/, '')],
    ['no settings', text => text.replace(/.*\n/, '')],
  ])('when the backup has %s', async (_, editRecords) => {
    await expectRefusal(editBackup(backup, {editRecords}), 'corruptBackup');
  });

  test('when the backup is from a newer version', () =>
    expectRefusal('LEADLINE-BACKUP 4 other fields\n', 'newerBackup'));

  test('when the file is not a backup', () =>
    expectRefusal(createBowlCsv(3), 'notBackup'));

  test('when the user declines', async () => {
    expect(
      await restoreBackupBytes(app, backup, {confirm: async () => false}),
    ).toBe(false);
    expect(await takeSnapshot(app)).toEqual(snapshot);
  });

  test('when the user cancels while it is checked', async () => {
    await expect(
      restoreBackupBytes(app, backup, {task: createCancellingTask(0.3)}),
    ).rejects.toThrow(CancelledError);
    expect(await takeSnapshot(app)).toEqual(snapshot);
  });

  test('when the database fails after the old rows are deleted', async () => {
    const {records} = app.services;
    const {transaction} = records;
    jest.spyOn(records, 'transaction').mockImplementation(work =>
      transaction(async tables => {
        await work(tables);
        throw new Error('Commit failed');
      }),
    );
    await expect(restoreBackupBytes(app, backup)).rejects.toThrow(
      'Commit failed',
    );
    expect(await takeSnapshot(app)).toEqual(snapshot);
  });
});

test('after a crash at any file operation, the next launch has all of the old or all of the new data', async () => {
  const outcomes = new Set();
  for (let crashIndex = 0; ; crashIndex++) {
    const app = await createUsedApp();
    const oldSnapshot = await takeSnapshot(app);

    const crash = crashAtCall(
      crashIndex,
      ['append', 'move', 'remove'].map(name => [app.files, name]),
    );
    if (
      (await Promise.race([crash, restoreBackupBytes(app, backup)])) !==
      'crashed'
    ) {
      break;
    }

    const {settings, ...data} = await takeSnapshot(
      await createTestServices({environment: app}),
    );
    const isOld = data.waters[0].name === 'Old lake';
    expect({...data, settings}).toEqual({
      ...(isOld ? oldSnapshot : sourceSnapshot),
      settings,
    });
    expect(await app.files.list('staging')).toEqual([]);
    outcomes.add(isOld);
  }
  expect(outcomes).toEqual(new Set([true, false]));
});
