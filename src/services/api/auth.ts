import type { SendRequest } from './client';
import type * as Api from './types';

/** Emails a 6-digit code. The response is the same for known and unknown addresses. */
export function requestSignInCode(
  send: SendRequest,
  { input }: { input: Api.RequestSignInCodeInput },
): Promise<void> {
  return send({ method: 'POST', url: '/auth/code', data: input });
}

/** Exchanges a code for a token, and creates the user on first sign-in. */
export function verifySignInCode(
  send: SendRequest,
  { input }: { input: Api.VerifySignInCodeInput },
): Promise<Api.SignInResult> {
  return send({ method: 'POST', url: '/auth/verify', data: input });
}

/** Revokes the caller's token, with its device and acknowledgments. */
export function signOut(send: SendRequest): Promise<void> {
  return send({ method: 'POST', url: '/auth/sign-out' });
}
