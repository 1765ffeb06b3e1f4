import { z } from 'zod';

import { LIMITS } from '../../services/api/limits';
import type { User } from '../../services/api/types';
import { createTextSchema } from '../forms/field-schemas';

export const homeFormSchema = z.object({ address: createTextSchema(LIMITS.UpdateAccountInput.homeAddress) });

export function hasHome(user: User): boolean {
  return user.homeLat !== null;
}

export function describeHome(user: User): string {
  if (!hasHome(user)) return 'Not set, so travel times are a guess';
  return user.homeAddress ?? 'Set from your phone’s location';
}
