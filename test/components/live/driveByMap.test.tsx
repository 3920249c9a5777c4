import {screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {getTurnDeg} from '../../../models/angle';
import {getCastTarget} from '../../../models/casting';
import {THEMES} from '../../../stylesheets';
import {advanceTime} from '../../support/fakeTimers';
import {press, runInApp} from '../../support/renderApp';
import {getCamera, layOutMaps, tapMap} from '../map/mapDriver';
import {loseLink, openLive, pushJoystick} from './liveHelpers';

let app, physics;

beforeEach(async () => {
  app = await openLive();
  ({physics} = app.device.boat);
  await press('View');
  await press('Map and boat controls', 'radio');
  await layOutMaps();
});

function dragMap() {
  const events = [0, -20, -60].map(translationY => ({
    translationY,
    velocityX: 0,
    velocityY: 0,
  }));
  return runInApp(() =>
    fireGestureHandler(getByGestureTestId('map-pan'), events),
  );
}

test('dragging the map does not drive the boat', async () => {
  const {lat} = getCamera();
  await dragMap();
  await advanceTime(300);
  expect(screen.getByRole('button', {name: /^Follow/})).toBeOnTheScreen();
  expect(getCamera().lat).toBeLessThan(lat);
  expect(physics).toMatchObject({throttle: 0, steering: 0});
});

test('changing the view releases the joystick', async () => {
  await pushJoystick();
  await runInApp(() => app.services.settings.update({liveLayout: 'sonar'}));
  expect(physics.throttle).toBe(0);
});

test('a touch held through a lost link does not drive again', async () => {
  const finger = await pushJoystick();
  await loseLink(app);
  app.simulation.setFailure('signalLoss', false);
  await advanceTime(7000);
  expect(screen.getByLabelText('Joystick')).toBeEnabled();
  await finger.moveAgain();
  await advanceTime(300);
  expect(physics.throttle).toBe(0);
});

test("Heading up turns the map to the boat's true heading", async () => {
  physics.headingDeg = 250;
  await press('Heading up');
  await advanceTime(2000);
  expect(Math.abs(getTurnDeg(getCamera().azimuthDeg, 250))).toBeLessThan(5);
});

test('the distance to the chosen spot goes with the GPS fix', async () => {
  const position = getCastTarget(physics.position, 40, 0);
  await runInApp(() =>
    app.services.records.spots.create({
      ...position,
      name: 'Bar',
      depthM: null,
      bottomType: null,
      notes: '',
      waterId: null,
    }),
  );
  physics.headingDeg = 250;
  await press('Heading up');
  await advanceTime(2000);
  await tapMap(position);
  expect(screen.getByLabelText(/^To Bar: (39|40|41) m$/)).toBeOnTheScreen();

  app.simulation.setFailure('gpsLoss', true);
  await advanceTime(2000);
  expect(screen.getByLabelText('To Bar: –')).toBeOnTheScreen();
});

test('Sonar Mode off leaves the map without the echo strip', async () => {
  expect(screen.getByLabelText(/^Depth /)).toBeOnTheScreen();
  await press('Sonar Mode', 'switch');
  expect(screen.queryByLabelText(/^Depth /)).toBeNull();
  expect(screen.getByTestId('map')).toBeOnTheScreen();

  await press('View');
  await press('Compass and boat controls', 'radio');
  expect(screen.queryByTestId('map')).toBeNull();
});

test('a sheet over Live is dark in the light theme', async () => {
  await press(/^Save spot/);
  expect(await screen.findByRole('header', {name: 'Save spot'})).toHaveStyle({
    color: THEMES.dark.colors.text,
  });
});
