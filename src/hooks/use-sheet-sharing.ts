import { showToast } from '../components/shared/toast';
import { formatOpenSlotsMessage, formatSheetInvitation } from '../domain/signup-text';
import type { SheetSummary } from '../domain/signups';
import { useComposeText, useShareText } from './use-compose-text';
import { useDevice } from './use-device';

interface SheetSharing {
  textLink: () => void;
  textOpenSlots: () => void;
  shareLink: () => void;
  copyLink: () => void;
}

export function useSheetSharing(summary: SheetSummary): SheetSharing {
  const { clipboard } = useDevice();
  const composeText = useComposeText();
  const shareText = useShareText();
  return {
    textLink: () => composeText({ recipients: [], body: formatSheetInvitation(summary) }),
    textOpenSlots: () => composeText({ recipients: [], body: formatOpenSlotsMessage(summary) }),
    shareLink: () => shareText(formatSheetInvitation(summary)),
    copyLink: () =>
      clipboard.copyText(summary.sheet.portalUrl).then(
        () => showToast('Link copied'),
        () => showToast('We couldn’t copy the link.', 'error'),
      ),
  };
}
