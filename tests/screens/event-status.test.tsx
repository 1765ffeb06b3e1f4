import { screen } from '@testing-library/react-native';

import { buildEvent, buildKid, buildScheduleFeed } from '../support/builders';
import { pickValue } from '../support/pick-value';
import { getButton, renderApp } from '../support/render-app';

const TBD_GAME = {
  feedId: 'feed-1',
  isTimeTbd: true,
  start: '2027-01-16T06:00:00Z',
  end: '2027-01-17T06:00:00Z',
};

async function renderEventRoute(name, overrides = {}) {
  const app = await renderApp({
    rows: { kids: [buildKid()], scheduleFeeds: [buildScheduleFeed()], events: [buildEvent(overrides)] },
    route: { name, params: { eventId: 'event-1' } },
  });
  const listUpdates = () => app.transport.listBodies('PATCH /events/event-1');
  return { ...app, listUpdates };
}

test.each([
  ['Cancel event', true],
  ['Restore event', false],
])('%s sends cancelled=%s', async (buttonName, cancelled) => {
  const { user, listUpdates } = await renderEventRoute('EventDetail', { cancelled: !cancelled });

  await user.press(getButton(buttonName));

  expect(listUpdates()).toEqual([{ cancelled }]);
});

test.each([true, false])(
  'offers neither cancel nor restore on a feed event with cancelled=%s',
  async (cancelled) => {
    await renderEventRoute('EventDetail', { feedId: 'feed-1', cancelled });

    expect(screen.queryByRole('button', { name: /(Cancel|Restore) event/ })).not.toBeOnTheScreen();
  },
);

test('setting a time sends a start and an end on the day of the event', async () => {
  const { user, listUpdates } = await renderEventRoute('EventDetail', TBD_GAME);

  await user.press(getButton('Set a time'));
  await pickValue(user, 'Starts time', '09:00');
  await user.press(getButton('Save event'));

  expect(listUpdates()).toEqual([{ start: '2027-01-16T15:00:00.000Z', end: '2027-01-16T16:00:00.000Z' }]);
});

test('a time that was set offline stays editable', async () => {
  const { user, setOnline } = await renderEventRoute('EventDetail', TBD_GAME);
  await setOnline(false);
  await user.press(getButton('Set a time'));
  await user.press(getButton('Save event'));

  await user.press(getButton('Edit event'));

  expect(getButton('Starts time, 4:00 PM')).toBeOnTheScreen();
});

test('editing another field of an untimed event sets no time', async () => {
  const { user, listUpdates } = await renderEventRoute('EventEditor', TBD_GAME);

  await user.press(screen.getByRole('radio', { name: 'Outdoor' }));
  await user.press(getButton('Save event'));

  expect(listUpdates()).toEqual([{ setting: 'outdoor' }]);
});

test('replaces the fields that the feed owns with an explanation', async () => {
  await renderEventRoute('EventEditor', { feedId: 'feed-1', locationText: 'Gym' });

  expect(
    screen.getByText('The feed sets the title, start, end and place. You can change the rest here.'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Title|Where|Starts|Ends|Repeat)/)).not.toBeOnTheScreen();
});

test('corrects the guessed end of a feed event', async () => {
  const { user, listUpdates } = await renderEventRoute('EventEditor', {
    feedId: 'feed-1',
    isEndEstimated: true,
  });

  await pickValue(user, 'Ends time', '19:00');
  await user.press(getButton('Save event'));

  expect(listUpdates()).toEqual([{ end: '2027-01-13T01:00:00.000Z' }]);
});
