import {ROVER_MODE} from '../../../protocols/mavlink/constants';
import {advanceTime, waitUntilSettled} from '../../support/fakeTimers';
import {FORWARD, setUpBoat, ZERO} from './setUpBoat';

const fixture = setUpBoat();

describe('joystick', () => {
  test('throttle is z and steering is y, from system 255', async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.send({type: 'joystick', throttle: 1, steering: -1});
    expect(boat.findMessages('MANUAL_CONTROL').at(-1)).toMatchObject({
      x: 0,
      y: -1000,
      z: 1000,
      target: 1,
      sender: {systemId: 255},
    });
  });

  test.each([
    {RC3_TRIM: 1100, RC1_TRIM: 1400},
    {RC3_MIN: 1000, RC3_MAX: 2000, RC3_TRIM: 1000},
    {RC3_MIN: 982, RC3_MAX: 2006, RC3_TRIM: 1495, RC3_DZ: 0},
    {RC3_REVERSED: 1, RC1_REVERSED: 1},
    {RCMAP_THROTTLE: 2, RC2_TRIM: 1200},
  ])('the motors follow it with %j', async parameters => {
    fixture.configure({parameters});
    const boat = await fixture.connectArmedBoat();
    await boat.send({...FORWARD, steering: -0.25});
    expect(boat.rover.physics).toMatchObject({
      throttle: expect.closeTo(0.6, 2),
      steering: expect.closeTo(-0.25, 2),
    });
    await boat.send(ZERO);
    expect(boat.rover.physics).toMatchObject({throttle: 0, steering: 0});
  });

  test('reverse stops a boat whose trim leaves no reverse range', async () => {
    fixture.configure({parameters: {RC3_TRIM: 1100}});
    const boat = await fixture.connectArmedBoat();
    await boat.send({...FORWARD, throttle: -0.3});
    expect(boat.rover.physics.throttle).toBe(0);
  });

  test('it takes the boat from HOLD to MANUAL', async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.send({type: 'suspendDriving'});
    await boat.send(FORWARD);
    expect(boat.rover.physics.throttle).toBeCloseTo(0.6);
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
    expect(boat.rover.physics.throttle).toBeCloseTo(0.6);
    await advanceTime(200);
    expect(boat.rover.physics.throttle).toBe(0);
  });

  test('the zeros end, which returns control to a transmitter', async () => {
    fixture.configure({hasReceiver: true});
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
    expect(boat.rover.radio.input.throttle).toBe(0);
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

  test('routine text and an earlier warning are not reported as the reason', async () => {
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

  test('a boat left in AUTO does not start moving when it is armed', async () => {
    const boat = await fixture.startMission();
    await boat.send({type: 'setArmed', armed: false});
    await boat.send({type: 'setArmed', armed: true});
    await advanceTime(3000);
    expect(boat.rover.physics.speedMps).toBe(0);
    expect(boat.status.autopilotState).toBe('aborted');
  });
});
