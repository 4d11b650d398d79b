import type { LatLng } from '../geometry/types';
import type { ShapeKind } from './shape';

export const INPUT_METHODS = ['freehand', 'vertex', 'gpsTrack'] as const;

export type InputMethod = (typeof INPUT_METHODS)[number];

/** One freehand stroke, one tapped vertex, or one uninterrupted GPS track. */
export interface DraftSegment {
  method: InputMethod;
  points: LatLng[];
  /** Upper bound for the simplification tolerance. 0 keeps `points` exact. */
  maxToleranceM: number;
  /** How far past the draft's start this segment may run and still be trimmed as an overshoot. */
  maxOvershootM: number;
  /** Whether the position was unknown between the previous segment and this one. */
  followsGap: boolean;
}

/** A shape that is being drawn. No list is empty, and `MAX_DRAFT_POINT_COUNT` caps the points. */
export interface Draft {
  kind: ShapeKind;
  segments: DraftSegment[];
}
