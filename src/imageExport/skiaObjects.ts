import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { Graphics } from '../services/graphics';
import { PAINT_STYLE_STROKE, STROKE_CAP_ROUND, STROKE_JOIN_ROUND } from './skiaEnums';

/** A canvas whose unit is dp, and the Skia instance that made it. */
export interface Painter extends Graphics {
  canvas: SkCanvas;
}

/**
 * Passes `object` to `callback`, then frees its native memory without waiting for the garbage
 * collector. Skia reports a failure by returning null from the function named `factoryName`.
 */
export function withDisposable<SkiaObject extends { dispose(): void }, Result>(
  object: SkiaObject | null,
  factoryName: string,
  callback: (object: SkiaObject) => Result,
): Result {
  if (!object) {
    throw new Error(`Skia's ${factoryName} returned null.`);
  }
  try {
    return callback(object);
  } finally {
    object.dispose();
  }
}

/** Returns a paint that fills, or that strokes if `strokeWidth` is given. The caller disposes it. */
export function createPaint(skia: Graphics['skia'], color: string, strokeWidth?: number): SkPaint {
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(color));
  if (strokeWidth !== undefined) {
    paint.setStyle(PAINT_STYLE_STROKE);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(STROKE_CAP_ROUND);
    paint.setStrokeJoin(STROKE_JOIN_ROUND);
  }
  return paint;
}
