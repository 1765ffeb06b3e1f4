import type { User } from '../../services/api/types';
import type { DeviceAdapters } from '../../services/device/adapters';
import type { DeviceState } from '../../stores/device-state-store';
import type { QueuedMutation } from '../../stores/mutation-queue-store';
import type { RowChange } from '../rows/confirmed-rows';
import { createSerialRunner } from '../serial-tasks';
import { RowCache, type CachedRows } from './row-cache';
import { readVersionedJson, writeVersionedJson } from './versioned-json';

// A queue holds writes that exist nowhere else: a new version needs a migration from the old one.
const FORMAT_VERSION = 1;
const TOKEN_KEY = 'token';
const USER_KEY = 'user';
const DEVICE_STATE_KEY = 'deviceState';

interface StoredSession {
  user: User;
  /** Null once the server has refused it. */
  token: string | null;
}

/** What the app keeps across restarts. Operations run one at a time, in call order. */
export interface Persistence {
  loadSession(): Promise<StoredSession | null>;
  saveSession(user: User, token: string): Promise<void>;
  removeToken(): Promise<void>;
  /** Removes the token, the user, the device state and the cached rows. Queues stay. */
  removeSession(): Promise<void>;
  loadDeviceState(): Promise<DeviceState | null>;
  saveDeviceState(state: DeviceState): Promise<void>;
  loadRows(userId: string): Promise<CachedRows | null>;
  saveRows(userId: string, changes: RowChange[], cursor: string): Promise<void>;
  /** Resolves to null if a queue is stored but unreadable. */
  loadQueue(userId: string): Promise<QueuedMutation[] | null>;
  saveQueue(userId: string, mutations: QueuedMutation[]): Promise<void>;
}

function getQueueKey(userId: string): string {
  return `queue/${userId}`;
}

export function createPersistence({ keyValueStorage, secureStorage }: DeviceAdapters): Persistence {
  const runSerially = createSerialRunner();
  const rowCache = new RowCache(keyValueStorage);

  /** If storage is full, the row cache gives up its space: the server can send those rows again. */
  async function writeWithPriority(key: string, value: unknown): Promise<void> {
    try {
      await writeVersionedJson(keyValueStorage, key, FORMAT_VERSION, value);
    } catch {
      await rowCache.evict();
      await writeVersionedJson(keyValueStorage, key, FORMAT_VERSION, value);
    }
  }

  async function loadSession(): Promise<StoredSession | null> {
    // A token without a user is ignored, because it has outlived an uninstall.
    const user = await readVersionedJson<User>(keyValueStorage, USER_KEY, FORMAT_VERSION);
    if (!user) return null;
    // Android cannot decrypt a token that was restored from another phone's backup.
    return { user, token: await secureStorage.getItem(TOKEN_KEY).catch(() => null) };
  }

  async function saveSession(user: User, token: string): Promise<void> {
    // In this order, an interruption cannot pair one user with another's token.
    await secureStorage.removeItem(TOKEN_KEY);
    await writeWithPriority(USER_KEY, user);
    await secureStorage.setItem(TOKEN_KEY, token);
  }

  async function removeSession(): Promise<void> {
    await secureStorage.removeItem(TOKEN_KEY);
    await rowCache.evict();
    await keyValueStorage.multiRemove([USER_KEY, DEVICE_STATE_KEY]);
  }

  async function loadQueue(userId: string): Promise<QueuedMutation[] | null> {
    const key = getQueueKey(userId);
    if (!(await keyValueStorage.getAllKeys()).includes(key)) return [];
    // Android rejects the read of a value over 2 MB.
    return readVersionedJson<QueuedMutation[]>(keyValueStorage, key, FORMAT_VERSION).catch(() => null);
  }

  function saveQueue(userId: string, mutations: QueuedMutation[]): Promise<void> {
    const key = getQueueKey(userId);
    return mutations.length > 0 ? writeWithPriority(key, mutations) : keyValueStorage.multiRemove([key]);
  }

  return {
    loadSession: () => runSerially(loadSession),
    saveSession: (user, token) => runSerially(() => saveSession(user, token)),
    removeToken: () => runSerially(() => secureStorage.removeItem(TOKEN_KEY)),
    removeSession: () => runSerially(removeSession),
    loadDeviceState: () =>
      runSerially(() => readVersionedJson<DeviceState>(keyValueStorage, DEVICE_STATE_KEY, FORMAT_VERSION)),
    saveDeviceState: (state) => runSerially(() => writeWithPriority(DEVICE_STATE_KEY, state)),
    loadRows: (userId) => runSerially(() => rowCache.load(userId)),
    saveRows: (userId, changes, cursor) => runSerially(() => rowCache.save(userId, changes, cursor)),
    loadQueue: (userId) => runSerially(() => loadQueue(userId)),
    saveQueue: (userId, mutations) => runSerially(() => saveQueue(userId, mutations)),
  };
}
