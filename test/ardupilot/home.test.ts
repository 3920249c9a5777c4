import assert from 'node:assert/strict';

import {getDistanceM} from '../../models/geometry';
import {assertAtMost} from './support/measurements';
import {createPosition, getNorthM, LAUNCH_POSITION} from './support/positions';
import {testBoat} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

async function disarmAndArm({app, observer}) {
  await app.setArmed(false);
  await observer.record(2);
  await app.setArmed(true);
}

testBoat(
  'a boat that was disarmed on the lake comes Home after a lost link',
  {},
  async boat => {
    const {app, observer, prepare, cutLink, restoreLink, report} = boat;
    await prepare();
    await app.sendBoat(createPosition(25));
    await app.waitForMissionEnd();
    await disarmAndArm(boat);
    await app.sendBoat(createPosition(100));
    await waitUntil(() => observer.state.speedMps > 1.5);
    assert.equal(app.status.failsafe, 'return');
    cutLink();
    await observer.record(40);

    const distanceM = getDistanceM(observer.state, LAUNCH_POSITION);
    report('from Home 40 s after the cut', distanceM, 'm');
    assertAtMost(distanceM, 5);

    restoreLink();
    await app.waitUntilChecked();
    assert.deepEqual(app.findingCodes, []);
    await disarmAndArm(boat);
    await waitUntil(() => observer.parameters.get('FS_ACTION') === 4);
  },
);

testBoat(
  'a return that ended away from Home is a position hold on a new link',
  {},
  async ({app, observer, prepare, cutLink, restoreLink}) => {
    await prepare();
    await app.sendBoat(createPosition(100));
    await waitUntil(() => getNorthM(observer.state) > 10);
    cutLink();
    app.services.home.move(createPosition(0, 60));
    await observer.record(35);
    restoreLink();
    await app.waitUntilChecked();
    await observer.record(20);
    assert.equal(app.status.maneuver, 'positionHold');
    assert.deepEqual(app.missionEnds, []);
  },
);
