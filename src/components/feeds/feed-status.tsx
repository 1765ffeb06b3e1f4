import type { ReactElement } from 'react';

import { formatTimeAgo } from '../../domain/dates';
import { formatFeedContents, isUploadedFeed } from '../../domain/feeds/feeds';
import { formatCount } from '../../domain/text';
import { useNow } from '../../hooks/device/use-now';
import type { ScheduleFeed } from '../../services/api/types';
import { Banner, ItemPendingPill, ListRow, StatusPill } from '../shared';

function FeedStatusPill({ feed }: { feed: ScheduleFeed }): ReactElement {
  if (feed.isSyncing) return <StatusPill label="Syncing" tone="warning" icon="sync" />;
  if (feed.lastError) return <StatusPill label="Not syncing" tone="danger" icon="alert-circle" />;
  return <StatusPill label={isUploadedFeed(feed) ? 'Imported' : 'Synced'} icon="checkmark" />;
}

function describeLastImport(feed: ScheduleFeed, now: Date): { title: string; subtitle?: string } {
  if (feed.lastSyncAt) {
    const verb = isUploadedFeed(feed) ? 'Uploaded' : 'Last synced';
    return { title: formatFeedContents(feed), subtitle: `${verb} ${formatTimeAgo(feed.lastSyncAt, now)}` };
  }
  return feed.isSyncing
    ? { title: 'Reading the schedule…', subtitle: 'You can leave this screen.' }
    : { title: 'Nothing imported yet' };
}

export function FeedStatus({ feed }: { feed: ScheduleFeed }): ReactElement {
  const now = useNow();
  return (
    <>
      <ListRow
        {...describeLastImport(feed, now)}
        trailing={
          <ItemPendingPill itemId={feed.id}>
            <FeedStatusPill feed={feed} />
          </ItemPendingPill>
        }
      />
      {feed.lastError && !feed.isSyncing ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={feed.lastSyncAt ? 'These events may be out of date' : 'We couldn’t read this link'}
          detail={feed.lastError}
        />
      ) : null}
      {feed.skippedCount > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={`Skipped ${formatCount(feed.skippedCount, 'event')} that we couldn’t read`}
          detail="Compare with the original schedule, and add what’s missing."
        />
      )}
    </>
  );
}
