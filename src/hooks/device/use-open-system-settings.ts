import { showToast } from '../../components/shared/toast';
import { useDevice } from './use-device';

export function showSettingsFailure(): void {
  showToast('That didn’t open. Find Thirdrow in your phone’s settings.', 'error');
}

/** Returns a function that opens the app's page in the system settings. It never rejects. */
export function useOpenSystemSettings(): () => Promise<void> {
  const { linkOpener } = useDevice();
  return () => linkOpener.openSystemSettings().catch(showSettingsFailure);
}
