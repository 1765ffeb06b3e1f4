import { formatCount } from '../domain/text';
import type { ConfirmOptions } from '../services/device/interaction';
import { useAppServices } from './use-app-services';
import { useConfirm } from './use-confirm';
import { useSyncStatus } from './use-sync-status';

function buildSignOutDialog(unsentCount: number, isOffline: boolean): ConfirmOptions {
  // Offline, the server is not told, so it relies on this device until its acknowledgments expire.
  const reminderEffect = isOffline
    ? 'Reminders on this phone will stop, and since you’re offline, the next day’s may not come by email either.'
    : 'Reminders on this phone will stop. Your drives stay yours.';
  if (unsentCount === 0) return { title: 'Sign out?', message: reminderEffect, confirmLabel: 'Sign out' };
  return {
    title: `Sign out and lose ${formatCount(unsentCount, 'unsent change')}?`,
    message: `What hasn’t synced will never reach your circle. ${reminderEffect}`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
  };
}

/** Returns a function that asks first, and warns of the changes that signing out would delete. */
export function useSignOut(): () => Promise<void> {
  const { stores, signOut } = useAppServices();
  const { isOffline } = useSyncStatus();
  const confirm = useConfirm();
  return () => {
    const { mutations } = stores.mutationQueue.getState();
    const unsentCount = mutations.filter(({ state }) => state !== 'accepted').length;
    return confirm(buildSignOutDialog(unsentCount, isOffline), signOut);
  };
}
