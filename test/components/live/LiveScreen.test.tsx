import {screen} from '@testing-library/react-native';

import {connectDevice} from '../../support/connectDevice';
import {advanceTime} from '../../support/fakeTimers';
import {
  openTab,
  press,
  renderApp,
  runInApp,
  waitForText,
} from '../../support/renderApp';
import {ACQUISITION_MS} from '../../support/fixDurations';
import {
  holdButton,
  loseLink,
  openLive,
  pushJoystick,
  touchButton,
} from './liveHelpers';

describe('bait release', () => {
  it('says on each tile that it needs a hold', async () => {
    await openLive();
    expect(
      screen.getByRole('button', {name: 'Release left hopper'}),
    ).toHaveTextContent(/Hold/);
  });

  it('does not happen after a short press', async () => {
    const {device} = await openLive();
    await holdButton('Release left hopper', 400);
    await advanceTime(2000);
    expect(device.boat.releaseCounts).toEqual([0, 0]);
  });

  it('is explained after a short press', async () => {
    await openLive();
    await holdButton('Release left hopper', 400);
    expect(
      screen.getByText('Press and hold to release the bait.'),
    ).toBeOnTheScreen();
  });

  it('happens once for a long hold', async () => {
    const {device, phone} = await openLive();
    await holdButton('Release right hopper', 2500);
    expect(device.boat.releaseCounts).toEqual([0, 1]);
    expect(screen.getByText('Bait released.')).toBeOnTheScreen();
    expect(phone.hapticEffects).toContain('success');
  });
});

describe('controls by capability', () => {
  it('shows one hopper and no Return on the basic boat', async () => {
    await openLive('basicBoat');
    expect(screen.getByRole('button', {name: 'Release bait'})).toBeEnabled();
    expect(screen.queryByText('Return')).toBeNull();
    expect(screen.queryByText('Arm')).toBeNull();
  });

  it.each(['Sonar', 'Autopilot'])(
    'leads from locked %s to Activation',
    async feature => {
      await openLive('lockedBoat');
      await press(`${feature} is locked. Activate it`);
      expect(screen.getByLabelText('Activation code')).toBeOnTheScreen();
    },
  );
});

describe('a boat that needs arming', () => {
  it('arms on a hold', async () => {
    const {device} = await openLive('ardupilotBoat');
    expect(screen.getByLabelText('Joystick')).toBeDisabled();
    await touchButton('Arm motors');
    await advanceTime(2000);
    expect(device.rover.isArmed).toBe(true);
    expect(screen.getByLabelText('Joystick')).toBeEnabled();
  });

  it('disarms on one tap', async () => {
    const {device, services} = await openLive('ardupilotBoat');
    await runInApp(() => services.boatControls.setArmed(true));
    await advanceTime(1000);
    await press('Disarm motors');
    expect(device.rover.isArmed).toBe(false);
  });

  it("shows the boat's own reason for a refusal", async () => {
    const {simulation} = await openLive('ardupilotBoat');
    simulation.setFailure('refusal', true);
    await holdButton('Arm motors');
    await advanceTime(1500);
    expect(screen.getByText(/Compass not calibrated/)).toBeOnTheScreen();
  });
});

describe('without a link', () => {
  it('says that the connection is lost', async () => {
    await loseLink(await openLive());
    expect(screen.getByText(/Connection to BB-2 lost/)).toBeOnTheScreen();
  });

  it('disables the joystick', async () => {
    await loseLink(await openLive());
    expect(screen.getByLabelText('Joystick')).toBeDisabled();
  });

  it('shows no stale reading', async () => {
    await loseLink(await openLive());
    expect(screen.getByLabelText('Heading: –')).toBeOnTheScreen();
  });

  it('reconnects on a tap after the retries have ended', async () => {
    const {simulation} = await openLive('basicBoat');
    simulation.setFailure('signalLoss', true);
    await advanceTime(65_000);
    expect(screen.getByText('BB-1 is disconnected.')).toBeOnTheScreen();
    simulation.setFailure('signalLoss', false);
    await press('Reconnect');
    expect(screen.getByLabelText('Joystick')).toBeEnabled();
  });
});

it('keeps the throttle when the pad moves under the finger', async () => {
  const {device} = await openLive();
  const finger = await pushJoystick(40);
  const {throttle} = device.boat.physics;
  await finger.shiftPad(60);
  await advanceTime(300);
  expect(throttle).toBeGreaterThan(0);
  expect(device.boat.physics.throttle).toBe(throttle);
});

describe('Save spot', () => {
  it("names the boat's position", async () => {
    await openLive();
    await press('Save spot');
    expect(screen.getByText(/Boat position/)).toBeOnTheScreen();
  });

  it("says that it waits for the phone's position", async () => {
    await openLive('basicBoat');
    await press('Save spot here');
    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  });

  it("falls back to the phone's position", async () => {
    await openLive('basicBoat');
    await press('Save spot here');
    await advanceTime(ACQUISITION_MS);
    expect(screen.getByText(/Your position/)).toBeOnTheScreen();
  });
});

it('warns about a low battery', async () => {
  const {simulation, phone} = await openLive('basicBoat');
  simulation.setFailure('lowBattery', true);
  await advanceTime(7000);
  expect(screen.getByText(/BB-1 battery is down to/)).toBeOnTheScreen();
  expect(phone.hapticEffects).toEqual(['warning']);
});

it('hides the boat controls in sonar full screen', async () => {
  await openLive();
  await press('View');
  await press('Sonar full screen', 'radio');
  expect(screen.queryByLabelText('Joystick')).toBeNull();
});

it('returns from the night theme to the previous one', async () => {
  const {services} = await openLive();
  await runInApp(() => services.settings.update({theme: 'dark'}));
  await press('Night theme');
  expect(services.settings.store.getState().theme).toBe('night');
  await press('Day theme');
  expect(services.settings.store.getState().theme).toBe('dark');
});

it('returns to the previous theme after a restart too', async () => {
  const app = await openLive();
  await runInApp(() => app.services.settings.update({theme: 'dark'}));
  await press('Night theme');
  const restartedApp = await app.restart();
  await connectDevice(restartedApp, 'fullBoat');
  await openTab('Live');
  await press('Day theme');
  expect(restartedApp.services.settings.store.getState().theme).toBe('dark');
});

it('sets up the outputs without leaving Live', async () => {
  await openLive('ardupilotBoat');
  await press('Set up hoppers and lights');
  await press('2', 'radio');
  await press('Save');
  await advanceTime(2000);
  expect(
    screen.getByRole('button', {name: 'Release left hopper'}),
  ).toBeOnTheScreen();
});

test("a disarmed boat's joystick arms it after a confirmation", async () => {
  const {device} = await openLive('ardupilotBoat');
  await advanceTime(5000);
  await press('Motors disarmed');
  expect(device.rover.isArmed).toBe(false);

  await press('Arm and go');
  await advanceTime(1500);
  await pushJoystick();
  expect(device.rover.physics.throttle).toBeGreaterThan(0);
});

describe('without a device', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Live');
  });

  it.each([
    'Connect a boat',
    'Import a file',
    'Spots and casting',
    'Log a catch',
  ])('offers %s', name => {
    expect(screen.getByRole('button', {name})).toBeEnabled();
  });

  it("saves a spot at the phone's position", async () => {
    await press('Save spot here');
    await waitForText(/Your position/);
    expect(screen.getByText(/Your position/)).toBeOnTheScreen();
  });
});
