import {createDevice} from '../../../models/device';
import {
  BOAT_ADDRESS,
  BOAT_INFO,
  createConnectionFixture,
  SONAR_ADDRESS,
  SONAR_INFO,
} from './createConnectionFixture';

const SAVED_BOAT = createDevice(BOAT_INFO, BOAT_ADDRESS, null);
const neverRespond = () => new Promise(() => undefined);

let fixture;
let connections;

beforeEach(async () => {
  fixture = await createConnectionFixture();
  connections = fixture.connections;
  jest.useFakeTimers();
});

afterEach(() => {
  connections.dispose();
  jest.useRealTimers();
});

describe('connecting to an address', () => {
  it('saves the device that answers, named after its model', async () => {
    await connections.connect(BOAT_ADDRESS);

    expect(fixture.getBoat().state).toBe('connected');
    expect(await fixture.records.devices.list()).toMatchObject([
      {id: 'boat-1', name: 'BB-2', transport: 'ble', address: BOAT_ADDRESS},
    ]);
  });

  it('keeps the settings of a known device that moved to another address', async () => {
    await fixture.records.devices.save({...SAVED_BOAT, name: 'Heron'});

    const device = await connections.connect(SONAR_ADDRESS);

    expect(device).toMatchObject({name: 'Heron', address: SONAR_ADDRESS});
  });

  it('holds a boat and a sonar at once', async () => {
    await connections.connect(BOAT_ADDRESS);
    fixture.respond = () => SONAR_INFO;
    await connections.connect(SONAR_ADDRESS);

    expect(connections.store.getState()).toMatchObject({
      boat: {state: 'connected', device: {id: 'boat-1'}},
      sonar: {state: 'connected', device: {id: 'sonar-1'}},
    });
  });

  it('disconnects the previous device of the same kind', async () => {
    await connections.connect(BOAT_ADDRESS);
    fixture.respond = () => ({...BOAT_INFO, id: 'boat-2'});
    await connections.connect(SONAR_ADDRESS);

    expect(fixture.links[0].isDisconnected).toBe(true);
    expect(fixture.events.slice(1)).toEqual([
      {kind: 'boat', reason: 'user'},
      {kind: 'boat', isReconnection: false},
    ]);
  });

  it('opens no second link to a connected address', async () => {
    await connections.connect(BOAT_ADDRESS);
    await connections.connect(BOAT_ADDRESS);

    expect(fixture.links).toHaveLength(1);
  });

  it('saves nothing when the attempt fails', async () => {
    fixture.failAttempts('pairingFailed');

    await expect(connections.connect(BOAT_ADDRESS)).rejects.toMatchObject({
      failure: 'pairingFailed',
    });
    expect(await fixture.records.devices.list()).toEqual([]);
  });

  it('closes the link when the signal aborts', async () => {
    fixture.respond = neverRespond;
    const controller = new AbortController();
    const result = connections.connect(BOAT_ADDRESS, {
      signal: controller.signal,
    });

    controller.abort();

    await expect(result).rejects.toThrow();
    expect(fixture.getLink().isDisconnected).toBe(true);
  });

  it('publishes a status that arrived during the handshake', async () => {
    fixture.respond = () => {
      fixture.getLink().emitStatus({batteryV: [12]});
      return BOAT_INFO;
    };
    await connections.connect(BOAT_ADDRESS);

    expect(fixture.getBoat().status.batteryV).toEqual([12]);
  });

  it('stays connected when the record cannot be saved', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(fixture.records.devices, 'save')
      .mockRejectedValue(new Error('disk full'));

    await connections.connect(BOAT_ADDRESS);

    expect(fixture.getBoat().state).toBe('connected');
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('disk full'));
  });
});

describe('connecting to a saved device', () => {
  it('passes through connecting to connected', async () => {
    const result = connections.connect(SAVED_BOAT);
    expect(fixture.getBoat().state).toBe('connecting');

    await result;
    expect(fixture.getBoat().state).toBe('connected');
  });

  it('shares one attempt between two taps', async () => {
    await Promise.all([
      connections.connect(SAVED_BOAT),
      connections.connect(SAVED_BOAT),
    ]);

    expect(fixture.links).toHaveLength(1);
  });

  it('refuses another hardware ID at the saved address', async () => {
    fixture.respond = () => ({...BOAT_INFO, id: 'boat-2'});

    await expect(connections.connect(SAVED_BOAT)).rejects.toThrow();

    expect(fixture.getBoat()).toMatchObject({
      state: 'disconnected',
      failure: 'differentDevice',
      device: {id: 'boat-1'},
    });
    expect(fixture.getLink().isDisconnected).toBe(true);
  });

  it('does not use Bluetooth without the permission', async () => {
    fixture.isPermissionGranted = false;

    await expect(connections.connect(SAVED_BOAT)).rejects.toThrow();

    expect(fixture.getBoat().failure).toBe('permissionDenied');
    expect(fixture.getLink().options).toBeNull();
  });

  it('is cancelled by disconnect, without an event', async () => {
    fixture.respond = neverRespond;
    const result = connections.connect(SAVED_BOAT);

    connections.disconnect('boat');

    await expect(result).rejects.toThrow();
    expect(fixture.getBoat()).toBeNull();
    expect(fixture.events).toEqual([]);
  });
});

describe('a connected device', () => {
  beforeEach(() => connections.connect(BOAT_ADDRESS));

  it('stores information that changes after connecting', async () => {
    const entitlements = {sonar: 'active', autopilot: 'locked'};
    fixture.getLink().infos.emit({...BOAT_INFO, entitlements});

    expect(fixture.getBoat().device.entitlements).toEqual(entitlements);
    expect(await fixture.records.devices.get('boat-1')).toMatchObject({
      entitlements,
    });
  });

  it('gives its link the output channels that the user sets', async () => {
    const outputChannels = {hopperServos: [9], lightRelay: null};
    await connections.updateDevice('boat-1', {outputChannels});

    expect(fixture.getLink().options.getBoatSettings().outputChannels).toEqual(
      outputChannels,
    );
  });

  it('stores its last battery reading on disconnect', async () => {
    fixture.getLink().emitStatus({batteryV: [12.4]});
    fixture.getLink().emitStatus({batteryV: [11.2]});

    connections.disconnect('boat');

    const device = await fixture.records.devices.get('boat-1');
    expect(device.lastBattery.batteryV).toEqual([11.2]);
  });

  it('is disconnected and removed by forget', async () => {
    await connections.forget('boat-1');

    expect(fixture.getBoat()).toBeNull();
    expect(await fixture.records.devices.list()).toEqual([]);
  });

  it('leaves no timer or subscription after dispose', () => {
    connections.dispose();

    expect(jest.getTimerCount()).toBe(0);
    expect(fixture.getLink().statuses.listenerCount).toBe(0);
  });
});
