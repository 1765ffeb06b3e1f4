// The fake neither fetches nor parses a calendar. Every link and file imports the sample season.
import type { FeedResult, ScheduleFeed } from '../../../src/services/api/types';
import type { HandlerContext, Handlers } from '../operations';
import { applyReducer } from '../reducers';
import { deleteFeed } from '../rules/cascades';
import { changeEventKids } from '../rules/drive-slots';
import { importSampleSeason, SAMPLE_GAMES } from '../rules/sample-season';
import { requireRow } from '../scopes';

type FeedFields = Pick<ScheduleFeed, 'id' | 'circleId' | 'kidIds' | 'color' | 'host' | 'fileName'>;

function addFeed(context: HandlerContext, fields: FeedFields): FeedResult {
  const feed: ScheduleFeed = {
    ...fields,
    name: 'Sample season',
    createdByUserId: context.userId,
    isSyncing: false,
    lastSyncAt: context.now.toISOString(),
    lastError: null,
    failingSince: null,
    gameCount: SAMPLE_GAMES.filter((game) => !game.cancelled).length,
    practiceCount: 0,
    otherCount: 0,
    skippedCount: 0,
  };
  context.rows.insertRow('scheduleFeeds', feed);
  importSampleSeason(context, feed);
  return { feedId: feed.id };
}

/** `url` may lack a scheme, which `new URL` refuses. */
function parseHost(url: string): string {
  return url.replace(/^\w+:\/\//, '').replace(/[/?#].*/, '');
}

export const feedHandlers = {
  deleteFeed,

  createFeed: (context, { circleId, input: { url, ...fields } }) =>
    addFeed(context, { ...fields, circleId, host: parseHost(url), fileName: null }),

  uploadFeed(context, { circleId, input: { file, ...fields } }) {
    const { rows, now } = context;
    const fileName = (file as File).name;
    const feed = rows.getRow('scheduleFeeds', fields.id);
    if (!feed) return addFeed(context, { ...fields, circleId, host: null, fileName });
    rows.updateRow('scheduleFeeds', feed.id, { fileName, lastSyncAt: now.toISOString() });
    return { feedId: feed.id };
  },

  updateFeed(context, { feedId, input: { url, ...input } }) {
    const oldKidIds = requireRow(context.rows, 'scheduleFeeds', feedId).kidIds;
    applyReducer(context, 'updateFeed', { feedId, input });
    if (url) context.rows.updateRow('scheduleFeeds', feedId, { host: parseHost(url) });
    if (!input.kidIds) return;
    const { kidIds } = requireRow(context.rows, 'scheduleFeeds', feedId);
    for (const event of context.rows.listRowsBy('events', 'feedId', feedId)) {
      if (new Date(event.end) > context.now) changeEventKids(context, event, oldKidIds, kidIds);
    }
  },

  refreshFeed: ({ rows, now }, { feedId }) =>
    rows.updateRow('scheduleFeeds', feedId, { lastSyncAt: now.toISOString() }),
} satisfies Partial<Handlers>;
