import type { ReactElement } from 'react';

import { OnboardingLayout } from '../components/onboarding/onboarding-layout';
import { SwitchAccountButton } from '../components/onboarding/switch-account-button';
import { Banner, Button, FormPhoneField, FormTextField, HeroTitle } from '../components/shared';
import { useProfileForm } from '../hooks/use-profile-form';

export function ProfileSetupScreen(): ReactElement {
  const { control, rejectionMessage, submitForm } = useProfileForm();
  return (
    <OnboardingLayout heroContent={<HeroTitle overline="Welcome to Thirdrow" title="About you" />}>
      {rejectionMessage ? (
        <Banner tone="danger" icon="alert-circle-outline" message={rejectionMessage} />
      ) : null}
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        icon="person-outline"
        placeholder="As other parents know you"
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
      <Button label="Continue" size="large" onPress={submitForm} />
      <SwitchAccountButton />
    </OnboardingLayout>
  );
}
