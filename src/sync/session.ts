import * as accountsApi from '../services/api/accounts';
import { ApiError, toApiError } from '../services/api/api-error';
import * as authApi from '../services/api/auth';
import { addBearerToken, addIdempotencyKey, type SendRequest } from '../services/api/client';
import type { User } from '../services/api/types';
import type { DeviceAdapters } from '../services/device/adapters';
import type { AppStores } from '../stores/app-stores';
import { createEmptyRowsState } from '../stores/confirmed-rows-store';
import { INITIAL_DEVICE_STATE, type DeviceState } from '../stores/device-state-store';
import { createEmitter, type Subscribe } from './emitter';
import type { Persistence } from './persistence/persistence';

/** The methods that call the server reject with an `ApiError`. */
export interface Session {
  /** Loads the stored user, rows and queue, without a request. Later calls share the first one's result. */
  hydrateStores(): Promise<void>;
  requestSignInCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Works offline. It removes all of the user's data from the device, unsent mutations included. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  updateDeviceState(changes: Partial<DeviceState>): void;
  /** Sends as the signed-in user, outside the queue. A 401 response sets the status to `expired`. */
  send: SendRequest;
  /** Fires with the id of the user who leaves the device: by sign-out, deletion or a change of user. */
  onSignedOut: Subscribe<string>;
}

interface SessionDependencies {
  adapters: DeviceAdapters;
  stores: AppStores;
  persistence: Persistence;
  sendAnonymously: SendRequest;
}

export function createSession({
  adapters,
  stores,
  persistence,
  sendAnonymously,
}: SessionDependencies): Session {
  const signedOut = createEmitter<string>();
  let hydration: Promise<void> | undefined;

  async function restoreSession(): Promise<void> {
    const session = await persistence.loadSession();
    if (session) await openSession(session.user, session.token);
    else stores.auth.setState({ status: 'signedOut' });
  }

  async function openSession(user: User, token: string | null): Promise<void> {
    const cachedRows = await persistence.loadRows(user.id);
    const mutations = await persistence.loadQueue(user.id);
    stores.deviceState.setState({ ...INITIAL_DEVICE_STATE, ...(await persistence.loadDeviceState()) });
    stores.confirmedRows.setState({ ...createEmptyRowsState(), ...cachedRows });
    stores.mutationQueue.setState({ mutations: mutations ?? [] });
    if (!mutations) discardUnreadableQueue(user.id);
    stores.auth.setState({ status: token ? 'signedIn' : 'expired', user, token });
  }

  function discardUnreadableQueue(userId: string): void {
    updateDeviceState({ hasLostMutations: true });
    // If it cannot be removed, the next start warns again.
    persistence.saveQueue(userId, []).catch(() => undefined);
  }

  /** Keeps the persisted queue: a user whose token expired was never warned of losing it. */
  function closeSession(userId: string): Promise<void> {
    stores.auth.setState({ status: 'signedOut', user: null, token: null });
    stores.confirmedRows.setState(createEmptyRowsState());
    stores.mutationQueue.setState({ mutations: [] });
    stores.syncStatus.setState({ pollError: null, sendFailureCount: 0, isStorageFull: false });
    signedOut.emit(userId);
    return persistence.removeSession();
  }

  async function eraseSession(): Promise<void> {
    const { user } = stores.auth.getState();
    if (user) await Promise.all([closeSession(user.id), persistence.saveQueue(user.id, [])]);
  }

  function updateDeviceState(changes: Partial<DeviceState>): void {
    stores.deviceState.setState(changes);
    // If storage is full, the state still holds until the next start.
    persistence.saveDeviceState(stores.deviceState.getState()).catch(() => undefined);
  }

  async function signIn(email: string, code: string): Promise<void> {
    const input = { email, code, timeZone: adapters.locale.getSettings().timeZone };
    const { user, token } = await authApi.verifySignInCode(sendAnonymously, { input });
    const previousUser = stores.auth.getState().user;
    const isSameUser = previousUser?.id === user.id;

    if (previousUser && !isSameUser) await closeSession(previousUser.id);
    await persistence.saveSession(user, token);
    if (isSameUser) stores.auth.setState({ status: 'signedIn', user, token });
    else await openSession(user, token);
  }

  function signOut(): Promise<void> {
    // If the revocation fails, the token is still deleted here and expires on the server.
    authApi.signOut(send).catch(() => undefined);
    return eraseSession();
  }

  async function deleteAccount(): Promise<void> {
    await accountsApi.deleteAccount(addIdempotencyKey(send, adapters.idGenerator.generateId()));
    await eraseSession();
  }

  const send: SendRequest = async (config) => {
    const { token } = stores.auth.getState();
    if (!token) throw new ApiError({ code: 'unauthorized', message: 'Please sign in again.' }, 401);
    try {
      return await addBearerToken(sendAnonymously, token)(config);
    } catch (error) {
      // A late response to an earlier token must not end the current session.
      if (toApiError(error).isUnauthorized && stores.auth.getState().token === token) {
        stores.auth.setState({ status: 'expired', token: null });
        void persistence.removeToken();
      }
      throw error;
    }
  };

  return {
    hydrateStores: () => (hydration ??= restoreSession()),
    requestSignInCode: (email) => authApi.requestSignInCode(sendAnonymously, { input: { email } }),
    signIn,
    signOut,
    deleteAccount,
    updateDeviceState,
    send,
    onSignedOut: signedOut.subscribe,
  };
}
