import { device } from '../../test/native/nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { createNetworkService } from './network';

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
});

afterEach(() => void jest.useRealTimers());

async function subscribeToNetwork() {
  const listener = jest.fn();
  const unsubscribe = createNetworkService().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
}

function emitConnectionChange(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

test.each([
  [true, false],
  [false, true],
  [null, false],
])('isConnected %s is reported as isOffline %s', async (isConnected, expectedIsOffline) => {
  device.isConnected = isConnected;
  const { listener } = await subscribeToNetwork();
  expect(listener).toHaveBeenLastCalledWith(expectedIsOffline);
});

test('a lost connection is reported', async () => {
  const { listener } = await subscribeToNetwork();
  emitConnectionChange(false);
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('nothing is reported after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeToNetwork();
  unsubscribe();
  emitConnectionChange(false);
  expect(listener).not.toHaveBeenCalledWith(true);
});

test('no server is polled for reachability', async () => {
  await subscribeToNetwork();
  emitConnectionChange(true);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(fetch).not.toHaveBeenCalled();
});
