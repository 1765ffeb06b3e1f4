import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { EventFormValues } from '../../domain/event-form';
import type { EventSetting } from '../../services/api/types';
import { Field, FormTextField, SegmentedControl } from '../shared';
import { FieldPair } from './field-pair';

const SETTING_OPTIONS: { value: EventSetting; label: string }[] = [
  { value: 'indoor', label: 'Indoor' },
  { value: 'outdoor', label: 'Outdoor' },
];

export function EventSportFields(): ReactElement {
  const { control } = useFormContext<EventFormValues>();
  const { field } = useController({ control, name: 'setting' });
  const toggleSetting = (setting: EventSetting): void =>
    field.onChange(setting === field.value ? 'unknown' : setting);
  return (
    <FieldPair>
      <FormTextField
        control={control}
        name="sport"
        label="Sport"
        icon="football-outline"
        placeholder="Optional"
      />
      <Field label="Setting">
        <SegmentedControl
          label="Setting"
          options={SETTING_OPTIONS}
          value={field.value}
          onChange={toggleSetting}
        />
      </Field>
    </FieldPair>
  );
}
