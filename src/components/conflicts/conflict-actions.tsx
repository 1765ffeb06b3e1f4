import type { ReactElement } from 'react';

import type { Conflict } from '../../domain/conflicts/conflicts';
import { formatDriveTitle } from '../../domain/drives/drive-text';
import { listMemberOptions } from '../../domain/drives/driver-options';
import type { Drive } from '../../domain/drives/drives';
import { getFirstName } from '../../domain/names';
import { canEditEventOrFeed } from '../../domain/permissions';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useNow } from '../../hooks/device/use-now';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Event } from '../../services/api/types';
import { AskForCoverButton } from '../coverage/ask-for-cover-button';
import { DriveActions } from '../drives/drive-actions';
import { Button, ButtonRow, Note } from '../shared';

function EditEventButtons({ events }: { events: Event[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const rows = useRows();
  const userId = useCurrentUser().id;
  const editableEvents = events.filter((event) => canEditEventOrFeed(rows, event, userId));
  if (editableEvents.length === 0) return null;
  return (
    <ButtonRow>
      {editableEvents.map(({ id, title }) => (
        <Button
          key={id}
          variant="tonal"
          label={`Edit ${title}`}
          onPress={() => navigation.navigate('EventEditor', { eventId: id })}
        />
      ))}
    </ButtonRow>
  );
}

/** Suggests a member who has no drive at that time. Without one, it offers the drive's usual buttons. */
function ReplaceDriverButtons({ drive }: { drive: Drive }): ReactElement {
  const rows = useRows();
  const userId = useCurrentUser().id;
  const freeMember = listMemberOptions(rows, drive, userId).find(
    ({ id, busyUntil }) => id !== userId && !busyUntil,
  );
  if (!freeMember || drive.status !== 'confirmed') return <DriveActions drive={drive} />;
  return (
    <AskForCoverButton
      drive={drive}
      variant="tonal"
      label={`${getFirstName(freeMember.name)} is free: ask for cover`}
      targetUserIds={[freeMember.id]}
    />
  );
}

/** A double-booked kid needs an event changed. A double-booked driver needs the later event's drive replaced. */
export function ConflictActions({ conflict: { sides, kids } }: { conflict: Conflict }): ReactElement | null {
  const now = useNow();
  if (kids.length > 0) return <EditEventButtons events={sides.map(({ entry }) => entry.event)} />;

  const drives = [sides[1], sides[0]]
    .flatMap(({ drive, entry }) => drive ?? entry.myDrives)
    .filter(({ endAt }) => endAt >= now);
  const coveringDrive = drives.find(({ status }) => status === 'covering');
  if (coveringDrive)
    return <Note text={`You asked for cover on ${formatDriveTitle(coveringDrive)}. No taker yet.`} />;
  if (!drives[0]) return null;
  return (
    <>
      <Note icon="bulb-outline" text={`Someone else could take ${formatDriveTitle(drives[0])}.`} />
      <ReplaceDriverButtons drive={drives[0]} />
    </>
  );
}
