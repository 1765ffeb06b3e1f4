import type { SendRequest } from './client';
import type * as Api from './types';

/** Creates a circle with the caller as its organizer. */
export function createCircle(send: SendRequest, { input }: { input: Api.CreateCircleInput }): Promise<void> {
  return send({ method: 'POST', url: '/circles', data: input });
}

/** Joins by invite code. Joining a circle twice succeeds. */
export function joinCircle(
  send: SendRequest,
  { input }: { input: Api.JoinCircleInput },
): Promise<Api.JoinCircleResult> {
  return send({ method: 'POST', url: '/circles/join', data: input });
}

/** Organizer only. */
export function renameCircle(
  send: SendRequest,
  { circleId, input }: { circleId: string; input: Api.RenameCircleInput },
): Promise<void> {
  return send({ method: 'PATCH', url: `/circles/${circleId}`, data: input });
}

/** Replaces the invite code. Organizer only. */
export function rotateInviteCode(send: SendRequest, { circleId }: { circleId: string }): Promise<void> {
  return send({ method: 'POST', url: `/circles/${circleId}/invite-code` });
}

/** Removes a member, or leaves when userId is the caller. */
export function removeMember(
  send: SendRequest,
  { circleId, userId }: { circleId: string; userId: string },
): Promise<void> {
  return send({ method: 'DELETE', url: `/circles/${circleId}/members/${userId}` });
}
