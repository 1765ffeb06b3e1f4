import { screen } from '@testing-library/react-native';

import { buildClaim } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';
import { buildSignupRows, GUEST_CLAIM, MANAGED_BY_SAM } from '../support/signup-rows';

const CLAIM_ROUTE = 'POST /signup-slots/signup-slot-1/claims';

function renderSlot(rows = {}) {
  return renderApp({
    rows: buildSignupRows(rows),
    route: { name: 'SignupSlot', params: { slotId: 'signup-slot-1' } },
  });
}

test('the owner signs up a guest by name', async () => {
  const { user, transport } = await renderSlot();

  await user.paste(screen.getByLabelText('Guest’s name'), ' Tom ');
  await user.press(getButton('Add guest'));

  expect(transport.listRequests(CLAIM_ROUTE)).toMatchObject([{ body: { guestName: 'Tom' } }]);
});

test('the owner signs up a member', async () => {
  const { user, transport } = await renderSlot();

  await user.press(getButton('Sign up Sam'));

  expect(transport.listRequests(CLAIM_ROUTE)).toMatchObject([{ body: { claimantUserId: 'user-2' } }]);
});

test('the owner removes a guest’s claim', async () => {
  const { user, transport } = await renderSlot({ claims: [GUEST_CLAIM] });

  await user.press(getButton('Remove Tom'));

  expect(transport.listWrites()).toMatchObject([{ route: 'DELETE /claims/claim-1' }]);
});

test('a member cannot remove another’s claim', async () => {
  await renderSlot({ ...MANAGED_BY_SAM, claims: [GUEST_CLAIM] });

  expect(screen.getByText('Tom')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove Tom' })).toBeNull();
});

test('exports my duty to the device calendar', async () => {
  const { user } = await renderSlot({ claims: [buildClaim()] });

  await user.press(getButton('Add to calendar'));

  expect(await screen.findByRole('button', { name: 'In your calendar' })).toBeOnTheScreen();
});
