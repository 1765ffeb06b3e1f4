import type { Claim, SignupSheet, SignupSlot } from '../../services/api/types';
import { formatIsoDate } from '../dates';
import { compareNewestFirst, compareText } from '../ordering';
import { canManageSheet } from '../permissions';
import type { RowView } from '../row-view';

export interface SignupViewer {
  userId: string;
  today: Date;
}

/** A slot with its claims, as one user sees it. */
export interface SlotSummary {
  slot: SignupSlot;
  sheet: SignupSheet;
  /** Oldest first. */
  claims: Claim[];
  myClaim: Claim | undefined;
  remainingCount: number;
  isPast: boolean;
  /** True when the slot can take another claim. */
  isOpen: boolean;
}

export interface SheetSummary {
  sheet: SignupSheet;
  teamName: string;
  canManage: boolean;
  /** The past slots of a sheet that is still running. The counts leave them out. */
  earlierSlots: SlotSummary[];
  currentSlots: SlotSummary[];
  filledCount: number;
  neededCount: number;
}

export function listSheetSlots(rows: RowView, sheetId: string): SignupSlot[] {
  return rows
    .listRowsBy('signupSlots', 'sheetId', sheetId)
    .sort((first, second) => compareText(first.date, second.date) || first.position - second.position);
}

function summarizeSlot(
  rows: RowView,
  sheet: SignupSheet,
  slot: SignupSlot,
  { userId, today }: SignupViewer,
): SlotSummary {
  const claims = rows
    .listRowsBy('claims', 'slotId', slot.id)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  const remainingCount = Math.max(0, slot.needed - claims.length);
  const isPast = slot.date < formatIsoDate(today);
  return {
    slot,
    sheet,
    claims,
    myClaim: claims.find((claim) => claim.claimantUserId === userId),
    remainingCount,
    isPast,
    isOpen: sheet.state === 'published' && !slot.cancelled && !isPast && remainingCount > 0,
  };
}

export function findSlotSummary(
  rows: RowView,
  slotId: string,
  viewer: SignupViewer,
): SlotSummary | undefined {
  const slot = rows.getRow('signupSlots', slotId);
  const sheet = rows.getRow('signupSheets', slot?.sheetId);
  return slot && sheet && summarizeSlot(rows, sheet, slot, viewer);
}

export function summarizeSheet(rows: RowView, sheet: SignupSheet, viewer: SignupViewer): SheetSummary {
  const slots = listSheetSlots(rows, sheet.id).map((slot) => summarizeSlot(rows, sheet, slot, viewer));
  const isRunning = sheet.state !== 'finished' && slots.some(({ isPast }) => !isPast);
  const earlierSlots = isRunning ? slots.filter(({ isPast }) => isPast) : [];
  const currentSlots = slots.slice(earlierSlots.length);
  const countedSlots = currentSlots.filter(({ slot }) => !slot.cancelled);
  return {
    sheet,
    teamName: rows.getRow('teams', sheet.teamId)?.name ?? '',
    canManage: canManageSheet(rows, sheet, viewer.userId),
    earlierSlots,
    currentSlots,
    filledCount: countedSlots.reduce((count, { claims }) => count + claims.length, 0),
    neededCount: countedSlots.reduce((count, { slot }) => count + slot.needed, 0),
  };
}

/** Returns the published sheets, and the drafts that the user manages. */
export function listActiveSheets(rows: RowView, userId: string): SignupSheet[] {
  const drafts = rows
    .listRowsBy('signupSheets', 'state', 'draft')
    .filter((sheet) => canManageSheet(rows, sheet, userId));
  return [...drafts, ...rows.listRowsBy('signupSheets', 'state', 'published')].sort(compareNewestFirst);
}

export function listFinishedSheets(rows: RowView): SignupSheet[] {
  return rows.listRowsBy('signupSheets', 'state', 'finished').sort(compareNewestFirst);
}

export function canClaimOrRelease({ slot, sheet, myClaim, isOpen, isPast }: SlotSummary): boolean {
  return myClaim ? sheet.state === 'published' && !slot.cancelled && !isPast : isOpen;
}

export function isClaimedBy(rows: RowView, slot: SignupSlot, userId: string): boolean {
  return rows.listRowsBy('claims', 'slotId', slot.id).some((claim) => claim.claimantUserId === userId);
}
