import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApplyTo, User } from '../services/api/types';

export type AccountLocale = Pick<User, 'timeZone' | 'uses24HourClock'>;

/** A saved event whose `locationText` has not been geocoded yet. */
export interface VenueLookup {
  eventId: string;
  applyTo: ApplyTo | undefined;
  attemptCount: number;
}

/** What this device has done since sign-in. It is persisted, and reset on sign-out. */
export interface DeviceState {
  hasAskedForNotifications: boolean;
  /** The device's settings when they were last applied to the account. */
  reportedLocale: AccountLocale | null;
  /** The stored queue was unreadable, and the user has not dismissed the warning. */
  hasLostMutations: boolean;
  /** The last events of the series whose end the user has accepted on the Hub. */
  acceptedLastEventIds: string[];
  /** The `getFeedPromptKey` of each kid and feed for which the user answered "No" on the Hub. */
  dismissedFeedPromptKeys: string[];
  venueLookups: VenueLookup[];
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  hasAskedForNotifications: false,
  reportedLocale: null,
  hasLostMutations: false,
  acceptedLastEventIds: [],
  dismissedFeedPromptKeys: [],
  venueLookups: [],
};

export function createDeviceStateStore(): StoreApi<DeviceState> {
  return createStore(() => INITIAL_DEVICE_STATE);
}
