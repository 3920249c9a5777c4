import {screen} from '@testing-library/react-native';

import {connectDevice} from '../support/connectDevice';
import {openTab, press, renderApp} from '../support/renderApp';

it('shows the boat controls and no sonar panel with Sonar Mode off', async () => {
  const app = await renderApp();
  await connectDevice(app, 'wifiSonar');
  await openTab('Live');
  expect(screen.getByLabelText('Sonar picture')).toBeOnTheScreen();

  await press('Sonar Mode', 'switch');
  await openTab('Settings');
  await openTab('Live');

  expect(screen.queryByLabelText('Sonar picture')).toBeNull();
  expect(screen.queryByRole('button', {name: 'Record'})).toBeNull();
  expect(screen.getByLabelText('Joystick')).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Release bait'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Connect a boat'})).toBeEnabled();
});
