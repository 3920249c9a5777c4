import {assertMotorOff, MOTOR_RAMP_S} from './support/measurements';
import {testBoat, testWithAndWithoutReceiver} from './support/testBoat';
import {waitUntil} from './support/waitUntil';

async function driveBriefly({app, observer, prepare}) {
  await prepare();
  app.holdJoystick(0.3);
  await waitUntil(() => observer.state.speedMps > 0.5);
  app.releaseJoystick();
}

/** A locked phone sends no heartbeat. */
async function lockPhone({app, observer, cutLink}) {
  app.leaveForeground();
  await observer.record(0.3);
  cutLink();
}

/** The current stands for the angler who lifts the boat out: a failsafe would drive it back. */
async function assertStaysOff({observer}) {
  await observer.setParameter('SIM_TIDE_SPEED', 0.8);
  await observer.record(MOTOR_RAMP_S);
  assertMotorOff(await observer.record(11));
}

testWithAndWithoutReceiver(
  'a phone that locks just after driving near Home leaves the motor off',
  {},
  async boat => {
    await driveBriefly(boat);
    await boat.observer.record(0.5);
    await lockPhone(boat);
    await assertStaysOff(boat);
  },
);

testWithAndWithoutReceiver(
  'a Disconnect after driving near Home leaves the motor off',
  {},
  async boat => {
    await driveBriefly(boat);
    await boat.observer.record(2.5);
    boat.app.services.connections.disconnect('boat');
    await assertStaysOff(boat);
  },
);

testBoat(
  'a phone that locks near Home leaves the motor off in transmitter driving',
  {hasReceiver: true},
  async boat => {
    await boat.prepare();
    await lockPhone(boat);
    await assertStaysOff(boat);
  },
);
