import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isRejected, type RejectedMutation } from '../../stores/mutation-queue-store';
import { useAppServices } from './use-app-services';

export interface Rejection {
  id: string;
  /** What the user tried to do. */
  description: string;
  /** Why the server refused, for users. */
  message: string;
  code: string;
  /** Its `name` and `params` refill a form. Call `discard` when the edited write is queued. */
  mutation: RejectedMutation;
  retry(): void;
  discard(): void;
}

/** Returns the rejected mutations in queue order: those on `itemId`, or all of them without one. */
export function useRejections(itemId?: string): Rejection[] {
  const { stores, mutate, discardMutation } = useAppServices();
  const mutations = useStore(
    stores.mutationQueue,
    useShallow((state) =>
      state.mutations
        .filter(isRejected)
        .filter(({ itemIds }) => itemId === undefined || itemIds.includes(itemId)),
    ),
  );

  return useMemo(
    () =>
      mutations.map((mutation) => ({
        id: mutation.id,
        description: mutation.description,
        message: mutation.error.message,
        code: mutation.error.code,
        mutation,
        // The server stores a rejection under its idempotency key, so a retry is a new mutation.
        retry: () => mutate(mutation.name, mutation.params),
        discard: () => discardMutation(mutation.id),
      })),
    [mutations, mutate, discardMutation],
  );
}

export function useRejection(rejectionId: string | undefined): Rejection | undefined {
  return useRejections().find(({ id }) => id === rejectionId);
}
