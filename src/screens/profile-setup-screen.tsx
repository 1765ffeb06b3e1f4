import type { ReactElement } from 'react';

import { OnboardingLayout } from '../components/onboarding/onboarding-layout';
import { SwitchAccountButton } from '../components/onboarding/switch-account-button';
import { ProfileFields } from '../components/settings/profile-fields';
import { Button, HeroTitle } from '../components/shared';
import { useProfileSetup } from '../hooks/account/use-profile-form';

export function ProfileSetupScreen(): ReactElement {
  const form = useProfileSetup();
  return (
    <OnboardingLayout heroContent={<HeroTitle overline="Welcome to Thirdrow" title="About you" />}>
      <ProfileFields {...form} />
      <Button label="Continue" size="large" onPress={form.submitForm} />
      <SwitchAccountButton />
    </OnboardingLayout>
  );
}
