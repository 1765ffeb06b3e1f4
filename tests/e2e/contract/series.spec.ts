import { format } from 'date-fns';

import { deleteEvent, updateEvent } from '../../../src/services/api/events';
import { arrangeEvent, expect, type TestUser } from '../support';
import { describeContract } from './backend';
import { arrangeSeries, buildInstant, listEvents } from './schedule';

async function listStartTimes(user: TestUser) {
  return (await listEvents(user)).map(({ start }) => format(start, 'EEE HH:mm'));
}

async function getSecondEventId(user: TestUser) {
  return (await listEvents(user))[1]!.id;
}

const SECOND_WEDNESDAY = { start: buildInstant('16:00', 8), end: buildInstant('17:00', 8) };

describeContract((test) => {
  test.beforeEach(({ dana, maya }) => arrangeSeries(dana, maya));

  test('a series has an event on each of its dates', async ({ dana }) => {
    expect(await listStartTimes(dana)).toEqual(['Tue 17:00', 'Tue 17:00', 'Tue 17:00']);
  });

  test('a stored series does not have its first event’s id', async ({ dana }) => {
    const [firstEvent] = await listEvents(dana);

    expect(await dana.listRows('series')).toMatchObject([{ id: firstEvent!.seriesId }]);
    expect(firstEvent!.seriesId).not.toBe(firstEvent!.id);
  });

  test('a series starts on the first date of its rule', async ({ dana, maya }) => {
    const recurrenceRule = { weekdays: [5], until: format(buildInstant('16:00', 21), 'yyyy-MM-dd') };

    const { event } = await arrangeEvent(dana, maya, { ...SECOND_WEDNESDAY, recurrenceRule });

    expect(format(event.start, 'EEE HH:mm')).toBe('Fri 16:00');
  });

  test('an edit applies to one event by default', async ({ dana }) => {
    await updateEvent(dana.send, { eventId: await getSecondEventId(dana), input: SECOND_WEDNESDAY });

    expect(await listStartTimes(dana)).toEqual(['Tue 17:00', 'Wed 16:00', 'Tue 17:00']);
  });

  test('an edit of future events moves their weekday and time', async ({ dana }) => {
    const eventId = await getSecondEventId(dana);

    await updateEvent(dana.send, { eventId, applyTo: 'future', input: SECOND_WEDNESDAY });

    expect(await listStartTimes(dana)).toEqual(['Tue 17:00', 'Wed 16:00', 'Wed 16:00']);
  });

  test('a null rule ends the series at that event', async ({ dana }) => {
    const eventId = await getSecondEventId(dana);

    await updateEvent(dana.send, { eventId, applyTo: 'future', input: { recurrenceRule: null } });

    expect(await listStartTimes(dana)).toEqual(['Tue 17:00', 'Tue 17:00']);
  });

  test('deleting future events keeps the earlier ones', async ({ dana }) => {
    await deleteEvent(dana.send, { eventId: await getSecondEventId(dana), applyTo: 'future' });

    expect(await listStartTimes(dana)).toEqual(['Tue 17:00']);
  });
});
