// Predicts, for a confirmation, what the server does when a membership ends.
import { endOfDay, isAfter, parseISO } from 'date-fns';

import type { Claim, DriveSlot, Member } from '../../services/api/types';
import { formatNameList, getFirstName } from '../names';
import { listCircleKids, listMembers } from './people';
import { isOrganizer } from '../permissions';
import type { RowView } from '../row-view';
import { formatCount } from '../text';

type Membership = Pick<Member, 'circleId' | 'userId'>;

function isUpcomingDrive(rows: RowView, slot: DriveSlot, now: Date): boolean {
  const event = rows.getRow('events', slot.eventId);
  if (!event || event.cancelled) return false;
  return isAfter(slot.direction === 'to' ? event.start : event.end, now);
}

function isUpcomingClaim(rows: RowView, claim: Claim, now: Date): boolean {
  const slot = rows.getRow('signupSlots', claim.slotId);
  if (!slot || rows.getRow('signupSheets', slot.sheetId)?.state === 'finished') return false;
  return isAfter(endOfDay(parseISO(slot.date)), now);
}

/** Returns one sentence for each kind of row that is reopened, released or removed. */
function listEffects(rows: RowView, { circleId, userId }: Membership, now: Date): string[] {
  const driveCount = rows
    .listRowsBy('driveSlots', 'driverUserId', userId)
    .filter((slot) => slot.circleId === circleId && isUpcomingDrive(rows, slot, now)).length;
  const claimCount = rows
    .listRowsBy('claims', 'claimantUserId', userId)
    .filter((claim) => claim.circleId === circleId && isUpcomingClaim(rows, claim, now)).length;
  const kidNames = listCircleKids(rows, circleId)
    .filter((kid) => kid.guardianUserIds.every((guardianId) => guardianId === userId))
    .map((kid) => kid.name);

  const effects: string[] = [];
  if (driveCount > 0) effects.push(`${formatCount(driveCount, 'upcoming drive')} will need a new driver.`);
  if (claimCount > 0) effects.push(`${formatCount(claimCount, 'signup slot')} will open up again.`);
  if (kidNames.length > 0) {
    effects.push(`${formatNameList(kidNames)} will be removed too, with their rides and schedule feeds.`);
  }
  return effects.length > 0 ? effects : ['No upcoming drives or signups are affected.'];
}

export function describeLeaving(rows: RowView, membership: Membership, now: Date): string {
  const { circleId, userId } = membership;
  const successor = listMembers(rows, circleId).find((member) => member.userId !== userId);
  if (!successor) {
    return 'You’re the only member, so the circle will be deleted, with its kids, events and signup sheets.';
  }
  const effects = listEffects(rows, membership, now);
  if (isOrganizer(rows, circleId, userId))
    effects.push(`${successor.displayName} will become the organizer.`);
  return effects.join(' ');
}

export function describeRemoval(rows: RowView, member: Member, now: Date): string {
  const codeEffect = `The invite code will change, so ${getFirstName(member.displayName)} can’t rejoin with the old one.`;
  return [...listEffects(rows, member, now), codeEffect].join(' ');
}
