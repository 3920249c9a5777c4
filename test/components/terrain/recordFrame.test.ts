import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';

import {DrawingScope} from '../../../components/echogram/drawing/DrawingScope';
import {createDepthLayer} from '../../../components/map/content/useDepthOverlay';
import {createScene} from '../../../components/terrain/drawing/createScene';
import {recordFrame} from '../../../components/terrain/drawing/recordFrame';
import {getBandColor} from '../../../models/depthLayer';
import {Task} from '../../../services/common/Task';
import {projectPoint} from '../../../services/terrain/terrainCamera';
import {buildMesh} from '../../../services/terrain/terrainMesh';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import {addCleanup} from '../../support/cleanup';
import {createTerrain, TERRAIN_PROJECTION} from '../../support/createTerrain';

const FROM_SOUTH = {azimuthDeg: 0, tiltDeg: 70, exaggeration: 5};
const FROM_NORTH = {...FROM_SOUTH, azimuthDeg: 180};

function toBytes(color) {
  return Array.from(Skia.Color(color), channel => Math.round(255 * channel));
}

/** Draws the one pixel where the level bottom north of the bar would be. */
async function drawPixel(camera, {colors = MAP_COLORS.light, areas = []} = {}) {
  const {terrain, getView, getBottomPoint} = await createTerrain();
  const scope = new DrawingScope();
  addCleanup(() => scope.dispose());
  const {scale} = createDepthLayer(terrain.map, colors);
  const view = getView(camera);
  const picture = recordFrame({
    scene: createScene(scope, {terrain, scale, areas, colors}),
    view,
    mesh: await buildMesh(terrain, view, new Task()),
    labels: [],
    markers: [],
    layout: {labels: [], markers: []},
    font: null,
  });
  const point = getBottomPoint(60, 90);
  const {x, y} = projectPoint(view, point, point.depthM);
  const canvas = scope.add(Skia.Surface.Make(1, 1)).getCanvas();
  canvas.translate(-x, -y);
  canvas.drawPicture(scope.add(picture));
  const info = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  return {
    pixel: [...canvas.readPixels(0, 0, info)],
    bandColor: toBytes(getBandColor(scale, point.depthM)),
  };
}

test.each(Object.keys(MAP_COLORS))(
  "level bottom has the flat map's colour in the %s theme",
  async theme => {
    const {pixel, bandColor} = await drawPixel(FROM_NORTH, {
      colors: MAP_COLORS[theme],
    });

    expect(pixel).toEqual(bandColor);
  },
);

test('a bar covers the bottom behind it', async () => {
  const {pixel, bandColor} = await drawPixel(FROM_SOUTH);

  const [, green, , alpha] = pixel;
  expect(alpha).toBe(255);
  expect(green).toBeGreaterThan(2 * bandColor[1]);
});

test('the near bank covers the bottom behind it', async () => {
  const corners = [
    {x: -9, y: -9},
    {x: 129, y: -9},
    {x: 129, y: 129},
    {x: -9, y: 129},
  ].map(TERRAIN_PROJECTION.unproject);

  const {pixel} = await drawPixel(FROM_NORTH, {
    areas: [{kind: 'shoreline', corners}],
  });

  expect(pixel).toEqual(toBytes(MAP_COLORS.light.land));
});
