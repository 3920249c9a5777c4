import type {SkCanvas, SkPathBuilder} from '@shopify/react-native-skia';

import type {FishTarget} from '../../../models/sonarFrame';
import type {DrawingScope} from './DrawingScope';
import {getDrawnRange, getSceneX, getSceneY, type EchogramScene} from './scene';

const FISH_LENGTHS = {1: 16, 2: 23, 3: 31};
/** A fish is reported by several pings in a row; a report this close to an earlier one gets no icon. */
const CLEARANCE = {width: 30, height: 24};
const LABEL_GAP = 4;

/** A fish facing right, centred on (x, y). */
function addFish(
  builder: SkPathBuilder,
  x: number,
  y: number,
  length: number,
): void {
  const toX = (fraction: number): number => x + fraction * length;
  const toY = (fraction: number): number => y + fraction * length;
  builder
    .moveTo(toX(0.5), y)
    .cubicTo(
      toX(0.32),
      toY(-0.3),
      toX(-0.05),
      toY(-0.3),
      toX(-0.28),
      toY(-0.05),
    )
    .lineTo(toX(-0.5), toY(-0.21))
    .quadTo(toX(-0.41), y, toX(-0.5), toY(0.21))
    .lineTo(toX(-0.28), toY(0.05))
    .cubicTo(toX(-0.05), toY(0.26), toX(0.32), toY(0.26), toX(0.5), y)
    .close();
}

/** Looks only at earlier pings, so an icon stays as the picture scrolls. */
function isRepeated(
  scene: EchogramScene,
  index: number,
  target: FishTarget,
): boolean {
  const y = getSceneY(scene, target.depthM);
  const isNear = (other: FishTarget): boolean =>
    Math.abs(getSceneY(scene, other.depthM) - y) < CLEARANCE.height;
  const pingCount = Math.ceil(CLEARANCE.width / scene.layout.columnWidth);
  for (let earlier = index - 1; earlier >= index - pingCount; earlier--) {
    if (scene.pings.get(earlier)?.fish.some(isNear)) {
      return true;
    }
  }
  return scene.pings.get(index)?.fish.find(isNear) !== target;
}

export function drawFish(
  canvas: SkCanvas,
  scene: EchogramScene,
  scope: DrawingScope,
): void {
  if (!scene.fishLabels) {
    return;
  }
  const {font, format} = scene.fishLabels;
  const {startIndex, endIndex} = getDrawnRange(scene);
  const paints = scope.createMarkerPaints(scene.palette);
  const eyePaint = scope.createPaint({color: scene.palette.markerOutline});
  for (let index = startIndex; index < endIndex; index++) {
    scene.pings.get(index)?.fish.forEach(target => {
      if (isRepeated(scene, index, target)) {
        return;
      }
      const x = getSceneX(scene, index + 0.5);
      const y = getSceneY(scene, target.depthM);
      const length = FISH_LENGTHS[target.size];
      const path = scope.createPath(builder => addFish(builder, x, y, length));
      paints.forEach(paint => canvas.drawPath(path, paint));
      canvas.drawCircle(
        x + 0.3 * length,
        y - 0.04 * length,
        0.045 * length,
        eyePaint,
      );
      if (font) {
        const label = format(target.depthM + scene.transducerOffsetM);
        const width = font
          .getGlyphWidths(font.getGlyphIDs(label))
          .reduce((sum, glyphWidth) => sum + glyphWidth, 0);
        const baseline = y - 0.25 * length - LABEL_GAP;
        paints.forEach(paint =>
          canvas.drawText(label, x - width / 2, baseline, paint, font),
        );
      }
    });
  }
}
