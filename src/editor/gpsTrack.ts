import { computeDistance } from '../geometry/length';
import type { Draft } from '../model/draft';
import type { ShapeKind } from '../model/shape';
import { MAX_TRACK_OVERSHOOT_M } from '../model/shapeGeometry';
import type { LocationFix } from '../services/location';
import { appendSegment, getDraftEnd, getLastSegment, replaceLastPoints } from './draft';

const MAX_ACCURACY_M = 25;
const MIN_STEP_M = 3;
const TOLERANCE_M = 1;

/** Without a usable fix for this long, the signal counts as lost. */
export const SIGNAL_TIMEOUT_MS = 10_000;

/** An interruption over a shorter distance is not worth showing. */
const MIN_GAP_LENGTH_M = 10;

export function isFixUsable({ accuracyM }: LocationFix): boolean {
  return accuracyM <= MAX_ACCURACY_M;
}

/**
 * Returns `draft` extended to the usable `fix`, or `draft` itself when the move is too short.
 * `wasInterrupted` tells that the position was not followed since the draft's last point.
 */
export function appendFix(
  draft: Draft | null,
  kind: ShapeKind,
  fix: LocationFix,
  wasInterrupted: boolean,
): Draft {
  const position = { lat: fix.lat, lng: fix.lng };
  const stepM = draft ? computeDistance(getDraftEnd(draft), position) : 0;
  if (draft && stepM < Math.max(MIN_STEP_M, fix.accuracyM)) {
    return draft;
  }
  const followsGap = wasInterrupted && stepM >= MIN_GAP_LENGTH_M;
  if (draft && getLastSegment(draft).method === 'gpsTrack' && !followsGap) {
    return replaceLastPoints(draft, [...getLastSegment(draft).points, position]);
  }
  return appendSegment(draft, kind, {
    method: 'gpsTrack',
    points: [position],
    maxToleranceM: TOLERANCE_M,
    maxOvershootM: MAX_TRACK_OVERSHOOT_M,
    followsGap,
  });
}
