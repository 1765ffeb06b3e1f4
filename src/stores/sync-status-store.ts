import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiError } from '../services/api/api-error';

export interface SyncStatusState {
  /** What the device reports. It is assumed true until the first report. */
  isOnline: boolean;
  /** Why the latest poll failed, or null if it succeeded. */
  pollError: ApiError | null;
  /** How many times in a row sending the first queued mutation has failed. */
  sendFailureCount: number;
  /** The queue could not be written, so closing the app would lose its unsent mutations. */
  isStorageFull: boolean;
  /** The number of screens that ask for the short poll interval. */
  fastPollingCount: number;
}

export function createSyncStatusStore(): StoreApi<SyncStatusState> {
  return createStore<SyncStatusState>(() => ({
    isOnline: true,
    pollError: null,
    sendFailureCount: 0,
    isStorageFull: false,
    fastPollingCount: 0,
  }));
}
