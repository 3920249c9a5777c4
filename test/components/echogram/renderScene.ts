import './allowSkiaGradients';

import {AlphaType, ClipOp, ColorType, Skia} from '@shopify/react-native-skia';

import {EchogramRenderer} from '../../../components/echogram/drawing/EchogramRenderer';
import {getEchogramLayout} from '../../../components/echogram/echogramLayout';
import {PALETTES} from '../../../stylesheets/palettes';

const TILE_SIZE = 10;

/** Maps echo level to grey unchanged, so that a test can read levels from pixels. */
const LINEAR_PALETTE = {
  ...PALETTES.classic,
  ramp: [
    [0, '#000000'],
    [1, '#FFFFFF'],
  ],
  hardnessRamp: ['#000000', '#00FF00'],
  background: '#0000FF',
  marker: '#FF0000',
  markerOutline: '#FF0000',
  weed: {fill: '#00FF00', edge: '#00FF00'},
};

export function createScene(
  pings,
  {width = 320, height = 200, hasEcho = true, ...overrides} = {},
) {
  return {
    layout: getEchogramLayout(width, height, hasEcho),
    palette: LINEAR_PALETTE,
    gain: 0.5,
    noiseFilter: 0,
    transducerOffsetM: 0,
    showsFish: true,
    showsWeed: true,
    labels: null,
    isBottomLocked: false,
    pings: {get: index => pings[index]},
    scrollIndex: pings.length,
    cursorIndex: null,
    depthWindow: {topM: 0, bottomM: 10},
    ...overrides,
  };
}

/** `getPixel` returns red, green and blue. It draws only the tiles that it reads, because shaders are slow without a GPU. */
export function renderScene(scene, renderer = new EchogramRenderer()) {
  const {scrolling, fixed} = renderer.record(scene);
  const {width, height} = scene.layout;
  const canvas = Skia.Surface.Make(width, height).getCanvas();
  const tiles = new Map();

  function drawTile(left, top) {
    const size = {width: TILE_SIZE, height: TILE_SIZE};
    canvas.save();
    canvas.clipRect({x: left, y: top, ...size}, ClipOp.Intersect, false);
    canvas.drawPicture(scrolling);
    canvas.drawPicture(fixed);
    canvas.restore();
    return canvas.readPixels(left, top, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
  }

  function getPixel(x, y) {
    const [left, top] = [x, y].map(
      value => Math.floor(value / TILE_SIZE) * TILE_SIZE,
    );
    const tileKey = `${left},${top}`;
    if (!tiles.has(tileKey)) {
      tiles.set(tileKey, drawTile(left, top));
    }
    const offset = (Math.floor(y - top) * TILE_SIZE + Math.floor(x - left)) * 4;
    return [...tiles.get(tileKey).subarray(offset, offset + 3)];
  }

  return {getPixel};
}
