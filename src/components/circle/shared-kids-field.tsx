import type { ReactElement } from 'react';

import { isGuardian, listOwnKids } from '../../domain/circles/people';
import { getFirstName } from '../../domain/names';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useMutate } from '../../hooks/data/use-mutate';
import { useRows } from '../../hooks/data/use-rows';
import { useConfirm } from '../../hooks/device/use-confirm';
import type { Kid, Member } from '../../services/api/types';
import { Chip, ChipRow, Field } from '../shared';

/** Makes `member` a guardian of the user's own kids. Each tap is saved at once, and a removal asks first. */
export function SharedKidsField({ member }: { member: Member }): ReactElement | null {
  const mutate = useMutate();
  const confirm = useConfirm();
  const userId = useCurrentUser().id;
  const ownKids = listOwnKids(useRows(), member.circleId, userId);
  const firstName = getFirstName(member.displayName);
  if (ownKids.length === 0) return null;

  function toggleGuardian({ id: kidId, name, guardianUserIds }: Kid): void {
    const saveGuardians = (userIds: string[]): void =>
      mutate('updateKid', { kidId, input: { guardianUserIds: userIds } });
    if (!guardianUserIds.includes(member.userId)) return saveGuardians([...guardianUserIds, member.userId]);
    const dialog = {
      title: `Remove ${firstName} as ${name}’s parent?`,
      message: `${firstName} will stop getting ${name}’s alerts.`,
      confirmLabel: 'Remove',
    };
    void confirm(dialog, () => saveGuardians(guardianUserIds.filter((id) => id !== member.userId)));
  }

  return (
    <Field
      label={`Is ${firstName} your co-parent?`}
      hint="Tap the kids you share. Parents get their alerts and can edit their plans."
    >
      <ChipRow>
        {ownKids.map((kid) => (
          <Chip
            key={kid.id}
            label={kid.name}
            dotColor={kid.color}
            isSelected={isGuardian(kid, member.userId)}
            onPress={() => toggleGuardian(kid)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
