import { createStore, type StoreApi } from 'zustand/vanilla';
import type { User } from '../services/api/types';

export type AccountLocale = Pick<User, 'timeZone' | 'uses24HourClock'>;

/** What this device has done since sign-in. It is persisted, and reset on sign-out. */
export interface DeviceState {
  hasAskedForNotifications: boolean;
  /** The device's settings when they were last applied to the account. */
  reportedLocale: AccountLocale | null;
}

export const INITIAL_DEVICE_STATE: DeviceState = { hasAskedForNotifications: false, reportedLocale: null };

export function createDeviceStateStore(): StoreApi<DeviceState> {
  return createStore(() => INITIAL_DEVICE_STATE);
}
