import type { StoreApi } from 'zustand/vanilla';
import { createAuthStore } from './auth-store';
import { createConfirmedRowsStore } from './confirmed-rows-store';
import { createDeviceStateStore, type DeviceState } from './device-state-store';
import { createMutationQueueStore } from './mutation-queue-store';
import { createNotificationAccessStore, type NotificationAccessState } from './notification-access-store';
import { createRowViewStore, type RowViewSources, type RowViewState } from './row-view-store';
import { createSyncStatusStore, type SyncStatusState } from './sync-status-store';

export interface AppStores extends RowViewSources {
  rowView: StoreApi<RowViewState>;
  syncStatus: StoreApi<SyncStatusState>;
  deviceState: StoreApi<DeviceState>;
  notificationAccess: StoreApi<NotificationAccessState>;
}

export function createAppStores(): AppStores {
  const sources = {
    auth: createAuthStore(),
    confirmedRows: createConfirmedRowsStore(),
    mutationQueue: createMutationQueueStore(),
  };
  return {
    ...sources,
    rowView: createRowViewStore(sources),
    syncStatus: createSyncStatusStore(),
    deviceState: createDeviceStateStore(),
    notificationAccess: createNotificationAccessStore(),
  };
}
