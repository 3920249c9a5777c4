import {screen} from '@testing-library/react-native';

import {DiskFullError} from '../../../adapters/storage';
import {createProjection} from '../../../models/geometry';
import {deleteAllData} from '../../../services/transfer/backup/deleteAllData';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import {createFakeOnlineMap} from '../../fakes/createFakeOnlineMap';
import {connectDevice} from '../../support/connectDevice';
import {
  createMapArea,
  getLakePosition,
  getLakeRectangle,
} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {
  fillField,
  openTab,
  press,
  renderApp,
  runInApp,
} from '../../support/renderApp';
import {
  activateMarker,
  dragMarker,
  layOutMaps,
  listDrawnElements,
  openMap,
  tapMap,
} from '../map/mapDriver';
import {setPickedFile} from '../transfer/support';

const {project} = createProjection(getLakePosition(0, 0));
const SQUARE = [
  [0, 0],
  [40, 0],
  [40, 40],
  [0, 40],
];
const ZONE = {
  kind: 'exclusionZone',
  name: 'Snags',
  corners: getLakeRectangle(0, 0, 40, 40),
};

async function openWater(areas = [], options?) {
  const app = await renderApp(options);
  await runInApp(async () => {
    const {currentWater, records} = app.services;
    const {id} = await currentWater.create('Mill Pond', getLakePosition(0, 0));
    for (const fields of areas) {
      await createMapArea(records, id, fields);
    }
  });
  await openMap();
  return app;
}

async function openAreas(areas = []) {
  const app = await openWater(areas);
  await press('Areas');
  await layOutMaps();
  return app;
}

async function startArea(kindName) {
  const app = await openAreas();
  await press('Add an area');
  await press(kindName);
  return app;
}

async function openZone() {
  const app = await openAreas([ZONE]);
  await press(/^Snags/);
  return app;
}

async function tapPoints(points) {
  for (const [x, y] of points) {
    await tapMap(getLakePosition(x, y));
  }
}

function listAreas({services}) {
  return runInApp(() => services.records.mapAreas.list());
}

async function saveCorners(app) {
  await press('Save');
  const [{corners}] = await listAreas(app);
  return corners
    .map(project)
    .map(({x, y}) => [x, y].map(value => Math.round(value) + 0));
}

/** Moves the phone in steps of 5 m a second. */
async function movePhoneAlong({phone}, points) {
  for (const [x, y] of points) {
    const from = project(phone.position);
    const stepCount = Math.max(1, Math.hypot(x - from.x, y - from.y) / 5);
    for (let step = 1; step <= Math.round(stepCount); step++) {
      const fraction = step / Math.round(stepCount);
      phone.position = getLakePosition(
        from.x + fraction * (x - from.x),
        from.y + fraction * (y - from.y),
      );
      await advanceTime(1000);
    }
  }
}

async function startWalk() {
  const app = await startArea(/^Bank/);
  app.phone.position = getLakePosition(0, 0);
  await press('Walk it');
  await advanceTime(7000);
  return app;
}

describe('drawing', () => {
  test('saves the tapped corners to the water', async () => {
    const app = await startArea(/^Island/);
    await tapPoints(SQUARE);
    expect(await saveCorners(app)).toEqual(SQUARE);
    expect(screen.getByRole('button', {name: /^Island/})).toBeTruthy();
  });

  test('refuses a self-crossing outline with the reason and the place', async () => {
    await startArea(/^Island/);
    await tapPoints([SQUARE[0], SQUARE[1], SQUARE[3], [60, 30]]);
    expect(screen.getByText(/The outline crosses itself/)).toBeTruthy();
    expect(screen.getByLabelText('Crosses here')).toBeTruthy();
    expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
  });

  test('keeps the outline after a failed save', async () => {
    const app = await startArea(/^Island/);
    await tapPoints(SQUARE);
    jest
      .spyOn(app.services.records, 'transaction')
      .mockRejectedValueOnce(new DiskFullError());
    await press('Save');
    expect(await screen.findByText(/Could not save/)).toBeTruthy();
    expect(await saveCorners(app)).toEqual(SQUARE);
  });

  test('asks before it discards corners', async () => {
    await startArea(/^Island/);
    await tapPoints(SQUARE);
    await press('Close');
    await press('Discard');
    expect(screen.getByRole('button', {name: 'Add an area'})).toBeTruthy();
  });

  test('asks for the name of the water when there is none', async () => {
    const app = await renderApp();
    await connectDevice(app, 'fullBoat');
    await openMap();
    await press('Areas');
    await fillField('Name', 'Mill Pond');
    await press('Save');
    await layOutMaps();
    expect(screen.getByRole('button', {name: 'Add an area'})).toBeTruthy();
  });

  test('ends with Delete all data', async () => {
    const {services} = await startArea(/^Island/);
    await tapPoints(SQUARE);
    await runInApp(() => deleteAllData(services));
    expect(services.areaEditor.store.getState().draft).toBeNull();
  });
});

describe('a saved outline', () => {
  test('has a corner moved by a drag', async () => {
    const app = await openZone();
    await dragMarker(
      'corner/2',
      getLakePosition(40, 40),
      getLakePosition(50, 45),
    );
    expect((await saveCorners(app))[2]).toEqual([50, 45]);
  });

  test('gains a corner by a drag of a midpoint', async () => {
    const app = await openZone();
    await dragMarker(
      'midpoint/0',
      getLakePosition(20, 0),
      getLakePosition(20, -9),
    );
    expect((await saveCorners(app))[1]).toEqual([20, -9]);
  });

  test('takes a tapped corner into its nearest edge', async () => {
    const app = await openZone();
    await tapPoints([[32, 12]]);
    expect((await saveCorners(app))[2]).toEqual([32, 12]);
  });

  test('has a corner moved by buttons', async () => {
    const app = await openZone();
    await activateMarker('Corner 1');
    await press('Move to the crosshair');
    await press('Undo');
    await activateMarker('Corner 2');
    await press('Add a corner after corner 2');
    await press('Move to the crosshair');
    expect(await saveCorners(app)).toEqual([
      [0, 0],
      [40, 0],
      [20, 20],
      [40, 40],
      [0, 40],
    ]);
  });

  test('loses a corner by buttons', async () => {
    const app = await openZone();
    await press('Previous corner');
    await press('Remove this corner');
    expect(await saveCorners(app)).toEqual(SQUARE.slice(0, 3));
  });

  test('changes its name and kind', async () => {
    const app = await openZone();
    await press('Name and type');
    await fillField('Name (optional)', 'Heron');
    await press('Island', 'radio');
    await press('Done');
    await press('Save');
    expect(await listAreas(app)).toMatchObject([
      {name: 'Heron', kind: 'island'},
    ]);
  });

  test('is deleted after a question that names it', async () => {
    const app = await openZone();
    await press('Name and type');
    await press('Delete');
    expect(screen.getByText(/Delete .Snags/)).toBeTruthy();
    await press('Delete');
    expect(await listAreas(app)).toEqual([]);
  });

  test('stops limiting the boat when it expires', async () => {
    const {services} = await openZone();
    const {waterId} = services.currentWater.store.getState();
    const listActive = () =>
      runInApp(() => services.records.mapAreas.listActive(waterId));
    await press(/^12/, 'radio');
    await press('Save');
    jest.setSystemTime(Date.now() + 11.9 * 3_600_000);
    expect(await listActive()).toHaveLength(1);
    jest.setSystemTime(Date.now() + 0.2 * 3_600_000);
    expect(await listActive()).toHaveLength(0);
  });
});

describe('walking the bank', () => {
  test('gives the corners of the walk', async () => {
    const app = await startWalk();
    await movePhoneAlong(app, SQUARE.slice(1));
    await press('Finish');
    expect(await saveCorners(app)).toEqual(SQUARE);
  });

  test('keeps the screen on until it is finished', async () => {
    const {phone} = await startWalk();
    expect(phone.isKeptAwake).toBe(true);
    await press('Finish');
    expect(phone.isKeptAwake).toBe(false);
  });

  test('says what to do when location is denied', async () => {
    const {simulation} = await startArea(/^Bank/);
    simulation.setFailure('permissionDenied', true);
    await press('Walk it');
    expect(await screen.findByText(/Allow location/)).toBeTruthy();
  });

  test('reports the stretch that had no GPS', async () => {
    const app = await startWalk();
    app.phone.position = null;
    await advanceTime(10_000);
    expect(screen.getByText(/Waiting for a good GPS fix/)).toBeTruthy();
    app.phone.position = getLakePosition(25, 0);
    await advanceTime(7000);
    await press('Finish');
    expect(screen.getByText(/GPS was missing for 25 m/)).toBeTruthy();
  });

  test('reports that it ended far from its start', async () => {
    await movePhoneAlong(await startWalk(), SQUARE.slice(1, 3));
    await press('Finish');
    expect(screen.getByText(/ended 57 m from its start/)).toBeTruthy();
  });

  test('survives a restart', async () => {
    const first = await startWalk();
    await movePhoneAlong(first, SQUARE.slice(1, 3));
    const app = await first.restart();
    await openMap();
    await press('Not saved: Bank');
    await layOutMaps();
    expect((await saveCorners(app)).at(-1)).toEqual([40, 40]);
  });
});

test("the boat's trace goes on while Live is open", async () => {
  const app = await startArea(/^Bank/);
  await connectDevice(app, 'fullBoat');
  await press('Drive it');
  await press('Drive in Live');
  for (const [x, y] of [
    [4, 0],
    [8, 0],
    [8, 4],
    [8, 8],
  ]) {
    app.simulation.devices.fullBoat.setPosition(getLakePosition(x, y));
    await advanceTime(2000);
  }
  await openTab('Map');
  await press('Finish');
  const corners = await saveCorners(app);
  expect(corners).toHaveLength(3);
  expect(Math.hypot(corners[2][0] - 8, corners[2][1] - 8)).toBeLessThan(2);
});

describe('the chart', () => {
  const {land, water, exclusion} = MAP_COLORS.light;
  const listColors = () => listDrawnElements('skPath').map(path => path.color);

  test('shows land and water without the online map', async () => {
    await openWater([{}]);
    expect(listColors()).toEqual(expect.arrayContaining([land, water]));
  });

  test('shows land and water on the online map', async () => {
    const onlineMap = createFakeOnlineMap();
    const {services} = await openWater([{}], {adapters: {onlineMap}});
    await press('Show online map');
    await advanceTime(100);
    expect(services.onlineMap.store.getState().status).toBe('ready');
    expect(
      onlineMap
        .getContent()
        .shapeLayers.chart.polygons.map(({color}) => color.slice(0, 7)),
    ).toEqual([land, water]);
  });

  test('drops an area when it expires', async () => {
    await openWater([
      {...ZONE, expiresAt: new Date(Date.now() + 3_600_000).toISOString()},
    ]);
    expect(listColors()).toContain(exclusion);
    jest.setSystemTime(Date.now() + 3_700_000);
    await advanceTime(10_000);
    expect(listColors()).not.toContain(exclusion);
  });

  test('is in the import preview, as the user classifies it', async () => {
    const app = await openAreas();
    const coordinates = [ZONE.corners.map(({lat, lon}) => [lon, lat])];
    setPickedFile(
      app,
      'lake.json',
      JSON.stringify({type: 'Polygon', coordinates}),
    );
    await press('Add an area');
    await press(/^From a file/);
    await press('Choose a file');
    await layOutMaps();
    const listPreviewColors = () =>
      screen
        .getAllByTestId('offline-map', {includeHiddenElements: true})
        .at(-1)
        .findAll(node => node.type === 'skPath')
        .map(node => node.props.color);
    expect(listPreviewColors()).toContain(water);
    await press('No-go area', 'radio');
    expect(listPreviewColors()).toContain(exclusion);
    await press('Import');
    expect(await listAreas(app)).toMatchObject([{kind: 'exclusionZone'}]);
  });
});

test("a water's page leads to its areas", async () => {
  await openWater([ZONE]);
  await openTab('Records');
  await press('Waters', 'radio');
  await press(/^Mill Pond/);
  await press(/^Banks and no-go areas/);
  await layOutMaps();
  expect(screen.getByRole('button', {name: /^Snags/})).toBeTruthy();
});
