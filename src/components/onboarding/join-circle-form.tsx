import type { ReactElement } from 'react';

import { applyInviteCodeMask } from '../../domain/forms/input-masks';
import { useJoinCircleForm } from '../../hooks/circles/use-circle-setup-forms';
import { Button, FormTextField } from '../shared';

export function JoinCircleForm({ linkedInviteCode = '' }: { linkedInviteCode?: string }): ReactElement {
  const { control, isSubmitting, submitForm } = useJoinCircleForm(linkedInviteCode);
  return (
    <>
      <FormTextField
        control={control}
        name="inviteCode"
        applyMask={applyInviteCodeMask}
        label="Invite code"
        icon="key-outline"
        placeholder="8 letters and numbers"
        hint="Type the code, or paste the whole invitation."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label="Join circle" size="large" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
