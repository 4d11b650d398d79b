import { RADIANS_PER_DEGREE, wrapLongitude } from './earth';
import type { LatLng } from './types';

/** Earth-centred coordinates: z points to the North Pole and x to latitude 0, longitude 0. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function toUnitVector({ lat, lng }: LatLng): Vector {
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: cosLat * Math.cos(lng * RADIANS_PER_DEGREE),
    y: cosLat * Math.sin(lng * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** Returns the position in the direction of a vector of any length. */
export function toLatLng({ x, y, z }: Vector): LatLng {
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lng: wrapLongitude(Math.atan2(y, x) / RADIANS_PER_DEGREE),
  };
}

/**
 * Returns the position at `fraction` of the great-circle arc from `start` to `end`. A `fraction`
 * below 0 or above 1 extrapolates along the same great circle.
 */
export function interpolateArc(start: LatLng, end: LatLng, fraction: number): LatLng {
  const a = toUnitVector(start);
  const b = toUnitVector(end);
  const chord = Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
  if (chord === 0) return start;
  const angle = 2 * Math.asin(Math.min(1, chord / 2));
  const startWeight = Math.sin((1 - fraction) * angle);
  const endWeight = Math.sin(fraction * angle);
  return toLatLng({
    x: startWeight * a.x + endWeight * b.x,
    y: startWeight * a.y + endWeight * b.y,
    z: startWeight * a.z + endWeight * b.z,
  });
}

export function isSamePosition(a: LatLng, b: LatLng): boolean {
  return a.lat === b.lat && (a.lng - b.lng) % 360 === 0;
}
