import {getFreshStatus} from '../../../services/connection/selectors';
import {
  BOAT_ADDRESS,
  BOAT_INFO,
  createConnectionFixture,
} from './createConnectionFixture';

let fixture;

beforeEach(async () => {
  fixture = await createConnectionFixture();
  jest.useFakeTimers();
  await fixture.connections.connect(BOAT_ADDRESS);
  fixture.getLink().emitStatus({lat: 52, lon: 5, autopilotState: 'running'});
  fixture.events.length = 0;
});

afterEach(() => {
  fixture.connections.dispose();
  jest.useRealTimers();
});

function closeTransport() {
  fixture.getLink().closures.emit();
}

describe('silence', () => {
  it('marks the link lost after 3 s', async () => {
    await jest.advanceTimersByTimeAsync(2999);
    expect(fixture.getBoat().state).toBe('connected');

    await jest.advanceTimersByTimeAsync(1);
    expect(fixture.getBoat().state).toBe('lost');
    expect(fixture.events).toEqual([{kind: 'boat', reason: 'lost'}]);
  });

  it('is measured from the last frame, while the position turns stale without a status', async () => {
    await jest.advanceTimersByTimeAsync(2000);
    fixture.getLink().frames.emit({});
    await jest.advanceTimersByTimeAsync(2000);

    expect(fixture.getBoat().state).toBe('connected');
    expect(getFreshStatus(fixture.getBoat())).toBeNull();
  });

  it('is detected after the clock jumps backwards', async () => {
    jest.setSystemTime(Date.now() - 3_600_000);
    await jest.advanceTimersByTimeAsync(3000);

    expect(fixture.getBoat().state).toBe('lost');
  });
});

describe('a lost link', () => {
  it('keeps the last status, marked as stale', () => {
    closeTransport();

    expect(fixture.getBoat().status).toMatchObject({
      connected: false,
      autopilotState: 'running',
    });
  });

  it('rejects a command and never sends it later', async () => {
    closeTransport();

    await expect(
      fixture.connections.send('boat', {type: 'go'}),
    ).rejects.toMatchObject({failure: 'disconnected'});
    await jest.advanceTimersByTimeAsync(5000);
    expect(fixture.links.flatMap(link => link.sentCommands)).toEqual([]);
  });

  it('is retried every 5 s', async () => {
    fixture.failAttempts();
    closeTransport();

    await jest.advanceTimersByTimeAsync(59_999);
    expect(fixture.getBoat().state).toBe('lost');
    expect(fixture.links).toHaveLength(1 + 11);
  });

  it('is disconnected after 60 s', async () => {
    fixture.failAttempts();
    closeTransport();

    await jest.advanceTimersByTimeAsync(60_000);
    expect(fixture.getBoat().state).toBe('disconnected');
    expect(jest.getTimerCount()).toBe(0);
  });

  it('starts no retry while one is in progress', async () => {
    fixture.respond = () => new Promise(() => undefined);
    closeTransport();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(fixture.links.map(link => link.isDisconnected)).toEqual([
      true,
      true,
    ]);
  });

  it('reports a successful retry as a reconnection', async () => {
    closeTransport();
    await jest.advanceTimersByTimeAsync(5000);

    expect(fixture.events.at(-1)).toEqual({kind: 'boat', isReconnection: true});
  });

  it('reports a manual connection after the retries as a reconnection', async () => {
    fixture.failAttempts();
    closeTransport();
    await jest.advanceTimersByTimeAsync(60_000);

    fixture.respond = () => BOAT_INFO;
    await fixture.connections.connect(fixture.getBoat().device);

    expect(fixture.events.at(-1)).toEqual({kind: 'boat', isReconnection: true});
  });

  it('lets onConnected send before any subscriber of the store', async () => {
    const {connections} = fixture;
    closeTransport();
    connections.store.subscribe(() => connections.send('boat', {type: 'go'}));
    connections.onConnected(() => connections.send('boat', {type: 'abort'}));

    await jest.advanceTimersByTimeAsync(5000);

    expect(fixture.getLink().sentCommands[0]).toEqual({type: 'abort'});
  });

  it('is not restored by another device at the same address', async () => {
    fixture.respond = () => ({...BOAT_INFO, id: 'boat-2'});
    closeTransport();
    await jest.advanceTimersByTimeAsync(5000);

    expect(fixture.getBoat()).toMatchObject({
      state: 'lost',
      failure: 'differentDevice',
    });
  });

  it('is no longer retried after the user disconnects', () => {
    closeTransport();
    fixture.connections.disconnect('boat');

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('while the app is suspended', () => {
  it('runs no timer', () => {
    fixture.setForeground(false);
    fixture.getLink().emitStatus();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('treats the status as stale on return, until the next one', async () => {
    fixture.setForeground(false);
    await jest.advanceTimersByTimeAsync(600_000);
    fixture.setForeground(true);
    expect(getFreshStatus(fixture.getBoat())).toBeNull();

    fixture.getLink().emitStatus({headingDeg: 53});
    expect(getFreshStatus(fixture.getBoat()).headingDeg).toBe(53);
  });

  it('detects a dead link 3 s after the return', async () => {
    fixture.setForeground(false);
    fixture.setForeground(true);
    await jest.advanceTimersByTimeAsync(3000);

    expect(fixture.getBoat().state).toBe('lost');
  });

  describe('a link that is lost', () => {
    beforeEach(async () => {
      fixture.setForeground(false);
      closeTransport();
      await jest.advanceTimersByTimeAsync(600_000);
    });

    it('is not retried', () => {
      expect(fixture.links).toHaveLength(1);
    });

    it('is retried at once on return', async () => {
      fixture.setForeground(true);
      await jest.advanceTimersByTimeAsync(0);
      expect(fixture.getBoat().state).toBe('connected');
    });
  });
});
