import { showToast } from '../../components/shared/toast';
import type { SheetSummary } from '../../domain/signups/signups';
import { formatCount } from '../../domain/text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { regeneratePortalLink } from '../../services/api/signups';
import { useConfirm } from '../device/use-confirm';
import { useMutate } from '../data/use-mutate';
import { useOnlineAction } from '../data/use-online-action';

const REGENERATE_DIALOG = {
  title: 'Get a new link?',
  message: 'The link you already shared stops working. Claims stay.',
  confirmLabel: 'Get a new link',
};

const CLOSE_DIALOG = {
  title: 'Close this sheet?',
  message: 'It moves to Finished with every claim kept. No one can change or reopen it.',
  confirmLabel: 'Close sheet',
};

interface SheetManagement {
  regenerateLink: () => void;
  closeSheet: () => void;
  deleteSheet: () => void;
}

/** Each action asks first. */
export function useSheetManagement({ sheet, earlierSlots, currentSlots }: SheetSummary): SheetManagement {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const regeneration = useOnlineAction(regeneratePortalLink);
  const sheetId = sheet.id;

  async function regenerateLink(): Promise<void> {
    const outcome = await regeneration.run({ sheetId });
    if (outcome.ok) showToast('New link ready. The old one no longer works.');
    else showToast(outcome.error.message, 'error');
  }

  function deleteSheet(): void {
    const slots = [...earlierSlots, ...currentSlots];
    const claimCount = slots.flatMap(({ claims }) => claims).length;
    const message = `Its ${formatCount(slots.length, 'slot')} and ${formatCount(claimCount, 'claim')} are deleted for everyone.`;
    void confirm({ title: `Delete ${sheet.title}?`, message, confirmLabel: 'Delete' }, () => {
      navigation.goBack();
      mutate('deleteSheet', { sheetId });
    });
  }

  return {
    regenerateLink: () => confirm(REGENERATE_DIALOG, regenerateLink),
    closeSheet: () => confirm(CLOSE_DIALOG, () => mutate('closeSheet', { sheetId })),
    deleteSheet,
  };
}
