import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {ROVER_MODE} from '../../../protocols/mavlink/constants';
import {getLakePosition} from '../../support/createRecord';
import {advanceTime, waitUntilSettled} from '../../support/fakeTimers';
import {connectBoat, shiftWallClock} from './boatHarness';

const WEEK_MS = 7 * 24 * 3_600_000;

let harness, rover;

function setArmed(armed) {
  return waitUntilSettled(harness.services.boatControls.setArmed(armed));
}

async function connectArduPilot(hasReceiver = false) {
  harness = await connectBoat('mavlink');
  ({rover} = harness.boat.device);
  if (hasReceiver) {
    await setArmed(false);
    harness.services.connections.disconnect('boat');
    rover.configure({hasReceiver});
    rover.reboot();
    await harness.connect();
    await setArmed(true);
  }
}

async function driveBoat(durationMs) {
  harness.drive();
  await advanceTime(durationMs);
  harness.services.driving.release();
}

/** The system may suspend or kill the app once the phone is locked, which ends the heartbeats. */
async function lockPhone() {
  harness.phone.setForeground(false);
  await advanceTime(100);
  harness.simulation.setFailure('signalLoss', true);
  await advanceTime(8000);
}

describe.each([false, true])('near Home with hasReceiver %s', hasReceiver => {
  beforeEach(() => connectArduPilot(hasReceiver));

  it('stays stopped when the phone locks just after driving', async () => {
    await driveBoat(6000);
    await advanceTime(500);
    await lockPhone();
    expect(rover.isManeuvering).toBe(false);
  });

  it('stays stopped after a Disconnect that follows driving', async () => {
    await driveBoat(6000);
    await advanceTime(2000);
    harness.services.connections.disconnect('boat');
    await advanceTime(8000);
    expect(rover.isManeuvering).toBe(false);
  });

  it('stays stopped when the phone locks without driving', async () => {
    await lockPhone();
    expect(rover.isManeuvering).toBe(false);
  });

  it('reports that it stays stopped without a fix', async () => {
    harness.simulation.setFailure('gpsLoss', true);
    await driveBoat(2000);
    await advanceTime(6000);
    expect(harness.getConnection().status.failsafe).toBe('stop');
  });
});

it('leaves a boat near Home to its transmitter while the app is open', async () => {
  await connectArduPilot(true);
  await driveBoat(2000);
  await advanceTime(5000);
  rover.setMode(ROVER_MODE.MANUAL);
  await advanceTime(5000);
  expect(rover.mode).toBe(ROVER_MODE.MANUAL);
});

it('stays stopped where it was armed while the Home question is open', async () => {
  await connectArduPilot();
  const {device} = harness.getConnection();
  await setArmed(false);
  harness.services.home.move(getLakePosition(5, 0));
  await harness.restartApp(() => shiftWallClock(WEEK_MS));
  await waitUntilSettled(harness.services.connections.connect(device));
  await advanceTime(8000);
  await setArmed(true);
  await driveBoat(5000);
  await advanceTime(2000);
  await harness.loseLink();
  await advanceTime(3000);
  expect(rover.isManeuvering).toBe(false);
});

it('comes Home when the phone locks with the boat out on the water', async () => {
  await connectArduPilot();
  await driveBoat(20_000);
  await advanceTime(2000);
  await lockPhone();
  await advanceTime(40_000);
  expect(getDistanceM(rover.physics.position, LANDMARKS.launch)).toBeLessThan(
    3,
  );
});
