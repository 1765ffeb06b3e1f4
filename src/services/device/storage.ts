/** Keychain or Keystore. Readable in a background task. A value can outlive an uninstall on iOS. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted storage. Android cannot read a value over 2 MB. `multiSet` rejects when storage is full. */
export interface KeyValueStorage {
  multiGet(keys: readonly string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
