import {
  MAX_TILT_DEG,
  orbitCamera,
  panCamera,
  projectPoint,
  zoomCamera,
} from '../../../services/terrain/terrainCamera';
import {createTerrain} from '../../support/createTerrain';

async function createTurnedView() {
  const {getView, getBottomPoint} = await createTerrain();
  const point = getBottomPoint(40, 30);
  return {
    view: getView({azimuthDeg: 130}),
    getScreenPoint: camera =>
      projectPoint(getView(camera), point, point.depthM),
  };
}

test('a pan moves the picture with the fingers', async () => {
  const {view, getScreenPoint} = await createTurnedView();
  const {x, y} = getScreenPoint(view.camera);

  expect(getScreenPoint(panCamera(view, {x: 30, y: -20}))).toEqual({
    x: expect.closeTo(x + 30),
    y: expect.closeTo(y - 20),
  });
});

test('a pinch keeps the bottom between the fingers', async () => {
  const {view, getScreenPoint} = await createTurnedView();
  const {x, y} = getScreenPoint(view.camera);

  expect(getScreenPoint(zoomCamera(view, 1, {x, y}))).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('the camera cannot tilt below the surface', async () => {
  const {view} = await createTurnedView();

  expect(orbitCamera(view, 0, 500).tiltDeg).toBe(MAX_TILT_DEG);
});
