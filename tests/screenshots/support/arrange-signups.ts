import { addWeeks, format } from 'date-fns';
import { randomUUID } from 'node:crypto';

import {
  closeSheet,
  createClaim,
  createSheet,
  createTeam,
  publishSheet,
} from '../../../src/services/api/signups';
import type { People } from './arrange-people';
import { repeatRows, type Dataset } from './datasets';

const SEASON_WEEK_COUNT = 12;
const SNACK_LABELS = [
  'Orange slices',
  'Granola bars',
  'Juice boxes',
  'Fruit cups',
  'Pretzels',
  'Tailgate grill',
];
/** Indexed by slot. */
const GUEST_NAMES = [[], ['Elena', 'Chris'], ['Tom'], [], ['Aiko', 'Ben']];

/** A published sheet that is partly filled, a draft with slots and one without, and a finished sheet. */
export async function arrangeSignups({ dana, priya, circle }: People, dataset: Dataset) {
  const { formatName, formatTitle } = dataset;
  const teamId = randomUUID();
  await createTeam(dana.send, {
    circleId: circle.id,
    input: { id: teamId, name: formatTitle('Otters U10') },
  });

  async function createDraft(title: string, labels: string[], note = '') {
    const sheetId = randomUUID();
    const slots = labels.map((label, index) => ({
      id: randomUUID(),
      date: format(addWeeks('2027-03-13T12:00', Math.min(index, SEASON_WEEK_COUNT)), 'yyyy-MM-dd'),
      label: formatTitle(label),
      needed: 2,
    }));
    await createSheet(dana.send, { teamId, input: { id: sheetId, title: formatTitle(title), note, slots } });
    return { sheetId, slotIds: slots.map(({ id }) => id) };
  }

  const finished = await createDraft('Winter potluck', ['Chili', 'Cornbread']);
  const finishedLink = await publishSheet(dana.send, finished);
  await createClaim(priya.send, { slotId: finished.slotIds[0]!, input: { id: randomUUID() } });
  await closeSheet(dana.send, finished);

  await createDraft('Season party', []);
  await createDraft('Bake sale', ['Brownies', 'Lemon bars']);

  const snacks = await createDraft('Game-day snacks', repeatRows(SNACK_LABELS, dataset), 'No nuts, please.');
  const publishedLink = await publishSheet(dana.send, snacks);
  for (const member of [dana, priya]) {
    await createClaim(member.send, { slotId: snacks.slotIds[0]!, input: { id: randomUUID() } });
  }
  for (const [index, names] of GUEST_NAMES.entries()) {
    for (const name of names) {
      const input = { id: randomUUID(), guestName: formatName(name) };
      await createClaim(dana.send, { slotId: snacks.slotIds[index]!, input });
    }
  }
  return { published: publishedLink.portalUrl, finished: finishedLink.portalUrl };
}
