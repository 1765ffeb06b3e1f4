import type { ReactElement } from 'react';

import { buildArrivalDraft, formatSkippedGuardians } from '../../domain/drives/drive-messages';
import { formatDriveTitle } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { useComposeText } from '../../hooks/device/use-compose-text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { Button, showToast, type IconName } from '../shared';

interface ArrivalTextButtonProps {
  drive: Drive;
  icon?: IconName;
  variant?: 'tonal' | 'inverse';
}

/** Opens the five-minutes-out text to the riders' guardians. */
export function ArrivalTextButton({ drive, icon, variant = 'tonal' }: ArrivalTextButtonProps): ReactElement {
  const rows = useRows();
  const user = useCurrentUser();
  const composeText = useComposeText();

  async function textGuardians(): Promise<void> {
    const skippedMessage = formatSkippedGuardians(rows, drive, user.id);
    await composeText(buildArrivalDraft(rows, drive, user));
    // The composer would cover an earlier toast.
    if (skippedMessage) showToast(skippedMessage, 'error');
  }

  return (
    <Button
      label="5 min away"
      aria-label={`5 min away: ${formatDriveTitle(drive)}`}
      icon={icon}
      variant={variant}
      onPress={textGuardians}
    />
  );
}
