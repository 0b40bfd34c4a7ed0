import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/device/networkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      // An unknown state (null) counts as online, so that requests are still tried.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
