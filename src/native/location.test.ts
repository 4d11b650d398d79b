import { device, nativeModules, setPlatform } from '../../test/native/nativeModules';
import { DeviceEventEmitter } from 'react-native';
import Geolocation from '@react-native-community/geolocation';
import { createLocationService } from './location';

const IOS_PERMISSION = 'ios.permission.LOCATION_WHEN_IN_USE';
const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const { setConfiguration, startObserving, stopObserving } = nativeModules.RNCGeolocation;
const watchPosition = jest.spyOn(Geolocation, 'watchPosition');

beforeEach(() => void jest.useFakeTimers());

afterEach(() => {
  watchPosition.mock.results.forEach(({ value: watchId }) => Geolocation.clearWatch(watchId));
  jest.useRealTimers();
});

function emitPosition({ accuracy = 4, ageMs = 0 } = {}) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 46, longitude: 14, accuracy },
    timestamp: Date.now() - ageMs,
  });
}

test.each([
  ['granted', 'full', 'precise'],
  ['granted', 'reduced', 'approximate'],
  ['blocked', 'full', 'denied'],
  ['unavailable', 'full', 'denied'],
])('on iOS, %s with %s accuracy is %s', async (status, accuracy, expectedAccess) => {
  device.permissions[IOS_PERMISSION] = status;
  device.locationAccuracy = accuracy;
  expect(await createLocationService().requestAccess()).toBe(expectedAccess);
});

test.each([
  ['granted', 'granted', 'precise'],
  ['denied', 'granted', 'approximate'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'denied'],
])('on Android, fine %s with coarse %s is %s', async (fine, coarse, expectedAccess) => {
  setPlatform('android');
  device.permissions = { [FINE_PERMISSION]: fine, [COARSE_PERMISSION]: coarse };
  expect(await createLocationService().requestAccess()).toBe(expectedAccess);
});

test('the library neither prompts by itself nor runs in the background', () => {
  createLocationService();
  expect(setConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
});

test('the current fix is the next position, after which the receiver stops', async () => {
  const fix = createLocationService().getCurrentFix('precise');
  emitPosition();
  expect(await fix).toEqual({ lat: 46, lng: 14, accuracyM: 4, timestampMs: Date.now() });
  expect(stopObserving).toHaveBeenCalledTimes(1);
});

test('approximate access does not request high accuracy', () => {
  createLocationService().getCurrentFix('approximate');
  expect(startObserving.mock.lastCall[0].enableHighAccuracy).toBe(false);
});

test('without a position the current fix rejects and the receiver stops', async () => {
  const assertion = expect(createLocationService().getCurrentFix('precise')).rejects.toThrow();
  await jest.runAllTimersAsync();
  await assertion;
  expect(stopObserving).toHaveBeenCalledTimes(1);
});

test('a watch continues after a request for the current fix', async () => {
  const location = createLocationService();
  const listener = jest.fn();
  location.watchFixes(listener);
  const fix = location.getCurrentFix('precise');
  emitPosition();
  await fix;
  emitPosition();
  expect(listener).toHaveBeenCalledTimes(2);
  expect(stopObserving).not.toHaveBeenCalled();
});

test('a watch raises the accuracy of a pending approximate request', () => {
  const location = createLocationService();
  location.getCurrentFix('approximate');
  location.watchFixes(jest.fn());
  expect(startObserving.mock.lastCall[0]).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
  });
});

test('a watch continues after a lost signal', () => {
  const listener = jest.fn();
  createLocationService().watchFixes(listener);
  DeviceEventEmitter.emit('geolocationError', { code: 2, message: 'Location not available' });
  emitPosition();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing stops the receiver', () => {
  const unsubscribe = createLocationService().watchFixes(jest.fn());
  unsubscribe();
  expect(stopObserving).toHaveBeenCalledTimes(1);
});

test.each([
  ['a cached', { ageMs: 300_000 }],
  ['an invalid', { accuracy: -1 }],
])('on iOS %s position is dropped', (_description, position) => {
  const listener = jest.fn();
  createLocationService().watchFixes(listener);
  emitPosition(position);
  expect(listener).not.toHaveBeenCalled();
});

test('on Android a position is kept when the clock differs from satellite time', () => {
  setPlatform('android');
  const listener = jest.fn();
  createLocationService().watchFixes(listener);
  emitPosition({ ageMs: 300_000 });
  expect(listener).toHaveBeenCalledTimes(1);
});
