import type { ReactElement } from 'react';

import { useCreateCircleForm } from '../../hooks/circles/use-circle-setup-forms';
import { Button, FormTextField } from '../shared';

export function CreateCircleForm(): ReactElement {
  const { control, submitForm } = useCreateCircleForm();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Circle name"
        icon="people-outline"
        placeholder="Street or team"
        hint="Next you’ll get a code to invite family and friends."
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label="Create circle" size="large" onPress={submitForm} />
    </>
  );
}
