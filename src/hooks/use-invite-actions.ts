import { showToast } from '../components/shared/toast';
import { formatInvitation } from '../domain/invites';
import type { Circle } from '../services/api/types';
import { useComposeText, useShareText } from './use-compose-text';
import { useDevice } from './use-device';

interface InviteActions {
  copyCode: () => void;
  copyLink: () => void;
  shareInvitation: () => void;
  textInvitation: () => void;
}

export function useInviteActions(circle: Circle): InviteActions {
  const { clipboard } = useDevice();
  const shareText = useShareText();
  const composeText = useComposeText();

  function copyText(text: string, noun: string): void {
    clipboard.copyText(text).then(
      () => showToast(`Invite ${noun} copied`),
      () => showToast(`We couldn’t copy the ${noun}.`, 'error'),
    );
  }

  return {
    copyCode: () => copyText(circle.inviteCode, 'code'),
    copyLink: () => copyText(circle.inviteUrl, 'link'),
    shareInvitation: () => shareText(formatInvitation(circle)),
    textInvitation: () => composeText({ recipients: [], body: formatInvitation(circle) }),
  };
}
