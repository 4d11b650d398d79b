import type { SkPaint, SkPath } from '@shopify/react-native-skia';
import type { Point } from '../geometry/types';
import type { Drawing, PathLayer } from '../theme/mapFeatures/drawing';
import { FILL_TYPE_EVEN_ODD } from './skiaEnums';
import { createPaint, withDisposable, type Painter } from './skiaObjects';
import { drawText } from './text';

type PathStyle = Pick<PathLayer, 'fill' | 'stroke'>;

/** Draws `drawing` with its top left corner at `origin`. */
export function drawDrawing(painter: Painter, drawing: Drawing, origin: Point): void {
  painter.canvas.save();
  painter.canvas.translate(origin.x, origin.y);
  for (const layer of drawing.layers) {
    if (layer.type === 'path') {
      drawSvgPath(painter, layer);
    } else {
      drawText(painter, layer);
    }
  }
  painter.canvas.restore();
}

export function drawSvgPath(painter: Painter, layer: Omit<PathLayer, 'type'>): void {
  const { skia, canvas } = painter;
  canvas.save();
  if (layer.transform) {
    canvas.translate(layer.transform.x, layer.transform.y);
    canvas.scale(layer.transform.scale, layer.transform.scale);
  }
  withDisposable(skia.Path.MakeFromSVGString(layer.path), 'Path.MakeFromSVGString', (path) =>
    drawPath(painter, path, layer),
  );
  canvas.restore();
}

/** Draws `contours` as one path, in which a contour inside another is a hole. */
export function drawContours(
  painter: Painter,
  contours: Point[][],
  isClosed: boolean,
  style: PathStyle,
): void {
  withDisposable(painter.skia.PathBuilder.Make(), 'PathBuilder.Make', (builder) => {
    builder.setFillType(FILL_TYPE_EVEN_ODD);
    contours.forEach((points) => builder.addPoly(points, isClosed));
    withDisposable(builder.build(), 'PathBuilder.build', (path) => drawPath(painter, path, style));
  });
}

function drawPath({ skia, canvas }: Painter, path: SkPath, { fill, stroke }: PathStyle): void {
  const drawWithPaint = (paint: SkPaint) =>
    withDisposable(paint, 'Paint', () => canvas.drawPath(path, paint));
  if (fill) {
    drawWithPaint(createPaint(skia, fill));
  }
  if (stroke) {
    drawWithPaint(createPaint(skia, stroke.color, stroke.width));
  }
}
