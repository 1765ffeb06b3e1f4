import { screen } from '@testing-library/react-native';

import { buildCircle, buildKid, buildScheduleFeed } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';
import { buildErrorReply } from '../support/test-transport';

const UPLOAD_ROUTE = 'POST /circles/circle-1/feed-uploads';
const UPLOADED_FEED = { host: null, fileName: 'school.ics' };

function renderFeed(feedFields = {}, rows = {}) {
  return renderApp({
    rows: { kids: [buildKid()], scheduleFeeds: [buildScheduleFeed(feedFields)], ...rows },
    route: { name: 'ScheduleFeeds', params: { circleId: 'circle-1' } },
  });
}

function renderNewFeed(isOnline = true) {
  return renderApp({
    rows: { kids: [buildKid()] },
    route: { name: 'NewFeed', params: { circleId: 'circle-1' } },
    isOnline,
  });
}

function buildDocument(name, sizeBytes = 100) {
  return { name, sizeBytes, formDataValue: new Blob(['BEGIN:VCALENDAR']) };
}

async function importLink(user, url) {
  await user.paste(screen.getByLabelText('Calendar link'), url);
  await user.press(getButton('Import schedule'));
}

test('adds a trimmed link for the only kid', async () => {
  const { user, transport } = await renderNewFeed();
  transport.reply('POST /circles/circle-1/feeds', { status: 200, body: { feedId: 'feed-1' } });

  await importLink(user, ' webcal://league.example/tigers.ics ');

  expect(transport.listWrites()).toMatchObject([
    { body: { url: 'webcal://league.example/tigers.ics', kidIds: ['kid-1'] } },
  ]);
});

test('shows a refused link’s error beside the field', async () => {
  const { user, transport } = await renderNewFeed();
  transport.reply(
    'POST /circles/circle-1/feeds',
    buildErrorReply(400, 'invalid_input', 'That isn’t a link.'),
  );

  await importLink(user, 'tigers');

  expect(screen.getByRole('alert')).toHaveTextContent('That isn’t a link.');
});

test('replaces the link of a failing feed', async () => {
  const { user, transport } = await renderFeed({ lastError: 'There’s no calendar at this link.' });

  await user.press(getButton(/^Replace link/));
  await user.paste(screen.getByLabelText('Calendar link'), ' webcal://league.example/new.ics ');
  await user.press(getButton('Save link'));

  expect(transport.listWrites()).toMatchObject([{ body: { url: 'webcal://league.example/new.ics' } }]);
});

test('says that adding a link needs a connection', async () => {
  const { user } = await renderNewFeed(false);

  await importLink(user, 'league.example/tigers.ics');

  expect(screen.getByRole('alert')).toHaveTextContent('This needs a connection. Check yours and try again.');
});

test('refuses a file over 10 MB before uploading it', async () => {
  const { user, adapters, transport } = await renderFeed(UPLOADED_FEED);
  adapters.documentPicker.document = buildDocument('game.mov', 10 * 1024 * 1024 + 1);

  await user.press(getButton(/^Upload again/));

  expect(screen.getByText(/That file is over 10 MB/)).toBeOnTheScreen();
  expect(transport.listRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('uploads a file again under its feed’s id', async () => {
  const { user, adapters, transport } = await renderFeed(UPLOADED_FEED);
  adapters.documentPicker.document = buildDocument('school.ics');

  await user.press(getButton(/^Upload again/));

  expect(transport.listRequests(UPLOAD_ROUTE).map(({ body }) => (body as FormData).getAll('id'))).toEqual([
    ['feed-1'],
  ]);
});

test('a file for another kid is added as new, although its name matches a feed', async () => {
  const kids = [buildKid(), buildKid({ id: 'kid-2', profileId: 'profile-2', name: 'Leo' })];
  const { user, adapters } = await renderFeed(UPLOADED_FEED, { kids });
  adapters.documentPicker.document = buildDocument('school.ics');
  await user.press(getButton('Add a schedule'));
  await user.press(screen.getByRole('radio', { name: 'Upload a file' }));

  await user.press(screen.getByRole('checkbox', { name: 'Leo' }));
  await user.press(getButton('Choose a file'));

  expect(screen.getByRole('radio', { name: 'Add as new' })).toBeChecked();
});

test('Add a schedule does not replace a feed of the same file name unless the user confirms', async () => {
  const { user, adapters, transport } = await renderFeed(UPLOADED_FEED);
  adapters.documentPicker.document = buildDocument('school.ics');
  adapters.dialogs.confirmAnswer = false;
  await user.press(getButton('Add a schedule'));
  await user.press(screen.getByRole('radio', { name: 'Upload a file' }));
  await user.press(getButton('Choose a file'));

  await user.press(getButton('Import schedule'));

  expect(adapters.dialogs.confirmations).toMatchObject([{ confirmLabel: 'Update' }]);
  expect(transport.listRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('does not upload a file with another name unless the user confirms', async () => {
  const { user, adapters, transport } = await renderFeed(UPLOADED_FEED);
  adapters.documentPicker.document = buildDocument('swim.ics');
  adapters.dialogs.confirmAnswer = false;

  await user.press(getButton(/^Upload again/));

  expect(transport.listRequests(UPLOAD_ROUTE)).toEqual([]);
});

test.each([
  [{ isSyncing: true, lastSyncAt: null }, 'Reading the schedule…'],
  [{ lastSyncAt: '2027-01-12T13:00:00Z' }, 'Last synced 2 hours ago'],
  [{ lastError: 'This link opens a sign-in page.' }, 'This link opens a sign-in page.'],
  [{ skippedCount: 2 }, 'Skipped 2 events that we couldn’t read'],
])('a feed with %j shows "%s"', async (feedFields, expected) => {
  await renderFeed(feedFields);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Refresh requests a fetch', async () => {
  const { user, transport } = await renderFeed();

  await user.press(getButton('Refresh Tigers schedule'));

  expect(transport.listWrites()).toMatchObject([{ route: 'POST /feeds/feed-1/refresh' }]);
});

test('sends only the edited field of a feed', async () => {
  const { user, transport } = await renderFeed();

  await user.press(getButton('Edit Tigers schedule'));
  await user.press(screen.getByRole('radio', { name: 'Green' }));
  await user.press(getButton('Save feed'));

  expect(transport.listWrites().map(({ body }) => body)).toEqual([{ color: '#2B8140' }]);
});

test.each([
  ['Delete, but keep its events', true],
  ['Delete with its events', false],
])('"%s" sends keepEvents=%s', async (name, keepEvents) => {
  const { user, transport } = await renderFeed();

  await user.press(getButton('Delete Tigers schedule'));
  await user.press(await screen.findByRole('button', { name }));

  expect(transport.listRequests('DELETE /feeds/feed-1')).toMatchObject([{ query: { keepEvents } }]);
});

test('offers no Edit or Delete on another family’s feed', async () => {
  await renderFeed(
    { createdByUserId: 'user-2' },
    { circles: [buildCircle({ ownerId: 'user-2' })], kids: [buildKid({ guardianUserIds: ['user-2'] })] },
  );

  const buttons = screen.getAllByRole('button', { name: /Tigers schedule/ });

  expect(buttons).toHaveLength(1);
  expect(buttons[0]).toHaveAccessibleName('Refresh Tigers schedule');
});

test('the Hub leads to the error of a feed that has failed for a day', async () => {
  const feed = buildScheduleFeed({
    lastError: 'This link has expired.',
    failingSince: '2027-01-11T12:00:00Z',
  });
  const { user } = await renderApp({ rows: { scheduleFeeds: [feed] } });

  await user.press(getButton('See what’s wrong with Tigers schedule'));

  expect(screen.getByText('This link has expired.')).toBeOnTheScreen();
});
