import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FeedCard } from '../components/feeds/feed-card';
import { Button, EmptyState, MissingItemScreen, StackScreen } from '../components/shared';
import { listCircleFeeds } from '../domain/feeds/feeds';
import { useFastPolling } from '../hooks/data/use-fast-polling';
import { useRows } from '../hooks/data/use-rows';
import type { ScreenProps } from '../navigation/routes';

export function ScheduleFeedsScreen({ navigation, route }: ScreenProps<'ScheduleFeeds'>): ReactElement {
  const { circleId } = route.params;
  const rows = useRows();
  const feeds = listCircleFeeds(rows, circleId);
  useFastPolling(useIsFocused() && feeds.some((feed) => feed.isSyncing));
  if (!rows.getRow('circles', circleId)) return <MissingItemScreen itemId={circleId} itemName="circle" />;
  return (
    <StackScreen
      title="Schedule feeds"
      isRefreshable
      footer={
        <Button
          label="Add a schedule"
          icon="add"
          size="large"
          onPress={() => navigation.navigate('NewFeed', { circleId })}
        />
      }
    >
      {feeds.length === 0 && (
        <EmptyState
          icon="sync-outline"
          title="Skip the typing"
          message="Add a team’s or school’s calendar link. Every game and practice shows up here, and follows their changes."
        />
      )}
      {feeds.map((feed) => (
        <FeedCard key={feed.id} feed={feed} />
      ))}
    </StackScreen>
  );
}
