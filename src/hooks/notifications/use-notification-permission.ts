import { useStore } from 'zustand';

import type { PermissionStatus } from '../../services/device/permission';
import { useAppServices } from '../data/use-app-services';
import { showSettingsFailure, useOpenSystemSettings } from '../device/use-open-system-settings';

interface NotificationPermission {
  /** Null until the system has answered. */
  permission: PermissionStatus | null;
  /** The user refused the system's prompt, or the reason that precedes it. */
  isDeclined: boolean;
  /** Shows the system's prompt, or the system settings once it no longer prompts. */
  enableNotifications: () => void;
  /** Undefined where reminders are known to be exact. */
  openExactAlarmSettings: (() => void) | undefined;
}

export function useNotificationPermission(): NotificationPermission {
  const { adapters, notifications, stores } = useAppServices();
  const openSystemSettings = useOpenSystemSettings();
  const permission = useStore(stores.notificationAccess, (state) => state.permission);
  const hasAsked = useStore(stores.deviceState, (state) => state.hasAskedForNotifications);
  return {
    permission,
    isDeclined: permission === 'denied' || (permission === 'undetermined' && hasAsked),
    enableNotifications:
      permission === 'denied'
        ? openSystemSettings
        : () => notifications.requestPermission().catch(showSettingsFailure),
    openExactAlarmSettings: adapters.notifications.isDeliveryKnownExact()
      ? undefined
      : () => adapters.notifications.openExactAlarmSettings().catch(showSettingsFailure),
  };
}
