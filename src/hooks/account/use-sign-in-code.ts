import { useState } from 'react';

import { showToast } from '../../components/shared/toast';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../domain/account/sign-in';
import { toApiError } from '../../services/api/api-error';
import { useAuth } from '../data/use-auth';
import { useCountdown } from '../use-countdown';

const RESEND_DELAY_SECONDS = 60;

interface SignInCode {
  code: string;
  error: string | undefined;
  isVerifying: boolean;
  resendDelaySeconds: number;
  /** Verifies the code as soon as it is complete. */
  changeCode: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

export function useSignInCode(email: string): SignInCode {
  const { signIn, requestSignInCode } = useAuth();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);

  async function verifyCode(completeCode: string): Promise<void> {
    setError(undefined);
    setIsVerifying(true);
    try {
      await signIn(email, completeCode);
    } catch (cause) {
      const apiError = toApiError(cause);
      if (!apiError.isRetryable) setCode('');
      setError(apiError.message);
      setIsVerifying(false);
    }
  }

  function changeCode(text: string): void {
    if (isVerifying) return;
    const nextCode = extractSignInCode(text);
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void verifyCode(nextCode);
  }

  function submitCode(): void {
    if (code.length === SIGN_IN_CODE_LENGTH) void verifyCode(code);
    else setError(`Enter all ${SIGN_IN_CODE_LENGTH} digits.`);
  }

  async function resendCode(): Promise<void> {
    try {
      await requestSignInCode(email);
      restartCountdown();
      changeCode('');
      showToast('A new code is on its way');
    } catch (cause) {
      setError(toApiError(cause).message);
    }
  }

  return {
    code,
    error,
    isVerifying,
    resendDelaySeconds: remainingSeconds,
    changeCode,
    submitCode,
    resendCode,
  };
}
