import type { SmsDraft } from '../../services/device/sharing';
import { useDevice } from './use-device';
import { useShareText } from './use-share-text';

/**
 * Returns a function that opens the SMS composer, or the share sheet where the composer cannot open.
 * It never rejects, and it cannot tell whether the user sent the text.
 */
export function useComposeText(): (draft: SmsDraft) => Promise<void> {
  const { smsComposer } = useDevice();
  const shareText = useShareText();
  return (draft) => smsComposer.composeMessage(draft).catch(() => shareText(draft.body));
}
