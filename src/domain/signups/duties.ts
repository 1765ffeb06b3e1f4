import { addDays } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import { formatIsoDate } from '../events/recurrence';
import type { RowView } from '../row-view';
import { findSlotSummary, type SignupViewer, type SlotSummary } from './signups';

/** Returns the open slots of the next seven days on which the user holds no claim, soonest first. */
export function listUnclaimedDuties(rows: RowView, viewer: SignupViewer): SlotSummary[] {
  return Array.from({ length: daysInWeek }, (_, index) => formatIsoDate(addDays(viewer.today, index)))
    .flatMap((date) =>
      rows.listRowsBy('signupSlots', 'date', date).sort((first, second) => first.position - second.position),
    )
    .flatMap((slot) => findSlotSummary(rows, slot.id, viewer) ?? [])
    .filter(({ isOpen, myClaim }) => isOpen && !myClaim);
}

/** Returns the user's claimed slots from today on, unordered. Closing a sheet does not end its duties. */
export function listClaimedDuties(rows: RowView, viewer: SignupViewer): SlotSummary[] {
  const todayDate = formatIsoDate(viewer.today);
  return rows
    .listRowsBy('claims', 'claimantUserId', viewer.userId)
    .flatMap((claim) => rows.getRow('signupSlots', claim.slotId) ?? [])
    .filter((slot) => !slot.cancelled && slot.date >= todayDate)
    .flatMap((slot) => findSlotSummary(rows, slot.id, viewer) ?? []);
}
