import { joinCircle } from '../../../src/services/api/circles';
import { updateEvent } from '../../../src/services/api/events';
import { updateKid } from '../../../src/services/api/kids';
import type { Kid } from '../../../src/services/api/types';
import { arrangeCircle, arrangeKid, expect, type TestUser } from '../support';
import { describeContract } from './backend';
import { arrangeSeries, listEvents } from './schedule';

function addGuardian(guardian: TestUser, kid: Kid, newGuardian: TestUser) {
  return updateKid(guardian.send, {
    kidId: kid.id,
    input: { guardianUserIds: [guardian.id, newGuardian.id] },
  });
}

async function countOwnKidRows(user: TestUser) {
  return (await user.listRows('kids')).filter((kid) => kid.guardianUserIds.includes(user.id)).length;
}

describeContract((test) => {
  test('a guardian who joins a circle gets its copy of the kid', async ({ dana, sam, maya }) => {
    const swimClub = await arrangeCircle(dana, [], 'Swim club');
    await arrangeKid(dana, swimClub, { sourceKidId: maya.id });
    await addGuardian(dana, maya, sam);

    await joinCircle(sam.send, { input: { inviteCode: swimClub.inviteCode } });

    expect(await countOwnKidRows(sam)).toBe(2);
  });

  test('an added guardian gets the copies in their circles', async ({ dana, sam, maya }) => {
    await arrangeKid(dana, await arrangeCircle(dana, [sam], 'Swim club'), { sourceKidId: maya.id });

    await addGuardian(dana, maya, sam);

    expect(await countOwnKidRows(sam)).toBe(2);
  });

  test('a new copy gets the guardians who are members', async ({ dana, sam, maya }) => {
    await addGuardian(dana, maya, sam);

    await arrangeKid(dana, await arrangeCircle(dana, [sam], 'Swim club'), { sourceKidId: maya.id });

    expect(await countOwnKidRows(sam)).toBe(2);
  });

  test('a kid added to future events joins each one’s own kids', async ({ dana, sam, circle, maya }) => {
    await arrangeSeries(dana, maya);
    const omar = await arrangeKid(sam, circle, { name: 'Omar' });
    const [, secondEvent, thirdEvent] = await listEvents(dana);
    await updateEvent(dana.send, { eventId: thirdEvent!.id, input: { title: 'Scrimmage', kidIds: [] } });

    await updateEvent(sam.send, {
      eventId: secondEvent!.id,
      applyTo: 'future',
      input: { kidIds: [maya.id, omar.id] },
    });

    expect((await listEvents(dana)).map(({ kidIds }) => kidIds)).toEqual([
      [maya.id],
      [maya.id, omar.id],
      [omar.id],
    ]);
  });
});
