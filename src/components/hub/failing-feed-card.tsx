import type { ReactElement } from 'react';

import { formatTimeAgo } from '../../domain/dates';
import { useNow } from '../../hooks/device/use-now';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { ScheduleFeed } from '../../services/api/types';
import { Button, Card, IconTile, ListRow, Text } from '../shared';

export function FailingFeedCard({ feed }: { feed: ScheduleFeed }): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  return (
    <Card variant="danger">
      <ListRow
        leading={<IconTile icon="sync" tone="danger" />}
        title={`${feed.name} isn’t syncing`}
        subtitle={
          feed.lastSyncAt ? `Last synced ${formatTimeAgo(feed.lastSyncAt, now)}` : 'It has never synced'
        }
      >
        <Text variant="captionStrong" color="danger">
          You may be missing changes
        </Text>
      </ListRow>
      <Button
        label="See what’s wrong"
        aria-label={`See what’s wrong with ${feed.name}`}
        variant="tonal"
        onPress={() => navigation.navigate('ScheduleFeeds', { circleId: feed.circleId })}
      />
    </Card>
  );
}
