import { showToast } from '../components/shared/toast';
import { formatInvitation } from '../domain/invites';
import type { Circle } from '../services/api/types';
import { useDevice } from './use-device';

export function useInviteActions(circle: Circle): { copyCode: () => void; shareInvitation: () => void } {
  const { clipboard, shareSheet } = useDevice();
  return {
    copyCode: () =>
      clipboard.copyText(circle.inviteCode).then(
        () => showToast('Invite code copied'),
        () => showToast('We couldn’t copy the code.', 'error'),
      ),
    shareInvitation: () =>
      shareSheet
        .shareText(formatInvitation(circle))
        .catch(() => showToast('Sharing didn’t open. Copy the code instead.', 'error')),
  };
}
