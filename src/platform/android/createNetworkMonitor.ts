import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../network';
import { mapErrors } from './mapErrors';

// Not `isInternetReachable`: a Git or SSH host on the local network needs no internet.
const isOnline = (state: NetInfoState) => state.isConnected !== false;

export function createNetworkMonitor(): NetworkMonitor {
  // The library's own reachability test would contact a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isOnline(await mapErrors(() => NetInfo.fetch())),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}
