import {
  BlurStyle,
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import {PixelRatio} from 'react-native';

import type {MapIcon} from '../../../adapters/map';
import type {MapColors} from '../../../stylesheets/mapColors';
import {MARKER_SHAPES, type MarkerKind, type MarkerShape} from './markerShapes';

const OUTLINE_WIDTH_DP = 2;
const SHADOW_SIGMA_DP = 1.2;

// A few small images per theme, kept while the app runs.
const iconsByTheme = new Map<MapColors, Partial<Record<MarkerKind, MapIcon>>>();
const imagesByIcon = new Map<MapIcon, SkImage>();

function drawSvgPath(
  canvas: SkCanvas,
  svgPath: string,
  color: string,
  configurePaint?: (paint: SkPaint) => void,
): void {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (path === null) {
    throw new Error(`Invalid marker path: ${svgPath}`);
  }
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  configurePaint?.(paint);
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

function configureOutline(paint: SkPaint): void {
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(2 * OUTLINE_WIDTH_DP);
  paint.setStrokeJoin(StrokeJoin.Round);
}

function drawMarker(
  canvas: SkCanvas,
  {body, glyph, halo}: MarkerShape,
  colors: MapColors,
): void {
  if (halo) {
    drawSvgPath(canvas, halo.path, colors[halo.color]);
  }
  const blur = Skia.MaskFilter.MakeBlur(
    BlurStyle.Normal,
    SHADOW_SIGMA_DP,
    true,
  );
  drawSvgPath(canvas, body.path, colors.shadow, paint => {
    configureOutline(paint);
    paint.setMaskFilter(blur);
  });
  blur.dispose();
  drawSvgPath(canvas, body.path, colors.outline, configureOutline);
  drawSvgPath(canvas, body.path, colors[body.color]);
  if (glyph) {
    drawSvgPath(canvas, glyph.path, colors[glyph.color]);
  }
}

function createIcon(shape: MarkerShape, colors: MapColors): MapIcon {
  const {sizeDp, upwardOffsetDp} = shape;
  const sizePx = PixelRatio.getPixelSizeForLayoutSize(sizeDp);
  const surface = Skia.Surface.Make(sizePx, sizePx);
  if (surface === null) {
    throw new Error(`Skia could not allocate a surface of ${sizePx} px`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(sizePx / sizeDp, sizePx / sizeDp);
  canvas.translate(sizeDp / 2, sizeDp / 2 + upwardOffsetDp);
  drawMarker(canvas, shape, colors);
  const image = surface.makeImageSnapshot();
  surface.dispose();

  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  const anchor = {x: 0.5, y: 0.5 + upwardOffsetDp / sizeDp};
  const icon = {uri, sizePx, sizeDp, anchor};
  imagesByIcon.set(icon, image);
  return icon;
}

export function getMarkerIcon(kind: MarkerKind, colors: MapColors): MapIcon {
  const icons = iconsByTheme.get(colors) ?? {};
  iconsByTheme.set(colors, icons);
  return (icons[kind] ??= createIcon(MARKER_SHAPES[kind], colors));
}

export function getIconImage(icon: MapIcon): SkImage | null {
  return imagesByIcon.get(icon) ?? null;
}
