import { useHasPendingMutation } from './use-pending-mutations';
import { useRejections, type Rejection } from './use-rejections';

interface MutationStatus {
  isPending: boolean;
  /** The item's latest rejection. */
  rejection: Rejection | undefined;
}

/** Re-renders only when the status of the row with id `itemId` changes. */
export function useMutationStatus(itemId: string): MutationStatus {
  const isPending = useHasPendingMutation(({ itemIds }) => itemIds.includes(itemId));
  return { isPending, rejection: useRejections(itemId).at(-1) };
}
