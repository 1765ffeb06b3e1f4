import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { hasLoadedRows } from '../../stores/confirmed-rows-store';
import { useAppServices } from './use-app-services';

/** One failure is usually a lost request, and its retry follows a second later. */
const MIN_STALLED_FAILURE_COUNT = 2;

interface SyncStatus {
  /** False until the cache or the first poll has loaded. Until then, an absent row is unknown, not missing. */
  hasLoaded: boolean;
  /** The device has no connection, or the latest poll got no response. */
  isOffline: boolean;
  /** For users: the server's answer to the latest poll, if that was an error. */
  error: string | null;
  /** The first queued change keeps failing, and the others wait for it. Polls may still succeed. */
  isQueueStalled: boolean;
  /** Closing the app would lose the changes that have not been sent. */
  isStorageFull: boolean;
  /** Sends the queue and polls. It resolves on failure too. */
  refresh(): Promise<void>;
}

export function useSyncStatus(): SyncStatus {
  const { stores, syncOnce } = useAppServices();
  const hasLoaded = useStore(stores.confirmedRows, hasLoadedRows);
  const status = useStore(
    stores.syncStatus,
    useShallow(({ isOnline, pollError, sendFailureCount, isStorageFull }) => ({
      isOffline: !isOnline || pollError?.isConnectionError === true,
      error: pollError && !pollError.isConnectionError ? pollError.message : null,
      isQueueStalled: sendFailureCount >= MIN_STALLED_FAILURE_COUNT,
      isStorageFull,
    })),
  );
  return { ...status, hasLoaded, refresh: syncOnce };
}
