import type { ReactElement } from 'react';

import { formatDriveTitle } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { useDrivePermissions } from '../../hooks/drives/use-drive-permissions';
import { useDriverAssignment } from '../../hooks/drives/use-driver-assignment';
import { Button, ButtonRow, Column } from '../shared';

/** The answer to an unconfirmed drive: the driver's own, or a stand-in's as recorded by whoever assigned them. */
export function AnswerButtons({ drive }: { drive: Drive }): ReactElement | null {
  const { acceptAssignment, declineAssignment, textStandIn } = useDriverAssignment(drive);
  if (!useDrivePermissions(drive).canAnswerAssignment) return null;
  const { standInDriverId } = drive.slot;
  const title = formatDriveTitle(drive);
  const acceptLabel = standInDriverId ? 'They’ll drive' : 'I’ll drive';
  const declineLabel = standInDriverId ? 'They can’t' : 'I can’t';
  return (
    <Column gap="sm">
      <ButtonRow>
        <Button label={acceptLabel} aria-label={`${acceptLabel}: ${title}`} onPress={acceptAssignment} />
        <Button
          label={declineLabel}
          aria-label={`${declineLabel}: ${title}`}
          variant="outline"
          onPress={declineAssignment}
        />
      </ButtonRow>
      {standInDriverId && (
        <Button
          label="Text the details"
          aria-label={`Text the details: ${title}`}
          icon="chatbubble-outline"
          variant="tonal"
          onPress={() => textStandIn(standInDriverId)}
        />
      )}
    </Column>
  );
}
