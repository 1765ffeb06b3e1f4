import type { ReactElement } from 'react';

import { formatPhone } from '../../domain/phone';
import { joinDetails } from '../../domain/text';
import { useCurrentUser } from '../../hooks/use-current-user';
import { useLocale } from '../../hooks/use-locale';
import type { Kid, Member } from '../../services/api/types';
import { Avatar, ListRow, RowGroup, SectionHeader, StatusPill } from '../shared';

function MemberRow({ member, kids }: { member: Member; kids: Kid[] }): ReactElement {
  const { regionCode } = useLocale();
  const isCurrentUser = useCurrentUser().id === member.userId;
  const kidNames = kids.filter((kid) => kid.guardianUserIds.includes(member.userId)).map((kid) => kid.name);
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={isCurrentUser ? 'You' : member.displayName}
      subtitle={joinDetails(
        kidNames.join(', '),
        !isCurrentUser && member.phone && formatPhone(member.phone, regionCode),
      )}
      trailing={member.role === 'organizer' && <StatusPill label="Organizer" />}
    />
  );
}

export function MembersSection({ members, kids }: { members: Member[]; kids: Kid[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Members" />
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} kids={kids} />
        ))}
      </RowGroup>
    </>
  );
}
