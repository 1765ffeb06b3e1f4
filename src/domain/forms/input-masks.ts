import { formatWithMask, Masks } from 'react-native-mask-input';

import { findLinkedInviteCode, INVITE_CODE_LENGTH } from '../circles/invites';

const NORTH_AMERICAN_REGION_CODES = ['US', 'CA'];
const NORTH_AMERICAN_NUMBER_PREFIX = /^([2-9]\d{0,9})?$/;
const INVITE_CODE_GROUP = Array<RegExp>(INVITE_CODE_LENGTH / 2).fill(/[A-Z\d]/);
const INVITE_CODE_MASK = [...INVITE_CODE_GROUP, ' ', ...INVITE_CODE_GROUP];

/** Masks a North American national number. Any other text stays as typed, so that no digit is dropped. */
export function applyPhoneMask(text: string, regionCode: string): string {
  const digits = text.replace(/[\s().-]/g, '');
  const fitsMask =
    NORTH_AMERICAN_REGION_CODES.includes(regionCode) && NORTH_AMERICAN_NUMBER_PREFIX.test(digits);
  return fitsMask ? formatWithMask({ text: digits, mask: Masks.USA_PHONE }).masked : text;
}

/** Masks a code, or the code of a pasted link. Other long text stays whole: the server finds the code in it. */
export function applyInviteCodeMask(text: string): string {
  const characters = (findLinkedInviteCode(text) ?? text).toUpperCase().replace(/[^A-Z\d]/g, '');
  if (characters.length > INVITE_CODE_LENGTH) return text;
  return formatWithMask({ text: characters, mask: INVITE_CODE_MASK }).masked;
}
