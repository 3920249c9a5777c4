import {
  ClipOp,
  type SkCanvas,
  type SkPaint,
  type SkPathBuilder,
  type SkPoint,
} from '@shopify/react-native-skia';

import type {DrawingScope} from './DrawingScope';
import {
  getBottomY,
  getDrawnRange,
  getSceneX,
  type EchogramScene,
} from './scene';

const BOTTOM_LINE_WIDTH = 2.5;
/** Faint copies of the bottom line shade the ground below it. */
const SHADING_LINES = [
  {offset: 7, width: 12, opacity: 0.2},
  {offset: 22, width: 1, opacity: 0.22},
  {offset: 40, width: 1, opacity: 0.14},
  {offset: 62, width: 1, opacity: 0.08},
];

/** One list of points for each stretch with a bottom lock, extended to the edges of its outer columns. */
function getBottomRuns(scene: EchogramScene): SkPoint[][] {
  const {startIndex, endIndex} = getDrawnRange(scene);
  const runs: SkPoint[][] = [];
  let run: SkPoint[] = [];
  // One ping past the edge lets the curve leave the view at its true slope.
  for (let index = startIndex; index <= endIndex + 1; index++) {
    const y = index <= endIndex ? getBottomY(scene, index) : null;
    if (y !== null) {
      if (run.length === 0) {
        run.push({x: getSceneX(scene, index), y});
      }
      run.push({x: getSceneX(scene, index + 0.5), y});
    } else if (run.length > 0) {
      runs.push([
        ...run,
        {x: getSceneX(scene, index), y: run[run.length - 1].y},
      ]);
      run = [];
    }
  }
  return runs;
}

/** The curve stays within the measured depths, so it invents no hole or bar. */
function addCurve(builder: SkPathBuilder, points: SkPoint[]): void {
  builder.moveTo(points[0].x, points[0].y);
  for (let index = 1; index < points.length - 1; index++) {
    const {x, y} = points[index];
    const next = points[index + 1];
    builder.quadTo(x, y, (x + next.x) / 2, (y + next.y) / 2);
  }
  const last = points[points.length - 1];
  builder.lineTo(last.x, last.y);
}

/** Draws water and ground from depths alone, for a sonar that sends no echo columns. */
export function drawBottomProfile(
  canvas: SkCanvas,
  scene: EchogramScene,
  scope: DrawingScope,
): void {
  const {height} = scene.layout;
  const {water, ground, bottomLine} = scene.palette.profile;
  const createFill = (colors: readonly string[]): SkPaint =>
    scope.createPaint({
      shader: scope.createGradient({x: 0, y: 0}, {x: 0, y: height}, colors),
    });
  canvas.drawPaint(createFill(water));

  const runs = getBottomRuns(scene);
  const line = scope.createPath(builder =>
    runs.forEach(run => addCurve(builder, run)),
  );
  const area = scope.createPath(builder => {
    for (const run of runs) {
      const floorY = Math.max(height, ...run.map(point => point.y));
      addCurve(builder, run);
      builder.lineTo(run[run.length - 1].x, floorY);
      builder.lineTo(run[0].x, floorY);
      builder.close();
    }
  });
  canvas.drawPath(area, createFill(ground));

  canvas.save();
  canvas.clipPath(area, ClipOp.Intersect, true);
  for (const {offset, width, opacity} of SHADING_LINES) {
    canvas.save();
    canvas.translate(0, offset);
    canvas.drawPath(
      line,
      scope.createPaint({color: bottomLine, opacity, strokeWidth: width}),
    );
    canvas.restore();
  }
  canvas.restore();
  canvas.drawPath(
    line,
    scope.createPaint({color: bottomLine, strokeWidth: BOTTOM_LINE_WIDTH}),
  );
}
