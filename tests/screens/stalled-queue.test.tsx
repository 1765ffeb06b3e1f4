import { act, screen } from '@testing-library/react-native';

import { buildCarpoolRows } from '../support/carpool-rows';
import { getButton, renderApp } from '../support/render-app';

const TAKE_ROUTE = 'POST /drive-slots/drive-slot-1/take';
const STALLED_MESSAGE = 'We couldn’t send 1 change yet.';

/** Polls succeed, and the server has answered the write with status 500 once. */
async function renderAfterFailedWrite() {
  const app = await renderApp({ rows: buildCarpoolRows() });
  app.transport.reply(TAKE_ROUTE, { status: 500 });
  await act(async () => app.services.mutate('takeDriveSlot', { driveSlotId: 'drive-slot-1' }));
  return app;
}

async function waitForFirstRetry() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('one failed attempt shows no banner', async () => {
  await renderAfterFailedWrite();

  expect(screen.queryByText(STALLED_MESSAGE)).not.toBeOnTheScreen();
});

test('a second failed attempt shows a banner', async () => {
  await renderAfterFailedWrite();

  await waitForFirstRetry();

  expect(screen.getByText(STALLED_MESSAGE)).toBeOnTheScreen();
});

test('a successful Retry removes the banner', async () => {
  const { user, transport } = await renderAfterFailedWrite();
  await waitForFirstRetry();
  transport.reply(TAKE_ROUTE, { status: 204 });

  await user.press(getButton('Retry'));

  expect(screen.queryByText(STALLED_MESSAGE)).not.toBeOnTheScreen();
});

test('the first poll that reaches the server again also sends the queue', async () => {
  const { services, transport } = await renderApp({ rows: buildCarpoolRows() });
  transport.isReachable = false;
  await act(async () => services.mutate('takeDriveSlot', { driveSlotId: 'drive-slot-1' }));
  await act(() => services.pollChanges());
  transport.isReachable = true;

  await act(() => services.pollChanges());

  expect(transport.listRequests(TAKE_ROUTE)).toHaveLength(1);
});
