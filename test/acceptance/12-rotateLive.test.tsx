import {screen} from '@testing-library/react-native';

import {connectDevice} from '../support/connectDevice';
import {advanceTime} from '../support/fakeTimers';
import {
  LANDSCAPE,
  openTab,
  renderApp,
  setWindowSize,
} from '../support/renderApp';

it('puts the panels side by side on rotation, without reconnecting', async () => {
  const app = await renderApp();
  const acceptConnection = jest.spyOn(
    app.simulation.devices.fullBoat,
    'accept',
  );
  await connectDevice(app, 'fullBoat');
  await openTab('Live');
  expect(screen.getByTestId('livePanels')).not.toHaveStyle({
    flexDirection: 'row',
  });

  await setWindowSize(LANDSCAPE);
  await advanceTime(5000);

  const panels = screen.getByTestId('livePanels');
  expect(panels).toHaveStyle({flexDirection: 'row'});
  expect(panels).toContainElement(screen.getByLabelText('Sonar picture'));
  expect(panels).toContainElement(screen.getByLabelText('Joystick'));
  expect(app.services.connections.store.getState().boat.state).toBe(
    'connected',
  );
  expect(acceptConnection).toHaveBeenCalledTimes(1);
});
