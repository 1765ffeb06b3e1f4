import { buildDriveSlot, buildUser } from '../support/builders';
import { deferReply } from '../support/deferred-reply';
import { createServicesFixture } from '../support/services-fixture';
import { buildErrorReply } from '../support/test-transport';

const TAKE_ROUTE = 'POST /drive-slots/drive-slot-1/take';
const UNAUTHORIZED = buildErrorReply(401, 'unauthorized', 'Please sign in again.');
const OTHER_USER_REPLY = { status: 200, body: { token: 'sam-token', user: buildUser({ id: 'user-2' }) } };

async function createExpiredFixture() {
  const fixture = await createServicesFixture({ driveSlots: [buildDriveSlot()] });
  fixture.transport.replyOnce(TAKE_ROUTE, UNAUTHORIZED);
  fixture.services.mutate('takeDriveSlot', { driveSlotId: 'drive-slot-1' });
  await fixture.services.syncOnce();
  const listWriteAuthorizations = () =>
    fixture.transport.listWrites().map(({ authorization }) => authorization);
  return { ...fixture, listWriteAuthorizations };
}

test('pauses the queue after a 401', async () => {
  const { services, listWriteAuthorizations } = await createExpiredFixture();

  await services.syncOnce();

  expect(listWriteAuthorizations()).toEqual(['Bearer token-1']);
});

test('stays expired after a restart', async () => {
  const { launchServices } = await createExpiredFixture();

  const restartedServices = await launchServices();

  expect(restartedServices.stores.auth.getState().status).toBe('expired');
});

test('resumes the queue when the same user signs in', async () => {
  const { services, listWriteAuthorizations } = await createExpiredFixture();

  await services.signIn('dana@example.com', '123456');
  await services.syncOnce();

  expect(listWriteAuthorizations()).toEqual(['Bearer token-1', 'Bearer token-2']);
});

test('holds one user’s queue while another user is signed in', async () => {
  const { services, transport, listWriteAuthorizations } = await createExpiredFixture();
  transport.replyOnce('POST /auth/verify', OTHER_USER_REPLY);
  await services.signIn('sam@example.com', '123456');
  await services.syncOnce();
  await services.signOut();

  await services.signIn('dana@example.com', '123456');
  await services.syncOnce();

  expect(listWriteAuthorizations()).toEqual(['Bearer token-1', 'Bearer token-3']);
});

test('shows another user none of the earlier user’s rows', async () => {
  const { services, transport } = await createExpiredFixture();
  transport.replyOnce('POST /auth/verify', OTHER_USER_REPLY);

  await services.signIn('sam@example.com', '123456');

  expect(services.getRows().listRows('driveSlots')).toEqual([]);
});

test('ignores a late 401 for an earlier token', async () => {
  const { services, transport } = await createServicesFixture();
  const earlierPoll = deferReply(transport, 'GET /sync');
  const poll = services.pollChanges();
  await earlierPoll.requestReceived;
  await services.signOut();
  await services.signIn('dana@example.com', '123456');

  earlierPoll.respond(UNAUTHORIZED);
  await poll;

  expect(services.stores.auth.getState().status).toBe('signedIn');
});

test('revokes the token on sign-out', async () => {
  const { services, transport } = await createServicesFixture();

  await services.signOut();

  expect(transport.listRequests('POST /auth/sign-out')).toMatchObject([{ authorization: 'Bearer token-1' }]);
});

test('removes the token and the rows from the device on an offline sign-out', async () => {
  const { adapters, services, transport } = await createServicesFixture();
  transport.isReachable = false;

  await services.signOut();

  expect([...adapters.secureStorage.values.keys(), ...adapters.keyValueStorage.values.keys()]).toEqual([]);
});

test('announces a sign-out', async () => {
  const { services } = await createServicesFixture();
  const listener = jest.fn();
  services.onSignedOut(listener);

  await services.signOut();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('removes the queue on sign-out', async () => {
  const { adapters, services, transport } = await createServicesFixture();
  transport.reply(TAKE_ROUTE, 'timeout');
  services.mutate('takeDriveSlot', { driveSlotId: 'drive-slot-1' });

  await services.signOut();

  expect([...adapters.keyValueStorage.values.keys()]).toEqual([]);
});

test('removes the queue when the account is deleted', async () => {
  const { adapters, services, transport } = await createServicesFixture();
  transport.reply(TAKE_ROUTE, 'timeout');
  services.mutate('takeDriveSlot', { driveSlotId: 'drive-slot-1' });

  await services.deleteAccount();

  expect([...adapters.keyValueStorage.values.keys()]).toEqual([]);
});

test('starts signed out when only the token survived a reinstall', async () => {
  const { adapters, launchServices } = await createServicesFixture();
  adapters.keyValueStorage.values.clear();

  const reinstalledServices = await launchServices();

  expect(reinstalledServices.stores.auth.getState().status).toBe('signedOut');
});
