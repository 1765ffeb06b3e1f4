import type { ReactElement } from 'react';

import { CircleSetupForms } from '../components/onboarding/circle-setup-forms';
import { MultipleCirclesGuide } from '../components/onboarding/multiple-circles-guide';
import { OnboardingLayout } from '../components/onboarding/onboarding-layout';
import { SwitchAccountButton } from '../components/onboarding/switch-account-button';
import { Button, HeroTitle, RejectionList, StackScreen } from '../components/shared';
import type { ScreenProps } from '../navigation/routes';
import { useAppStage } from '../navigation/use-app-stage';

export function CircleSetupScreen({ route, navigation }: ScreenProps<'CircleSetup'>): ReactElement {
  const isFirstCircle = useAppStage() === 'needsCircle';
  const linkedInviteCode = route.params?.inviteCode;
  // The key resets the forms when an invite link arrives while the screen is open.
  const forms = <CircleSetupForms key={linkedInviteCode} linkedInviteCode={linkedInviteCode} />;

  if (!isFirstCircle) {
    return (
      <StackScreen title="Add a circle">
        {forms}
        <MultipleCirclesGuide />
      </StackScreen>
    );
  }
  return (
    <OnboardingLayout heroContent={<HeroTitle overline="One last step" title="Your circle" />}>
      <RejectionList />
      {forms}
      <SwitchAccountButton />
      <Button label="Delete account" variant="text" onPress={() => navigation.navigate('DeleteAccount')} />
    </OnboardingLayout>
  );
}
