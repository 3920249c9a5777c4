import {Skia} from '@shopify/react-native-skia';

import {
  createNorthingConverter,
  toChartPoint,
} from '../../../components/map/offline/chartSpace';
import {DepthDrawing} from '../../../components/map/offline/DepthDrawing';
import {createProjection} from '../../../models/geometry';
import {createDepthLayer, createTile} from '../../fakes/createDepthLayer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createDrawing(layer) {
  const drawing = new DepthDrawing();
  await drawing.update(layer);
  return drawing;
}

/** Draws x from -50 to 50 and y from 0 to 50 m north, at a fractional offset as on screen. */
function readColors(drawing, points) {
  const surface = Skia.Surface.Make(100, 50);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.translate(50.4, 50);
  drawing.store
    .getState()
    .tiles.forEach(tile => canvas.drawPicture(tile.bandsPicture));
  const pixels = surface.makeImageSnapshot().readPixels();
  return points.map(([x, y]) => {
    const offset = 4 * ((50 - y) * 100 + x + 50);
    return [...pixels.slice(offset, offset + 3)];
  });
}

test('bands are painted in their colours, with no seam between tiles', async () => {
  const layer = createDepthLayer(
    [createTile(-1, 0, 2), createTile(0, 0, 2)],
    ['#ff0000', '#0000ff'],
  );

  const colors = readColors(await createDrawing(layer), [
    [-25, 25],
    [25, 25],
    [-1, 25],
    [0, 25],
    [1, 25],
  ]);

  const [red, blue] = [
    [255, 0, 0],
    [0, 0, 255],
  ];
  expect(colors).toEqual([blue, blue, red, red, red]);
});

test('only a changed tile is converted again', async () => {
  const unchanged = createTile(0, 0, 2);
  const drawing = await createDrawing(
    createDepthLayer([unchanged, createTile(1, 0, 2)]),
  );
  const before = drawing.store.getState().tiles;

  await drawing.update(createDepthLayer([unchanged, createTile(1, 0, 2)]));

  const after = drawing.store.getState().tiles;
  expect(after.map((tile, index) => tile === before[index])).toEqual([
    true,
    false,
  ]);
});

test('new colours reuse the paths', async () => {
  const tiles = [createTile(0, 0, 2)];
  const drawing = await createDrawing(createDepthLayer(tiles));
  const [{paths}] = drawing.store.getState().tiles;

  await drawing.update(createDepthLayer(tiles, ['#000000', '#00ff00']));

  expect(drawing.store.getState().tiles[0].paths === paths).toBe(true);
  expect(readColors(drawing, [[25, 25]])).toEqual([[0, 255, 0]]);
});

test('clearing the layer disposes its Skia objects', async () => {
  const drawing = await createDrawing(createDepthLayer([createTile(0, 0, 2)]));
  const [{paths, bandsPicture}] = drawing.store.getState().tiles;
  const resources = [
    bandsPicture,
    ...paths.bands,
    paths.majorContours,
    paths.minorContours,
  ];

  await drawing.update(null);
  jest.runAllTimers();

  expect(resources.every(resource => resource.ref.isDeleted())).toBe(true);
});

test('contours 10 km from the origin lie within 10 cm of the pins', () => {
  const origin = {lat: 60, lon: 13};
  const position = createProjection(origin).unproject({x: 10_000, y: 10_000});

  const {x, y} = toChartPoint(origin, position);

  expect(
    Math.hypot(x - 10_000, y - createNorthingConverter(origin)(10_000)),
  ).toBeLessThan(0.1);
});
