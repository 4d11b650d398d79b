import { computeDistance } from '../geometry/length';
import { getPointDistance } from '../geometry/planar';
import type { LatLng, Point } from '../geometry/types';
import { projectPathToScreen, projectToScreen, type Viewport } from '../geometry/viewport';
import type { Draft, DraftSegment } from '../model/draft';
import {
  appendSegment,
  getDraftEnd,
  getDraftGaps,
  getDraftPoints,
  getDraftStart,
  getLastSegment,
} from './draft';

const CONTINUATION_RADIUS_DP = 44;

/** A loop returns to within this fraction of its greatest distance from its start. */
const MAX_LOOP_GAP_RATIO = 0.35;

/** Whether the path leaves its start and comes back to it. */
export function isLoop(points: LatLng[], viewport: Viewport): boolean {
  const path = projectPathToScreen(viewport, points);
  const distances = path.map((point) => getPointDistance(path[0], point));
  const reach = distances.reduce((max, distance) => Math.max(max, distance));
  // The closest approach after the farthest point, since the path may run on past its start.
  const gap = distances
    .slice(distances.indexOf(reach))
    .reduce((min, distance) => Math.min(min, distance));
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

function reverseSegment(segment: DraftSegment): DraftSegment {
  return { ...segment, points: [...segment.points].reverse() };
}

/** Joins a stroke that was drawn in either direction, and at either end of a line. */
export function joinNearestEnds(draft: Draft, segment: DraftSegment): Draft {
  const { kind, segments } = draft;
  const drafts = [draft];
  if (kind === 'polyline' && getDraftGaps(draft).length === 0) {
    drafts.push({ kind, segments: segments.map(reverseSegment).reverse() });
  }
  const options = drafts.flatMap((head) =>
    [segment, reverseSegment(segment)].map((tail) => {
      const jointM = computeDistance(getDraftEnd(head), tail.points[0]);
      const closingM = computeDistance(tail.points[tail.points.length - 1], getDraftStart(head));
      return { head, tail, addedLengthM: kind === 'polygon' ? jointM + closingM : jointM };
    }),
  );
  const [{ head, tail }] = options.sort((a, b) => a.addedLengthM - b.addedLengthM);
  return appendSegment(head, kind, tail);
}
