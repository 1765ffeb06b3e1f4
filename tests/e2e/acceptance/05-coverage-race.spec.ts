import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createCoverageRequest } from '../../../src/services/api/coverage';
import { takeDriveSlot } from '../../../src/services/api/drives';
import { arrangeCircle, arrangeEvent, arrangeKid, expect, test } from '../support';
import { getRegion } from '../support/screens';

/** Holds each page's accept request until every page has sent its own, so that they reach the server together. */
async function synchronizeAcceptRequests(pages: Page[]) {
  const heldRequests: (() => Promise<void>)[] = [];
  for (const page of pages) {
    await page.route('**/coverage/*/accept', async (route) => {
      heldRequests.push(() => route.fallback());
      if (heldRequests.length === pages.length) await Promise.all(heldRequests.map((release) => release()));
    });
  }
}

test('acceptance 5: of two members who accept at once, one drives and the other sees "Already covered"', async ({
  createUser,
  openApp,
}) => {
  const [dana, sam, priya] = await Promise.all([createUser('Dana'), createUser('Sam'), createUser('Priya')]);
  const circle = await arrangeCircle(dana, [sam, priya]);
  const { event, toSlot } = await arrangeEvent(dana, await arrangeKid(dana, circle));
  await takeDriveSlot(dana.send, { driveSlotId: toSlot.id });
  await createCoverageRequest(dana.send, { driveSlotId: toSlot.id, input: { id: randomUUID() } });
  const path = `/events/${event.id}`;
  const pages = await Promise.all([openApp(sam, { path }), openApp(priya, { path })]);
  await synchronizeAcceptRequests(pages);

  await Promise.all(
    pages.map((page) => getRegion(page, 'Drop-off').getByRole('button', { name: 'I’ll drive' }).click()),
  );

  const getRequest = async () => (await dana.listRows('coverageRequests'))[0];
  await expect.poll(getRequest).toMatchObject({ state: 'covered' });
  const [samPage, priyaPage] = pages;
  const isSamWinner = (await getRequest())?.acceptedBy === sam.id;
  const [winnerPage, loserPage] = isSamWinner ? [samPage, priyaPage] : [priyaPage, samPage];
  await expect(getRegion(loserPage, 'Drop-off').getByRole('alert')).toContainText('Already covered');
  await expect(getRegion(loserPage, 'Drop-off')).toContainText(
    isSamWinner ? 'Sam is driving' : 'Priya is driving',
  );
  await expect(getRegion(winnerPage, 'Drop-off')).toContainText(/You’re driving.*You took this drive/);
});
