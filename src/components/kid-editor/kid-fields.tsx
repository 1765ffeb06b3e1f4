import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { describeCopyUpdates } from '../../domain/circles/kid-copies';
import type { KidFormValues } from '../../domain/circles/kid-form';
import { listMembers } from '../../domain/circles/people';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import type { Kid } from '../../services/api/types';
import { ChipMultiSelect, CircleSelect, ColorField, FormTextField } from '../shared';
import { DuplicateKidBanner } from './duplicate-kid-banner';

interface KidFieldsProps {
  control: Control<KidFormValues>;
  /** Undefined for a new kid. */
  kid: Kid | undefined;
}

export function KidFields({ control, kid }: KidFieldsProps): ReactElement {
  const rows = useRows();
  const user = useCurrentUser();
  const isNewKid = !kid;
  const nameHint = kid ? describeCopyUpdates(rows, kid, 'name', user.id) : '';
  const notesHint = kid ? describeCopyUpdates(rows, kid, 'driverNotes', user.id) : '';
  const { field: circleField } = useController({ control, name: 'circleId' });
  const { field: colorField } = useController({ control, name: 'color' });
  const { field: guardiansField, fieldState: guardiansState } = useController({
    control,
    name: 'guardianUserIds',
  });
  const guardianOptions = listMembers(rows, circleField.value)
    // Whoever adds a kid is always a guardian, so a new kid's form offers only the others.
    .filter(({ userId }) => !isNewKid || userId !== user.id)
    .map(({ userId, displayName }) => ({ value: userId, label: userId === user.id ? 'You' : displayName }));

  function selectCircle(circleId: string): void {
    circleField.onChange(circleId);
    guardiansField.onChange([user.id]);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        icon="happy-outline"
        placeholder="First name"
        hint={nameHint || undefined}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {isNewKid && <DuplicateKidBanner control={control} />}
      <ColorField value={colorField.value} onChange={colorField.onChange} />
      {isNewKid && <CircleSelect circleId={circleField.value} onChange={selectCircle} />}
      <FormTextField
        control={control}
        name="driverNotes"
        label="Notes for drivers"
        placeholder="Pick-up address, booster seat, allergies"
        hint={`Optional. Your circle can read this. ${notesHint}`.trim()}
        multiline
      />
      {guardianOptions.length > 0 && (
        <ChipMultiSelect
          label={isNewKid ? 'Parents besides you' : 'Parents'}
          hint="Parents get this kid’s alerts and can edit their plans."
          error={guardiansState.error?.message}
          options={guardianOptions}
          values={guardiansField.value}
          onChange={guardiansField.onChange}
        />
      )}
    </>
  );
}
