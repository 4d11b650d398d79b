import type { Point } from './types';

export function getPointDistance(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

export function interpolatePoint(a: Point, b: Point, fraction: number): Point {
  return { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
}

/** Returns the fraction (0 to 1) of the segment from `a` to `b` that is nearest to `point`. */
export function getNearestFraction(point: Point, a: Point, b: Point): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const dotProduct = (point.x - a.x) * dx + (point.y - a.y) * dy;
  return dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (dx * dx + dy * dy));
}

export function getDistanceToSegment(point: Point, a: Point, b: Point): number {
  return getPointDistance(point, interpolatePoint(a, b, getNearestFraction(point, a, b)));
}

/** Positive when `point` is left of the line from `a` to `b` (y up), 0 when it is on the line. */
export function getOrientation(a: Point, b: Point, point: Point): number {
  return (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x);
}

/** Returns a point that the segments `a`-`b` and `c`-`d` share, their ends included. */
export function findSegmentIntersection(a: Point, b: Point, c: Point, d: Point): Point | null {
  // Without this test, rounding can make separate collinear segments appear to cross.
  if (areRangesDisjoint(a.x, b.x, c.x, d.x) || areRangesDisjoint(a.y, b.y, c.y, d.y)) return null;
  const sideOfA = getOrientation(c, d, a);
  const sideOfB = getOrientation(c, d, b);
  if (sideOfA * sideOfB > 0 || getOrientation(a, b, c) * getOrientation(a, b, d) > 0) return null;
  if (sideOfA !== sideOfB) return interpolatePoint(a, b, sideOfA / (sideOfA - sideOfB));
  return interpolatePoint(a, b, getNearestFraction(c, a, b));
}

function areRangesDisjoint(a: number, b: number, c: number, d: number): boolean {
  return (a < c && a < d && b < c && b < d) || (a > c && a > d && b > c && b > d);
}

/** Applies the non-zero winding rule. */
export function isPointInRing(point: Point, ring: readonly Point[]): boolean {
  let windingNumber = 0;
  let previous = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index++) {
    const vertex = ring[index];
    if (previous.y <= point.y) {
      if (vertex.y > point.y && getOrientation(previous, vertex, point) > 0) windingNumber++;
    } else if (vertex.y <= point.y && getOrientation(previous, vertex, point) < 0) {
      windingNumber--;
    }
    previous = vertex;
  }
  return windingNumber !== 0;
}

/** Whether `point` is inside the first of `rings` and outside the others. */
export function isPointInPolygon(point: Point, rings: readonly (readonly Point[])[]): boolean {
  return rings.every((ring, index) => isPointInRing(point, ring) === (index === 0));
}
