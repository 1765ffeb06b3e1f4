import { describeDeletion } from '../../src/domain/events/event-deletion';
import { buildRowView } from '../support/build-row-view';
import {
  buildClaim,
  buildDriveSlot,
  buildEvent,
  buildKid,
  buildSignupSheet,
  buildSignupSlot,
} from '../support/builders';
import { buildCarpoolRows } from '../support/carpool-rows';

function buildRows(overrides = {}) {
  return buildRowView({
    signupSheets: [buildSignupSheet()],
    signupSlots: [buildSignupSlot({ eventId: 'event-1', date: '2027-01-12' })],
    claims: [buildClaim(), buildClaim({ id: 'claim-2', claimantUserId: null, guestName: 'Tom' })],
    ...overrides,
  });
}

test('counts the claims of members and guests', () => {
  expect(describeDeletion(buildRows(), [buildEvent()], 'user-1')).toBe(
    'Its drives and 2 signup claims are removed for everyone.',
  );
});

test('does not count the claims of a finished sheet', () => {
  const rows = buildRows({ signupSheets: [buildSignupSheet({ state: 'finished' })] });

  expect(describeDeletion(rows, [buildEvent()], 'user-1')).toBe('Its drives are removed for everyone.');
});

test('does not count claims that move to the other game of a doubleheader', () => {
  const game = buildEvent({ type: 'game', feedId: 'feed-1' });
  const rows = buildRows({ events: [game, { ...game, id: 'event-2' }] });

  expect(describeDeletion(rows, [game], 'user-1')).toBe(
    'Its drives are removed for everyone. The schedule feed won’t bring it back.',
  );
});

test('names the other families’ kids and riders', () => {
  const rows = buildRowView(buildCarpoolRows({ driveSlots: [buildDriveSlot({ riderKidIds: ['kid-3'] })] }));

  expect(describeDeletion(rows, [buildEvent({ kidIds: ['kid-1', 'kid-2'] })], 'user-1')).toBe(
    'Its drives are removed for everyone, including Omar and Zoe.',
  );
});

test('counts the kids after the sixth', () => {
  const kidIds = [...'ABCDEFGH'];
  const rows = buildRowView({ kids: kidIds.map((id) => buildKid({ id, name: id })) });

  expect(describeDeletion(rows, [buildEvent({ kidIds })], 'user-2')).toContain(
    'A, B, C, D, E, F and 2 more.',
  );
});
