import {EMPTY_STATUS} from '../../models/boatStatus';
import {createMissionState, isOnMission} from '../../models/missionState';
import {reduceMission} from '../../models/reduceMission';
import {getLakePosition} from '../support/createRecord';

const START = getLakePosition(0, 0);
const SPOT = getLakePosition(0, 50);
const MISSION = {
  kind: 'sendBoat',
  name: 'Reed bed',
  waypoints: [
    {...START, hopperIndexes: []},
    {...SPOT, hopperIndexes: [0]},
  ],
};
const RUNNING = {autopilotState: 'running', waypointIndex: 1};
const ARRIVED = {...SPOT, autopilotState: 'arrived'};
const LINK_CLOSED = {type: 'linkClosed'};
const STOP = [{type: 'stopRequested'}, {type: 'stopAcknowledged'}];
const GO = [
  {type: 'startRequested', mission: MISSION},
  {type: 'commandAcknowledged', phase: 'running'},
];
const UNDER_WAY = [...GO, createStatus(RUNNING)];

function createStatus(fields) {
  const status = {...EMPTY_STATUS, ...START, ...fields};
  return {type: 'statusReceived', status};
}

function repeatStatus(count, fields) {
  return Array(count).fill(createStatus(fields));
}

/** The events are one second apart. */
function reduceEvents(...events) {
  return events
    .flat()
    .reduce(
      (state, event, index) =>
        reduceMission(state, {...event, nowMs: index * 1000}),
      createMissionState('boat'),
    );
}

describe('a status that contradicts an acknowledgement', () => {
  it('is ignored at first', () => {
    expect(reduceEvents(GO, createStatus({})).phase).toBe('running');
  });

  it('ends the mission when it persists', () => {
    expect(reduceEvents(GO, repeatStatus(3, {})).end.outcome).toBe(
      'interrupted',
    );
  });

  it('makes abort pending again', () => {
    const state = reduceEvents(UNDER_WAY, STOP, repeatStatus(3, RUNNING));
    expect(state.stop.isAcknowledged).toBe(false);
  });
});

describe('Stop', () => {
  it('waits for a status after its acknowledgement', () => {
    expect(reduceEvents(UNDER_WAY, STOP).phase).toBe('stopping');
  });

  it('ends as stopped when the link closes after the acknowledgement', () => {
    expect(reduceEvents(UNDER_WAY, STOP, LINK_CLOSED).end.outcome).toBe(
      'stopped',
    );
  });

  it('ends as arrived when the boat had finished', () => {
    const state = reduceEvents(UNDER_WAY, STOP, createStatus(ARRIVED));
    expect(state.end.outcome).toBe('arrived');
  });

  it('does not attribute the previous mission’s arrival to the current one', () => {
    const aborted = createStatus({autopilotState: 'aborted'});
    const state = reduceEvents(createStatus(ARRIVED), GO, STOP, aborted);
    expect(state.end.outcome).toBe('stopped');
  });
});

describe('the bait release', () => {
  const getEvidence = state => state.releases.map(({evidence}) => evidence);
  const HOPPER_OPEN = createStatus({...RUNNING, ...SPOT, hopperOpen: [true]});

  it.each([
    ['released', 'the hopper opened at the spot', [HOPPER_OPEN], null],
    ['released', 'the boat rules out a refusal', [], false],
    ['refused', 'the boat refused it', [], true],
    ['unconfirmed', 'the boat cannot tell', [], null],
  ])('is %s when %s', (expected, _, events, isReleaseRefused) => {
    const arrival = createStatus({...ARRIVED, isReleaseRefused});
    expect(reduceEvents(UNDER_WAY, events, arrival).end.release).toBe(expected);
  });

  it('is unconfirmed during a link gap', () => {
    expect(getEvidence(reduceEvents(UNDER_WAY, LINK_CLOSED))).toEqual([
      'unconfirmed',
    ]);
  });

  it('is pending again when the boat is seen short of the spot', () => {
    const state = reduceEvents(UNDER_WAY, LINK_CLOSED, createStatus(RUNNING));
    expect(getEvidence(state)).toEqual(['pending']);
  });
});

describe('several releases', () => {
  function reduceTrip(stops, ...statuses) {
    const waypoints = [
      MISSION.waypoints[0],
      ...stops.map(hopperIndexes => ({...SPOT, hopperIndexes})),
    ];
    return reduceEvents(
      {type: 'startRequested', mission: {...MISSION, waypoints}},
      GO[1],
      statuses.map(fields => createStatus({...RUNNING, ...SPOT, ...fields})),
    );
  }
  const FIRST_OPEN = {hopperOpen: [true, false]};
  const SECOND_OPEN = {hopperOpen: [false, true], waypointIndex: 2};
  const FIRST_REFUSED = {isReleaseRefused: true};
  const SECOND_REFUSED = {isReleaseRefused: true, waypointIndex: 2};

  it.each([
    ['released', 'both hoppers opened', [FIRST_OPEN, SECOND_OPEN]],
    ['partial', 'one hopper opened', [FIRST_OPEN]],
    ['partial', 'the first was refused', [FIRST_REFUSED, SECOND_OPEN]],
    ['refused', 'both were refused', [FIRST_REFUSED, SECOND_REFUSED]],
    ['unconfirmed', 'only a refusal was seen', [FIRST_REFUSED]],
  ])('are %s when %s', (expected, _, statuses) => {
    const {end} = reduceTrip([[0, 1]], ...statuses, ARRIVED);
    expect(end.release).toBe(expected);
  });

  it('take one opening as one release of a repeated hopper', () => {
    const stillOpen = {...FIRST_OPEN, waypointIndex: 2};
    const {end} = reduceTrip([[0], [0]], FIRST_OPEN, stillOpen, ARRIVED);
    expect(end.release).toBe('partial');
  });

  it('count a waypoint with two hoppers once in the progress', () => {
    const {progress} = reduceTrip([[0, 1], []], SECOND_OPEN);
    expect(progress.waypointIndex).toBe(1);
  });
});

describe('a boat that moves by itself', () => {
  const HOLDING = createStatus({...ARRIVED, maneuver: 'positionHold'});

  it('reports its arrival while it stays under power', () => {
    expect(reduceEvents(UNDER_WAY, HOLDING).end.outcome).toBe('arrived');
  });

  it('keeps Stop while it stays under power', () => {
    expect(isOnMission(reduceEvents(UNDER_WAY, HOLDING))).toBe(true);
  });

  it('shows no progress under a failsafe', () => {
    const returning = {autopilotState: 'paused', maneuver: 'return'};
    expect(reduceEvents(UNDER_WAY, createStatus(returning))).toMatchObject({
      phase: 'running',
      progress: null,
    });
  });

  it.each([
    ['return', true],
    ['unknown', true],
    ['stop', false],
  ])(
    'with failsafe %s has Stop after a lost link: %s',
    (failsafe, expected) => {
      const state = reduceEvents(
        createStatus({failsafe, armed: true}),
        LINK_CLOSED,
      );
      expect(isOnMission(state)).toBe(expected);
    },
  );

  it('gets Stop back after a dismissal', () => {
    const dismissal = [LINK_CLOSED, {type: 'dismissed'}];
    const state = reduceEvents(UNDER_WAY, dismissal, createStatus(RUNNING));
    expect(isOnMission(state)).toBe(true);
  });
});

describe('a boat without progress', () => {
  it('is stopped after 15 s', () => {
    const state = reduceEvents(UNDER_WAY, repeatStatus(15, RUNNING));
    expect(state.stop.cause).toBe('stuck');
  });

  it('is stopped although its fix is intermittent', () => {
    const noFix = createStatus({...RUNNING, lat: null});
    const cycle = [...repeatStatus(6, RUNNING), noFix];
    expect(reduceEvents(UNDER_WAY, cycle, cycle, cycle).stop.cause).toBe(
      'stuck',
    );
  });

  it.each([
    ['waits for a fix', {...RUNNING, lat: null}],
    ['is paused', {autopilotState: 'paused'}],
    ['empties a hopper', {...RUNNING, hopperOpen: [true]}],
  ])('is not stuck while it %s', (_, fields) => {
    const state = reduceEvents(
      UNDER_WAY,
      repeatStatus(30, fields),
      createStatus(RUNNING),
    );
    expect(state.phase).toBe('running');
  });
});
