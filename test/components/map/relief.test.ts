import {Skia} from '@shopify/react-native-skia';
import {extent, max, range} from 'd3-array';

import {createDepthLayer} from '../../../components/map/content/useDepthOverlay';
import {toChartPoint} from '../../../components/map/offline/chartSpace';
import {DepthDrawing} from '../../../components/map/offline/DepthDrawing';
import {shadeRelief} from '../../../services/depthMap/shadeRelief';
import {SMOOTH_NODE_COUNT} from '../../../services/depthMap/surface/smoothField';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import {
  buildSurveyMap,
  createSurvey,
  toLakePosition,
} from '../../services/depthMap/surveys';

const SIZE_M = 200;
const PIXELS_PER_M = 2;
const SIZE_PX = SIZE_M * PIXELS_PER_M;
/** Clear of the survey's edge, and across a tile border in either direction. */
const OFFSETS_M = range(25, 175, 1 / PIXELS_PER_M);

function buildMap(getDepthM) {
  return buildSurveyMap([createSurvey(SIZE_M, 10, getDepthM)]).map;
}

/** Every band gets the ramp's middle colour, so that only the relief changes a pixel. */
function createOneColorLayer(map, theme = 'light') {
  const layer = createDepthLayer(map, MAP_COLORS[theme]);
  const {depthRamp} = MAP_COLORS[theme];
  const colors = layer.scale.colors.map(
    () => depthRamp[Math.floor(depthRamp.length / 2)],
  );
  return {...layer, scale: {...layer.scale, colors}};
}

/** The returned function reads the luma, from 0 to 255, at metres east and north of the survey's corner. */
async function drawLayer(layer) {
  const drawing = new DepthDrawing();
  await drawing.update(layer);
  const surface = Skia.Surface.Make(SIZE_PX, SIZE_PX);
  const canvas = surface.getCanvas();
  const corner = toChartPoint(layer.origin, toLakePosition(0, SIZE_M));
  canvas.scale(PIXELS_PER_M, PIXELS_PER_M);
  canvas.translate(0.2 - corner.x, 0.2 - corner.y);
  drawing.store
    .getState()
    .tiles.forEach(tile => canvas.drawPicture(tile.bandsPicture));
  const pixels = surface.makeImageSnapshot().readPixels();
  return (x, y) => {
    const offset = 4 * PIXELS_PER_M * ((SIZE_M - y) * SIZE_PX + x);
    const [red, green, blue] = pixels.slice(offset, offset + 3);
    return 0.299 * red + 0.587 * green + 0.114 * blue;
  };
}

function getContrast(lumas) {
  const [darkest, brightest] = extent(lumas);
  return (brightest - darkest) / brightest;
}

/** 20 cm high and 12 m wide, inside one band. */
function getBarDepthM(offsetM) {
  return (
    3.225 -
    (Math.abs(offsetM) < 6 ? 0.2 * Math.cos((Math.PI * offsetM) / 12) : 0)
  );
}

test.each(['light', 'dark', 'night'])(
  'a 20 cm bar stands out in the %s theme',
  async theme => {
    const map = buildMap(({y}) => getBarDepthM(y - 60));

    const getLuma = await drawLayer(createOneColorLayer(map, theme));

    expect(getContrast(OFFSETS_M.map(y => getLuma(55, y)))).toBeGreaterThan(
      0.2,
    );
  },
);

test('a bar that points at the light stands out', async () => {
  const map = buildMap(({x, y}) => getBarDepthM((x + y - SIZE_M) / Math.SQRT2));

  const getLuma = await drawLayer(createOneColorLayer(map));

  expect(getContrast(OFFSETS_M.map(y => getLuma(60, y)))).toBeGreaterThan(0.1);
});

test('a layer without relief colours is flat', async () => {
  const layer = createOneColorLayer(buildMap(({y}) => getBarDepthM(y - 60)));

  const getLuma = await drawLayer({...layer, reliefColors: undefined});

  expect(getContrast(OFFSETS_M.map(y => getLuma(55, y)))).toBe(0);
});

test.each([
  ['differ by 6 cm', (_, sign) => 3.1 + 0.03 * sign],
  ['lag by 1 m on a slope', (y, sign) => 2 + 0.06 * (y + sign)],
])('passes that %s leave no stripes', async (_, getDepthM) => {
  const map = buildMap(({x, y}) =>
    getDepthM(y, Math.round(x / 10) % 2 ? 1 : -1),
  );

  const getLuma = await drawLayer(createOneColorLayer(map));

  expect(getContrast(range(30, 170).map(x => getLuma(x, 60)))).toBeLessThan(
    0.02,
  );
});

test('a pass that reads 12 cm too shallow between two gaps leaves no ridge', async () => {
  const {map} = buildSurveyMap([
    createSurvey(SIZE_M, 33, ({x}) => (Math.abs(x - 99) < 1 ? 3.08 : 3.2)),
  ]);

  const getLuma = await drawLayer(createOneColorLayer(map));

  expect(getContrast(OFFSETS_M.map(x => getLuma(x, 60)))).toBeLessThan(0.06);
});

test('a slope has no seam between tiles', async () => {
  const map = buildMap(({x, y}) => 2 + 0.04 * x + 0.01 * y);

  const getLuma = await drawLayer(createOneColorLayer(map));

  expect(
    getContrast(OFFSETS_M.map(offsetM => getLuma(offsetM, offsetM))),
  ).toBeLessThan(0.02);
});

test('neighbouring tiles shade their border alike on an uneven bottom', () => {
  const {tiles} = buildMap(
    ({x, y}) => 5 + 0.3 * Math.sin(x / 7) * Math.sin(y / 6),
  );
  const tilesByKey = new Map(tiles.map(tile => [tile.key, tile]));
  const readColumn = (key, column) =>
    shadeRelief(tilesByKey.get(key), tilesByKey).filter(
      (_, node) => node % SMOOTH_NODE_COUNT === column,
    );

  const border = readColumn('1,0', 0);

  expect(readColumn('0,0', SMOOTH_NODE_COUNT - 1)).toEqual(border);
  expect(max(border)).toBeGreaterThan(20);
});

test('a tile is shaded again when its neighbour appears', async () => {
  const layer = createOneColorLayer(buildMap(({x}) => 5 + Math.sin(x / 9)));
  const firstTile = layer.tiles.find(({key}) => key === '0,0');
  const drawing = new DepthDrawing();
  const getShades = () =>
    drawing.store.getState().tiles.find(({key}) => key === '0,0').shades;
  await drawing.update({...layer, tiles: [firstTile]});
  const loneShades = getShades();

  await drawing.update(layer);

  expect(getShades()).not.toEqual(loneShades);
});
