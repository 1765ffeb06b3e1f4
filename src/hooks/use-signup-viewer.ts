import { useMemo } from 'react';

import type { SignupViewer } from '../domain/signups';
import { useCurrentUser } from './use-current-user';
import { useToday } from './use-today';

export function useSignupViewer(): SignupViewer {
  const userId = useCurrentUser().id;
  const today = useToday();
  return useMemo(() => ({ userId, today }), [userId, today]);
}
