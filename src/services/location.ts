import type { LatLng } from '../geometry/types';

export type LocationAccess = 'precise' | 'approximate' | 'denied';

export interface LocationFix extends LatLng {
  accuracyM: number;
  timestampMs: number;
}

export interface LocationService {
  /** Prompts for foreground access, precise where the user allows it, unless already decided. */
  requestAccess(): Promise<LocationAccess>;
  /** Rejects when no position is available. May never settle, so callers add a timeout. */
  getCurrentFix(access: Exclude<LocationAccess, 'denied'>): Promise<LocationFix>;
  /** Reports about one fix a second. Needs precise access. Returns the unsubscribe function. */
  watchFixes(listener: (fix: LocationFix) => void): () => void;
}
