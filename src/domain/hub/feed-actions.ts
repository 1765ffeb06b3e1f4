import { endOfDay } from 'date-fns';

import { listFailingFeeds } from '../feeds/feeds';
import type { ActionContext, HubAction } from './action-types';

/** These are due at the end of the day, so that today's rides come first. */
export function listFeedActions({ rows, userId, now }: ActionContext): HubAction[] {
  return listFailingFeeds(rows, userId, now).map((feed) => ({
    kind: 'failingFeed',
    id: feed.id,
    dueAt: endOfDay(now),
    isMine: true,
    feed,
  }));
}
