import type { ReactElement } from 'react';

import { CodeInput } from '../components/onboarding/code-input';
import { Button, EmptyState, Note, StackScreen } from '../components/shared';
import { useSignInCode } from '../hooks/account/use-sign-in-code';
import type { ScreenProps } from '../navigation/routes';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { code, error, isVerifying, resendDelaySeconds, changeCode, submitCode, resendCode } =
    useSignInCode(email);
  return (
    <StackScreen
      title="Your code"
      footer={<Button label="Sign in" size="large" isLoading={isVerifying} onPress={submitCode} />}
    >
      <EmptyState
        icon="mail-unread-outline"
        title="Check your email"
        message={`We sent a 6-digit code to\n${email}`}
      />
      <CodeInput code={code} onChangeText={changeCode} error={error} />
      {resendDelaySeconds > 0 ? (
        <Note icon="time-outline" text={`You can ask for a new code in ${resendDelaySeconds} s`} isCentered />
      ) : (
        <Button label="Send a new code" variant="text" onPress={resendCode} />
      )}
    </StackScreen>
  );
}
