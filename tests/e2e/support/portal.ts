import type { Page } from '@playwright/test';
import { addWeeks, format } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { createSheet, createTeam, publishSheet } from '../../../src/services/api/signups';
import type * as Api from '../../../src/services/api/types';
import type { TestUser } from './test-user';

/** Publishes Game-day snacks, with a slot for two for each label, weekly from next week. */
export async function arrangeSheet(owner: TestUser, circle: Api.Circle, labels = ['Orange slices']) {
  const teamId = randomUUID();
  const sheetId = randomUUID();
  const slots = labels.map((label, index) => ({
    id: randomUUID(),
    date: format(addWeeks(new Date(), index + 1), 'yyyy-MM-dd'),
    label,
    needed: 2,
  }));
  await createTeam(owner.send, { circleId: circle.id, input: { id: teamId, name: 'Otters U10' } });
  await createSheet(owner.send, { teamId, input: { id: sheetId, title: 'Game-day snacks', slots } });
  const { portalUrl } = await publishSheet(owner.send, { sheetId });
  return { sheetId, slots, portalUrl };
}

/** Types `guestName` on an open portal page, and taps the slot's Claim. */
export async function claimAsGuest(page: Page, guestName: string, label = 'Orange slices'): Promise<void> {
  await page.getByLabel('Your name').fill(guestName);
  await page.getByRole('button', { name: `Claim ${label},` }).click();
}
