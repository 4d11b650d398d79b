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

/** Returns the shape that `draft` saves as, or null when it has too few distinct points. */
export function finishDraft(draft: Draft): (ShapeGeometry & ShapeMeasurement) | null {
  const { kind } = draft;
  const { maxOvershootM } = getLastSegment(draft);
  const path = simplifyDraft(draft);
  const points =
    kind === 'polygon' && maxOvershootM > 0 ? trimClosingOvershoot(path, maxOvershootM) : path;
  const geometry = normalizeGeometry({ kind, points, holes: [] });
  return geometry && { ...geometry, ...measureShape(geometry) };
}
