import type { ReactElement } from 'react';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import { DIRECTION_LABELS, formatLeaveBy } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import type { Commitment } from '../../domain/hub/hub';
import type { SlotSummary } from '../../domain/signups/signups';
import { useLocale } from '../../hooks/device/use-locale';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { DriveStatusPill } from '../drives/drive-status-pill';
import {
  CaptionPair,
  DateTile,
  Icon,
  ItemPendingPill,
  KidAvatarStack,
  ListRow,
  RowGroup,
  SectionHeader,
} from '../shared';

function CommitmentDateTile({ date, now }: { date: Date; now: Date }): ReactElement {
  const isWithinWeek = differenceInCalendarDays(date, now) < daysInWeek;
  return <DateTile date={date} caption={isWithinWeek ? 'weekday' : 'month'} />;
}

function DutyCommitmentRow({ duty: { slot, sheet }, now }: { duty: SlotSummary; now: Date }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<CommitmentDateTile date={parseISO(slot.date)} now={now} />}
      title={slot.label}
      subtitle={sheet.title}
      trailing={
        <ItemPendingPill itemId={slot.id}>
          <Icon name="basket" size={24} />
        </ItemPendingPill>
      }
      onPress={() => navigation.navigate('SignupSlot', { slotId: slot.id })}
    />
  );
}

function DriveCommitmentRow({ drive, now }: { drive: Drive; now: Date }): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  return (
    <ListRow
      leading={<CommitmentDateTile date={new Date(drive.slot.departAt)} now={now} />}
      title={drive.event.title}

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
    >
      <CaptionPair
        strongText={DIRECTION_LABELS[drive.slot.direction]}
        strongColor="textSecondary"
        text={formatLeaveBy(drive, locale)}
      />
    </ListRow>
  );
}

interface CommitmentsSectionProps {
  commitments: Commitment[];
  now: Date;
}

export function CommitmentsSection({ commitments, now }: CommitmentsSectionProps): ReactElement | null {
  if (commitments.length === 0) return null;
  return (
    <>
      <SectionHeader title="Coming up" />
      <RowGroup>
        {commitments.map((commitment) =>
          commitment.kind === 'drive' ? (
            <DriveCommitmentRow key={commitment.id} drive={commitment.drive} now={now} />
          ) : (
            <DutyCommitmentRow key={commitment.id} duty={commitment.duty} now={now} />
          ),
        )}
      </RowGroup>
    </>
  );
}
