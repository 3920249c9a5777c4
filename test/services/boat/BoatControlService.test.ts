import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {connectBoat} from './boatHarness';

let harness;

describe('releaseHopper', () => {
  beforeEach(async () => {
    harness = await connectBoat();
  });

  it('refuses a second release of a hopper while the first is unanswered', async () => {
    const {boatControls} = harness.services;
    const firstRelease = boatControls.releaseHopper(0);
    await expect(boatControls.releaseHopper(0)).rejects.toMatchObject({
      failure: 'busy',
    });
    await waitUntilSettled(firstRelease);
    expect(harness.boat.getReleaseCounts()).toEqual([1, 0]);
  });

  it("confirms a release from the boat's status when the acknowledgement is lost", async () => {
    harness.boat.dropAcknowledgement('releaseHopper');
    expect(
      await waitUntilSettled(harness.services.boatControls.releaseHopper(0)),
    ).toBe('released');
  });
});

describe('a correction that needs a reboot', () => {
  const correctFinding = () =>
    waitUntilSettled(
      harness.services.boatControls.correctFindings([{code: 'rebootPending'}]),
    );

  beforeEach(async () => {
    harness = await connectBoat('mavlink');
  });

  it('ends with the boat connected again', async () => {
    expect(await correctFinding()).toBe('rebooting');
    await waitUntil(() => harness.getConnection().state === 'lost');
    await waitUntil(() => harness.getConnection().state === 'connected');
    expect(harness.boat.device.rover.rebootCount).toBe(1);
  });

  it('leaves a boat on the lake armed', async () => {
    harness.drive();
    await advanceTime(15_000);
    harness.services.driving.release();
    await advanceTime(5000);
    expect(await correctFinding()).toBe('rebootPostponed');
    expect(harness.boat.device.rover).toMatchObject({
      isArmed: true,
      rebootCount: 0,
    });
  });
});
