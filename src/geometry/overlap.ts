import { doBoundsIntersect, getPathBounds } from './bounds';
import { convertToPolygons, createClippingGrid } from './clipping';
import { computePerimeter } from './length';
import { projectToLocalPlane } from './localPlane';
import { getOrientation, getPointDistance, isPointInRing } from './planar';
import { intersectRegions, resolveRings } from './region';
import { computeSimplePolygonArea } from './sphericalExcess';
import { findRingIntersection } from './sweep';
import type { Point, Polygon } from './types';

/** Rounded coordinates turn a shared boundary into a sliver that is narrower than this. */
const MIN_OVERLAP_WIDTH_M = 0.02;

/** The search for a separating edge is quadratic, and is meant for surveyed parcels. */
const MAX_SEPARATION_POINT_COUNT = 50;

/** Whether any two of `polygons` cover the same ground. A shared boundary is not an overlap. */
export function hasOverlappingPolygons(polygons: readonly Polygon[]): boolean {
  const entries = polygons
    .map((polygon) => ({ polygon, bounds: getPathBounds(polygon.points, true) }))
    .sort((a, b) => a.bounds.south - b.bounds.south);
  return entries.some(({ polygon, bounds }, index) => {
    for (let next = index + 1; entries[next]?.bounds.south < bounds.north; next++) {
      const other = entries[next];
      if (doBoundsIntersect(bounds, other.bounds) && doOverlap(polygon, other.polygon)) return true;
    }
    return false;
  });
}

/** Clipping is slow, so two cheaper tests decide the usual cases first. */
function doOverlap(a: Polygon, b: Polygon): boolean {
  const [ringA, ringB] = projectToLocalPlane([a.points, b.points]).paths;
  if (hasSeparatingEdge(ringA, ringB) || hasSeparatingEdge(ringB, ringA)) return false;
  const areApart =
    !isPointInRing(ringA[0], ringB) &&
    !isPointInRing(ringB[0], ringA) &&
    !findRingIntersection([ringA, ringB]);
  return !areApart && doShareGround(a, b);
}

/** Whether the line through an edge of `ring` has all of `ring` on one side and `other` opposite. */
function hasSeparatingEdge(ring: Point[], other: Point[]): boolean {
  if (ring.length > MAX_SEPARATION_POINT_COUNT) return false;
  return ring.some((start, index) => {
    const end = ring[(index + 1) % ring.length];
    const margin = (getPointDistance(start, end) * MIN_OVERLAP_WIDTH_M) / 2;
    const isLeft = (point: Point) => getOrientation(start, end, point) > -margin;
    const isRight = (point: Point) => getOrientation(start, end, point) < margin;
    return (
      (other.every(isRight) && ring.every(isLeft)) || (other.every(isLeft) && ring.every(isRight))
    );
  });
}

function doShareGround(a: Polygon, b: Polygon): boolean {
  const grid = createClippingGrid(a, [b.points, ...b.holes]);
  const sharedParts = intersectRegions(grid.region, resolveRings(grid.cutters));
  return convertToPolygons(grid, sharedParts).some((piece) => {
    const meanWidthM = (2 * computeSimplePolygonArea(piece)) / computePerimeter(piece.points);
    return meanWidthM > MIN_OVERLAP_WIDTH_M;
  });
}
