import {ROVER_MODE} from '../../../protocols/mavlink/constants';
import {advanceTime, waitUntil} from '../../support/fakeTimers';
import {createWaypoint, FORWARD, setUpBoat, ZERO} from './setUpBoat';

const fixture = setUpBoat();
const FENCE = {FENCE_ENABLE: 1, FENCE_RADIUS: 8, FENCE_ACTION: 2};
const ACTION_BY_MODE = {
  [ROVER_MODE.AUTO]: 'none',
  [ROVER_MODE.HOLD]: 'stop',
  [ROVER_MODE.LOITER]: 'positionHold',
  [ROVER_MODE.RTL]: 'return',
  [ROVER_MODE.SMART_RTL]: 'return',
};

function getTrueAction({isArmed, mode}) {
  return isArmed ? ACTION_BY_MODE[mode] : 'stop';
}

describe('the reported action', () => {
  test.each([
    [{parameters: {FS_ACTION: 0}}, 'none'],
    [{parameters: {FS_ACTION: 1}}, 'return'],
    [{parameters: {FS_ACTION: 2}}, 'stop'],
    [{parameters: {FS_ACTION: 3}}, 'return'],
    [{parameters: {FS_ACTION: 4}}, 'return'],
    [{parameters: {FS_ACTION: 5}}, 'stop'],
    [{parameters: {FS_ACTION: 6}}, 'positionHold'],
    [{parameters: {FS_ACTION: 6}, firmware: '4.6.3'}, 'none'],
    [{firmware: '4.6.3'}, 'return'],
    [{parameters: {FS_GCS_ENABLE: 0}}, 'none'],
    [{parameters: {FS_GCS_ENABLE: 2}}, 'none'],
    [{parameters: {FS_GCS_ENABLE: 2}, hasReceiver: true}, 'return'],
    [{parameters: {FS_THR_ENABLE: 2}, hasReceiver: true}, 'none'],
    [{settings: 'factory', hasReceiver: true}, 'none'],
    [{settings: 'factory'}, 'stop'],
  ])('in a mission with %j is %s', async (setup, expectedAction) => {
    fixture.configure(setup);
    const boat = await fixture.startMission();
    expect(boat.status.failsafe).toBe(expectedAction);
    await boat.cutLink(8000);
    expect(getTrueAction(boat.rover)).toBe(expectedAction);
  });

  test.each([
    [0, 'stop'],
    [1, 'return'],
  ])(
    'while paused with FS_OPTIONS %i is %s',
    async (options, expectedAction) => {
      fixture.configure({parameters: {FS_OPTIONS: options}});
      const boat = await fixture.startMission();
      await boat.send({type: 'pause'});
      expect(boat.status.failsafe).toBe(expectedAction);
      await boat.cutLink(8000);
      expect(getTrueAction(boat.rover)).toBe(expectedAction);
    },
  );

  test('without a fix is unknown, because the fix may return', async () => {
    const boat = await fixture.startMission();
    fixture.simulation.setFailure('gpsLoss', true);
    await advanceTime(1500);
    expect(boat.status.failsafe).toBe('unknown');
    fixture.simulation.setFailure('gpsLoss', false);
    await boat.cutLink(8000);
    expect(getTrueAction(boat.rover)).toBe('return');
  });

  test('in a mission resumed during a radio failsafe is none', async () => {
    fixture.configure({hasReceiver: true});
    const boat = await fixture.startMission();
    boat.rover.radio.transmitterSticks = null;
    await advanceTime(4000);
    await boat.send({type: 'resume'});
    expect(boat.status.failsafe).toBe('none');
    await boat.cutLink(8000);
    expect(getTrueAction(boat.rover)).toBe('none');
  });

  test.each([{FS_ACTION: 9}, {MAV_GCS_SYSID: 200}, {FS_THR_ENABLE: undefined}])(
    'with %j is unknown',
    async parameters => {
      fixture.configure({parameters});
      expect((await fixture.startMission()).status.failsafe).toBe('unknown');
    },
  );

  test('follows a change by another ground station', async () => {
    const boat = await fixture.startMission();
    await boat.injectMessage({
      name: 'PARAM_VALUE',
      paramId: 'FS_GCS_ENABLE',
      paramValue: 0,
    });
    await advanceTime(500);
    expect(boat.status.failsafe).toBe('none');
  });
});

test("the app's heartbeats keep the failsafe from triggering", async () => {
  fixture.configure({hasReceiver: true});
  const boat = await fixture.startMission();
  await advanceTime(20_000);
  expect(boat.rover.mode).toBe(ROVER_MODE.AUTO);
});

const TRIGGERS = {
  battery: ({rover}) => rover.failsafes.triggerBatteryFailsafe(),
  gps: () => fixture.simulation.setFailure('gpsLoss', true),
  fence: ({rover}) => rover.parameters.setAll(FENCE),
  radio: ({rover}) => (rover.radio.transmitterSticks = null),
};

async function interruptMission(cause) {
  fixture.configure({hasReceiver: cause === 'radio'});
  const boat = await fixture.startMission();
  await advanceTime(10_000);
  TRIGGERS[cause](boat);
  await waitUntil(() => !boat.rover.isRunningMission);
  await advanceTime(1500);
  return boat;
}

describe.each([
  ['battery', 'return'],
  ['gps', null],
  ['fence', null],
  ['radio', 'return'],
])('a %s failsafe in a mission', (failsafeCause, maneuver) => {
  const expected = {autopilotState: 'paused', maneuver, failsafeCause};

  test('is reported', async () => {
    expect((await interruptMission(failsafeCause)).status).toMatchObject(
      expected,
    );
  });

  test('is reported on a new link', async () => {
    await (await interruptMission(failsafeCause)).cutLink(500);
    expect((await fixture.connectBoat()).status).toMatchObject(expected);
  });

  test('ends with an abort', async () => {
    const boat = await interruptMission(failsafeCause);
    await boat.send({type: 'abort'});
    expect(boat.rover.mode).toBe(ROVER_MODE.HOLD);
    expect(boat.status).toMatchObject({
      autopilotState: 'aborted',
      maneuver: null,
      failsafeCause: null,
    });
  });
});

test.each(['battery', 'fence'])(
  'a return works during a %s failsafe',
  async cause => {
    const boat = await interruptMission(cause);
    await boat.send({type: 'uploadRoute', waypoints: [createWaypoint(0)]});
    await boat.send({type: 'go'});
    await advanceTime(20_000);
    expect(boat.rover.mission.isComplete).toBe(true);
    expect(boat.status).toMatchObject({
      autopilotState: 'arrived',
      failsafeCause: null,
    });
  },
);

test('the GPS cause ends when the fix is back', async () => {
  const boat = await interruptMission('gps');
  fixture.simulation.setFailure('gpsLoss', false);
  await advanceTime(1500);
  expect(boat.status).toMatchObject({
    autopilotState: 'paused',
    failsafeCause: null,
  });
});

test('a pause after a battery failsafe has no cause on a new link', async () => {
  const boat = await interruptMission('battery');
  await boat.send({type: 'pause'});
  await boat.cutLink(500);
  expect((await fixture.connectBoat()).status).toMatchObject({
    maneuver: null,
    failsafeCause: null,
  });
});

test('leaving the app does not stop a return', async () => {
  const boat = await interruptMission('battery');
  await boat.send({type: 'suspendDriving'});
  expect(boat.rover.mode).toBe(ROVER_MODE.SMART_RTL);
});

describe.each([false, true])(
  'after a lost link with hasReceiver %s',
  hasReceiver => {
    async function reconnectBoat() {
      fixture.configure({hasReceiver});
      const boat = await fixture.startMission();
      await advanceTime(5000);
      await boat.cutLink(4000);
      return fixture.connectBoat();
    }

    test('the return is a maneuver that interrupts the mission', async () => {
      expect((await reconnectBoat()).status).toMatchObject({
        autopilotState: 'paused',
        waypointIndex: 1,
        maneuver: 'return',
        failsafeCause: 'link',
      });
    });

    test('the return ends in a position hold', async () => {
      const boat = await reconnectBoat();
      await advanceTime(20_000);
      expect(boat.status.maneuver).toBe('positionHold');
    });

    test('resume continues the mission', async () => {
      const boat = await reconnectBoat();
      await boat.send({type: 'resume'});
      expect(boat.rover.isRunningMission).toBe(true);
      expect(boat.status.failsafeCause).toBeNull();
    });
  },
);

describe('a held joystick', () => {
  async function driveIntoFence() {
    fixture.configure({parameters: FENCE});
    const boat = await fixture.connectArmedBoat();
    await boat.holdJoystick(14_000);
    return boat;
  }

  test("does not cancel the fence's HOLD", async () => {
    const boat = await driveIntoFence();
    expect(boat.rover.mode).toBe(ROVER_MODE.HOLD);
    expect(boat.status.failsafeCause).toBe('fence');
  });

  test("does not cancel a battery failsafe's return", async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.holdJoystick(5000);
    TRIGGERS.battery(boat);
    await boat.holdJoystick(1000);
    expect(boat.rover.mode).toBe(ROVER_MODE.SMART_RTL);
  });

  test('takes over after a new touch', async () => {
    const boat = await driveIntoFence();
    await boat.send(ZERO);
    await boat.holdJoystick(1000, {...FORWARD, throttle: -0.6});
    expect(boat.rover.physics.throttle).toBeCloseTo(-0.6);
    expect(boat.status.failsafeCause).toBeNull();
  });
});
