import type { ReactElement } from 'react';

import { CircleSetupForms } from '../components/onboarding/circle-setup-forms';
import { OnboardingLayout } from '../components/onboarding/onboarding-layout';
import { SwitchAccountButton } from '../components/onboarding/switch-account-button';
import { Column, EmptyState, HeroTitle, RejectionList, StackScreen, Text } from '../components/shared';
import type { ScreenProps } from '../navigation/routes';
import { useAppStage } from '../navigation/use-app-stage';

const CIRCLE_DESCRIPTION = 'A circle is your family and the friends you trust to drive your kids.';

export function CircleSetupScreen({ route }: ScreenProps<'CircleSetup'>): ReactElement {
  const isFirstCircle = useAppStage() === 'needsCircle';
  const linkedInviteCode = route.params?.inviteCode;
  // The key resets the forms when an invite link arrives while the screen is open.
  const forms = <CircleSetupForms key={linkedInviteCode} linkedInviteCode={linkedInviteCode} />;

  if (isFirstCircle) {
    return (
      <OnboardingLayout heroContent={<HeroTitle overline="One last step" title="Your circle" />}>
        <RejectionList />
        <Text color="textSecondary">{CIRCLE_DESCRIPTION}</Text>
        {forms}
        <SwitchAccountButton />
      </OnboardingLayout>
    );
  }
  return (
    <StackScreen title="Add a circle">
      <EmptyState icon="people-outline" title="Share more rides" message={CIRCLE_DESCRIPTION} />
      <Column gap="lg">{forms}</Column>
    </StackScreen>
  );
}
