import type { ReactElement } from 'react';

import { summarizeRequest } from '../../domain/drives/coverage-text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useIsItemPending } from '../../hooks/data/use-pending-mutations';
import { useRows } from '../../hooks/data/use-rows';
import type { CoverageRequest } from '../../services/api/types';
import type { Tone } from '../../theme';
import { Banner, type IconName } from '../shared';

const STATE_STYLES: Record<CoverageRequest['state'], { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'hand-left-outline' },
  covered: { tone: 'primary', icon: 'checkmark-circle-outline' },
  withdrawn: { tone: 'primary', icon: 'arrow-undo-outline' },
};

interface CoverageBannerProps {
  request: CoverageRequest;
  onPress?: () => void;
}

/** States no outcome until the server has it, because an acceptance can still lose to another. */
export function CoverageBanner({ request, onPress }: CoverageBannerProps): ReactElement {
  const { title, detail } = summarizeRequest(useRows(), request, useCurrentUser().id);
  if (useIsItemPending(request.id))
    return (
      <Banner
        tone="warning"
        icon="time-outline"
        message="Waiting to sync"
        detail="The others don’t see this yet."
        onPress={onPress}
      />
    );
  return <Banner message={title} detail={detail} onPress={onPress} {...STATE_STYLES[request.state]} />;
}
