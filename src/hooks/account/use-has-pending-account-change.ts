import type { UpdateAccountInput } from '../../services/api/types';
import { useHasPendingMutation } from '../data/use-pending-mutations';

/** Every setting is in the user's row, so the row's id cannot tell which of them is pending. */
export function useHasPendingAccountChange(isMatch: (input: UpdateAccountInput) => boolean): boolean {
  return useHasPendingMutation(({ name, params }) => name === 'updateAccount' && isMatch(params.input));
}
