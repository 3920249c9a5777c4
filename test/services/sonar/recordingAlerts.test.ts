import {createFrames} from '../../support/createFrames';
import {advanceTime} from '../../support/fakeTimers';
import {FRAME_INTERVAL_MS, startSonar} from './startSonar';

let context;

const getAlerts = () => context.alerts.store.getState().alerts;

async function streamFrames(durationMs, hasFix) {
  context.simulation.setFailure('gpsLoss', !hasFix);
  context.simulation.devices.wifiSonar.sonar.start();
  await advanceTime(durationMs);
}

beforeEach(async () => {
  context = await startSonar();
});

describe('the alert about missing positions', () => {
  test('is raised when the fix is lost during a recording', async () => {
    context.recorder.start();
    await streamFrames(10_000, false);
    expect(getAlerts()).toEqual([
      {kind: 'recordingWithoutPosition', severity: 'warning'},
    ]);
  });

  test('is raised at once when the fix has long been missing', async () => {
    await streamFrames(10_000, false);
    expect(getAlerts()).toEqual([]);
    context.recorder.start();
    await advanceTime(FRAME_INTERVAL_MS);
    expect(getAlerts()).toHaveLength(1);
  });

  test('is not raised while a new fix is confirmed', async () => {
    context.recorder.start();
    await streamFrames(6000, false);
    expect(getAlerts()).toEqual([]);
  });

  test.each([
    ['the fix returns', () => streamFrames(1500, true)],
    ['the recording ends', () => context.recorder.stop()],
  ])('ends when %s', async (_, endCondition) => {
    context.recorder.start();
    await streamFrames(10_000, false);
    await endCondition();
    expect(getAlerts()).toEqual([]);
  });
});

describe('the alert about a full disk', () => {
  async function fillDisk() {
    context.recorder.start();
    await context.sendFrames(createFrames(20));
    context.files.isDiskFull = true;
    await context.sendFrames(createFrames(20));
  }

  test('says that the scan so far is saved', async () => {
    await fillDisk();
    expect(getAlerts()).toMatchObject([
      {kind: 'recordingFailed', failure: 'diskFull', hasSavedScan: true},
    ]);
  });

  test('comes again for the next attempt after it was acknowledged', async () => {
    await fillDisk();
    context.alerts.acknowledge({kind: 'recordingFailed'});
    context.recorder.start();
    await advanceTime(FRAME_INTERVAL_MS);
    expect(getAlerts()).toMatchObject([{hasSavedScan: false}]);
  });
});
