import type { ReactElement } from 'react';

import { formatInviteCode } from '../../domain/circles/invites';
import { useInviteActions } from '../../hooks/circles/use-invite-actions';
import type { Circle } from '../../services/api/types';
import { ActionMenuSheet } from '../shared';

interface InviteSheetProps {
  circle: Circle;
  isOpen: boolean;
  onClose: () => void;
}

export function InviteSheet({ circle, ...sheetProps }: InviteSheetProps): ReactElement {
  const { textInvitation, shareInvitation, copyLink, copyCode } = useInviteActions(circle);
  return (
    <ActionMenuSheet
      title={`Invite to ${circle.name}`}
      subtitle="Anyone who joins sees the kids and their schedules, so invite people you trust."
      actions={[
        { label: 'Text an invitation', icon: 'chatbubble-outline', onPress: textInvitation },
        { label: 'Share another way', icon: 'share-outline', onPress: shareInvitation },
        { label: 'Copy link', icon: 'link-outline', onPress: copyLink },
        {
          label: 'Copy code',
          description: formatInviteCode(circle.inviteCode),
          icon: 'copy-outline',
          onPress: copyCode,
        },
      ]}
      {...sheetProps}
    />
  );
}
