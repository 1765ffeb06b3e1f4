import { differenceInHours } from 'date-fns';

import type { ScheduleFeed } from '../../services/api/types';
import { formatTimeAgo } from '../dates';
import { compareByName } from '../ordering';
import { canEditEventOrFeed } from '../permissions';
import type { RowView } from '../row-view';
import { formatCount, joinDetails } from '../text';

const FAILURE_ALERT_HOURS = 24;

export function listCircleFeeds(rows: RowView, circleId: string): ScheduleFeed[] {
  return rows.listRowsBy('scheduleFeeds', 'circleId', circleId).sort(compareByName);
}

export function isUploadedFeed(feed: ScheduleFeed): boolean {
  return feed.host === null;
}

/** Returns the feeds that were last uploaded as `fileName`, and that the user may upload again. */
export function listFeedsOfFile(
  rows: RowView,
  circleId: string,
  fileName: string,
  userId: string,
): ScheduleFeed[] {
  return listCircleFeeds(rows, circleId).filter(
    (feed) =>
      feed.fileName !== null &&
      normalizeFileName(feed.fileName) === normalizeFileName(fileName) &&
      canEditEventOrFeed(rows, feed, userId),
  );
}

/** Ignores case, and the " (1)" that a second download adds. */
function normalizeFileName(fileName: string): string {
  return fileName.toLowerCase().replace(/ ?\(\d{1,2}\)(?=\.\w+$)/, '');
}

/** True once the feed has failed for 24 hours. */
export function isFeedStale({ failingSince }: ScheduleFeed, now: Date): boolean {
  return failingSince !== null && differenceInHours(now, failingSince) >= FAILURE_ALERT_HOURS;
}

/** Returns the stale feeds that the user may edit. */
export function listFailingFeeds(rows: RowView, userId: string, now: Date): ScheduleFeed[] {
  return rows
    .listRows('scheduleFeeds')
    .filter((feed) => isFeedStale(feed, now))
    .filter((feed) => canEditEventOrFeed(rows, feed, userId));
}

/** The file name or the host, unless the host is still the feed's name. */
export function formatFeedSource({ name, host, fileName }: ScheduleFeed): string {
  if (host === null) return fileName ?? 'Calendar file';
  return host === name ? 'Calendar link' : host;
}

/** "12 games, 20 practices". */
export function formatFeedContents({ gameCount, practiceCount, otherCount }: ScheduleFeed): string {
  const parts = [
    gameCount > 0 && formatCount(gameCount, 'game'),
    practiceCount > 0 && formatCount(practiceCount, 'practice'),
    otherCount > 0 && formatCount(otherCount, gameCount + practiceCount > 0 ? 'other event' : 'event'),
  ];
  return parts.filter(Boolean).join(', ') || 'No events yet';
}

/** "2 feeds · synced 12 minutes ago". The time is that of the link that synced longest ago. */
export function summarizeFeeds(feeds: ScheduleFeed[], now: Date): string {
  if (feeds.length === 0) return 'Import a team or school calendar';
  const feedCountText = formatCount(feeds.length, 'feed');
  const failedCount = feeds.filter((feed) => feed.lastError).length;
  if (failedCount > 0) return joinDetails(feedCountText, `${failedCount} not syncing`);
  const [oldestSyncAt] = feeds
    .filter((feed) => !isUploadedFeed(feed))
    .flatMap((feed) => feed.lastSyncAt ?? [])
    .sort((first, second) => Date.parse(first) - Date.parse(second));
  return joinDetails(feedCountText, oldestSyncAt && `synced ${formatTimeAgo(oldestSyncAt, now)}`);
}
