import type { SyncChanges } from '../../src/services/api/types';
import {
  buildCircle,
  buildClaim,
  buildEvent,
  buildKid,
  buildMember,
  buildSignupSheet,
  buildSignupSlot,
  buildTeam,
} from './builders';

export const GUEST_CLAIM = buildClaim({ claimantUserId: null, guestName: 'Tom' });

/** Rows in which Sam organizes the circle and owns the team, so that user-1 manages nothing. */
export const MANAGED_BY_SAM: SyncChanges = {
  circles: [buildCircle({ ownerId: 'user-2' })],
  teams: [buildTeam({ ownerUserId: 'user-2' })],
};

/** Dana (user-1) and Sam, with Dana's published sheet and its one slot, Snacks on Saturday 2027-01-16. */
export function buildSignupRows(overrides: SyncChanges = {}): SyncChanges {
  return {
    circles: [buildCircle()],
    members: [
      buildMember(),
      buildMember({ id: 'member-2', userId: 'user-2', role: 'member', displayName: 'Sam' }),
    ],
    kids: [buildKid()],
    teams: [buildTeam()],
    signupSheets: [buildSignupSheet()],
    signupSlots: [buildSignupSlot()],
    ...overrides,
  };
}

/** A game of feed-1 at 09:00 in Chicago. Its id is `date`. */
export function buildGame(date: string, overrides: Parameters<typeof buildEvent>[0] = {}) {
  const times = { start: `${date}T15:00:00Z`, end: `${date}T16:00:00Z` };
  return buildEvent({
    id: date,
    title: 'Tigers vs Herons',
    type: 'game',
    feedId: 'feed-1',
    ...times,
    ...overrides,
  });
}
