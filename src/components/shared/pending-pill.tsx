import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { useIsItemPending } from '../../hooks/data/use-pending-mutations';
import { StatusPill } from './status-pill';

export function PendingPill(): ReactElement {
  return <StatusPill label="Pending" tone="warning" icon="time-outline" />;
}

/** Shows the Pending pill while a write to the row `itemId` has not synced, and `children` otherwise. */
export function ItemPendingPill({ itemId, children }: PropsWithChildren<{ itemId: string }>): ReactNode {
  return useIsItemPending(itemId) ? <PendingPill /> : children;
}
