import { getPointDistance } from '../geometry/planar';
import type { LatLng, Point } from '../geometry/types';
import { projectPathToScreen, projectToScreen, type Viewport } from '../geometry/viewport';
import type { Draft } from '../model/draft';
import { getDraftEnd, getDraftPoints, getLastSegment } from './draft';

const CONTINUATION_RADIUS_DP = 44;

/** A loop's ends are closer together than this fraction of its greatest reach from its start. */
const MAX_LOOP_GAP_RATIO = 0.35;

/** Whether the path leaves its start and comes back to it. */
export function isLoop(points: LatLng[], viewport: Viewport): boolean {
  const path = projectPathToScreen(viewport, points);
  const reach = path.reduce((max, point) => Math.max(max, getPointDistance(path[0], point)), 0);
  const gap = getPointDistance(path[0], path[path.length - 1]);
  return gap < Math.min(CONTINUATION_RADIUS_DP, reach * MAX_LOOP_GAP_RATIO);
}

/** Whether `draft` is an outline that was traced all the way round. */
export function isTracedLoop(draft: Draft, viewport: Viewport): boolean {
  return (
    draft.kind === 'polygon' &&
    getLastSegment(draft).method === 'freehand' &&
    isLoop(getDraftPoints(draft), viewport)
  );
}

/**
 * Whether a stroke from `start` extends `draft` without a question. A neighbouring field often
 * starts at the corner where the previous one ended, so a finished loop is never extended.
 */
export function canExtendDraft(draft: Draft, start: Point, viewport: Viewport): boolean {
  const end = projectToScreen(viewport, getDraftEnd(draft));
  return getPointDistance(start, end) <= CONTINUATION_RADIUS_DP && !isTracedLoop(draft, viewport);
}
