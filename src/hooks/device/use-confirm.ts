import type { ConfirmOptions } from '../../services/device/interaction';
import { useDevice } from './use-device';

/** Returns a function that asks before a destructive action, and runs `onConfirm` if the user agrees. */
export function useConfirm(): (options: ConfirmOptions, onConfirm: () => unknown) => Promise<void> {
  const { dialogs } = useDevice();
  return async (options, onConfirm) => {
    if (await dialogs.confirm({ isDestructive: true, ...options })) await onConfirm();
  };
}
