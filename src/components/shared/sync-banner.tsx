import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import { useAuth } from '../../hooks/data/use-auth';
import { usePendingCount } from '../../hooks/data/use-pending-mutations';
import { useSyncStatus } from '../../hooks/data/use-sync-status';
import { Banner } from './banner';
import { Button } from './button';

/** Says when the rows on screen may be outdated, or when changes have not reached the server. */
export function SyncBanner(): ReactElement | null {
  const { status } = useAuth();
  const { isOffline, error, isQueueStalled, isStorageFull, refresh } = useSyncStatus();
  const pendingCount = usePendingCount();

  if (status !== 'signedIn') return null;
  if (isStorageFull && pendingCount > 0) {
    return (
      <Banner
        tone="danger"
        icon="warning-outline"
        message="Your phone’s storage is full."
        detail={
          isOffline
            ? 'You’re offline too. Keep Thirdrow open until your changes sync.'
            : 'Keep Thirdrow open until your changes sync.'
        }
      />
    );
  }
  if (isOffline) {
    const consequence =
      pendingCount > 0 ? `${formatCount(pendingCount, 'change')} will sync.` : 'Plans may have changed.';
    return <Banner tone="warning" icon="cloud-offline-outline" message={`You’re offline. ${consequence}`} />;
  }
  const retryButton = <Button label="Retry" variant="outline" onPress={refresh} />;
  if (isQueueStalled) {
    return (
      <Banner
        tone="danger"
        icon="cloud-upload-outline"
        message={`We couldn’t send ${formatCount(pendingCount, 'change')} yet.`}
        detail="We’ll keep trying. If a ride depends on it, text the other parents."
      >
        {retryButton}
      </Banner>
    );
  }
  if (!error) return null;
  return (
    <Banner tone="danger" icon="alert-circle-outline" message="We couldn’t check for updates." detail={error}>
      {retryButton}
    </Banner>
  );
}
