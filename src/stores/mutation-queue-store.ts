import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ErrorBody } from '../services/api/types';
import type { Mutation } from '../sync/mutations/registry';

type QueueEntry = Mutation & {
  /** Also the request's `Idempotency-Key`. */
  id: string;
  createdAt: string;
  /** The rows on which the mutation shows as pending or rejected. */
  itemIds: string[];
  /** For users. It is stored because the rows that it names may be gone when it is shown. */
  description: string;
};

/** An `accepted` mutation waits for the poll that brings its rows. */
type PendingMutation = QueueEntry & { state: 'queued' | 'accepted' };
export type RejectedMutation = QueueEntry & { state: 'rejected'; error: ErrorBody };
export type QueuedMutation = PendingMutation | RejectedMutation;

export interface MutationQueueState {
  mutations: QueuedMutation[];
}

export function isPending(mutation: QueuedMutation): boolean {
  return mutation.state !== 'rejected';
}

export function isRejected(mutation: QueuedMutation): mutation is RejectedMutation {
  return mutation.state === 'rejected';
}

export function createMutationQueueStore(): StoreApi<MutationQueueState> {
  return createStore<MutationQueueState>(() => ({ mutations: [] }));
}
