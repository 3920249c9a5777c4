import {fireEvent, screen} from '@testing-library/react-native';

import {
  getBottom,
  LAKE_PROJECTION,
  LANDMARKS,
} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {
  getMetresPerDp,
  MAX_ZOOM,
  toScreenOffset,
} from '../../../models/mapCamera';
import {connectDevice} from '../../support/connectDevice';
import {createSpot, getLakePosition} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {ACQUISITION_MS, RELOCATION_MS} from '../../support/fixDurations';
import {
  fillField,
  openTab,
  press,
  renderApp,
  runInApp,
} from '../../support/renderApp';
import {
  activateMarker,
  createSurveyedWater,
  createSurveyScan,
  finishCameraMove,
  getCamera,
  layOutMaps,
  listDrawnElements,
  listContourLabelTexts,
  longPressMap,
  MAP_SIZE,
  openMap,
  tapMap,
} from '../map/mapDriver';

const SURVEYED_POSITION = LAKE_PROJECTION.unproject({x: -30, y: -40});

async function openSurveyedLake() {
  const app = await renderApp();
  const lake = await createSurveyedWater(app);
  await openMap();
  return {...app, ...lake};
}

async function openWithBoat(spotFields = []) {
  const app = await renderApp();
  for (const fields of spotFields) {
    await runInApp(() => createSpot(app.services.records, fields));
  }
  await connectDevice(app, 'fullBoat');
  await openMap();
  return app;
}

function isInView(position) {
  const {x, y} = toScreenOffset(getCamera(), position);
  return Math.abs(x) < MAP_SIZE.width / 2 && Math.abs(y) < MAP_SIZE.height / 2;
}

describe('with no data and no fix', () => {
  async function openEmptyMap() {
    const app = await renderApp();
    await runInApp(() => app.simulation.setFailure('permissionDenied', true));
    await openMap();
    return app;
  }

  test('an empty state shows instead of a map of 0,0', async () => {
    await openEmptyMap();

    expect(screen.getByText('Nothing on the map yet')).toBeTruthy();
    expect(screen.queryByTestId('offline-map')).toBeNull();
  });

  test('Show my position opens the map at the phone', async () => {
    const {services, simulation} = await openEmptyMap();
    await runInApp(() => simulation.setFailure('permissionDenied', false));

    await press('Show my position');
    await advanceTime(ACQUISITION_MS);

    expect(screen.getByLabelText('Your position')).toBeTruthy();
    expect(isInView(services.location.getPosition())).toBe(true);
  });

  test('a denied permission is explained', async () => {
    await openEmptyMap();

    await press('Show my position');

    expect(screen.getByText(/^Allow location for Leadline/)).toBeTruthy();
  });
});

test('Retry shows the map after the spots failed to load', async () => {
  const {services, simulation} = await renderApp();
  await runInApp(() => simulation.setFailure('permissionDenied', true));
  await runInApp(() => createSpot(services.records));
  const listSpots = jest
    .spyOn(services.records.spots, 'list')
    .mockRejectedValue(new Error('Disk failure'));
  await openMap();
  listSpots.mockRestore();

  await press('Retry');

  expect(screen.getByRole('button', {name: /^Reed bed/})).toBeTruthy();
});

describe('the depth map', () => {
  test('has the bands of every tile', async () => {
    const {map} = await openSurveyedLake();

    expect(listDrawnElements('skPicture')).toHaveLength(map.tiles.length);
  });

  test('has labelled contours', async () => {
    await openSurveyedLake();

    expect(listContourLabelTexts()).toContain('4');
  });

  test('has a legend', async () => {
    await openSurveyedLake();

    expect(screen.getByLabelText(/^Depth colours from/)).toBeTruthy();
  });

  test('is hidden by Sonar Mode off', async () => {
    const {services} = await openSurveyedLake();

    await runInApp(() => services.settings.update({sonarMode: false}));

    expect(listDrawnElements('skPicture')).toEqual([]);
    expect(listContourLabelTexts()).toEqual([]);
    expect(screen.queryByLabelText(/^Depth colours/)).toBeNull();
  });

  test('is labelled in whole feet', async () => {
    const {services} = await openSurveyedLake();

    await runInApp(() => services.settings.update({depthUnit: 'ft'}));
    await advanceTime(2000);

    expect(listContourLabelTexts()).toContain('10');
    expect(listContourLabelTexts().join('')).toMatch(/^\d+$/);
  });

  test('gives the depth at a tap', async () => {
    await openSurveyedLake();

    await tapMap(SURVEYED_POSITION);

    const reading = screen.getByRole('header', {name: / m deep$/});
    expect(parseFloat(reading.props.children)).toBeCloseTo(
      getBottom(SURVEYED_POSITION).depthM,
      0,
    );
  });

  test('gives no depth outside the surveyed water', async () => {
    await openSurveyedLake();

    await tapMap(LAKE_PROJECTION.unproject({x: 0, y: 110}));

    expect(screen.getByText('Not surveyed here')).toBeTruthy();
  });

  test('switches to hardness', async () => {
    await openSurveyedLake();

    await press('Map layers');
    await press('Hardness', 'radio');
    await press('Close');
    await advanceTime(2000);

    expect(screen.getByLabelText(/^Bottom hardness colours/)).toBeTruthy();
    expect(listDrawnElements('skPicture')).not.toEqual([]);
  });

  test('highlights a range whose limits cannot cross', async () => {
    await openSurveyedLake();
    await press('Map layers');
    await press('Highlight a depth range', 'switch');

    for (let step = 0; step < 3; step++) {
      await press('Start the range deeper');
    }

    const [{layer}] = screen.UNSAFE_root.findAll(
      node => node.props.layer?.scale,
    ).map(node => node.props);
    const {highlight, colors} = layer.scale;
    expect(highlight.toIndex).toBe(highlight.fromIndex);
    expect(
      colors.filter(color => color === colors[highlight.fromIndex]),
    ).toHaveLength(1);
  });
});

describe('spots', () => {
  test('a long press saves one with the depth of the map', async () => {
    const {services, water} = await openSurveyedLake();

    await longPressMap(SURVEYED_POSITION);
    await press('Save');

    const [spot] = await runInApp(() => services.records.spots.list());
    expect(getDistanceM(spot, SURVEYED_POSITION)).toBeLessThan(0.01);
    expect(spot.depthM).toBeCloseTo(getBottom(spot).depthM, 0);
    expect(spot.waterId).toBe(water.id);
  });

  test('buttons alone can save one', async () => {
    await openSurveyedLake();

    await press('Add spot');
    await press('Save spot');
    await fillField('Name', '芦苇 Камыш');
    await press('Save');

    expect(screen.getByRole('button', {name: /^芦苇 Камыш/})).toBeTruthy();
  });

  test('the card has the depth, the distance from Home and the wraps', async () => {
    await openWithBoat([{...getLakePosition(0, 36.576)}]);

    await tapMap(getLakePosition(0, 37));

    expect(screen.getByLabelText('Depth: 2.4 m')).toBeTruthy();
    expect(screen.getByLabelText('From Home: 37 m')).toBeTruthy();
    expect(screen.getByLabelText('Wraps: 10.0')).toBeTruthy();
  });

  test('the card offers Send boat', async () => {
    await openWithBoat([{}]);

    await activateMarker(/^Reed bed/);

    expect(screen.getByRole('button', {name: 'Send boat'})).toBeEnabled();
  });

  test('the card and the record link to each other', async () => {
    await openWithBoat([{}]);
    await activateMarker(/^Reed bed/);
    await press('Details');
    await press(/^Show on/);
    await layOutMaps();

    expect(screen.getByRole('button', {name: 'Details'})).toBeTruthy();
  });

  test('the card closes when its spot is deleted', async () => {
    const {services} = await openWithBoat([{}]);
    await activateMarker(/^Reed bed/);

    await runInApp(() => services.records.spots.removeAll());

    expect(screen.getByRole('button', {name: 'Add spot'})).toBeTruthy();
  });

  test('a cluster opens into its spots', async () => {
    await openWithBoat([
      {name: 'Left', ...getLakePosition(0, 200)},
      {name: 'Right', ...getLakePosition(8, 200)},
    ]);

    await activateMarker('2 spots');

    expect(screen.getByRole('button', {name: /^Left/})).toBeTruthy();
    expect(screen.getByRole('button', {name: /^Right/})).toBeTruthy();
  });

  test('spots at one position can still be opened', async () => {
    await openWithBoat([{name: 'First'}, {name: 'Second'}]);

    for (let zoom = Math.floor(getCamera().zoom); zoom < MAX_ZOOM; zoom++) {
      await activateMarker('2 spots');
      await finishCameraMove();
    }
    await activateMarker('2 spots');

    expect(screen.getByRole('button', {name: /^First/})).toBeTruthy();
    expect(screen.getByRole('button', {name: /^Second/})).toBeTruthy();
  });
});

describe('the boat and Home', () => {
  test('Follow boat keeps it in view', async () => {
    const {simulation} = await openWithBoat();
    await press('Centre the map');
    await press('Follow boat');

    simulation.devices.fullBoat.setPosition(LANDMARKS.behindIsland);
    await advanceTime(RELOCATION_MS);
    await finishCameraMove();

    expect(isInView(LANDMARKS.behindIsland)).toBe(true);
  });

  test('a caption that would cover the boat is hidden', async () => {
    const position = getLakePosition(0, 60);
    const {simulation} = await openWithBoat([position]);
    const queryCaption = () => screen.queryByText('Reed bed');
    const metresPerDp = getMetresPerDp(getCamera());
    expect(queryCaption()).not.toBeNull();

    simulation.devices.fullBoat.setPosition(
      getLakePosition(0, 60 - 12 * metresPerDp),
    );
    await advanceTime(RELOCATION_MS);

    expect(queryCaption()).toBeNull();
  });

  test('a lost boat is marked as its last position', async () => {
    const {simulation} = await openWithBoat();

    await runInApp(() => {
      simulation.devices.fullBoat.isReachable = false;
      simulation.devices.fullBoat.disconnect();
    });

    expect(screen.getByLabelText('Last boat position')).toBeTruthy();
  });

  test.each([
    ['Move Home', 20],
    ['Cancel', 0],
  ])('answering %s moves Home by %d m', async (answer, expectedDistanceM) => {
    const {services} = await openWithBoat();

    await tapMap(getLakePosition(0, 20));
    await press('Move Home here');
    await press(answer);

    const {homePosition} = services.home.store.getState();
    expect(getDistanceM(homePosition, LANDMARKS.launch)).toBeCloseTo(
      expectedDistanceM,
      0,
    );
  });
});

describe('Return from the card of Home', () => {
  const boatPosition = getLakePosition(0, 30);

  beforeEach(async () => {
    await openWithBoat([boatPosition]);
    await activateMarker(/^Reed bed/);
    await press('Send boat');
    await screen.findByLabelText(/^Time/);
    await press('Send');
    await advanceTime(45_000);
    await activateMarker('Home');
    await press('Zoom in');
    await press('Zoom in');
    await press('Return to Home');
    await advanceTime(1000);
    await finishCameraMove();
  });

  test('closes the card', () => {
    expect(screen.getByRole('button', {name: 'Stop'})).toBeTruthy();
    expect(screen.queryByRole('button', {name: 'Return to Home'})).toBeNull();
  });

  test('fits the whole trip', () => {
    expect([boatPosition, LANDMARKS.launch].map(isInView)).toEqual([
      true,
      true,
    ]);
  });

  test('keeps a pin at its end below two rows of chips', async () => {
    const [headerHeight, pinHeight] = [120, 28];
    await runInApp(() =>
      fireEvent(screen.getByTestId('mapHeader'), 'layout', {
        nativeEvent: {layout: {height: headerHeight}},
      }),
    );
    await finishCameraMove();

    const {y} = toScreenOffset(getCamera(), boatPosition);
    expect(MAP_SIZE.height / 2 + y - pinHeight).toBeGreaterThan(headerHeight);
  });
});

describe('waters', () => {
  test('naming the water draws the scans already recorded on it', async () => {
    const app = await renderApp();
    await runInApp(() => createSurveyScan(app));
    await connectDevice(app, 'fullBoat');
    await openMap();

    await press('Name this water');
    await fillField('Name', 'Mill Pond');
    await press('Save');
    await advanceTime(2000);

    expect(
      screen.getByRole('button', {name: /^Water: Mill Pond/}),
    ).toBeTruthy();
    expect(listDrawnElements('skPicture')).not.toEqual([]);
  });

  test('choosing another water moves the map there', async () => {
    const {services} = await openSurveyedLake();
    const position = {lat: 48, lon: 11};
    await runInApp(() => services.records.waters.create('Far Lake', position));
    await press('Zoom in');

    await press(/^Water: Mill Pond/);
    await press('Far Lake', 'radio');
    await finishCameraMove();

    expect(isInView(position)).toBe(true);
    expect(listDrawnElements('skPicture')).toEqual([]);
  });

  test('a scan opened from Records shows its track', async () => {
    await createSurveyedWater(await renderApp());
    await openTab('Records');
    await press(/^Scans/, 'radio');
    await press(/Spring survey/);

    await press(/^Show on/);
    await layOutMaps();

    expect(
      screen.getByRole('button', {name: 'Hide the track of Spring survey'}),
    ).toBeTruthy();
  });
});

test('the arrow buttons move the map', async () => {
  await openSurveyedLake();
  await press('Map layers');
  await press('Arrow buttons', 'switch');
  await press('Close');
  const {lat} = getCamera();

  await press('Move north');
  await finishCameraMove();

  expect(getCamera().lat).toBeGreaterThan(lat);
});
