import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { EventFormValues } from '../../domain/events/event-form';
import { FieldPair, FormTextField, SettingField } from '../shared';

export function EventSportFields(): ReactElement {
  const { control } = useFormContext<EventFormValues>();
  const { field } = useController({ control, name: 'setting' });
  return (
    <FieldPair>
      <FormTextField
        control={control}
        name="sport"
        label="Sport"
        icon="football-outline"
        placeholder="Optional"
      />
      <SettingField value={field.value} onChange={field.onChange} />
    </FieldPair>
  );
}
