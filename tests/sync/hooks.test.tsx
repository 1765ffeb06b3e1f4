import { act, render, renderHook } from '@testing-library/react-native';
import { memo } from 'react';
import { useCurrentUser } from '../../src/hooks/data/use-current-user';
import { useIsItemPending } from '../../src/hooks/data/use-pending-mutations';
import { useRejections } from '../../src/hooks/data/use-rejections';
import { useRows } from '../../src/hooks/data/use-rows';
import { useSyncStatus } from '../../src/hooks/data/use-sync-status';
import type { PackingItem } from '../../src/services/api/types';
import { buildDriveSlot, buildEvent } from '../support/builders';
import { createServicesFixture } from '../support/services-fixture';
import { buildErrorReply } from '../support/test-transport';

async function renderRejectedTake() {
  const fixture = await createServicesFixture({ events: [buildEvent()], driveSlots: [buildDriveSlot()] });
  const { services, transport, wrapper } = fixture;
  transport.replyOnce(
    'POST /drive-slots/drive-slot-1/take',
    buildErrorReply(409, 'already_covered', 'Already covered'),
  );
  services.mutate('takeDriveSlot', { driveSlotId: 'drive-slot-1' });
  await services.syncOnce();
  return { ...fixture, ...renderHook(() => useRejections('drive-slot-1'), { wrapper }) };
}

test('marks an item as pending until its write has synced', async () => {
  const { services, wrapper } = await createServicesFixture();
  const { result } = renderHook(() => useIsItemPending('drive-slot-1'), { wrapper });

  act(() => services.mutate('takeDriveSlot', { driveSlotId: 'drive-slot-1' }));
  expect(result.current).toBe(true);

  await act(services.syncOnce);
  expect(result.current).toBe(false);
});

test('shows a rejection on its item', async () => {
  const { result } = await renderRejectedTake();

  expect(result.current[0]).toMatchObject({
    description: 'Take the drop-off for Soccer practice on Tue, Jan 12',
    message: 'Already covered',
  });
});

test('retries a rejected write under a new idempotency key', async () => {
  const { result, services, transport } = await renderRejectedTake();

  act(() => result.current[0]?.retry());
  await act(services.syncOnce);

  expect(transport.listWrites().map(({ idempotencyKey }) => idempotencyKey)).toEqual([
    '00000000-0000-4000-8000-000000000001',
    '00000000-0000-4000-8000-000000000002',
  ]);
});

test.each(['retry', 'discard'] as const)('removes a rejection on %s', async (action) => {
  const { result } = await renderRejectedTake();

  await act(async () => result.current[0]?.[action]());

  expect(result.current).toEqual([]);
});

test('renders nothing again after an idle poll', async () => {
  const { services, wrapper } = await createServicesFixture();
  const onRender = jest.fn();
  renderHook(() => onRender(useRows(), useCurrentUser(), useSyncStatus(), useIsItemPending('kid-1')), {
    wrapper,
  });

  await act(services.pollChanges);

  expect(onRender).toHaveBeenCalledTimes(1);
});

test('renders one memoized row again when an item of a still pending list is checked', async () => {
  const { services, transport, wrapper } = await createServicesFixture();
  const onRenderRow = jest.fn();
  const ItemRow = memo(function ItemRow({ item }: { item: PackingItem }) {
    useIsItemPending(item.id);
    onRenderRow(item.id);
    return null;
  });
  function ItemList() {
    const items = useRows().listRowsBy('packingItems', 'listId', 'list-1');
    return items.map((item) => <ItemRow key={item.id} item={item} />);
  }
  transport.isReachable = false;
  const items = Array.from({ length: 500 }, (_, index) => ({ id: `item-${index}`, text: 'Socks' }));
  services.mutate('createPackingList', { input: { id: 'list-1', title: 'Tournament', items } });
  services.mutate('updatePackingItem', { itemId: 'item-1', input: { checked: true } });
  render(<ItemList />, { wrapper });
  onRenderRow.mockClear();

  await act(async () => services.mutate('updatePackingItem', { itemId: 'item-2', input: { checked: true } }));

  expect(onRenderRow.mock.calls).toEqual([['item-2']]);
});

test('reports an unreachable server as offline', async () => {
  const { transport, wrapper } = await createServicesFixture();
  const { result } = renderHook(useSyncStatus, { wrapper });
  transport.isReachable = false;

  await act(result.current.refresh);

  expect(result.current).toMatchObject({ isOffline: true, error: null });
});

test('reports a server error with its message', async () => {
  const { transport, wrapper } = await createServicesFixture();
  const { result } = renderHook(useSyncStatus, { wrapper });
  transport.reply('GET /sync', buildErrorReply(500, 'internal', 'We hit a problem.'));

  await act(result.current.refresh);

  expect(result.current).toMatchObject({ isOffline: false, error: 'We hit a problem.' });
});
