import type { ReactElement } from 'react';

import { listCircleFeeds, summarizeFeeds } from '../../domain/feeds';
import { useNow } from '../../hooks/use-now';
import { useRows } from '../../hooks/use-rows';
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
