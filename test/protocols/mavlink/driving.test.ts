import {MAV_CMD, ROVER_MODE} from '../../../protocols/mavlink/constants';
import {advanceTime, getOutcome, waitUntilSettled} from '../setUpHardware';
import {setUpBoat} from './setUpBoat';

const fixture = setUpBoat();
const FORWARD = {type: 'joystick', throttle: 0.6, steering: -0.25};
const ZERO = {type: 'joystick', throttle: 0, steering: 0};

describe('joystick', () => {
  test('throttle is z and steering is y, from system 255', async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.send(FORWARD);
    expect(boat.findMessages('MANUAL_CONTROL')).toMatchObject([
      {x: 0, y: -250, z: 600, target: 1, sender: {systemId: 255}},
    ]);
  });

  test('it takes the boat from HOLD to MANUAL', async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.send({type: 'suspendDriving'});
    await boat.send(FORWARD);
    expect(boat.rover.physics.throttle).toBeCloseTo(0.6, 1);
  });

  test('zero never changes the mode', async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.send({type: 'suspendDriving'});
    await boat.send(ZERO);
    await advanceTime(1000);
    expect(boat.rover.mode).toBe(ROVER_MODE.HOLD);
  });

  test('a lost zero is repeated', async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.send(FORWARD);
    boat.device.shouldDropMessage = ({name}) => name === 'MANUAL_CONTROL';
    await boat.send(ZERO);
    boat.device.shouldDropMessage = () => false;
    expect(boat.rover.physics.throttle).toBeCloseTo(0.6, 1);
    await advanceTime(200);
    expect(boat.rover.physics.throttle).toBe(0);
  });

  test('the zeros end, which hands control back to a transmitter', async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.send(FORWARD);
    await boat.send(ZERO);
    await advanceTime(3200);
    const messageCount = boat.findMessages('MANUAL_CONTROL').length;
    await advanceTime(5000);
    expect(boat.findMessages('MANUAL_CONTROL')).toHaveLength(messageCount);
  });

  test('a command expires after 500 ms', async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.send(FORWARD);
    await advanceTime(500);
    expect(boat.rover.physics.throttle).toBe(0);
  });

  test('it does not reach a running mission', async () => {
    const boat = await fixture.startMission();
    await boat.send(FORWARD);
    expect(boat.rover.mode).toBe(ROVER_MODE.AUTO);
    expect(boat.findMessages('MANUAL_CONTROL')).toMatchObject([{y: 0, z: 0}]);
  });

  test('suspending sends HOLD without waiting for a timer', async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.send(FORWARD);
    await boat.link.send({type: 'suspendDriving'});
    expect(boat.rover).toMatchObject({
      mode: ROVER_MODE.HOLD,
      physics: {throttle: 0},
    });
  });

  test('suspending leaves a mission running', async () => {
    const boat = await fixture.startMission();
    await boat.send({type: 'suspendDriving'});
    expect(boat.rover.mode).toBe(ROVER_MODE.AUTO);
  });
});

describe('arming', () => {
  test('the status follows arming and disarming', async () => {
    const boat = await fixture.connectArmedBoat();
    expect(boat.status.armed).toBe(true);
    await boat.send({type: 'setArmed', armed: false});
    expect(boat.status.armed).toBe(false);
  });

  test("a refusal carries the boat's own reason", async () => {
    const boat = await fixture.connectBoat();
    fixture.simulation.setFailure('gpsLoss', true);
    await expect(
      boat.send({type: 'setArmed', armed: true}),
    ).rejects.toMatchObject({deviceMessage: 'Arm: GPS 1: Bad fix'});
  });

  test('routine text and an earlier warning are not taken for the reason', async () => {
    const boat = await fixture.connectBoat();
    await boat.injectMessage({
      name: 'STATUSTEXT',
      severity: 4,
      text: 'Radio Failsafe',
    });
    await advanceTime(100);
    boat.outputChannels = {hopperServos: [], lightRelay: 3};
    const command = boat.link.send({type: 'setLights', lightsOn: true});
    await boat.injectMessage({
      name: 'STATUSTEXT',
      severity: 6,
      text: 'EKF3 IMU0 is using GPS',
    });
    await expect(waitUntilSettled(command)).rejects.toMatchObject({
      failure: 'other',
      deviceMessage: null,
    });
  });

  test('a boat left in AUTO does not set off when it is armed', async () => {
    const boat = await fixture.startMission();
    await boat.send({type: 'setArmed', armed: false});
    await boat.send({type: 'setArmed', armed: true});
    await advanceTime(3000);
    expect(boat.rover.physics.speedMps).toBe(0);
    expect(boat.status.autopilotState).toBe('aborted');
  });
});

describe('outputs', () => {
  test('a hopper opens, and closes by itself without the link', async () => {
    const boat = await fixture.connectBoat();
    await boat.send({type: 'releaseHopper', hopperIndex: 1});
    await advanceTime(1000);
    expect(boat.status.hopperOpen).toEqual([false, true]);
    boat.link.disconnect();
    await advanceTime(1500);
    expect(boat.rover.outputs.servoPulsesUs[9]).toBe(1500);
  });

  test('a second release waits until the first hopper has closed', async () => {
    const boat = await fixture.connectBoat();
    await boat.send({type: 'releaseHopper', hopperIndex: 0});
    await boat.send({type: 'releaseHopper', hopperIndex: 1});
    await advanceTime(3000);
    expect(boat.rover.releasedServos).toEqual([9, 10]);
    expect(boat.status.hopperOpen).toEqual([false, false]);
  });

  test('an unconfirmed release is not retried', async () => {
    const boat = await fixture.connectBoat();
    boat.device.shouldDropMessage = ({name}) => name === 'COMMAND_ACK';
    expect(
      await getOutcome(boat.send({type: 'releaseHopper', hopperIndex: 0})),
    ).toBe('timeout');
    expect(boat.findCommands(MAV_CMD.DO_REPEAT_SERVO)).toHaveLength(1);
  });

  test("a motor's channel is refused with the boat's reason", async () => {
    const boat = await fixture.connectBoat({
      outputChannels: {hopperServos: [1], lightRelay: null},
    });
    await expect(
      boat.send({type: 'releaseHopper', hopperIndex: 0}),
    ).rejects.toMatchObject({
      deviceMessage: 'ServoRelayEvent: Channel 1 is already in use',
    });
  });

  test('the lights switch their relay', async () => {
    const boat = await fixture.connectBoat();
    await boat.send({type: 'setLights', lightsOn: true});
    expect(boat.rover.outputs.relayBits).toBe(1);
    expect(boat.status.lightsOn).toBe(true);
  });

  test('activation is unsupported', async () => {
    const boat = await fixture.connectBoat();
    expect(await getOutcome(boat.send({type: 'activate', code: 'A'}))).toBe(
      'unsupported',
    );
  });
});
