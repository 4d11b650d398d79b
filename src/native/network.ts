import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../services/device';

export function createNetworkService(): NetworkService {
  // By default the library polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected === false)),
  };
}
