import {screen} from '@testing-library/react-native';

import {DeviceShape} from '../../../components/devices/artwork/DeviceShape';
import {connectDevice} from '../../support/connectDevice';
import {getLakePosition} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {openTab, press, renderApp, runInApp} from '../../support/renderApp';
import {runRoute} from '../../support/startMission';

describe('a lost link', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await connectDevice(app, 'basicBoat');

    app.simulation.setFailure('signalLoss', true);
    await advanceTime(4000);
  });

  it('is shown while it is retried', () => {
    expect(screen.getByText('Lost, retrying…')).toBeOnTheScreen();
  });

  it('can be reconnected after the retries end', async () => {
    await advanceTime(60_000);
    app.simulation.setFailure('signalLoss', false);
    await press('Reconnect BB-1');
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});

it('asks before another boat replaces one that is on a mission', async () => {
  const app = await renderApp();
  await connectDevice(app, 'basicBoat');
  await connectDevice(app, 'fullBoat');
  await runInApp(() =>
    runRoute(app.services, {
      name: 'Margins',
      waypoints: [getLakePosition(0, 30), getLakePosition(10, 40)],
    }),
  );

  await press('Connect BB-1');
  expect(screen.getByText('Disconnect BB-2?')).toBeOnTheScreen();

  await press('Cancel');
  expect(app.simulation.devices.fullBoat.isConnected).toBe(true);
});

test('replacing an idle boat whose failsafe would start its motors asks first', async () => {
  const app = await renderApp();
  await connectDevice(app, 'basicBoat');
  await connectDevice(app, 'ardupilotBoat');
  const {boatControls, driving} = app.services;
  await runInApp(() => boatControls.setArmed(true));
  await runInApp(() => {
    driving.beginTouch();
    driving.move({throttle: 1, steering: 0});
  });
  await advanceTime(15_000);
  await runInApp(() => driving.release());
  await openTab('Devices');
  await press('Connect BB-1');
  expect(screen.getByText(/failsafe may start its motors/)).toBeOnTheScreen();
});

it('shows that a switched-off boat does not answer beside the connected one', async () => {
  const app = await renderApp();
  await connectDevice(app, 'lockedBoat');
  await connectDevice(app, 'basicBoat');
  app.simulation.devices.lockedBoat.isReachable = false;

  await press('Connect BB-2 Lite');

  expect(screen.getByText('No answer')).toBeOnTheScreen();
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

it.each(['Devices', 'Live'])(
  '%s names switched-off Bluetooth at the first retry',
  async tab => {
    const app = await renderApp();
    await connectDevice(app, 'basicBoat');
    await openTab(tab);

    await runInApp(() => app.simulation.setFailure('bluetoothOff', true));
    await advanceTime(5500);

    expect(screen.getByText(/Bluetooth is off/)).toBeOnTheScreen();
    expect(screen.queryByText('Lost, retrying…')).not.toBeOnTheScreen();
  },
);

it('draws a Kogger as the connect flow does', async () => {
  await connectDevice(await renderApp(), 'koggerSonar');
  await screen.findByText('Connected');

  expect(screen.UNSAFE_getByType(DeviceShape).props.name).toBe('sounder');
});
