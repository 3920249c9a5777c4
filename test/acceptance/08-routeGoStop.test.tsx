import {screen} from '@testing-library/react-native';

import {openMap, tapMap} from '../components/map/mapDriver';
import {connectDevice} from '../support/connectDevice';
import {getLakePosition} from '../support/createRecord';
import {advanceTime} from '../support/fakeTimers';
import {press, renderApp} from '../support/renderApp';

test('a 3-waypoint route runs from Go until Stop', async () => {
  const app = await renderApp();
  const {receivedCommands} = app.simulation.devices.fullBoat;
  const getAutopilotState = () =>
    app.services.connections.store.getState().boat.status.autopilotState;
  await connectDevice(app, 'fullBoat');
  await openMap();
  await press('Route');
  await tapMap(getLakePosition(0, 30));
  await tapMap(getLakePosition(20, 50));
  await tapMap(getLakePosition(-20, 60));
  await press('Save route');
  await press('Save');
  expect(await screen.findByText(/^3 waypoints/)).toBeTruthy();

  await press('Go');
  await advanceTime(1000);
  expect(getAutopilotState()).toBe('running');
  expect(screen.getByText('Following Route 1')).toBeTruthy();

  await press('Stop');
  await advanceTime(1000);
  expect(getAutopilotState()).toBe('aborted');
  expect(receivedCommands.at(-1)).toEqual({type: 'abort'});
});
