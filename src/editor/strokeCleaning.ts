import { findSegmentIntersection, getPointDistance } from '../geometry/planar';
import type { Point } from '../geometry/types';

/** A loop this small comes from a finger that trembles while it pauses, and is too small to see. */
const MAX_TREMOR_LOOP_DP = 12;

/** Bounds the work for one sample. */
const MAX_LOOP_POINT_COUNT = 24;

/** Appends `point` to `path`, and removes the tiny loop that it closes, if any. */
export function appendWithoutTremor(path: Point[], point: Point): void {
  const last = path[path.length - 1];
  const minIndex = Math.max(1, path.length - MAX_LOOP_POINT_COUNT);
  let loop: { startIndex: number; crossing: Point } | null = null;
  for (let index = path.length - 2; index >= minIndex; index--) {
    if (getPointDistance(path[index], last) > MAX_TREMOR_LOOP_DP) {
      break;
    }
    const crossing = findSegmentIntersection(path[index - 1], path[index], last, point);
    if (crossing) {
      loop = { startIndex: index, crossing };
    }
  }
  if (loop) {
    path.splice(loop.startIndex, Infinity, loop.crossing);
  }
  path.push(point);
}

/**
 * Drops the start of `path` up to its closest approach to `joint`. A stroke that continues another
 * often retraces the end of it, which would double the length there and cross itself.
 */
export function trimRetracedStart(path: Point[], joint: Point): Point[] {
  const maxDistance = getPointDistance(path[0], joint) + MAX_TREMOR_LOOP_DP;
  let startIndex = 0;
  for (let index = 1; index < path.length; index++) {
    const distance = getPointDistance(path[index], joint);
    if (distance > maxDistance) {
      break;
    }
    if (distance < getPointDistance(path[startIndex], joint)) {
      startIndex = index;
    }
  }
  return path.slice(startIndex);
}
