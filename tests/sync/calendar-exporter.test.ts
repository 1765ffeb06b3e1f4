import { runBackgroundSync } from '../../src/background-sync';
import { buildDriveSlot, buildEvent, buildUser } from '../support/builders';
import { createServicesFixture } from '../support/services-fixture';
import { flushPromises } from '../support/started-services';

const TARGET = { type: 'event', id: 'event-1' } as const;
const movedEvent = buildEvent({ start: '2027-01-12T23:30:00Z' });

async function createExportFixture() {
  const fixture = await createServicesFixture({ events: [buildEvent()], driveSlots: [buildDriveSlot()] });
  const { services, transport, adapters } = fixture;
  await adapters.calendar.requestPermission();
  await services.calendarExporter.exportEntry(TARGET);

  async function syncRows(changes, deletions = []) {
    transport.publish(changes, deletions);
    await services.syncOnce();
  }

  const listEntries = () => [...adapters.calendar.entries.values()];
  return {
    ...fixture,
    calendar: adapters.calendar,
    exporter: services.calendarExporter,
    syncRows,
    listEntries,
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T15:00:00Z') }));

test('a second export keeps one entry', async () => {
  const { exporter, listEntries } = await createExportFixture();

  await exporter.exportEntry(TARGET);

  expect(listEntries()).toHaveLength(1);
});

test('a background sync after a restart moves the entry', async () => {
  const { adapters, transport, listEntries } = await createExportFixture();
  transport.publish({ events: [movedEvent] });

  await runBackgroundSync({ adapters, httpClient: transport.createHttpClient() });

  expect(listEntries()).toMatchObject([{ start: new Date('2027-01-12T23:30:00Z') }]);
});

test('a drive that becomes mine adds an alarm', async () => {
  const { syncRows, listEntries } = await createExportFixture();

  await syncRows({ driveSlots: [buildDriveSlot({ state: 'assigned', driverUserId: 'user-1' })] });

  expect(listEntries()).toMatchObject([{ alarmTimes: [new Date('2027-01-12T22:10:00Z')] }]);
});

test.each([
  ['deleted', {}, [{ entityType: 'events', id: 'event-1' }]],
  ['cancelled', { events: [buildEvent({ cancelled: true })] }, []],
])('a %s event loses its entry', async (_name, changes, deletions) => {
  const { syncRows, listEntries } = await createExportFixture();

  await syncRows(changes, deletions);

  expect(listEntries()).toEqual([]);
});

test('a restored event gets its entry back', async () => {
  const { syncRows, listEntries } = await createExportFixture();
  await syncRows({ events: [buildEvent({ cancelled: true })] });

  await syncRows({ events: [buildEvent()] });

  expect(listEntries()).toHaveLength(1);
});

test('a sync with no change does not write to the calendar', async () => {
  const { calendar, syncRows } = await createExportFixture();
  const updateEntry = jest.spyOn(calendar, 'updateEntry');

  await syncRows({});

  expect(updateEntry).not.toHaveBeenCalled();
});

test('an entry stays while the rows have not loaded', async () => {
  const { adapters, transport, launchServices, listEntries } = await createExportFixture();
  await adapters.keyValueStorage.multiRemove(['cache/manifest']);
  transport.isReachable = false;

  await (await launchServices()).syncOnce();

  expect(listEntries()).toHaveLength(1);
});

test('the sign-in of another account removes the entry', async () => {
  const { services, transport, listEntries } = await createExportFixture();
  transport.reply('POST /auth/verify', {
    status: 200,
    body: { token: 'token-sam', user: buildUser({ id: 'user-2' }) },
  });
  await services.signIn('sam@example.com', '123456');

  await services.syncOnce();

  expect(listEntries()).toEqual([]);
});

test('a sync does not recreate an entry that the user deleted', async () => {
  const { calendar, exporter, syncRows, listEntries } = await createExportFixture();
  calendar.entries.clear();

  await syncRows({ events: [movedEvent] });

  expect(listEntries()).toEqual([]);
  expect(await exporter.hasEntry(TARGET)).toBe(false);
});

test('an export recreates an entry that the user deleted', async () => {
  const { calendar, exporter, listEntries } = await createExportFixture();
  calendar.entries.clear();

  await exporter.exportEntry(TARGET);

  expect(listEntries()).toHaveLength(1);
});

test('a move that was missed without permission applies once it is granted', async () => {
  const { calendar, syncRows, listEntries } = await createExportFixture();
  calendar.permission = 'denied';
  await syncRows({ events: [movedEvent] });

  calendar.permission = 'granted';
  await syncRows({});

  expect(listEntries()).toMatchObject([{ start: new Date('2027-01-12T23:30:00Z') }]);
});

test('an entry that ended over 30 days ago stays without its link', async () => {
  const { exporter, syncRows, listEntries } = await createExportFixture();
  jest.setSystemTime(new Date('2027-02-14T15:00:00Z'));

  await syncRows({});

  expect(await exporter.hasEntry(TARGET)).toBe(false);
  expect(listEntries()).toHaveLength(1);
});

test('a sign-out removes the entry and its link', async () => {
  const { adapters, services, listEntries } = await createExportFixture();

  await services.signOut();
  await flushPromises();

  expect([...listEntries(), ...adapters.keyValueStorage.values.keys()]).toEqual([]);
});
