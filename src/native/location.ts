import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { LocationAccess, LocationFix, LocationService } from '../services/location';
import { withTimeout } from '../services/withTimeout';

const FIX_INTERVAL_MS = 1000;
const MAX_FIX_AGE_MS = 10_000;
/** Switches the receiver off after the caller has stopped waiting. */
const CURRENT_FIX_TIMEOUT_MS = 30_000;

interface Subscriber {
  listener(fix: LocationFix): void;
  isPrecise: boolean;
}

async function requestIosAccess(): Promise<LocationAccess> {
  if ((await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) !== RESULTS.GRANTED) {
    return 'denied';
  }
  return (await checkLocationAccuracy()) === 'full' ? 'precise' : 'approximate';
}

async function requestAndroidAccess(): Promise<LocationAccess> {
  // Android 12 and later ignore a request for fine location that does not include coarse.
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  if (statuses[ACCESS_FINE_LOCATION] === RESULTS.GRANTED) {
    return 'precise';
  }
  return statuses[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED ? 'approximate' : 'denied';
}

/** iOS ignores `maximumAge` in a watch, and marks an invalid fix with a negative accuracy. */
function isUsablePosition({ coords, timestamp }: GeolocationResponse): boolean {
  const isStale = Platform.OS === 'ios' && Date.now() - timestamp > MAX_FIX_AGE_MS;
  return coords.accuracy >= 0 && !isStale;
}

/**
 * Serves every caller from one native watch. The library's `getCurrentPosition` ends a running
 * watch on iOS, and two overlapping calls can crash Android.
 */
export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The library falls back to the platform provider on a phone without Play Services.
    locationProvider: 'playServices',
  });

  const subscribers = new Set<Subscriber>();
  let watch: { id: number; isPrecise: boolean } | null = null;

  function publishPosition(position: GeolocationResponse) {
    if (isUsablePosition(position)) {
      const { latitude, longitude, accuracy } = position.coords;
      const timestampMs = position.timestamp;
      const fix = { lat: latitude, lng: longitude, accuracyM: accuracy, timestampMs };
      subscribers.forEach(({ listener }) => listener(fix));
    }
  }

  function updateWatch() {
    // High accuracy fails on Android when only approximate access is granted.
    const isPrecise = [...subscribers].some((subscriber) => subscriber.isPrecise);
    if (watch && (subscribers.size === 0 || watch.isPrecise !== isPrecise)) {
      Geolocation.clearWatch(watch.id);
      watch = null;
    }
    if (!watch && subscribers.size > 0) {
      // Both platforms report an error for a briefly lost signal, and then continue.
      const ignoreError = () => {};
      const id = Geolocation.watchPosition(publishPosition, ignoreError, {
        enableHighAccuracy: isPrecise,
        distanceFilter: 0,
        interval: FIX_INTERVAL_MS,
        maximumAge: MAX_FIX_AGE_MS,
      });
      watch = { id, isPrecise };
    }
  }

  function addSubscriber(subscriber: Subscriber) {
    subscribers.add(subscriber);
    updateWatch();
    return () => {
      subscribers.delete(subscriber);
      updateWatch();
    };
  }

  return {
    requestAccess: () => (Platform.OS === 'ios' ? requestIosAccess() : requestAndroidAccess()),
    getCurrentFix(access) {
      let unsubscribe: () => void;
      const nextFix = new Promise<LocationFix>((resolve) => {
        unsubscribe = addSubscriber({ listener: resolve, isPrecise: access === 'precise' });
      });
      return withTimeout(nextFix, CURRENT_FIX_TIMEOUT_MS).finally(() => unsubscribe());
    },
    watchFixes: (listener) => addSubscriber({ listener, isPrecise: true }),
  };
}
