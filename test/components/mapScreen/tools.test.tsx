import {screen} from '@testing-library/react-native';

import {ACTIVATION_CODES} from '../../../dev/simulators/activationCodes';
import {createProjection} from '../../../models/geometry';
import {connectDevice} from '../../support/connectDevice';
import {
  createRoute,
  createSpot,
  getLakePosition,
} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {
  fillField,
  press,
  renderApp,
  runInApp,
  setWindowSize,
} from '../../support/renderApp';
import {activateMarker, openMap, tapMap} from '../map/mapDriver';

const {project} = createProjection(getLakePosition(0, 0));

async function openTool(name, prepare?) {
  const app = await renderApp();
  await runInApp(() => prepare?.(app.services));
  await connectDevice(app, 'fullBoat');
  await openMap();
  await press(name);
  return app;
}

async function tapPoints(...points) {
  for (const [x, y] of points) {
    await tapMap(getLakePosition(x, y));
  }
}

async function saveRoute({services}) {
  await press('Save route');
  await press('Save');
  return runInApp(() => services.records.routes.list());
}

function listNorthingsM({waypoints}) {
  return waypoints.map(waypoint => Math.round(project(waypoint).y));
}

describe('the Route tool', () => {
  test('is hidden for a boat without Autopilot', async () => {
    const app = await renderApp();
    await runInApp(() => createSpot(app.services.records));
    await connectDevice(app, 'basicBoat');
    await openMap();

    expect(screen.getByRole('button', {name: 'Add spot'})).toBeTruthy();
    expect(screen.queryByRole('button', {name: /^Route/})).toBeNull();
  });

  test('disables Save with a reason for one waypoint', async () => {
    await openTool('Route');

    await tapPoints([0, 20]);

    expect(screen.getByRole('button', {name: 'Save route'})).toBeDisabled();
    expect(screen.getByText('Add at least one more waypoint.')).toBeTruthy();
  });

  test('links a tapped spot', async () => {
    const app = await openTool('Route', ({records}) => createSpot(records));
    const [spot] = await runInApp(() => app.services.records.spots.list());

    await activateMarker(/^Reed bed/);
    await tapPoints([0, 60]);

    const [{waypoints}] = await saveRoute(app);
    expect(waypoints[0]).toEqual({
      lat: spot.lat,
      lon: spot.lon,
      spotId: spot.id,
      hopperIndexes: [],
    });
    expect(waypoints[1].spotId).toBeNull();
  });

  test.each([
    ['Undo', [20, 40]],
    ['Move earlier in the order', [40, 20, 60]],
    ['Move later in the order', [20, 60, 40]],
    ['Remove this point', [20, 60]],
  ])('applies %s', async (action, expectedNorthingsM) => {
    const app = await openTool('Route');
    await tapPoints([0, 20], [0, 40], [0, 60]);
    await press('Waypoint 2', 'radio');

    await press(action);
    for (const {props} of screen.queryAllByRole('radio', {
      name: /^Waypoint/,
      checked: true,
    })) {
      await press(props.accessibilityLabel, 'radio');
    }

    const [route] = await saveRoute(app);
    expect(listNorthingsM(route)).toEqual(expectedNorthingsM);
  });

  test('moves a tapped waypoint to the next tap', async () => {
    const app = await openTool('Route');

    await tapPoints([0, 20], [0, 40], [0, 20], [0, 70]);

    const [route] = await saveRoute(app);
    expect(listNorthingsM(route)).toEqual([70, 40]);
  });

  test('refuses a 21st waypoint', async () => {
    await openTool('Route');
    await tapPoints([0, 40]);

    for (let count = 0; count < 20; count++) {
      await press('Add a point at the crosshair');
    }

    expect(screen.getByText(/^20 waypoints/)).toBeTruthy();
    expect(screen.getByText(/^That is the limit of 20 points/)).toBeTruthy();
  });

  test('asks before it discards waypoints', async () => {
    await openTool('Route');
    await tapPoints([0, 20], [0, 40]);

    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeTruthy();
    await press('Cancel');

    expect(screen.getByText(/^2 waypoints/)).toBeTruthy();
  });

  test('keeps its waypoints under the layer options in landscape', async () => {
    await openTool('Route');
    await tapPoints([0, 20], [0, 40]);
    await setWindowSize({width: 844, height: 390});

    await press('Map layers');
    expect(screen.getByRole('radio', {name: 'Grid'})).toBeTruthy();
    await press('Close');

    expect(screen.getByText(/^2 waypoints/)).toBeTruthy();
  });

  test('edits a saved route in place', async () => {
    const app = await openTool('Route', async ({records}) =>
      createRoute(records, [
        await createSpot(records, getLakePosition(0, 20)),
        await createSpot(records, getLakePosition(0, 40)),
      ]),
    );
    await press('Saved routes');
    await press('Margins');

    await press('Edit');
    await tapPoints([0, 60]);

    const routes = await saveRoute(app);
    expect(routes.map(route => route.name)).toEqual(['Margins']);
    expect(listNorthingsM(routes[0])).toEqual([20, 40, 60]);
  });
});

describe('the Survey tool', () => {
  const SQUARE = [
    [-20, 20],
    [20, 20],
    [20, 60],
    [-20, 60],
  ];
  const createWater = ({currentWater}) =>
    currentWater.create('Mill Pond', getLakePosition(0, 0));

  test('previews the passes at the chosen spacing', async () => {
    await openTool('Survey', createWater);
    await tapPoints(...SQUARE);

    await press('10 m', 'radio');

    expect(screen.getByText(/^4 passes, 10 m apart/)).toBeTruthy();
  });

  test('leads to Activation while the sonar is locked', async () => {
    const app = await renderApp();
    await connectDevice(app, 'lockedBoat');
    await runInApp(() =>
      app.services.connections.send('boat', {
        type: 'activate',
        code: ACTIVATION_CODES.autopilot,
      }),
    );
    await openMap();
    await press('Survey');

    await press('Sonar is locked. Activate it');

    expect(screen.getByLabelText('Activation code')).toBeOnTheScreen();
  });

  test('explains an area whose sides cross', async () => {
    await openTool('Survey', createWater);

    await tapPoints([0, 80], [18, 25], [-28, 60], [28, 60], [-18, 25]);

    expect(screen.getByText(/^The outline crosses itself/)).toBeTruthy();
    expect(screen.queryByRole('button', {name: 'Preview trip'})).toBeNull();
  });

  test('starts after a new water is named', async () => {
    const {services} = await openTool('Survey');
    await tapPoints(...SQUARE);

    await press('Name this water');
    await fillField('Name', 'Mill Pond');
    await press('Save');
    await press('Preview trip');
    await press('Start survey');
    await advanceTime(1000);

    expect(services.autopilot.getMissionState().mission.kind).toBe('survey');
    expect(screen.queryByRole('button', {name: 'Start survey'})).toBeNull();
  });
});
