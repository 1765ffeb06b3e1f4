import { useAuth } from '../hooks/data/use-auth';
import { useRowSelector } from '../hooks/data/use-row-selector';
import { useSyncStatus } from '../hooks/data/use-sync-status';

/** Only `ready` has the tabs, so their screens can rely on a named user, loaded rows and a circle. */
export type AppStage =
  'launching' | 'signedOut' | 'needsProfile' | 'needsFirstSync' | 'needsCircle' | 'ready';

export function useAppStage(): AppStage {
  const { status, user } = useAuth();
  const { hasLoaded } = useSyncStatus();
  const hasCircle = useRowSelector((rows) => rows.listRows('circles').length > 0);
  if (status === 'loading') return 'launching';
  if (status !== 'signedIn') return 'signedOut';
  if (!user?.displayName) return 'needsProfile';
  if (!hasLoaded) return 'needsFirstSync';
  return hasCircle ? 'ready' : 'needsCircle';
}
