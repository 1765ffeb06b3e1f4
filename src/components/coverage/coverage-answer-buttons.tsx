import type { ReactElement } from 'react';

import { formatDriveTitle } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useDrivePermissions } from '../../hooks/drives/use-drive-permissions';
import { useTakeDrive } from '../../hooks/drives/use-take-drive';
import { useMutate } from '../../hooks/data/use-mutate';
import type { CoverageRequest } from '../../services/api/types';
import { Button, ButtonRow } from '../shared';

interface CoverageAnswerButtonsProps {
  drive: Drive;
  request: CoverageRequest;
  size?: 'medium' | 'large';
}

/** A member who has declined can still accept. */
export function CoverageAnswerButtons({
  drive,
  request,
  size,
}: CoverageAnswerButtonsProps): ReactElement | null {
  const mutate = useMutate();
  const { acceptCoverageRequest } = useTakeDrive(drive);
  const hasDeclined = request.declinedUserIds.includes(useCurrentUser().id);
  if (!useDrivePermissions(drive).canAnswerCover) return null;
  const title = formatDriveTitle(drive);
  const acceptLabel = hasDeclined ? 'I’ll drive after all' : 'I’ll drive';
  return (
    <ButtonRow>
      <Button
        label={acceptLabel}
        aria-label={`${acceptLabel}: ${title}`}
        variant={hasDeclined ? 'tonal' : 'primary'}
        size={size}
        onPress={() => acceptCoverageRequest(request.id)}
      />
      {!hasDeclined && (
        <Button
          label="I can’t"
          aria-label={`I can’t: ${title}`}
          variant="outline"
          size={size}
          onPress={() => mutate('declineCoverageRequest', { coverageRequestId: request.id })}
        />
      )}
    </ButtonRow>
  );
}
