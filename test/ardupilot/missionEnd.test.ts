import assert from 'node:assert/strict';

import {assertMotorOff, MOTOR_RAMP_S} from './support/measurements';
import {createPosition, getNorthM} from './support/positions';
import {testBoat} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

/** Any function makes the boat refuse servo commands for the output. */
const SERVO_FUNCTION_MOUNT_YAW = 6;

/** A boat that holds its position needs its motor only in a current. */
async function assertDrifting(observer) {
  await observer.setParameter('SIM_TIDE_SPEED', 0.8);
  assertMotorOff(await observer.record(12));
}

testBoat(
  'a release that the boat refuses is not reported as done',
  {},
  async ({app, observer, prepare}) => {
    await prepare();
    await app.sendBoat(createPosition(25), {hopperIndexes: [0]});
    await observer.setParameter('SERVO9_FUNCTION', SERVO_FUNCTION_MOUNT_YAW);
    const {release} = await app.waitForMissionEnd();
    assert.ok(
      observer.samples.every(({hopperPulseUs}) => hopperPulseUs !== 1900),
    );
    assert.equal(release, 'refused');
  },
);

testBoat(
  'a boat with MIS_DONE_BEHAVE 1 is never under power without Stop',
  {parameters: {MIS_DONE_BEHAVE: 1}},
  async ({app, observer, prepare}) => {
    await prepare(['poweredAfterMission']);
    await app.sendBoat(createPosition(20));
    await waitUntil(() => app.status.autopilotState === 'arrived', 60_000);
    await observer.record(3);
    if (app.isStopOffered) {
      app.services.autopilot.stop();
      await waitUntil(() => !app.isStopOffered);
      await observer.record(MOTOR_RAMP_S);
    }
    await assertDrifting(observer);
  },
);

testBoat(
  'a corrected boat switches its motor off after a mission',
  {parameters: {MIS_DONE_BEHAVE: 1}},
  async ({app, observer, prepare}) => {
    await prepare();
    await app.sendBoat(createPosition(20));
    await waitUntil(() => app.status.autopilotState === 'arrived', 60_000);
    await waitUntil(() => !app.isStopOffered);
    await observer.record(2);
    await assertDrifting(observer);
  },
);

testBoat(
  "Stop is offered until the loiter at the end of the failsafe's return is stopped",
  {},
  async ({app, observer, prepare, cutLink, restoreLink}) => {
    await prepare();
    await app.sendBoat(createPosition(100));
    await waitUntil(() => getNorthM(observer.state) > 10);
    cutLink();
    await waitUntil(() => observer.state.mode === 'SMART_RTL');
    restoreLink();
    await waitUntil(() => app.status?.maneuver === 'positionHold', 60_000);
    await observer.record(5);
    assert.ok(app.isStopOffered);
    app.services.autopilot.stop();
    assert.equal((await app.waitForMissionEnd()).outcome, 'stopped');
    await observer.record(MOTOR_RAMP_S);
    await assertDrifting(observer);
  },
);
