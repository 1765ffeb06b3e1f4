import { useState } from 'react';

import { showToast } from '../../components/shared/toast';
import { describeLeaving } from '../../domain/circles/membership-end';
import { listCircles } from '../../domain/circles/people';
import { toApiError } from '../../services/api/api-error';
import type { Circle } from '../../services/api/types';
import { useAuth } from '../data/use-auth';
import { useConfirm } from '../device/use-confirm';
import { useCurrentUser } from '../data/use-current-user';
import { useNow } from '../device/use-now';
import { useRows } from '../data/use-rows';

const DELETE_DIALOG = {
  title: 'Delete your account?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete',
};

interface AccountDeletion {
  /** What leaving does to each of the user's circles. */
  circleEffects: { circle: Circle; description: string }[];
  isDeleting: boolean;
  errorMessage: string | null;
  confirmDeletion: () => void;
}

export function useAccountDeletion(): AccountDeletion {
  const rows = useRows();
  const now = useNow();
  const userId = useCurrentUser().id;
  const confirm = useConfirm();
  const { deleteAccount } = useAuth();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runDeletion(): Promise<void> {
    setIsDeleting(true);
    setErrorMessage(null);
    try {
      await deleteAccount();
      showToast('Your account was deleted');
    } catch (error) {
      setErrorMessage(toApiError(error).message);
      setIsDeleting(false);
    }
  }

  return {
    circleEffects: listCircles(rows).map((circle) => ({
      circle,
      description: describeLeaving(rows, { circleId: circle.id, userId }, now),
    })),
    isDeleting,
    errorMessage,
    confirmDeletion: () => confirm(DELETE_DIALOG, runDeletion),
  };
}
