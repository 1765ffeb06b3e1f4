import { createFakeAdapters } from '../../dev/fakes';
import { buildDriveSlot, buildNotification } from '../support/builders';
import { flushPromises, startServices } from '../support/started-services';

const REASON_TITLE = 'Know when it’s time to leave';
const REMINDER_ROWS = { notifications: [buildNotification()] };
const EVENT_INPUT = {
  id: 'event-1',
  title: 'Swim meet',
  type: 'game' as const,
  kidIds: [],
  start: '2027-01-13T23:00:00Z',
  end: '2027-01-14T00:00:00Z',
  timeZone: 'America/Chicago',
};

function listDialogTitles(adapters) {
  return adapters.dialogs.confirmations.map(({ title }) => title);
}

test('does not ask a user who has no drive', async () => {
  const { adapters } = await startServices({}, createFakeAdapters());

  expect(listDialogTitles(adapters)).toEqual([]);
});

test.each([
  ['takeDriveSlot', { driveSlotId: 'drive-slot-1' }],
  ['createEvent', { circleId: 'circle-1', input: EVENT_INPUT }],
] as const)('requests the permission after %s', async (name, params) => {
  const { adapters, services } = await startServices({}, createFakeAdapters());

  services.mutate(name, params);
  await flushPromises();

  expect(adapters.notifications.permission).toBe('granted');
});

test('asks and then schedules when someone else made the user a driver', async () => {
  const { adapters, publishRows } = await startServices({}, createFakeAdapters());

  await publishRows(REMINDER_ROWS);

  expect(adapters.notifications.scheduled).toHaveLength(1);
});

test('does not ask because of a stand-in’s drive', async () => {
  const driveSlots = [buildDriveSlot({ standInDriverId: 'stand-in-1' })];

  const { adapters } = await startServices({ ...REMINDER_ROWS, driveSlots }, createFakeAdapters());

  expect(listDialogTitles(adapters)).toEqual([]);
});

test('keeps the system prompt unused when the reason is declined', async () => {
  const adapters = createFakeAdapters();
  adapters.dialogs.confirmAnswer = false;

  await startServices(REMINDER_ROWS, adapters);

  expect(adapters.notifications.permission).toBe('undetermined');
});

test('gives the reason once across restarts', async () => {
  const adapters = createFakeAdapters();
  adapters.dialogs.confirmAnswer = false;
  const { restartApp } = await startServices(REMINDER_ROWS, adapters);

  await restartApp();

  expect(listDialogTitles(adapters)).toEqual([REASON_TITLE]);
});

test('does not ask in the background', async () => {
  const adapters = createFakeAdapters();
  adapters.appLifecycle.setForeground(false);

  await startServices(REMINDER_ROWS, adapters);

  expect(listDialogTitles(adapters)).toEqual([]);
});

test('leads to the exact-alarm setting where delivery may be late', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.hasExactDelivery = false;

  await startServices(REMINDER_ROWS, adapters);

  expect(adapters.notifications.exactAlarmSettingsOpenCount).toBe(1);
});
