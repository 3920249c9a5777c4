import {connectSimulatedDevice} from '../../../../dev/connectSimulatedDevice';
import {deleteAllData} from '../../../../services/transfer/backup/deleteAllData';
import {getLakePosition} from '../../../support/createRecord';
import {createTestServices} from '../../../support/createTestServices';
import {installFakeTimers, waitUntilSettled} from '../../../support/fakeTimers';
import {ACQUISITION_MS} from '../../../support/fixDurations';
import {sendBoat} from '../../../support/startMission';
import {getRefusal, takeSnapshot} from '../support';
import {
  createBackupBytes,
  createFilledApp,
  flushPromises,
  restoreBackupBytes,
} from './support';

let app;
let services;
let backup;

beforeEach(async () => {
  // One fake clock throughout, so that no real timer of the setup fires during a test.
  installFakeTimers();
  app = await createFilledApp();
  services = app.services;
  backup = await waitUntilSettled(createBackupBytes(app));
  await waitUntilSettled(
    connectSimulatedDevice(services, app.simulation, 'fullBoat'),
  );
  await jest.advanceTimersByTimeAsync(ACQUISITION_MS);
  await flushPromises();
});

describe('delete all data', () => {
  test('leaves the records, scan files and settings of a fresh install', async () => {
    await deleteAllData(services);
    await flushPromises();
    expect(await takeSnapshot(app)).toEqual(
      await takeSnapshot(await createTestServices()),
    );
  });

  test('removes firmware images and exported files', async () => {
    await app.files.write('firmware/image.bin', Uint8Array.of(1));
    await deleteAllData(services);
    expect([
      ...(await app.files.list('firmware')),
      ...(await app.files.list('exports')),
    ]).toEqual([]);
  });

  test('disconnects', async () => {
    await deleteAllData(services);
    expect(services.connections.store.getState()).toEqual({
      boat: null,
      sonar: null,
    });
  });

  test('forgets Home and the current water, also after a restart', async () => {
    expect(services.home.store.getState().homePosition).not.toBeNull();
    await deleteAllData(services);
    const restarted = await createTestServices({environment: app});
    for (const {home, currentWater} of [services, restarted.services]) {
      expect(home.store.getState()).toMatchObject({
        homePosition: null,
        trail: [],
      });
      expect(currentWater.store.getState().waterId).toBeNull();
    }
  });

  test('drops the cached depth maps', async () => {
    const [water] = await services.records.waters.list();
    await services.depthMaps.load(water.id);
    await deleteAllData(services);
    expect(services.depthMaps.find(water.id)).toBeUndefined();
  });

  test('works on a full disk', async () => {
    app.files.isDiskFull = true;
    await deleteAllData(services);
    expect(await app.files.list('scans')).toEqual([]);
  });
});

describe('a recording', () => {
  test.each([
    ['backup', () => createBackupBytes(app)],
    ['restore', () => restoreBackupBytes(app, backup)],
    ['delete all data', () => deleteAllData(services)],
  ])('is not interrupted by %s', async (_, run) => {
    services.recorder.start();
    expect(await getRefusal(run())).toEqual({reason: 'recording'});
    expect(services.recorder.store.getState().scanId).not.toBeNull();
  });

  test('that starts while the user is asked prevents the restore', async () => {
    const confirm = async () => {
      services.recorder.start();
      return true;
    };
    expect(
      await getRefusal(restoreBackupBytes(app, backup, {confirm})),
    ).toEqual({
      reason: 'recording',
    });
  });
});

test.each([
  ['restore', () => restoreBackupBytes(app, backup)],
  ['delete all data', () => deleteAllData(services)],
])('%s does not disconnect a boat on a mission', async (_, run) => {
  await waitUntilSettled(sendBoat(services, {target: getLakePosition(0, 40)}));
  expect(await getRefusal(run())).toEqual({reason: 'mission'});
  expect(services.connections.store.getState().boat.state).toBe('connected');
});
