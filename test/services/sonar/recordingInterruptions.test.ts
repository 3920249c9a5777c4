import {sum} from 'd3-array';

import {createFrames} from '../../support/createFrames';
import {advanceTime} from '../../support/fakeTimers';
import {FRAME_INTERVAL_MS, startSonar} from './startSonar';

/** Silence is noticed after 3 s. */
const LOSS_MS = 3500;
/** Retries are 5 s apart. */
const RECONNECTION_MS = 5500;

async function startRecording(frameCount) {
  const context = await startSonar();
  const {recorder, records, simulation, sendFrames} = context;
  const stopEvents = [];
  recorder.onStop(event => stopEvents.push(event));
  recorder.start();
  await sendFrames(createFrames(frameCount));
  return {
    ...context,
    stopEvents,
    getState: recorder.store.getState,
    async loseLink(durationMs = LOSS_MS) {
      simulation.setFailure('signalLoss', true);
      await advanceTime(durationMs);
    },
    async restoreLink() {
      simulation.setFailure('signalLoss', false);
      await advanceTime(RECONNECTION_MS);
    },
    async stopAndListScans() {
      await recorder.stop();
      return (await records.scans.list()).reverse();
    },
  };
}

describe('a lost link', () => {
  test('saves the scan', async () => {
    const {loseLink, stopEvents} = await startRecording(15);
    await loseLink();
    expect(stopEvents).toMatchObject([
      {reason: 'linkLost', outcome: 'saved', scan: {frameCount: 15}},
    ]);
  });

  test('leaves the recording waiting', async () => {
    const {loseLink, getState, phone} = await startRecording(15);
    await loseLink();
    expect(getState()).toMatchObject({isActive: true, scanId: null});
    expect(phone.isKeptAwake).toBe(true);
  });

  test('is followed by a new scan when it returns', async () => {
    const context = await startRecording(15);
    await context.loseLink();
    await context.restoreLink();
    await context.sendFrames(createFrames(12));
    expect(await context.stopAndListScans()).toMatchObject([
      {frameCount: 15},
      {frameCount: 12},
    ]);
  });

  test('starts no scan after the angler has stopped waiting', async () => {
    const {loseLink, restoreLink, recorder, getState} =
      await startRecording(15);
    await loseLink();
    await recorder.stop();
    await restoreLink();
    expect(getState()).toMatchObject({isActive: false, scanId: null});
  });

  test('lets the screen sleep once the retries have ended', async () => {
    const {loseLink, phone} = await startRecording(15);
    await loseLink(70_000);
    expect(phone.isKeptAwake).toBe(false);
  });

  test('does not restart the elapsed time', async () => {
    const {loseLink, restoreLink, getState} = await startRecording(100);
    await loseLink();
    await restoreLink();
    expect(getState().elapsedMs).toBeGreaterThan(10_000);
  });
});

describe('a piece under 10 frames', () => {
  test('opens the next scan on a flapping link', async () => {
    const context = await startRecording(4);
    const [{startedAt}] = await context.records.scans.list();
    for (let count = 0; count < 5; count++) {
      await context.loseLink();
      await context.restoreLink();
      await context.sendFrames(createFrames(4));
    }
    const scans = await context.stopAndListScans();
    expect(sum(scans, scan => scan.frameCount)).toBe(24);
    expect(scans[0].startedAt).toBe(startedAt);
  });

  test('is reported as discarded when the angler stops waiting', async () => {
    const {loseLink, stopAndListScans, stopEvents} = await startRecording(4);
    await loseLink();
    expect(await stopAndListScans()).toEqual([]);
    expect(stopEvents.map(({outcome}) => outcome)).toEqual([
      'none',
      'discarded',
    ]);
  });

  test('is not joined to a scan after the retries have ended', async () => {
    const context = await startRecording(4);
    await context.loseLink(70_000);
    await context.restoreLink();
    await context.connectDevice('wifiSonar');
    await context.sendFrames(createFrames(10));
    expect(await context.stopAndListScans()).toMatchObject([{frameCount: 10}]);
  });
});

describe('another sonar', () => {
  test('continues the recording when it takes over from the boat’s', async () => {
    const context = await startSonar();
    const {connections, recorder, records, connectDevice, sendFrames} = context;
    connections.disconnect('sonar');
    const boat = await connectDevice('fullBoat');
    const listener = jest.fn();
    recorder.onStop(listener);
    recorder.start();
    await sendFrames(createFrames(12), 'fullBoat');
    const sonar = await connectDevice('wifiSonar');
    await sendFrames(createFrames(11));
    await recorder.stop();
    expect(listener.mock.calls[0][0].reason).toBe('sourceChanged');
    expect(await records.scans.list()).toMatchObject([
      {deviceId: sonar.id, frameCount: 11},
      {deviceId: boat.id, frameCount: 12},
    ]);
  });

  test('gets no frames of the previous one', async () => {
    const context = await startRecording(4);
    await context.connectDevice('fullBoat');
    context.connections.disconnect('sonar');
    await context.sendFrames(createFrames(10), 'fullBoat');
    expect(await context.stopAndListScans()).toMatchObject([{frameCount: 10}]);
  });
});

test('disconnecting the only sonar ends the recording', async () => {
  const {connections, getState} = await startRecording(15);
  connections.disconnect('sonar');
  expect(getState().isActive).toBe(false);
});

test('a recording that starts without a sonar waits for one', async () => {
  const {connections, recorder, connectDevice} = await startSonar();
  connections.disconnect('sonar');
  recorder.start();
  await connectDevice('wifiSonar');
  expect(recorder.store.getState().scanId).not.toBeNull();
});

test('Sonar Mode suspends the recording while it is off', async () => {
  const {settings, sendFrames, stopAndListScans} = await startRecording(15);
  await settings.update({sonarMode: false});
  await sendFrames(createFrames(20));
  await settings.update({sonarMode: true});
  await sendFrames(createFrames(11));
  expect(await stopAndListScans()).toMatchObject([
    {frameCount: 15},
    {frameCount: 11},
  ]);
});

test('a disk that fills as the link is lost ends the recording', async () => {
  const {files, simulation, getState} = await startRecording(15);
  files.isDiskFull = true;
  simulation.devices.wifiSonar.disconnect();
  await advanceTime(FRAME_INTERVAL_MS);
  expect(getState().isActive).toBe(false);
});

test('a 1 Hz sounder on a flapping link loses at most its last piece', async () => {
  const {connections, connectDevice, recorder, records, simulation, sonar} =
    await startSonar();
  connections.disconnect('sonar');
  await connectDevice('deeperSonar');
  let pingCount = 0;
  sonar.onPing(() => pingCount++);
  recorder.start();
  for (let count = 0; count < 15; count++) {
    simulation.setFailure('signalLoss', true);
    await advanceTime(4000);
    simulation.setFailure('signalLoss', false);
    await advanceTime(12_000);
  }
  await recorder.stop();
  const frameCount = sum(await records.scans.list(), scan => scan.frameCount);
  expect(pingCount).toBeGreaterThan(60);
  expect(pingCount - frameCount).toBeLessThan(10);
});
