import { act } from '@testing-library/react-native';

/**
 * `access` is the user's answer to the prompt. `failure` is 'unavailable' or 'timeout'. Tests may
 * assign all three fields at any time.
 */
export function createFakeLocation({
  access = 'precise',
  position = { lat: 46.0005, lng: 14.0005 },
  failure = null,
} = {}) {
  const listeners = new Set();
  const createFix = (fields) => ({ accuracyM: 4, timestampMs: Date.now(), ...fields });

  const location = {
    access,
    position,
    failure,
    requestAccess: jest.fn(async () => location.access),
    async getCurrentFix(requestedAccess) {
      if (location.failure === 'timeout') {
        return new Promise(() => {});
      }
      const isGranted = location.access === 'precise' || location.access === requestedAccess;
      if (location.failure || !isGranted) {
        throw new Error('POSITION_UNAVAILABLE');
      }
      return createFix({
        ...location.position,
        accuracyM: requestedAccess === 'precise' ? 4 : 2_000,
      });
    },
    watchFixes(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isWatched: () => listeners.size > 0,
    async emitFix(fields) {
      if (location.access === 'precise') {
        await act(async () => listeners.forEach((listener) => listener(createFix(fields))));
      }
    },
  };
  return location;
}
