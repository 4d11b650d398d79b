import { createClippingGrid } from './clipping';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './earth';
import { projectToLocalPlane } from './localPlane';
import { isPointInRing } from './planar';
import { hasSelfIntersection } from './selfIntersection';
import { computeSignedRingArea, computeSimplePolygonArea } from './sphericalExcess';
import { findRingIntersection } from './sweep';
import type { LatLng, Polygon } from './types';

/** Radius of the sphere that has the surface area of the WGS84 ellipsoid. */
const AUTHALIC_RADIUS_M = 6_371_007.180918474;

/** Of the WGS84 ellipsoid. */
const ECCENTRICITY_SQUARED = 0.0066943799901413165;

/** Coefficients of sin 2φ, sin 4φ and sin 6φ in the series for the authalic latitude. */
const AUTHALIC_COEFFICIENTS = [
  -(
    ECCENTRICITY_SQUARED / 3 +
    (31 * ECCENTRICITY_SQUARED ** 2) / 180 +
    (59 * ECCENTRICITY_SQUARED ** 3) / 560
  ),
  (17 * ECCENTRICITY_SQUARED ** 2) / 360 + (61 * ECCENTRICITY_SQUARED ** 3) / 1260,
  -(383 * ECCENTRICITY_SQUARED ** 3) / 45360,
];

/**
 * Returns the area in m² on the sphere of the ground inside `points` and outside `holes`. Where a
 * ring crosses itself, ground that it winds around counts once.
 */
export function computePolygonArea(points: LatLng[], holes: LatLng[][] = []): number {
  if (points.length < 3) return 0;
  const polygon = { points, holes: holes.filter((hole) => hole.length >= 3) };
  const areaM2 = isSimplePolygon(polygon)
    ? computeSimplePolygonArea(polygon)
    : computeResolvedArea(polygon);
  // Rounding can take the area of an outline that encloses nothing below 0.
  return Math.max(0, areaM2);
}

function computeResolvedArea(polygon: Polygon): number {
  const { region, unproject } = createClippingGrid(polygon);
  return region.reduce((areaM2, ring) => areaM2 + computeSignedRingArea(ring.map(unproject)), 0);
}

/** Returns the same area on the WGS84 ellipsoid, by mapping it to a sphere of equal area. */
export function computeEllipsoidArea(points: LatLng[], holes: LatLng[][] = []): number {
  const [authalicPoints, ...authalicHoles] = [points, ...holes].map((ring) => ring.map(toAuthalic));
  const radiusRatio = AUTHALIC_RADIUS_M / EARTH_RADIUS_M;
  return computePolygonArea(authalicPoints, authalicHoles) * radiusRatio ** 2;
}

/**
 * Returns the area in m² of a triangle, positive when it is anticlockwise. The sum over the
 * triangles that fan out from one point of a ring is the ring's signed area.
 */
export function computeSignedTriangleArea(a: LatLng, b: LatLng, c: LatLng): number {
  return computeSignedRingArea([a, b, c]);
}

function toAuthalic({ lat, lng }: LatLng): LatLng {
  const offset = AUTHALIC_COEFFICIENTS.reduce(
    (sum, coefficient, index) =>
      sum + coefficient * Math.sin(2 * (index + 1) * lat * RADIANS_PER_DEGREE),
    0,
  );
  return { lat: lat + offset / RADIANS_PER_DEGREE, lng };
}

/** Whether no rings cross, and each hole is inside the outer ring and outside the other holes. */
function isSimplePolygon({ points, holes }: Polygon): boolean {
  if (holes.length === 0) return !hasSelfIntersection(points);
  const rings = projectToLocalPlane([points, ...holes]).paths;
  if (findRingIntersection(rings)) return false;
  const [outerRing, ...holeRings] = rings;
  return holeRings.every(
    (hole) =>
      isPointInRing(hole[0], outerRing) &&
      !holeRings.some((other) => other !== hole && isPointInRing(hole[0], other)),
  );
}
