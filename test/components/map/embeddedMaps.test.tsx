import {screen} from '@testing-library/react-native';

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
import {finishCameraMove, getCamera, layOutMaps} from './mapDriver';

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
