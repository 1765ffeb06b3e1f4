import type { ReactElement } from 'react';

import { useFeedReupload } from '../../hooks/use-feed-reupload';
import { useMutate } from '../../hooks/use-mutate';
import type { ScheduleFeed } from '../../services/api/types';
import { Button } from '../shared';

export function RefreshFeedButton({ feed }: { feed: ScheduleFeed }): ReactElement {
  const mutate = useMutate();
  return (
    <Button
      label="Refresh"
      aria-label={`Refresh ${feed.name}`}
      icon="refresh"
      variant="outline"
      isLoading={feed.isSyncing}
      onPress={() => mutate('refreshFeed', { feedId: feed.id })}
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
