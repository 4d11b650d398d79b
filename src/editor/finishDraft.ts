import { computeDistance } from '../geometry/length';
import { trimClosingOvershoot } from '../geometry/overshoot';
import { estimateRing } from '../geometry/ringEstimate';
import { simplifyPath, simplifyToPointCount } from '../geometry/simplify';
import type { LatLng } from '../geometry/types';
import type { Draft } from '../model/draft';
import { MAX_SHAPE_POINT_COUNT } from '../model/limits';
import type { ShapeGeometry, ShapeMeasurement } from '../model/shape';
import { measureShape, normalizeGeometry } from '../model/shapeGeometry';
import { getDraftPoints, getLastSegment } from './draft';

/** Bounds the area lost to simplification. A fixed 1 m tolerance loses 9 % of a 10 m garden. */
const MAX_AREA_LOSS_RATIO = 0.005;

const MIN_WIDTH_M = 0.01;

function getAreaToleranceM(draft: Draft): number {
  if (draft.kind === 'polyline') {
    return Infinity;
  }
  const { signedAreaM2, perimeterM } = estimateRing(getDraftPoints(draft));
  return perimeterM === 0 ? Infinity : (MAX_AREA_LOSS_RATIO * Math.abs(signedAreaM2)) / perimeterM;
}

/** Simplifies each segment by itself, so that a placed vertex stays exact. */
function simplifyDraft(draft: Draft): LatLng[] {
  const areaToleranceM = getAreaToleranceM(draft);
  const paths = draft.segments.map(({ points, maxToleranceM }) =>
    simplifyPath(points, Math.min(maxToleranceM, areaToleranceM)),
  );
  return simplifyToPointCount(paths, MAX_SHAPE_POINT_COUNT).flat();
}

function closeRing(draft: Draft, path: LatLng[]): LatLng[] {
  const { maxOvershootM, points: lastPoints } = getLastSegment(draft);
  if (maxOvershootM === 0) {
    return path;
  }
  const ring = trimClosingOvershoot(path, maxOvershootM);
  if (draft.segments[0].method !== 'vertex' || ring[0] === path[0]) {
    return ring;
  }
  // The trim closed the ring beside a placed vertex, which must stay: the tail gives way instead.
  let endIndex = path.length;
  while (
    path[endIndex - 1] !== lastPoints[0] &&
    computeDistance(path[0], path[endIndex - 1]) < maxOvershootM
  ) {
    endIndex -= 1;
  }
  return path.slice(0, endIndex);
}

/** Whether a polygon is narrower than its input can resolve, as after one straight stroke. */
function isSliver(draft: Draft, { areaM2, lengthM }: ShapeMeasurement): boolean {
  const { method, maxToleranceM } = getLastSegment(draft);
  const minWidthM = method === 'freehand' ? maxToleranceM : MIN_WIDTH_M;
  return areaM2 !== null && (2 * areaM2) / lengthM < minWidthM;
}

/** Returns the shape that `draft` saves as, or null when it is too short to be one. */
export function finishDraft(draft: Draft): (ShapeGeometry & ShapeMeasurement) | null {
  const { kind } = draft;
  const path = simplifyDraft(draft);
  const points = kind === 'polygon' ? closeRing(draft, path) : path;
  const geometry = normalizeGeometry({ kind, points, holes: [] });
  const shape = geometry && { ...geometry, ...measureShape(geometry) };
  return shape && !isSliver(draft, shape) ? shape : null;
}
