import type { ReactElement } from 'react';

import { formatResponsibility } from '../../domain/drives/coverage-text';
import { formatDriveTitle } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { useConfirm } from '../../hooks/device/use-confirm';
import { useMutate } from '../../hooks/data/use-mutate';
import type { CoverageRequest } from '../../services/api/types';
import { Button } from '../shared';

interface WithdrawRequestButtonProps {
  drive: Drive;
  request: CoverageRequest;
}

export function WithdrawRequestButton({ drive, request }: WithdrawRequestButtonProps): ReactElement {
  const mutate = useMutate();
  const confirm = useConfirm();
  const dialog = {
    title: 'Stop asking for cover?',
    message: `${formatResponsibility(drive)}.`,
    confirmLabel: 'Withdraw',
  };
  return (
    <Button
      label="Withdraw request"
      aria-label={`Withdraw request: ${formatDriveTitle(drive)}`}
      variant="text"
      onPress={() =>
        confirm(dialog, () => mutate('withdrawCoverageRequest', { coverageRequestId: request.id }))
      }
    />
  );
}
