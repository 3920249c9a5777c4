import {connectAndAcquireFix} from '../../../dev/connectSimulatedDevice';
import {getLakePosition} from '../../support/createRecord';
import {advanceTime, waitUntilSettled} from '../../support/fakeTimers';
import {
  castRod,
  createFishingApp,
  setDatabaseReadOnly,
  skipHours,
} from './support';

let app;
let catchLog;
let records;

beforeEach(async () => {
  app = await createFishingApp();
  ({catchLog, records} = app.services);
});

async function openDraft() {
  const [rod] = await records.rods.listWithSpots(app.water.id);
  catchLog.openDraft(rod);
  return catchLog.store.getState().draft;
}

/** Returns the temperature that the sonar showed before it was switched off. */
async function measureTemperature() {
  const {services, simulation} = app;
  await castRod(app);
  await waitUntilSettled(
    connectAndAcquireFix(services, simulation, 'fullBoat'),
  );
  const {tempC} = services.sonar.store.getState();
  services.connections.disconnect('boat');
  await advanceTime(500);
  return tempC;
}

describe('a draft', () => {
  test("has the position and depth of the rod's spot", async () => {
    const {id, lat, lon, depthM, waterId} = app.spot;
    expect((await openDraft()).record).toMatchObject({
      rodNumber: 2,
      spotId: id,
      lat,
      lon,
      depthM,
      waterId,
    });
  });

  test('has the time since the rod was baited', async () => {
    await castRod(app);
    skipHours(7.5);
    expect((await openDraft()).record.baitDurationS).toBe(27_000);
  });

  test('has no bait time from an earlier visit', async () => {
    await castRod(app);
    skipHours(30);
    await app.services.visits.reportActivity({
      waterId: app.water.id,
      timeMs: Date.now(),
    });
    expect((await openDraft()).record.baitDurationS).toBeNull();
  });

  test('has no bait time from before the previous fish', async () => {
    await castRod(app);
    await catchLog.saveLanded((await openDraft()).record);
    skipHours(1);
    expect((await openDraft()).record.baitDurationS).toBeNull();
  });

  test('has no temperature without a reading', async () => {
    await castRod(app);
    expect((await openDraft()).record.waterTempC).toBeNull();
  });

  test("has the evening's temperature in the morning", async () => {
    const tempC = await measureTemperature();
    skipHours(10);
    expect((await openDraft()).record.waterTempC).toBeCloseTo(tempC, 0);
  });

  test("has no temperature from the visit's previous day", async () => {
    await measureTemperature();
    skipHours(12);
    await castRod(app);
    skipHours(12);
    expect((await openDraft()).record.waterTempC).toBeNull();
  });

  test('has no temperature from a sensor on the bank', async () => {
    await castRod(app);
    app.services.sonar.store.setState({depthM: null, tempC: 31});
    expect((await openDraft()).record.waterTempC).toBeNull();
  });

  test('has no position without a spot, a fix or a launch site', async () => {
    catchLog.openDraft(null);
    expect(catchLog.store.getState().draft.record).toMatchObject({
      lat: null,
      lon: null,
      waterId: app.water.id,
    });
  });

  test('has the bait time of a cast that was slow to save', async () => {
    const casting = castRod(app);
    skipHours(0.01);
    await casting;
    expect((await openDraft()).record.baitDurationS).toBe(36);
  });

  test('is stored once when it is saved twice', async () => {
    const {record} = await openDraft();
    await Promise.all([
      catchLog.saveLanded(record),
      catchLog.saveLanded(record),
    ]);
    expect(await records.catches.list()).toEqual([record]);
  });

  test('is saved after its spot has been deleted', async () => {
    const {record} = await openDraft();
    await records.spots.remove(app.spot.id);
    await catchLog.saveLanded(record);
    expect(await records.catches.list()).toEqual([{...record, spotId: null}]);
  });
});

test('a failed save leaves the rod baited', async () => {
  await castRod(app);
  const {record} = await openDraft();
  await setDatabaseReadOnly(app, true);
  await expect(catchLog.saveLanded(record)).rejects.toThrow('readonly');
  expect((await records.rods.get(app.rod.id)).baitedAt).not.toBeNull();
});

test('a rod that was baited again before the save stays baited', async () => {
  const {record} = await openDraft();
  skipHours(0.2);
  await castRod(app);
  await catchLog.saveLanded(record);
  expect((await records.rods.get(app.rod.id)).baitedAt).not.toBeNull();
});

test.each([
  ['spots', 'spotId'],
  ['launchSites', 'launchSiteId'],
  ['waters', 'waterId'],
])('deleting from %s changes only the %s of a catch', async (kind, field) => {
  const {launchSites} = app.services;
  const site = await launchSites.create('The Point', getLakePosition(0, 0));
  await waitUntilSettled(launchSites.select(site));
  const {record} = await openDraft();
  await catchLog.saveLanded(record);
  expect(record[field]).not.toBeNull();
  await records[kind].remove(record[field]);
  expect(await records.catches.list()).toEqual([{...record, [field]: null}]);
});

test('moving a spot leaves its catches where they were caught', async () => {
  const {record} = await openDraft();
  await catchLog.saveLanded(record);
  await records.spots.update(app.spot.id, getLakePosition(40, 40));
  expect(await records.catches.list()).toEqual([record]);
});

test("a temperature from another water is not the visit's", async () => {
  await castRod(app);
  await app.services.currentWater.create('River', null);
  app.services.sonar.store.setState({depthM: 2, tempC: 9});
  expect(await records.visits.list()).toMatchObject([{waterTempC: null}]);
});
