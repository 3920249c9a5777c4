import {getBottom, LANDMARKS} from '../../../dev/simulators/lake/lake';
import {createDeviceLink} from '../../../protocols/createDeviceLink';
import {MavlinkEncoder} from '../../../protocols/mavlink/codec';
import {
  createDeviceInfo,
  getIdentity,
} from '../../../protocols/mavlink/deviceInfo';
import {advanceTime} from '../../support/fakeTimers';
import {getOutcome} from '../setUpHardware';
import {OUTPUT_CHANNELS, setUpBoat} from './setUpBoat';

const fixture = setUpBoat();

/** Rewrites the boat's messages of type `name` before they are encoded. */
function overrideMessages(name, fields) {
  fixture.simulation.devices.ardupilotBoat.shouldDropMessage = message => {
    if (message.name === name && !message.sender) {
      Object.assign(message, fields);
    }
    return false;
  };
}

describe('identity', () => {
  test.each([
    ['UDP', 0],
    ['TCP', 1],
    ['Bluetooth', 2],
  ])('the boat is the same device over %s', async (_, endpointIndex) => {
    const {info} = await fixture.connectBoat({endpointIndex});
    expect(info).toMatchObject({
      id: '2B003E001151333037393635',
      kind: 'boat',
      firmware: '4.7.3',
      entitlements: {sonar: 'active', autopilot: 'active'},
      batteryLayout: 'dual',
      hopperCount: 2,
    });
  });

  test('a scan finds the DroneBridge', async () => {
    const names = new Set();
    const controller = new AbortController();
    const scan = createDeviceLink('mavlink', fixture.simulation.adapters).scan(
      ({name}) => names.add(name),
      controller.signal,
    );
    await advanceTime(3000);
    controller.abort();
    await scan;
    expect([...names]).toEqual(['DroneBridge']);
  });

  test('a board without a unique ID is named after its address', () => {
    const version = {uid: [0], uid2: [0], flightSwVersion: 0x040500ff};
    expect(
      getIdentity(version, {type: 'udp', host: '127.0.0.1', port: 14550}),
    ).toEqual({
      id: 'MAVLINK-127.0.0.1:14550',
      isIdShared: true,
      firmware: '4.5.0',
    });
  });

  test('firmware that cannot report the end of a mission has no autopilot', () => {
    const info = createDeviceInfo(
      {id: 'A', firmware: '4.4.0'},
      {outputChannels: null},
    );
    expect(info.capabilities).not.toContain('autopilot');
    expect(info.entitlements.autopilot).toBe('unsupported');
  });

  test('hoppers and lights appear when their channels are set', async () => {
    const boat = await fixture.connectBoat({outputChannels: null});
    expect(boat.info.capabilities).toEqual(
      expect.not.arrayContaining(['hopper']),
    );
    boat.outputChannels = OUTPUT_CHANNELS;
    await advanceTime(500);
    expect(boat.info.capabilities).toEqual(
      expect.arrayContaining(['hopper', 'lights']),
    );
  });

  test('a boat with one battery and no sounder reports neither', async () => {
    fixture.simulation.devices.ardupilotBoat.rover.parameters
      .set('BATT2_MONITOR', 0)
      .delete('RNGFND1_TYPE');
    const {info, status} = await fixture.connectBoat();
    expect(info.capabilities).not.toContain('sonar');
    expect(status.batteryV).toEqual([12.4]);
  });
});

describe('handshake', () => {
  test.each([
    ['a copter', {type: 2}],
    ['a rover with other firmware', {autopilot: 12}],
  ])('%s is refused before any command', async (_, fields) => {
    overrideMessages('HEARTBEAT', fields);
    expect(await getOutcome(fixture.connectBoat())).toBe('notABoat');
    const {receivedMessages} = fixture.simulation.devices.ardupilotBoat;
    expect(new Set(receivedMessages.map(({name}) => name))).toEqual(
      new Set(['HEARTBEAT']),
    );
  });

  test('a bridge with no autopilot behind it is unreachable', async () => {
    overrideMessages('HEARTBEAT', {type: 18, autopilot: 8});
    expect(await getOutcome(fixture.connectBoat())).toBe('unreachable');
  });

  test('the boat is found after another vehicle on the same link', async () => {
    const connection = fixture.connectBoat();
    await advanceTime(0);
    const copter = new MavlinkEncoder({systemId: 2, componentId: 1});
    fixture.simulation.devices.ardupilotBoat.write(
      copter.encode({name: 'HEARTBEAT', type: 2, autopilot: 3}),
    );
    expect(await getOutcome(connection)).toBe('accepted');
  });

  test('connecting changes neither mode nor settings', async () => {
    const boat = await fixture.connectBoat();
    const commands = boat
      .findMessages('COMMAND_LONG')
      .map(({command}) => command);
    expect(new Set(commands)).toEqual(new Set([511, 512]));
    expect(boat.findMessages('PARAM_SET')).toEqual([]);
  });

  test('disconnecting leaves no timer', async () => {
    const boat = await fixture.connectArmedBoat();
    await boat.send({type: 'joystick', throttle: 1, steering: 0});
    await boat.send({type: 'releaseHopper', hopperIndex: 0});
    boat.link.disconnect();
    fixture.simulation.dispose();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('telemetry', () => {
  test('the status has position, heading and both batteries', async () => {
    fixture.simulation.devices.ardupilotBoat.rover.physics.headingDeg = 135;
    const {status} = await fixture.connectBoat();
    expect(status).toMatchObject({
      lat: expect.closeTo(LANDMARKS.launch.lat, 6),
      lon: expect.closeTo(LANDMARKS.launch.lon, 6),
      headingDeg: 135,
      speedMps: 0,
      batteryV: [12.4, 12.3],
      batteryPct: [91, 87],
      armed: false,
      autopilotState: 'idle',
    });
  });

  test('the status has the quality of the fix', async () => {
    const {status} = await fixture.connectBoat();
    expect(status).toMatchObject({satelliteCount: 14, accuracyM: 0.8});
  });

  test('an unknown quality of the fix is null', async () => {
    overrideMessages('GPS_RAW_INT', {satellitesVisible: 255, hAcc: 0});
    const {status} = await fixture.connectBoat();
    expect(status).toMatchObject({satelliteCount: null, accuracyM: null});
  });

  test('the estimate that follows a lost fix is no position', async () => {
    const boat = await fixture.connectBoat();
    fixture.simulation.setFailure('gpsLoss', true);
    await advanceTime(1500);
    expect(boat.status).toMatchObject({lat: null, lon: null, speedMps: null});
  });

  test('a position expires while heartbeats continue', async () => {
    const boat = await fixture.connectBoat();
    boat.device.shouldDropMessage = ({name}) => name === 'GLOBAL_POSITION_INT';
    await advanceTime(4100);
    expect(boat.status.lat).toBeNull();
  });

  test('a battery without readings is unknown, not empty', async () => {
    overrideMessages('BATTERY_STATUS', {
      voltages: new Array(10).fill(0xffff),
      batteryRemaining: -1,
    });
    const {status} = await fixture.connectBoat();
    expect(status).toMatchObject({
      batteryV: [null, null],
      batteryPct: [null, null],
    });
  });

  test('cell voltages are summed', async () => {
    overrideMessages('BATTERY_STATUS', {voltages: [4100, 4000, 3900, 0xffff]});
    expect((await fixture.connectBoat()).status.batteryV[0]).toBe(12);
  });

  test.each([
    ['system', {systemId: 2, componentId: 1}],
    ['component', {systemId: 1, componentId: 100}],
  ])('another %s is ignored', async (_, sender) => {
    const boat = await fixture.connectBoat();
    await boat.injectMessage(
      {name: 'HEARTBEAT', type: 11, autopilot: 3, baseMode: 128},
      sender,
    );
    expect(boat.statuses.some(({armed}) => armed)).toBe(false);
  });
});

describe('depth', () => {
  const expectedDepthM = getBottom(LANDMARKS.launch).depthM;

  test('a depth that comes in two messages gives one frame', async () => {
    const boat = await fixture.connectBoat();
    boat.frames.length = 0;
    await advanceTime(2000);
    expect(boat.frames).toHaveLength(10);
    expect(boat.frames[0]).toMatchObject({
      depthM: expect.closeTo(expectedDepthM, 1),
      tempC: expect.closeTo(14.6, 4),
      lat: boat.status.lat,
    });
  });

  test('a sounder at 1 Hz gives one frame per sounding', async () => {
    fixture.getRover().rangefinder.intervalMs = 1000;
    const boat = await fixture.connectBoat();
    boat.frames.length = 0;
    await advanceTime(10_000);
    expect(boat.frames).toHaveLength(10);
  });

  test('a silent sounder gives no frame', async () => {
    const boat = await fixture.connectBoat();
    boat.rover.rangefinder.isSilent = true;
    await advanceTime(200);
    boat.frames.length = 0;
    await advanceTime(10_000);
    expect(boat.frames).toEqual([]);
  });

  test('a constant depth keeps giving frames', async () => {
    fixture.getRover().rangefinder.noiseM = 0;
    const boat = await fixture.connectBoat();
    boat.frames.length = 0;
    await advanceTime(11_000);
    expect(boat.frames).toHaveLength(3);
  });

  test('DISTANCE_SENSOR serves when WATER_DEPTH is absent', async () => {
    fixture.simulation.devices.ardupilotBoat.shouldDropMessage = ({name}) =>
      name === 'WATER_DEPTH';
    const {frames} = await fixture.connectBoat();
    expect(frames[0]).toMatchObject({
      depthM: expect.closeTo(expectedDepthM, 1),
      tempC: null,
    });
  });

  test('an unhealthy sounder without a thermometer has neither reading', async () => {
    overrideMessages('WATER_DEPTH', {healthy: 0, temperature: 0});
    expect((await fixture.connectBoat()).frames[0]).toMatchObject({
      depthM: null,
      tempC: null,
    });
  });

  test('a forward-looking range finder is no sounder', async () => {
    fixture.simulation.devices.ardupilotBoat.rover.parameters.set(
      'RNGFND1_TYPE',
      0,
    );
    const boat = await fixture.connectBoat();
    await boat.injectMessage({
      name: 'DISTANCE_SENSOR',
      orientation: 0,
      currentDistance: 300,
      maxDistance: 900,
    });
    expect(boat.frames).toEqual([]);
  });
});
