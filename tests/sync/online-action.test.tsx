import { act, renderHook } from '@testing-library/react-native';
import { useOnlineAction } from '../../src/hooks/data/use-online-action';
import { publishSheet } from '../../src/services/api/signups';
import { buildSignupSheet } from '../support/builders';
import { createServicesFixture } from '../support/services-fixture';
import { buildErrorReply } from '../support/test-transport';

const PUBLISH_ROUTE = 'POST /sheets/sheet-1/publish';

async function renderPublishAction() {
  const fixture = await createServicesFixture({ signupSheets: [buildSignupSheet({ state: 'draft' })] });
  const { result } = renderHook(() => useOnlineAction(publishSheet), { wrapper: fixture.wrapper });
  return {
    ...fixture,
    result,
    runAction: () => act(() => result.current.run({ sheetId: 'sheet-1' })),
    listIdempotencyKeys: () => fixture.transport.listWrites().map(({ idempotencyKey }) => idempotencyKey),
  };
}

test('resolves after the poll that brings the written rows', async () => {
  const { services, transport, runAction } = await renderPublishAction();
  transport.publish({ signupSheets: [buildSignupSheet({ state: 'published' })] });

  await runAction();

  expect(services.getRows().getRow('signupSheets', 'sheet-1')?.state).toBe('published');
});

test('says that it needs a connection', async () => {
  const { result, transport, runAction } = await renderPublishAction();
  transport.isReachable = false;

  await runAction();

  expect(result.current.error?.message).toBe('This needs a connection. Check yours and try again.');
});

test('is not sent before a queued write', async () => {
  const { services, transport, runAction } = await renderPublishAction();
  transport.reply('PATCH /sheets/sheet-1', 'timeout');
  services.mutate('updateSheet', { sheetId: 'sheet-1', input: { title: 'Potluck' } });

  await runAction();

  expect(transport.listRequests(PUBLISH_ROUTE)).toEqual([]);
});

test('repeats a request whose response was lost under the same idempotency key', async () => {
  const { transport, runAction, listIdempotencyKeys } = await renderPublishAction();
  transport.replyOnce(PUBLISH_ROUTE, 'timeout');
  await runAction();

  await runAction();

  expect(listIdempotencyKeys()).toEqual([
    '00000000-0000-4000-8000-000000000001',
    '00000000-0000-4000-8000-000000000001',
  ]);
});

test('repeats a rejected request under a new idempotency key', async () => {
  const { transport, runAction, listIdempotencyKeys } = await renderPublishAction();
  transport.replyOnce(PUBLISH_ROUTE, buildErrorReply(409, 'sheet_empty', 'Add a slot first.'));
  await runAction();

  await runAction();

  expect(listIdempotencyKeys()).toEqual([
    '00000000-0000-4000-8000-000000000001',
    '00000000-0000-4000-8000-000000000002',
  ]);
});
