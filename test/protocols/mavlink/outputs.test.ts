import {DEFAULT_HOPPER_TRAVEL} from '../../../models/hopper';
import {MAV_CMD} from '../../../protocols/mavlink/constants';
import {advanceTime, waitUntil} from '../../support/fakeTimers';
import {getOutcome} from '../setUpHardware';
import {createWaypoint, OUTPUT_CHANNELS, setUpBoat} from './setUpBoat';

const fixture = setUpBoat();
const BAIT_RUN = [createWaypoint(0), createWaypoint(8, 0), createWaypoint(12)];
const UPLOAD = {type: 'uploadRoute', waypoints: BAIT_RUN};

describe('a released hopper', () => {
  let boat;

  beforeEach(async () => {
    boat = await fixture.connectBoat();
    await boat.send({type: 'releaseHopper', hopperIndex: 1});
    await advanceTime(1000);
  });

  test('opens', () => {
    expect(boat.status.hopperOpen).toEqual([false, true]);
  });

  test('closes by itself without the link', async () => {
    boat.link.disconnect();
    await advanceTime(1500);
    expect(boat.rover.outputs.servoPulsesUs[9]).toBe(1500);
  });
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

test("a motor's output gets neither a release nor a new trim", async () => {
  const boat = await fixture.connectBoat({
    outputChannels: {
      hopperServos: [3],
      hopperTravels: [
        {openPulseUs: 1900, closedPulseUs: 1100, openDurationS: 2},
      ],
      lightRelay: null,
    },
  });
  expect(
    await getOutcome(boat.send({type: 'releaseHopper', hopperIndex: 0})),
  ).toBe('hopperUnusable');
  expect(boat.rover.parameters.get('SERVO3_TRIM')).toBe(1500);
});

test("a motor's output is not tested", async () => {
  const boat = await fixture.connectBoat();
  const hopper = {...DEFAULT_HOPPER_TRAVEL, servo: 1};
  expect(await getOutcome(boat.send({type: 'testHopper', hopper}))).toBe(
    'hopperUnusable',
  );
  expect(boat.findCommands(MAV_CMD.DO_SET_SERVO)).toEqual([]);
});

test('a release that the boat refuses carries its reason', async () => {
  const boat = await fixture.connectBoat();
  boat.rover.parameters.set('SERVO9_FUNCTION', 94);
  await expect(
    boat.send({type: 'releaseHopper', hopperIndex: 0}),
  ).rejects.toMatchObject({
    deviceMessage: 'ServoRelayEvent: Channel 9 is already in use',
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

test.each([
  {openPulseUs: 1000, closedPulseUs: 2000, openDurationS: 1},
  {openPulseUs: 1650, closedPulseUs: 1100, openDurationS: 6},
  {openPulseUs: 2100, closedPulseUs: 1900, openDurationS: 2},
])('a mission shows one release with %j', async travel => {
  const boat = await fixture.connectArmedBoat();
  boat.outputChannels = {...OUTPUT_CHANNELS, hopperTravels: [travel]};
  await boat.send(UPLOAD);
  await boat.send({type: 'go'});
  await waitUntil(() => boat.status.autopilotState === 'arrived');
  const states = boat.statuses.map(({hopperOpen}) => hopperOpen[0]);
  expect(states.filter((state, index) => state !== states[index - 1])).toEqual([
    false,
    true,
    false,
  ]);
  expect(boat.rover.outputs.servoPulsesUs[8]).toBe(travel.closedPulseUs);
  expect(boat.status.isReleaseRefused).toBeNull();
});

test.each([{SERVO9_FUNCTION: 94}, {SERVO9_TRIM: 1900}])(
  'a release with %j is not uploaded',
  async parameters => {
    fixture.configure({parameters});
    const boat = await fixture.connectArmedBoat();
    expect(await getOutcome(boat.send(UPLOAD))).toBe('hopperUnusable');
    expect(boat.rover.mission.items).toEqual([]);
  },
);

test("the boat's refusal of a release is reported at its waypoint only", async () => {
  const boat = await fixture.startMission(BAIT_RUN);
  boat.rover.parameters.set('SERVO9_FUNCTION', 94);
  await waitUntil(() => boat.status.autopilotState === 'arrived');
  expect(boat.rover.releasedServos).toEqual([]);
  const indexes = boat.statuses
    .filter(status => status.isReleaseRefused)
    .map(status => status.waypointIndex);
  expect([...new Set(indexes)]).toEqual([1]);
});

test('a test moves an unsaved hopper without changing a parameter', async () => {
  const boat = await fixture.connectBoat();
  const {servoPulsesUs} = boat.rover.outputs;
  const command = boat.link.send({
    type: 'testHopper',
    hopper: {
      servo: 11,
      openPulseUs: 1200,
      closedPulseUs: 1800,
      openDurationS: 3,
    },
  });
  await advanceTime(2900);
  expect(servoPulsesUs[10]).toBe(1200);
  await advanceTime(200);
  await command;
  expect(servoPulsesUs[10]).toBe(1800);
  expect(boat.findMessages('PARAM_SET')).toEqual([]);
});
