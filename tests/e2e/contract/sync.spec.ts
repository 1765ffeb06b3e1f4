import { joinCircle, removeMember } from '../../../src/services/api/circles';
import { addBearerToken, addIdempotencyKey } from '../../../src/services/api/client';
import { deleteKid, updateKid } from '../../../src/services/api/kids';
import { getChanges } from '../../../src/services/api/sync';
import { expect, type TestUser } from '../support';
import { describeContract } from './backend';

async function getCursor(user: TestUser) {
  return (await getChanges(user.send, {})).cursor;
}

async function pollScope(user: TestUser, scopeId: string, since: string) {
  return (await getChanges(user.send, { since })).scopes.find(({ id }) => id === scopeId);
}

describeContract((test) => {
  test('a poll sends only the rows that changed after its cursor', async ({ dana, sam, maya }) => {
    const cursor = await getCursor(sam);

    await updateKid(dana.send, { kidId: maya.id, input: { name: 'Mia' } });

    expect(await pollScope(sam, maya.circleId, cursor)).toEqual({
      id: maya.circleId,
      isSnapshot: false,
      changes: { kids: [{ ...maya, name: 'Mia' }] },
      deletions: [],
    });
  });

  test('a deleted row leaves a tombstone', async ({ dana, sam, maya }) => {
    const cursor = await getCursor(sam);

    await deleteKid(dana.send, { kidId: maya.id });

    const scope = await pollScope(sam, maya.circleId, cursor);
    expect(scope?.deletions).toEqual([{ entityType: 'kids', id: maya.id }]);
  });

  test('a joined circle arrives as a snapshot', async ({ stranger, circle, maya }) => {
    const cursor = await getCursor(stranger);

    await joinCircle(stranger.send, { input: { inviteCode: circle.inviteCode } });

    const scope = await pollScope(stranger, circle.id, cursor);
    expect(scope).toMatchObject({ isSnapshot: true, changes: { kids: [maya] } });
  });

  test('a removed member’s poll omits the circle', async ({ dana, sam, circle }) => {
    const cursor = await getCursor(sam);

    await removeMember(dana.send, { circleId: circle.id, userId: sam.id });

    expect(await pollScope(sam, circle.id, cursor)).toBeUndefined();
  });

  test('a repeated idempotency key does not write again', async ({ backend, dana, maya }) => {
    const sendWithKey = addIdempotencyKey(addBearerToken(backend.createSender(), dana.token), 'rename-1');
    await updateKid(sendWithKey, { kidId: maya.id, input: { name: 'Mia' } });
    await updateKid(dana.send, { kidId: maya.id, input: { name: 'Mae' } });

    await updateKid(sendWithKey, { kidId: maya.id, input: { name: 'Mia' } });

    expect(await dana.listRows('kids')).toMatchObject([{ name: 'Mae' }]);
  });

  test('strings are stored trimmed', async ({ dana, maya }) => {
    await updateKid(dana.send, { kidId: maya.id, input: { name: '  Mia ' } });

    expect(await dana.listRows('kids')).toMatchObject([{ name: 'Mia' }]);
  });
});
