import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './earth';
import type { LatLng, Polygon } from './types';

const SPHERE_AREA_M2 = 4 * Math.PI * EARTH_RADIUS_M ** 2;

/**
 * Returns the area in m² of a ring that does not cross itself, positive when it is anticlockwise.
 * Of the two regions that a ring bounds, the smaller one is measured.
 */
export function computeSignedRingArea(points: readonly LatLng[]): number {
  if (points.length < 3) return 0;
  const areaM2 = sumTriangleFan(points, points[0]);
  return areaM2 - SPHERE_AREA_M2 * Math.round(areaM2 / SPHERE_AREA_M2);
}

/**
 * Sums the signed areas of the triangles between `apex` and each edge. In a frame whose pole is
 * `apex`, an edge's unit vectors a and b span the spherical excess E with
 * tan(E / 2) = (a × b)z / (1 + az + bz + a · b).
 */
function sumTriangleFan(points: readonly LatLng[], apex: LatLng): number {
  const { atan2, cos, sin } = Math;
  const radiansPerDegree = RADIANS_PER_DEGREE;
  const { lng: apexLng } = apex;
  const sinApexLat = sin(apex.lat * radiansPerDegree);
  const cosApexLat = cos(apex.lat * radiansPerDegree);
  let previousX = 0;
  let previousY = 0;
  let previousZ = 1;
  let halfExcessSum = 0;
  for (let index = 0, count = points.length; index <= count; index++) {
    const { lat, lng } = points[index < count ? index : 0];
    const sinLat = sin(lat * radiansPerDegree);
    const cosLat = cos(lat * radiansPerDegree);
    const lngOffset = (lng - apexLng) * radiansPerDegree;
    const meridianComponent = cosLat * cos(lngOffset);
    const x = cosLat * sin(lngOffset);
    const y = cosApexLat * sinLat - sinApexLat * meridianComponent;
    const z = sinApexLat * sinLat + cosApexLat * meridianComponent;
    // A triangle with a vertex opposite the apex is undefined, and any other apex gives the same sum.
    if (z < -0.999999) return sumTriangleFan(points, { lat: apex.lat + 0.7, lng: apexLng + 1.3 });
    halfExcessSum += atan2(
      previousX * y - previousY * x,
      (1 + previousZ) * (1 + z) + previousX * x + previousY * y,
    );
    previousX = x;
    previousY = y;
    previousZ = z;
  }
  return 2 * halfExcessSum * EARTH_RADIUS_M ** 2;
}

/** Returns the area in m² of a polygon whose rings do not cross and whose holes are inside it. */
export function computeSimplePolygonArea({ points, holes }: Polygon): number {
  return holes.reduce(
    (areaM2, hole) => areaM2 - Math.abs(computeSignedRingArea(hole)),
    Math.abs(computeSignedRingArea(points)),
  );
}
