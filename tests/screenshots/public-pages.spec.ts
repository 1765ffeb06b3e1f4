import { claimAsGuest } from '../e2e/support/portal';
import { pressButton, test } from './support';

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

test('unknown link', async ({ server, openPage, captureState }) => {
  const page = await openPage();
  await page.goto(`${server.url}/portal/unknown`);
  await captureState(page, 'not-found', 'link');
});
