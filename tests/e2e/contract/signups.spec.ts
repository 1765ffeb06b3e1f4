import { addWeeks, format, nextSaturday } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { SAMPLE_GAMES } from '../../../dev/api/rules/sample-season';
import { uploadFeed } from '../../../src/services/api/feeds';
import { closeSheet, createClaim, importSeason } from '../../../src/services/api/signups';
import type { Kid } from '../../../src/services/api/types';
import { expect, type TestUser } from '../support';
import { arrangeSheet } from '../support/portal';
import { describeContract } from './backend';

function claimSlot(user: TestUser, slotId: string) {
  return createClaim(user.send, { slotId, input: { id: randomUUID() } });
}

/** Uploads the six games, one of them cancelled, that the in-memory API imports from any file. */
async function uploadSampleSeason(guardian: TestUser, kid: Kid) {
  const eventLines = SAMPLE_GAMES.flatMap(({ title, cancelled }, weekIndex) => [
    'BEGIN:VEVENT',
    `UID:game-${weekIndex}`,
    `SUMMARY:Game: ${title}`,
    `DTSTART:${format(addWeeks(nextSaturday(new Date()), weekIndex), 'yyyyMMdd')}T090000`,
    `STATUS:${cancelled ? 'CANCELLED' : 'CONFIRMED'}`,
    'END:VEVENT',
  ]);
  const file = new Blob([['BEGIN:VCALENDAR', 'VERSION:2.0', ...eventLines, 'END:VCALENDAR'].join('\r\n')]);
  const input = { id: randomUUID(), kidIds: [kid.id], color: kid.color, file };
  return (await uploadFeed(guardian.send, { circleId: kid.circleId, input })).feedId;
}

describeContract((test) => {
  test('claiming a full slot gets 409', async ({ dana, sam, priya, circle }) => {
    const slotId = (await arrangeSheet(dana, circle)).slots[0]!.id;
    await claimSlot(dana, slotId);
    await claimSlot(sam, slotId);

    const result = claimSlot(priya, slotId);

    await expect(result).rejects.toMatchObject({
      status: 409,
      code: 'slot_full',
      message: 'Slot just filled',
    });
  });

  test('claiming on a finished sheet gets 409', async ({ dana, sam, circle }) => {
    const { sheetId, slots } = await arrangeSheet(dana, circle);
    await closeSheet(dana.send, { sheetId });

    await expect(claimSlot(sam, slots[0]!.id)).rejects.toMatchObject({ status: 409, code: 'sheet_finished' });
  });

  test('a season import adds a slot for each game that is not cancelled', async ({ dana, circle, maya }) => {
    const { sheetId } = await arrangeSheet(dana, circle, []);
    const input = { feedId: await uploadSampleSeason(dana, maya), label: 'Snacks', needed: 2 };

    expect(await importSeason(dana.send, { sheetId, input })).toEqual({ createdSlotCount: 5 });
  });

  test('a second season import adds nothing', async ({ dana, circle, maya }) => {
    const { sheetId } = await arrangeSheet(dana, circle, []);
    const input = { feedId: await uploadSampleSeason(dana, maya), label: 'Snacks', needed: 2 };
    await importSeason(dana.send, { sheetId, input });

    expect(await importSeason(dana.send, { sheetId, input })).toEqual({ createdSlotCount: 0 });
  });
});
