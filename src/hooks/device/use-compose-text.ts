import { showToast } from '../../components/shared/toast';
import type { SmsDraft } from '../../services/device/sharing';
import { useDevice } from './use-device';

/** Returns a function that opens the share sheet. It reports a failure in a toast and never rejects. */
export function useShareText(): (text: string) => Promise<void> {
  const { shareSheet } = useDevice();
  return (text) =>
    shareSheet.shareText(text).catch(() => showToast('Sharing didn’t open. Try again.', 'error'));
}

/**
 * Returns a function that opens the SMS composer, or the share sheet where the composer cannot open.
 * It never rejects, and it cannot tell whether the user sent the text.
 */
export function useComposeText(): (draft: SmsDraft) => Promise<void> {
  const { smsComposer } = useDevice();
  const shareText = useShareText();
  return (draft) => smsComposer.composeMessage(draft).catch(() => shareText(draft.body));
}
