import type { Kid, ScheduleFeed } from '../../services/api/types';
import { isGuardian } from '../circles/people';
import { isUpcomingEvent } from '../events/attendance';
import { compareByName } from '../ordering';
import type { RowView } from '../row-view';
import { searchUpcomingEvents } from './upcoming-events';

/** Asks whether `kid` belongs on one of `feeds`. */
export interface FeedPrompt {
  kid: Kid;
  feeds: ScheduleFeed[];
}

/** A dismissal is stored for each feed, so a later feed prompts again. */
export function getFeedPromptKey(kid: Kid, feed: ScheduleFeed): string {
  return `${kid.id}/${feed.id}`;
}

function hasUpcomingEvent(rows: RowView, kid: Kid, now: Date): boolean {
  const kidEvents = searchUpcomingEvents(rows, now, 1, (events) =>
    events.filter((event) => event.kidIds.includes(kid.id)),
  );
  return kidEvents.length > 0;
}

function listSuggestedFeeds(rows: RowView, kid: Kid, now: Date): ScheduleFeed[] {
  const feeds = rows.listRowsBy('scheduleFeeds', 'circleId', kid.circleId);
  if (feeds.some((feed) => feed.kidIds.includes(kid.id))) return [];
  return feeds.filter((feed) =>
    rows.listRowsBy('events', 'feedId', feed.id).some((event) => isUpcomingEvent(event, now)),
  );
}

/** Returns a prompt for each of the user's kids who is on no feed and no upcoming event of their circle. */
export function listFeedPrompts(
  rows: RowView,
  userId: string,
  now: Date,
  dismissedKeys: readonly string[],
): FeedPrompt[] {
  const ownKids = rows.listRows('kids').filter((kid) => isGuardian(kid, userId));
  return ownKids.sort(compareByName).flatMap((kid) => {
    const feeds = listSuggestedFeeds(rows, kid, now).filter(
      (feed) => !dismissedKeys.includes(getFeedPromptKey(kid, feed)),
    );
    return feeds.length > 0 && !hasUpcomingEvent(rows, kid, now) ? { kid, feeds } : [];
  });
}
