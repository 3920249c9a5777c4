import {fireEvent, screen} from '@testing-library/react-native';

import {createFrames} from '../../support/createFrames';
import {advanceTime} from '../../support/fakeTimers';
import {press, runInApp} from '../../support/renderApp';
import {openLiveWithIdleSonar} from '../live/liveHelpers';

/** Records one minute, down a slope from 1 m to 7 m, and leaves the "Scan saved" notice on the screen. */
async function recordScan(deviceSettings = {}) {
  const app = await openLiveWithIdleSonar(deviceSettings);
  const {sonar} = app;
  await press('Record');
  createFrames(61, index => ({
    t: index * 1000,
    depthM: 1 + index / 10,
    lat: 52 + index / 10_000,
  })).forEach(sonar.sendFrame);
  await advanceTime(1000);
  await press('Stop recording');
  const [scan] = await app.services.records.scans.list();
  return {...app, scan};
}

async function openPlayback() {
  await press('Play');
  await screen.findByLabelText('Playback position');
}

function scrubTo(fraction) {
  return runInApp(() =>
    fireEvent(
      screen.getByLabelText('Playback position'),
      'slidingComplete',
      fraction,
    ),
  );
}

it('moves to the scrubber’s time', async () => {
  await recordScan();
  await openPlayback();
  await scrubTo(0.5);
  expect(screen.getByLabelText('Depth 4.0 m')).toBeOnTheScreen();
  expect(screen.getByText('0:30')).toBeOnTheScreen();
});

it('plays faster at a higher speed', async () => {
  await recordScan();
  await openPlayback();
  await press('Pause');
  await press('Playback speed 1×');
  await press('Playback speed 2×');
  await scrubTo(0);
  await press('Play');
  await advanceTime(5150);
  expect(screen.getByText('0:20')).toBeOnTheScreen();
});

it('adds the transducer offset once to the statistics and to a spot saved at the cursor', async () => {
  const {services} = await recordScan({transducerOffsetM: 0.5});
  await openPlayback();
  expect(screen.getByLabelText('Min: 1.5 m')).toBeOnTheScreen();
  await scrubTo(0.5);
  await press('Save spot at the marker');
  await press('Save');
  expect(await services.records.spots.list()).toMatchObject([
    {lat: expect.closeTo(52.003, 6), depthM: 4.5},
  ]);
});

it.each([
  ['missing', (files, path) => files.remove(path), /no longer on this phone/],
  [
    'corrupt',
    (files, path) => files.write(path, Uint8Array.of(1, 2, 3)),
    /file is damaged/,
  ],
  [
    'emptied',
    (files, path) => files.write(path, new Uint8Array(0)),
    /holds no readings/,
  ],
])('explains a %s file', async (_, damageFile, message) => {
  const {files, scan} = await recordScan();
  await damageFile(files, scan.filePath);
  await press('Play');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
