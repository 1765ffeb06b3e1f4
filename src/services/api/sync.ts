import type { SendRequest } from './client';
import type * as Api from './types';

/** Returns one page of what changed after the cursor. */
export function getChanges(send: SendRequest, { since }: { since?: string }): Promise<Api.SyncPage> {
  return send({ method: 'GET', url: '/sync', params: { since } });
}
