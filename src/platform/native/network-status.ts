import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../platform';

export function createNetworkStatus(): NetworkStatus {
  // By default the library polls a third-party URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      // isConnected is null while the state is unknown.
      return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    },
  };
}
