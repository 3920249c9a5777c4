import {act, fireEvent, screen} from '@testing-library/react-native';

import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {connectDevice} from '../../support/connectDevice';
import {
  createRoute,
  createSpot,
  getLakePosition,
} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {RELOCATION_MS} from '../../support/fixDurations';
import {openTab, press, renderApp, runInApp} from '../../support/renderApp';
import {finishCameraMove, getCamera, layOutMaps, MAP_SIZE} from './mapDriver';

test('the map on Live follows the boat', async () => {
  const app = await renderApp();
  await runInApp(() =>
    app.services.settings.update({liveLayout: 'sonarAndMap'}),
  );
  await connectDevice(app, 'fullBoat');
  await openTab('Live');
  await layOutMaps();

  app.simulation.devices.fullBoat.setPosition(LANDMARKS.behindIsland);
  await advanceTime(RELOCATION_MS);
  await finishCameraMove();

  expect(getDistanceM(getCamera(), LANDMARKS.behindIsland)).toBeLessThan(5);
});

test('the map of a route frames its numbered waypoints', async () => {
  const {records} = (await renderApp()).services;
  await runInApp(async () =>
    createRoute(records, [
      await createSpot(records, getLakePosition(0, 20)),
      await createSpot(records, getLakePosition(0, 80)),
    ]),
  );
  await openTab('Records');
  await press(/^Routes/, 'radio');
  await press(/^Margins/);

  await layOutMaps();

  expect(
    screen.getAllByLabelText(/^Waypoint \d$/, {includeHiddenElements: true}),
  ).toHaveLength(2);
  expect(getDistanceM(getCamera(), getLakePosition(0, 50))).toBeLessThan(1);
});

test("a spot's name waits for the frames in which its pin is drawn", async () => {
  const {records} = (await renderApp()).services;
  await runInApp(() => createSpot(records));
  await openTab('Map');
  const map = await screen.findByTestId('map');

  await act(async () =>
    fireEvent(map, 'layout', {nativeEvent: {layout: MAP_SIZE}}),
  );
  expect(screen.getByText('Reed bed')).not.toBeVisible();

  await finishCameraMove();
  expect(screen.getByText('Reed bed')).toBeVisible();
});
