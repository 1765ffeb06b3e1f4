import type { ReactElement } from 'react';

import { useAddKidToFeed } from '../../hooks/feeds/use-add-kid-to-feed';
import { useFeedReupload } from '../../hooks/feeds/use-feed-reupload';
import { useMutate } from '../../hooks/data/use-mutate';
import { useSyncStatus } from '../../hooks/data/use-sync-status';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Kid, ScheduleFeed } from '../../services/api/types';
import { Button } from '../shared';

interface AddKidToFeedButtonProps {
  feed: ScheduleFeed;
  kid: Kid;
  variant: 'primary' | 'tonal';
}

export function AddKidToFeedButton({ feed, kid, variant }: AddKidToFeedButtonProps): ReactElement {
  const addKidToFeed = useAddKidToFeed();
  return (
    <Button
      label={`Add ${kid.name}`}
      aria-label={`Add ${kid.name} to ${feed.name}`}
      icon="person-add-outline"
      variant={variant}
      onPress={() => addKidToFeed(feed, kid)}
    />
  );
}

export function RefreshFeedButton({ feed }: { feed: ScheduleFeed }): ReactElement {
  const mutate = useMutate();
  const { isOffline } = useSyncStatus();
  return (
    <Button
      label="Refresh"
      aria-label={`Refresh ${feed.name}`}
      icon="refresh"
      variant="outline"
      isDisabled={feed.isSyncing}
      isLoading={feed.isSyncing && !isOffline}
      onPress={() => mutate('refreshFeed', { feedId: feed.id })}
    />
  );
}

export function ReplaceLinkButton({ feed }: { feed: ScheduleFeed }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Replace link"
      aria-label={`Replace link: ${feed.name}`}
      icon="link-outline"
      variant="tonal"
      onPress={() => navigation.navigate('FeedLink', { feedId: feed.id })}
    />
  );
}

export function UploadAgainButton({ feed }: { feed: ScheduleFeed }): ReactElement {
  const { uploadAgain, isUploading } = useFeedReupload(feed);
  return (
    <Button
      label="Upload again"
      aria-label={`Upload again: ${feed.name}`}
      icon="cloud-upload-outline"
      variant="outline"
      isLoading={isUploading}
      onPress={uploadAgain}
    />
  );
}
