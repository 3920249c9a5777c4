import type {
  SkCanvas,
  SkFont,
  SkPaint,
  SkPoint,
} from '@shopify/react-native-skia';
import {sum} from 'd3-array';

/** Draws `text` once with each paint, centred on the point of its `baseline`. */
export function drawLabel(
  canvas: SkCanvas,
  text: string,
  baseline: SkPoint,
  font: SkFont,
  paints: SkPaint[],
): void {
  const left =
    baseline.x - sum(font.getGlyphWidths(font.getGlyphIDs(text))) / 2;
  paints.forEach(paint => canvas.drawText(text, left, baseline.y, paint, font));
}
