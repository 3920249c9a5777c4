import {
  IDLE_TIMEOUT_MINUTES,
  UNREACHABLE_TIMEOUT_MINUTES,
} from '../../../models/background';
import {advanceTime, waitUntilSettled} from '../../support/fakeTimers';
import {FULL_AHEAD} from '../boat/boatHarness';
import {startOnTrip, startPhone, startWithBoat} from './startPhone';

const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * 60_000;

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
    app.services.driving.beginTouch();
    app.services.driving.move(FULL_AHEAD);
    await advanceTime(20_000);
    await app.lock(IDLE_TIMEOUT_MS + 1000);
    expect(app.getLinkState()).toBe('connected');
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
    await advanceTime(UNREACHABLE_TIMEOUT_MINUTES * 60_000 - 10_000);
    expect(app.getPhone().service).not.toBeNull();
    await advanceTime(10_000);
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
