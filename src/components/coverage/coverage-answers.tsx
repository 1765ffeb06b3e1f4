import type { ReactElement } from 'react';

import { getMemberName } from '../../domain/circles/people';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import type { CoverageRequest } from '../../services/api/types';
import { Avatar, ItemPendingPill, ListRow, RowGroup, SectionHeader, StatusPill } from '../shared';

interface AnswerProps {
  request: CoverageRequest;
  userId: string;
}

function AnswerPill({ request, userId }: AnswerProps): ReactElement {
  if (request.acceptedBy === userId) return <StatusPill label="Accepted" icon="checkmark" />;
  if (request.declinedUserIds.includes(userId))
    return <StatusPill label="Can’t" icon="close" tone="neutral" />;
  if (request.state === 'pending') return <StatusPill label="Waiting" tone="warning" />;
  return <StatusPill label="No answer" tone="neutral" />;
}

function AnswerRow({ request, userId }: AnswerProps): ReactElement {
  const name = getMemberName(useRows(), request.circleId, userId);
  const currentUserId = useCurrentUser().id;
  const isCurrentUser = currentUserId === userId;
  // A requester's queued write affects every row, and anyone else's only their own.
  const canBePending = isCurrentUser || currentUserId === request.fromUserId;
  const pill = <AnswerPill request={request} userId={userId} />;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isCurrentUser ? 'You' : name}
      trailing={canBePending ? <ItemPendingPill itemId={request.id}>{pill}</ItemPendingPill> : pill}
    />
  );
}

export function CoverageAnswers({ request }: { request: CoverageRequest }): ReactElement {
  return (
    <>
      <SectionHeader title="Who was asked" />
      <RowGroup>
        {request.targetUserIds.map((userId) => (
          <AnswerRow key={userId} request={request} userId={userId} />
        ))}
      </RowGroup>
    </>
  );
}
