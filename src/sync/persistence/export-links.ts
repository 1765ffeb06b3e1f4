import type { ExportTarget } from '../../domain/calendar/calendar-entries';
import type { KeyValueStorage } from '../../services/device/storage';
import { readVersionedJson, writeVersionedJson } from './versioned-json';

// Links exist nowhere else: a new version needs a migration from the old one.
const FORMAT_VERSION = 1;

export interface ExportLink {
  target: ExportTarget;
  /** Null while the target has no entry. The link stays, so that a restored event gets its entry back. */
  deviceEventId: string | null;
  /** The entry as last written. */
  entryJson: string;
  entryEnd: string;
}

function getStorageKey(userId: string): string {
  return `exports/${userId}`;
}

export async function loadExportLinks(storage: KeyValueStorage, userId: string): Promise<ExportLink[]> {
  return (await readVersionedJson<ExportLink[]>(storage, getStorageKey(userId), FORMAT_VERSION)) ?? [];
}

export function removeExportLinks(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.multiRemove([getStorageKey(userId)]);
}

export function findExportLink(links: ExportLink[], { type, id }: ExportTarget): ExportLink | undefined {
  return links.find(({ target }) => target.type === type && target.id === id);
}

/** Replaces the link of `target`, or removes it when `link` is null. Calls must not overlap. */
export async function saveExportLink(
  storage: KeyValueStorage,
  userId: string,
  target: ExportTarget,
  link: ExportLink | null,
): Promise<void> {
  const links = await loadExportLinks(storage, userId);
  const previousLink = findExportLink(links, target);
  const nextLinks = links.filter((other) => other !== previousLink).concat(link ?? []);
  await writeVersionedJson(storage, getStorageKey(userId), FORMAT_VERSION, nextLinks);
}
