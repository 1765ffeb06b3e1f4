// A feed's color always fills a square with an icon, so that it is not mistaken for a kid's round marker.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isFeedStale, isUploadedFeed } from '../../domain/feeds/feeds';
import { useRows } from '../../hooks/data/use-rows';
import { useNow } from '../../hooks/device/use-now';
import type { ScheduleFeed } from '../../services/api/types';
import { Icon, Row, StatusPill, Text, type IconName } from '../shared';
import { useStyles } from './feed-marker.styles';

function getFeedIcon(feed: ScheduleFeed): IconName {
  return isUploadedFeed(feed) ? 'document-text' : 'link';
}

export function FeedTile({ feed }: { feed: ScheduleFeed }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles.tile, { backgroundColor: feed.color }]}>
      <Icon name={getFeedIcon(feed)} color="onAccent" />
    </View>
  );
}

/** Names the feed that an event came from. It renders nothing for an event without one. */
export function FeedTag({ feedId }: { feedId: string | null }): ReactElement | null {
  const styles = useStyles();
  const feed = useRows().getRow('scheduleFeeds', feedId);
  const now = useNow();
  if (!feed) return null;
  return (
    <Row gap="sm" canWrap>
      <Row gap="sm" style={styles.name}>
        <View style={[styles.marker, styles.tag, { backgroundColor: feed.color }]}>
          <Icon name={getFeedIcon(feed)} size={12} color="onAccent" />
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
          From {feed.name}
        </Text>
      </Row>
      {isFeedStale(feed, now) && <StatusPill label="May be out of date" tone="warning" icon="sync" />}
    </Row>
  );
}
