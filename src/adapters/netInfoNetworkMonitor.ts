import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/device/networkMonitor';

export function createNetInfoNetworkMonitor(apiBaseUrl: string): NetworkMonitor {
  // By default NetInfo probes a Google host.
  NetInfo.configure({ reachabilityUrl: `${apiBaseUrl}/health`, reachabilityTest: async response => response.ok });
  return {
    // `isConnected` is null while the state is unknown; a request settles that case.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
