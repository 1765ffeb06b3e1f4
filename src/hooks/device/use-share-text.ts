import { showToast } from '../../components/shared';
import { useDevice } from './use-device';

/** Returns a function that opens the share sheet. It reports a failure in a toast and never rejects. */
export function useShareText(): (text: string) => Promise<void> {
  const { shareSheet } = useDevice();
  return (text) =>
    shareSheet.shareText(text).catch(() => showToast('Sharing didn’t open. Try again.', 'error'));
}
