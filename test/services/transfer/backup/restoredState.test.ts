import {connectSimulatedDevice} from '../../../../dev/connectSimulatedDevice';
import {getLakePosition} from '../../../support/createRecord';
import {createTestServices} from '../../../support/createTestServices';
import {installFakeTimers, waitUntilSettled} from '../../../support/fakeTimers';
import {ACQUISITION_MS} from '../../../support/fixDurations';
import {
  createBackupBytes,
  editBackup,
  flushPromises,
  restoreBackupBytes,
} from './support';

const HOUR_MS = 60 * 60 * 1000;
const BOAT_ID = 'BB2-4F7A-91C3';

function createHome(position, ageMs) {
  return {
    deviceId: BOAT_ID,
    position,
    setAtMs: Date.now() - ageMs,
    trail: [position],
  };
}

/** Connects the boat once, because a Home without a saved boat is removed at launch. */
async function startWithHome(home) {
  const environment = await createTestServices();
  await connectSimulatedDevice(
    environment.services,
    environment.simulation,
    'fullBoat',
  );
  environment.services.connections.disconnect('boat');
  await flushPromises();
  await environment.adapters.keyValue.setItem('homes', JSON.stringify([home]));
  return createTestServices({environment});
}

describe('the current water', () => {
  let source;
  let expectedId;

  beforeEach(async () => {
    source = await createTestServices();
    const {currentWater, records} = source.services;
    const water = await currentWater.create('Chosen', null);
    expectedId = water.id;
    await records.waters.save({
      ...water,
      id: 'newer',
      createdAt: '2100-01-01T00:00:00.000Z',
    });
  });

  test('is restored on another phone', async () => {
    const app = await createTestServices();
    await app.services.currentWater.create('Replaced', null);
    await restoreBackupBytes(app, await createBackupBytes(source));
    expect(app.services.currentWater.store.getState().waterId).toBe(expectedId);
  });

  test('survives a restart after the restore', async () => {
    const app = await createTestServices();
    await restoreBackupBytes(app, await createBackupBytes(source));
    const {services} = await createTestServices({environment: app});
    expect(services.currentWater.store.getState().waterId).toBe(expectedId);
  });

  test('is the newest when the backup names one that it lacks', async () => {
    const app = await createTestServices();
    const editRecords = text =>
      text.replace(
        `"currentWaterId":"${expectedId}"`,
        '"currentWaterId":"unknown"',
      );
    await restoreBackupBytes(
      app,
      editBackup(await createBackupBytes(source), {editRecords}),
    );
    expect(app.services.currentWater.store.getState().waterId).toBe('newer');
  });
});

describe('Home', () => {
  const BACKUP_POSITION = getLakePosition(0, -1000);
  let backupHome;
  let backup;

  beforeEach(async () => {
    backupHome = createHome(BACKUP_POSITION, 2 * HOUR_MS);
    backup = await createBackupBytes(await startWithHome(backupHome));
  });

  test('is restored on another phone', async () => {
    const app = await createTestServices();
    await restoreBackupBytes(app, backup);
    expect(app.services.home.store.getState()).toMatchObject({
      homePosition: BACKUP_POSITION,
      trail: backupHome.trail,
    });
  });

  test('survives a restart after the restore', async () => {
    const app = await createTestServices();
    await restoreBackupBytes(app, backup);
    const {services} = await createTestServices({environment: app});
    expect(services.home.getHome(BOAT_ID)).toEqual(backupHome);
  });

  test("replaces the same boat's older Home", async () => {
    const app = await startWithHome(
      createHome(getLakePosition(0, 0), 3 * HOUR_MS),
    );
    await restoreBackupBytes(app, backup);
    expect(app.services.home.store.getState().homePosition).toEqual(
      BACKUP_POSITION,
    );
  });

  test("does not replace the same boat's newer Home", async () => {
    const newerHome = createHome(getLakePosition(0, 0), HOUR_MS);
    const app = await startWithHome(newerHome);
    await restoreBackupBytes(app, backup);
    expect(app.services.home.getHome(BOAT_ID)).toEqual(newerHome);
  });

  test('needs confirmation when the boat connects far from it', async () => {
    const app = await createTestServices();
    await restoreBackupBytes(app, backup);
    installFakeTimers();
    await waitUntilSettled(
      connectSimulatedDevice(app.services, app.simulation, 'fullBoat'),
    );
    await jest.advanceTimersByTimeAsync(ACQUISITION_MS);
    expect(app.services.home.store.getState().isConfirmed).toBe(false);
  });
});
