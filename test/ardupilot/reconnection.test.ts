import assert from 'node:assert/strict';

import {getDistanceM} from '../../models/geometry';
import {
  assertAtMost,
  assertMotorOff,
  getManualThrottleDurationS,
  MAX_MANUAL_THROTTLE_S,
  MOTOR_RAMP_S,
} from './support/measurements';
import {createPosition, getNorthM} from './support/positions';
import {testBoat, testWithAndWithoutReceiver} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

testWithAndWithoutReceiver(
  'an app that is killed while driving leaves no throttle when it restarts at once',
  {},
  async ({app, observer, prepare, cutLink, restoreLink, report}) => {
    await prepare();
    app.holdJoystick(0.7);
    await waitUntil(() => observer.state.speedMps > 1);
    // A killed app sends no last zero.
    const cut = cutLink();
    await app.services.disposer.dispose();
    await app.launch();
    await observer.record(0.6);
    restoreLink();
    await app.connect();
    await observer.record(8);

    const throttleS = getManualThrottleDurationS(observer.getSamplesSince(cut));
    report('throttle after the kill', throttleS, 's');
    assertAtMost(throttleS, MAX_MANUAL_THROTTLE_S);
  },
);

testWithAndWithoutReceiver(
  "a Stop without a link ends the failsafe's return after the reconnection",
  {},
  async ({app, observer, prepare, cutLink, restoreLink, report}) => {
    await prepare();
    await app.sendBoat(createPosition(100));
    await waitUntil(() => getNorthM(observer.state) > 25);
    cutLink();
    await waitUntil(() => observer.state.mode === 'SMART_RTL');
    app.services.autopilot.stop();
    const restored = restoreLink();
    const held = await waitUntil(
      () => observer.state.mode === 'HOLD' && observer.state,
    );

    report('stopped after the link returned', held.timeS - restored.timeS, 's');
    report('run in that time', getDistanceM(restored, held), 'm');
    assert.equal((await app.waitForMissionEnd()).outcome, 'stopped');
    await observer.record(MOTOR_RAMP_S);
    assertMotorOff(await observer.record(4));
  },
);

testBoat(
  'twelve connections take one client slot of the bridge',
  {},
  async ({app, bridge}) => {
    for (let count = 1; count < 12; count++) {
      app.services.connections.disconnect('boat');
      await app.services.connections.connect(bridge.getAddress('udp'));
    }
    assert.equal(bridge.udpClientPorts.size, 1);
  },
);
