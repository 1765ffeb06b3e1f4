import type { ReactElement } from 'react';

import { listAddableKids } from '../../domain/events/attendance';
import { formatFeedSource, isUploadedFeed } from '../../domain/feeds/feeds';
import { listKidsByIds } from '../../domain/circles/people';
import { canEditEventOrFeed } from '../../domain/permissions';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { ScheduleFeed } from '../../services/api/types';
import { RotationLink } from '../rotations/rotation-link';
import { Button, ButtonRow, Card, Divider, KidAvatarStack, ListRow, RejectionList, Row } from '../shared';
import { DeleteFeedButton } from './delete-feed-button';
import { AddKidToFeedButton, RefreshFeedButton, ReplaceLinkButton, UploadAgainButton } from './feed-buttons';
import { FeedTile } from './feed-marker';
import { FeedStatus } from './feed-status';

export function FeedCard({ feed }: { feed: ScheduleFeed }): ReactElement {
  const navigation = useAppNavigation();
  const rows = useRows();
  const user = useCurrentUser();
  const canEdit = canEditEventOrFeed(rows, feed, user.id);
  return (
    <Card>
      <ListRow
        leading={<FeedTile feed={feed} />}
        title={feed.name}
        subtitle={formatFeedSource(feed)}
        trailing={<KidAvatarStack kids={listKidsByIds(rows, feed.kidIds)} />}
      />
      <Divider />
      <FeedStatus feed={feed} />
      <RejectionList itemId={feed.id} />
      <ButtonRow>
        {!isUploadedFeed(feed) && <RefreshFeedButton feed={feed} />}
        {!isUploadedFeed(feed) && canEdit && feed.lastError !== null && <ReplaceLinkButton feed={feed} />}
        {isUploadedFeed(feed) && canEdit && <UploadAgainButton feed={feed} />}
        {feed.gameCount > 0 && (
          <Button
            label="Snack sheet"
            aria-label={`Snack sheet for ${feed.name}`}
            icon="basket-outline"
            variant="tonal"
            onPress={() => navigation.navigate('SeasonImport', { circleId: feed.circleId, feedId: feed.id })}
          />
        )}
        {listAddableKids(rows, feed, user.id).map((kid) => (
          <AddKidToFeedButton key={kid.id} feed={feed} kid={kid} variant="tonal" />
        ))}
      </ButtonRow>
      {feed.lastSyncAt !== null && <RotationLink circleId={feed.circleId} source={{ feedId: feed.id }} />}
      {canEdit && (
        <Row justify="space-around" canWrap>
          <Button
            label="Edit"
            aria-label={`Edit ${feed.name}`}
            icon="create-outline"
            variant="text"
            onPress={() => navigation.navigate('FeedEditor', { feedId: feed.id })}
          />
          <DeleteFeedButton feed={feed} />
        </Row>
      )}
    </Card>
  );
}
