import assert from 'node:assert/strict';

import {getDistanceM} from '../../models/geometry';
import {
  assertAtMost,
  assertMotorOff,
  getManualThrottleDurationS,
  MAX_MANUAL_THROTTLE_S,
} from './support/measurements';
import {getNorthM, LAUNCH_POSITION} from './support/positions';
import {testWithAndWithoutReceiver} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

/** From 2 m/s, with the motor off. */
const COASTING_M = 10;

testWithAndWithoutReceiver(
  'a boat that is driven out of range for 40 s comes back',
  {},
  async ({app, observer, prepare, cutLink, report}) => {
    await prepare();
    app.holdJoystick(0.7);
    await waitUntil(() => getNorthM(observer.state) > 15);
    const cut = cutLink();
    const samples = await observer.record(40);

    const throttleS = getManualThrottleDurationS(samples);
    const overrunM = Math.max(...samples.map(getNorthM)) - getNorthM(cut);
    const homeDistanceM = getDistanceM(observer.state, LAUNCH_POSITION);
    report('speed at the cut', cut.speedMps, 'm/s');
    report('throttle after the cut', throttleS, 's');
    report('farthest beyond the cut', overrunM, 'm');
    report('from Home after 40 s', homeDistanceM, 'm');
    assertAtMost(throttleS, MAX_MANUAL_THROTTLE_S);
    assertAtMost(overrunM, cut.speedMps * MAX_MANUAL_THROTTLE_S + COASTING_M);
    assertAtMost(homeDistanceM, 5);
  },
);

testWithAndWithoutReceiver(
  'a boat that a lost link stopped stays stopped after disarming and arming',
  {},
  async ({app, observer, prepare, cutLink, restoreLink}) => {
    await prepare(['failsafeDoesNotReturn']);
    await observer.setParameter('FS_ACTION', 2);
    app.holdJoystick(0.7);
    await waitUntil(() => observer.state.speedMps > 1);
    cutLink();
    await observer.record(8);
    const restored = restoreLink();
    assert.equal(restored.mode, 'HOLD');

    await app.waitUntilChecked();
    await app.setArmed(false);
    await app.setArmed(true);
    app.holdJoystick(0);
    await observer.record(4);
    assertMotorOff(observer.getSamplesSince(restored));
  },
);
