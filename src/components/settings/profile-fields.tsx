import type { ReactElement } from 'react';

import type { ProfileForm } from '../../hooks/account/use-profile-form';
import { FormPhoneField, FormTextField, RejectionReason } from '../shared';

export function ProfileFields({ control, rejectionId, submitForm }: ProfileForm): ReactElement {
  return (
    <>
      <RejectionReason rejectionId={rejectionId} />
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        icon="person-outline"
        placeholder="First and last"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormPhoneField
        control={control}
        name="phone"
        label="Mobile number (optional)"
        hint="So a driver can text you when they’re 5 minutes away."
        onSubmitEditing={submitForm}
      />
    </>
  );
}
