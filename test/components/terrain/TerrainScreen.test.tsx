import {Skia} from '@shopify/react-native-skia';
import {fireEvent, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {LAKE_PROJECTION} from '../../../dev/simulators/lake/lake';
import {CancelledError} from '../../../models/cancellation';
import {createProjection, getDistanceM} from '../../../models/geometry';
import {ExtrapolatedField} from '../../../services/terrain/ExtrapolatedField';
import {
  createView,
  projectPoint,
} from '../../../services/terrain/terrainCamera';
import {connectDevice} from '../../support/connectDevice';
import {createSpot, getLakePosition} from '../../support/createRecord';
import {TERRAIN_SIZE} from '../../support/createTerrain';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {
  openTab,
  press,
  renderApp,
  runInApp,
  waitForText,
} from '../../support/renderApp';
import {countCalls, spyOnRendering} from '../../support/spyOnRendering';
import {sendBoat} from '../../support/startMission';
import {
  createSurveyedWater,
  createSurveyScan,
  finishCameraMove,
  openMap,
} from '../map/mapDriver';

const FRAME_COUNT = 20;
const FRAME_DURATION_MS = 17;

async function layOutTerrain() {
  const view = await screen.findByTestId('terrain');
  await runInApp(() =>
    fireEvent(view, 'layout', {nativeEvent: {layout: TERRAIN_SIZE}}),
  );
  await waitForText('Tap the bottom to read its depth');
  await finishCameraMove();
}

async function openFromRecords() {
  await openTab('Records');
  await press('Waters', 'radio');
  await press(/^Mill Pond/);
  await press('3D view');
}

async function openTerrain() {
  const app = await renderApp();
  const {water} = await createSurveyedWater(app, 30);
  await openMap();
  await press('Map layers');
  await press('3D view');
  await layOutTerrain();
  return {...app, water};
}

function getCanvasProps() {
  return screen.UNSAFE_root.findAll(
    node => node.props.detail && node.props.terrain,
  )[0].props;
}

function getCamera() {
  return getCanvasProps().camera.get();
}

function spyOnFrames() {
  return jest.spyOn(Skia, 'MakeVertices').mockClear();
}

test.each([
  ['an orbit', 'terrain-drag', {changeX: 3, changeY: -1, numberOfPointers: 1}],
  ['a pan', 'terrain-drag', {changeX: 3, changeY: -1, numberOfPointers: 2}],
  ['a pinch', 'terrain-pinch', {scaleChange: 1.02, focalX: 120, focalY: 300}],
])(
  '%s draws each frame without a React render',
  async (_, gestureId, event) => {
    const app = await openTerrain();
    await runInApp(() =>
      createSpot(app.services.records, LAKE_PROJECTION.origin),
    );
    await waitForText('Reed bed');
    await finishCameraMove();
    const {handlers} = getByGestureTestId(gestureId);
    const frameSpy = spyOnFrames();
    const renderSpies = spyOnRendering();

    handlers.onStart(event);
    for (let frame = 0; frame < FRAME_COUNT; frame++) {
      handlers.onChange(event);
      await advanceTime(FRAME_DURATION_MS);
    }
    const renderCount = countCalls(renderSpies);
    const drawCount = countCalls([frameSpy]);
    await runInApp(() => handlers.onEnd(event));

    expect(renderCount).toBe(0);
    expect(drawCount).toBeGreaterThanOrEqual(FRAME_COUNT);
    // The spies do count: the end of the gesture renders.
    expect(countCalls(renderSpies)).toBeGreaterThan(0);
  },
);

test('each gesture has a button', async () => {
  await openTerrain();
  const start = getCamera();

  for (const name of [
    'Turn anticlockwise',
    'Look more from above',
    'Stretch depths more',
    'Zoom in',
    'Move instead of turning',
    'Move right',
  ]) {
    await press(name);
  }
  await finishCameraMove();

  expect(getCamera()).toMatchObject({
    azimuthDeg: start.azimuthDeg + 30,
    tiltDeg: start.tiltDeg - 10,
    zoom: 1,
  });
  expect(getCamera().exaggeration).toBeGreaterThan(start.exaggeration);
  expect(getCamera().x).toBeGreaterThan(start.x);
});

test("a tap reads the flat map's depth", async () => {
  const {services, water} = await openTerrain();
  const {terrain} = getCanvasProps();
  const position = LAKE_PROJECTION.unproject({x: -10, y: 10});
  const {depthM} = services.depthMaps.find(water.id).getDepth(position);
  const view = createView(getCamera(), terrain.field, TERRAIN_SIZE);
  const point = projectPoint(
    view,
    createProjection(terrain.map.origin).project(position),
    depthM,
  );

  await runInApp(() =>
    getByGestureTestId('terrain-tap').handlers.onStart(point),
  );

  expect(await screen.findByText(`${depthM.toFixed(1)} m deep`)).toBeTruthy();
});

test('the view says when it omits launch sites', async () => {
  const {services, water} = await openTerrain();

  await runInApp(async () => {
    for (let index = 0; index < 25; index++) {
      await services.records.launchSites.save({
        id: `site-${index}`,
        name: `Peg ${index}`,
        ...getLakePosition(2 * index, -30),
        waterId: water.id,
        createdAt: water.createdAt,
      });
    }
  });
  await waitForText('Peg 0');

  expect(
    screen.queryByText('Showing the nearest 20 of 25 swims'),
  ).not.toBeNull();
});

describe('during a trip', () => {
  async function openDuringTrip() {
    const app = await openTerrain();
    await connectDevice(app, 'fullBoat');
    await runInApp(() =>
      sendBoat(app.services, {target: getLakePosition(0, 60)}),
    );
    await advanceTime(2000);
    return app;
  }

  test('a still view draws no frame', async () => {
    await openDuringTrip();
    const frameSpy = spyOnFrames();

    await advanceTime(4000);

    expect(frameSpy).not.toHaveBeenCalled();
  });

  test('Stop halts the boat', async () => {
    const {simulation} = await openDuringTrip();
    const {boat} = simulation.devices.fullBoat;

    await press('Stop');
    await advanceTime(6000);
    const position = boat.physics.position;
    await advanceTime(3000);

    expect(getDistanceM(boat.physics.position, position)).toBeLessThan(0.5);
  });
});

test('a map that changed in the background is drawn only on return', async () => {
  const app = await openTerrain();
  const {columnCount} = getCanvasProps().terrain.field;
  await runInApp(() => app.phone.setForeground(false));
  const frameSpy = spyOnFrames();

  await runInApp(() =>
    createSurveyScan(app, {waterId: app.water.id, halfSizeM: 50}),
  );
  await advanceTime(5000);
  const backgroundDrawCount = countCalls([frameSpy]);
  await runInApp(() => app.phone.setForeground(true));
  await advanceTime(1000);
  await advanceTime(4000);

  expect(backgroundDrawCount).toBe(0);
  expect(getCanvasProps().terrain.field.columnCount).toBeGreaterThan(
    columnCount,
  );
});

test('a closed view disposes its textures', async () => {
  const imageSpy = jest.spyOn(Skia.Image, 'MakeImage');
  await openTerrain();
  const image = imageSpy.mock.results.at(-1).value;

  screen.unmount();
  await jest.advanceTimersByTimeAsync(1000);

  expect(image.ref.isDeleted()).toBe(true);
});

test('a closed view cancels its build', async () => {
  const buildSpy = jest
    .spyOn(ExtrapolatedField, 'create')
    .mockReturnValue(new Promise(() => {}));
  await createSurveyedWater(await renderApp(), 30);
  await openFromRecords();
  await waitUntil(() => buildSpy.mock.calls.length > 0);
  const [, task] = buildSpy.mock.calls[0];

  screen.unmount();

  await expect(waitUntilSettled(task.checkpoint())).rejects.toThrow(
    CancelledError,
  );
});

test('a water without depths says how to get them', async () => {
  const {services} = await renderApp();
  await runInApp(() =>
    services.currentWater.create('Mill Pond', LAKE_PROJECTION.origin),
  );

  await openFromRecords();

  expect(await screen.findByText('No depths to show')).toBeTruthy();
});

test('a failed map can be tried again', async () => {
  const app = await openTerrain();
  jest
    .spyOn(app.services.records.mapAreas, 'list')
    .mockRejectedValueOnce(new Error('I/O error'));
  await runInApp(() => app.services.depthMaps.find(app.water.id).reloadScans());
  await waitForText('The 3D view could not be drawn');

  await press('Retry');
  await layOutTerrain();

  expect(screen.getByTestId('terrain-picture')).toBeTruthy();
});
