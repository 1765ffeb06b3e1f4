import type { BrowserContextOptions } from '@playwright/test';

import { createBrowserSecureStorage } from '../../../dev/browser/secure-storage';
import { FakeKeyValueStorage } from '../../../dev/fakes/storage';
import type { DeviceAdapters } from '../../../src/services/device/adapters';
import { createPersistence } from '../../../src/sync/persistence/persistence';
import type { TestUser } from './test-user';

/** Returns the local storage of an app in which `user` is signed in, as the app's own code writes it. */
export async function buildStorageState(
  origin: string,
  user: TestUser,
): Promise<BrowserContextOptions['storageState']> {
  const keyValueStorage = new FakeKeyValueStorage();
  const adapters: Partial<DeviceAdapters> = {
    keyValueStorage,
    secureStorage: createBrowserSecureStorage(keyValueStorage),
  };
  const [userRow] = await user.listRows('users');
  await createPersistence(adapters as DeviceAdapters).saveSession(userRow!, user.token);

  const localStorage = [...keyValueStorage.values].map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}
