import { simplifyToPointCount } from '../geometry/simplify';
import { isSamePosition } from '../geometry/sphere';
import type { LatLng } from '../geometry/types';
import { MAX_SHAPE_POINT_COUNT } from '../model/limits';
import type { ShapeKind } from '../model/shape';
import type { Task } from './task';

/** Simplifying this many points takes about a time slice on a phone. */
const SECTION_POINT_COUNT = 20_000;

/** Repeated points and a ring's closing point do not count, because dropping them loses nothing. */
export function exceedsPointCap(kind: ShapeKind, paths: LatLng[][]): boolean {
  let count = 0;
  for (const path of paths) {
    let previous = kind === 'polygon' ? path[path.length - 1] : null;
    for (const point of path) {
      if ((!previous || !isSamePosition(previous, point)) && ++count > MAX_SHAPE_POINT_COUNT) {
        return true;
      }
      previous = point;
    }
  }
  return false;
}

/**
 * Replaces each very long path with a shorter one, a section at a time, so that the final
 * simplification does not block the UI. Each section may keep as many points as the whole shape.
 */
export async function reduceLongPaths(shapes: { paths: LatLng[][] }[], task: Task): Promise<void> {
  for (const [shapeIndex, { paths }] of shapes.entries()) {
    for (let pathIndex = 0; pathIndex < paths.length; pathIndex++) {
      while (paths[pathIndex].length > 2 * SECTION_POINT_COUNT) {
        const sections: LatLng[][] = [];
        for (let start = 0; start < paths[pathIndex].length; start += SECTION_POINT_COUNT) {
          const section = paths[pathIndex].slice(start, start + SECTION_POINT_COUNT);
          sections.push(simplifyToPointCount([section], MAX_SHAPE_POINT_COUNT)[0]);
          await task.reportProgress(shapeIndex / shapes.length);
        }
        paths[pathIndex] = sections.flat();
      }
    }
  }
}
