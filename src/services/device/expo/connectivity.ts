import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../runtime';
import { appLifecycle } from './app-lifecycle';

/** The device is online when the server at `apiUrl` answers. NetInfo's default would probe Google. */
export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl.replace(/\/$/, '')}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  // iOS reports no network change to a suspended app, and suspension fails a probe that is in flight.
  appLifecycle.subscribe((isForeground) => {
    if (isForeground) void NetInfo.refresh();
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isInternetReachable }) => {
        // The value is not a boolean while a probe is in flight.
        if (typeof isInternetReachable !== 'boolean' || isInternetReachable === wasOnline) return;
        wasOnline = isInternetReachable;
        listener(isInternetReachable);
      });
    },
  };
}
