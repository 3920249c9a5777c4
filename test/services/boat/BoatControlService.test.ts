import {connectBoat, waitUntilSettled} from './boatHarness';

let harness;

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
