import {range} from 'd3-array';

import {CancelledError} from '../../../models/cancellation';
import {createProjection, getBounds} from '../../../models/geometry';
import {Task} from '../../../services/common/Task';
import {
  filterVisibleShapes,
  MAX_DEPTH_OBJECT_COUNT,
  simplifyDepthLayer,
} from '../../../services/map/simplifyShapes';
import {
  createDepthLayer,
  createTile,
  LAYER_ORIGIN,
} from '../../fakes/createDepthLayer';

const {unproject} = createProjection(LAYER_ORIGIN);
const COLORS = range(20).map(index => `color${index}`);

function createArea(sizeM) {
  const bounds = getBounds([
    unproject({x: 1, y: 1}),
    unproject({x: sizeM, y: sizeM}),
  ]);
  return {bounds, metresPerDp: 1};
}

function createLake(sideCount, highlight = null) {
  const tiles = range(sideCount ** 2).map(index =>
    createTile(index % sideCount, Math.floor(index / sideCount), COLORS.length),
  );
  return createDepthLayer(tiles, COLORS, highlight);
}

function simplifyLayer(layer, area) {
  return simplifyDepthLayer(layer, area, new Task());
}

function listTileKeys(polygons) {
  return [...new Set(polygons.map(({id}) => id.split('/')[0]))];
}

test('a close view has every band and contour of the visible tile only', async () => {
  const {polygons, lines} = await simplifyLayer(createLake(10), createArea(40));

  expect(listTileKeys(polygons)).toEqual(['0,0']);
  expect(polygons.map(polygon => polygon.color)).toEqual(COLORS);
  expect(lines).toHaveLength(COLORS.length);
});

test('the shapes of a tile keep their z-index when other tiles appear', async () => {
  const listZIndexes = async tiles => {
    const layer = createDepthLayer(tiles, COLORS);
    const {polygons, lines} = await simplifyLayer(layer, createArea(1000));
    return [...polygons, ...lines]
      .filter(({id}) => id.startsWith('1,1/'))
      .map(({zIndex}) => zIndex);
  };
  const tile = createTile(1, 1, COLORS.length);

  const zIndexes = await listZIndexes([createTile(0, 0, COLORS.length), tile]);

  expect(zIndexes.slice(0, COLORS.length)).toEqual(range(COLORS.length));
  expect(zIndexes).toEqual(await listZIndexes([tile]));
});

test('minor contours are dropped before any band', async () => {
  const {polygons, lines} = await simplifyLayer(
    createLake(4),
    createArea(1000),
  );

  expect(polygons).toHaveLength(16 * COLORS.length);
  expect(new Set(lines.map(line => line.color))).toEqual(new Set(['major']));
});

test('a whole lake merges bands to fit the cap with every tile', async () => {
  const {polygons, lines} = await simplifyLayer(
    createLake(10),
    createArea(1000),
  );

  expect(polygons.length + lines.length).toBeLessThanOrEqual(
    MAX_DEPTH_OBJECT_COUNT,
  );
  expect(listTileKeys(polygons)).toHaveLength(100);
});

test('merging keeps both edges of a highlighted band', async () => {
  const lake = createLake(10, {fromIndex: 7, toIndex: 7});

  const {polygons} = await simplifyLayer(lake, createArea(1000));

  expect(polygons.map(polygon => polygon.color)).toEqual(
    expect.arrayContaining(['color7', 'color8']),
  );
});

test('detail under a dp is removed, except on the tile border', async () => {
  const tile = createTile(0, 0, 1);
  const jaggedEdge = range(1, 50).flatMap(x => [50 - x, 30 + (x % 2) * 0.2]);
  tile.bands[0].polygons = [
    [[0, 0, 25, 0, 50, 0, 50, 30, ...jaggedEdge, 0, 30]],
  ];

  const {polygons} = await simplifyLayer(
    createDepthLayer([tile]),
    createArea(40),
  );

  expect(polygons[0].points).toHaveLength(5);
});

test('a cancelled task stops the simplification', async () => {
  const task = new Task();
  const result = simplifyDepthLayer(createLake(4), createArea(1000), task);

  task.cancel();

  await expect(result).rejects.toThrow(CancelledError);
});

test('only a line that crosses the view is kept', () => {
  const createLine = (id, y) => ({
    id,
    points: [unproject({x: -100, y}), unproject({x: 100, y})],
  });
  const shapes = {
    polygons: [],
    lines: [createLine('inside', 20), createLine('outside', 90)],
  };

  const {lines} = filterVisibleShapes(shapes, createArea(40).bounds);

  expect(lines.map(line => line.id)).toEqual(['inside']);
});

test('an interpolated area covers the bands of its tile, also when bands are merged', async () => {
  const layer = createLake(8);
  layer.tiles[0].interpolatedAreas = [[[5, 5, 45, 5, 45, 45, 5, 45]]];
  const {polygons} = await simplifyLayer(layer, createArea(400));
  expect(
    polygons.filter(({color}) => color === layer.interpolatedColor),
  ).toMatchObject([{zIndex: COLORS.length}]);
  expect(polygons.length).toBeLessThanOrEqual(MAX_DEPTH_OBJECT_COUNT);
});
