import { createStore, type StoreApi } from 'zustand/vanilla';
import type { User } from '../services/api/types';

export interface AuthState {
  /** `expired` means that the server refused the token. The user, rows and queue stay for the next sign-in. */
  status: 'loading' | 'signedOut' | 'expired' | 'signedIn';
  /** The user as of sign-in. The `users` row has the current values. */
  user: User | null;
  token: string | null;
}

export function createAuthStore(): StoreApi<AuthState> {
  return createStore<AuthState>(() => ({ status: 'loading', user: null, token: null }));
}
