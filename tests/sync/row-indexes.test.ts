import * as fc from 'fast-check';
import type { Event } from '../../src/services/api/types';
import { ConfirmedRows } from '../../src/sync/rows/confirmed-rows';
import { diffPages } from '../../src/sync/rows/diff-pages';
import { RowOverlay } from '../../src/sync/rows/row-overlay';
import { buildRowView } from '../support/build-row-view';
import { buildEvent, buildSyncPage, buildSyncScope } from '../support/builders';

const toDate = (hours: number) => new Date(Date.UTC(2027, 0, 1, hours));
const listSortedIds = (events: Event[]) => events.map((event) => event.id).sort();

// A table with fewer rows than the range has days is scanned, so these rows make the index answer.
const pastEvents = Array.from({ length: 50 }, (_, index) =>
  buildEvent({ id: `past-${index}`, start: '2020-01-01T10:00:00Z', end: '2020-01-01T11:00:00Z' }),
);

const hoursArbitrary = fc.integer({ min: -1_000, max: 1_000 });
const idArbitrary = fc.nat(19).map((index) => `event-${index}`);
const eventArbitrary = fc
  .record({
    id: idArbitrary,
    seriesId: fc.constantFrom(null, 'series-1', 'series-2'),
    endHours: hoursArbitrary,
    durationHours: fc.constantFrom(1, 23, 24, 25, 200, 768, 769, 30_000),
  })
  .map(({ endHours, durationHours, ...fields }) =>
    buildEvent({
      ...fields,
      start: toDate(endHours - durationHours).toISOString(),
      end: toDate(endHours).toISOString(),
    }),
  );
const writesArbitrary = fc.record({
  events: fc.array(eventArbitrary),
  deletedIds: fc.array(idArbitrary, { maxLength: 3 }),
});
const stepArbitrary = fc.record({
  confirmed: writesArbitrary,
  optimistic: writesArbitrary,
  fromHours: hoursArbitrary,
  rangeHours: fc.integer({ min: 1, max: 1_000 }),
});

interface Writes {
  events: Event[];
  deletedIds: string[];
}

function applyToArray(previousEvents: Event[], { events, deletedIds }: Writes) {
  const eventsById = new Map([...previousEvents, ...events].map((event) => [event.id, event]));
  return [...eventsById.values()].filter((event) => !deletedIds.includes(event.id));
}

function applyToConfirmedRows(confirmedRows: ConfirmedRows, { events, deletedIds }: Writes) {
  const deletions = deletedIds.map((id) => ({ entityType: 'events' as const, id }));
  const page = buildSyncPage({ scopes: [buildSyncScope({ changes: { events }, deletions })] });
  confirmedRows.applyChanges(diffPages(confirmedRows, [page]));
}

function buildOverlay(confirmedRows: ConfirmedRows, { events, deletedIds }: Writes) {
  const overlay = new RowOverlay(confirmedRows);
  for (const event of events) {
    overlay.insertRow('events', event);
    overlay.updateRow('events', event.id, event);
  }
  for (const id of deletedIds) overlay.deleteRow('events', id);
  return overlay;
}

test('answers index queries as a scan does, after any confirmed and optimistic writes', () => {
  const property = fc.property(fc.array(stepArbitrary, { minLength: 1 }), (steps) => {
    const confirmedRows = new ConfirmedRows();
    applyToConfirmedRows(confirmedRows, { events: pastEvents, deletedIds: [] });
    let confirmedEvents = pastEvents;

    for (const { confirmed, optimistic, fromHours, rangeHours } of steps) {
      applyToConfirmedRows(confirmedRows, confirmed);
      confirmedEvents = applyToArray(confirmedEvents, confirmed);
      const rows = buildOverlay(confirmedRows, optimistic);
      const events = applyToArray(confirmedEvents, optimistic);
      const [from, to] = [toDate(fromHours), toDate(fromHours + rangeHours)];

      expect(listSortedIds(rows.listEventsInRange(from, to))).toEqual(
        listSortedIds(events.filter((event) => new Date(event.start) < to && new Date(event.end) > from)),
      );
      expect(listSortedIds(rows.listRowsBy('events', 'seriesId', 'series-1'))).toEqual(
        listSortedIds(events.filter((event) => event.seriesId === 'series-1')),
      );
    }
  });

  fc.assert(property, { seed: 20270112, numRuns: 300 });
});

test('orders events by instant when only one has fractional seconds', () => {
  const rows = buildRowView({
    events: [
      buildEvent({ id: 'later', start: '2027-01-12T23:00:00.5Z' }),
      buildEvent({ id: 'sooner', start: '2027-01-12T23:00:00Z' }),
    ],
  });

  const events = rows.listEventsInRange(new Date('2027-01-12T06:00:00Z'), new Date('2027-01-13T06:00:00Z'));

  expect(events.map((event) => event.id)).toEqual(['sooner', 'later']);
});

test('answers a range that ends at the last possible date', () => {
  const rows = buildRowView({ events: [buildEvent()] });

  expect(rows.listEventsInRange(new Date(0), new Date(8.64e15))).toHaveLength(1);
});
