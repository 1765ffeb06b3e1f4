import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { SheetFormValues } from '../../domain/signups/sheet-form';
import { getDefaultTeamId } from '../../domain/signups/team-form';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { CircleSelect, FormTextField } from '../shared';
import { TeamFields } from '../signups/team-fields';

/** A saved sheet cannot change its circle or team. */
export function SheetFields({ isNewSheet }: { isNewSheet: boolean }): ReactElement {
  const rows = useRows();
  const user = useCurrentUser();
  const { control, setValue } = useFormContext<SheetFormValues>();
  const { field: circleField } = useController({ control, name: 'circleId' });

  function selectCircle(circleId: string): void {
    if (circleId === circleField.value) return;
    circleField.onChange(circleId);
    setValue('teamId', getDefaultTeamId(rows, circleId, user.id));
  }

  return (
    <>
      <FormTextField control={control} name="title" label="Title" placeholder="What is it for?" />
      {isNewSheet && <CircleSelect circleId={circleField.value} onChange={selectCircle} />}
      {isNewSheet && <TeamFields />}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="14 players. No nuts, please."
        hint="Optional. Anyone with the link sees it."
        multiline
      />
    </>
  );
}
