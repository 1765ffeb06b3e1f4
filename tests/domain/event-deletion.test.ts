import { describeDeletion } from '../../src/domain/events/event-deletion';
import { buildRowView } from '../support/build-row-view';
import { buildClaim, buildEvent, buildSignupSheet, buildSignupSlot } from '../support/builders';

function buildRows(overrides = {}) {
  return buildRowView({
    signupSheets: [buildSignupSheet()],
    signupSlots: [buildSignupSlot({ eventId: 'event-1', date: '2027-01-12' })],
    claims: [buildClaim(), buildClaim({ id: 'claim-2', claimantUserId: null, guestName: 'Tom' })],
    ...overrides,
  });
}

test('counts the claims of members and guests', () => {
  expect(describeDeletion(buildRows(), [buildEvent()])).toBe(
    'Its drives and 2 signup claims are removed for everyone.',
  );
});

test('does not count the claims of a finished sheet', () => {
  const rows = buildRows({ signupSheets: [buildSignupSheet({ state: 'finished' })] });

  expect(describeDeletion(rows, [buildEvent()])).toBe('Its drives are removed for everyone.');
});

test('does not count claims that move to the other game of a doubleheader', () => {
  const game = buildEvent({ type: 'game', feedId: 'feed-1' });
  const rows = buildRows({ events: [game, { ...game, id: 'event-2' }] });

  expect(describeDeletion(rows, [game])).toBe(
    'Its drives are removed for everyone. The schedule feed won’t bring it back.',
  );
});
