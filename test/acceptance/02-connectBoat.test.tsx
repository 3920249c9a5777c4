import {screen} from '@testing-library/react-native';

import {press, renderApp} from '../support/renderApp';

it('lists a scanned boat as connected, with its model and firmware', async () => {
  const {services, simulation} = await renderApp();

  await press('Connect a device');
  await press('Bluetooth bait boat');
  await press('BB-2');
  await press('Done');

  expect(await screen.findByText('BB-2 · Firmware 1.9.2')).toBeOnTheScreen();
  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(simulation.devices.fullBoat.isConnected).toBe(true);
  expect(await services.records.devices.list()).toMatchObject([
    {id: simulation.devices.fullBoat.info.id},
  ]);
});
