import type { LocationFix, LocationService } from '../../src/services/location';
import type { PreviewControls } from '../controls';
import { getScenario } from '../scenario';
import { LANDSCAPE_ORIGIN } from './map/landscape';

const FIX_INTERVAL_MS = 1_000;
const ACCURACIES_M = { precise: 4, approximate: 2_000 };

const listeners = new Set<(fix: LocationFix) => void>();
let emittedFix: LocationFix | undefined;

function createFix(): LocationFix {
  return { ...LANDSCAPE_ORIGIN, accuracyM: ACCURACIES_M.precise, timestampMs: Date.now() };
}

/** The device stands still until the first call, and then reports only the emitted fixes. */
export const emitFix: PreviewControls['emitFix'] = (fields) => {
  const fix = { ...createFix(), ...fields };
  emittedFix = fix;
  listeners.forEach((listener) => listener(fix));
};

export const location: LocationService = {
  async requestAccess() {
    const state = getScenario().location;
    return state === 'denied' || state === 'approximate' ? state : 'precise';
  },
  async getCurrentFix(access) {
    const state = getScenario().location;
    if (state === 'timeout') {
      return new Promise(() => {});
    }
    if (state === 'denied' || state === 'unavailable') {
      throw new Error('POSITION_UNAVAILABLE');
    }
    return { ...(emittedFix ?? createFix()), accuracyM: ACCURACIES_M[access] };
  },
  watchFixes(listener) {
    listeners.add(listener);
    const timer = setInterval(() => {
      if (!emittedFix && !getScenario().location) {
        listener(createFix());
      }
    }, FIX_INTERVAL_MS);
    return () => {
      listeners.delete(listener);
      clearInterval(timer);
    };
  },
};
