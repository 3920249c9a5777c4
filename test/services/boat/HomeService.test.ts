import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {getLakePosition} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {ACQUISITION_MS, RELOCATION_MS} from '../../support/fixDurations';
import {returnHome} from '../../support/startMission';
import {connectBoat, planRoute, shiftWallClock} from './boatHarness';

const HOUR_MS = 60 * 60 * 1000;
const NEAR = getLakePosition(0, 60);
const FAR = getLakePosition(0, 230);

let harness;

beforeEach(async () => {
  harness = await connectBoat();
  harness.boat.device.sonar.stop();
});

function expectHomeAt(position) {
  expect(getDistanceM(harness.getHome().homePosition, position)).toBeLessThan(
    0.1,
  );
}

async function restartAndConnectAt(position, elapsedMs) {
  await harness.restartApp(() => shiftWallClock(elapsedMs));
  harness.boat.device.setPosition(position);
  await harness.connect();
}

it('takes the first fix, however late it comes', async () => {
  harness.simulation.setFailure('gpsLoss', true);
  harness.services.home.clear();
  await restartAndConnectAt(NEAR, HOUR_MS);
  expect(harness.getHome().homePosition).toBeNull();
  harness.simulation.setFailure('gpsLoss', false);
  await advanceTime(ACQUISITION_MS);
  expectHomeAt(NEAR);
});

it('is the launch position of a boat that is driven off at once', async () => {
  harness.services.home.clear();
  await harness.restartApp();
  await waitUntilSettled(
    harness.services.connections.connect(harness.boat.device.address),
  );
  await advanceTime(100);
  harness.drive();
  await advanceTime(ACQUISITION_MS);
  expectHomeAt(LANDMARKS.launch);
});

it('is kept across a restart within 12 hours', async () => {
  await restartAndConnectAt(NEAR, 11 * HOUR_MS);
  expectHomeAt(LANDMARKS.launch);
  expect(harness.getHome().isConfirmed).toBe(true);
});

describe.each([
  ['after 12 hours', 13 * HOUR_MS],
  ['after the clock was put back by days', -72 * HOUR_MS],
])('with the boat at a spot %s', (_, offsetMs) => {
  beforeEach(async () => {
    await harness.startRoute(planRoute([0, 10], [0, 20]));
    await waitUntil(() => harness.getPhase() === 'idle');
  });

  it('stays across a restart', async () => {
    await harness.restartApp(() => shiftWallClock(offsetMs));
    await harness.connect();
    expectHomeAt(LANDMARKS.launch);
  });

  it('stays across a lost link', async () => {
    await harness.loseLink();
    shiftWallClock(offsetMs);
    await harness.restoreLink();
    await advanceTime(ACQUISITION_MS);
    expectHomeAt(LANDMARKS.launch);
  });

  it('is returned to once the angler keeps it', async () => {
    const {home} = harness.services;
    shiftWallClock(offsetMs);
    await advanceTime(1000);
    home.confirm();
    await waitUntilSettled(returnHome(harness.services));
    await waitUntil(() => harness.getPhase() === 'idle');
    expect(
      getDistanceM(harness.boat.physics.position, LANDMARKS.launch),
    ).toBeLessThan(2);
  });
});

it('asks nothing a week later when the boat is at Home', async () => {
  await restartAndConnectAt(LANDMARKS.launch, 7 * 24 * HOUR_MS);
  expect(harness.getAlerts()).toEqual([]);
});

it('is not set where a boat is found under way', async () => {
  await harness.startRoute();
  await harness.restartApp(() => harness.services.adapters.keyValue.clear());
  await harness.connect();
  harness.services.autopilot.stop();
  await advanceTime(3000);
  expect(harness.getHome().homePosition).toBeNull();
});

it('does not move onto the lake when it expires during a trip', async () => {
  await restartAndConnectAt(NEAR, 12 * HOUR_MS - 30_000);
  await advanceTime(40_000);
  await harness.loseLink();
  await harness.restoreLink();
  expectHomeAt(LANDMARKS.launch);
});

it('keeps a moved position across a restart', async () => {
  harness.services.home.move(NEAR);
  await harness.restartApp();
  expectHomeAt(NEAR);
});

it('keeps the trail across a restart', async () => {
  harness.drive();
  await advanceTime(15_000);
  harness.phone.setForeground(false);
  const {trail} = harness.getHome();
  await harness.restartApp();
  expect(trail.length).toBeGreaterThan(10);
  expect(harness.getHome().trail).toEqual(trail);
});

it('is removed when its boat is forgotten', async () => {
  await harness.services.connections.forget(harness.getConnection().device.id);
  await advanceTime(100);
  expect(harness.getHome().homePosition).toBeNull();
});

it('starts without a Home when the stored one is unreadable', async () => {
  const {keyValue} = harness.services.adapters;
  await harness.restartApp(() => keyValue.setItem('homes', '{"home":'));
  expect(harness.getHome().homePosition).toBeNull();
});

describe('when the boat connects over 200 m away', () => {
  it('blocks Return until the angler answers', async () => {
    await restartAndConnectAt(FAR, HOUR_MS);
    expect(harness.getAlerts()).toMatchObject([{distanceM: 230}]);
    expect(harness.services.missions.getBlocker('return')).toBe(
      'homeUnconfirmed',
    );
    harness.services.home.confirm();
    expect(harness.services.missions.getBlocker('return')).toBeNull();
  });

  it('can be moved to the boat', async () => {
    await restartAndConnectAt(FAR, HOUR_MS);
    harness.services.home.moveToLaunch();
    expectHomeAt(FAR);
  });

  it.each([100, ACQUISITION_MS])(
    'can be moved to the launch after driving off %i ms after connecting',
    async delayMs => {
      await harness.restartApp();
      harness.boat.device.setPosition(FAR);
      const {connections, driving, home} = harness.services;
      await waitUntilSettled(connections.connect(harness.boat.device.address));
      await advanceTime(delayMs);
      harness.drive();
      await advanceTime(15_000);
      driving.release();
      home.moveToLaunch();
      expectHomeAt(FAR);
    },
  );

  it('asks nothing during a mission', async () => {
    await harness.startRoute();
    await harness.restartApp(() => (harness.boat.physics.position = FAR));
    await waitUntil(() => harness.getPhase() === 'running');
    await advanceTime(ACQUISITION_MS);
    expect(harness.getHome().isConfirmed).toBe(true);
  });

  it('asks nothing after a short loss of the link', async () => {
    harness.boat.device.setPosition(FAR);
    await harness.loseLink();
    await harness.restoreLink();
    await advanceTime(RELOCATION_MS);
    expect(harness.getHome().isConfirmed).toBe(true);
  });
});

it('needs confirmation when a Stop from last week is still pending', async () => {
  await harness.startRoute();
  await harness.loseLink();
  harness.services.autopilot.stop();
  shiftWallClock(7 * 24 * HOUR_MS);
  harness.boat.device.boat.autopilot.abort();
  harness.boat.device.setPosition(NEAR);
  harness.boat.dropAcknowledgement('abort');
  await harness.restoreLink();
  await advanceTime(RELOCATION_MS);
  expect(harness.getHome().isConfirmed).toBe(false);
});

it('does not move onto the lake when it expires during a mission that ends while the app is closed', async () => {
  await restartAndConnectAt(LANDMARKS.launch, 12 * HOUR_MS - 30_000);
  await harness.startRoute(planRoute([0, 20], [0, 40]));
  await harness.restartApp(() => advanceTime(60_000));
  await advanceTime(ACQUISITION_MS);
  expect(harness.getPhase()).toBe('idle');
  expectHomeAt(LANDMARKS.launch);
});

describe('with a second boat', () => {
  async function connectSecondBoat() {
    const {lockedBoat} = harness.simulation.devices;
    lockedBoat.setPosition(FAR);
    await waitUntilSettled(
      harness.services.connections.connect(lockedBoat.address),
    );
    await advanceTime(ACQUISITION_MS);
  }

  it("is that boat's own first fix", async () => {
    await connectSecondBoat();
    expectHomeAt(FAR);
  });

  it("is not the first boat's while the second has no fix", async () => {
    harness.simulation.setFailure('gpsLoss', true);
    await connectSecondBoat();
    expect(harness.getHome().homePosition).toBeNull();
  });

  it('is kept for the first boat, which is still out on the lake', async () => {
    await harness.startRoute();
    await connectSecondBoat();
    await advanceTime(20_000);
    await harness.connect();
    expectHomeAt(LANDMARKS.launch);
  });

  it('is kept for the first boat across a restart', async () => {
    await connectSecondBoat();
    await restartAndConnectAt(NEAR, HOUR_MS);
    expectHomeAt(LANDMARKS.launch);
  });
});
