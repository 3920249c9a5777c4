import {screen} from '@testing-library/react-native';

import {openMap} from '../components/map/mapDriver';
import {connectDevice} from '../support/connectDevice';
import {press, renderApp} from '../support/renderApp';

test('with Autopilot locked, the Route tool shows a lock and leads to Activation', async () => {
  await connectDevice(await renderApp(), 'lockedBoat');
  await openMap();

  const tool = screen.getByRole('button', {
    name: 'Route is locked. Activate it',
  });
  expect(tool.findAllByProps({name: 'lock'})).not.toHaveLength(0);

  await press('Route is locked. Activate it');

  expect(await screen.findByLabelText('Activation code')).toBeTruthy();
});
