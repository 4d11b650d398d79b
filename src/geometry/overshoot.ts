import { computeDistance } from './length';
import { projectToLocalPlane } from './localPlane';
import {
  findSegmentIntersection,
  getDistanceToSegment,
  getNearestFraction,
  getPointDistance,
  interpolatePoint,
} from './planar';
import type { LatLng, Point } from './types';

/** In a small loop, only this share of its radius around the start counts as the closing zone. */
const MAX_ZONE_SHARE = 0.4;

/** A vertex that is this close to a computed point is used instead of it, and stays exact. */
const MIN_EDGE_M = 0.01;

/** The number of points sampled to estimate how far the loop extends from its start. */
const EXTENT_SAMPLE_COUNT = 16;

/**
 * Turns a traced loop that ends within `maxDistanceM` of its start into a ring, without the part
 * that runs past the start. Nothing farther from the start changes, so a real crossing remains.
 * The points that are kept are the input's objects.
 */
export function trimClosingOvershoot(points: LatLng[], maxDistanceM: number): LatLng[] {
  if (points.length < 4) return points;
  const radiusM = Math.min(maxDistanceM, MAX_ZONE_SHARE * estimateExtent(points));
  const isInZone = (index: number) => computeDistance(points[0], points[index]) < radiusM;
  if (!isInZone(points.length - 1)) return points;

  // The head and the tail each include the first point outside the zone.
  let headEnd = 1;
  while (isInZone(headEnd)) headEnd++;
  let tailStart = points.length - 1;
  while (isInZone(tailStart)) tailStart--;
  if (headEnd >= tailStart) return points;

  const paths = [points.slice(0, headEnd + 1), points.slice(tailStart)];
  const plane = projectToLocalPlane(paths);
  const [head, tail] = plane.paths;
  const zone = { center: head[0], radiusM };
  const crossesHead = tail.some(
    (end, index) => index > 0 && findLastCrossing(tail[index - 1], end, head, 0, zone),
  );
  const joint = removeLoops(
    [...(crossesHead ? tail : cutAtApproach(tail, head[0])), ...head],
    zone,
  );

  const positions = paths.flat();
  const planePoints = plane.paths.flat();
  const jointPositions = joint.map(
    (point) => positions[planePoints.indexOf(point)] ?? plane.unproject(point),
  );
  const headIndex = joint.findIndex((point) => head.includes(point));
  return jointPositions
    .slice(headIndex)
    .concat(points.slice(headEnd + 1, tailStart), jointPositions.slice(0, headIndex));
}

interface Zone {
  center: Point;
  radiusM: number;
}

function estimateExtent(points: LatLng[]): number {
  const step = Math.ceil(points.length / EXTENT_SAMPLE_COUNT);
  let extentM = 0;
  for (let index = step; index < points.length; index += step) {
    extentM = Math.max(extentM, computeDistance(points[0], points[index]));
  }
  return extentM;
}

/** Drops the points of `tail` that follow its closest approach to `start`. */
function cutAtApproach(tail: Point[], start: Point): Point[] {
  const distances = tail
    .slice(1)
    .map((end, index) => getDistanceToSegment(start, tail[index], end));
  const index = distances.indexOf(Math.min(...distances));
  const keptPoints = tail.slice(0, index + 1);
  if (distances[index] < MIN_EDGE_M) return keptPoints;
  const [from, to] = tail.slice(index);
  const fraction = getNearestFraction(start, from, to);
  return [...keptPoints, fraction === 1 ? to : interpolatePoint(from, to, fraction)];
}

/** Follows `path`, and at each crossing inside `zone` continues on the later edge. */
function removeLoops(path: Point[], zone: Zone): Point[] {
  const result = [path[0]];
  for (let index = 1; index < path.length; index++) {
    const crossing = findLastCrossing(
      result[result.length - 1],
      path[index],
      path,
      index + 1,
      zone,
    );
    if (crossing) index = crossing.edgeIndex;
    result.push(crossing?.point ?? path[index]);
  }
  return result;
}

/** Finds the last edge of `path`, from `firstEdgeIndex` on, that meets `a`-`b` inside `zone`. */
function findLastCrossing(a: Point, b: Point, path: Point[], firstEdgeIndex: number, zone: Zone) {
  for (let edgeIndex = path.length - 2; edgeIndex >= firstEdgeIndex; edgeIndex--) {
    const point = findSegmentIntersection(a, b, path[edgeIndex], path[edgeIndex + 1]);
    if (!point || getPointDistance(point, zone.center) > zone.radiusM) continue;
    const vertex = [path[edgeIndex], b].find((end) => getPointDistance(end, point) < MIN_EDGE_M);
    return { point: vertex ?? point, edgeIndex };
  }
  return null;
}
