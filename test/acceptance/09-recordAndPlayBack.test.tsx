import {screen} from '@testing-library/react-native';

import {connectDevice} from '../support/connectDevice';
import {createFrames} from '../support/createFrames';
import {advanceTime} from '../support/fakeTimers';
import {openTab, press, renderApp} from '../support/renderApp';

it('plays back a recorded scan of 100 frames, with their min, max and average', async () => {
  const app = await renderApp();
  const {sonar} = app.simulation.devices.wifiSonar;
  // A slope from 2 m to 6 m in the first 41 frames, then a flat bottom: the average is 5.18 m.
  const frames = createFrames(100, index => ({
    depthM: Math.min(6, 2 + index / 10),
  }));
  sonar.loadRecording(frames);
  sonar.stop();
  await connectDevice(app, 'wifiSonar');
  await openTab('Live');

  await press('Record');
  sonar.start();
  await advanceTime(10_500);
  await press('Stop recording');

  await openTab('Records');
  await press(/^Scans/, 'radio');
  await press(/6\.0 m/);
  await press('Play back');

  expect(await app.services.records.scans.list()).toMatchObject([
    {frameCount: 100},
  ]);
  expect(await screen.findByLabelText('Min: 2.0 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Max: 6.0 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average: 5.2 m')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Depth 2\.\d m$/)).toBeOnTheScreen();
  await advanceTime(2000);
  expect(screen.getByLabelText(/^Depth 4\.\d m$/)).toBeOnTheScreen();
  await advanceTime(9000);
  expect(screen.getByLabelText('Depth 6.0 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Playback position')).toHaveProp('value', 1);
});
