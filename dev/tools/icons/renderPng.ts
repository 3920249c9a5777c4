import type {Canvas, CanvasKit} from 'canvaskit-wasm';

import type {Layer, Shape} from './artwork';

export interface Picture {
  layers: Layer[];
  /** The side of the visible square, in the layers' units. */
  visibleSize: number;
  sizePx: number;
  /** Writes no alpha channel, which the App Store rejects in an icon. */
  isOpaque: boolean;
}

function drawShape(canvasKit: CanvasKit, canvas: Canvas, shape: Shape): void {
  const path = canvasKit.Path.MakeFromSVGString(shape.path);
  if (!path) {
    throw new Error(`Invalid SVG path: ${shape.path}`);
  }
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(shape.color));
  if (shape.strokeWidth) {
    paint.setStyle(canvasKit.PaintStyle.Stroke);
    paint.setStrokeWidth(shape.strokeWidth);
    paint.setStrokeCap(canvasKit.StrokeCap.Round);
  }
  canvas.drawPath(path, paint);
  paint.delete();
  path.delete();
}

export function renderPng(
  canvasKit: CanvasKit,
  {layers, visibleSize, sizePx, isOpaque}: Picture,
): Uint8Array {
  const surface = canvasKit.MakeSurface(sizePx, sizePx)!;
  const canvas = surface.getCanvas();
  for (const {size, scale, shapes} of layers) {
    const factor = (scale * sizePx) / visibleSize;
    canvas.save();
    canvas.translate(sizePx / 2, sizePx / 2);
    canvas.scale(factor, factor);
    canvas.translate(-size / 2, -size / 2);
    shapes.forEach(shape => drawShape(canvasKit, canvas, shape));
    canvas.restore();
  }
  const {Opaque, Unpremul} = canvasKit.AlphaType;
  const imageInfo = {
    width: sizePx,
    height: sizePx,
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
    alphaType: Unpremul,
  };
  const image = canvasKit.MakeImage(
    {...imageInfo, alphaType: isOpaque ? Opaque : Unpremul},
    canvas.readPixels(0, 0, imageInfo) as Uint8Array,
    sizePx * 4,
  )!;
  const bytes = image.encodeToBytes()!;
  image.delete();
  surface.dispose();
  return bytes;
}
