import type {SkCanvas} from '@shopify/react-native-skia';

import type {DrawingScope} from './DrawingScope';
import {
  getBottomY,
  getFocusIndex,
  getSceneX,
  type EchogramScene,
} from './scene';

const POINTER_SIZE = 7;
const CURSOR_WIDTH = 1.5;
const CURSOR_RING_RADIUS = 6;

/** The bottom pointer on the axis, and the cursor of a paused or recorded picture. */
export function drawMarkers(
  canvas: SkCanvas,
  scene: EchogramScene,
  scope: DrawingScope,
): void {
  const {layout, palette, cursorIndex} = scene;
  const y = getBottomY(scene, getFocusIndex(scene));

  if (cursorIndex !== null) {
    const x = getSceneX(scene, cursorIndex + 0.5);
    const cursor = scope.createPath(builder => {
      builder.moveTo(x, 0);
      if (y !== null) {
        builder
          .lineTo(x, y - CURSOR_RING_RADIUS)
          .addCircle(x, y, CURSOR_RING_RADIUS)
          .moveTo(x, y + CURSOR_RING_RADIUS);
      }
      builder.lineTo(x, layout.height);
    });
    canvas.drawPath(
      cursor,
      scope.createPaint({
        color: palette.markerOutline,
        opacity: 0.6,
        strokeWidth: CURSOR_WIDTH + 2,
      }),
    );
    canvas.drawPath(
      cursor,
      scope.createPaint({color: palette.marker, strokeWidth: CURSOR_WIDTH}),
    );
  }

  if (y !== null) {
    const x = layout.plotWidth;
    const pointer = scope.createPath(builder =>
      builder
        .moveTo(x - 1.5 * POINTER_SIZE, y)
        .lineTo(x, y - POINTER_SIZE)
        .lineTo(x, y + POINTER_SIZE)
        .close(),
    );
    scope
      .createMarkerPaints(palette)
      .forEach(paint => canvas.drawPath(pointer, paint));
  }
}
