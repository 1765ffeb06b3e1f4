import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { useMutationStatus } from '../../hooks/data/use-mutation-status';
import { StatusPill } from './status-pill';

export function PendingPill(): ReactElement {
  return <StatusPill label="Pending" tone="warning" icon="time-outline" />;
}

/** Shows the Pending pill while a write to the row `itemId` has not synced, and `children` otherwise. */
export function ItemPendingPill({ itemId, children }: PropsWithChildren<{ itemId: string }>): ReactNode {
  return useMutationStatus(itemId).isPending ? <PendingPill /> : children;
}
