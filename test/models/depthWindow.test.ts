import {getDepthY, panWindow, zoomWindow} from '../../models/depthWindow';

const WINDOW = {topM: 0, bottomM: 8};

test('zooming keeps the depth between the fingers where it is', () => {
  const zoomed = zoomWindow(WINDOW, 2, 0.75);
  expect(zoomed).toEqual({topM: 3, bottomM: 7});
  expect(getDepthY(zoomed, 6, 400)).toBe(300);
});

test('zooming out never shows anything above the surface', () => {
  expect(zoomWindow(WINDOW, 0.5, 0.5)).toEqual({topM: 0, bottomM: 16});
});

test.each([
  [1000, 0.5],
  [0.0001, 300],
])('zooming by %d stops at a span of %d m', (scale, expectedSpanM) => {
  const {topM, bottomM} = zoomWindow(WINDOW, scale, 0.5);
  expect(bottomM - topM).toBeCloseTo(expectedSpanM);
});

test('panning keeps the span', () => {
  expect(panWindow(WINDOW, 0.25)).toEqual({topM: 2, bottomM: 10});
});

test('panning stops at the surface', () => {
  expect(panWindow({topM: 1, bottomM: 5}, -1)).toEqual({topM: 0, bottomM: 4});
});
