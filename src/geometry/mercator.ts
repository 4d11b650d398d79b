import { RADIANS_PER_DEGREE, wrapLongitude } from './earth';
import type { LatLng, Point } from './types';

/** The latitude at which the Web Mercator world is square. */
export const MAX_MERCATOR_LATITUDE = 85.0511287798066;

/** Projects to the unit square: x grows eastwards from 180° W, y southwards from the top edge. */
export function projectToWorld({ lat, lng }: LatLng): Point {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectFromWorld({ x, y }: Point): LatLng {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: wrapLongitude((x - 0.5) * 360),
  };
}
