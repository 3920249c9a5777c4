import {screen} from '@testing-library/react-native';

import {advanceTime} from '../../support/fakeTimers';
import {openTab, press, runInApp} from '../../support/renderApp';
import {openLive} from '../live/liveHelpers';

const BATTERY_MESSAGE = /battery is down to 12%/;

let app;

beforeEach(async () => {
  app = await openLive();
  app.device.sonar.stop();
});

async function drainBattery() {
  app.device.setBattery([null, null], [12, 12]);
  await advanceTime(7000);
}

it('keeps a safety alert on another screen', async () => {
  await drainBattery();
  await openTab('Settings');
  await advanceTime(15_000);
  expect(screen.getByText(BATTERY_MESSAGE)).toBeOnTheScreen();
});

it('shows an alert that began in the background', async () => {
  await runInApp(() => app.phone.setForeground(false));
  await drainBattery();
  await advanceTime(15_000);
  await runInApp(() => app.phone.setForeground(true));
  expect(screen.getByText(BATTERY_MESSAGE)).toBeOnTheScreen();
});

it('removes an acknowledged alert', async () => {
  await drainBattery();
  await press('OK');
  await advanceTime(3000);
  expect(screen.queryByText(BATTERY_MESSAGE)).toBeNull();
});
