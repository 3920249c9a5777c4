import {LAKE_PROJECTION, LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {advanceTime} from '../../support/fakeTimers';
import {getOutcome, setUpSimulation} from './setUpSimulation';

const fixture = setUpSimulation();
const toWaypoint = (position, hopperIndex = null) => ({
  ...position,
  hopperIndex,
});
const ROUND_TRIP = [
  toWaypoint(LANDMARKS.launch),
  toWaypoint(LANDMARKS.gravelBar, 1),
  toWaypoint(LANDMARKS.launch),
];

function createWaypoints(waypointCount) {
  return Array.from({length: waypointCount}, (_, index) =>
    toWaypoint(LAKE_PROJECTION.unproject({x: 0, y: index - 130})),
  );
}

async function startMission(waypoints = ROUND_TRIP) {
  const boat = await fixture.connectDevice('fullBoat');
  await boat.link.send({type: 'uploadRoute', waypoints});
  await boat.link.send({type: 'go'});
  await advanceTime(5000);
  return boat;
}

function advanceSimulatedTime(durationMs) {
  fixture.simulation.clock.timeScale = durationMs / 1000;
  return advanceTime(1000);
}

test('reports each stage of a mission in order', async () => {
  const {statuses} = await startMission();
  await advanceSimulatedTime(150_000);
  const stages = statuses.map(
    status => `${status.autopilotState} ${status.waypointIndex}`,
  );
  expect([...new Set(stages)]).toEqual([
    'idle null',
    'running 0',
    'running 1',
    'running 2',
    'arrived null',
  ]);
});

test('releases the chosen hopper once, at its waypoint', async () => {
  const {statuses, device} = await startMission();
  await advanceSimulatedTime(150_000);
  const releaseStatus = statuses.find(({hopperOpen}) => hopperOpen[1]);
  expect(getDistanceM(releaseStatus, LANDMARKS.gravelBar)).toBeLessThan(1);
  expect(device.boat.releaseCounts).toEqual([0, 1]);
});

describe('a mission without a link', () => {
  let link;
  let device;

  beforeEach(async () => {
    ({link, device} = await startMission());
    link.disconnect();
    await advanceSimulatedTime(150_000);
  });

  test('finishes', () => {
    expect(device.boat.autopilot.state).toBe('arrived');
  });

  test('leaves no timer', () => {
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a paused mission', () => {
  let link;
  let statuses;

  beforeEach(async () => {
    ({link, statuses} = await startMission());
    await link.send({type: 'pause'});
    await advanceTime(3000);
  });

  test('holds the boat', () => {
    expect(statuses.at(-1)).toMatchObject({
      autopilotState: 'paused',
      speedMps: 0,
    });
  });

  test('continues on resume', async () => {
    await link.send({type: 'resume'});
    await advanceTime(3000);
    expect(statuses.at(-1)).toMatchObject({
      autopilotState: 'running',
      waypointIndex: 1,
      speedMps: 1.5,
    });
  });
});

test('a zero joystick leaves the mission running', async () => {
  const {link, statuses} = await startMission();
  await link.send({type: 'joystick', throttle: 0, steering: 0});
  await advanceTime(2000);
  expect(statuses.at(-1)).toMatchObject({
    autopilotState: 'running',
    speedMps: 1.5,
  });
});

test('abort survives a lost acknowledgement', async () => {
  const {link, device, statuses} = await startMission();
  device.dropAcknowledgement('abort');
  const outcome = getOutcome(link.send({type: 'abort'}));
  await advanceTime(2000);
  expect(await outcome).toBe('accepted');
  expect(statuses.at(-1)).toMatchObject({
    autopilotState: 'aborted',
    speedMps: 0,
  });
});

test('a go that an abort preempts never reaches the boat', async () => {
  const {link, device} = await fixture.connectDevice('fullBoat');
  await link.send({type: 'uploadRoute', waypoints: ROUND_TRIP});
  fixture.simulation.setFailure('limitedBandwidth', true);
  const outcomes = [
    {type: 'setLights', lightsOn: true},
    {type: 'go'},
    {type: 'abort'},
  ].map(command => getOutcome(link.send(command)));
  await advanceTime(5000);
  expect(await Promise.all(outcomes)).toEqual([
    'accepted',
    'cancelled',
    'accepted',
  ]);
  expect(device.receivedCommands).not.toContainEqual({type: 'go'});
});

test('abort discards an uploaded route', async () => {
  const {link} = await fixture.connectDevice('fullBoat');
  await link.send({type: 'uploadRoute', waypoints: ROUND_TRIP});
  await link.send({type: 'abort'});
  expect(await getOutcome(link.send({type: 'go'}))).toBe('noRoute');
});

test('runs aground rather than crossing the island', async () => {
  const {device} = await startMission([toWaypoint(LANDMARKS.behindIsland)]);
  await advanceSimulatedTime(300_000);
  const {isAground, position} = device.boat.physics;
  expect(isAground).toBe(true);
  expect(getDistanceM(position, LANDMARKS.island)).toBeLessThan(35);
});

test('stores 200 waypoints, also when a chunk is resent', async () => {
  const {link, device} = await fixture.connectDevice('fullBoat');
  const waypoints = createWaypoints(200);
  device.dropAcknowledgement('routeChunk');
  const upload = link.send({type: 'uploadRoute', waypoints});
  await advanceTime(3000);
  await upload;
  await link.send({type: 'go'});
  const errorsM = device.boat.autopilot.waypoints.map((waypoint, index) =>
    getDistanceM(waypoint, waypoints[index]),
  );
  expect(errorsM).toHaveLength(200);
  expect(Math.max(...errorsM)).toBeLessThan(0.02);
});

test.each([
  ['empty', []],
  ['too long', createWaypoints(201)],
  ['for a missing hopper', [toWaypoint(LANDMARKS.launch, 2)]],
])('refuses a route that is %s', async (_, waypoints) => {
  const {link} = await fixture.connectDevice('fullBoat');
  const outcome = getOutcome(link.send({type: 'uploadRoute', waypoints}));
  expect(await outcome).toBe('invalidArgument');
});

test('refuses go without a fix', async () => {
  const {link} = await fixture.connectDevice('fullBoat');
  await link.send({type: 'uploadRoute', waypoints: ROUND_TRIP});
  fixture.simulation.setFailure('gpsLoss', true);
  expect(await getOutcome(link.send({type: 'go'}))).toBe('noFix');
});
