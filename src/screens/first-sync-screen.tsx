import type { ReactElement } from 'react';

import { OnboardingLayout } from '../components/onboarding/onboarding-layout';
import { SwitchAccountButton } from '../components/onboarding/switch-account-button';
import { ErrorState, HeroTitle, Skeleton } from '../components/shared';
import { useSyncStatus } from '../hooks/data/use-sync-status';

/** Shown until the device has the account's rows, so that no screen mistakes "not loaded" for "empty". */
export function FirstSyncScreen(): ReactElement {
  const { isOffline, error, refresh } = useSyncStatus();
  const failureMessage = isOffline ? 'You’re offline. Connect once to load your plans.' : error;
  return (
    <OnboardingLayout heroContent={<HeroTitle overline="Thirdrow" title="Your week" />}>
      {failureMessage ? (
        <>
          <ErrorState message={failureMessage} onRetry={refresh} />
          <SwitchAccountButton />
        </>
      ) : (
        <Skeleton />
      )}
    </OnboardingLayout>
  );
}
