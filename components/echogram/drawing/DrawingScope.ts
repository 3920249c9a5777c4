import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkPaint,
  type SkPath,
  type SkPathBuilder,
  type SkPoint,
  type SkShader,
} from '@shopify/react-native-skia';

import type {Palette} from '../../../stylesheets/palettes';

interface SkiaObject {
  dispose(): void;
}

interface PaintOptions {
  color?: string;
  shader?: SkShader;
  opacity?: number;
  /** Fills when omitted. */
  strokeWidth?: number;
}

/** Creates the Skia objects of one drawing pass and disposes of them together. A recorded picture keeps its own references. */
export class DrawingScope {
  private readonly objects: SkiaObject[] = [];

  add<Value extends SkiaObject>(object: Value): Value {
    this.objects.push(object);
    return object;
  }

  createPaint({color, shader, opacity, strokeWidth}: PaintOptions): SkPaint {
    const paint = this.add(Skia.Paint());
    if (color !== undefined) {
      paint.setColor(Skia.Color(color));
    }
    if (shader) {
      paint.setShader(shader);
    }
    if (opacity !== undefined) {
      paint.setAlphaf(opacity);
    }
    if (strokeWidth !== undefined) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
      paint.setStrokeJoin(StrokeJoin.Round);
      paint.setStrokeCap(StrokeCap.Round);
    }
    return paint;
  }

  /** A marker's outline, then its fill. */
  createMarkerPaints(palette: Palette): SkPaint[] {
    return [
      this.createPaint({color: palette.markerOutline, strokeWidth: 3}),
      this.createPaint({color: palette.marker}),
    ];
  }

  createPath(build: (builder: SkPathBuilder) => void): SkPath {
    const builder = this.add(Skia.PathBuilder.Make());
    build(builder);
    return this.add(builder.detach());
  }

  /** The colours are evenly spaced unless `positions` is given. */
  createGradient(
    start: SkPoint,
    end: SkPoint,
    colors: readonly string[],
    positions: number[] | null = null,
  ): SkShader {
    return this.add(
      Skia.Shader.MakeLinearGradient(
        start,
        end,
        colors.map(color => Skia.Color(color)),
        positions,
        TileMode.Clamp,
      ),
    );
  }

  dispose(): void {
    this.objects.splice(0).forEach(object => object.dispose());
  }
}
