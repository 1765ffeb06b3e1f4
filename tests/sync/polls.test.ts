import type { SyncPage } from '../../src/services/api/types';
import { buildKid, buildSyncPage, buildSyncScope } from '../support/builders';
import { deferReply } from '../support/deferred-reply';
import { createServicesFixture } from '../support/services-fixture';

const maya = buildKid({ id: 'maya' });
const leo = buildKid({ id: 'leo' });

function buildPageReply(page: Partial<SyncPage>) {
  return { status: 200, body: buildSyncPage(page) };
}

async function createKidsFixture() {
  const fixture = await createServicesFixture({ kids: [maya] });
  return {
    ...fixture,
    listKidIds: () =>
      fixture.services
        .getRows()
        .listRows('kids')
        .map((kid) => kid.id),
    scriptPage: (page: Partial<SyncPage>) => fixture.transport.replyOnce('GET /sync', buildPageReply(page)),
  };
}

test('sends the cursor of the previous poll', async () => {
  const { services, transport } = await createKidsFixture();

  await services.pollChanges();

  expect(transport.listRequests('GET /sync').map(({ query }) => query.since)).toEqual([undefined, '1']);
});

test('keeps the same view after an idle poll', async () => {
  const { services } = await createKidsFixture();
  const rows = services.getRows();

  await services.pollChanges();

  expect(services.getRows()).toBe(rows);
});

test('reports an idle poll as completed', async () => {
  const { services } = await createKidsFixture();
  const listener = jest.fn();
  services.onPollCompleted(listener);

  await services.pollChanges();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('deletes a row on its tombstone', async () => {
  const { services, transport, listKidIds } = await createKidsFixture();
  transport.publish({}, [{ entityType: 'kids', id: 'maya' }]);

  await services.pollChanges();

  expect(listKidIds()).toEqual([]);
});

test('ignores a tombstone from another scope than the row’s', async () => {
  const { services, scriptPage, listKidIds } = await createKidsFixture();
  const otherScope = buildSyncScope({ id: 'circle-2', deletions: [{ entityType: 'kids', id: 'maya' }] });
  scriptPage({ scopes: [buildSyncScope(), otherScope] });

  await services.pollChanges();

  expect(listKidIds()).toEqual(['maya']);
});

test('shows no page until the last one has arrived', async () => {
  const { services, transport, scriptPage, listKidIds } = await createKidsFixture();
  scriptPage({ hasMore: true, scopes: [buildSyncScope({ changes: { kids: [leo] } })] });
  const lastPage = deferReply(transport, 'GET /sync');

  const poll = services.pollChanges();
  await lastPage.requestReceived;
  expect(listKidIds()).toEqual(['maya']);

  lastPage.respond(buildPageReply({ scopes: [buildSyncScope()] }));
  await poll;
  expect(listKidIds()).toEqual(['maya', 'leo']);
});

test('starts from the old cursor after a later page failed', async () => {
  const { services, transport, scriptPage } = await createKidsFixture();
  scriptPage({ cursor: 'page-2', hasMore: true, scopes: [buildSyncScope()] });
  transport.replyOnce('GET /sync', 'timeout');
  await services.pollChanges();

  await services.pollChanges();

  expect(
    transport
      .listRequests('GET /sync')
      .slice(1)
      .map(({ query }) => query.since),
  ).toEqual(['1', 'page-2', '1']);
});

test('replaces the rows of a scope with its snapshot', async () => {
  const { services, scriptPage, listKidIds } = await createKidsFixture();
  scriptPage({ scopes: [buildSyncScope({ isSnapshot: true, changes: { kids: [leo] } })] });

  await services.pollChanges();

  expect(listKidIds()).toEqual(['leo']);
});

test('keeps the other scopes when one sends a snapshot', async () => {
  const { services, scriptPage, listKidIds } = await createKidsFixture();
  const snapshot = buildSyncScope({ id: 'circle-2', isSnapshot: true, changes: { kids: [leo] } });
  scriptPage({ scopes: [buildSyncScope(), snapshot] });

  await services.pollChanges();

  expect(listKidIds()).toEqual(['maya', 'leo']);
});

test('drops the earlier pages of a scope when a later page restarts its snapshot', async () => {
  const { services, scriptPage, listKidIds } = await createKidsFixture();
  scriptPage({ hasMore: true, scopes: [buildSyncScope({ changes: { kids: [leo] } })] });
  scriptPage({ scopes: [buildSyncScope({ isSnapshot: true, changes: { kids: [maya] } })] });

  await services.pollChanges();

  expect(listKidIds()).toEqual(['maya']);
});

test('keeps the identity of a row that a snapshot sends unchanged', async () => {
  const { services, scriptPage } = await createKidsFixture();
  const kid = services.getRows().getRow('kids', 'maya');
  scriptPage({ scopes: [buildSyncScope({ isSnapshot: true, changes: { kids: [maya, leo] } })] });

  await services.pollChanges();

  expect(services.getRows().getRow('kids', 'maya')).toBe(kid);
});

test('purges a scope that the server no longer lists', async () => {
  const { services, scriptPage, listKidIds } = await createKidsFixture();
  scriptPage({ scopes: [buildSyncScope({ id: 'circle-2' })] });

  await services.pollChanges();

  expect(listKidIds()).toEqual([]);
});

test('runs one further poll for all that were requested during a poll', async () => {
  const { services, transport } = await createKidsFixture();
  const runningPoll = deferReply(transport, 'GET /sync');
  void services.pollChanges();
  await runningPoll.requestReceived;
  const requestCount = transport.requests.length;

  const laterPolls = Promise.all([services.pollChanges(), services.pollChanges(), services.pollChanges()]);
  runningPoll.respond(buildPageReply({ cursor: '7', scopes: [buildSyncScope()] }));
  await laterPolls;

  expect(transport.requests.slice(requestCount).map(({ query }) => query.since)).toEqual(['7']);
});

test('discards a response that arrives after sign-out', async () => {
  const { services, transport, listKidIds } = await createKidsFixture();
  const runningPoll = deferReply(transport, 'GET /sync');
  const poll = services.pollChanges();
  await runningPoll.requestReceived;
  await services.signOut();

  runningPoll.respond(buildPageReply({ scopes: [buildSyncScope({ changes: { kids: [leo] } })] }));
  await poll;

  expect(listKidIds()).toEqual([]);
});
