import type { ErrorBody } from '../services/api/types';
import type { IdGenerator } from '../services/device/runtime';
import type { AppStores } from '../stores/app-stores';
import type { QueuedMutation } from '../stores/mutation-queue-store';
import { isEqualJson } from '../domain/json';
import {
  getMutationDefinition,
  type Mutation,
  type MutationName,
  type MutationParams,
} from './mutations/registry';
import type { Persistence } from './persistence/persistence';

/** Queues a write and shows its effect at once. It replaces a rejected write with the same name and params. */
export type Mutate = <Name extends MutationName>(name: Name, params: MutationParams<Name>) => void;

/** The signed-in user's mutations. Every change is shown at once and then persisted. */
export interface MutationQueue {
  enqueue: Mutate;
  listByState(state: QueuedMutation['state']): QueuedMutation[];
  markAccepted(mutationId: string): void;
  markRejected(mutationId: string, error: ErrorBody): void;
  remove(mutationIds: string[]): void;
  /** Resolves when the latest change has been written, or has failed and set `isStorageFull`. */
  waitUntilPersisted(): Promise<void>;
}

export function createMutationQueue(
  stores: AppStores,
  persistence: Persistence,
  idGenerator: IdGenerator,
): MutationQueue {
  let latestSave = Promise.resolve();

  function listMutations(): QueuedMutation[] {
    return stores.mutationQueue.getState().mutations;
  }

  function setMutations(mutations: QueuedMutation[]): void {
    const { user } = stores.auth.getState();
    if (!user) throw new Error('change mutation queue: no user is signed in');
    stores.mutationQueue.setState({ mutations });
    latestSave = persistence.saveQueue(user.id, mutations).then(
      () => stores.syncStatus.setState({ isStorageFull: false }),
      () => stores.syncStatus.setState({ isStorageFull: true }),
    );
  }

  function buildQueuedMutation(mutation: Mutation): QueuedMutation {
    const definition = getMutationDefinition(mutation.name);
    const { rows } = stores.rowView.getState();
    return {
      ...mutation,
      id: idGenerator.generateId(),
      createdAt: new Date().toISOString(),
      itemIds: definition.getItemIds(mutation.params, rows),
      description: definition.describe(mutation.params, rows),
      state: 'queued',
    };
  }

  return {
    enqueue(name, params) {
      // The round trip drops undefined fields, so a reducer sees the same params before and after a restart.
      const mutation: Mutation = JSON.parse(JSON.stringify({ name, params }));
      const isReplaced = (other: QueuedMutation): boolean =>
        other.state === 'rejected' && other.name === name && isEqualJson(other.params, mutation.params);
      setMutations([...listMutations().filter((other) => !isReplaced(other)), buildQueuedMutation(mutation)]);
    },
    listByState: (state) => listMutations().filter((mutation) => mutation.state === state),
    markAccepted(mutationId) {
      setMutations(
        listMutations().map((mutation) =>
          mutation.id === mutationId ? { ...mutation, state: 'accepted' } : mutation,
        ),
      );
    },
    markRejected(mutationId, error) {
      setMutations(
        listMutations().map((mutation) =>
          mutation.id === mutationId ? { ...mutation, state: 'rejected', error } : mutation,
        ),
      );
    },
    remove(mutationIds) {
      if (mutationIds.length > 0) setMutations(listMutations().filter(({ id }) => !mutationIds.includes(id)));
    },
    waitUntilPersisted: () => latestSave,
  };
}
