import { formatOpenSlotsMessage, formatSheetInvitation } from '../../domain/signups/signup-text';
import type { SheetSummary } from '../../domain/signups/signups';
import { useComposeText } from '../device/use-compose-text';
import { useCopyText } from '../device/use-copy-text';
import { useShareText } from '../device/use-share-text';

interface SheetSharing {
  textLink: () => void;
  textOpenSlots: () => void;
  shareLink: () => void;
  copyLink: () => void;
}

export function useSheetSharing(summary: SheetSummary): SheetSharing {
  const copyText = useCopyText();
  const composeText = useComposeText();
  const shareText = useShareText();
  return {
    textLink: () => composeText({ recipients: [], body: formatSheetInvitation(summary) }),
    textOpenSlots: () => composeText({ recipients: [], body: formatOpenSlotsMessage(summary) }),
    shareLink: () => shareText(formatSheetInvitation(summary)),
    copyLink: () => copyText(summary.sheet.portalUrl, 'Link'),
  };
}
