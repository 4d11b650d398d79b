import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from './earth';
import type { LatLng } from './types';

/**
 * Douglas-Peucker is quadratic on a zig-zag, where each split removes one point. Ranges nested
 * deeper than this are split in the middle, which keeps the tolerance and bounds the cost.
 */
const MAX_SPLIT_DEPTH = 48;

/** Ranges with more points than this are sampled before they are searched in full. */
const MAX_UNSAMPLED_COUNT = 24;

/** Above this tolerance only the ends of a path are left. */
const MAX_TOLERANCE_M = 1e9;

/**
 * Applies Douglas-Peucker: each dropped point is within `toleranceM` of the edge that replaces it.
 * Keeps both ends and returns the input's point objects.
 */
export function simplifyPath(points: LatLng[], toleranceM: number): LatLng[] {
  return selectPoints(points, unwrapLongitudes(points), toleranceM, Infinity);
}

interface PointCountOptions {
  /** 3 for rings. The first path keeps this many points; another that would not becomes empty. */
  minPointCount?: 2 | 3;
}

/**
 * Returns `paths` unchanged if they hold at most `maxPointCount` points in all. Otherwise it
 * simplifies them with one tolerance, which it doubles from 1 cm until they fit or only their ends
 * are left.
 */
export function simplifyToPointCount(
  paths: LatLng[][],
  maxPointCount: number,
  { minPointCount = 2 }: PointCountOptions = {},
): LatLng[][] {
  if (paths.reduce((count, path) => count + path.length, 0) <= maxPointCount) return paths;
  const unwrappedPaths = paths.map(unwrapLongitudes);

  function simplifyPaths(toleranceM: number, pointBudget: number): LatLng[][] | null {
    const results: LatLng[][] = [];
    for (const [index, path] of paths.entries()) {
      let result = selectPoints(path, unwrappedPaths[index], toleranceM, pointBudget + 2);
      if (minPointCount === 3 && result.length < 3) {
        result = index === 0 ? reduceToTriangle(path, unwrappedPaths[0]) : [];
      }
      pointBudget -= result.length;
      if (pointBudget < 0) return null;
      results.push(result);
    }
    return results;
  }

  for (let toleranceM = 0.01; ; toleranceM *= 2) {
    const results = simplifyPaths(
      toleranceM,
      toleranceM < MAX_TOLERANCE_M ? maxPointCount : Infinity,
    );
    if (results) return results;
  }
}

function reduceToTriangle(points: LatLng[], unwrapped: LatLng[]): LatLng[] {
  const last = points.length - 1;
  return [points[0], points[findSplitIndex(unwrapped, 0, last, 0) ?? 1], points[last]];
}

/** Returns positions whose longitude does not jump at the antimeridian. */
function unwrapLongitudes(points: LatLng[]): LatLng[] {
  let previousLng = points[0]?.lng;
  for (let index = 1, count = points.length; index < count; index++) {
    const { lng } = points[index];
    if (lng - previousLng > 180 || previousLng - lng > 180) {
      let runningLng = points[0].lng;
      return points.map((point) => {
        runningLng += wrapLongitude(point.lng - runningLng);
        return { lat: point.lat, lng: runningLng };
      });
    }
    previousLng = lng;
  }
  return points;
}

/** Gives up early, with more than `maxCount` points, when that many are not enough. */
function selectPoints(
  points: LatLng[],
  unwrapped: LatLng[],
  toleranceM: number,
  maxCount: number,
): LatLng[] {
  if (points.length < 3) return points;
  const result = [points[0]];

  function appendRange(first: number, last: number, depth: number): void {
    if (result.length > maxCount) return;
    const index = last - first > 1 ? findSplitIndex(unwrapped, first, last, toleranceM) : null;
    if (index === null) {
      result.push(points[last]);
      return;
    }
    const splitIndex = depth < MAX_SPLIT_DEPTH ? index : (first + last) >> 1;
    appendRange(first, splitIndex, depth + 1);
    appendRange(splitIndex, last, depth + 1);
  }

  appendRange(0, points.length - 1, 0);
  return result;
}

/** Returns where to split a range, or null when one edge can replace it within `toleranceM`. */
function findSplitIndex(
  points: LatLng[],
  first: number,
  last: number,
  toleranceM: number,
): number | null {
  const start = points[first];
  const end = points[last];
  const { lat: startLat, lng: startLng } = start;

  // Distances are in degrees of latitude, on an equirectangular map. It is true to scale where the
  // edge is nearest to the equator, so it overstates distances elsewhere.
  const nearestLat = startLat * startLat < end.lat * end.lat ? startLat : end.lat;
  const lngScale = startLat * end.lat > 0 ? Math.cos(nearestLat * RADIANS_PER_DEGREE) : 1;
  const lngSpan = end.lng - startLng;
  const dx = lngSpan * lngScale;
  const dy = end.lat - startLat;
  const length = Math.sqrt(dx * dx + dy * dy);
  const unitX = length > 0 ? dx / length : 1;
  const unitY = length > 0 ? dy / length : 0;

  // On that map, the great circle is at most `bulge` away from the straight line.
  const bulge = (length * (lngSpan < 0 ? -lngSpan : lngSpan) * RADIANS_PER_DEGREE) / 4;
  const tolerance = toleranceM / METERS_PER_DEGREE - bulge;
  let maxSquaredDistance = tolerance > 0 ? tolerance * tolerance : bulge * bulge;
  let farthestIndex: number | null = null;

  // A sample beyond the tolerance proves that the range must be split, so the second pass searches
  // only around the farthest sample. Without one, it searches the whole range.
  let step = last - first > MAX_UNSAMPLED_COUNT ? Math.sqrt((last - first) / 2) | 0 : 1;
  let from = first + step;
  let to = last;
  for (;;) {
    for (let index = from; index < to; index += step) {
      const point = points[index];
      const x = (point.lng - startLng) * lngScale;
      const y = point.lat - startLat;
      const across = x * unitY - y * unitX;
      const along = x * unitX + y * unitY;
      let squaredDistance = across * across;
      if (along < 0) squaredDistance += along * along;
      else if (along > length) squaredDistance += (along - length) * (along - length);
      if (squaredDistance > maxSquaredDistance) {
        maxSquaredDistance = squaredDistance;
        farthestIndex = index;
      }
    }
    if (step === 1) return farthestIndex ?? (tolerance <= 0 ? (first + last) >> 1 : null);
    from = farthestIndex === null ? first + 1 : farthestIndex - step + 1;
    to = farthestIndex === null ? last : Math.min(last, farthestIndex + step);
    step = 1;
  }
}
