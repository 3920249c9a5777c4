/** @jest-environment node */
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {PixelRatio} from 'react-native';
import {setCenter, YamapInstance} from 'react-native-yamap-plus';

import {createYandexAdapter} from '../../../adapters/native/yandex/createYandexAdapter';

jest.mock('react-native-yamap-plus', () => {
  const {createElement, useImperativeHandle} = require('react');
  const setCenter = jest.fn();
  function Yamap({ref, ...props}) {
    useImperativeHandle(ref, () => ({setCenter}));
    return createElement('Yamap', props);
  }
  return {
    Yamap,
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
    YamapInstance: {init: jest.fn()},
    setCenter,
  };
});

const SETTINGS = {apiKey: 'key', hasSatellite: true};
const CAMERA = {lat: 52, lon: 5, zoom: 17};
const POINTS = [
  {lat: 52, lon: 5},
  {lat: 52.1, lon: 5},
  {lat: 52, lon: 5.1},
];
const ICON = {
  uri: 'data:image/png;base64,AA==',
  sizeDp: 20,
  sizePx: 20 * PixelRatio.get(),
  anchor: {x: 0.5, y: 1},
};

const createPin = (id, fields) => ({
  id,
  position: POINTS[0],
  icon: ICON,
  rotationDeg: 0,
  zIndex: 0,
  ...fields,
});
const createLines = (id, fields) => ({
  polygons: [],
  lines: [{id, points: POINTS, color: 'red', widthDp: 2, dashDp: 0, ...fields}],
});
const getProps = type =>
  screen.UNSAFE_queryAllByType(type).map(element => element.props);
const getMap = () => screen.UNSAFE_getByType('Yamap');

beforeEach(() => jest.clearAllMocks());

function renderMap(prepareRenderer) {
  const renderer = createYandexAdapter(SETTINGS).createRenderer();
  prepareRenderer?.(renderer);
  const props = {
    cameraRequest: {camera: CAMERA, isAnimated: false},
    isDark: false,
    isInteractive: true,
    insets: {top: 0, right: 12, bottom: 92, left: 0},
    onCameraChange: jest.fn(),
    onCameraIdle: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
  };
  render(<renderer.MapView {...props} />);
  const updateProps = changes =>
    screen.rerender(<renderer.MapView {...props} {...changes} />);
  return {renderer, props, updateProps};
}

describe('initialisation', () => {
  test('creating the adapter does not start MapKit', () => {
    createYandexAdapter(SETTINGS);
    expect(YamapInstance.init).not.toHaveBeenCalled();
  });

  test('the key is set once', async () => {
    YamapInstance.init.mockResolvedValue();
    const adapter = createYandexAdapter(SETTINGS);
    await adapter.initialize();
    await adapter.initialize();
    expect(YamapInstance.init.mock.calls).toEqual([['key']]);
  });

  test('a failure can be retried', async () => {
    YamapInstance.init
      .mockRejectedValueOnce(new Error('failed'))
      .mockResolvedValueOnce();
    const adapter = createYandexAdapter(SETTINGS);
    await expect(adapter.initialize()).rejects.toThrow('failed');
    await expect(adapter.initialize()).resolves.toBeUndefined();
  });
});

describe('camera', () => {
  test('the first request is sent only as the initial region', () => {
    const {updateProps} = renderMap();
    updateProps({isDark: true});
    expect(getMap().props.initialRegion).toEqual(CAMERA);
    expect(setCenter).not.toHaveBeenCalled();
  });

  test.each([
    [true, 0.3],
    [false, 0],
  ])(
    'a new request (isAnimated %s) moves the map with its zoom in %d s',
    (isAnimated, durationS) => {
      renderMap().updateProps({
        cameraRequest: {camera: {lat: 53, lon: 6, zoom: 15}, isAnimated},
      });
      expect(setCenter.mock.calls).toEqual([
        [{lat: 53, lon: 6}, 15, 0, 0, durationS],
      ]);
      expect(getMap().props.initialRegion).toEqual(CAMERA);
    },
  );

  test.each([
    ['GESTURES', true],
    ['APPLICATION', false],
  ])('a movement with reason %s has isGesture %s', (reason, isGesture) => {
    const {props} = renderMap();
    fireEvent(getMap(), 'cameraPositionChange', {
      nativeEvent: {point: POINTS[0], zoom: 17, tilt: 0, reason},
    });
    expect(props.onCameraChange).toHaveBeenCalledWith({
      camera: CAMERA,
      isGesture,
    });
  });

  test('the end of a movement is reported', () => {
    const {props} = renderMap();
    fireEvent(getMap(), 'cameraPositionChangeEnd', {
      nativeEvent: {point: POINTS[0], zoom: 17},
    });
    expect(props.onCameraIdle).toHaveBeenCalledWith(CAMERA);
  });
});

describe('view', () => {
  test.each([
    ['mapPress', 'onPress'],
    ['mapLongPress', 'onLongPress'],
  ])('%s gives %s the position alone', (event, callback) => {
    const {props} = renderMap();
    fireEvent(getMap(), event, {nativeEvent: {lat: 52, lon: 5, target: 42}});
    expect(props[callback]).toHaveBeenCalledWith({lat: 52, lon: 5});
  });

  test("no prop turns on MapKit's location layer", () => {
    renderMap();
    expect(
      Object.keys(getMap().props).filter(name => /user/i.test(name)),
    ).toEqual([]);
  });

  test('the satellite layer changes the map type', () => {
    const {renderer} = renderMap();
    act(() => renderer.setLayer('satellite'));
    expect(getMap().props.mapType).toBe('satellite');
  });

  test('the logo stays clear of the controls, in pixels', () => {
    renderMap();
    expect(getMap().props.logoPadding).toEqual({
      horizontal: 20 * PixelRatio.get(),
      vertical: 100 * PixelRatio.get(),
    });
  });
});

describe('overlays', () => {
  function setEveryLayer(renderer) {
    renderer.setBoat(createPin('boat', {rotationDeg: 270}));
    renderer.setShapes('trail', createLines('trail'));
    renderer.addPin(createPin('spot', {zIndex: 9}));
    renderer.setShapes('route', createLines('route'));
    renderer.setShapes('rangeRings', createLines('ring'));
    renderer.setTrack(createLines('track'));
    renderer.setShapes('depthMap', {
      ...createLines('contour'),
      polygons: [{id: 'band', points: POINTS, holes: [POINTS], color: 'blue'}],
    });
  }
  const getOverlays = () => screen.toJSON().children;

  test('content set before mounting is drawn as direct children of the map', () => {
    renderMap(setEveryLayer);
    expect(getOverlays().map(overlay => overlay.type)).toEqual([
      'Polygon',
      ...Array(5).fill('Polyline'),
      'Marker',
      'Marker',
    ]);
  });

  test('each layer lies above the one before', () => {
    renderMap(setEveryLayer);
    const zIndexes = getOverlays().map(overlay => overlay.props.zIndex);
    expect(
      zIndexes.filter((zIndex, index) => zIndex <= (zIndexes[index - 1] ?? 0)),
    ).toEqual([]);
  });

  test('every overlay passes taps on to the map', () => {
    renderMap(setEveryLayer);
    expect(getOverlays().map(overlay => overlay.props.handled)).toEqual(
      Array(8).fill(false),
    );
  });

  test('a band keeps its holes and colour', () => {
    renderMap(setEveryLayer);
    expect(getProps('Polygon')).toMatchObject([
      {points: POINTS, innerRings: [POINTS], fillColor: 'blue'},
    ]);
  });

  test('the boat is drawn at its size, anchor and heading', () => {
    renderMap(setEveryLayer);
    expect(getProps('Marker')[1]).toMatchObject({
      source: {uri: ICON.uri},
      scale: 1,
      anchor: ICON.anchor,
      rotated: true,
      heading: 270,
    });
  });

  test('a dashed line has equal dashes and gaps', () => {
    renderMap(renderer =>
      renderer.setShapes('route', createLines('route', {dashDp: 6})),
    );
    expect(getProps('Polyline')).toMatchObject([
      {dashLength: 6, gapLength: 6, strokeWidth: 2, strokeColor: 'red'},
    ]);
  });

  test('a line of one point is left out', () => {
    renderMap(renderer =>
      renderer.setTrack(createLines('track', {points: [POINTS[0]]})),
    );
    expect(getProps('Polyline')).toEqual([]);
  });

  test('a removed pin disappears', () => {
    const {renderer} = renderMap(({addPin}) => addPin(createPin('spot')));
    act(() => renderer.removePin('spot'));
    expect(getProps('Marker')).toEqual([]);
  });

  test('moving the boat does not send the depth map again', () => {
    const {renderer} = renderMap(setEveryLayer);
    const [polygonProps] = getProps('Polygon');
    act(() => {
      renderer.setBoat(createPin('boat', {position: POINTS[1]}));
      renderer.setShapes('trail', createLines('trail'));
    });
    expect(getProps('Polygon')[0]).toBe(polygonProps);
  });
});

describe('a rotated map', () => {
  const camera = {...CAMERA, azimuthDeg: 250};

  test("gets the request's azimuth", () => {
    renderMap().updateProps({cameraRequest: {camera, isAnimated: false}});
    expect(setCenter).toHaveBeenCalledWith(POINTS[0], 17, 250, 0, 0);
  });

  test('reports its azimuth', () => {
    const {props} = renderMap();
    fireEvent(getMap(), 'cameraPositionChangeEnd', {
      nativeEvent: {point: POINTS[0], zoom: 17, azimuth: 250},
    });
    expect(props.onCameraIdle).toHaveBeenCalledWith(camera);
  });

  test('turns only the pins that have a direction', () => {
    renderMap(renderer => {
      renderer.addPin(createPin('spot', {rotationDeg: null}));
      renderer.setBoat(createPin('boat', {rotationDeg: 0}));
    });
    expect(getProps('Marker').map(marker => marker.rotated)).toEqual([
      false,
      true,
    ]);
  });
});
