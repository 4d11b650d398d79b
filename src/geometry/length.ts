import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './earth';
import type { LatLng } from './types';

/** Returns the great-circle distance in metres. */
export function computeDistance(a: LatLng, b: LatLng): number {
  return computePathLength([a, b]);
}

/** Returns the sum in metres of the haversine distances between consecutive `points`. */
export function computePathLength(points: readonly LatLng[]): number {
  if (points.length < 2) return 0;
  const { asin, cos, sin, sqrt } = Math;
  const radiansPerDegree = RADIANS_PER_DEGREE;
  let previous = points[0];
  let previousCosLat = cos(previous.lat * radiansPerDegree);
  let halfAngleSum = 0;
  for (let index = 1; index < points.length; index++) {
    const point = points[index];
    const cosLat = cos(point.lat * radiansPerDegree);
    const latSine = sin(((point.lat - previous.lat) * radiansPerDegree) / 2);
    const lngSine = sin(((point.lng - previous.lng) * radiansPerDegree) / 2);
    const haversine = latSine * latSine + previousCosLat * cosLat * lngSine * lngSine;
    // Rounding can take the haversine of antipodal points above 1.
    halfAngleSum += asin(haversine < 1 ? sqrt(haversine) : 1);
    previous = point;
    previousCosLat = cosLat;
  }
  return 2 * EARTH_RADIUS_M * halfAngleSum;
}

/** Returns the length in metres of the ring, including the edge from the last point to the first. */
export function computePerimeter(points: readonly LatLng[]): number {
  if (points.length < 2) return 0;
  return computePathLength(points) + computeDistance(points[points.length - 1], points[0]);
}
