import {connectAndAcquireFix} from '../../../dev/connectSimulatedDevice';
import {getVisitFilter} from '../../../models/visit';
import {getLakePosition} from '../../support/createRecord';
import {createTestServices} from '../../support/createTestServices';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {sendBoat} from '../../support/startMission';
import {
  castRod,
  createCatch,
  createFishingApp,
  HOUR_MS,
  setDatabaseReadOnly,
  skipHours,
} from './support';

let app;
let services;
let records;

beforeEach(async () => {
  app = await createFishingApp();
  ({services} = app);
  ({records} = services);
});

const getVisit = () => services.visits.store.getState().visit;

function connectBoat() {
  return waitUntilSettled(
    connectAndAcquireFix(services, app.simulation, 'fullBoat'),
  );
}

async function recordScan() {
  services.recorder.start();
  await advanceTime(3000);
  await waitUntilSettled(services.recorder.stop());
}

async function restartApp() {
  await services.disposer.dispose();
  ({services} = await createTestServices({environment: app}));
}

async function selectLaunchSite() {
  const site = await services.launchSites.create(
    'The Point',
    getLakePosition(0, 0),
  );
  services.disposer.add(services.location.acquire());
  await waitUntil(() => services.location.getPosition());
  await services.launchSites.select(site);
  await advanceTime();
  return site;
}

describe('a visit starts with', () => {
  test('a cast', async () => {
    await castRod(app);
    expect(getVisit()).toMatchObject({waterId: app.water.id, endedAt: null});
  });

  test('a trip', async () => {
    await connectBoat();
    await waitUntilSettled(sendBoat(services, {target: app.spot}));
    expect(getVisit().waterId).toBe(app.water.id);
  });

  test('a release, which belongs to it', async () => {
    await connectBoat();
    await waitUntilSettled(services.boatControls.releaseHopper(0));
    await advanceTime();
    expect(await records.baitDrops.count(getVisitFilter(getVisit()))).toBe(1);
  });

  test.each([false, true])(
    'a scan, which belongs to it (GPS lost: %s)',
    async isGpsLost => {
      app.simulation.setFailure('gpsLoss', isGpsLost);
      await connectBoat();
      await recordScan();
      expect(await records.scans.count(getVisitFilter(getVisit()))).toBe(1);
    },
  );

  test('a fish, which belongs to it', async () => {
    await services.catchLog.add(createCatch({waterId: app.water.id}));
    expect(await records.catches.count(getVisitFilter(getVisit()))).toBe(1);
  });

  test('a launch site that is selected on the bank', async () => {
    const site = await selectLaunchSite();
    expect(getVisit().launchSiteId).toBe(site.id);
  });
});

describe('no visit starts with', () => {
  test('a connection alone', async () => {
    await connectBoat();
    expect(await records.visits.count()).toBe(0);
  });

  test('a launch site that is selected at home', async () => {
    app.phone.position = getLakePosition(20_000, 0);
    await selectLaunchSite();
    expect(await records.visits.count()).toBe(0);
  });

  test('a catch that is added for this morning', async () => {
    const record = createCatch({waterId: app.water.id});
    skipHours(5);
    await services.catchLog.add(record);
    expect(await records.visits.count()).toBe(0);
  });
});

test('a visit lasts through a winter night with a restart', async () => {
  await castRod(app);
  const {id} = getVisit();
  skipHours(17);
  await restartApp();
  expect(getVisit().id).toBe(id);
});

test('each activity restarts the timeout', async () => {
  for (let castCount = 0; castCount < 3; castCount++) {
    await castRod(app);
    skipHours(17);
  }
  expect(await records.visits.count()).toBe(1);
});

test.each([
  ['a launch', restartApp],
  ['a return to the foreground', () => app.phone.setForeground(true)],
  ['the next activity', () => castRod(app)],
])(
  '%s after the timeout ends the visit at its last activity',
  async (_, act) => {
    await castRod(app);
    const {id, lastActivityAt} = getVisit();
    skipHours(18);
    await act();
    await advanceTime();
    expect((await records.visits.get(id)).endedAt).toBe(lastActivityAt);
  },
);

test('the timeout ends a visit while the app is open', async () => {
  await castRod(app);
  jest.setSystemTime(Date.now() + 18 * HOUR_MS - 1000);
  await restartApp();
  await advanceTime(1000);
  expect(getVisit()).toBeNull();
});

test('an activity at another water ends the visit', async () => {
  await castRod(app);
  skipHours(2);
  const river = await records.waters.create('River', null);
  await services.catchLog.add(createCatch({waterId: river.id}));
  expect(await records.visits.list()).toMatchObject([
    {waterId: river.id, endedAt: null},
    {waterId: app.water.id, endedAt: expect.any(String)},
  ]);
});

test('ending a visit by hand reels in its rods', async () => {
  await castRod(app);
  await services.visits.end(getVisit());
  expect((await records.rods.get(app.rod.id)).baitedAt).toBeNull();
});

test('a fish from before the end does not reopen the visit', async () => {
  await castRod(app);
  const record = createCatch({waterId: app.water.id});
  skipHours(0.1);
  await services.visits.end(getVisit());
  await services.catchLog.add(record);
  expect(getVisit()).toBeNull();
});

test('a visit that could not be saved starts with the next activity', async () => {
  await setDatabaseReadOnly(app, true);
  await services.visits.reportActivity({
    waterId: app.water.id,
    timeMs: Date.now(),
  });
  await setDatabaseReadOnly(app, false);
  await castRod(app);
  expect(await records.visits.count()).toBe(1);
});

test('naming the water of a visit assigns the visit to it', async () => {
  const position = getLakePosition(20_000, 0);
  await services.catchLog.add(createCatch(position));
  const water = await services.currentWater.create('New Pit', position);
  expect(await records.visits.list()).toMatchObject([{waterId: water.id}]);
});

test('a cast by hand belongs to its visit', async () => {
  await castRod(app);
  expect(
    await records.baitDrops.list(getVisitFilter(getVisit())),
  ).toMatchObject([{rodNumber: 2, spotId: app.spot.id, hopperIndexes: []}]);
});
