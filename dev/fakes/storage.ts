import type { KeyValueStorage, SecureStorage } from '../../src/services/device/storage';

export class FakeSecureStorage implements SecureStorage {
  readonly values = new Map<string, string>();

  getItem = async (key: string): Promise<string | null> => this.values.get(key) ?? null;
  setItem = async (key: string, value: string): Promise<void> => void this.values.set(key, value);
  removeItem = async (key: string): Promise<void> => void this.values.delete(key);
}

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** `multiSet` rejects, and stores nothing, when the values' total length would exceed this. */
  maxTotalLength = Infinity;

  multiGet = async (keys: readonly string[]): Promise<[string, string | null][]> =>
    keys.map((key) => [key, this.values.get(key) ?? null]);

  multiSet = async (entries: [string, string][]): Promise<void> => {
    const nextValues = [...new Map([...this.values, ...entries]).values()];
    const totalLength = nextValues.reduce((sum, value) => sum + value.length, 0);
    if (totalLength > this.maxTotalLength) {
      throw new Error(`multiSet: totalLength=${totalLength} exceeds maxTotalLength=${this.maxTotalLength}`);
    }
    entries.forEach(([key, value]) => this.values.set(key, value));
  };

  multiRemove = async (keys: readonly string[]): Promise<void> =>
    keys.forEach((key) => this.values.delete(key));

  getAllKeys = async (): Promise<string[]> => [...this.values.keys()];
}
