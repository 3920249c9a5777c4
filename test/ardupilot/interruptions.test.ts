import assert from 'node:assert/strict';

import {assertMotorOff, MOTOR_RAMP_S} from './support/measurements';
import {createPosition, getNorthM} from './support/positions';
import {testBoat, testWithAndWithoutReceiver} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

/** A circle around the launch position, with HOLD as its action. */
const FENCE = {
  FENCE_ENABLE: 1,
  FENCE_TYPE: 2,
  FENCE_RADIUS: 30,
  FENCE_ACTION: 2,
};
/** Otherwise a mission stops short of the fence. */
const NO_AVOIDANCE = {AVOID_ENABLE: 0};

async function startTrip({app, observer, prepare}) {
  await prepare();
  await app.sendBoat(createPosition(120));
  await waitUntil(() => getNorthM(observer.state) > 8);
}

async function assertInterruption(
  {app, observer},
  expectedMode,
  expectedCause,
) {
  await waitUntil(() => observer.state.mode === expectedMode, 40_000);
  await observer.record(3);
  assert.equal(app.status.failsafeCause, expectedCause);
  assert.notEqual(app.status.autopilotState, 'running');
  const {alerts} = app.services.alerts.store.getState();
  assert.ok(alerts.some(alert => alert.cause === expectedCause));
}

testBoat('a battery failsafe is reported as such', {}, async boat => {
  await startTrip(boat);
  await boat.observer.setParameter('SIM_BATT_VOLTAGE', 9.8);
  await assertInterruption(boat, 'SMART_RTL', 'battery');
  assert.equal(boat.app.status.maneuver, 'return');
  assert.ok(boat.app.isStopOffered);
});

testBoat('a GPS failsafe is reported as such', {}, async boat => {
  await startTrip(boat);
  await boat.observer.setParameter('SIM_GPS1_ENABLE', 0);
  await assertInterruption(boat, 'HOLD', 'gps');
});

testBoat(
  'a fence breach is reported as such',
  {parameters: {...FENCE, ...NO_AVOIDANCE}},
  async boat => {
    await startTrip(boat);
    await assertInterruption(boat, 'HOLD', 'fence');
  },
);

testWithAndWithoutReceiver(
  "a held joystick does not cancel a fence's HOLD",
  {parameters: FENCE},
  async ({app, observer, prepare, report}) => {
    await prepare();
    app.holdJoystick(1);
    await waitUntil(() => getNorthM(observer.state) > 31);
    await observer.record(MOTOR_RAMP_S);
    const samples = await observer.record(6);
    report('coasted beyond the fence', getNorthM(observer.state) - 30, 'm');
    assertMotorOff(samples);
  },
);
