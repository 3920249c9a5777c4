import {screen} from '@testing-library/react-native';

import {connectDevice} from '../support/connectDevice';
import {openTab, renderApp} from '../support/renderApp';

it('shows 12.0 V and 11.0 V as L 71% and R 24%', async () => {
  const app = await renderApp();
  app.simulation.devices.fullBoat.setBattery([12, 11]);
  await connectDevice(app, 'fullBoat');

  await openTab('Live');

  expect(screen.getByText('L 71%')).toBeOnTheScreen();
  expect(screen.getByText('R 24%')).toBeOnTheScreen();
});
