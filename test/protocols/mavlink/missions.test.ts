import {getDistanceM} from '../../../models/geometry';
import {MAV_CMD, ROVER_MODE} from '../../../protocols/mavlink/constants';
import {MAX_WAYPOINT_COUNT} from '../../../protocols/mavlink/deviceInfo';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {getOutcome} from '../setUpHardware';
import {createWaypoint, setUpBoat} from './setUpBoat';

const fixture = setUpBoat();
const BAIT_RUN = [
  createWaypoint(0),
  createWaypoint(10, 1),
  createWaypoint(30),
  createWaypoint(50),
];
const UPLOAD = {type: 'uploadRoute', waypoints: BAIT_RUN};

const waitForState = (boat, state) =>
  waitUntil(() => boat.status.autopilotState === state, 120_000);

function dropMessageOnce(device, predicate) {
  let isDropped = false;
  device.shouldDropMessage = message =>
    !isDropped && (isDropped = predicate(message));
}

describe('running', () => {
  test('progress counts the uploaded waypoints, not the mission items', async () => {
    const boat = await fixture.startMission(BAIT_RUN);
    await waitForState(boat, 'arrived');
    const indexes = boat.statuses.map(({waypointIndex}) => waypointIndex);
    expect([...new Set(indexes)]).toEqual([null, 1, 2, 3]);
  });

  test('the boat releases at its waypoint and stays until the hopper has closed', async () => {
    const boat = await fixture.startMission(BAIT_RUN);
    await waitForState(boat, 'arrived');
    const distancesM = boat.statuses
      .filter(({hopperOpen}) => hopperOpen[1])
      .map(status => getDistanceM(status, BAIT_RUN[1]));
    expect(boat.rover.releasedServos).toEqual([10]);
    expect(distancesM.length).toBeGreaterThan(0);
    expect(Math.max(...distancesM)).toBeLessThan(1);
  });

  test('a paused mission resumes where it was, after manual driving', async () => {
    const boat = await fixture.startMission();
    await waitUntil(() => boat.status.waypointIndex === 2);
    await boat.send({type: 'pause'});
    await boat.send({type: 'joystick', throttle: 1, steering: 0});
    await advanceTime(1000);
    expect(boat.status.autopilotState).toBe('paused');
    await boat.send({type: 'resume'});
    expect(boat.status).toMatchObject({
      autopilotState: 'running',
      waypointIndex: 2,
    });
  });

  test('a second mission starts at its first waypoint and is never shown as arrived early', async () => {
    const boat = await fixture.startMission([
      createWaypoint(0),
      createWaypoint(15),
    ]);
    await waitForState(boat, 'arrived');
    await boat.send(UPLOAD);
    boat.statuses.length = 0;
    await boat.send({type: 'go'});
    await advanceTime(1000);
    expect(
      boat.statuses.map(({autopilotState}) => autopilotState),
    ).not.toContain('arrived');
    expect(boat.status).toMatchObject({
      autopilotState: 'running',
      waypointIndex: 0,
    });
  });

  test('a boat that has drifted from its first waypoint does not go back to it', async () => {
    const boat = await fixture.startMission([
      createWaypoint(-3),
      createWaypoint(20),
    ]);
    expect(boat.status.waypointIndex).toBe(1);
  });

  test('a release at the first waypoint is not skipped', async () => {
    const boat = await fixture.startMission([
      createWaypoint(0, 0),
      createWaypoint(10),
    ]);
    await waitForState(boat, 'arrived');
    expect(boat.rover.releasedServos).toEqual([9]);
  });

  test('a loiter after the mission is a maneuver that abort stops', async () => {
    fixture.configure({parameters: {MIS_DONE_BEHAVE: 1}});
    const boat = await fixture.startMission([createWaypoint(8)]);
    await waitForState(boat, 'arrived');
    expect(boat.status.maneuver).toBe('positionHold');
    await boat.send({type: 'abort'});
    expect(boat.rover.isManeuvering).toBe(false);
    expect(boat.status).toMatchObject({
      autopilotState: 'arrived',
      maneuver: null,
    });
  });

  test('go needs an armed boat', async () => {
    const boat = await fixture.connectBoat();
    await boat.send(UPLOAD);
    expect(await getOutcome(boat.send({type: 'go'}))).toBe('notArmed');
  });
});

describe('upload', () => {
  test.each([
    ['count', ({name}) => name === 'MISSION_COUNT'],
    ['request', ({name, seq}) => name === 'MISSION_REQUEST' && seq === 0],
    ['later request', ({name, seq}) => name === 'MISSION_REQUEST' && seq === 3],
    ['item', ({name, seq}) => name === 'MISSION_ITEM_INT' && seq === 2],
  ])('it survives a lost %s', async (_, predicate) => {
    const boat = await fixture.connectBoat();
    dropMessageOnce(boat.device, predicate);
    await boat.send(UPLOAD);
    expect(boat.rover.mission.items.map(({command}) => command)).toEqual([
      16, 16, 16, 184, 93, 16, 16,
    ]);
  });

  test('a half-uploaded mission cannot be started', async () => {
    const boat = await fixture.connectArmedBoat();
    boat.device.shouldDropMessage = ({name, seq}) =>
      name === 'MISSION_ITEM_INT' && seq === 4;
    expect(await getOutcome(boat.send(UPLOAD))).toBe('timeout');
    expect(await getOutcome(boat.send({type: 'go'}))).toBe('noRoute');
  });

  test('it stops a running mission first', async () => {
    const boat = await fixture.startMission();
    await boat.send(UPLOAD);
    expect(boat.rover.mode).toBe(ROVER_MODE.HOLD);
  });

  test.each([
    [
      'too many waypoints',
      new Array(MAX_WAYPOINT_COUNT + 1).fill(createWaypoint(0)),
    ],
    ['a hopper without a channel', [createWaypoint(0, 2)]],
  ])('a route with %s is refused unsent', async (_, waypoints) => {
    const boat = await fixture.connectBoat();
    expect(await getOutcome(boat.send({type: 'uploadRoute', waypoints}))).toBe(
      'invalidArgument',
    );
    expect(boat.findMessages('MISSION_COUNT')).toEqual([]);
  });
});

describe('abort', () => {
  test('it holds the boat', async () => {
    const boat = await fixture.startMission();
    await boat.send({type: 'abort'});
    expect(boat.rover.mode).toBe(ROVER_MODE.HOLD);
    expect(boat.status.autopilotState).toBe('aborted');
  });

  test('after the end of the mission it leaves the boat arrived', async () => {
    const boat = await fixture.startMission(
      [0, 8].map(northM => createWaypoint(northM)),
    );
    boat.device.shouldDropMessage = ({name}) => name === 'MISSION_CURRENT';
    await waitUntil(() => boat.rover.mission.isComplete);
    boat.device.shouldDropMessage = () => false;
    await boat.send({type: 'abort'});
    await advanceTime(1000);
    expect(boat.status.autopilotState).toBe('arrived');
    expect(
      boat.statuses.map(({autopilotState}) => autopilotState),
    ).not.toContain('aborted');
  });

  test('an aborted mission cannot be resumed', async () => {
    const boat = await fixture.startMission();
    await boat.send({type: 'abort'});
    expect(await getOutcome(boat.send({type: 'resume'}))).toBe('noRoute');
  });

  test("another mode's acknowledgement does not confirm it", async () => {
    const boat = await fixture.startMission();
    dropMessageOnce(boat.device, ({name}) => name === 'COMMAND_LONG');
    const abort = boat.link.send({type: 'abort'});
    await boat.injectMessage({
      name: 'COMMAND_ACK',
      command: MAV_CMD.DO_SET_MODE,
    });
    await waitUntilSettled(abort);
    expect(boat.rover.mode).toBe(ROVER_MODE.HOLD);
  });

  test.each([0, 1, 2, 3, 5, 8, 13, 21, 34, 55, 89, 144])(
    'the boat stays stopped when it comes %i microtasks into a start',
    async microtaskCount => {
      const boat = await fixture.connectArmedBoat();
      const start = getOutcome(
        boat.link.send(UPLOAD).then(() => boat.link.send({type: 'go'})),
      );
      for (let index = 0; index < microtaskCount; index++) {
        await Promise.resolve();
      }
      await boat.send({type: 'abort'});
      await waitUntilSettled(start);
      await advanceTime(3000);
      expect(boat.rover.mode).toBe(ROVER_MODE.HOLD);
    },
  );
});

describe('a new link', () => {
  async function reconnectAfter(commandType) {
    const boat = await fixture.startMission(BAIT_RUN);
    await waitUntil(() => boat.status.waypointIndex === 2);
    if (commandType) {
      await boat.send({type: commandType});
    }
    boat.link.disconnect();
    return fixture.connectBoat();
  }

  test.each([
    [null, 'running', 2],
    ['pause', 'paused', 2],
    ['abort', 'aborted', null],
  ])(
    'after %s shows the mission as %s from its first status',
    async (commandType, autopilotState, waypointIndex) => {
      const boat = await reconnectAfter(commandType);
      expect(boat.statuses[0].autopilotState).toBe(autopilotState);
      expect(boat.status).toMatchObject({autopilotState, waypointIndex});
    },
  );

  test('shows a mission that ended without a link as arrived', async () => {
    const boat = await fixture.startMission(
      [0, 8].map(northM => createWaypoint(northM)),
    );
    await advanceTime(4500);
    await boat.cutLink(5000);
    expect((await fixture.connectBoat()).statuses[0]).toMatchObject({
      autopilotState: 'arrived',
      maneuver: 'return',
    });
  });

  test('resumes a paused mission without a second release', async () => {
    const boat = await reconnectAfter('pause');
    await boat.send({type: 'resume'});
    await waitForState(boat, 'arrived');
    expect(boat.rover.releasedServos).toEqual([10]);
  });
});

test('an abort cancels a start that is waiting for HOLD', async () => {
  const boat = await fixture.connectArmedBoat();
  await boat.send(UPLOAD);
  const [, start] = await waitUntilSettled(
    Promise.allSettled(
      ['suspendDriving', 'go', 'abort'].map(type => boat.link.send({type})),
    ),
  );
  expect(start.reason.failure).toBe('cancelled');
});
