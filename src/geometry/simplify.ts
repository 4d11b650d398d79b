import { projectToLocalPlane } from './localPlane';
import type { LatLng, Point } from './types';

/**
 * Douglas-Peucker is quadratic on a zig-zag, where each split removes one point. Ranges nested
 * deeper than this are split in the middle, which keeps the tolerance and bounds the cost.
 */
const MAX_SPLIT_DEPTH = 48;

/** Applies Douglas-Peucker. Keeps both ends and returns the input's point objects. */
export function simplifyPath(points: readonly LatLng[], toleranceM: number): LatLng[] {
  return selectPoints(points, rankPoints(points, toleranceM), toleranceM);
}

interface PointCountOptions {
  initialToleranceM?: number;
  /** 3 for rings. The first path keeps this many points; another that would not becomes empty. */
  minPointCount?: 2 | 3;
}

/**
 * Returns `paths` unchanged if they hold at most `maxPointCount` points in all. Otherwise it
 * simplifies them with one tolerance, which it doubles until they fit or only their ends are left.
 */
export function simplifyToPointCount(
  paths: LatLng[][],
  maxPointCount: number,
  { initialToleranceM = 0.01, minPointCount = 2 }: PointCountOptions = {},
): LatLng[][] {
  if (paths.reduce((count, path) => count + path.length, 0) <= maxPointCount) return paths;
  let toleranceM = Math.max(initialToleranceM, 1e-6);
  const rankings = paths.map((path) => rankPoints(path, toleranceM));
  if (minPointCount === 3) retainFarthestPoint(rankings[0]);

  const countPoints = (deviations: number[]) => {
    const count = deviations.reduce((sum, deviation) => sum + Number(deviation > toleranceM), 0);
    return minPointCount === 3 && count < 3 ? 0 : count;
  };
  const countAllPoints = () => rankings.reduce((sum, ranking) => sum + countPoints(ranking), 0);
  while (toleranceM < 1e9 && countAllPoints() > maxPointCount) toleranceM *= 2;

  return paths.map((path, index) =>
    countPoints(rankings[index]) > 0 ? selectPoints(path, rankings[index], toleranceM) : [],
  );
}

function retainFarthestPoint(deviations: number[]): void {
  let farthestIndex = 1;
  for (let index = 2; index < deviations.length - 1; index++) {
    if (deviations[index] > deviations[farthestIndex]) farthestIndex = index;
  }
  deviations[farthestIndex] = Infinity;
}

function selectPoints(points: readonly LatLng[], deviations: number[], toleranceM: number) {
  return points.filter((_, index) => deviations[index] > toleranceM);
}

/** Returns for each point the tolerance in metres below which it is kept, or 0 below `toleranceM`. */
function rankPoints(positions: readonly LatLng[], toleranceM: number): number[] {
  const [points] = projectToLocalPlane([positions]).paths;
  const deviations = new Array<number>(points.length).fill(0);
  if (points.length === 0) return deviations;

  function splitRange(first: number, last: number, parentDeviation: number, depth: number): void {
    const { index, distance } = findFarthestPoint(points, first, last);
    if (distance <= toleranceM) return;
    const splitIndex = depth < MAX_SPLIT_DEPTH ? index : (first + last) >> 1;
    const deviation = distance < parentDeviation ? distance : parentDeviation;
    deviations[splitIndex] = deviation;
    if (splitIndex - first > 1) splitRange(first, splitIndex, deviation, depth + 1);
    if (last - splitIndex > 1) splitRange(splitIndex, last, deviation, depth + 1);
  }

  deviations[0] = deviations[points.length - 1] = Infinity;
  splitRange(0, points.length - 1, Infinity, 0);
  return deviations;
}

/** Finds the point between `first` and `last` that is farthest from the segment that joins them. */
function findFarthestPoint(points: Point[], first: number, last: number) {
  const { x: startX, y: startY } = points[first];
  const dx = points[last].x - startX;
  const dy = points[last].y - startY;
  const length = Math.sqrt(dx * dx + dy * dy);
  const unitX = length > 0 ? dx / length : 1;
  const unitY = length > 0 ? dy / length : 0;
  let farthestIndex = first;
  let maxSquaredDistance = 0;
  for (let index = first + 1; index < last; index++) {
    const point = points[index];
    const x = point.x - startX;
    const y = point.y - startY;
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
  return { index: farthestIndex, distance: Math.sqrt(maxSquaredDistance) };
}
