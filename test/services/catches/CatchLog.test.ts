import {connectAndAcquireFix} from '../../../dev/connectSimulatedDevice';
import {getLakePosition} from '../../support/createRecord';
import {createTestServices} from '../../support/createTestServices';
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

function reportActivity(waterId) {
  return app.services.visits.reportActivity({waterId, timeMs: Date.now()});
}

async function readDraftAfterRestart() {
  await advanceTime();
  const {services} = await createTestServices({environment: app});
  return services.catchLog.store.getState().draft;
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

  test('has the bait time of a rod that was left alone for two nights', async () => {
    await castRod(app);
    skipHours(40);
    await app.services.visits.load();
    expect((await openDraft()).record.baitDurationS).toBe(40 * 3600);
  });

  test('has no bait time from last weekend', async () => {
    await castRod(app);
    skipHours(5 * 24);
    expect((await openDraft()).record.baitDurationS).toBeNull();
  });

  test('has no bait time from before a visit to another water', async () => {
    await castRod(app);
    skipHours(5);
    await reportActivity((await records.waters.create('River', null)).id);
    skipHours(5);
    await reportActivity(app.water.id);
    expect((await openDraft()).record.baitDurationS).toBeNull();
  });

  test.each([
    ['moved', id => records.spots.update(id, getLakePosition(90, 90))],
    ['deleted', id => records.spots.remove(id)],
  ])(
    'has only the position of a bait whose spot was %s',
    async (_, changeSpot) => {
      await castRod(app);
      await changeSpot(app.spot.id);
      const {lat, lon} = app.spot;
      expect((await openDraft()).record).toMatchObject({
        lat,
        lon,
        spotId: null,
        depthM: null,
      });
    },
  );

  test('has no bait time from before the previous fish', async () => {
    await castRod(app);
    await catchLog.add((await openDraft()).record);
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
    await Promise.all([catchLog.add(record), catchLog.add(record)]);
    expect(await records.catches.list()).toEqual([record]);
  });

  test('is saved after its spot has been deleted', async () => {
    const {record} = await openDraft();
    await records.spots.remove(app.spot.id);
    await catchLog.add(record);
    expect(await records.catches.list()).toEqual([{...record, spotId: null}]);
  });
});

test('a failed save leaves the rod baited', async () => {
  await castRod(app);
  const {record} = await openDraft();
  await setDatabaseReadOnly(app, true);
  await expect(catchLog.add(record)).rejects.toThrow('readonly');
  expect((await records.rods.get(app.rod.id)).baitedAt).not.toBeNull();
});

test('a fish whose save failed is offered again after a restart', async () => {
  const draft = await openDraft();
  await setDatabaseReadOnly(app, true);
  await expect(catchLog.saveDraft(draft)).rejects.toThrow('readonly');
  await setDatabaseReadOnly(app, false);
  expect(await readDraftAfterRestart()).toEqual({
    ...draft,
    hasSaveFailed: true,
  });
});

test('a fish that was saved just before a kill is not offered again', async () => {
  await catchLog.add((await openDraft()).record);
  expect(await readDraftAfterRestart()).toBeNull();
});

test('a fish on a rod that was out for three nights makes them one visit', async () => {
  await reportActivity(app.water.id);
  skipHours(48);
  await castRod(app);
  const [{startedAt}, earlierVisit] = await records.visits.list();
  skipHours(24);
  await reportActivity(app.water.id);
  skipHours(40);
  await catchLog.add((await openDraft()).record);
  expect(await records.visits.list()).toMatchObject([
    {startedAt, endedAt: null},
    earlierVisit,
  ]);
});

test('a rod that was baited again before the save stays baited', async () => {
  const {record} = await openDraft();
  skipHours(0.2);
  await castRod(app);
  await catchLog.add(record);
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
  await catchLog.add(record);
  expect(record[field]).not.toBeNull();
  await records[kind].remove(record[field]);
  expect(await records.catches.list()).toEqual([{...record, [field]: null}]);
});

test('moving a spot leaves its catches where they were caught', async () => {
  const {record} = await openDraft();
  await catchLog.add(record);
  await records.spots.update(app.spot.id, getLakePosition(40, 40));
  expect(await records.catches.list()).toEqual([record]);
});

test("a temperature from another water is not the visit's", async () => {
  await castRod(app);
  await app.services.currentWater.create('River', null);
  app.services.sonar.store.setState({depthM: 2, tempC: 9});
  expect(await records.visits.list()).toMatchObject([{waterTempC: null}]);
});
