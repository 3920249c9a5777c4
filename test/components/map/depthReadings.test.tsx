import {screen} from '@testing-library/react-native';

import {
  createTrack,
  toFrames,
  toLakePosition,
} from '../../services/depthMap/surveys';
import {createSpot} from '../../support/createRecord';
import {createScan} from '../../support/createScan';
import {press, renderApp, runInApp} from '../../support/renderApp';
import {activateMarker, openMap, tapMap} from './mapDriver';

/** Passes 20 m and 45 m apart. */
const CORNERS = [
  [0, 0],
  [0, 80],
  [20, 80],
  [20, 0],
  [65, 0],
  [65, 80],
];

/** A water that was 3 m deep at the first visit, and is 2.6 m deep today. */
beforeEach(async () => {
  const {services} = await renderApp();
  await runInApp(async () => {
    const {id: waterId} = await services.currentWater.create(
      'Pit',
      toLakePosition(0, 0),
    );
    const now = new Date().toISOString();
    await createScan(
      services,
      toFrames(
        createTrack(CORNERS, () => 3),
        0,
      ),
      {waterId},
    );
    await createScan(
      services,
      toFrames(
        createTrack(CORNERS, () => 2.6),
        0,
      ),
      {waterId, startedAt: now, endedAt: now},
    );
    await createSpot(services.records, {
      ...toLakePosition(10, 70),
      name: 'Bar',
      depthM: 3,
      waterId,
    });
    await services.depthMaps.load(waterId);
  });
  await openMap();
});

test('a tap tells a measured depth from an estimated one', async () => {
  await tapMap(toLakePosition(10, 30));
  expect(screen.getByText(/^Measured · /)).toBeOnTheScreen();
  await tapMap(toLakePosition(43, 45));
  expect(screen.getByText(/^About 3\.0\sm deep$/)).toBeOnTheScreen();
});

test('the map shows depths at today’s level on request', async () => {
  await press('Map layers');
  await press('Today’s level', 'radio');
  await press('Close');
  expect(
    await screen.findByLabelText(
      /Some depths are estimated\. Today −0\.40\sm$/,
    ),
  ).toBeOnTheScreen();
  await tapMap(toLakePosition(10, 30));
  expect(screen.getByText(/^2\.6\sm deep$/)).toBeOnTheScreen();
});

test('a spot shows its depth today', async () => {
  await activateMarker(/^Bar/);
  expect(screen.getByLabelText(/^Today: 2\.6\sm$/)).toBeOnTheScreen();
});
