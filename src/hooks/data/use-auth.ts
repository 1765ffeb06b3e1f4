import { useStore } from 'zustand';

import type { AuthState } from '../../stores/auth-store';
import type { Session } from '../../sync/session';
import { useAppServices } from './use-app-services';
import { useRowSelector } from './use-row-selector';

type Auth = Pick<AuthState, 'status' | 'user'> &
  Pick<Session, 'requestSignInCode' | 'signIn' | 'signOut' | 'deleteAccount'>;

export function useAuth(): Auth {
  const { stores, requestSignInCode, signIn, signOut, deleteAccount } = useAppServices();
  const status = useStore(stores.auth, (state) => state.status);
  const userId = useStore(stores.auth, (state) => state.user?.id);
  const user = useRowSelector((rows) => rows.getRow('users', userId) ?? null);
  return { status, user, requestSignInCode, signIn, signOut, deleteAccount };
}
