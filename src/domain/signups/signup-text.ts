import { parseISO } from 'date-fns';

import type { Claim, SignupSlot } from '../../services/api/types';
import { formatShortDate } from '../dates';
import { FORMER_MEMBER_NAME } from '../names';
import { getMemberName } from '../circles/people';
import type { RowView } from '../row-view';
import type { SheetSummary, SlotSummary } from './signups';
import { joinDetails } from '../text';

const MAX_TEXTED_SLOT_COUNT = 8;

/** "Orange slices, Sat, Mar 13". */
export function formatSlotName({ label, date }: Pick<SignupSlot, 'label' | 'date'>): string {
  return `${label}, ${formatShortDate(parseISO(date))}`;
}

export function getClaimantName(rows: RowView, claim: Claim): string {
  if (claim.claimantUserId) return getMemberName(rows, claim.circleId, claim.claimantUserId);
  return claim.guestName ?? FORMER_MEMBER_NAME;
}

/** "You, Tom · 1 more needed". */
export function formatSlotClaims(rows: RowView, summary: SlotSummary): string {
  const { slot, sheet, claims, myClaim, remainingCount, isPast } = summary;
  const names = claims.map((claim) => (claim === myClaim ? 'You' : getClaimantName(rows, claim))).join(', ');
  if (isPast || slot.cancelled || sheet.state === 'finished') return names || 'No one signed up';
  return joinDetails(names, remainingCount > 0 && `${remainingCount} ${names ? 'more needed' : 'needed'}`);
}

export function formatSheetInvitation({ sheet, teamName }: SheetSummary): string {
  return `${teamName}: ${sheet.title}\nPick a slot, no app needed:\n${sheet.portalUrl}`;
}

/** Lists the soonest open slots, and counts the rest. */
export function formatOpenSlotsMessage({ sheet, teamName, currentSlots }: SheetSummary): string {
  const lines = currentSlots
    .filter(({ isOpen }) => isOpen)
    .map(({ slot, remainingCount }) => `• ${formatSlotName(slot)}: ${remainingCount} needed`);
  const omittedCount = lines.length - MAX_TEXTED_SLOT_COUNT;
  return [
    `${teamName}: ${sheet.title}`,
    'Still open:',
    ...lines.slice(0, MAX_TEXTED_SLOT_COUNT),
    ...(omittedCount > 0 ? [`…and ${omittedCount} more`] : []),
    sheet.portalUrl,
  ].join('\n');
}
