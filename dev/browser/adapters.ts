import { randomUUID } from 'expo-crypto';

import type { DeviceAdapters } from '../../src/services/device/adapters';
import { locale } from '../../src/services/device/expo/locale';
import { keyValueStorage } from '../../src/services/device/expo/storage';
import type { PermissionStatus } from '../../src/services/device/permission';
import { createFakeAdapters, type FakeAdapters } from '../fakes';
import type { FakePermissionGate } from '../fakes/permission';
import { BrowserDateTimePicker } from './date-time-picker';
import { interactiveAdapters } from './interactive-adapters';
import { createBrowserSecureStorage } from './secure-storage';

function forwardBrowserEvents({ connectivity, appLifecycle }: FakeAdapters): void {
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
  document.addEventListener('visibilitychange', () => appLifecycle.setForeground(!document.hidden));
}

/** A reload stands for an app restart, across which a phone keeps its permissions. */
function persistPermission(gate: FakePermissionGate, storageKey: string): void {
  gate.permission = (sessionStorage.getItem(storageKey) as PermissionStatus | null) ?? gate.permission;
  window.addEventListener('pagehide', () => sessionStorage.setItem(storageKey, gate.permission));
}

/** Returns fakes, also exposed as `window.fakes`, with storage and ids that stay valid across a reload. */
export function createBrowserAdapters(): DeviceAdapters {
  const fakes = createFakeAdapters();
  fakes.locale.settings = locale.getSettings();
  forwardBrowserEvents(fakes);
  persistPermission(fakes.notifications, 'permission/notifications');
  persistPermission(fakes.calendar, 'permission/calendar');
  window.fakes = fakes;
  window.testSettings?.configureFakes?.(fakes);

  return {
    ...fakes,
    keyValueStorage,
    secureStorage: createBrowserSecureStorage(keyValueStorage),
    idGenerator: { generateId: randomUUID },
    DateTimePicker: BrowserDateTimePicker,
    ...(window.testSettings ? {} : interactiveAdapters),
  };
}
