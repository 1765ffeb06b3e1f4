import { useStore } from 'zustand';

import { describeLeaving, describeRemoval } from '../../domain/circles/membership-end';
import { isOrganizer } from '../../domain/circles/permissions';
import type { Circle, Member } from '../../services/api/types';
import { isPending, type QueuedMutation } from '../../stores/mutation-queue-store';
import { useAppServices } from '../data/use-app-services';
import { useConfirm } from '../device/use-confirm';
import { useCurrentUser } from '../data/use-current-user';
import { useMutate } from '../data/use-mutate';
import { useRows } from '../data/use-rows';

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

function isPendingRemoval(mutation: QueuedMutation, circleId: string, userId: string): boolean {
  if (mutation.name !== 'removeMember' || !isPending(mutation)) return false;
  return mutation.params.circleId === circleId && mutation.params.userId === userId;
}

export function useCircleActions({ id: circleId, name }: Circle): CircleActions {
  const rows = useRows();
  const userId = useCurrentUser().id;
  const mutate = useMutate();
  const confirm = useConfirm();
  const isLeaving = useStore(useAppServices().stores.mutationQueue, ({ mutations }) =>
    mutations.some((mutation) => isPendingRemoval(mutation, circleId, userId)),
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
