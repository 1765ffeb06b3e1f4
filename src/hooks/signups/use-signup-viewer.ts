import { useMemo } from 'react';

import type { SignupViewer } from '../../domain/signups/signups';
import { useCurrentUser } from '../data/use-current-user';
import { useToday } from '../device/use-today';

export function useSignupViewer(): SignupViewer {
  const userId = useCurrentUser().id;
  const today = useToday();
  return useMemo(() => ({ userId, today }), [userId, today]);
}
