import {screen} from '@testing-library/react-native';

import {LAKE_PROJECTION} from '../../../../dev/simulators/lake/lake';
import {advanceTime} from '../../../support/fakeTimers';
import {RELOCATION_MS} from '../../../support/fixDurations';
import {mockBackButton} from '../../../support/mockBackButton';
import {
  openTab,
  press,
  runInApp,
  waitForText,
} from '../../../support/renderApp';
import {layOutMaps} from '../../map/mapDriver';
import {
  connectRover,
  FACTORY,
  pressCorrect,
  VOLTAGE_ONLY,
} from './boatCheckHelpers';

const LOCK_LABEL = 'The joystick is locked. Open the Boat check';

async function openLiveWithArmedRover(setup) {
  const app = await connectRover(setup);
  await runInApp(() => app.services.settings.update({sonarMode: false}));
  await runInApp(() => app.services.boatControls.setArmed(true));
  await openTab('Live');
  await advanceTime(1000);
  return app;
}

it('says why the joystick is disabled', async () => {
  await openLiveWithArmedRover(FACTORY);

  expect(screen.getByLabelText('Joystick')).toBeDisabled();
  expect(screen.getByText('The boat could run away')).toBeOnTheScreen();
});

describe('while driving is blocked', () => {
  async function startReturn() {
    const {rover} = await openLiveWithArmedRover({
      parameters: {FS_GCS_ENABLE: 0},
    });
    rover.physics.position = LAKE_PROJECTION.unproject({x: 0, y: -90});
    await advanceTime(RELOCATION_MS);
    expect(screen.getByLabelText(LOCK_LABEL)).toBeOnTheScreen();
    await press('Return to Home');
    await layOutMaps();
    await press(/^Return this way/);
    await advanceTime(2000);
    return rover;
  }

  it('Return starts the boat', async () => {
    const rover = await startReturn();

    expect(rover.isRunningMission).toBe(true);
  });

  it('Stop stops the boat', async () => {
    const rover = await startReturn();

    await press('Stop');
    await advanceTime(1000);

    expect(rover.isRunningMission).toBe(false);
  });
});

it('enables the joystick after a correction', async () => {
  await openLiveWithArmedRover(FACTORY);

  await press(LOCK_LABEL);
  await pressCorrect();
  await waitForText('Corrected');
  await press('Close');

  expect(screen.getByLabelText('Joystick')).toBeEnabled();
  expect(screen.queryByLabelText(LOCK_LABEL)).toBeNull();
});

it('leaves the joystick enabled when only trips are blocked', async () => {
  await openLiveWithArmedRover(VOLTAGE_ONLY);

  expect(screen.getByLabelText('Joystick')).toBeEnabled();
  expect(
    screen.getByText('The charge is unknown. Trips are locked.'),
  ).toBeOnTheScreen();
});

it('drops a recommendation once the Boat check has been opened', async () => {
  const pressBack = mockBackButton();
  await openLiveWithArmedRover({parameters: {FS_ACTION: 2}});
  const recommendation = 'It would not come back by itself';
  expect(screen.getByText(recommendation)).toBeOnTheScreen();

  await press('Boat check');
  await pressBack();

  expect(screen.queryByText(recommendation)).toBeNull();
});

it('shows the satellites and the accuracy beside the compass', async () => {
  await openLiveWithArmedRover({});

  expect(screen.getByLabelText('Satellites: 14')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: ±0.8 m')).toBeOnTheScreen();
});
