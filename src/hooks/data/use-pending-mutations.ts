import { useStore } from 'zustand';

import { isPending, type QueuedMutation } from '../../stores/mutation-queue-store';
import { useAppServices } from './use-app-services';

/** Re-renders only when the answer changes. */
export function useHasPendingMutation(isMatch: (mutation: QueuedMutation) => boolean): boolean {
  return useStore(useAppServices().stores.mutationQueue, (state) =>
    state.mutations.some((mutation) => isPending(mutation) && isMatch(mutation)),
  );
}

/** True while a write to the row `itemId` has not synced. */
export function useIsItemPending(itemId: string): boolean {
  return useHasPendingMutation(({ itemIds }) => itemIds.includes(itemId));
}

/** Returns the number of changes that have not synced yet. */
export function usePendingCount(): number {
  return useStore(useAppServices().stores.mutationQueue, (state) => state.mutations.filter(isPending).length);
}
