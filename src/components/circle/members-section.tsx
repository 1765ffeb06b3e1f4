import type { ReactElement } from 'react';

import { useDisclosure } from '../../hooks/use-disclosure';
import type { Circle, Kid, Member } from '../../services/api/types';
import { RowGroup, SectionHeader } from '../shared';
import { InviteSheet } from './invite-sheet';
import { MemberRow } from './member-row';

interface MembersSectionProps {
  circle: Circle;
  members: Member[];
  kids: Kid[];
}

export function MembersSection({ circle, members, kids }: MembersSectionProps): ReactElement {
  const inviteSheet = useDisclosure();
  // A circle has no invite code until it has synced.
  const inviteAction = circle.inviteCode ? { label: 'Invite', onPress: inviteSheet.open } : undefined;
  return (
    <>
      <SectionHeader title="Members" action={inviteAction} />
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.id} circle={circle} member={member} kids={kids} />
        ))}
      </RowGroup>
      <InviteSheet circle={circle} isOpen={inviteSheet.isOpen} onClose={inviteSheet.close} />
    </>
  );
}
