import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCircle, buildEvent, buildKid } from '../support/builders';
import { pickValue } from '../support/pick-value';
import { getButton, renderApp } from '../support/render-app';
import { buildErrorReply } from '../support/test-transport';

const CREATE_ROUTE = 'POST /circles/circle-1/events';

async function startNewEvent(rows = {}) {
  const app = await renderApp({
    rows: { kids: [buildKid()], ...rows },
    route: { name: 'EventEditor', params: {} },
  });
  await app.user.paste(screen.getByLabelText('Title'), 'Swim');
  return app;
}

test('creates an event whose end followed its start', async () => {
  const { user, transport } = await startNewEvent();

  await pickValue(user, 'Starts date', '2027-01-13');
  await pickValue(user, 'Starts time', '17:00');
  await user.press(getButton('Save event'));

  expect(transport.listRequests(CREATE_ROUTE)).toMatchObject([
    {
      body: {
        title: 'Swim',
        kidIds: ['kid-1'],
        start: '2027-01-13T23:00:00.000Z',
        end: '2027-01-14T00:00:00.000Z',
        timeZone: 'America/Chicago',
      },
    },
  ]);
});

test('creates one event on a double tap', async () => {
  const { transport } = await startNewEvent();
  const saveButton = getButton('Save event');

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(transport.listRequests(CREATE_ROUTE)).toHaveLength(1);
});

test('refuses an end before the start beside the field', async () => {
  const { user } = await startNewEvent();

  await pickValue(user, 'Ends time', '08:00');

  expect(await screen.findByRole('alert')).toHaveTextContent('The end must be after the start.');
});

test('turns an end before the start into an overnight event', async () => {
  const { user, transport } = await startNewEvent();

  await pickValue(user, 'Ends time', '08:00');
  await user.press(getButton('It ends the next day'));
  await user.press(getButton('Save event'));

  expect(transport.listRequests(CREATE_ROUTE)).toMatchObject([{ body: { end: '2027-01-13T14:00:00.000Z' } }]);
});

test('refuses a blank title', async () => {
  const { user } = await startNewEvent();

  await user.paste(screen.getByLabelText('Title'), '   ');
  await user.press(getButton('Save event'));

  expect(screen.getByRole('alert')).toHaveTextContent('Give the event a title.');
});

test('drops the kids of the previous circle when the circle changes', async () => {
  const { user, transport } = await startNewEvent({
    circles: [buildCircle(), buildCircle({ id: 'circle-2', name: 'Otters' })],
  });

  await user.press(screen.getByRole('radio', { name: 'Otters' }));
  await user.press(getButton('Save event'));

  expect(transport.listRequests('POST /circles/circle-2/events')).toMatchObject([{ body: { kidIds: [] } }]);
});

test('sends only the fields that the user changed', async () => {
  const { user, transport, publishRows } = await renderApp({
    rows: { kids: [buildKid()], events: [buildEvent()] },
    route: { name: 'EventEditor', params: { eventId: 'event-1' } },
  });
  await publishRows({ events: [buildEvent({ locationText: 'Field 3' })] });

  await user.paste(screen.getByLabelText('Title'), 'Scrimmage');
  await user.press(getButton('Save event'));

  expect(transport.listBodies('PATCH /events/event-1')).toEqual([{ title: 'Scrimmage' }]);
});

test('stays open when the user declines to discard changes', async () => {
  const { user, adapters } = await startNewEvent();
  adapters.dialogs.confirmAnswer = false;

  await user.press(getButton('Back'));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Swim');
});

test('closes when the user agrees to discard changes', async () => {
  const { user } = await startNewEvent();

  await user.press(getButton('Back'));

  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});

test('reopens a rejected event with its input', async () => {
  const { user, transport } = await startNewEvent();
  transport.reply(CREATE_ROUTE, buildErrorReply(422, 'limit_exceeded', 'This circle has too many events.'));
  await user.press(getButton('Save event'));

  await user.press(await screen.findByRole('button', { name: 'Edit' }));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Swim');
});
