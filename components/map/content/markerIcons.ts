import {
  BlurStyle,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import {PixelRatio} from 'react-native';

import type {MapIcon} from '../../../adapters/map';
import type {BottomType} from '../../../models/spot';
import type {MapColors} from '../../../stylesheets/mapColors';
import {BOTTOM_SYMBOLS, SYMBOL_DISC_RADIUS} from './bottomSymbols';
import {MARKER_SHAPES, type MarkerKind, type MarkerShape} from './markerShapes';

const OUTLINE_WIDTH_DP = 2;
const SHADOW_SIGMA_DP = 1.2;

// A few small images per theme, kept while the app runs.
const iconsByTheme = new Map<MapColors, Record<string, MapIcon>>();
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

function drawBottomSymbol(
  canvas: SkCanvas,
  bottomType: BottomType,
  {centreY, radius}: NonNullable<MarkerShape['symbolDisc']>,
  color: string,
): void {
  const {path, strokeWidth} = BOTTOM_SYMBOLS[bottomType];
  const scale = radius / SYMBOL_DISC_RADIUS;
  canvas.save();
  canvas.translate(0, centreY);
  canvas.scale(scale, scale);
  drawSvgPath(canvas, path, color, paint => {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
  });
  canvas.restore();
}

function drawMarker(
  canvas: SkCanvas,
  {body, glyph, halo, symbolDisc}: MarkerShape,
  colors: MapColors,
  bottomType: BottomType | null,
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
  if (bottomType && symbolDisc) {
    drawBottomSymbol(canvas, bottomType, symbolDisc, colors.onMarker);
  } else if (glyph) {
    drawSvgPath(canvas, glyph.path, colors[glyph.color]);
  }
}

function createIcon(
  shape: MarkerShape,
  colors: MapColors,
  bottomType: BottomType | null,
): MapIcon {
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
  drawMarker(canvas, shape, colors, bottomType);
  const image = surface.makeImageSnapshot();
  surface.dispose();

  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  const anchor = {x: 0.5, y: 0.5 + upwardOffsetDp / sizeDp};
  const icon = {uri, sizePx, sizeDp, anchor};
  imagesByIcon.set(icon, image);
  return icon;
}

export function getMarkerIcon(
  kind: MarkerKind,
  colors: MapColors,
  bottomType: BottomType | null = null,
): MapIcon {
  const icons = iconsByTheme.get(colors) ?? {};
  iconsByTheme.set(colors, icons);
  return (icons[`${kind}/${bottomType}`] ??= createIcon(
    MARKER_SHAPES[kind],
    colors,
    bottomType,
  ));
}

export function getIconImage(icon: MapIcon): SkImage | null {
  return imagesByIcon.get(icon) ?? null;
}
