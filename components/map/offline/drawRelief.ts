import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkPath,
  type SkRect,
} from '@shopify/react-native-skia';

import type {ReliefColors} from '../../../models/depthLayer';
import {MAX_SHADE} from '../../../services/depthMap/shadeRelief';
import {TILE_NODE_COUNT} from '../../../services/depthMap/surface/grid';
import {SMOOTH_NODE_COUNT} from '../../../services/depthMap/surface/smoothField';

const PIXEL_BYTES = 4;

export interface TileRelief {
  shades: Int8Array;
  palette: Uint32Array;
}

/** A premultiplied RGBA pixel for each shade, from the darkest. */
export function createReliefPalette(colors: ReliefColors): Uint32Array {
  const shadow = Skia.Color(colors.shadow);
  const light = Skia.Color(colors.light);
  const bytes = new Uint8ClampedArray((2 * MAX_SHADE + 1) * PIXEL_BYTES);
  for (let shade = -MAX_SHADE; shade <= MAX_SHADE; shade++) {
    const [red, green, blue, maxAlpha] = shade < 0 ? shadow : light;
    const alpha = (255 * maxAlpha * Math.abs(shade)) / MAX_SHADE;
    bytes.set(
      [red * alpha, green * alpha, blue * alpha, alpha],
      (shade + MAX_SHADE) * PIXEL_BYTES,
    );
  }
  return new Uint32Array(bytes.buffer);
}

/** Shades `area`, the painted part of the tile that covers `bounds`. */
export function drawRelief(
  canvas: SkCanvas,
  area: SkPath,
  bounds: SkRect,
  {shades, palette}: TileRelief,
): void {
  const pixels = new Uint32Array(shades.length);
  for (let node = 0; node < shades.length; node++) {
    pixels[node] = palette[shades[node] + MAX_SHADE];
  }
  const data = Skia.Data.fromBytes(new Uint8Array(pixels.buffer));
  const image = Skia.Image.MakeImage(
    {
      width: SMOOTH_NODE_COUNT,
      height: SMOOTH_NODE_COUNT,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    },
    data,
    SMOOTH_NODE_COUNT * PIXEL_BYTES,
  );
  if (image === null) {
    throw new Error(`Skia rejected a relief image of ${shades.length} pixels`);
  }
  // The outer pixels' centres lie on the tile's border, where the neighbour has the same values.
  const matrix = Skia.Matrix()
    .translate(bounds.x, bounds.y + bounds.height)
    .scale(bounds.width / TILE_NODE_COUNT, -bounds.height / TILE_NODE_COUNT)
    .translate(-0.5, -0.5);
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    matrix,
  );
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setShader(shader);
  canvas.drawPath(area, paint);
  [paint, shader, image, data].forEach(resource => resource.dispose());
}
