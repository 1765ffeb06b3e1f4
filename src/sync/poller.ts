import { toApiError } from '../services/api/api-error';
import type { SendRequest } from '../services/api/client';
import { getChanges } from '../services/api/sync';
import type { SyncPage } from '../services/api/types';
import type { AppStores } from '../stores/app-stores';
import { createEmitter, type Subscribe } from './emitter';
import type { MutationQueue } from './mutation-queue';
import type { Persistence } from './persistence/persistence';
import { diffPages } from './rows/diff-pages';
import { coalesceRuns } from './serial-tasks';

export interface Poller {
  /** Resolves when a poll that started after the call has ended. A failure sets `pollError`. */
  pollChanges(): Promise<void>;
  /** Fires after each successful poll, idle ones included, when its rows are in the stores. */
  onPollCompleted: Subscribe;
}

interface PollerDependencies {
  stores: AppStores;
  persistence: Persistence;
  queue: MutationQueue;
  send: SendRequest;
}

export function createPoller({ stores, persistence, queue, send }: PollerDependencies): Poller {
  const pollCompleted = createEmitter();

  async function fetchPages(isSessionActive: () => boolean): Promise<{ pages: SyncPage[]; cursor: string }> {
    let page = await getChanges(send, { since: stores.confirmedRows.getState().cursor });
    const pages = [page];
    while (page.hasMore && isSessionActive()) {
      page = await getChanges(send, { since: page.cursor });
      pages.push(page);
    }
    return { pages, cursor: page.cursor };
  }

  function applyPages(userId: string, pages: SyncPage[], cursor: string): Promise<void> {
    const { confirmedRows, changeCount, cursor: previousCursor } = stores.confirmedRows.getState();
    const changes = diffPages(confirmedRows, pages);
    if (changes.length === 0 && cursor === previousCursor) return Promise.resolve();

    confirmedRows.applyChanges(changes);
    stores.confirmedRows.setState({ cursor, changeCount: changeCount + changes.length });
    return persistence.saveRows(userId, changes, cursor);
  }

  async function pollChanges(): Promise<void> {
    const { user, token } = stores.auth.getState();
    if (!user || !token) return;
    const isSessionActive = (): boolean => stores.auth.getState().token === token;
    // Only a mutation that was accepted before the first request is certain to be in the response.
    const acceptedIds = queue.listByState('accepted').map((mutation) => mutation.id);

    try {
      const { pages, cursor } = await fetchPages(isSessionActive);
      if (!isSessionActive()) return;
      // The rows and the queue change in the same tick, so no render shows one without the other.
      const rowsSaved = applyPages(user.id, pages, cursor);
      queue.remove(acceptedIds);
      stores.syncStatus.setState({ pollError: null });
      pollCompleted.emit();
      await rowsSaved;
    } catch (error) {
      if (isSessionActive()) stores.syncStatus.setState({ pollError: toApiError(error) });
    }
  }

  return { pollChanges: coalesceRuns(pollChanges), onPollCompleted: pollCompleted.subscribe };
}
