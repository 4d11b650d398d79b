import { computePolygonArea } from '../geometry/area';
import { computePathLength, computePerimeter } from '../geometry/length';
import { trimClosingOvershoot } from '../geometry/overshoot';
import { hasSelfIntersection } from '../geometry/selfIntersection';
import { simplifyToPointCount } from '../geometry/simplify';
import { isSamePosition } from '../geometry/sphere';
import type { LatLng } from '../geometry/types';
import { MAX_SHAPE_POINT_COUNT, MIN_POINT_COUNTS } from './limits';
import type { ShapeGeometry, ShapeMeasurement } from './shape';

/** How far a walked or imported track may run past its start and still close without a crossing. */
export const MAX_TRACK_OVERSHOOT_M = 15;

export function measureShape({ kind, points, holes }: ShapeGeometry): ShapeMeasurement {
  return kind === 'polygon'
    ? { areaM2: computePolygonArea(points, holes), lengthM: computePerimeter(points) }
    : { areaM2: null, lengthM: computePathLength(points) };
}

/**
 * Drops repeated points, closing points and degenerate holes, and simplifies a shape that has more
 * than `MAX_SHAPE_POINT_COUNT` points. Returns null when too few distinct points are left.
 */
export function normalizeGeometry({ kind, points, holes }: ShapeGeometry): ShapeGeometry | null {
  const minPointCount = MIN_POINT_COUNTS[kind];
  const isUsable = (path: LatLng[]) => hasDistinctPoints(path, minPointCount);
  const paths =
    kind === 'polygon' ? [points, ...holes].map(normalizeRing) : [removeRepeatedPoints(points)];
  if (!isUsable(paths[0])) return null;
  const [cappedPoints, ...cappedHoles] = simplifyToPointCount(
    paths.filter(isUsable),
    MAX_SHAPE_POINT_COUNT,
    { minPointCount },
  );
  if (!isUsable(cappedPoints)) return null;
  return { kind, points: cappedPoints, holes: cappedHoles.filter(isUsable) };
}

/** Closes a line into an area. Returns null when it has fewer than three distinct points. */
export function convertPolylineToPolygon({ points }: ShapeGeometry): ShapeGeometry | null {
  // The last vertex may have been placed on purpose, so it moves only to undo a crossing.
  const ring = hasSelfIntersection(points)
    ? trimClosingOvershoot(points, MAX_TRACK_OVERSHOOT_M)
    : points;
  return normalizeGeometry({ kind: 'polygon', points: ring, holes: [] });
}

function removeRepeatedPoints(points: LatLng[]): LatLng[] {
  return points.filter((point, index) => index === 0 || !isSamePosition(point, points[index - 1]));
}

function normalizeRing(points: LatLng[]): LatLng[] {
  const ring = removeRepeatedPoints(points);
  if (ring.length > 1 && isSamePosition(ring[0], ring[ring.length - 1])) ring.pop();
  return ring;
}

function hasDistinctPoints(points: LatLng[], minCount: number): boolean {
  const distinctPoints: LatLng[] = [];
  for (const point of points) {
    if (!distinctPoints.some((other) => isSamePosition(point, other))) distinctPoints.push(point);
    if (distinctPoints.length === minCount) return true;
  }
  return false;
}
