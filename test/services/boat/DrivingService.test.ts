import {advanceTime} from '../../support/fakeTimers';
import {connectBoat, FULL_AHEAD, shiftWallClock} from './boatHarness';

let harness;

beforeEach(async () => {
  harness = await connectBoat();
});

function getThrottles() {
  return harness.boat.device.receivedCommands
    .filter(({type}) => type === 'joystick')
    .map(({throttle}) => throttle);
}

it('sends the joystick at 10 Hz, however often it moves', async () => {
  harness.drive();
  for (let index = 0; index < 200; index++) {
    harness.services.driving.move(FULL_AHEAD);
    await advanceTime(10);
  }
  expect(getThrottles()).toEqual(Array(20).fill(1));
});

it('keeps that rate when the clock jumps backwards', async () => {
  harness.drive();
  shiftWallClock(-3_600_000);
  await advanceTime(1000);
  expect(getThrottles()).toHaveLength(10);
});

it('sends zero on release without waiting for a timer', async () => {
  harness.drive();
  await advanceTime(150);
  harness.services.driving.release();
  await advanceTime(0);
  expect(getThrottles()).toEqual([1, 0]);
});

it('sends no command after release', async () => {
  harness.drive();
  harness.services.driving.release();
  await advanceTime(5000);
  expect(getThrottles()).toEqual([0, 0, 0]);
});

it('ends a pulse after one second', async () => {
  harness.services.driving.sendPulse(FULL_AHEAD);
  await advanceTime(900);
  expect(harness.boat.physics.throttle).toBe(1);
  await advanceTime(100);
  expect(harness.boat.physics.throttle).toBe(0);
});

it('does not end a touch for a pulse that was made without a link', async () => {
  harness.phone.setForeground(false);
  harness.services.driving.sendPulse(FULL_AHEAD);
  harness.services.driving.sendPulse(FULL_AHEAD);
  harness.phone.setForeground(true);
  harness.drive();
  await advanceTime(1500);
  expect(harness.boat.physics.throttle).toBe(1);
});

it('stops the motors when a system overlay takes the touches', async () => {
  harness.drive();
  await advanceTime(500);
  harness.phone.setInteractive(false);
  await advanceTime(0);
  expect(harness.boat.physics.throttle).toBe(0);
});

it('ignores a touch under a system overlay', async () => {
  harness.phone.setInteractive(false);
  harness.drive();
  await advanceTime(500);
  expect(getThrottles()).toEqual([]);
});
