import { densifyPath } from './densify';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './earth';
import { estimateRing } from './ringEstimate';
import type { LatLng, Point, Polygon } from './types';

/**
 * Returns the outer ring and the holes with each vertex moved up to `distanceM` into the polygon.
 * x is the longitude and y the latitude, so the polygon must not cross the antimeridian.
 */
export function createInsetRings({ points, holes }: Polygon, distanceM: number): Point[][] {
  return [points, ...holes].map((ring, ringIndex) => {
    const denseRing = densifyPath(ring, true);
    const isAnticlockwise = estimateRing(denseRing).signedAreaM2 > 0;
    const isInteriorOnLeft = ringIndex === 0 ? isAnticlockwise : !isAnticlockwise;
    return offsetRing(denseRing, isInteriorOnLeft ? distanceM : -distanceM);
  });
}

/** Moves each vertex to the left by `distanceM` times the mean of its two edges' unit normals. */
function offsetRing(ring: LatLng[], distanceM: number): Point[] {
  const lngScale = Math.cos(ring[0].lat * RADIANS_PER_DEGREE);
  const halfDistance = distanceM / METERS_PER_DEGREE / 2;
  const result = ring.map(({ lat, lng }) => ({ x: lng, y: lat }));
  let startIndex = ring.length - 1;
  for (let endIndex = 0; endIndex < ring.length; startIndex = endIndex++) {
    const dx = (ring[endIndex].lng - ring[startIndex].lng) * lngScale;
    const dy = ring[endIndex].lat - ring[startIndex].lat;
    const scale = halfDistance / (Math.sqrt(dx * dx + dy * dy) || 1);
    const offsetX = (-dy * scale) / lngScale;
    const offsetY = dx * scale;
    result[startIndex].x += offsetX;
    result[startIndex].y += offsetY;
    result[endIndex].x += offsetX;
    result[endIndex].y += offsetY;
  }
  return result;
}
