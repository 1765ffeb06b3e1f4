import type { Mutate } from '../../sync/mutation-queue';
import { useAppServices } from './use-app-services';

/** Returns a stable function that queues a write, as in `mutate('takeDriveSlot', { driveSlotId })`. */
export function useMutate(): Mutate {
  return useAppServices().mutate;
}
