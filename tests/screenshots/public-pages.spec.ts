import { randomUUID } from 'node:crypto';

import { createSheet, createTeam, publishSheet, regeneratePortalLink } from '../../src/services/api/signups';
import { claimAsGuest } from '../e2e/support/portal';
import { pressButton, test } from './support';
import { arrangeStandInDrive } from './support/arrange-stand-in-drive';

test('signup portal @extreme', async ({ scenario, openPage, captureState }) => {
  const page = await openPage();
  await page.goto(scenario.portalUrls.published);
  await captureState(page, 'portal', 'No nuts');

  await page.goto(scenario.portalUrls.finished);
  await captureState(page, 'portal-finished', 'Cornbread');
});

test('guest claim', async ({ scenario, openPage, captureState }) => {
  const page = await openPage();
  await page.goto(scenario.portalUrls.published);
  await claimAsGuest(page, ' ', 'Fruit cups');
  await captureState(page, 'portal-rejected', 'No nuts');

  await claimAsGuest(page, 'Nora', 'Fruit cups');
  await captureState(page, 'portal-claimed', 'You’re down for');

  // Restores the shared scenario.
  await pressButton(page, 'Release');
  await page.getByText('is released').waitFor();
});

test('stand-in page and invitation @extreme', async ({ scenario, openPage, captureState }) => {
  const page = await openPage();
  await page.goto(scenario.standIn.linkUrl);
  await captureState(page, 'stand-in', 'Math club');

  await page.goto(scenario.circle.inviteUrl);
  await captureState(page, 'invitation', 'Thirdrow');
});

test('stand-in declines', async ({ newUser, openPage, captureState }) => {
  const { standIn } = await arrangeStandInDrive(newUser);
  const page = await openPage();
  await page.goto(standIn.linkUrl);
  await page.getByText('I can’t').click();
  await captureState(page, 'stand-in-declining', 'Yes, tell the parents');

  await pressButton(page, 'Yes, tell the parents');
  await captureState(page, 'stand-in-empty', 'No drives coming up');
});

test('draft and regenerated portal', async ({ newUser, openPage, captureState }) => {
  const [circle] = await newUser.listRows('circles');
  const [teamId, sheetId] = [randomUUID(), randomUUID()];
  await createTeam(newUser.send, { circleId: circle!.id, input: { id: teamId, name: 'Otters U10' } });
  const slots = [{ id: randomUUID(), date: '2027-03-13', label: 'Snacks', needed: 1 }];
  await createSheet(newUser.send, { teamId, input: { id: sheetId, title: 'Game-day snacks', slots } });
  const [sheet] = await newUser.listRows('signupSheets');
  const page = await openPage();
  await page.goto(sheet!.portalUrl);
  await captureState(page, 'portal-draft', 'isn’t open yet');

  await publishSheet(newUser.send, { sheetId });
  await regeneratePortalLink(newUser.send, { sheetId });
  await page.reload();
  await captureState(page, 'portal-regenerated', 'This link was replaced');
});

test('unknown link', async ({ server, openPage, captureState }) => {
  const page = await openPage();
  await page.goto(`${server.url}/portal/unknown`);
  await captureState(page, 'not-found', 'link');
});
