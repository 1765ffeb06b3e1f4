import type { ReactElement } from 'react';

import { isGuardian } from '../../domain/circles/people';
import { formatNameList } from '../../domain/names';
import { joinDetails } from '../../domain/text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useIsItemPending } from '../../hooks/data/use-pending-mutations';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Circle, Kid, Member } from '../../services/api/types';
import { Avatar, BottomSheet, ListRow, PendingPill, StatusPill, Text } from '../shared';
import { MemberActions } from './member-actions';

interface MemberRowProps {
  circle: Circle;
  member: Member;
  kids: Kid[];
}

/** Opens the profile editor for the current user, and a sheet of actions for everyone else. */
export function MemberRow({ circle, member, kids }: MemberRowProps): ReactElement {
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const isPending = useIsItemPending(member.id);
  const isCurrentUser = useCurrentUser().id === member.userId;
  const isOrganizer = member.role === 'organizer';
  const kidNames = kids.filter((kid) => isGuardian(kid, member.userId)).map((kid) => kid.name);
  return (
    <>
      <ListRow
        leading={<Avatar name={member.displayName} />}
        title={isCurrentUser ? 'You' : member.displayName}
        trailing={isPending ? <PendingPill /> : isOrganizer && <StatusPill label="Organizer" />}
        onPress={isCurrentUser ? () => navigation.navigate('ProfileEditor') : sheet.open}
      >
        {kidNames.length > 0 && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {kidNames.join(', ')}
          </Text>
        )}
      </ListRow>
      <BottomSheet
        title={member.displayName}
        subtitle={joinDetails(
          isOrganizer ? 'Organizer' : 'Member',
          kidNames.length > 0 && `Parent of ${formatNameList(kidNames)}`,
        )}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <MemberActions circle={circle} member={member} onRemove={sheet.close} />
      </BottomSheet>
    </>
  );
}
