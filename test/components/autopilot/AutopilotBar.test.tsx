import {screen} from '@testing-library/react-native';

import {MavlinkEncoder} from '../../../protocols/mavlink/codec';
import {LONG_ROUTE} from '../../services/boat/boatHarness';
import {getLakePosition} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {ACQUISITION_MS, RELOCATION_MS} from '../../support/fixDurations';
import {openTab, press, runInApp, setWindowSize} from '../../support/renderApp';
import {runRoute, sendBoat} from '../../support/startMission';
import {loseLink, openLive} from '../live/liveHelpers';
import {layOutMaps} from '../map/mapDriver';

async function startRoute(deviceName = 'fullBoat') {
  const app = await openLive(deviceName);
  if (deviceName === 'ardupilotBoat') {
    await runInApp(() => app.services.boatControls.setArmed(true));
    await advanceTime(1000);
  }
  await runInApp(() => runRoute(app.services, LONG_ROUTE));
  await advanceTime(4000);
  return app;
}

it('shows the distance and time left', async () => {
  await startRoute();
  expect(screen.getByText('Following Far margin')).toBeOnTheScreen();
  expect(screen.getByText(/^21\d m · 2:2\d left$/)).toBeOnTheScreen();
});

it('has Stop on every tab', async () => {
  await startRoute();
  for (const tabName of ['Map', 'Records', 'Devices', 'Settings']) {
    await openTab(tabName);
    expect(screen.getByRole('button', {name: 'Stop'})).toBeEnabled();
  }
});

it('does not render Stop for a status', async () => {
  await startRoute();
  const getProps = () => screen.getByText('Stop').props;
  const props = getProps();
  await advanceTime(2000);
  expect(getProps() === props).toBe(true);
});

it('pauses', async () => {
  const {device} = await startRoute();
  await press('Pause autopilot');
  expect(device.boat.autopilot.state).toBe('paused');
});

it('resumes after a pause', async () => {
  const {device} = await startRoute();
  await press('Pause autopilot');
  await press('Resume autopilot');
  expect(device.boat.autopilot.state).toBe('running');
});

it("shows the boat's last position when the link is lost", async () => {
  await loseLink(await startRoute());
  expect(
    screen.getByText('Connection lost — boat follows its failsafe'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/^Last seen \d m from Home, bearing 0°$/),
  ).toBeOnTheScreen();
});

describe('on a small phone', () => {
  let app;

  beforeEach(async () => {
    app = await startRoute();
    await setWindowSize({width: 360, height: 640});
    await loseLink(app);
  });

  it('takes the space of the disabled controls while the link is lost', () => {
    expect(screen.queryByLabelText('Joystick')).toBeNull();
  });

  it('restores the controls after a reconnection', async () => {
    app.simulation.setFailure('signalLoss', false);
    await advanceTime(7000);
    expect(screen.getByLabelText('Joystick')).toBeEnabled();
  });
});

it('claims no failsafe for a boat that has it turned off', async () => {
  const app = await startRoute('ardupilotBoat');
  app.device.write(
    new MavlinkEncoder({systemId: 1, componentId: 1}).encode({
      name: 'PARAM_VALUE',
      paramId: 'FS_GCS_ENABLE',
      paramValue: 0,
    }),
  );
  await advanceTime(1000);
  await loseLink(app);
  expect(screen.getByText(/no failsafe and keeps going/)).toBeOnTheScreen();
});

it('says that Stop is not delivered while the link is lost', async () => {
  await loseLink(await startRoute());
  await press('Stop');
  expect(screen.getByText(/The boat has not confirmed Stop/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Stopping…'})).toBeEnabled();
});

it('reopens on Live with Stop after a restart', async () => {
  const app = await startRoute();
  await app.restart();
  await advanceTime(ACQUISITION_MS);
  expect(screen.getByText('Following Far margin')).toBeOnTheScreen();
  expect(screen.getByLabelText('Joystick')).toBeOnTheScreen();
});

it('announces the arrival', async () => {
  const {services, phone} = await openLive();
  const target = {...getLakePosition(0, 5), name: 'Reed bed'};
  await runInApp(() => sendBoat(services, {target}));
  await advanceTime(6000);
  expect(
    screen.getByText('The boat has arrived at Reed bed.'),
  ).toBeOnTheScreen();
  expect(phone.hapticEffects).toEqual(['success']);
});

it('asks before a Return whose trail has gaps', async () => {
  const {device} = await openLive();
  device.setPosition(getLakePosition(0, 50));
  await advanceTime(RELOCATION_MS);
  await press('Return to Home');
  expect(device.boat.autopilot.state).toBe('idle');
  await layOutMaps();
  await press('Return this way');
  expect(device.boat.autopilot.state).toBe('running');
});

it('keeps the link when the system remounts the app', async () => {
  const {device, remount} = await startRoute();
  const acceptLink = jest.spyOn(device, 'accept');
  await remount();
  await press('Stop');
  expect(device.boat.autopilot.state).toBe('aborted');
  expect(acceptLink).not.toHaveBeenCalled();
});
