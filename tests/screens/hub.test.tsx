import { act, screen } from '@testing-library/react-native';

import { buildDriveSlot, buildEvent, buildKid } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';
import { buildErrorReply } from '../support/test-transport';

const rows = { kids: [buildKid()], events: [buildEvent()], driveSlots: [buildDriveSlot()] };
const TAKE_ROUTE = 'POST /drive-slots/drive-slot-1/take';

test('copies the invite code from the empty state', async () => {
  const { user, adapters } = await renderApp();

  await user.press(getButton('Copy invite code'));

  expect(adapters.clipboard.text).toBe('K7MQ4XWP');
});

test('shares an invitation with the code and the link', async () => {
  const { user, adapters } = await renderApp();

  await user.press(getButton('Share invitation'));

  expect(adapters.shareSheet.sharedTexts).toEqual([
    'Join Northside on Thirdrow to share the kids’ rides. Invite code: K7MQ4XWP\nhttps://thirdrow.example/join/K7MQ4XWP',
  ]);
});

test('shows a drive taken offline as pending', async () => {
  const { user } = await renderApp({ rows, isOnline: false });

  await user.press(getButton('Take it'));

  expect(screen.getByText('You’re offline. 1 change will sync.')).toBeOnTheScreen();
  expect(getButton(/Leave by 4:25 PM \(a guess\)/)).toHaveTextContent(/Pending/);
});

test('sends a drive taken offline on reconnect', async () => {
  const { user, transport, setOnline } = await renderApp({ rows, isOnline: false });
  await user.press(getButton('Take it'));

  await setOnline(true);

  expect(transport.listRequests(TAKE_ROUTE)).toHaveLength(1);
});

async function renderRejectedWrite() {
  const { user, transport } = await renderApp({ rows });
  transport.reply(TAKE_ROUTE, buildErrorReply(409, 'already_covered', 'Already covered'));

  await user.press(getButton('Take it'));
  return { user };
}

test('lists a rejected write', async () => {
  await renderRejectedWrite();

  expect(
    await screen.findByText('Not saved: Take the drop-off for Soccer practice on Tue, Jan 12'),
  ).toBeOnTheScreen();
});

test('removes a rejected write on Discard', async () => {
  const { user } = await renderRejectedWrite();

  await user.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(screen.queryByText(/Not saved/)).not.toBeOnTheScreen();
});

test('keeps cached drives on screen when a poll fails', async () => {
  const { transport, publishRows } = await renderApp({ rows });
  transport.reply('GET /sync', buildErrorReply(500, 'internal', 'Our server had a problem.'));

  await publishRows({});

  expect(screen.getByText('We couldn’t check for updates.')).toBeOnTheScreen();
  expect(getButton('Take it')).toBeOnTheScreen();
});

test('adds another family’s open drive at the midnight that makes it tomorrow', async () => {
  const kids = [buildKid({ guardianUserIds: ['user-2'] })];
  await renderApp({ rows: { ...rows, kids }, now: '2027-01-10T23:59:30-06:00' });
  expect(screen.queryByText('Take it')).not.toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByText('1 thing needs you')).toBeOnTheScreen();
});

test('updates the date when the app resumes', async () => {
  const { adapters } = await renderApp();
  jest.setSystemTime(new Date('2027-01-14T08:00:00-06:00'));

  await act(async () => adapters.appLifecycle.setForeground(true));

  expect(screen.getByText('Thursday, January 14')).toBeOnTheScreen();
});

test('sends a rejected write again on Retry', async () => {
  const { user, transport } = await renderApp({ rows });
  transport.replyOnce(TAKE_ROUTE, buildErrorReply(409, 'conflict', 'This event is cancelled.'));
  await user.press(getButton('Take it'));

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(transport.listRequests(TAKE_ROUTE)).toHaveLength(2);
});
