import type { RowView } from '../../domain/row-view';
import * as api from '../../services/api/feeds';
import { defineMutation } from './definition';

function describeFeed(rows: RowView, feedId: string): string {
  return rows.getRow('scheduleFeeds', feedId)?.name ?? 'a schedule feed';
}

export const feedMutations = {
  updateFeed: defineMutation({
    send: api.updateFeed,
    reduce: (draft, { feedId, input }) => draft.updateRow('scheduleFeeds', feedId, input),
    getItemIds: ({ feedId }) => [feedId],
    describe: ({ feedId }, rows) => `Edit ${describeFeed(rows, feedId)}`,
  }),

  deleteFeed: defineMutation({
    send: api.deleteFeed,
    reduce: (draft, { feedId }) => draft.deleteRow('scheduleFeeds', feedId),
    getItemIds: ({ feedId }) => [feedId],
    describe: ({ feedId }, rows) => `Delete ${describeFeed(rows, feedId)}`,
  }),

  refreshFeed: defineMutation({
    send: api.refreshFeed,
    reduce: (draft, { feedId }) => draft.updateRow('scheduleFeeds', feedId, { isSyncing: true }),
    getItemIds: ({ feedId }) => [feedId],
    describe: ({ feedId }, rows) => `Refresh ${describeFeed(rows, feedId)}`,
  }),
};
