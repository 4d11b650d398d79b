import type { Point, Size } from './types';
import type { Viewport } from './viewport';

/** `x` and `y` are the top left corner. */
export type ScreenRect = Point & Size;

export const CENTER_ANCHOR: Point = { x: 0.5, y: 0.5 };

/** Returns the rectangle of `size` whose `anchor`, in fractions of `size`, lies on `point`. */
export function createAnchoredRect(point: Point, size: Size, anchor = CENTER_ANCHOR): ScreenRect {
  return { x: point.x - size.width * anchor.x, y: point.y - size.height * anchor.y, ...size };
}

export function getFrameRect({ frame }: Viewport): ScreenRect {
  return { x: 0, y: 0, width: frame.width, height: frame.height };
}

export function expandRect({ x, y, width, height }: ScreenRect, margin: number): ScreenRect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function doRectsOverlap(a: ScreenRect, b: ScreenRect): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function isRectInside(inner: ScreenRect, outer: ScreenRect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** Returns whether an edge of the path through `points` lies in `rect` or passes through it. */
export function doesPathTouchRect(points: Point[], isClosed: boolean, rect: ScreenRect): boolean {
  return points.some(
    (point, index) =>
      (index > 0 || isClosed) &&
      doesSegmentTouchRect(points[index > 0 ? index - 1 : points.length - 1], point, rect),
  );
}

/** Separating axis test on the two screen axes and the segment's normal. */
function doesSegmentTouchRect(start: Point, end: Point, rect: ScreenRect): boolean {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  // Twice the offset from the rectangle's centre to the segment's midpoint.
  const offsetX = start.x + end.x - 2 * rect.x - rect.width;
  const offsetY = start.y + end.y - 2 * rect.y - rect.height;
  return (
    Math.abs(offsetX) <= rect.width + Math.abs(deltaX) &&
    Math.abs(offsetY) <= rect.height + Math.abs(deltaY) &&
    Math.abs(offsetX * deltaY - offsetY * deltaX) <=
      rect.width * Math.abs(deltaY) + rect.height * Math.abs(deltaX)
  );
}
