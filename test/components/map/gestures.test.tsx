import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {LAKE_PROJECTION} from '../../../dev/simulators/lake/lake';
import {toScreenOffset} from '../../../models/mapCamera';
import {connectDevice} from '../../support/connectDevice';
import {press, renderApp} from '../../support/renderApp';
import {
  createSurveyedWater,
  doubleTapMap,
  finishCameraMove,
  getCamera,
  openMap,
} from './mapDriver';

test('a drag moves the map with the finger', async () => {
  await createSurveyedWater(await renderApp());
  await openMap();
  const startCamera = getCamera();

  getByGestureTestId('map-pan').handlers.onChange({changeX: 40, changeY: -25});

  expect(toScreenOffset(getCamera(), startCamera)).toEqual({
    x: expect.closeTo(40),
    y: expect.closeTo(-25),
  });
});

test('a double tap zooms in one step about the tapped position', async () => {
  await createSurveyedWater(await renderApp());
  await openMap();
  const startCamera = getCamera();
  const position = LAKE_PROJECTION.unproject({x: -30, y: -40});
  const {x, y} = toScreenOffset(startCamera, position);

  await doubleTapMap(position);
  await finishCameraMove();

  expect(getCamera().zoom).toBeCloseTo(startCamera.zoom + 1);
  expect(toScreenOffset(getCamera(), position)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('a tap that marks a waypoint does not wait for a double tap', async () => {
  await connectDevice(await renderApp(), 'fullBoat');
  await openMap();

  await press('Route');

  expect(getByGestureTestId('map-tap').config.requireToFail).toEqual([]);
});
