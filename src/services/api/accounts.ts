import type { SendRequest } from './client';
import type * as Api from './types';

/** Changes the given fields, and recomputes departAt of the caller's future drives. */
export function updateAccount(
  send: SendRequest,
  { input }: { input: Api.UpdateAccountInput },
): Promise<void> {
  return send({ method: 'PATCH', url: '/me', data: input });
}

/** Leaves every circle and erases the account. */
export function deleteAccount(send: SendRequest): Promise<void> {
  return send({ method: 'DELETE', url: '/me' });
}
