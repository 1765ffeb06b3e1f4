import type { ReactElement } from 'react';

import { BrandMark } from '../components/onboarding/brand-mark';
import { OnboardingLayout } from '../components/onboarding/onboarding-layout';
import { Banner, Button, FormTextField, Note, PageHeading } from '../components/shared';
import { useSignInForm } from '../hooks/account/use-sign-in-form';

export function SignInScreen(): ReactElement {
  const { control, hasSessionExpired, isSubmitting, submitForm } = useSignInForm();
  return (
    <OnboardingLayout heroContent={<BrandMark />}>
      <PageHeading
        title="Sign in or sign up"
        subtitle="We’ll email you a 6-digit code. No password needed."
      />
      {hasSessionExpired && (
        <Banner
          tone="warning"
          icon="time-outline"
          message="Please sign in again."
          detail="Any unsent changes will sync when you do."
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        icon="mail-outline"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label="Email me a code" size="large" isLoading={isSubmitting} onPress={submitForm} />
      <Note icon="lock-closed-outline" text="Only people you invite see your family." isCentered />
    </OnboardingLayout>
  );
}
