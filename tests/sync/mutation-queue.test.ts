import type { AppServices } from '../../src/app-services';
import { buildPackingItem, buildSyncPage, buildSyncScope } from '../support/builders';
import { deferReply } from '../support/deferred-reply';
import { createServicesFixture } from '../support/services-fixture';
import { buildErrorReply, type Reply } from '../support/test-transport';

const BALL_ROUTE = 'PATCH /packing-items/ball';
const SOCKS_ROUTE = 'PATCH /packing-items/socks';
const NOT_FOUND = buildErrorReply(404, 'not_found', 'This item is gone.');

function createPackingFixture() {
  return createServicesFixture({
    packingItems: [buildPackingItem({ id: 'ball' }), buildPackingItem({ id: 'socks' })],
  });
}

function checkItem(services: AppServices, itemId: string) {
  services.mutate('updatePackingItem', { itemId, input: { checked: true } });
}

function isChecked(services: AppServices, itemId: string) {
  return services.getRows().getRow('packingItems', itemId)?.checked;
}

function listMutations(services: AppServices) {
  return services.stores.mutationQueue.getState().mutations;
}

test('shows a write before any request', async () => {
  const { services } = await createPackingFixture();

  checkItem(services, 'ball');

  expect(isChecked(services, 'ball')).toBe(true);
});

test('treats an undefined field as absent', async () => {
  const { services } = await createPackingFixture();

  services.mutate('updatePackingItem', { itemId: 'ball', input: { checked: true, text: undefined } });

  expect(services.getRows().getRow('packingItems', 'ball')?.text).toBe('Shin guards');
});

test('sends writes in order, one at a time', async () => {
  const { services, transport } = await createPackingFixture();
  const firstWrite = deferReply(transport, BALL_ROUTE);
  checkItem(services, 'ball');
  checkItem(services, 'socks');

  await firstWrite.requestReceived;
  await services.pollChanges();
  expect(transport.listWrites().map(({ route }) => route)).toEqual([BALL_ROUTE]);

  firstWrite.respond({ status: 204 });
  await services.syncOnce();
  expect(transport.listWrites().map(({ route }) => route)).toEqual([BALL_ROUTE, SOCKS_ROUTE]);
});

test('does not send a write while it is being persisted', async () => {
  const { adapters, services, transport } = await createPackingFixture();
  jest.spyOn(adapters.keyValueStorage, 'multiSet').mockReturnValue(new Promise(() => undefined));

  checkItem(services, 'ball');
  await services.pollChanges();

  expect(transport.listWrites()).toEqual([]);
});

async function restartWithQueuedWrite() {
  const { services, transport, launchServices } = await createPackingFixture();
  transport.isReachable = false;
  checkItem(services, 'ball');
  await services.syncOnce();

  return { transport, restartedServices: await launchServices() };
}

test('shows a queued write after a restart', async () => {
  const { restartedServices } = await restartWithQueuedWrite();

  expect(isChecked(restartedServices, 'ball')).toBe(true);
});

test('sends a queued write after a restart', async () => {
  const { restartedServices, transport } = await restartWithQueuedWrite();
  transport.isReachable = true;

  await restartedServices.syncOnce();

  expect(transport.listWrites()).toMatchObject([{ route: BALL_ROUTE, body: { checked: true } }]);
});

test.each<Reply>([
  'networkError',
  'timeout',
  { status: 408 },
  { status: 429 },
  { status: 500 },
  { status: 502, body: '<html>Bad gateway</html>' },
])('retries with the same idempotency key after %j', async (reply) => {
  const { services, transport } = await createPackingFixture();
  transport.replyOnce(BALL_ROUTE, reply);
  checkItem(services, 'ball');
  await services.syncOnce();

  await services.syncOnce();

  expect(transport.listWrites().map(({ idempotencyKey }) => idempotencyKey)).toEqual([
    '00000000-0000-4000-8000-000000000001',
    '00000000-0000-4000-8000-000000000001',
  ]);
});

test('holds later writes behind one that needs a retry', async () => {
  const { services, transport } = await createPackingFixture();
  transport.reply(BALL_ROUTE, 'timeout');
  checkItem(services, 'ball');
  checkItem(services, 'socks');

  await services.syncOnce();

  expect(transport.listRequests(SOCKS_ROUTE)).toEqual([]);
});

test('keeps an accepted write through a poll that started before its response', async () => {
  const { services, transport } = await createPackingFixture();
  const earlierPoll = deferReply(transport, 'GET /sync');
  const laterPoll = deferReply(transport, 'GET /sync');
  const nextWrite = deferReply(transport, SOCKS_ROUTE);
  void services.pollChanges();
  await earlierPoll.requestReceived;
  checkItem(services, 'ball');
  checkItem(services, 'socks');
  await nextWrite.requestReceived;

  earlierPoll.respond({ status: 200, body: buildSyncPage({ scopes: [buildSyncScope()] }) });
  await laterPoll.requestReceived;

  expect(listMutations(services).map(({ state }) => state)).toEqual(['accepted', 'queued']);
});

test('removes an accepted write when the poll after it completes', async () => {
  const { services } = await createPackingFixture();
  checkItem(services, 'ball');

  await services.syncOnce();

  expect(listMutations(services)).toEqual([]);
});

test('keeps showing an accepted write when the poll after it fails', async () => {
  const { services, transport } = await createPackingFixture();
  transport.reply('GET /sync', 'timeout');
  checkItem(services, 'ball');

  await services.syncOnce();

  expect(isChecked(services, 'ball')).toBe(true);
});

test('stops showing a rejected write', async () => {
  const { services, transport } = await createPackingFixture();
  transport.reply(BALL_ROUTE, NOT_FOUND);
  checkItem(services, 'ball');

  await services.syncOnce();

  expect(isChecked(services, 'ball')).toBe(false);
});

test('announces a rejection with the server’s code and message', async () => {
  const { services, transport } = await createPackingFixture();
  const listener = jest.fn();
  services.onMutationRejected(({ error }) => listener(error));
  transport.reply(BALL_ROUTE, NOT_FOUND);
  checkItem(services, 'ball');

  await services.syncOnce();

  expect(listener.mock.calls).toEqual([[{ code: 'not_found', message: 'This item is gone.' }]]);
});

test('sends the next write after a rejection', async () => {
  const { services, transport } = await createPackingFixture();
  transport.reply(BALL_ROUTE, NOT_FOUND);
  checkItem(services, 'ball');
  checkItem(services, 'socks');

  await services.syncOnce();

  expect(transport.listWrites().map(({ route }) => route)).toEqual([BALL_ROUTE, SOCKS_ROUTE]);
});

test('keeps a rejected write with its input after a restart', async () => {
  const { services, transport, launchServices } = await createPackingFixture();
  transport.reply(BALL_ROUTE, NOT_FOUND);
  checkItem(services, 'ball');
  await services.syncOnce();

  const restartedServices = await launchServices();
  await restartedServices.syncOnce();

  expect(listMutations(restartedServices)).toMatchObject([
    { state: 'rejected', params: { itemId: 'ball', input: { checked: true } } },
  ]);
});
