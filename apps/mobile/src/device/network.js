import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

const HEALTHY_STATUS = 204;
const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 30_000;

/** Tracks whether the API is reachable: true, false, or null while that is unknown. */
export function createNetwork(apiUrl) {
  const isOnlineStore = createStore(() => null);

  // `configure` discards NetInfo's listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    useNativeReachability: false,
    // On Android each system event still carries the system's `isInternetReachable`, which is false
    // wherever Google's probe is blocked. NetInfo emits no correction while this result is unchanged.
    async reachabilityTest(response) {
      const isReachable = response.status === HEALTHY_STATUS;
      isOnlineStore.setState(isReachable);
      return isReachable;
    },
  });
  NetInfo.addEventListener(state => isOnlineStore.setState(state.isInternetReachable ?? null));

  return { getIsOnline: isOnlineStore.getState, subscribeToChanges: isOnlineStore.subscribe };
}
