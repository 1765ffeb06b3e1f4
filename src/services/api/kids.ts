import type { SendRequest } from './client';
import type * as Api from './types';

/** Adds a kid. The caller is always a guardian. */
export function createKid(
  send: SendRequest,
  { circleId, input }: { circleId: string; input: Api.CreateKidInput },
): Promise<void> {
  return send({ method: 'POST', url: `/circles/${circleId}/kids`, data: input });
}

/** Guardians only. */
export function updateKid(
  send: SendRequest,
  { kidId, input }: { kidId: string; input: Api.UpdateKidInput },
): Promise<void> {
  return send({ method: 'PATCH', url: `/kids/${kidId}`, data: input });
}

/** Removes the kid with their rides and feeds. Guardians only. */
export function deleteKid(send: SendRequest, { kidId }: { kidId: string }): Promise<void> {
  return send({ method: 'DELETE', url: `/kids/${kidId}` });
}
