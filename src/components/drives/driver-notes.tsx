import type { ReactElement } from 'react';

import { formatSkippedGuardians } from '../../domain/drives/drive-messages';
import type { Drive } from '../../domain/drives/drives';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useDrivePermissions } from '../../hooks/drives/use-drive-permissions';
import { useRows } from '../../hooks/data/use-rows';
import { Note } from '../shared';

/** What the driver should know before leaving: the riders' notes, and whom a text cannot reach. */
export function DriverNotes({ drive }: { drive: Drive }): ReactElement {
  const { canTextArrival } = useDrivePermissions(drive);
  const skippedMessage = formatSkippedGuardians(useRows(), drive, useCurrentUser().id);
  return (
    <>
      {drive.riders
        .filter((kid) => kid.driverNotes)
        .map((kid) => (
          <Note key={kid.id} icon="document-text-outline" text={`${kid.name}: ${kid.driverNotes}`} />
        ))}
      {canTextArrival && skippedMessage && <Note icon="chatbubble-outline" text={skippedMessage} />}
    </>
  );
}
