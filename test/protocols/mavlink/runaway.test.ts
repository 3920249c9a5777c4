import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {ROVER_MODE} from '../../../protocols/mavlink/constants';
import {advanceTime, waitUntil} from '../../support/fakeTimers';
import {getOutcome} from '../setUpHardware';
import {createWaypoint, FORWARD, setUpBoat, ZERO} from './setUpBoat';

const fixture = setUpBoat();
const SET_HOME = {type: 'setHome', position: LANDMARKS.launch};

async function cutLinkWhileDriving(durationMs) {
  const boat = await fixture.connectArmedBoat();
  await boat.holdJoystick(2000);
  await boat.cutLink(durationMs);
  return boat;
}

describe('without a receiver', () => {
  test('a new link ends the throttle that outlasted a short cut', async () => {
    const {rover} = await cutLinkWhileDriving(1500);
    expect(rover.physics.throttle).toBeGreaterThan(0.5);
    await fixture.connectBoat();
    expect(rover.physics.throttle).toBe(0);
  });

  test('a new link holds a boat whose neutral position is unknown', async () => {
    const {rover} = await cutLinkWhileDriving(500);
    rover.parameters.delete('RC3_DZ');
    await fixture.connectBoat();
    await advanceTime(1000);
    expect(rover.mode).toBe(ROVER_MODE.HOLD);
  });

  test('arming does not restore an old throttle', async () => {
    const {rover} = await cutLinkWhileDriving(500);
    rover.setArmed(false);
    await fixture.connectArmedBoat();
    expect(rover.physics.throttle).toBe(0);
  });

  test('the end of a mission in MANUAL does not restore an old throttle', async () => {
    fixture.configure({parameters: {MIS_DONE_BEHAVE: 3}});
    const {rover} = await cutLinkWhileDriving(4000);
    await fixture.startMission([createWaypoint(12)]);
    await waitUntil(() => rover.mode === ROVER_MODE.MANUAL);
    expect(rover.physics.throttle).toBe(0);
  });

  test('the throttle ends when every early zero is lost', async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.send(FORWARD);
    boat.device.shouldDropMessage = ({name}) => name === 'MANUAL_CONTROL';
    await advanceTime(5000);
    boat.device.shouldDropMessage = () => false;
    await advanceTime(1100);
    expect(boat.rover.physics.throttle).toBe(0);
  });

  test('connection attempts that receive nothing do not delay the failsafe', async () => {
    const {rover, device} = await cutLinkWhileDriving(1000);
    device.shouldDropMessage = ({sender}) => !sender;
    await getOutcome(fixture.connectBoat());
    expect(rover.mode).toBe(ROVER_MODE.SMART_RTL);
  });

  test('the boat comes back when the app is killed while driving', async () => {
    const {rover} = await cutLinkWhileDriving(30_000);
    expect(getDistanceM(rover.physics.position, LANDMARKS.launch)).toBeLessThan(
      2,
    );
  });

  test('a boat with a runaway risk ignores the joystick', async () => {
    fixture.configure({parameters: {FS_GCS_ENABLE: 0}});
    const boat = await fixture.connectArmedBoat();
    expect(await getOutcome(boat.send(FORWARD))).toBe('unsafeSettings');
    expect(boat.rover.physics.throttle).toBe(0);
  });

  test('a boat with a runaway risk is not sent to release bait', async () => {
    fixture.configure({parameters: {FS_GCS_ENABLE: 0}});
    expect(await getOutcome(fixture.startMission([createWaypoint(9, 0)]))).toBe(
      'unsafeSettings',
    );
  });

  test('a boat with factory settings can return', async () => {
    fixture.configure({settings: 'factory'});
    const {rover} = await fixture.startMission([createWaypoint(15)]);
    await advanceTime(15_000);
    expect(rover.mission.isComplete).toBe(true);
  });
});

describe('with a receiver', () => {
  test("connecting does not override the transmitter's sticks", async () => {
    fixture.configure({hasReceiver: true});
    fixture.getRover().radio.transmitterSticks = {throttle: 0.4, steering: 0};
    const boat = await fixture.connectArmedBoat();
    await advanceTime(2000);
    expect(boat.findMessages('MANUAL_CONTROL')).toEqual([]);
    expect(boat.rover.physics.throttle).toBe(0.4);
  });

  test('a new link ends the throttle when no radio failsafe covers a silent transmitter', async () => {
    fixture.configure({hasReceiver: true, parameters: {FS_THR_ENABLE: 0}});
    fixture.getRover().radio.transmitterSticks = null;
    const {rover} = await cutLinkWhileDriving(1000);
    await fixture.connectBoat();
    expect(rover.physics.throttle).toBe(0);
  });
});

describe('an idle boat', () => {
  test('at Home does not start moving when the phone locks', async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.send(SET_HOME);
    await boat.holdJoystick(4000);
    await boat.send(ZERO);
    await advanceTime(5000);
    await boat.cutLink(5000);
    expect(boat.rover.isManeuvering).toBe(false);
  });

  test('that a mission brought Home does not start moving when the phone locks', async () => {
    const boat = await fixture.startMission([createWaypoint(8)]);
    await boat.send(SET_HOME);
    await waitUntil(() => boat.status.autopilotState === 'arrived');
    await advanceTime(2500);
    await boat.cutLink(5000);
    expect(boat.rover.isManeuvering).toBe(false);
  });

  test('out on the water returns when the link is lost', async () => {
    const boat = await fixture.startMission([createWaypoint(25)]);
    await boat.send(SET_HOME);
    await waitUntil(() => boat.status.autopilotState === 'arrived');
    await advanceTime(5000);
    await boat.cutLink(5000);
    expect(boat.rover.mode).toBe(ROVER_MODE.SMART_RTL);
  });
});

describe('home', () => {
  async function rearmOnTheLake() {
    const boat = await fixture.startMission([createWaypoint(25)]);
    await boat.send(SET_HOME);
    await waitUntil(() => boat.status.autopilotState === 'arrived');
    await boat.send({type: 'setArmed', armed: false});
    await advanceTime(2000);
    await boat.send({type: 'setArmed', armed: true});
    await boat.holdJoystick(1000);
    return boat;
  }

  function getActions({rover}) {
    return ['FS_ACTION', 'BATT_FS_LOW_ACT', 'BATT2_FS_LOW_ACT'].map(name =>
      rover.parameters.get(name),
    );
  }

  test('a boat that was armed on the lake comes Home after a lost link', async () => {
    const boat = await rearmOnTheLake();
    await boat.cutLink(40_000);
    expect(
      getDistanceM(boat.rover.physics.position, LANDMARKS.launch),
    ).toBeLessThan(2);
  });

  test('its battery failsafes return Home too', async () => {
    expect(getActions(await rearmOnTheLake())).toEqual([1, 1, 1]);
  });

  test('a new link reports its return without a finding', async () => {
    await (await rearmOnTheLake()).cutLink(500);
    expect((await fixture.connectBoat()).status).toMatchObject({
      failsafe: 'return',
      findings: [],
    });
  });

  test('arming at Home on a new link restores the return along the track', async () => {
    await (await rearmOnTheLake()).cutLink(40_000);
    const boat = await fixture.connectBoat();
    await boat.send(SET_HOME);
    await boat.send({type: 'setArmed', armed: false});
    await advanceTime(1000);
    await boat.send({type: 'setArmed', armed: true});
    await advanceTime(1000);
    expect(getActions(boat)).toEqual([4, 4, 4]);
  });

  test('a track that begins on the lake is not reported as a return', async () => {
    fixture.simulation.devices.ardupilotBoat.shouldDropMessage = ({name}) =>
      name === 'PARAM_SET';
    expect((await rearmOnTheLake()).status.failsafe).toBe('positionHold');
  });

  test('a new link reports a finished return away from Home as a position hold', async () => {
    const firstBoat = await fixture.startMission();
    await advanceTime(10_000);
    await firstBoat.cutLink(40_000);
    const boat = await fixture.connectBoat();
    await boat.send({type: 'setHome', position: createWaypoint(60)});
    await advanceTime(8000);
    expect(boat.status.maneuver).toBe('positionHold');
  });
});
