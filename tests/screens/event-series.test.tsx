import { screen } from '@testing-library/react-native';

import { buildEvent, buildKid, buildSeries } from '../support/builders';
import { chooseFromSheet } from '../support/choose-from-sheet';
import { pickValue } from '../support/pick-value';
import { getButton, renderApp } from '../support/render-app';

const CREATE_ROUTE = 'POST /circles/circle-1/events';
const UPDATE_ROUTE = 'PATCH /events/event-1';
const SERIES_ROWS = {
  kids: [buildKid()],
  series: [buildSeries()],
  events: [
    buildEvent({ seriesId: 'series-1' }),
    buildEvent({
      id: 'event-2',
      seriesId: 'series-1',
      start: '2027-01-19T23:00:00Z',
      end: '2027-01-20T00:30:00Z',
    }),
  ],
};

function renderEventRoute(name, rows = SERIES_ROWS) {
  return renderApp({ rows, route: { name, params: { eventId: 'event-1' } } });
}

async function startWeeklySeries(options = {}) {
  const app = await renderApp({ route: { name: 'EventEditor', params: { date: '2027-01-13' } }, ...options });
  await app.user.paste(screen.getByLabelText('Title'), 'Swim');
  await chooseFromSheet(app.user, /^Repeat:/, 'Every week');
  return app;
}

test('counts the events of the chosen weekdays outside a break', async () => {
  const { user } = await startWeeklySeries();

  await user.press(screen.getByRole('checkbox', { name: 'Friday' }));
  await pickValue(user, 'Until date', '2027-01-29');
  await user.press(getButton('Add a break'));

  expect(screen.getByText('Until Jan 29 · 4 events')).toBeOnTheScreen();
});

test('moves the only weekday of a new series with its start', async () => {
  const { user, transport } = await startWeeklySeries();

  await pickValue(user, 'Starts date', '2027-01-14');
  await user.press(getButton('Save event'));

  expect(transport.listRequests(CREATE_ROUTE)).toMatchObject([
    { body: { recurrenceRule: { weekdays: [4] } } },
  ]);
});

test('starts a new series on its first chosen weekday', async () => {
  const { user, transport } = await startWeeklySeries();

  await user.press(screen.getByRole('checkbox', { name: 'Friday' }));
  await user.press(screen.getByRole('checkbox', { name: 'Wednesday' }));
  await user.press(getButton('Save event'));

  expect(transport.listRequests(CREATE_ROUTE)).toMatchObject([
    { body: { start: '2027-01-15T22:00:00.000Z' } },
  ]);
});

test('does not save a series without a weekday', async () => {
  const { user, transport } = await startWeeklySeries();

  await user.press(screen.getByRole('checkbox', { name: 'Wednesday' }));
  await user.press(getButton('Save event'));

  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  expect(transport.listRequests(CREATE_ROUTE)).toEqual([]);
});

test('shows the rule of a series that was saved offline', async () => {
  const { user } = await startWeeklySeries({ isOnline: false });

  await user.press(getButton('Save event'));

  expect(screen.getByText('Every Wed · Until Apr 7')).toBeOnTheScreen();
});

test('makes a single event repeat', async () => {
  const { user, transport } = await renderEventRoute('EventEditor', { events: [buildEvent()] });

  await chooseFromSheet(user, /^Repeat:/, 'Every second week');
  await user.press(getButton('Save event'));

  expect(transport.listRequests(UPDATE_ROUTE)).toMatchObject([
    { body: { recurrenceRule: { weekdays: [2], intervalWeeks: 2 } } },
  ]);
});

describe.each([
  ['This event only', 'this'],
  ['This and all future events', 'future'],
])('choosing "%s"', (optionName, applyTo) => {
  test(`sends only the changed times, with applyTo=${applyTo}`, async () => {
    const { user, transport } = await renderEventRoute('EventEditor');

    await pickValue(user, 'Starts date', '2027-01-13');
    await chooseFromSheet(user, 'Save event', optionName);

    expect(transport.listRequests(UPDATE_ROUTE).map(({ query, body }) => ({ query, body }))).toEqual([
      { query: { applyTo }, body: { start: '2027-01-13T23:00:00.000Z', end: '2027-01-14T00:30:00.000Z' } },
    ]);
  });

  test(`deletes with applyTo=${applyTo}`, async () => {
    const { user, transport } = await renderEventRoute('EventDetail');

    await chooseFromSheet(user, 'Delete event', optionName);

    expect(transport.listRequests('DELETE /events/event-1')).toMatchObject([{ query: { applyTo } }]);
  });
});

async function submitSeriesEnd() {
  const { user } = await renderEventRoute('EventEditor');
  await chooseFromSheet(user, /^Repeat:/, 'Ends with this event');
  await user.press(getButton('Save event'));
}

test('offers a changed rule for all future events only', async () => {
  await submitSeriesEnd();

  expect(await screen.findByText('This and all future events')).toBeOnTheScreen();
  expect(screen.queryByText('This event only')).not.toBeOnTheScreen();
});

test('counts the events that a changed rule deletes', async () => {
  await submitSeriesEnd();

  expect(await screen.findByText('Deletes 1 event and its drives.')).toBeOnTheScreen();
});
