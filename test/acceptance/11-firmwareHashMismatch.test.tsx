import {act, screen} from '@testing-library/react-native';

import {connectDevice} from '../support/connectDevice';
import {
  createFirmwareEnvironment,
  waitForRequests,
} from '../support/createFirmwareEnvironment';
import {press, renderApp} from '../support/renderApp';

it('refuses an image whose hash mismatches before any transfer', async () => {
  const app = await renderApp({environment: await createFirmwareEnvironment()});
  app.server.setMode('corrupt');
  await connectDevice(app, 'fullBoat');
  await press('Details of BB-2');
  await press('Check for update');
  await act(() => waitForRequests(app.services.firmware));

  await press('Install');
  await act(() => waitForRequests(app.services.firmware));

  expect(screen.getByText('The update file is damaged')).toBeOnTheScreen();
  expect(app.simulation.devices.fullBoat.receivedCommands).toEqual([]);
});
