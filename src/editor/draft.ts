import { computeDistance } from '../geometry/length';
import { simplifyToPointCount } from '../geometry/simplify';
import type { LatLng } from '../geometry/types';
import type { Draft, DraftSegment } from '../model/draft';
import { MAX_DRAFT_POINT_COUNT } from '../model/limits';
import type { ShapeKind } from '../model/shape';

/** Keeps the stored draft small, and leaves room in a shape for both ends of every segment. */
export const MAX_SEGMENT_COUNT = 400;

const TRACK_UNDO_LENGTH_M = 10;

export function getDraftPoints({ segments }: Draft): LatLng[] {
  return ([] as LatLng[]).concat(...segments.map((segment) => segment.points));
}

export function getLastSegment({ segments }: Draft): DraftSegment {
  return segments[segments.length - 1];
}

export function getDraftStart({ segments }: Draft): LatLng {
  return segments[0].points[0];
}

export function getDraftEnd(draft: Draft): LatLng {
  const { points } = getLastSegment(draft);
  return points[points.length - 1];
}

export function createVertexSegment(position: LatLng): DraftSegment {
  return {
    method: 'vertex',
    points: [position],
    maxToleranceM: 0,
    maxOvershootM: 0,
    followsGap: false,
  };
}

/** Simplifies a draft that has outgrown its stored size, leaving room to grow again. */
function limitPointCount(draft: Draft): Draft {
  const paths = draft.segments.map((segment) => segment.points);
  if (paths.reduce((count, path) => count + path.length, 0) <= MAX_DRAFT_POINT_COUNT) {
    return draft;
  }
  const simplifiedPaths = simplifyToPointCount(paths, MAX_DRAFT_POINT_COUNT * 0.75);
  const segments = draft.segments.map((segment, index) => ({
    ...segment,
    points: simplifiedPaths[index],
  }));
  return { ...draft, segments };
}

export function appendSegment(draft: Draft | null, kind: ShapeKind, segment: DraftSegment): Draft {
  return limitPointCount({ kind, segments: [...(draft?.segments ?? []), segment] });
}

export function replaceLastPoints(draft: Draft, points: LatLng[]): Draft {
  const segments = [...draft.segments.slice(0, -1), { ...getLastSegment(draft), points }];
  return limitPointCount({ ...draft, segments });
}

/** Returns how many points of a GPS track remain without about its last 10 m. */
function countRemainingTrackPoints(points: LatLng[]): number {
  let remainingCount = points.length;
  let removedLengthM = 0;
  while (remainingCount > 1 && removedLengthM < TRACK_UNDO_LENGTH_M) {
    removedLengthM += computeDistance(points[remainingCount - 1], points[remainingCount - 2]);
    remainingCount -= 1;
  }
  return removedLengthM < TRACK_UNDO_LENGTH_M ? 0 : remainingCount;
}

/** Removes the last stroke, the last vertex, or the end of a track. Null when nothing is left. */
export function undoDraftStep(draft: Draft): Draft | null {
  const { method, points } = getLastSegment(draft);
  const remainingCount = method === 'gpsTrack' ? countRemainingTrackPoints(points) : 0;
  if (remainingCount > 0) {
    return replaceLastPoints(draft, points.slice(0, remainingCount));
  }
  return draft.segments.length > 1 ? { ...draft, segments: draft.segments.slice(0, -1) } : null;
}

/** Whether one Undo leaves part of `draft`. */
export function hasSeveralSteps(draft: Draft): boolean {
  return undoDraftStep(draft) !== null;
}

/** Returns the stretches over which the position was unknown. */
export function getDraftGaps({ segments }: Draft): [LatLng, LatLng][] {
  return segments.flatMap((segment, index): [LatLng, LatLng][] => {
    const previousPoint = segments[index - 1]?.points.at(-1);
    return segment.followsGap && previousPoint ? [[previousPoint, segment.points[0]]] : [];
  });
}

/** Returns the draft's points, divided at each gap. */
export function splitDraftAtGaps({ segments }: Draft): LatLng[][] {
  const paths: LatLng[][] = [];
  for (const { followsGap, points } of segments) {
    const precedingPoints = followsGap ? [] : (paths.pop() ?? []);
    paths.push(precedingPoints.concat(points));
  }
  return paths;
}
