import type { SyncChanges } from '../../src/services/api/types';
import { ConfirmedRows } from '../../src/sync/rows/confirmed-rows';
import { diffPages } from '../../src/sync/rows/diff-pages';
import { RowOverlay } from '../../src/sync/rows/row-overlay';
import { buildSyncPage, buildSyncScope } from './builders';

/** Returns the app's real RowView over `changes`, as in `buildRowView({ events: [buildEvent()] })`. */
export function buildRowView(changes: SyncChanges = {}) {
  const confirmedRows = new ConfirmedRows();
  const page = buildSyncPage({ scopes: [buildSyncScope({ changes })] });
  confirmedRows.applyChanges(diffPages(confirmedRows, [page]));
  return new RowOverlay(confirmedRows);
}
