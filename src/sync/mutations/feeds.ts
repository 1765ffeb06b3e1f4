import { resolveKidIds } from '../../domain/events/kid-change';
import type { RowView } from '../../domain/row-view';
import * as api from '../../services/api/feeds';
import { defineMutation } from './definition';

function describeFeed(rows: RowView, feedId: string): string {
  return rows.getRow('scheduleFeeds', feedId)?.name ?? 'a schedule feed';
}

export const feedMutations = {
  updateFeed: defineMutation({
    send: api.updateFeed,
    reduce(draft, { feedId, input }) {
      const feed = draft.getRow('scheduleFeeds', feedId);
      if (feed) draft.updateRow('scheduleFeeds', feedId, resolveKidIds(input, feed.kidIds));
    },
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
