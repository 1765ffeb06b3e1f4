import { describeLeaving, describeRemoval } from '../../domain/circles/membership-end';
import { isOrganizer } from '../../domain/permissions';
import type { Circle, Member } from '../../services/api/types';
import { useCurrentUser } from '../data/use-current-user';
import { useMutate } from '../data/use-mutate';
import { useHasPendingMutation } from '../data/use-pending-mutations';
import { useRows } from '../data/use-rows';
import { useConfirm } from '../device/use-confirm';

const NEW_CODE_DIALOG = {
  title: 'Get a new invite code?',
  message: 'The old code and link will stop working. Everyone who has joined stays.',
  confirmLabel: 'Get new code',
};

interface CircleActions {
  /** Whether the user may rename the circle, remove members and replace the invite code. */
  canManage: boolean;
  /** The user has asked to leave, and stays a member until that syncs. */
  isLeaving: boolean;
  confirmNewInviteCode: () => void;
  confirmLeaving: () => void;
  confirmRemoval: (member: Member, onConfirm: () => void) => void;
}

export function useCircleActions({ id: circleId, name }: Circle): CircleActions {
  const rows = useRows();
  const userId = useCurrentUser().id;
  const mutate = useMutate();
  const confirm = useConfirm();
  const isLeaving = useHasPendingMutation(
    (mutation) =>
      mutation.name === 'removeMember' &&
      mutation.params.circleId === circleId &&
      mutation.params.userId === userId,
  );
  return {
    canManage: isOrganizer(rows, circleId, userId),
    isLeaving,
    confirmNewInviteCode: () => confirm(NEW_CODE_DIALOG, () => mutate('rotateInviteCode', { circleId })),
    confirmLeaving() {
      const message = describeLeaving(rows, { circleId, userId }, new Date());
      void confirm({ title: `Leave ${name}?`, message, confirmLabel: 'Leave' }, () =>
        mutate('removeMember', { circleId, userId }),
      );
    },
    confirmRemoval(member, onConfirm) {
      const message = describeRemoval(rows, member, new Date());
      void confirm({ title: `Remove ${member.displayName}?`, message, confirmLabel: 'Remove' }, () => {
        mutate('removeMember', { circleId, userId: member.userId });
        onConfirm();
      });
    },
  };
}
