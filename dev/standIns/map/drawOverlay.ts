import type { Point } from '../../../src/geometry/types';
import {
  projectPathToScreen,
  projectToScreen,
  type Viewport,
} from '../../../src/geometry/viewport';
import type { MapAnnotation, MapShape } from '../../../src/services/map';
import { createPath, fillPath, resetCanvas, strokePath } from './canvas';
import { PROVIDER_LABEL } from './createTileLayer';
import type { MapStyle } from './mapStyles';

/** Draws the shapes, and the provider's label where Google puts its logo. */
export function drawOverlay(
  canvas: HTMLCanvasElement,
  viewport: Viewport,
  shapes: readonly MapShape[],
  style: MapStyle,
): void {
  const context = resetCanvas(canvas, viewport.frame);
  for (const { kind, points, holes, fillColor, strokeColor, strokeWidth, isDashed } of shapes) {
    const rings = [points, ...holes].map((ring) => projectPathToScreen(viewport, ring));
    const path = createPath(rings, kind === 'polygon');
    if (kind === 'polygon') {
      fillPath(context, path, fillColor);
    }
    context.setLineDash(isDashed ? [2 * strokeWidth, 3 * strokeWidth] : []);
    strokePath(context, path, strokeColor, strokeWidth);
  }

  const baseline = viewport.frame.height - viewport.frame.padding.bottom - 8;
  context.setLineDash([]);
  context.font = '10px Inter-SemiBold';
  context.lineWidth = 3;
  context.strokeStyle = style.labelHalo;
  context.fillStyle = style.label;
  context.strokeText(PROVIDER_LABEL, 12, baseline);
  context.fillText(PROVIDER_LABEL, 12, baseline);
}

/** Returns the screen position of the annotation's top left corner. */
export function getAnnotationOrigin(
  viewport: Viewport,
  { position, anchor, size }: MapAnnotation,
): Point {
  const { x, y } = projectToScreen(viewport, position);
  return { x: x - anchor.x * size.width, y: y - anchor.y * size.height };
}

export function findAnnotationAt(
  viewport: Viewport,
  annotations: readonly MapAnnotation[],
  point: Point,
): MapAnnotation | undefined {
  return annotations
    .toSorted((a, b) => a.zIndex - b.zIndex)
    .findLast((annotation) => {
      const origin = getAnnotationOrigin(viewport, annotation);
      const [x, y] = [point.x - origin.x, point.y - origin.y];
      return x >= 0 && y >= 0 && x <= annotation.size.width && y <= annotation.size.height;
    });
}

/** Returns a base64 PNG of the tiles and the overlay in `root`. Annotations are left out. */
export function captureCanvases(root: HTMLElement): string {
  const bounds = root.getBoundingClientRect();
  const context = resetCanvas(document.createElement('canvas'), bounds);
  context.fillStyle = getComputedStyle(root).backgroundColor;
  context.fillRect(0, 0, bounds.width, bounds.height);
  for (const image of root.querySelectorAll<HTMLCanvasElement>(
    '.leaflet-tile-loaded, :scope > canvas',
  )) {
    const { x, y, width, height } = image.getBoundingClientRect();
    context.drawImage(image, x - bounds.x, y - bounds.y, width, height);
  }
  return context.canvas.toDataURL().split(',')[1];
}
