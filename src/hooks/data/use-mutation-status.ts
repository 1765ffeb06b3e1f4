import { useStore } from 'zustand';
import { isPending } from '../../stores/mutation-queue-store';
import { useAppServices } from './use-app-services';
import { useRejections, type Rejection } from './use-rejections';

export interface MutationStatus {
  isPending: boolean;
  /** The item's latest rejection. */
  rejection: Rejection | undefined;
}

/** Re-renders only when the status of the row with id `itemId` changes. */
export function useMutationStatus(itemId: string): MutationStatus {
  const hasPendingMutation = useStore(useAppServices().stores.mutationQueue, (state) =>
    state.mutations.some((mutation) => isPending(mutation) && mutation.itemIds.includes(itemId)),
  );
  return { isPending: hasPendingMutation, rejection: useRejections(itemId).at(-1) };
}
