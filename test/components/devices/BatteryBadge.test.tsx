import {screen} from '@testing-library/react-native';

import {connectDevice} from '../../support/connectDevice';
import {renderApp, runInApp} from '../../support/renderApp';

async function connectBoatWithBattery(voltages, percentages = undefined) {
  const app = await renderApp();
  app.simulation.devices.fullBoat.setBattery(voltages, percentages);
  await connectDevice(app, 'fullBoat');
  return app;
}

it('shows volts when the user chooses them', async () => {
  const {services} = await connectBoatWithBattery([12, 11]);
  await runInApp(() => services.settings.update({batteryUnit: 'V'}));

  expect(screen.getByText('L 12.0 V')).toBeOnTheScreen();
  expect(screen.getByText('R 11.0 V')).toBeOnTheScreen();
});

it('labels only the pack at 15% as low', async () => {
  await connectBoatWithBattery([11, 11], [16, 15]);

  expect(screen.getByLabelText('Battery L 16%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Battery low, R 15%')).toBeOnTheScreen();
});

it('shows a dash for a missing reading', async () => {
  await connectBoatWithBattery([12, null]);

  expect(screen.getByText('R –')).toBeOnTheScreen();
});
