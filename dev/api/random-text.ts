import { SIGN_IN_CODE_LENGTH } from '../../src/domain/account/sign-in';
import { INVITE_CODE_LENGTH } from '../../src/domain/circles/invites';
import type { Circle, PortalLink } from '../../src/services/api/types';

/** A reserved domain: only the real server has the pages behind the links. */
export const FAKE_API_URL = 'https://thirdrow.example';

const TOKEN_LENGTH = 26;
const DIGITS = '0123456789';
const UNAMBIGUOUS_CHARACTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

function generateText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[Math.floor(Math.random() * alphabet.length)]).join('');
}

export function generateSignInCode(): string {
  return generateText(DIGITS, SIGN_IN_CODE_LENGTH);
}

export function generateToken(): string {
  return generateText(UNAMBIGUOUS_CHARACTERS, TOKEN_LENGTH);
}

export function generateInvite(): Pick<Circle, 'inviteCode' | 'inviteUrl'> {
  const inviteCode = generateText(UNAMBIGUOUS_CHARACTERS, INVITE_CODE_LENGTH);
  return { inviteCode, inviteUrl: `${FAKE_API_URL}/join/${inviteCode}` };
}

export function generatePortalLink(): PortalLink {
  const portalToken = generateToken();
  return { portalToken, portalUrl: `${FAKE_API_URL}/portal/${portalToken}` };
}

export function generateStandInUrl(): string {
  return `${FAKE_API_URL}/drives/${generateToken()}`;
}
