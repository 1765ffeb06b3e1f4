import type { ReactElement } from 'react';

import { Button, FormTextField, MissingItemScreen, StackScreen } from '../components/shared';
import { useCircleNameForm } from '../hooks/circles/use-circle-name-form';
import type { ScreenProps } from '../navigation/routes';

export function CircleNameScreen({ route }: ScreenProps<'CircleName'>): ReactElement {
  const { circleId } = route.params;
  const { isMissing, control, submitForm } = useCircleNameForm(circleId);
  if (isMissing) return <MissingItemScreen itemId={circleId} itemName="circle" />;
  return (
    <StackScreen title="Rename circle" footer={<Button label="Save" size="large" onPress={submitForm} />}>
      <FormTextField
        control={control}
        name="name"
        label="Circle name"
        hint="Everyone in the circle sees this name."
        icon="people-outline"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </StackScreen>
  );
}
