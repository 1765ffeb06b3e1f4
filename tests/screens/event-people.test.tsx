import { screen } from '@testing-library/react-native';

import { buildCircle, buildEvent, buildKid } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';

const NEW_EVENT = { name: 'EventEditor', params: {} } as const;
const circles = [buildCircle(), buildCircle({ id: 'circle-2', name: 'Aquatics' })];

test('a new event starts in the circle that has the user’s kids', async () => {
  await renderApp({ rows: { circles, kids: [buildKid()] }, route: NEW_EVENT });

  expect(screen.getByRole('radio', { name: 'Northside' })).toBeChecked();
});

test('Event Detail names the circle for a member of several', async () => {
  const route = { name: 'EventDetail', params: { eventId: 'event-1' } } as const;

  await renderApp({ rows: { circles, events: [buildEvent()] }, route });

  expect(screen.getByText('Shared with Northside')).toBeOnTheScreen();
});

test('leaves out a kid who was removed while the editor was open', async () => {
  const { user, transport, publishRows } = await renderApp({
    rows: { kids: [buildKid()] },
    route: NEW_EVENT,
  });
  await user.paste(screen.getByLabelText('Title'), 'Piano');

  await publishRows({}, [{ entityType: 'kids', id: 'kid-1' }]);
  await user.press(getButton('Save event'));

  expect(transport.listRequests('POST /circles/circle-1/events')).toMatchObject([{ body: { kidIds: [] } }]);
});

test('selects a kid who is added from the editor', async () => {
  const { user } = await renderApp({ route: NEW_EVENT, isOnline: false });

  await user.press(getButton('Add a kid'));
  await user.paste(screen.getByLabelText('Name'), 'Omar');
  await user.press(getButton('Save kid'));

  expect(screen.getByRole('checkbox', { name: 'Omar' })).toBeChecked();
});

test('an edit of the kids names those whom the editor opened with', async () => {
  const { user, transport, publishRows } = await renderApp({
    rows: { kids: [buildKid(), buildKid({ id: 'kid-2', name: 'Zoe' })], events: [buildEvent()] },
    route: { name: 'EventEditor', params: { eventId: 'event-1' } },
  });
  await user.press(screen.getByRole('checkbox', { name: 'Zoe' }));

  await publishRows({
    kids: [buildKid({ id: 'kid-3', name: 'Leo' })],
    events: [buildEvent({ kidIds: ['kid-1', 'kid-3'] })],
  });
  await user.press(screen.getByRole('button', { name: /^Save/ }));

  expect(transport.listBodies('PATCH /events/event-1')).toEqual([
    { kidIds: ['kid-1', 'kid-2'], expectedKidIds: ['kid-1'] },
  ]);
});
