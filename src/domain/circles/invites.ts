import type { Circle } from '../../services/api/types';

export const INVITE_CODE_LENGTH = 8;

/** "K7QM 2XHD". */
export function formatInviteCode(inviteCode: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, groupLength)} ${inviteCode.slice(groupLength)}`;
}

export function formatInvitation({ name, inviteCode, inviteUrl }: Circle): string {
  return `Join ${name} on Thirdrow to share the kids’ rides. Invite code: ${inviteCode}\n${inviteUrl}`;
}

/** Returns the code of the first invite link in `text`. */
export function findLinkedInviteCode(text: string): string | undefined {
  return /\/join\/([a-z\d]{8})\b/i.exec(text)?.[1];
}
