import { RADIANS_PER_DEGREE, wrapLongitude } from './earth';
import type { Bounds, LatLng, Point } from './types';

/** The latitude at which the Web Mercator world is square. */
const MAX_MERCATOR_LATITUDE = 85.0511287798066;

/** Projects to the unit square: x grows eastwards from 180° W, y southwards from the top edge. */
export function projectToWorld({ lat, lng }: LatLng): Point {
  return { x: lng / 360 + 0.5, y: projectLatitude(lat) };
}

/** Returns the y of `projectToWorld`. */
export function projectLatitude(lat: number): number {
  let clampedLat = lat;
  if (lat > MAX_MERCATOR_LATITUDE) clampedLat = MAX_MERCATOR_LATITUDE;
  if (lat < -MAX_MERCATOR_LATITUDE) clampedLat = -MAX_MERCATOR_LATITUDE;
  return 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function projectBoundsToWorld({ north, west, south, east }: Bounds): {
  min: Point;
  max: Point;
} {
  return {
    min: projectToWorld({ lat: north, lng: west }),
    max: projectToWorld({ lat: south, lng: east }),
  };
}

export function unprojectFromWorld({ x, y }: Point): LatLng {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: wrapLongitude((x - 0.5) * 360),
  };
}
