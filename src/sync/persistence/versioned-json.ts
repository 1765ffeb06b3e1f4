import type { KeyValueStorage } from '../../services/device/storage';

/** Resolves to null if the value is absent, is not JSON, or has another `formatVersion`. */
export async function readVersionedJson<Value>(
  storage: KeyValueStorage,
  key: string,
  formatVersion: number,
): Promise<Value | null> {
  const [entry] = await storage.multiGet([key]);
  try {
    const stored = JSON.parse(entry?.[1] ?? 'null');
    return stored?.formatVersion === formatVersion ? stored.value : null;
  } catch {
    return null;
  }
}

export function writeVersionedJson(
  storage: KeyValueStorage,
  key: string,
  formatVersion: number,
  value: unknown,
): Promise<void> {
  return storage.multiSet([[key, JSON.stringify({ formatVersion, value })]]);
}
