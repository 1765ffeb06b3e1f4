import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createRequiredTextSchema } from '../../domain/forms/field-schemas';
import { listMembers } from '../../domain/circles/people';
import type { SlotSummary } from '../../domain/signups/signups';
import { useClaimActions } from '../../hooks/signups/use-claim-actions';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { LIMITS } from '../../services/api/limits';
import { Button, Chip, ChipRow, FormTextField, SectionHeader } from '../shared';

const guestSchema = z.object({ guestName: createRequiredTextSchema(LIMITS.Name, 'Enter their name.') });

export function AddClaimantForm({ summary }: { summary: SlotSummary }): ReactElement {
  const { slot, claims } = summary;
  const user = useCurrentUser();
  const { addClaim } = useClaimActions(summary);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(guestSchema),
    defaultValues: { guestName: '' },
  });
  const members = listMembers(useRows(), slot.circleId).filter(
    ({ userId }) => userId !== user.id && !claims.some((claim) => claim.claimantUserId === userId),
  );
  const addGuest = handleSubmit((guest) => {
    addClaim(guest);
    reset();
  });
  return (
    <>
      <SectionHeader title="Sign someone up" />
      {members.length > 0 && (
        <ChipRow>
          {members.map(({ userId, displayName }) => (
            <Chip
              key={userId}
              role="button"
              icon="add"
              label={displayName}
              aria-label={`Sign up ${displayName}`}
              onPress={() => addClaim({ claimantUserId: userId })}
            />
          ))}
        </ChipRow>
      )}
      <FormTextField
        control={control}
        name="guestName"
        label="Guest’s name"
        icon="person-outline"
        placeholder="Aunt Rosa"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={addGuest}
      />
      <Button label="Add guest" variant="tonal" onPress={addGuest} />
    </>
  );
}
