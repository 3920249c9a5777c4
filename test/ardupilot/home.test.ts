import assert from 'node:assert/strict';

import {getDistanceM} from '../../models/geometry';
import {assertAtMost, assertMotorOff} from './support/measurements';
import {createPosition, LAUNCH_POSITION} from './support/positions';
import {testBoat} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

/** Disarms and arms on the lake, sends the boat further out, and cuts the link until the boat has come to rest. */
async function loseLinkAfterRearming({app, observer, prepare, cutLink}) {
  await prepare(['failsafeReturnsStraight']);
  await app.sendBoat(createPosition(25));
  await app.waitForMissionEnd();
  await app.setArmed(false);
  await observer.record(3);
  await app.setArmed(true);
  const armingPosition = observer.state;
  await app.sendBoat(createPosition(100));
  await waitUntil(() => observer.state.speedMps > 1.5);
  await observer.record(2);
  const reportedAction = app.status.failsafe;
  cutLink();
  await observer.record(45);
  return {armingPosition, reportedAction};
}

testBoat(
  'RTL leads Home after disarming on the lake',
  {parameters: {FS_ACTION: 1}},
  async boat => {
    const {reportedAction} = await loseLinkAfterRearming(boat);
    const distanceM = getDistanceM(boat.observer.state, LAUNCH_POSITION);
    boat.report('from Home 45 s after the cut', distanceM, 'm');
    assertAtMost(getDistanceM(boat.observer.homePosition, LAUNCH_POSITION), 1);
    assertAtMost(distanceM, 5);
    assert.equal(reportedAction, 'return');
  },
);

// ArduPilot clears SmartRTL's track at each arming, whatever its home position is.
testBoat(
  'SmartRTL is not reported as a return after arming on the lake',
  {},
  async boat => {
    const {armingPosition, reportedAction} = await loseLinkAfterRearming(boat);
    const distanceM = getDistanceM(boat.observer.state, armingPosition);
    boat.report('from the arming position 45 s after the cut', distanceM, 'm');
    assertAtMost(distanceM, 5);
    assert.equal(reportedAction, 'positionHold');
  },
);

testBoat(
  'a lost link does not start the motor of an idle boat at Home',
  {},
  async ({app, observer, prepare, cutLink}) => {
    await prepare();
    app.holdJoystick(0.2);
    await waitUntil(() => observer.state.throttle > 0);
    app.releaseJoystick();
    await observer.record(7);
    await observer.setParameter('SIM_TIDE_SPEED', 0.8);
    cutLink();
    assertMotorOff(await observer.record(10));
  },
);
