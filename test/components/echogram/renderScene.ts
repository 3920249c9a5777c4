import './allowSkiaGradients';

import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';

import {EchogramRenderer} from '../../../components/echogram/drawing/EchogramRenderer';
import {getEchogramLayout} from '../../../components/echogram/echogramLayout';
import {PALETTES} from '../../../stylesheets/palettes';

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
    fishLabels: null,
    pings: {get: index => pings[index]},
    scrollIndex: pings.length,
    cursorIndex: null,
    depthWindow: {topM: 0, bottomM: 10},
    ...overrides,
  };
}

/** Draws both layers on a Skia surface. `getPixel` returns red, green and blue. */
export function renderScene(scene, renderer = new EchogramRenderer()) {
  const {width, height} = scene.layout;
  const surface = Skia.Surface.Make(width, height);
  const {scrolling, fixed} = renderer.record(scene);
  surface.getCanvas().drawPicture(scrolling);
  surface.getCanvas().drawPicture(fixed);
  const image = surface.makeImageSnapshot();
  const bytes = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  const getPixel = (x, y) => {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...bytes.subarray(offset, offset + 3)];
  };
  return {image, getPixel};
}
