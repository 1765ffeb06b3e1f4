import { formatInvitation } from '../../domain/circles/invites';
import type { Circle } from '../../services/api/types';
import { useComposeText } from '../device/use-compose-text';
import { useCopyText } from '../device/use-copy-text';
import { useShareText } from '../device/use-share-text';

interface InviteActions {
  copyCode: () => void;
  copyLink: () => void;
  shareInvitation: () => void;
  textInvitation: () => void;
}

export function useInviteActions(circle: Circle): InviteActions {
  const copyText = useCopyText();
  const shareText = useShareText();
  const composeText = useComposeText();

  return {
    copyCode: () => copyText(circle.inviteCode, 'Invite code'),
    copyLink: () => copyText(circle.inviteUrl, 'Invite link'),
    shareInvitation: () => shareText(formatInvitation(circle)),
    textInvitation: () => composeText({ recipients: [], body: formatInvitation(circle) }),
  };
}
