import {Skia, type SkCanvas} from '@shopify/react-native-skia';

import {getGapMs} from '../../../models/ping';
import type {DrawingScope} from './DrawingScope';
import {drawLabel} from './drawLabel';
import {getDrawnRange, getSceneX, type EchogramScene} from './scene';

const BAND_WIDTH = 6;
const LINE_WIDTH = 1.5;
const DASH_LENGTHS = [4, 6];
const LABEL_OFFSET = 9;
/** A gap this close to the one before it has no room for a label. */
const MIN_LABEL_SPACING = 26;

/** Cuts the picture where pings are missing, so that its two sides are not read as one bottom. */
export function drawGaps(
  canvas: SkCanvas,
  scene: EchogramScene,
  scope: DrawingScope,
): void {
  const {layout, palette, labels} = scene;
  const {startIndex, endIndex} = getDrawnRange(scene);
  let previousX = -Infinity;
  for (let index = startIndex; index < endIndex; index++) {
    const gapMs = getGapMs(scene.pings, index);
    if (gapMs === null) {
      continue;
    }
    const x = getSceneX(scene, index);
    const band = scope.createPaint({
      color: palette.markerOutline,
      strokeWidth: BAND_WIDTH,
    });
    const line = scope.createPaint({
      color: palette.marker,
      strokeWidth: LINE_WIDTH,
    });
    line.setPathEffect(scope.add(Skia.PathEffect.MakeDash(DASH_LENGTHS)));
    [band, line].forEach(paint =>
      canvas.drawLine(x, 0, x, layout.height, paint),
    );
    if (labels && x - previousX >= MIN_LABEL_SPACING) {
      const baseline = {x: x - LABEL_OFFSET, y: layout.height / 2};
      const paints = scope.createMarkerPaints(palette);
      canvas.save();
      canvas.rotate(-90, baseline.x, baseline.y);
      drawLabel(canvas, labels.formatGap(gapMs), baseline, labels.font, paints);
      canvas.restore();
    }
    previousX = x;
  }
}
