import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { findActivity } from '../../domain/packing/packing-activities';
import type { PackingFormValues } from '../../domain/packing/packing-form';
import type { PackingList } from '../../services/api/types';
import { FieldPair, FormTextField, Note, SettingField } from '../shared';

interface WizardFieldsProps {
  control: Control<PackingFormValues>;
  template: PackingList | undefined;
}

export function WizardFields({ control, template }: WizardFieldsProps): ReactElement {
  const { field: setting } = useController({ control, name: 'setting' });
  const sport = useWatch({ control, name: 'sport' });
  const isUnknownSport = !template && sport.trim() !== '' && !findActivity(sport);
  const settingField = <SettingField value={setting.value} onChange={setting.onChange} />;
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="List name"
        placeholder="Tournament bag"
        returnKeyType="done"
      />
      {template ? (
        settingField
      ) : (
        <FieldPair>
          <FormTextField
            control={control}
            name="sport"
            label="Sport or activity"
            placeholder="Swim, piano…"
            returnKeyType="done"
          />
          {settingField}
        </FieldPair>
      )}
      {isUnknownSport && <Note text="We have no gear list for that one. Add your own items below." />}
      {template && <Note icon="bookmark-outline" text={`From your template ${template.title}`} />}
    </>
  );
}
