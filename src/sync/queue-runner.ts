import { toApiError, type ApiError } from '../services/api/api-error';
import { addIdempotencyKey, type SendRequest } from '../services/api/client';
import type { AppStores } from '../stores/app-stores';
import type { QueuedMutation, RejectedMutation } from '../stores/mutation-queue-store';
import { createEmitter, type Subscribe } from './emitter';
import type { MutationQueue } from './mutation-queue';
import { getMutationDefinition } from './mutations/registry';
import type { Poller } from './poller';
import { coalesceRuns } from './serial-tasks';

export interface QueueRunner {
  /** Sends the queued mutations in order, one at a time, until none is left or one has to wait. */
  sendQueuedMutations(): Promise<void>;
  onRejected: Subscribe<RejectedMutation>;
  /** Fires with the number of consecutive failures when the first mutation needs another attempt. */
  onRetryNeeded: Subscribe<number>;
}

interface QueueRunnerDependencies {
  stores: AppStores;
  queue: MutationQueue;
  poller: Poller;
  send: SendRequest;
}

export function createQueueRunner({ stores, queue, poller, send }: QueueRunnerDependencies): QueueRunner {
  const rejected = createEmitter<RejectedMutation>();
  const retryNeeded = createEmitter<number>();

  async function sendMutation({ id, name, params }: QueuedMutation): Promise<ApiError | null> {
    try {
      await getMutationDefinition(name).send(addIdempotencyKey(send, id), params);
      return null;
    } catch (error) {
      return toApiError(error);
    }
  }

  function rejectMutation(mutation: QueuedMutation, { code, message }: ApiError): void {
    const error = { code, message };
    queue.markRejected(mutation.id, error);
    rejected.emit({ ...mutation, state: 'rejected', error });
  }

  async function sendQueuedMutations(): Promise<void> {
    const { token } = stores.auth.getState();
    // A 401 response, a sign-out and a change of user each replace the token.
    const isSessionActive = (): boolean => token !== null && stores.auth.getState().token === token;

    while (stores.syncStatus.getState().isOnline) {
      const [mutation] = queue.listByState('queued');
      if (!mutation) return;
      await queue.waitUntilPersisted();
      if (!isSessionActive()) return;

      const error = await sendMutation(mutation);
      if (!isSessionActive()) return;
      if (error?.isRetryable) {
        const sendFailureCount = stores.syncStatus.getState().sendFailureCount + 1;
        stores.syncStatus.setState({ sendFailureCount });
        retryNeeded.emit(sendFailureCount);
        return;
      }

      stores.syncStatus.setState({ sendFailureCount: 0 });
      if (error) rejectMutation(mutation, error);
      else queue.markAccepted(mutation.id);
      void poller.pollChanges();
    }
  }

  return {
    sendQueuedMutations: coalesceRuns(sendQueuedMutations),
    onRejected: rejected.subscribe,
    onRetryNeeded: retryNeeded.subscribe,
  };
}
