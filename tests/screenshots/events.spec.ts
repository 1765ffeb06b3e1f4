import { closeSheet, pressButton, test } from './support';

test('series @extreme', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.practice.id}` });
  await captureState(page, 'detail', '60%');

  await pressButton(page, 'Edit event');
  await captureState(page, 'editor', 'Save event');
});

test('sheets', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.practice.id}` });
  await pressButton(page, 'Delete event');
  await captureState(page, 'delete-sheet', 'Delete which events?');
  await closeSheet(page);

  await pressButton(page, 'Add to calendar');
  await pressButton(page, 'In your calendar');
  await captureState(page, 'export-sheet', 'Calendar entry');
  await closeSheet(page);

  await pressButton(page, 'Edit event');
  await pressButton(page, 'Repeat:');
  await captureState(page, 'repeat-sheet', 'Every second week');
  await closeSheet(page);

  await page.getByLabel('Title').fill('Soccer training');
  await pressButton(page, 'Save event');
  await captureState(page, 'save-sheet', 'Change which events?');
});

test('new event', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser);
  await pressButton(page, 'Add an event');
  await captureState(page, 'editor-empty', 'New event');

  await pressButton(page, 'Save event');
  await page.getByRole('alert').first().waitFor();
  await captureState(page, 'editor-invalid', 'New event');
});

test('feed event without a time', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.untimedGame.id}` });
  await captureState(page, 'detail-untimed', 'The time isn’t set yet');

  await pressButton(page, 'Set a time');
  await captureState(page, 'editor-feed-event', 'Save event');
});

test('cancelled', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.cancelledHike.id}` });
  await captureState(page, 'detail-cancelled', 'This event is cancelled');
});

test('missing', async ({ newUser, openApp, captureState }) => {
  await captureState(await openApp(newUser, { path: '/events/unknown' }), 'detail-missing', 'isn’t here');
});
