import { formatCount } from '../../domain/text';
import type { ConfirmOptions } from '../../services/device/interaction';
import { useAppServices } from '../data/use-app-services';
import { useConfirm } from '../device/use-confirm';
import { useSyncStatus } from '../data/use-sync-status';

const DEVICE_EFFECT =
  'Your reminders and exported calendar entries leave this phone. Your drives stay yours.';
// Offline, the server is not told, so it relies on this device until its acknowledgments expire.
const OFFLINE_EFFECT = 'Since you’re offline, the next day’s reminders may not come by email either.';

function buildSignOutDialog(unsentCount: number, isOffline: boolean): ConfirmOptions {
  const effects = isOffline ? `${DEVICE_EFFECT} ${OFFLINE_EFFECT}` : DEVICE_EFFECT;
  if (unsentCount === 0) return { title: 'Sign out?', message: effects, confirmLabel: 'Sign out' };
  return {
    title: `Sign out and lose ${formatCount(unsentCount, 'unsent change')}?`,
    message: `What hasn’t synced will never reach your circle. ${effects}`,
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
