import {createDeviceInfo} from '../../../protocols/kogger/deviceInfo';
import {KOGGER_BRIDGE_ENDPOINT} from '../../../protocols/kogger/endpoints';
import {createTestServices} from '../../support/createTestServices';
import {installFakeTimers, waitUntilSettled} from '../../support/fakeTimers';

it.each([
  [0, 'KOGGER-10.0.0.10:14444', true],
  [0xffffffff, 'KOGGER-3-4294967295', true],
  [1234, 'KOGGER-3-1234', false],
])(
  'keeps the released ID of a Kogger with serial number %i',
  (serialNumber, id, isIdShared) => {
    expect(
      createDeviceInfo(KOGGER_BRIDGE_ENDPOINT, {boardId: 3, serialNumber}, ''),
    ).toMatchObject({id, isIdShared});
  },
);

describe('with a Deeper that release 1.0 stored', () => {
  const RELEASED_ID = 'NMEA-192.168.10.1:10110';
  let connections;
  let records;
  let address;

  function connectAddress(chooseDevice) {
    return waitUntilSettled(connections.connect(address, {chooseDevice}));
  }

  async function listNames() {
    return (await records.devices.list()).map(({name}) => name).sort();
  }

  beforeEach(async () => {
    installFakeTimers();
    const {services, simulation} = await createTestServices();
    ({connections, records} = services);
    ({address} = simulation.devices.deeperSonar);
    await records.devices.save({
      id: RELEASED_ID,
      kind: 'sonar',
      model: 'Deeper',
      firmware: '',
      capabilities: ['sonar', 'gps'],
      entitlements: {sonar: 'active', autopilot: 'unsupported'},
      batteryLayout: 'single',
      hopperCount: 0,
      maxWaypointCount: 0,
      name: 'Chirp',
      transport: 'wifi',
      address,
      lastConnectedAt: '2026-05-01T08:00:00.000Z',
      lastBattery: null,
      positionSource: 'own',
      transducerOffsetM: 0.2,
      outputChannels: null,
    });
  });

  it('keeps its record when the user chooses it', async () => {
    const device = await connectAddress(async ([saved]) => saved);

    expect(device).toMatchObject({id: RELEASED_ID, transducerOffsetM: 0.2});
    expect(await listNames()).toEqual(['Chirp']);
  });

  it('saves each further Deeper as its own device', async () => {
    await connectAddress(async () => null);
    await connectAddress(async () => null);

    expect(await listNames()).toEqual(['Chirp', 'Deeper 2', 'Deeper 3']);
  });

  it('stays connected while the user has not chosen', async () => {
    await connectAddress(async ([saved]) => saved);

    void connections.connect(address, {
      chooseDevice: () => new Promise(() => {}),
    });
    await jest.advanceTimersByTimeAsync(1000);

    expect(connections.store.getState().sonar?.state).toBe('connected');
  });

  it('connects as the Deeper that the user tapped', async () => {
    const second = await connectAddress(async () => null);
    await waitUntilSettled(
      connections.connect(await records.devices.get(RELEASED_ID)),
    );

    await waitUntilSettled(connections.connect(second));
    await jest.advanceTimersByTimeAsync(3000);

    expect(connections.store.getState().sonar).toMatchObject({
      state: 'connected',
      device: {id: second.id, name: 'Deeper 2', transducerOffsetM: 0},
    });
  });
});
