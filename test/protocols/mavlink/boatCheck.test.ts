import {LAKE_PROJECTION, LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getLowVoltageV} from '../../../models/battery';
import {isDrivingBlocked} from '../../../models/boatCheck';
import {MAV_CMD, ROVER_MODE} from '../../../protocols/mavlink/constants';
import {advanceTime, waitUntil} from '../../support/fakeTimers';
import {getOutcome} from '../setUpHardware';
import {createWaypoint, FORWARD, OUTPUT_CHANNELS, setUpBoat} from './setUpBoat';

const fixture = setUpBoat();
const SET_HOME = {type: 'setHome', position: LANDMARKS.launch};
const REBOOT = {type: 'reboot'};

function correctAll(boat) {
  return boat.send({type: 'correctFindings', codes: boat.getFindingCodes()});
}

test.each([{}, {hasReceiver: true}, {firmware: '4.6.3'}])(
  'a corrected boat with %j has no finding from its first status',
  async setup => {
    fixture.configure(setup);
    const {statuses} = await fixture.connectBoat();
    expect(statuses.flatMap(({findings}) => findings)).toEqual([]);
  },
);

test.each(
  [
    ['groundStationId', {MAV_GCS_SYSID: 200}, {MAV_GCS_SYSID: 255}],
    [
      'groundStationId',
      {MAV_GCS_SYSID: 200},
      {MAV_GCS_SYSID: 255},
      {firmware: '4.6.3'},
    ],
    ['linkFailsafeOff', {FS_GCS_ENABLE: 0}, {FS_GCS_ENABLE: 1}],
    ['linkFailsafeOff', {FS_GCS_ENABLE: 2}, {FS_GCS_ENABLE: 1}],
    ['linkFailsafeOff', {FS_ACTION: 0}, {FS_ACTION: 4}],
    ['linkFailsafeOff', {FS_ACTION: 6}, {FS_ACTION: 4}, {firmware: '4.6.3'}],
    [
      'linkFailsafeOff',
      {FS_THR_ENABLE: 2},
      {FS_THR_ENABLE: 1},
      {hasReceiver: true},
    ],
    [
      'linkFailsafeSlow',
      {FS_GCS_TIMEOUT: 5, FS_TIMEOUT: 1.5},
      {FS_GCS_TIMEOUT: 2, FS_TIMEOUT: 1},
    ],
    [
      'linkFailsafeSlow',
      {RC_OVERRIDE_TIME: -1},
      {RC_OVERRIDE_TIME: 3},
      {hasReceiver: true},
    ],
    ['joystickIgnored', {RC_OPTIONS: 34}, {RC_OPTIONS: 32}],
    ['joystickIgnored', {RC_OVERRIDE_TIME: 0}, {RC_OVERRIDE_TIME: 3}],
    ['radioFailsafeWithoutReceiver', {FS_THR_ENABLE: 1}, {FS_THR_ENABLE: 0}],
    [
      'radioFailsafeOff',
      {FS_THR_ENABLE: 0},
      {FS_THR_ENABLE: 1},
      {hasReceiver: true},
    ],
    ['missionRestarts', {MIS_RESTART: 1}, {MIS_RESTART: 0}],
    ['failsafeReturnsStraight', {FS_ACTION: 1}, {FS_ACTION: 4}],
    ['failsafeDoesNotReturn', {FS_ACTION: 2}, {FS_ACTION: 4}],
    ['poweredAfterMission', {MIS_DONE_BEHAVE: 1}, {MIS_DONE_BEHAVE: 0}],
    ['frameNotBoat', {FRAME_CLASS: 1}, {FRAME_CLASS: 2}],
    ['batteryFailsafeOff', {BATT2_FS_LOW_ACT: 0}, {BATT2_FS_LOW_ACT: 4}],
    ['sounderOrientation', {RNGFND1_ORIENT: 0}, {RNGFND1_ORIENT: 25}],
    ['sounderRange', {RNGFND1_MAX: 7}, {RNGFND1_MAX: 100}],
    ['sounderRange', {RNGFND1_MAX: 7}, {RNGFND1_MAX: 100}, {firmware: '4.6.3'}],
    ['lightRelayOff', {RELAY1_FUNCTION: 0}, {RELAY1_FUNCTION: 1}],
  ].map(([code, parameters, expected, setup = {}]) => [
    code,
    {...setup, parameters},
    expected,
  ]),
)('%s is corrected for %j', async (code, setup, expectedParameters) => {
  fixture.configure(setup);
  const boat = await fixture.connectBoat();
  expect(boat.getFindingCodes()).toEqual([code]);
  await correctAll(boat);
  expect(Object.fromEntries(boat.rover.parameters)).toMatchObject(
    expectedParameters,
  );
  expect(boat.getFindingCodes()).toEqual([]);
});

test.each([
  ['packTypeUnknown', {BATT_LOW_VOLT: 0}],
  ['packTypeUnknown', {BATT_MONITOR: 3}],
  ['packCapacityUnknown', {BATT_CAPACITY: 3300}],
  ['hopperOutputIsMotor', {SERVO9_FUNCTION: 73}],
  ['lightRelayUnavailable', {RELAY1_FUNCTION: 0, RELAY1_PIN: -1}],
])('%s is left to the user for %j', async (code, parameters) => {
  fixture.configure({parameters});
  const boat = await fixture.connectBoat();
  await correctAll(boat);
  expect(boat.getFindingCodes()).toEqual([code]);
  expect(boat.findMessages('PARAM_SET')).toEqual([]);
});

test.each([false, true])(
  'one correction makes a factory boat with hasReceiver %s return after a lost link',
  async hasReceiver => {
    fixture.configure({
      settings: 'factory',
      hasReceiver,
      parameters: {MAV_GCS_SYSID: 200},
    });
    const boat = await fixture.connectBoat();
    expect(isDrivingBlocked(boat.status)).toBe(true);
    await correctAll(boat);
    await boat.send({type: 'setArmed', armed: true});
    await boat.holdJoystick(2000);
    expect(boat.rover.physics.throttle).toBeCloseTo(FORWARD.throttle);
    await boat.cutLink(7000);
    expect(boat.rover.mode).toBe(ROVER_MODE.SMART_RTL);
  },
);

test('a radio failsafe that stayed on after it was disabled is cleared', async () => {
  const {failsafes} = fixture.getRover();
  failsafes.lostInputs.add('Radio');
  const boat = await fixture.connectBoat();
  await correctAll(boat);
  expect(failsafes.lostInputs.size).toBe(0);
  expect(boat.rover.parameters.get('FS_THR_ENABLE')).toBe(0);
});

test('only the requested findings are corrected', async () => {
  fixture.configure({parameters: {FS_ACTION: 1, FS_GCS_ENABLE: 0}});
  const boat = await fixture.connectBoat();
  await boat.send({type: 'correctFindings', codes: ['linkFailsafeOff']});
  expect(boat.getFindingCodes()).toEqual(['failsafeReturnsStraight']);
});

test('unanswered parameters block driving until a retry reads them', async () => {
  const device = fixture.simulation.devices.ardupilotBoat;
  device.shouldDropMessage = ({paramId}) => paramId === 'FS_ACTION';
  const boat = await fixture.connectArmedBoat();
  await advanceTime(20_000);
  expect(await getOutcome(boat.send(FORWARD))).toBe('unsafeSettings');
  expect(boat.getFindingCodes()).toEqual(['parametersUnread']);
  device.shouldDropMessage = () => false;
  await advanceTime(6000);
  expect(boat.getFindingCodes()).toEqual([]);
});

test('a parameter that the build lacks does not block driving', async () => {
  fixture.getRover().parameters.delete('RELAY1_FUNCTION');
  expect((await fixture.connectBoat()).getFindingCodes()).toEqual([]);
});

test("the pack's type and capacity are written for both batteries", async () => {
  fixture.configure({parameters: {BATT_LOW_VOLT: 0, BATT2_LOW_VOLT: 0}});
  const boat = await fixture.connectBoat();
  Object.assign(boat, {packType: 'lithium3S', packCapacityMah: 3300});
  await advanceTime(500);
  await correctAll(boat);
  const lowVoltageV = expect.closeTo(getLowVoltageV('lithium3S'));
  expect(Object.fromEntries(boat.rover.parameters)).toMatchObject({
    BATT_LOW_VOLT: lowVoltageV,
    BATT2_LOW_VOLT: lowVoltageV,
    BATT_CAPACITY: 3300,
    BATT2_CAPACITY: 3300,
  });
  expect(boat.getFindingCodes()).toEqual([]);
});

test("a hopper's closed position is written as soon as it is saved", async () => {
  const boat = await fixture.connectBoat();
  boat.outputChannels = {
    ...OUTPUT_CHANNELS,
    hopperServos: [12],
    hopperTravels: [{openPulseUs: 1900, closedPulseUs: 1100, openDurationS: 2}],
  };
  await boat.send({type: 'correctFindings', codes: ['hopperClosedPosition']});
  expect(boat.rover.parameters.get('SERVO12_TRIM')).toBe(1100);
});

test('depths beyond 7 m arrive after the correction', async () => {
  fixture.configure({settings: 'factory'});
  fixture.getRover().physics.position = LAKE_PROJECTION.unproject({x: 0, y: 0});
  const boat = await fixture.connectBoat();
  expect(boat.frames.at(-1).depthM).toBeNull();
  await correctAll(boat);
  await advanceTime(1000);
  expect(boat.frames.at(-1).depthM).toBeGreaterThan(7);
});

test('a silent sounder is a finding', async () => {
  fixture.getRover().rangefinder.isSilent = true;
  const boat = await fixture.connectBoat();
  await advanceTime(6000);
  expect(boat.getFindingCodes()).toEqual(['sounderSilent']);
});

test('a sounder on the link that the autopilot ignores is turned on', async () => {
  fixture.configure({parameters: {RNGFND1_TYPE: 0}});
  const boat = await fixture.connectBoat();
  await boat.injectMessage(
    {name: 'DISTANCE_SENSOR', orientation: 25},
    {systemId: 1, componentId: 158},
  );
  await advanceTime(500);
  await correctAll(boat);
  expect(boat.rover.parameters.get('RNGFND1_TYPE')).toBe(10);
});

describe('reboot', () => {
  test.each([
    ['batteryMonitorOff', {BATT_MONITOR: 0}],
    ['hopperOutputInUse', {SERVO9_FUNCTION: 94}],
  ])('it completes the correction of %s', async (code, parameters) => {
    fixture.configure({parameters});
    const boat = await fixture.connectArmedBoat();
    await boat.send(SET_HOME);
    expect(boat.getFindingCodes()).toEqual([code]);
    await correctAll(boat);
    expect(boat.getFindingCodes()).toEqual(['rebootPending']);
    await boat.send(REBOOT);
    await boat.cutLink(6000);
    expect(boat.rover.rebootCount).toBe(1);
    expect((await fixture.connectBoat()).status.batteryV[0]).toBe(12.4);
  });

  test('it does not make a corrected frame class loiter after missions', async () => {
    fixture.configure({parameters: {FRAME_CLASS: 1}});
    const boat = await fixture.connectBoat();
    await correctAll(boat);
    await boat.send(REBOOT);
    expect(boat.rover.parameters.get('MIS_DONE_BEHAVE')).toBe(0);
  });

  test('a new link finds that it is still pending', async () => {
    fixture.configure({parameters: {BATT_MONITOR: 0}});
    const firstBoat = await fixture.connectBoat();
    await correctAll(firstBoat);
    await firstBoat.cutLink(500);
    const boat = await fixture.connectBoat();
    await advanceTime(5000);
    expect(boat.getFindingCodes()).toEqual(['rebootPending']);
  });

  test('the link times out, so that a new one requests the streams again', async () => {
    const boat = await fixture.connectBoat();
    await boat.send(REBOOT);
    boat.statuses.length = 0;
    await advanceTime(8000);
    expect(boat.statuses).toEqual([]);
  });

  test('it is refused while the boat is under way', async () => {
    const boat = await fixture.startMission();
    await boat.send(SET_HOME);
    expect(await getOutcome(boat.send(REBOOT))).toBe('busy');
    expect(boat.rover.isRunningMission).toBe(true);
  });

  test.each([true, false])(
    'it is refused on the lake with armed %s',
    async armed => {
      const boat = await fixture.startMission([createWaypoint(25)]);
      await boat.send(SET_HOME);
      await waitUntil(() => boat.status.autopilotState === 'arrived');
      await boat.send({type: 'setArmed', armed});
      await advanceTime(2000);
      expect(await getOutcome(boat.send(REBOOT))).toBe('busy');
      expect(boat.rover).toMatchObject({isArmed: armed, rebootCount: 0});
    },
  );

  test('it is refused for an armed boat without a Home', async () => {
    const boat = await fixture.connectArmedBoat();
    expect(await getOutcome(boat.send(REBOOT))).toBe('busy');
  });
});

describe('on a slow link', () => {
  beforeEach(() => fixture.simulation.setFailure('limitedBandwidth', true));

  test('driving is allowed before the equipment has been read', async () => {
    const boat = await fixture.connectBoat();
    await waitUntil(() => !isDrivingBlocked(boat.status), 60_000);
    expect(boat.getFindingCodes()).toEqual(['equipmentUnread']);
    await waitUntil(() => boat.getFindingCodes().length === 0, 60_000);
  });

  test('the handshake, which a pending Stop waits for, does not wait for the streams', async () => {
    const {device} = await fixture.connect('ardupilotBoat');
    const streamRequests = device.receivedMessages.filter(
      ({command}) => command === MAV_CMD.SET_MESSAGE_INTERVAL,
    );
    expect(streamRequests.length).toBeLessThan(4);
  });
});
