import { useState } from 'react';
import type { User } from '../../services/api/types';
import { useAuth } from './use-auth';

/** Returns the user with pending edits applied. Call it only in components that mount after sign-in. */
export function useCurrentUser(): User {
  const { user } = useAuth();
  // A screen or sheet can render once more while it closes after sign-out.
  const [userAtMount] = useState(user);
  const currentUser = user ?? userAtMount;
  if (!currentUser) throw new Error('useCurrentUser: no user is signed in');
  return currentUser;
}
