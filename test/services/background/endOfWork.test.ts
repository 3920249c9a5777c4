import {
  AWAY_TIMEOUT_MINUTES,
  IDLE_TIMEOUT_MINUTES,
} from '../../../models/background';
import {advanceTime, waitUntilSettled} from '../../support/fakeTimers';
import {
  startOnTrip,
  startOnTwoTrips,
  startPhone,
  startWithBoat,
} from './startPhone';

const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * 60_000;
const AWAY_TIMEOUT_MS = AWAY_TIMEOUT_MINUTES * 60_000;

describe.each(['android', 'ios'])('an idle boat at Home on %s', platform => {
  it('keeps the app running until the idle timeout', async () => {
    const app = await startWithBoat({platform});
    await app.lock(IDLE_TIMEOUT_MS - 1000);
    expect(app.phone.process.isSuspended()).toBe(false);
    await advanceTime(15_000);
    expect(app.phone.process.isSuspended()).toBe(true);
  });

  it('reconnects silently on return', async () => {
    const app = await startWithBoat({platform});
    await app.lock(2 * IDLE_TIMEOUT_MS);
    expect(app.getLinkState()).toBe('lost');
    await app.unlock();
    expect(app.getLinkState()).toBe('connected');
    expect(app.phone.playedSounds).toEqual([]);
  });
});

it('leaves an armed ArduPilot boat at rest after the idle timeout', async () => {
  const app = await startWithBoat({protocol: 'mavlink'});
  await app.lock(IDLE_TIMEOUT_MS + 8000);
  expect(app.getLinkState()).toBe('lost');
  await app.unlock();
  expect(app.boat.isManeuvering()).toBe(false);
  expect(app.phone.playedSounds).toEqual([]);
});

describe('the idle timeout does not apply', () => {
  it('to a boat out on the water', async () => {
    const app = await startWithBoat();
    await app.drive(20_000);
    await app.lock(IDLE_TIMEOUT_MS + 1000);
    expect(app.getLinkState()).toBe('connected');
  });

  it('to a boat whose failsafe would start its motors', async () => {
    const app = await startWithBoat({protocol: 'mavlink'});
    const {rover} = app.boat.device;
    app.services.connections.disconnect('boat');
    rover.parameters.setAll({FS_OPTIONS: 1});
    await app.connect();
    await app.lock(5000);
    const {mode} = rover;
    await advanceTime(IDLE_TIMEOUT_MS + 20_000);
    expect(rover.mode).toBe(mode);
  });

  it("to a sonar's alarm while the boat is at Home", async () => {
    const app = await startWithBoat();
    const {wifiSonar} = app.simulation.devices;
    await app.connect(wifiSonar);
    wifiSonar.sonar.stop();
    await app.services.settings.update({fishAlarm: true});
    await app.lock(IDLE_TIMEOUT_MS + 1000);
    expect(app.getLinkState('sonar')).toBe('connected');
  });

  it('to a recording', async () => {
    const app = await startWithBoat();
    app.services.recorder.start();
    await app.lock(IDLE_TIMEOUT_MS + 1000);
    expect(app.getLinkState()).toBe('connected');
  });
});

describe('the service ends', () => {
  it('on Disconnect', async () => {
    const app = await startWithBoat();
    expect(app.getPhone().service).not.toBeNull();
    app.services.connections.disconnect('boat');
    await advanceTime();
    expect(app.getPhone().service).toBeNull();
  });

  it('with the last retry', async () => {
    const app = await startWithBoat();
    app.setSignalLoss(true);
    await app.lock(65_000);
    expect(app.getPhone().service).toBeNull();
  });

  it('when a boat on a trip stays unreachable', async () => {
    const app = await startOnTrip();
    app.setSignalLoss(true);
    await app.lock(5000);
    app.simulation.dispose();
    await advanceTime(AWAY_TIMEOUT_MS - 10_000);
    expect(app.getPhone().service).not.toBeNull();
    await advanceTime(10_000);
    expect(app.getPhone().service).toBeNull();
  });

  it('when two boats on trips stay unreachable', async () => {
    const app = await startOnTwoTrips();
    app.setSignalLoss(true);
    await app.lock(10_000);
    app.simulation.dispose();
    await advanceTime(AWAY_TIMEOUT_MS);
    expect(app.getPhone().service).toBeNull();
  });

  it('when a paused boat is left away from Home', async () => {
    const app = await startOnTrip();
    await advanceTime(20_000);
    await waitUntilSettled(app.services.autopilot.pause());
    await app.lock(AWAY_TIMEOUT_MS + 5000);
    expect(app.getPhone().service).toBeNull();
  });

  it('after a failed transfer', async () => {
    const app = await startPhone();
    const transfer = app.services.workspace.run(() =>
      Promise.reject(new Error('I/O error')),
    );
    await expect(waitUntilSettled(transfer)).rejects.toThrow('I/O error');
    expect(app.getPhone().service).toBeNull();
  });

  it('while the save dialog is left open', async () => {
    const app = await startPhone();
    app.adapters.documents.save = () => new Promise(() => {});
    app.services.workspace.saveFile({title: 'Backup'}, async () => {});
    await advanceTime();
    expect(app.getPhone().service).toBeNull();
  });

  it('when its work is over before it has started', async () => {
    const app = await startPhone();
    const {foregroundService} = app.adapters;
    const {run} = foregroundService;
    foregroundService.run = async (...parameters) => {
      await new Promise(resolve => setTimeout(resolve, 500));
      await run(...parameters);
    };
    await app.services.workspace.run(async () => {});
    await advanceTime(2000);
    expect(app.getPhone().service).toBeNull();
  });
});

describe('after the process is killed on a trip', () => {
  let app;

  beforeEach(async () => {
    app = await startOnTrip({hasPings: true});
    app.services.recorder.start();
    await app.lock(10_000);
    app.phone.kill();
    await advanceTime(10_000);
    await app.unlock();
  });

  it('the next launch runs in the background again', async () => {
    await app.lock(15_000);
    expect(app.getLinkState()).toBe('connected');
    expect(app.phone.process.isSuspended()).toBe(false);
  });

  it('the next launch recovers the scan', () => {
    expect(app.services.scanLibrary.store.getState().recoveredCount).toBe(1);
  });
});
