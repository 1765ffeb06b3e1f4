import type { ReactElement } from 'react';
import { differenceInCalendarDays } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import { formatDriveTitle, formatLeaveBy } from '../../domain/drive-text';
import type { Drive } from '../../domain/drives';
import { useLocale } from '../../hooks/use-locale';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { DriveStatusPill } from '../drives/drive-status-pill';
import { DateTile, ItemPendingPill, KidAvatarStack, ListRow, RowGroup, SectionHeader } from '../shared';

function DriveCommitmentRow({ drive, now }: { drive: Drive; now: Date }): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const departAt = new Date(drive.slot.departAt);
  const isWithinWeek = differenceInCalendarDays(departAt, now) < daysInWeek;
  return (
    <ListRow
      leading={<DateTile date={departAt} caption={isWithinWeek ? 'weekday' : 'month'} />}
      title={formatDriveTitle(drive)}
      subtitle={formatLeaveBy(drive, locale)}
      trailing={
        <ItemPendingPill itemId={drive.slot.id}>
          {drive.status === 'confirmed' ? (
            <KidAvatarStack kids={drive.riders} />
          ) : (
            <DriveStatusPill drive={drive} />
          )}
        </ItemPendingPill>
      }
      onPress={() => navigation.navigate('EventDetail', { eventId: drive.event.id })}
    />
  );
}

export function CommitmentsSection({ drives, now }: { drives: Drive[]; now: Date }): ReactElement | null {
  if (drives.length === 0) return null;
  return (
    <>
      <SectionHeader title="Coming up" />
      <RowGroup>
        {drives.map((drive) => (
          <DriveCommitmentRow key={drive.slot.id} drive={drive} now={now} />
        ))}
      </RowGroup>
    </>
  );
}
