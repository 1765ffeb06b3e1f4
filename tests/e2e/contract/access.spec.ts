import { randomUUID } from 'node:crypto';

import { deleteAccount } from '../../../src/services/api/accounts';
import { signOut, verifySignInCode } from '../../../src/services/api/auth';
import { joinCircle, rotateInviteCode } from '../../../src/services/api/circles';
import { getForecast } from '../../../src/services/api/forecast';
import { updateKid } from '../../../src/services/api/kids';
import { createPackingList, updatePackingItem } from '../../../src/services/api/packing';
import { getChanges } from '../../../src/services/api/sync';
import { expect } from '../support';
import { describeContract } from './backend';

const UNAUTHORIZED = { status: 401, code: 'unauthorized', message: 'Please sign in again.' };
const NOT_FOUND = { status: 404, code: 'not_found' };

describeContract((test) => {
  test('a request without a token gets 401', async ({ backend }) => {
    await expect(getChanges(backend.createSender(), {})).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('sign-out revokes the token', async ({ dana }) => {
    await signOut(dana.send);

    await expect(getChanges(dana.send, {})).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('account deletion revokes the token', async ({ dana }) => {
    await deleteAccount(dana.send);

    await expect(getChanges(dana.send, {})).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('a sign-in code is valid once', async ({ backend, dana }) => {
    const input = { email: dana.email, code: await backend.getSignInCode(dana.email) };

    const result = verifySignInCode(backend.createSender(), { input });

    await expect(result).rejects.toMatchObject({ status: 400, code: 'invalid_code' });
  });

  test('a row of another circle gets 404', async ({ stranger, maya }) => {
    const result = updateKid(stranger.send, { kidId: maya.id, input: { name: 'Mia' } });

    await expect(result).rejects.toMatchObject(NOT_FOUND);
  });

  test('another user’s packing item gets 404', async ({ dana, sam }) => {
    const item = { id: randomUUID(), text: 'Goggles' };
    await createPackingList(dana.send, { input: { id: randomUUID(), title: 'Swim bag', items: [item] } });

    const result = updatePackingItem(sam.send, { itemId: item.id, input: { checked: true } });

    await expect(result).rejects.toMatchObject(NOT_FOUND);
  });

  test('a replaced invite code gets 404', async ({ dana, stranger, circle }) => {
    await rotateInviteCode(dana.send, { circleId: circle.id });

    const result = joinCircle(stranger.send, { input: { inviteCode: circle.inviteCode } });

    await expect(result).rejects.toMatchObject({ status: 404, code: 'unknown_invite_code' });
  });

  test('a date beyond the forecast gets 404', async ({ dana }) => {
    const result = getForecast(dana.send, { date: '2099-01-01', lat: 42, lng: -87.7 });

    await expect(result).rejects.toMatchObject({ status: 404, message: 'Forecast unavailable' });
  });
});
