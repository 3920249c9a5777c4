import {connectSimulatedDevice} from '../../../../dev/connectSimulatedDevice';
import {getLakePosition} from '../../../support/createRecord';
import {createTestServices} from '../../../support/createTestServices';
import {installFakeTimers} from '../../../support/fakeTimers';
import {ACQUISITION_MS} from '../../../support/fixDurations';
import {getRefusal, takeSnapshot} from '../support';
import {
  createBackup,
  createFilledApp,
  flushPromises,
  restoreBackup,
} from './support';

let app;
let services;
let backup;

beforeEach(async () => {
  app = await createFilledApp();
  services = app.services;
  backup = await createBackup(app);
  installFakeTimers({advanceTimers: true});
  await connectSimulatedDevice(services, app.simulation, 'fullBoat');
  await jest.advanceTimersByTimeAsync(ACQUISITION_MS);
  await flushPromises();
});

describe('delete all data', () => {
  test('leaves the records, scan files and settings of a fresh install', async () => {
    await services.backups.deleteAll();
    await flushPromises();
    expect(await takeSnapshot(app)).toEqual(
      await takeSnapshot(await createTestServices()),
    );
  });

  test('removes firmware images and exported files', async () => {
    await app.files.write('firmware/image.bin', Uint8Array.of(1));
    await services.backups.deleteAll();
    expect([
      ...(await app.files.list('firmware')),
      ...(await app.files.list('exports')),
    ]).toEqual([]);
  });

  test('disconnects', async () => {
    await services.backups.deleteAll();
    expect(services.connections.store.getState()).toEqual({
      boat: null,
      sonar: null,
    });
  });

  test('forgets Home and the current water, also after a restart', async () => {
    expect(services.home.store.getState().homePosition).not.toBeNull();
    await services.backups.deleteAll();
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
    await services.backups.deleteAll();
    expect(services.depthMaps.find(water.id)).toBeUndefined();
  });

  test('works on a full disk', async () => {
    app.files.isDiskFull = true;
    await services.backups.deleteAll();
    expect(await app.files.list('scans')).toEqual([]);
  });
});

describe('a recording', () => {
  test.each([
    ['backup', () => createBackup(app)],
    ['restore', () => restoreBackup(app, backup)],
    ['delete all data', () => services.backups.deleteAll()],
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
    expect(await getRefusal(restoreBackup(app, backup, {confirm}))).toEqual({
      reason: 'recording',
    });
  });
});

test.each([
  ['restore', () => restoreBackup(app, backup)],
  ['delete all data', () => services.backups.deleteAll()],
])('%s does not disconnect a boat on a mission', async (_, run) => {
  await services.missions.sendBoat({
    target: getLakePosition(0, 40),
    hopperIndex: null,
    returnAfter: false,
  });
  expect(await getRefusal(run())).toEqual({reason: 'mission'});
  expect(services.connections.store.getState().boat.state).toBe('connected');
});
