import {screen} from '@testing-library/react-native';

import {connectDevice} from '../support/connectDevice';
import {press, renderApp} from '../support/renderApp';

it('connects a known boat after a restart without a new scan', async () => {
  const firstRun = await renderApp();
  await connectDevice(firstRun, 'fullBoat');
  const {adapters, simulation} = await firstRun.restart();
  const scan = jest.spyOn(adapters.ble, 'scan');
  expect(await screen.findByText('Not connected')).toBeOnTheScreen();

  await press('Connect BB-2');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(simulation.devices.fullBoat.isConnected).toBe(true);
  expect(scan).not.toHaveBeenCalled();
});
