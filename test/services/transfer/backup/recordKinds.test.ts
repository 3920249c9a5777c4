import {RECORD_KIND_NAMES} from '../../../../models/recordKinds';
import {DATABASE_NAME} from '../../../../services/database/openDatabase';
import {deleteAllData} from '../../../../services/transfer/backup/deleteAllData';
import {createTestServices} from '../../../support/createTestServices';
import {
  createBackupBytes,
  createFilledApp,
  editBackup,
  restoreBackupBytes,
} from './support';

// As the first release stored it, with every capability that it knew.
const RELEASED_DEVICE = {
  id: '2F0031',
  kind: 'boat',
  model: 'ArduPilot Rover',
  firmware: '4.6.2',
  capabilities:
    'sonar echo fish gps battery joystick hopper lights autopilot activation firmwareUpdate arming failsafe outputChannels'.split(
      ' ',
    ),
  entitlements: {sonar: 'active', autopilot: 'active'},
  batteryLayout: 'single',
  hopperCount: 2,
  maxWaypointCount: 250,
  reportedTransducerOffsetM: 0.1,
  name: 'Rover',
  transport: 'wifi',
  address: {
    protocol: 'mavlink',
    endpoint: {type: 'udp', host: '127.0.0.1', port: 14550},
  },
  lastConnectedAt: '2026-06-01T05:00:00.000Z',
  lastBattery: {batteryV: [12.1], batteryPct: [null]},
  positionSource: 'own',
  transducerOffsetM: 0.2,
  outputChannels: {hopperServos: [9, 10], lightRelay: 0},
};

/** Of every SQL table, including any that the table of kinds lacks. */
async function countRowsByTable({sqlite}) {
  const connection = await sqlite.open(DATABASE_NAME);
  const tables = await connection.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowCounts = {};
  for (const {name} of tables) {
    rowCounts[name] = (await connection.query(`SELECT 1 FROM ${name}`)).length;
  }
  return rowCounts;
}

test('a backup restores the rows of every table in the database', async () => {
  const source = await createFilledApp();
  const expectedCounts = await countRowsByTable(source);
  expect(Object.keys(expectedCounts)).toEqual(
    expect.arrayContaining(RECORD_KIND_NAMES),
  );
  expect(Object.values(expectedCounts)).not.toContain(0);

  const app = await createTestServices();
  await restoreBackupBytes(app, await createBackupBytes(source));
  expect(await countRowsByTable(app)).toEqual(expectedCounts);
});

test('Delete all data empties every table in the database', async () => {
  const app = await createFilledApp();
  await deleteAllData(app.services);
  expect(new Set(Object.values(await countRowsByTable(app)))).toEqual(
    new Set([0]),
  );
});

test('a device row of the first release opens whole', async () => {
  const {services, sqlite} = await createTestServices();
  const connection = await sqlite.open(DATABASE_NAME);
  await connection.query('INSERT INTO devices VALUES (?, ?, ?)', [
    RELEASED_DEVICE.id,
    RELEASED_DEVICE.lastConnectedAt,
    JSON.stringify(RELEASED_DEVICE),
  ]);
  expect(await services.records.devices.list()).toEqual([RELEASED_DEVICE]);
});

test('a device in a backup of the first release is restored whole', async () => {
  const app = await createTestServices();
  const line = JSON.stringify({type: 'devices', value: RELEASED_DEVICE});
  await restoreBackupBytes(
    app,
    editBackup(await createBackupBytes(app), {
      editRecords: text => `${text}${line}\n`,
    }),
  );
  expect(await app.services.records.devices.list()).toEqual([RELEASED_DEVICE]);
});

test("a backup keeps a boat's hopper and pack settings", async () => {
  const source = await createTestServices();
  const device = {
    ...RELEASED_DEVICE,
    packType: 'lithium3S',
    packCapacityMah: 10_000,
    outputChannels: {
      hopperServos: [9],
      hopperTravels: [
        {openPulseUs: 1800, closedPulseUs: null, openDurationS: 2},
      ],
      lightRelay: null,
    },
  };
  await source.services.records.devices.save(device);
  const app = await createTestServices();
  await restoreBackupBytes(app, await createBackupBytes(source));
  expect(await app.services.records.devices.list()).toEqual([device]);
});
