import {screen} from '@testing-library/react-native';

import {createFreshInstall} from '../support/createTestEnvironment';
import {renderApp} from '../support/renderApp';

it('opens a fresh install on the empty Devices list with the Connect button', async () => {
  await renderApp({environment: await createFreshInstall()});

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Connect a device'})).toBeEnabled();
});
