import { wrapLongitude } from './earth';
import { interpolateArc } from './sphere';
import type { LatLng } from './types';

/** Over this longitude span, a straight line on the map is within 0.4 m of the great circle. */
const MIN_STEP_DEGREES = 0.05;
const MAX_STEPS_PER_EDGE = 64;
const MAX_ADDED_POINT_COUNT = 2_000;

/**
 * Adds points along long edges, so that straight lines on a Mercator map follow the great circles
 * that are measured. Returns `points` itself when no edge is long.
 */
export function densifyPath(points: LatLng[], isClosed: boolean): LatLng[] {
  const edgeCount = isClosed ? points.length : points.length - 1;
  let longEdgeSpan = 0;
  for (let index = 0; index < edgeCount; index++) {
    const lngDifference = points[(index + 1) % points.length].lng - points[index].lng;
    if (lngDifference > MIN_STEP_DEGREES || lngDifference < -MIN_STEP_DEGREES) {
      longEdgeSpan += Math.abs(wrapLongitude(lngDifference));
    }
  }
  if (longEdgeSpan <= MIN_STEP_DEGREES) return points;

  const stepDegrees = Math.max(MIN_STEP_DEGREES, longEdgeSpan / MAX_ADDED_POINT_COUNT);
  return points.flatMap((start, index) => {
    if (index === edgeCount) return [start];
    const end = points[(index + 1) % points.length];
    const span = Math.abs(wrapLongitude(end.lng - start.lng));
    const stepCount = Math.min(MAX_STEPS_PER_EDGE, Math.ceil(span / stepDegrees));
    const edgePoints = [start];
    for (let step = 1; step < stepCount; step++) {
      edgePoints.push(interpolateArc(start, end, step / stepCount));
    }
    return edgePoints;
  });
}
