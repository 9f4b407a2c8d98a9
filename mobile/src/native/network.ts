import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkService, NetworkState } from '../services/network';

function toNetworkState({ isConnected, type }: NetInfoState): NetworkState {
  // `null` means unknown, in which case a request is worth trying.
  return { isOnline: isConnected !== false, isCellular: type === 'cellular' };
}

export function createNetworkService(): NetworkService {
  // The default reachability check polls a Google host, and its result is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getState: async () => toNetworkState(await NetInfo.fetch()),
    onChange: listener => NetInfo.addEventListener(state => listener(toNetworkState(state))),
  };
}
