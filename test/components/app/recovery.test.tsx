import {screen} from '@testing-library/react-native';

import {Formatter} from '../../../translation/formatter';
import {connectDevice} from '../../support/connectDevice';
import {createSpot} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {openTab, press, renderApp, runInApp} from '../../support/renderApp';

let app;
let failingFormat;

/** Drives the boat while the Records list throws in its render. */
beforeEach(async () => {
  app = await renderApp();
  await connectDevice(app, 'fullBoat');
  await openTab('Records');
  await runInApp(() => {
    app.services.driving.beginTouch();
    app.services.driving.move({throttle: 1, steering: 0});
  });
  await advanceTime(200);
  expect(app.simulation.devices.fullBoat.boat.physics.throttle).toBe(1);

  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => undefined);
  failingFormat = jest
    .spyOn(Formatter.prototype, 'formatMonth')
    .mockImplementation(() => {
      throw new Error('expected render failure');
    });
  await runInApp(() => createSpot(app.services.records));
});

afterEach(() => failingFormat.mockRestore());

test('a render error sends zero throttle', () => {
  expect(app.simulation.devices.fullBoat.boat.physics.throttle).toBe(0);
});

test('the recovery screen leads back into the app', async () => {
  failingFormat.mockRestore();
  await press('Reload the screen');
  expect(screen.getByRole('tab', {name: 'Live'})).toBeSelected();
});
