import {getBottom, LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {advanceTime} from '../../support/fakeTimers';
import {getOutcome, setUpSimulation} from './setUpSimulation';

const fixture = setUpSimulation();

async function holdJoystick(link, throttle, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    getOutcome(link.send({type: 'joystick', throttle, steering: 0}));
    await advanceTime(100);
  }
}

test('the joystick moves the boat', async () => {
  const {link, statuses} = await fixture.connectDevice('fullBoat');
  await holdJoystick(link, 1, 10_000);
  expect(getDistanceM(LANDMARKS.launch, statuses.at(-1))).toBeCloseTo(14.3, 0);
});

test('the motors stop 500 ms after the last joystick command', async () => {
  const {link, device} = await fixture.connectDevice('fullBoat');
  await link.send({type: 'joystick', throttle: 1, steering: 0});
  await advanceTime(400);
  expect(device.boat.physics.throttle).toBe(1);
  await advanceTime(100);
  expect(device.boat.physics.throttle).toBe(0);
});

test('the boat runs aground at the bank', async () => {
  const {link, device} = await fixture.connectDevice('basicBoat');
  await holdJoystick(link, -1, 30_000);
  expect(device.boat.physics.isAground).toBe(true);
  expect(getBottom(device.boat.physics.position).depthM).toBeGreaterThan(0);
});

describe('a released hopper', () => {
  let link;
  let statuses;

  beforeEach(async () => {
    ({link, statuses} = await fixture.connectDevice('fullBoat'));
    await link.send({type: 'releaseHopper', hopperIndex: 1});
  });

  test('opens', () => {
    expect(statuses.at(-1).hopperOpen).toEqual([false, true]);
  });

  test('closes by itself', async () => {
    await advanceTime(3000);
    expect(statuses.at(-1).hopperOpen).toEqual([false, false]);
  });
});

test('a lost acknowledgement never releases bait twice', async () => {
  const {link, device} = await fixture.connectDevice('fullBoat');
  device.dropAcknowledgement('releaseHopper');
  const outcome = getOutcome(
    link.send({type: 'releaseHopper', hopperIndex: 0}),
  );
  await advanceTime(20_000);
  expect(await outcome).toBe('timeout');
  expect(device.boat.releaseCounts).toEqual([1, 0]);
});

test.each([
  [{type: 'setLights', lightsOn: true}, 'unsupported'],
  [{type: 'go'}, 'unsupported'],
  [{type: 'releaseHopper', hopperIndex: 1}, 'invalidArgument'],
])('the basic boat refuses %j', async (command, failure) => {
  const {link} = await fixture.connectDevice('basicBoat');
  expect(await getOutcome(link.send(command))).toBe(failure);
});

describe('on a link slower than the joystick rate', () => {
  let boat;

  beforeEach(async () => {
    boat = await fixture.connectDevice('fullBoat');
    fixture.simulation.setFailure('limitedBandwidth', true);
    await holdJoystick(boat.link, 1, 10_000);
  });

  test('the motors stop at release, with no backlog', async () => {
    const {link, device} = boat;
    expect(device.receivedCommands.length).toBeLessThan(60);
    const deliveredCommands = device.receivedCommands.splice(0);
    link.send({type: 'joystick', throttle: 0, steering: 0});
    await advanceTime(400);
    expect(deliveredCommands.at(-1).throttle).toBe(1);
    expect(device.receivedCommands.map(({throttle}) => throttle)).toEqual([
      1, 0,
    ]);
    expect(device.boat.physics.throttle).toBe(0);
  });

  test('a bait release is acknowledged while driving', async () => {
    const outcome = getOutcome(
      boat.link.send({type: 'releaseHopper', hopperIndex: 0}),
    );
    await holdJoystick(boat.link, 1, 1000);
    boat.link.disconnect();
    expect(await outcome).toBe('accepted');
  });

  test('the status keeps its rate', () => {
    expect(boat.statuses.length).toBeGreaterThanOrEqual(10);
  });

  test('the echo rate drops, with no backlog', () => {
    const {frames} = boat;
    expect(frames.length).toBeLessThan(40);
    expect(fixture.simulation.clock.nowMs - frames.at(-1).t).toBeLessThan(1000);
  });
});
