import { joinCircle } from '../../../src/services/api/circles';
import { expect, test } from '../support';
import { createFirstCircle, INVITE_CODE_PATTERN, signUp } from '../support/onboarding';

test('acceptance 1: a new circle’s Hub shows the empty state and its invite code', async ({
  createUser,
  openApp,
  server,
}) => {
  const page = await openApp();
  await signUp(page, server, 'Dana Rivera');

  await createFirstCircle(page, 'Northside');

  await expect(page.getByRole('heading', { name: 'Nothing needs you today' })).toBeVisible();
  const inviteCode = await page.getByText(INVITE_CODE_PATTERN).innerText();
  const invitee = await createUser('Sam Okafor');
  await joinCircle(invitee.send, { input: { inviteCode } });
  expect(await invitee.listRows('circles')).toMatchObject([{ name: 'Northside' }]);
});
