import assert from 'node:assert/strict';

import {isDrivingBlocked} from '../../models/boatCheck';
import {
  assertAtMost,
  assertMotorOff,
  MOTOR_RAMP_S,
} from './support/measurements';
import {createPosition} from './support/positions';
import {testBoat, testWithAndWithoutReceiver} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

/** Without a receiver, ArduPilot's default radio failsafe prevents arming. */
const ARMABLE = {parameters: {FS_THR_ENABLE: 0}};

testWithAndWithoutReceiver(
  'a boat without a link failsafe is not driven',
  ARMABLE,
  async ({app, observer}) => {
    await app.setArmed(true);
    app.holdJoystick(1);
    assertMotorOff(await observer.record(3));
    assert.ok(isDrivingBlocked(app.status));
  },
);

testBoat(
  'a boat without a link failsafe is not sent',
  ARMABLE,
  async ({app, observer}) => {
    await app.setArmed(true);
    await assert.rejects(app.sendBoat(createPosition(40)));
    assertMotorOff(await observer.record(3));
  },
);

testBoat(
  'a boat without a link failsafe obeys Stop during a Return',
  ARMABLE,
  async ({app, observer}) => {
    await app.setArmed(true);
    app.services.home.move(createPosition(60));
    await app.returnHome();
    await waitUntil(() => observer.state.speedMps > 1);
    app.services.autopilot.stop();
    assert.equal((await app.waitForMissionEnd()).outcome, 'stopped');
    await observer.record(MOTOR_RAMP_S);
    assertMotorOff(await observer.record(3));
  },
);

testBoat(
  'the hopper test uses the chosen positions for the chosen duration',
  {},
  async ({app, observer, report}) => {
    await app.correctBoat();
    const start = observer.state;
    await app.services.boatControls.testHopper({
      servo: 9,
      openPulseUs: 1250,
      closedPulseUs: 1750,
      openDurationS: 3,
    });
    await observer.record(1);
    const samples = observer.getSamplesSince(start);
    const open = samples.filter(({hopperPulseUs}) => hopperPulseUs === 1250);
    const durationS = open.at(-1).timeS - open[0].timeS;
    report('open for', durationS, 's');
    assertAtMost(Math.abs(durationS - 3), 0.6);
    assert.equal(observer.state.hopperPulseUs, 1750);
  },
);

testBoat(
  'the status has satellites and accuracy',
  {},
  async ({app, observer}) => {
    await observer.setParameter('SIM_GPS1_NUMSATS', 14);
    await observer.setParameter('SIM_GPS1_ACC', 1.5);
    await waitUntil(() => app.status.satelliteCount === 14);
    await waitUntil(() => app.status.accuracyM === 1.5);
  },
);
