import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { listManagedTeams, NEW_TEAM_ID, type TeamFieldValues } from '../../domain/signups/team-form';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { ChipSelect, FormTextField } from '../shared';

/** Chooses a team that the user manages, or names a new one. It is bound to the enclosing FormProvider. */
export function TeamFields(): ReactElement {
  const { control } = useFormContext<TeamFieldValues>();
  const circleId = useWatch({ control, name: 'circleId' });
  const { field: teamField } = useController({ control, name: 'teamId' });
  const teams = listManagedTeams(useRows(), circleId, useCurrentUser().id);
  const options = [
    ...teams.map((team) => ({ value: team.id, label: team.name })),
    { value: NEW_TEAM_ID, label: 'New team' },
  ];
  return (
    <>
      {teams.length > 0 && (
        <ChipSelect label="Team" options={options} value={teamField.value} onChange={teamField.onChange} />
      )}
      {teamField.value === NEW_TEAM_ID && (
        <FormTextField
          control={control}
          name="teamName"
          label="Team name"
          icon="people-outline"
          placeholder="Team or class"
          autoCapitalize="words"
        />
      )}
    </>
  );
}
