import {screen} from '@testing-library/react-native';

import {
  getMarkerIcon,
  getIconImage,
} from '../../../components/map/content/markerIcons';
import {INITIALIZATION_TIMEOUT_MS} from '../../../services/map/OnlineMapService';
import {BOTTOM_TYPES} from '../../../models/spot';
import {MAX_DEPTH_OBJECT_COUNT} from '../../../services/map/simplifyShapes';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import {createFakeOnlineMap} from '../../fakes/createFakeOnlineMap';
import {connectDevice} from '../../support/connectDevice';
import {createSpot, getLakePosition} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {RELOCATION_MS} from '../../support/fixDurations';
import {press, renderApp, runInApp} from '../../support/renderApp';
import {
  createSurveyedWater,
  getCamera,
  listDrawnElements,
  openMap,
} from './mapDriver';

/** Opens the map with a spot, the boat and a scan's track. */
async function openLake(
  onlineMap,
  {consent = 'allowed', isOffline = false} = {},
) {
  const app = await renderApp({adapters: {onlineMap}});
  const {water} = await createSurveyedWater(app);
  const spot = await runInApp(async () => {
    app.simulation.setFailure('offline', isOffline);
    await app.services.settings.update({onlineMap: consent});
    return createSpot(app.services.records, {waterId: water.id});
  });
  await connectDevice(app, 'fullBoat');
  await openMap();
  await press('Map layers');
  await press('Spring survey', 'radio');
  await press('Close');
  return {...app, spot};
}

function expectGridWithContent() {
  const images = listDrawnElements('skImage').map(({image}) => image);
  const pathColors = listDrawnElements('skPath').map(({color}) => color);
  const isDrawn = kind =>
    images.includes(getIconImage(getMarkerIcon(kind, MAP_COLORS.light)));
  expect(screen.queryByTestId('online-map')).toBeNull();
  expect(isDrawn('spot')).toBe(true);
  expect(isDrawn('boat')).toBe(true);
  expect(pathColors).toContain(MAP_COLORS.light.trackCasing);
}

function getOnlineViewProps() {
  return screen.getByTestId('online-map').props;
}

describe('the online map', () => {
  test('receives the pins, the track, the boat and the depth map', async () => {
    const onlineMap = createFakeOnlineMap();
    const {spot} = await openLake(onlineMap);

    const {pins, boat, shapeLayers} = onlineMap.getContent();
    const {track, depthMap, rangeRings} = shapeLayers;
    expect(screen.queryByTestId('offline-map')).toBeNull();
    expect(pins.map(pin => pin.id)).toEqual(
      expect.arrayContaining(['home', `spot/${spot.id}`]),
    );
    expect(new Set(track.lines.map(line => line.color)).size).toBeGreaterThan(
      3,
    );
    expect(boat.icon.uri).toMatch(/^data:image\/png;base64,iVBOR/);
    expect(rangeRings.lines).toHaveLength(4);
    expect(depthMap.polygons.length).toBeGreaterThan(0);
    expect(
      depthMap.polygons.length + depthMap.lines.length,
    ).toBeLessThanOrEqual(MAX_DEPTH_OBJECT_COUNT);
  });

  test('receives a different icon for each bottom type', async () => {
    const onlineMap = createFakeOnlineMap();
    const {services, spot} = await openLake(onlineMap);
    const iconUris = new Set();

    for (const bottomType of [null, ...BOTTOM_TYPES]) {
      await runInApp(() =>
        services.records.spots.update(spot.id, {bottomType}),
      );
      const {pins} = onlineMap.getContent();
      iconUris.add(pins.find(({id}) => id === `spot/${spot.id}`).icon.uri);
    }

    expect(iconUris.size).toBe(BOTTOM_TYPES.length + 1);
  });

  test('receives no depth band in a colour of the track', async () => {
    const onlineMap = createFakeOnlineMap();
    await openLake(onlineMap);
    await advanceTime(5000);

    const {track, depthMap} = onlineMap.getContent().shapeLayers;
    const bandColors = new Set(depthMap.polygons.map(({color}) => color));
    expect(bandColors.size).toBeGreaterThan(3);
    expect(track.lines.some(({color}) => bandColors.has(color))).toBe(false);
  });

  test('is not given an unchanged pin again', async () => {
    const onlineMap = createFakeOnlineMap();
    await openLake(onlineMap);

    await press('Zoom out');
    await advanceTime(3000);

    const homeCalls = onlineMap.calls.filter(
      ({name, parameters}) => name === 'addPin' && parameters[0].id === 'home',
    );
    expect(homeCalls).toHaveLength(1);
  });

  test('is not given an unchanged layer again', async () => {
    const onlineMap = createFakeOnlineMap();
    const {simulation} = await openLake(onlineMap);
    onlineMap.calls.length = 0;

    simulation.devices.fullBoat.setPosition(getLakePosition(5, 20));
    await advanceTime(RELOCATION_MS);

    const layerNames = onlineMap.calls
      .filter(({name}) => name === 'setShapes')
      .map(({parameters}) => parameters[0]);
    expect(new Set(layerNames)).toEqual(new Set(['trail']));
  });

  test('loses the track of a hidden scan', async () => {
    const onlineMap = createFakeOnlineMap();
    await openLake(onlineMap);

    await press(/^Hide/);

    expect(onlineMap.calls).toContainEqual({
      name: 'setTrack',
      parameters: [{polygons: [], lines: []}],
    });
  });

  test('loses the pin of a deleted spot', async () => {
    const onlineMap = createFakeOnlineMap();
    const {services, spot} = await openLake(onlineMap);

    await runInApp(() => services.records.spots.remove(spot.id));

    expect(onlineMap.calls).toContainEqual({
      name: 'removePin',
      parameters: [`spot/${spot.id}`],
    });
  });

  test('opens the card of a tapped pin', async () => {
    const {spot} = await openLake(createFakeOnlineMap());

    await runInApp(() => getOnlineViewProps().onPress(spot));

    expect(screen.getByRole('header', {name: 'Reed bed'})).toBeTruthy();
  });

  test('switches to satellite with an approved key', async () => {
    const onlineMap = createFakeOnlineMap({hasSatellite: true});
    await openLake(onlineMap);

    await press('Map layers');
    await press('Satellite', 'radio');

    expect(onlineMap.calls).toContainEqual({
      name: 'setLayer',
      parameters: ['satellite'],
    });
  });

  test('disables satellite with a reason for any other key', async () => {
    await openLake(createFakeOnlineMap());

    await press('Map layers');

    expect(screen.getByRole('radio', {name: 'Satellite'})).toBeDisabled();
    expect(screen.getByText(/^Satellite pictures are not/)).toBeTruthy();
  });
});

describe('the grid is the fallback, with pins, track and boat', () => {
  test('without an API key', async () => {
    await openLake(null);

    expectGridWithContent();
  });

  test('when the phone is offline', async () => {
    const onlineMap = createFakeOnlineMap();
    await openLake(onlineMap, {isOffline: true});

    expectGridWithContent();
    expect(screen.getByText('No internet: showing the grid')).toBeTruthy();
    expect(onlineMap.calls).toEqual([]);
  });

  test('when the network is lost, at the same camera', async () => {
    const {simulation} = await openLake(createFakeOnlineMap());
    const camera = {...getLakePosition(5, 20), zoom: 17, azimuthDeg: 0};
    await runInApp(() => {
      getOnlineViewProps().onCameraChange({camera, isGesture: true});
      getOnlineViewProps().onCameraIdle(camera);
    });

    await runInApp(() => simulation.setFailure('offline', true));

    expectGridWithContent();
    expect(getCamera()).toEqual(camera);
  });

  test('when initialisation fails', async () => {
    const initialize = () => Promise.reject(new Error('MapKit failed'));
    await openLake(createFakeOnlineMap({initialize}));

    expectGridWithContent();
    expect(screen.getByText(/^Online map not loading/)).toBeTruthy();
  });

  test('when initialisation times out', async () => {
    const initialize = () => new Promise(() => {});
    await openLake(createFakeOnlineMap({initialize}));

    await advanceTime(INITIALIZATION_TIMEOUT_MS);

    expectGridWithContent();
    expect(screen.getByText(/^Online map not loading/)).toBeTruthy();
  });
});

describe('consent', () => {
  test('nothing is initialised before the user answers', async () => {
    const onlineMap = createFakeOnlineMap();
    await openLake(onlineMap, {consent: 'unasked'});

    expect(screen.getByText('Show the online map?')).toBeTruthy();
    expect(onlineMap.calls).toEqual([]);
  });

  test('a refusal prevents initialisation after a restart too', async () => {
    const onlineMap = createFakeOnlineMap();
    const app = await openLake(onlineMap, {consent: 'unasked'});

    await press('Keep the grid');
    await app.restart();
    await openMap();

    expect(screen.queryByText('Show the online map?')).toBeNull();
    expect(onlineMap.calls).toEqual([]);
  });

  test('agreeing shows the online map', async () => {
    await openLake(createFakeOnlineMap(), {consent: 'unasked'});

    await press('Show online map');

    expect(screen.getByTestId('online-map')).toBeTruthy();
  });

  test('a build without a key does not ask', async () => {
    await openLake(null, {consent: 'unasked'});

    expect(screen.queryByText('Show the online map?')).toBeNull();
  });
});
