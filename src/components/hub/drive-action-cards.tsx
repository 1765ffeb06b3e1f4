import { Fragment, useState, type ReactElement } from 'react';

import { getMemberName } from '../../domain/circles/people';
import { formatShortDate } from '../../domain/dates';
import { findPendingRequest } from '../../domain/drives/coverage';
import { summarizeRequest } from '../../domain/drives/coverage-text';
import { formatDriveSchedule, formatDriveTitle } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { formatUnsettledReason } from '../../domain/drives/trip-text';
import { getFirstName } from '../../domain/names';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { useLocale } from '../../hooks/device/use-locale';
import { useToday } from '../../hooks/device/use-today';
import { usePagedItems } from '../../hooks/use-paged-items';
import type { CoverageRequest } from '../../services/api/types';
import { CoverageAnswerButtons } from '../coverage/coverage-answer-buttons';
import { AnswerButtons } from '../drives/answer-buttons';
import { DriveActions } from '../drives/drive-actions';
import {
  Avatar,
  Button,
  Card,
  DateTile,
  Divider,
  IconTile,
  ItemPendingPill,
  ListRow,
  Note,
  ShowMoreButton,
} from '../shared';
import { ActionSummary } from './action-summary';
import { RideCard } from './ride-card';

const REVIEW_PAGE_SIZE = 3;

interface DriveSummaryProps {
  drive: Drive;
  leading: ReactElement;
  /** What the drive is waiting for. */
  reason?: string;
}

function DriveSummary({ drive, leading, reason }: DriveSummaryProps): ReactElement {
  return (
    <ActionSummary
      eventId={drive.event.id}
      leading={leading}
      title={formatDriveTitle(drive)}
      reason={reason}
      scheduleText={formatDriveSchedule(drive, useToday(), useLocale())}
      kids={drive.riders}
      trailing={<ItemPendingPill itemId={drive.slot.id} />}
    />
  );
}

export function UnsettledDriveCard({ drive, isMine }: { drive: Drive; isMine: boolean }): ReactElement {
  const rows = useRows();
  const userId = useCurrentUser().id;
  const request = findPendingRequest(rows, drive.slot.id);
  return (
    <RideCard dueAt={drive.arriveAt} isMine={isMine}>
      <DriveSummary
        drive={drive}
        leading={<IconTile icon="car" tone="warning" />}
        reason={formatUnsettledReason(drive)}
      />
      {request && <Note icon="hand-left-outline" text={summarizeRequest(rows, request, userId).detail} />}
      <DriveActions drive={drive} />
    </RideCard>
  );
}

export function CoverageRequestCard({
  drive,
  request,
}: {
  drive: Drive;
  request: CoverageRequest;
}): ReactElement {
  const requesterName = getMemberName(useRows(), request.circleId, request.fromUserId);
  return (
    <RideCard dueAt={drive.arriveAt} isMine>
      <DriveSummary
        drive={drive}
        leading={<Avatar name={requesterName} />}
        reason={`${getFirstName(requesterName)} needs cover`}
      />
      {request.note ? <Note icon="chatbubble-ellipses-outline" text={`“${request.note}”`} /> : null}
      <CoverageAnswerButtons drive={drive} request={request} />
    </RideCard>
  );
}

function UnansweredDriveList({ drives }: { drives: Drive[] }): ReactElement {
  const pagedDrives = usePagedItems(drives, REVIEW_PAGE_SIZE);
  return (
    <>
      {pagedDrives.visibleItems.map((drive) => (
        <Fragment key={drive.slot.id}>
          <Divider />
          <DriveSummary drive={drive} leading={<DateTile date={drive.arriveAt} caption="month" />} />
          <AnswerButtons drive={drive} />
        </Fragment>
      ))}
      <ShowMoreButton items={pagedDrives} pluralNoun="drives to answer" />
    </>
  );
}

export function UnansweredDrivesCard({ drives, dueAt }: { drives: Drive[]; dueAt: Date }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card variant="warning">
      <ListRow
        leading={<IconTile icon="help" tone="warning" />}
        title={`${drives.length} drives need your answer`}
        subtitle={`The first is on ${formatShortDate(dueAt)}`}
      />
      <Button
        variant="tonal"
        label={isExpanded ? 'Hide drives' : 'Review drives'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <UnansweredDriveList drives={drives} />}
    </Card>
  );
}
