import {act, screen} from '@testing-library/react-native';

import {createFirmwareImage} from '../../../dev/firmwareServer/firmwareRelease';
import {connectDevice} from '../../support/connectDevice';
import {
  createFirmwareEnvironment,
  waitForRequests,
} from '../../support/createFirmwareEnvironment';
import {advanceTime, waitUntil} from '../../support/fakeTimers';
import {press, renderApp, runInApp} from '../../support/renderApp';

let app;
let boat;

beforeEach(async () => {
  const image = createFirmwareImage(100_000);
  app = await renderApp({environment: await createFirmwareEnvironment(image)});
  boat = app.simulation.devices.basicBoat;
  await connectDevice(app, 'basicBoat');
  await press('Details of BB-1');
});

async function pressAndWaitForRequests(name) {
  await press(name);
  await act(() => waitForRequests(app.services.firmware));
}

async function startInstallation() {
  await pressAndWaitForRequests('Check for update');
  await pressAndWaitForRequests('Install');
}

async function requestCancellation() {
  await startInstallation();
  await advanceTime(600);
  await press('Cancel');
}

it('shows both versions and the release notes', async () => {
  await pressAndWaitForRequests('Check for update');

  for (const text of ['1.2.3', '1.10.0', /^Reconnects faster/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('leads back to Device Detail, which shows the new version', async () => {
  await startInstallation();
  await advanceTime(10_000);
  expect(screen.getByText('Update installed')).toBeOnTheScreen();

  await press('Back to device');
  expect(screen.getByText('1.10.0')).toBeOnTheScreen();
});

it('shows "No internet" while offline', async () => {
  await runInApp(() => app.simulation.setFailure('offline', true));
  await pressAndWaitForRequests('Check for update');

  expect(screen.getByText('No internet')).toBeOnTheScreen();
});

it('disables Install on a low battery and says why', async () => {
  boat.setBattery([11]);
  await advanceTime(1100);
  await pressAndWaitForRequests('Check for update');

  expect(screen.getByRole('button', {name: 'Install'})).toBeDisabled();
  expect(screen.getByText('Battery too low')).toBeOnTheScreen();
});

it('shows the failure message after a disconnect in mid-transfer', async () => {
  boat.disconnectOnCommand(({offset}) => offset > 50_000);
  await startInstallation();
  await advanceTime(2000);

  expect(
    screen.getByText('Update failed — device keeps previous firmware; retry'),
  ).toBeOnTheScreen();
});

it('continues the transfer when the user declines to leave', async () => {
  await requestCancellation();
  await press('Keep updating');
  await advanceTime(10_000);

  expect(screen.getByText('Update installed')).toBeOnTheScreen();
});

it('stops the transfer when the user confirms leaving', async () => {
  await requestCancellation();
  await press('Stop update');
  await advanceTime(10_000);

  expect(screen.getByText('Check for update')).toBeOnTheScreen();
  expect(boat.firmware.installedImage).toBeNull();
});

it('withdraws the offer to stop once the device has the image', async () => {
  await requestCancellation();
  expect(screen.getByText('Stop the update?')).toBeOnTheScreen();

  await waitUntil(() => boat.firmware.installedImage, 10_000, 250);

  expect(screen.queryByText('Stop the update?')).not.toBeOnTheScreen();
});

it('ignores the second tap of a double tap on Install', async () => {
  await startInstallation();
  await press('Cancel');

  expect(screen.queryByText('Stop the update?')).not.toBeOnTheScreen();
});

it('offers the update again when a link that ended during the download returns', async () => {
  const {download} = app.adapters.http;
  jest.spyOn(app.adapters.http, 'download').mockImplementation((...args) => {
    app.services.connections.disconnect('boat');
    return download(...args);
  });
  await startInstallation();
  expect(screen.getByText('Not connected')).toBeOnTheScreen();

  await connectDevice(app, 'basicBoat');
  await act(() => waitForRequests(app.services.firmware));

  expect(screen.getByRole('button', {name: 'Install'})).toBeEnabled();
});
