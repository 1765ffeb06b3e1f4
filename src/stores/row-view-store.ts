import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { RowView } from '../domain/row-view';
import { getMutationDefinition } from '../sync/mutations/registry';
import { RowOverlay } from '../sync/rows/row-overlay';
import type { AuthState } from './auth-store';
import type { ConfirmedRowsState } from './confirmed-rows-store';
import { isPending, type MutationQueueState } from './mutation-queue-store';

export interface RowViewState {
  rows: RowView;
}

export interface RowViewSources {
  auth: StoreApi<AuthState>;
  confirmedRows: StoreApi<ConfirmedRowsState>;
  mutationQueue: StoreApi<MutationQueueState>;
}

/** Derives the rows that the app shows. The view is replaced only when one of its inputs changes. */
export function createRowViewStore(sources: RowViewSources): StoreApi<RowViewState> {
  const store = createStore<RowViewState>(() => ({ rows: replayQueue(sources) }));
  let previousInputs = listInputs(sources);

  function updateView(): void {
    const inputs = listInputs(sources);
    if (shallow(inputs, previousInputs)) return;
    previousInputs = inputs;
    const rows = replayQueue(sources);
    rows.reuseEqualRows(store.getState().rows);
    store.setState({ rows });
  }

  sources.auth.subscribe(updateView);
  sources.confirmedRows.subscribe(updateView);
  sources.mutationQueue.subscribe(updateView);
  return store;
}

function listInputs(sources: RowViewSources): unknown[] {
  const { confirmedRows, changeCount } = sources.confirmedRows.getState();
  const pendingMutations = sources.mutationQueue.getState().mutations.filter(isPending);
  return [sources.auth.getState().user, confirmedRows, changeCount, ...pendingMutations.map(({ id }) => id)];
}

function replayQueue(sources: RowViewSources): RowOverlay {
  const overlay = new RowOverlay(sources.confirmedRows.getState().confirmedRows);
  const { user } = sources.auth.getState();
  if (!user) return overlay;

  // The sign-in response supplies the user's row until the first poll does.
  overlay.insertRow('users', user);
  for (const { name, params, createdAt } of sources.mutationQueue.getState().mutations.filter(isPending)) {
    getMutationDefinition(name).reduce?.(overlay, params, { userId: user.id, createdAt });
  }
  return overlay;
}
