import {
  ClipOp,
  ImageFormat,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPath,
  TileMode,
} from '@shopify/react-native-skia';
import {cross, range} from 'd3-array';

const WIDTH = 800;
const HEIGHT = 600;
const JPEG_QUALITY = 80;

const BODY =
  'M110 312C130 255 210 186 340 182C450 180 540 245 618 272L618 330C540 350 460 412 330 414C220 414 140 366 114 336L126 323Z';
const FINS =
  'M606 274C650 250 680 212 716 204C716 250 696 280 684 300C698 322 716 352 712 396C676 388 648 350 606 328ZM296 188C312 150 330 130 346 124C372 164 470 176 548 222L540 244ZM330 408C340 440 368 460 396 462C396 436 386 414 376 404ZM486 376C504 408 530 424 552 422C552 396 544 370 534 356Z';
const PECTORAL_FIN =
  'M236 360C270 356 312 378 326 408C290 418 250 398 236 360Z';
const GILL = 'M206 236C246 280 246 340 204 384';
/** From the back to the belly. */
const SKIN_COLORS = [
  ['#3A2F17', '#B07F2C', '#F3DC9C'],
  ['#23292B', '#8C7448', '#EBD7B0'],
  ['#27321A', '#7D8030', '#E3CF72'],
];

/** A JPEG file of a fish on an unhooking mat, which differs with `variantIndex`. */
export function drawFishPhoto(variantIndex: number): Uint8Array {
  const surface = Skia.Surface.Make(WIDTH, HEIGHT)!;
  const canvas = surface.getCanvas();
  canvas.drawPaint(createGradient(['#6C8F43', '#3D5F2A'], 0, HEIGHT));
  const bladePaint = createStroke('#1F3A1440', 3);
  for (const index of range(900)) {
    const x = (index * 137.5) % WIDTH;
    const y = (index * index * 0.61) % (HEIGHT + 30);
    canvas.drawLine(x, y, x + 12 * Math.sin(index), y - 30, bladePaint);
  }
  canvas.rotate(7 * Math.sin(2 * variantIndex - 1), WIDTH / 2, HEIGHT / 2);
  const mat = Skia.RRectXY(Skia.XYWHRect(50, 90, 700, 420), 70, 70);
  canvas.drawRRect(mat, createGradient(['#2C3A33', '#18221E'], 90, 510));
  canvas.drawRRect(mat, createStroke('#44564A', 26));
  drawFish(canvas, SKIN_COLORS[variantIndex % SKIN_COLORS.length]);
  return surface
    .makeImageSnapshot()
    .encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
}

function drawFish(canvas: SkCanvas, skinColors: string[]): void {
  const finPaint = createGradient(['#5B4A2E', '#B5602F'], 150, 440);
  canvas.drawPath(parsePath(FINS), finPaint);
  canvas.drawPath(parsePath(BODY), createGradient(skinColors, 180, 410));
  canvas.save();
  canvas.clipPath(parsePath(BODY), ClipOp.Intersect, true);
  const scalePaint = createStroke('#20140550', 2);
  for (const [column, row] of cross(range(22), range(10))) {
    const y = 170 + 26 * row + 13 * (column % 2);
    const oval = Skia.XYWHRect(232 + 17 * column, y, 26, 26);
    canvas.drawArc(oval, -80, 160, false, scalePaint);
  }
  canvas.restore();
  canvas.drawPath(parsePath(PECTORAL_FIN), finPaint);
  canvas.drawPath(parsePath(GILL), createStroke('#20140590', 4));
  canvas.drawCircle(164, 292, 9, createStroke('#EED9A0', 8));
  canvas.drawCircle(164, 292, 4, createStroke('#100C06', 8));
}

function parsePath(svgPath: string): SkPath {
  return Skia.Path.MakeFromSVGString(svgPath)!;
}

function createGradient(
  colors: string[],
  top: number,
  bottom: number,
): SkPaint {
  const paint = Skia.Paint();
  paint.setShader(
    Skia.Shader.MakeLinearGradient(
      {x: 0, y: top},
      {x: 0, y: bottom},
      colors.map(color => Skia.Color(color)),
      null,
      TileMode.Clamp,
    ),
  );
  return paint;
}

function createStroke(color: string, width: number): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  return paint;
}
