import {
  createArch,
  createTraceFrames,
  WEED_LEVEL,
} from '../../support/createEchoes';
import {advanceTime} from '../../support/fakeTimers';
import {startSonar} from './startSonar';

/** An arch above weed, from a sonar that reports no fish. */
async function receiveInBackground(settings) {
  const app = await startSonar({capabilities: ['sonar', 'echo']});
  await app.settings.update(settings);
  app.phone.setForeground(false);
  await app.sendFrames(
    createTraceFrames(30, createArch(12, 1.5), [[2.5, 3, WEED_LEVEL]]),
  );
  return app;
}

test('pings from the background get their weed only on return', async () => {
  const {sonar, phone} = await receiveInBackground({});
  const ping = sonar.history.pings.get(20);
  expect(ping.weed).toBeUndefined();
  phone.setForeground(true);
  await advanceTime(100);
  expect(ping.weed.heightM).toBeCloseTo(0.45, 1);
});

test('an arch sounds the fish alarm in the background', async () => {
  const {phone} = await receiveInBackground({fishAlarm: true});
  expect(phone.playedSounds).toEqual(['fish']);
});
