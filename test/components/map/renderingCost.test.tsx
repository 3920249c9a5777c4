import {Skia} from '@shopify/react-native-skia';
import {screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {LabelOverlay} from '../../../components/map/view/LabelOverlay';
import {LAKE_PROJECTION, LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import {connectDevice} from '../../support/connectDevice';
import {createSpot, getLakePosition} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {RELOCATION_MS} from '../../support/fixDurations';
import {openTab, renderApp, runInApp} from '../../support/renderApp';
import {countCalls, spyOnRendering} from '../../support/spyOnRendering';
import {
  createSurveyedWater,
  getCamera,
  listDrawnElements,
  openMap,
} from './mapDriver';

const PIN_COUNT = 1000;
const FRAME_COUNT = 60;
const FRAME_DURATION_MS = 16;

const GESTURES = {
  'map-pan': {changeX: 2, changeY: -1},
  'map-pinch': {scaleChange: 1.02, focalX: 120, focalY: 300},
};

async function openCrowdedLake() {
  const app = await renderApp();
  const {water} = await createSurveyedWater(app, 200);
  await runInApp(() =>
    app.services.records.transaction(async tables => {
      for (let index = 0; index < PIN_COUNT; index++) {
        const point = {x: (index % 40) * 9 - 180, y: index * 0.3 - 150};
        await createSpot(tables, {
          ...LAKE_PROJECTION.unproject(point),
          name: `Spot ${index}`,
          waterId: water.id,
        });
      }
    }),
  );
  await openMap();
  await advanceTime(2000);
  return app;
}

function getLabelLayout() {
  return screen.UNSAFE_getByType(LabelOverlay).props.layout;
}

function spyOnGeometry() {
  return [
    jest.spyOn(Skia.Path, 'MakeFromCmds').mockClear(),
    jest.spyOn(Skia, 'PictureRecorder').mockClear(),
  ];
}

test.each(Object.entries(GESTURES))(
  '%s over a whole lake and 1,000 pins renders nothing and builds no geometry per frame',
  async (gestureId, event) => {
    const geometrySpies = spyOnGeometry();
    await openCrowdedLake();
    const {handlers} = getByGestureTestId(gestureId);
    await runInApp(() => handlers.onStart(event));
    const startCamera = getCamera();
    const initialBuildCount = countCalls(geometrySpies);
    const renderSpies = spyOnRendering();

    for (let frame = 0; frame < FRAME_COUNT; frame++) {
      handlers.onChange(event);
      await advanceTime(FRAME_DURATION_MS);
    }
    const frameRenderCount = countCalls(renderSpies);
    await runInApp(() => handlers.onEnd({velocityX: 0, velocityY: 0}));

    expect(getCamera()).not.toEqual(startCamera);
    expect(frameRenderCount).toBe(0);
    expect(countCalls(geometrySpies)).toBe(initialBuildCount);
    // Both kinds of spy do count: the lake was built once, and the labels are laid out again at the end.
    expect(initialBuildCount).toBeGreaterThan(100);
    expect(countCalls(renderSpies)).toBeGreaterThan(0);
  },
);

test('1,000 spots are all in view as a bounded number of markers', async () => {
  await openCrowdedLake();

  const clusterSizes = screen
    .getAllByRole('button', {name: /^\d+ spots$/})
    .map(cluster => parseInt(cluster.props.accessibilityLabel, 10));
  const singles = screen.queryAllByRole('button', {name: /^Spot \d+/});

  expect(clusterSizes.reduce((sum, size) => sum + size, singles.length)).toBe(
    PIN_COUNT,
  );
  expect(listDrawnElements('skImage').length).toBeLessThan(100);
});

test('a closed map disposes its Skia paths', async () => {
  const app = await renderApp();
  await createSurveyedWater(app);
  await connectDevice(app, 'fullBoat');
  await openMap();
  const elements = listDrawnElements('skPath');
  const rings = elements.find(
    ({color}) => color === MAP_COLORS.light.rangeRing,
  );
  const contours = elements.find(({color}) => color === undefined);

  screen.unmount();
  await jest.advanceTimersByTimeAsync(1000);

  expect(rings.path.ref.isDeleted()).toBe(true);
  expect(contours.path.ref.isDeleted()).toBe(true);
});

describe('a moving boat', () => {
  async function openWithBoat() {
    const app = await renderApp();
    await connectDevice(app, 'fullBoat');
    await openMap();
    return app;
  }

  async function moveBoat({simulation}) {
    simulation.devices.fullBoat.setPosition(LANDMARKS.behindIsland);
    await advanceTime(RELOCATION_MS);
  }

  function getDrawnBoatPosition() {
    const [pinImage] = screen.UNSAFE_root.findAll(
      node => node.props.pin?.id === 'boat',
    );
    return pinImage.props.pin.position;
  }

  test('is not redrawn while the Map tab is hidden', async () => {
    const app = await openWithBoat();
    await openTab('Settings');
    const position = getDrawnBoatPosition();

    await moveBoat(app);

    expect(getDrawnBoatPosition()).toBe(position);
  });

  test('is up to date when the Map tab returns', async () => {
    const app = await openWithBoat();
    await openTab('Settings');
    await moveBoat(app);

    await openTab('Map');

    expect(
      getDistanceM(getDrawnBoatPosition(), LANDMARKS.behindIsland),
    ).toBeLessThan(5);
  });
});

test('new positions of the boat and the phone do not lay out the labels again', async () => {
  const app = await openCrowdedLake();
  await connectDevice(app, 'fullBoat');
  await runInApp(() => app.services.location.requestPosition());
  await advanceTime(3000);
  const layout = getLabelLayout();
  const {fix} = app.services.location.store.getState();
  // A step that the position filter accepts; after a jump the boat would get a caption.
  const position = getLakePosition(5, 8);

  app.simulation.devices.fullBoat.setPosition(position);
  await runInApp(() =>
    app.services.location.store.setState({fix: {...fix, ...position}}),
  );
  await advanceTime(3000);

  expect(screen.getByLabelText('Your position')).toBeTruthy();
  expect(getLabelLayout()).toBe(layout);
});
