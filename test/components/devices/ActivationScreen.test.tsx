import {screen} from '@testing-library/react-native';

import {
  ACTIVATION_CODES,
  USED_ACTIVATION_CODE,
} from '../../../dev/simulators/activationCodes';
import {connectDevice} from '../../support/connectDevice';
import {advanceTime} from '../../support/fakeTimers';
import {fillField, press, renderApp, runInApp} from '../../support/renderApp';

let app;
let boat;

beforeEach(async () => {
  app = await renderApp();
  boat = app.simulation.devices.lockedBoat;
  await connectDevice(app, 'lockedBoat');
  await press('Details of BB-2 Lite');
  await press('Autopilot is locked. Activate it');
});

async function submitCode(text) {
  await fillField('Activation code', text);
  await press('Activate');
}

it('shows a pasted code in upper-case groups of four', async () => {
  await fillField('Activation code', ' ab12 cd34-ef56gh78 ');

  expect(screen.getByDisplayValue('AB12-CD34-EF56-GH78')).toBeOnTheScreen();
});

it('unlocks the feature', async () => {
  await submitCode(ACTIVATION_CODES.autopilot.toLowerCase());
  expect(screen.getByText('Autopilot is active')).toBeOnTheScreen();
});

it('keeps the feature active after a restart', async () => {
  await submitCode(ACTIVATION_CODES.autopilot.toLowerCase());

  const {services} = await app.restart();
  const device = await services.records.devices.get(boat.info.id);
  expect(device.entitlements).toEqual({sonar: 'locked', autopilot: 'active'});
});

it('does not send an incomplete code', async () => {
  await submitCode('AB12-CD');

  expect(
    screen.getByText('The code has 16 characters. You have 6.'),
  ).toBeOnTheScreen();
  expect(boat.receivedCommands).toEqual([]);
});

it.each([
  ['AAAABBBBCCCCDDDD', 'That code is not valid for this device.'],
  [USED_ACTIVATION_CODE, 'That code has already been used.'],
  [ACTIVATION_CODES.sonar, /it is not the one for Autopilot/],
])("shows the device's answer to %s", async (code, expected) => {
  await submitCode(code);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('when the device does not answer', () => {
  beforeEach(async () => {
    boat.dropAcknowledgement('activate');
    await submitCode('AAAABBBBCCCCDDDD');
  });

  it('shows that the code is being sent', () => {
    expect(screen.getByText('Sending the code…')).toBeOnTheScreen();
  });

  it('shows a timeout after 15 s', async () => {
    await advanceTime(15_000);
    expect(screen.getByText(/^The device did not answer/)).toBeOnTheScreen();
  });
});

it('offers to connect a disconnected device first', async () => {
  await runInApp(() => app.services.connections.disconnect('boat'));
  expect(screen.getByRole('button', {name: 'Activate'})).toBeDisabled();

  await press('Connect');
  expect(screen.getByRole('button', {name: 'Activate'})).toBeEnabled();
});

it('withdraws "not connected" after the reconnection', async () => {
  boat.disconnectOnCommand(({type}) => type === 'activate');
  await submitCode(ACTIVATION_CODES.autopilot);
  await advanceTime(500);
  expect(screen.getByText('The device is not connected.')).toBeOnTheScreen();

  await advanceTime(6000);

  expect(
    screen.queryByText('The device is not connected.'),
  ).not.toBeOnTheScreen();
});
