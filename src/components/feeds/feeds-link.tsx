import type { ReactElement } from 'react';

import { listCircleFeeds, summarizeFeeds } from '../../domain/feeds/feeds';
import { useNow } from '../../hooks/device/use-now';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconTile, ListRow } from '../shared';

export function FeedsLink({ circleId }: { circleId: string }): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const feeds = listCircleFeeds(useRows(), circleId);
  const hasFailure = feeds.some((feed) => feed.lastError);
  return (
    <ListRow
      leading={<IconTile icon="sync-outline" tone={hasFailure ? 'danger' : 'primary'} />}
      title="Schedule feeds"
      subtitle={summarizeFeeds(feeds, now)}
      onPress={() => navigation.navigate('ScheduleFeeds', { circleId })}
    />
  );
}
