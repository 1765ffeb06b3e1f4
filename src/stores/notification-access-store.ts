import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PushToken } from '../services/device/notifications';
import type { PermissionStatus } from '../services/device/permission';

/** What the system last reported. Each field is null until it has been read. */
export interface NotificationAccessState {
  permission: PermissionStatus | null;
  pushToken: PushToken | null;
}

export function createNotificationAccessStore(): StoreApi<NotificationAccessState> {
  return createStore<NotificationAccessState>(() => ({ permission: null, pushToken: null }));
}
