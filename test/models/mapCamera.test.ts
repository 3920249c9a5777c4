import {createProjection, getBounds, getDistanceM} from '../../models/geometry';
import {
  DEFAULT_ZOOM,
  fitCamera,
  fromScreenOffset,
  getMetresPerDp,
  MAX_ZOOM,
  toScreenOffset,
  zoomCamera,
} from '../../models/mapCamera';
import {getScaleDistanceM, listRingRadiiM} from '../../models/mapScale';

const camera = {lat: 52, lon: 13, zoom: 17};
const size = {width: 400, height: 800};
const insets = {top: 0, right: 0, bottom: 300, left: 100};
const {unproject} = createProjection(camera);

test('north is up and east is right, at the stated scale', () => {
  const metresPerDp = getMetresPerDp(camera);

  expect(toScreenOffset(camera, unproject({x: 30, y: 40}))).toEqual({
    x: expect.closeTo(30 / metresPerDp),
    y: expect.closeTo(-40 / metresPerDp),
  });
});

test('zooming keeps the focal position, also at the limit', () => {
  const focalOffset = {x: 120, y: -200};

  const zoomed = zoomCamera(camera, 10, focalOffset);

  expect(zoomed.zoom).toBe(MAX_ZOOM);
  expect(
    getDistanceM(
      fromScreenOffset(zoomed, focalOffset),
      fromScreenOffset(camera, focalOffset),
    ),
  ).toBeLessThan(0.001);
});

test('fitted bounds fill the area that the insets leave', () => {
  const corners = [unproject({x: -300, y: 100}), unproject({x: 300, y: -100})];

  const fitted = fitCamera(getBounds(corners), size, insets);

  expect(corners.map(corner => toScreenOffset(fitted, corner))).toEqual([
    {x: expect.closeTo(-100), y: expect.closeTo(-200)},
    {x: expect.closeTo(200), y: expect.closeTo(-100)},
  ]);
});

test.each([0, 0.5])(
  'bounds %d m wide are fitted at the default zoom',
  widthM => {
    const bounds = getBounds([camera, unproject({x: widthM, y: 0})]);

    expect(fitCamera(bounds, size, insets).zoom).toBe(DEFAULT_ZOOM);
  },
);

test.each([
  [21, 2, [10, 20, 30, 40]],
  [17, 50, [50, 100, 150, 200]],
  [13, 1000, []],
])(
  'zoom %d has a scale of %d m and rings at %j m',
  (zoom, distanceM, radiiM) => {
    expect(getScaleDistanceM({...camera, zoom}, 'm')).toBe(distanceM);
    expect(listRingRadiiM({...camera, zoom}, 'm')).toEqual(radiiM);
  },
);

test('the scale bar is a round number of yards', () => {
  expect(getScaleDistanceM({...camera, zoom: 18}, 'yd')).toBeCloseTo(18.288);
});
