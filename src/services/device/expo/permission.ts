import type { PermissionResponse } from 'expo';

import type { PermissionGate, PermissionStatus } from '../permission';

/**
 * Neither `status` nor `granted` is enough for notifications on Android 13: `status` is "denied" before the
 * first prompt, and `granted` ignores whether the app's notifications are turned off.
 */
function getPermissionStatus({ status, granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export function createPermissionGate(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionGate {
  // Android allows a second prompt after a refusal, and reports that state like "never asked".
  let wasRefused = false;

  return {
    async getPermission() {
      const status = getPermissionStatus(await getResponse());
      return status === 'undetermined' && wasRefused ? 'denied' : status;
    },

    async requestPermission() {
      wasRefused = getPermissionStatus(await requestResponse()) !== 'granted';
      return wasRefused ? 'denied' : 'granted';
    },
  };
}
