import { differenceInDays } from 'date-fns';

import {
  buildCalendarEntry,
  type EntryContext,
  type ExportTarget,
} from '../domain/calendar/calendar-entries';
import type { DeviceAdapters } from '../services/device/adapters';
import type { CalendarEntry } from '../services/device/calendar';
import type { AppStores } from '../stores/app-stores';
import { hasLoadedRows } from '../stores/confirmed-rows-store';
import { createEmitter, type Subscribe } from './emitter';
import {
  findExportLink,
  loadExportLinks,
  removeExportLinks,
  saveExportLink,
  type ExportLink,
} from './persistence/export-links';
import { createSerialRunner } from './serial-tasks';

/** This long after its end, an entry stays in the calendar but no longer follows its target. */
const LINK_RETENTION_DAYS = 30;

/** Operations run one at a time, for the signed-in user. Writes reject without the calendar permission. */
export interface CalendarExporter {
  hasEntry(target: ExportTarget): Promise<boolean>;
  /** Creates the target's entry or updates it, and returns what it wrote. */
  exportEntry(target: ExportTarget): Promise<CalendarEntry>;
  removeEntry(target: ExportTarget): Promise<void>;
  /** Makes each exported entry match the current rows. Never rejects: the next call retries what failed. */
  reconcileEntries(): Promise<void>;
  /** For a user who has signed out, whose entries would go stale. Never rejects. */
  removeAllEntries(userId: string): Promise<void>;
  onLinksChanged: Subscribe;
}

export function createCalendarExporter(
  { calendar, keyValueStorage, locale }: DeviceAdapters,
  stores: AppStores,
): CalendarExporter {
  const runSerially = createSerialRunner();
  const linksChanged = createEmitter();

  /** Returns null until the rows have loaded. */
  function getEntryContext(): EntryContext | null {
    const { user } = stores.auth.getState();
    if (!user || !hasLoadedRows(stores.confirmedRows.getState())) return null;
    return { rows: stores.rowView.getState().rows, userId: user.id, clock: locale.getSettings() };
  }

  async function loadLink(userId: string, target: ExportTarget): Promise<ExportLink | undefined> {
    return findExportLink(await loadExportLinks(keyValueStorage, userId), target);
  }

  async function saveLink(userId: string, target: ExportTarget, link: ExportLink | null): Promise<void> {
    await saveExportLink(keyValueStorage, userId, target, link);
    linksChanged.emit();
  }

  async function hasEntry(target: ExportTarget): Promise<boolean> {
    const { user } = stores.auth.getState();
    const link = user && (await loadLink(user.id, target));
    return Boolean(link?.deviceEventId);
  }

  async function exportEntry(target: ExportTarget): Promise<CalendarEntry> {
    const context = getEntryContext();
    const entry = context && buildCalendarEntry(context, target);
    if (!entry) throw new Error(`export entry: type=${target.type} id=${target.id} has no entry`);
    const linkedId = (await loadLink(context.userId, target))?.deviceEventId;
    const deviceEventId =
      linkedId && (await calendar.updateEntry(linkedId, entry))
        ? linkedId
        : await calendar.createEntry(entry);
    await saveLink(context.userId, target, buildLink(target, deviceEventId, entry));
    return entry;
  }

  async function removeEntry(target: ExportTarget): Promise<void> {
    const { user } = stores.auth.getState();
    if (!user) return;
    const link = await loadLink(user.id, target);
    if (link?.deviceEventId) await calendar.removeEntry(link.deviceEventId);
    await saveLink(user.id, target, null);
  }

  async function removeAllEntries(userId: string): Promise<void> {
    const links = await loadExportLinks(keyValueStorage, userId);
    await removeExportLinks(keyValueStorage, userId);
    for (const { deviceEventId } of links) {
      if (deviceEventId) await calendar.removeEntry(deviceEventId);
    }
  }

  /** Returns `link` itself when nothing changed, and null when the link has ended. */
  async function reconcileLink(
    link: ExportLink,
    entry: CalendarEntry | undefined,
  ): Promise<ExportLink | null> {
    const { target, deviceEventId } = link;
    if (differenceInDays(new Date(), entry?.end ?? link.entryEnd) > LINK_RETENTION_DAYS) return null;
    if (!deviceEventId) return entry ? buildLink(target, await calendar.createEntry(entry), entry) : link;
    if (!entry) {
      await calendar.removeEntry(deviceEventId);
      return { ...link, deviceEventId: null };
    }
    if (JSON.stringify(entry) === link.entryJson) return link;
    // An entry that the user deleted in their calendar stays deleted.
    return (await calendar.updateEntry(deviceEventId, entry))
      ? buildLink(target, deviceEventId, entry)
      : null;
  }

  async function reconcileEntries(): Promise<void> {
    const { user } = stores.auth.getState();
    if (!user) return;
    for (const link of await loadExportLinks(keyValueStorage, user.id)) {
      // A sign-out during the previous iteration empties the rows.
      const context = getEntryContext();
      if (context?.userId !== user.id) return;
      const nextLink = await reconcileLink(link, buildCalendarEntry(context, link.target)).catch(() => link);
      if (nextLink !== link) await saveLink(user.id, link.target, nextLink);
    }
  }

  return {
    hasEntry: (target) => runSerially(() => hasEntry(target)),
    exportEntry: (target) => runSerially(() => exportEntry(target)),
    removeEntry: (target) => runSerially(() => removeEntry(target)),
    reconcileEntries: () => runSerially(reconcileEntries).catch(() => undefined),
    removeAllEntries: (userId) => runSerially(() => removeAllEntries(userId)).catch(() => undefined),
    onLinksChanged: linksChanged.subscribe,
  };
}

function buildLink(target: ExportTarget, deviceEventId: string, entry: CalendarEntry): ExportLink {
  return { target, deviceEventId, entryJson: JSON.stringify(entry), entryEnd: entry.end.toISOString() };
}
