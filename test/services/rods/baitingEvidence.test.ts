import {getDistanceM} from '../../../models/geometry';
import {getLakePosition} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {PROTOCOLS} from '../boat/boatHarness';
import {addRod, holdRod} from './rodActions';
import {connectWithKnownRod} from './rodHarness';

describe.each(PROTOCOLS)('a known rod on a %s boat', protocol => {
  // An ArduPilot boat can skip a release, so only one that was seen counts.
  const confirmsUnseenRelease = protocol === 'leadline';
  let harness;
  /** Without the one that confirmed the path. */
  const countReleases = () => harness.boat.getReleaseCounts()[0] - 1;
  const waitForRelease = () =>
    waitUntil(() => countReleases() > 0, 60_000, 100);
  const isBaited = () => harness.getRod().baitedAt !== null;
  const expectRefusedHold = () =>
    expect(harness.hold()).rejects.toMatchObject({blocker: 'missionActive'});

  beforeEach(async () => {
    harness = await connectWithKnownRod(protocol);
  });

  it('gets one release from two holds at once', async () => {
    const holds = [1, 1].map(number => holdRod(harness.services, number));
    const results = await waitUntilSettled(Promise.allSettled(holds));
    await harness.finishTrip();
    expect(results.map(({status}) => status)).toEqual([
      'fulfilled',
      'rejected',
    ]);
    expect(countReleases()).toBe(1);
  });

  it('gets no second release from a hold on the way back', async () => {
    await harness.hold();
    await waitForRelease();
    await advanceTime(5000);
    await expectRefusedHold();
    await harness.finishTrip();
    expect(countReleases()).toBe(1);
  });

  it('counts as baited from the moment of the release', async () => {
    await harness.hold();
    await waitUntil(() => isBaited() || countReleases() > 0, 60_000, 100);
    const releaseTimeMs = Date.now();
    expect(countReleases()).toBe(1);
    await harness.finishTrip();
    const delayMs = Date.parse(harness.getRod().baitedAt) - releaseTimeMs;
    expect(Math.abs(delayMs)).toBeLessThan(2000);
  });

  it('is named in the bait drop', async () => {
    const drops = await waitUntilSettled(
      harness.services.records.baitDrops.list(),
    );
    expect(drops).toMatchObject([{rodNumber: 1}]);
  });

  it('is not baited by a trip that was stopped on the way', async () => {
    await harness.hold();
    await advanceTime(3000);
    harness.services.autopilot.stop();
    await harness.finishTrip();
    expect([countReleases(), isBaited()]).toEqual([0, false]);
  });

  it('loses its earlier bait to a trip that was stopped on the way', async () => {
    await waitUntilSettled(harness.services.rods.markCast(harness.getRod().id));
    await harness.hold();
    await advanceTime(3000);
    harness.services.autopilot.stop();
    await harness.finishTrip();
    expect([countReleases(), isBaited()]).toEqual([0, false]);
  });

  it('has its fish where the bait fell, though the spot was moved during the trip', async () => {
    const {catchLog, records} = harness.services;
    await harness.hold();
    await waitUntilSettled(
      records.spots.update(harness.getRod().spotId, getLakePosition(30, 30)),
    );
    await waitForRelease();
    const releasePosition = {...harness.boat.physics.position};
    await harness.finishTrip();
    catchLog.openDraft(harness.getRod());
    const {record} = catchLog.store.getState().draft;
    expect(getDistanceM(record, releasePosition)).toBeLessThan(3);
  });

  it('is not baited by a trip that is refused for lack of a fix', async () => {
    harness.simulation.setFailure('gpsLoss', true);
    await advanceTime(5000);
    await expect(harness.hold()).rejects.toMatchObject({blocker: 'noFix'});
    await advanceTime(30_000);
    expect([countReleases(), isBaited()]).toEqual([0, false]);
  });

  it('is not baited by a trip to the spot that it had before', async () => {
    await harness.hold();
    await waitUntilSettled(
      addRod(harness.services, 1, getLakePosition(30, 30)),
    );
    await harness.finishTrip();
    expect(harness.getRod()).toMatchObject({
      baitedAt: null,
      confirmedPath: null,
    });
  });

  it('is not baited while a lost link hides the release', async () => {
    await harness.hold();
    await harness.loseLink();
    await advanceTime(40_000);
    await expectRefusedHold();
    expect(isBaited()).toBe(false);
  });

  it('gets one release from a boat that carries on without a link', async () => {
    await harness.hold();
    harness.boat.disableFailsafe();
    await harness.loseLink();
    await waitForRelease();
    await advanceTime(5000);
    await harness.restoreLink();
    await harness.finishTrip();
    expect([countReleases(), isBaited()]).toEqual([1, confirmsUnseenRelease]);
  });

  it.each([
    ['before', () => advanceTime(2000), true],
    ['at', waitForRelease, confirmsUnseenRelease],
    ['after', () => waitUntil(isBaited, 60_000, 250), true],
  ])(
    'gets one release across a restart %s the release',
    async (_, wait, expected) => {
      await harness.hold();
      await wait();
      await harness.restartApp();
      await expectRefusedHold();
      await waitUntil(() => harness.getConnection()?.status);
      await harness.finishTrip();
      expect([countReleases(), isBaited()]).toEqual([1, expected]);
    },
  );
});

it('does not count a rod with two hoppers as baited after only the first', async () => {
  const harness = await connectWithKnownRod('mavlink');
  const {boat, services} = harness;
  await waitUntilSettled(services.rods.setHoppers(harness.getRod().id, [0, 1]));
  await advanceTime(100);
  services.autopilot.onRelease(() => services.autopilot.stop());
  await harness.hold();
  await harness.finishTrip();
  expect(boat.getReleaseCounts()).toEqual([2, 0]);
  expect(harness.getRod().baitedAt).toBeNull();
});
