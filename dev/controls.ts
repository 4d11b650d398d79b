import type { Viewport } from '../src/geometry/viewport';
import type { LocationFix } from '../src/services/location';
import type { MapAnnotation, MapShape } from '../src/services/map';
import type { Scenario } from './scenario';

export interface MapState {
  viewport: Viewport;
  shapes: readonly MapShape[];
  annotations: Omit<MapAnnotation, 'content'>[];
  /** The map is ready, is not moving, and has reported its region. */
  isSettled: boolean;
}

/** What browser tests and the developer console can do through `window.preview`. */
export interface PreviewControls {
  setScenario(patch: Scenario): void;
  emitFix(fix: Pick<LocationFix, 'lat' | 'lng'> & Partial<LocationFix>): void;
  /** Describes the map that was mounted last. */
  getMapState(): MapState | undefined;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
