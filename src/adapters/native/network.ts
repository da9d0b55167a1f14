import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fetch as streamingFetch } from 'expo/fetch';
import { Platform } from 'react-native';

import type { Network, NetworkState, Socket } from '../Network';

/** An unknown state counts as online, so that a request is tried rather than blocked. */
function toNetworkState({ isConnected, isInternetReachable, details }: NetInfoState): NetworkState {
  // Only Android reports reachability without NetInfo's own probe.
  const isUnreachable = Platform.OS === 'android' && isInternetReachable === false;
  return {
    isOnline: isConnected !== false && !isUnreachable,
    isMetered: details?.isConnectionExpensive === true,
  };
}

export function createNativeNetwork(): Network {
  // By default NetInfo polls a Google server on iOS every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: streamingFetch as unknown as typeof fetch,
    openSocket: (url) => new WebSocket(url) as unknown as Socket,
    getState: async () => toNetworkState(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(toNetworkState(state))),
  };
}
