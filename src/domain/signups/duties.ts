import { parseISO, setHours, subDays } from 'date-fns';

import type { SignupSlot } from '../../services/api/types';
import { formatIsoDate, listSevenDates } from '../dates';
import { compareByPosition } from '../ordering';
import type { RowView } from '../row-view';
import { findSlotSummary, isClaimedBy, type SignupViewer, type SlotSummary } from './signups';

/** On the day before the duty. */
const DUTY_REMINDER_HOUR = 18;

export function isMyDuty(rows: RowView, slot: SignupSlot, userId: string): boolean {
  return !slot.cancelled && isClaimedBy(rows, slot, userId);
}

export function getDutyReminderTime(slot: SignupSlot): Date {
  return setHours(subDays(parseISO(slot.date), 1), DUTY_REMINDER_HOUR);
}

/** Returns the open slots of the next seven days on which the user holds no claim, soonest first. */
export function listUnclaimedDuties(rows: RowView, viewer: SignupViewer): SlotSummary[] {
  return listSevenDates(viewer.today)
    .map(formatIsoDate)
    .flatMap((date) => rows.listRowsBy('signupSlots', 'date', date).sort(compareByPosition))
    .flatMap((slot) => findSlotSummary(rows, slot.id, viewer) ?? [])
    .filter(({ isOpen, myClaim }) => isOpen && !myClaim);
}

/** Returns the user's claimed slots from today on, unordered. Closing a sheet does not end its duties. */
export function listClaimedDuties(rows: RowView, viewer: SignupViewer): SlotSummary[] {
  return rows
    .listSignupSlotsFrom(formatIsoDate(viewer.today))
    .filter((slot) => isMyDuty(rows, slot, viewer.userId))
    .flatMap((slot) => findSlotSummary(rows, slot.id, viewer) ?? []);
}
