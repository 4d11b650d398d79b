import { densifyPath } from './densify';
import { wrapLongitude } from './earth';
import type { Bounds, LatLng } from './types';

const openPathBounds = new WeakMap<LatLng[], Bounds>();
const closedPathBounds = new WeakMap<LatLng[], Bounds>();

/** Returns the bounds of separate `points`, across the antimeridian if that is narrower. */
export function computeBounds(points: Iterable<LatLng>): Bounds | null {
  let south = Infinity;
  let north = -Infinity;
  const westernRange = { min: Infinity, max: -Infinity };
  const easternRange = { min: Infinity, max: -Infinity };
  for (const { lat, lng } of points) {
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    const range = lng < 0 ? westernRange : easternRange;
    if (lng < range.min) range.min = lng;
    if (lng > range.max) range.max = lng;
  }
  const [first, second] = [westernRange, easternRange]
    .filter(({ min, max }) => min <= max)
    .map(({ min, max }) => ({ south, west: min, north, east: max }));
  return second ? mergeBounds(first, second) : (first ?? null);
}

/**
 * Returns the bounds of the great-circle edges of a non-empty path. The result is cached for each
 * array, so `points` must not be mutated afterwards.
 */
export function getPathBounds(points: LatLng[], isClosed = false): Bounds {
  const cache = isClosed ? closedPathBounds : openPathBounds;
  let bounds = cache.get(points);
  if (!bounds) {
    bounds = computePathBounds(densifyPath(points, isClosed));
    cache.set(points, bounds);
  }
  return bounds;
}

function computePathBounds(points: LatLng[]): Bounds {
  let { lat: south, lat: north, lng: west, lng: east, lng: previousLng } = points[0];
  for (let index = 1; index < points.length; index++) {
    const { lat } = points[index];
    let { lng } = points[index];
    if (lng - previousLng > 180 || previousLng - lng > 180) {
      lng += 360 * Math.round((previousLng - lng) / 360);
    }
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    previousLng = lng;
  }
  return normalizeBounds({ south, west, north, east });
}

/** Returns the narrowest bounds that contain `a` and `b`. */
export function mergeBounds(a: Bounds, b: Bounds): Bounds {
  const offset = getNearestCopyOffset(a, b);
  return normalizeBounds({
    south: Math.min(a.south, b.south),
    west: Math.min(a.west, b.west + offset),
    north: Math.max(a.north, b.north),
    east: Math.max(a.east, b.east + offset),
  });
}

export function doBoundsIntersect(a: Bounds, b: Bounds): boolean {
  if (a.south > b.north || b.south > a.north) return false;
  const offset = getNearestCopyOffset(a, b);
  return a.west <= b.east + offset && b.west + offset <= a.east;
}

export function isInBounds({ south, west, north, east }: Bounds, { lat, lng }: LatLng): boolean {
  if (lat < south || lat > north) return false;
  return lng + 360 * Math.ceil((west - lng) / 360) <= east;
}

/** Returns the multiple of 360° that moves the centre of `b` nearest to the centre of `a`. */
function getNearestCopyOffset(a: Bounds, b: Bounds): number {
  return 360 * Math.round((a.west + a.east - b.west - b.east) / 720);
}

function normalizeBounds(bounds: Bounds): Bounds {
  if (bounds.east - bounds.west >= 360) return { ...bounds, west: -180, east: 180 };
  const west = wrapLongitude(bounds.west);
  return { ...bounds, west, east: bounds.east + (west - bounds.west) };
}
