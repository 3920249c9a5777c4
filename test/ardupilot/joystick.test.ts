import assert from 'node:assert/strict';

import {assertMotorOff, MOTOR_RAMP_S} from './support/measurements';
import {setTransmitterThrottle} from './support/setTransmitterThrottle';
import {testBoat, testWithAndWithoutReceiver} from './support/testBoat';

testWithAndWithoutReceiver(
  'a release stops the motor with RC3_TRIM 1000',
  {parameters: {RC3_MIN: 1000, RC3_MAX: 2000, RC3_TRIM: 1000}},
  async ({app, observer, prepare, report}) => {
    await setTransmitterThrottle(1000);
    await prepare();
    app.holdJoystick(0.5);
    await observer.record(2);
    const {throttle} = observer.state;
    app.releaseJoystick();
    await observer.record(MOTOR_RAMP_S);
    const samples = await observer.record(6);

    report('throttle at half stick', throttle * 100, '%');
    assert.ok(Math.abs(throttle - 0.5) < 0.1, `throttle is ${throttle}`);
    assertMotorOff(samples);
  },
);

testWithAndWithoutReceiver(
  'forward is forward with RC3_REVERSED',
  {parameters: {RC3_REVERSED: 1}},
  async ({app, observer, prepare}) => {
    await prepare();
    app.holdJoystick(0.5);
    await observer.record(2);
    assert.ok(observer.state.throttle > 0.4);
  },
);

testBoat(
  'right is right with RC1_REVERSED',
  {parameters: {RC1_REVERSED: 1}},
  async ({app, observer, prepare}) => {
    await prepare();
    app.holdJoystick(0.3, 0.5);
    await observer.record(2);
    assert.ok(observer.state.rudderUs > 100);
  },
);

testBoat(
  'the rudder is centred with an off-centre RC1_TRIM',
  {parameters: {RC1_TRIM: 1400}},
  async ({app, observer, prepare}) => {
    await prepare();
    app.holdJoystick(0.5);
    await observer.record(2);
    assert.ok(observer.state.throttle > 0.4);
    assert.equal(observer.state.rudderUs, 0);
  },
);
