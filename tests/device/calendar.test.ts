import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { calendar } from '../../src/services/device/expo/calendar';

jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1 },
  getCalendars: () => [{ timeZone: 'America/Chicago' }],
  getLocales: () => [{}],
}));
jest.mock('expo-calendar', () => ({
  AlarmMethod: { ALERT: 'alert' },
  EntityTypes: { EVENT: 'event' },
  ExpoCalendarEvent: { get: jest.fn() },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
}));

const library = jest.mocked(Calendar);
const practice = {
  title: 'Soccer practice',
  start: new Date('2027-03-09T17:00:00-06:00'),
  end: new Date('2027-03-09T18:30:00-06:00'),
  isAllDay: false,
  locationText: 'Lincoln Park',
  notes: '',
  alarmTimes: [new Date('2027-03-09T15:25:00-06:00')],
};
const recordDetails = jest.fn();

function buildCalendar(name, overrides = {}) {
  const createEvent = async (details) => {
    recordDetails(details);
    return { id: `event-in-${name}` };
  };
  return { allowsModifications: true, isVisible: true, createEvent, ...overrides };
}

function removeStoredEvent() {
  library.ExpoCalendarEvent.get.mockRejectedValue(
    Platform.select({
      ios: Object.assign(new Error('Event with id 7 could not be found'), { code: 'ERR_EVENT_NOT_FOUND' }),
      android: new TypeError('Object.setPrototypeOf called on null or undefined'),
    }),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getDefaultCalendarSync.mockReturnValue(buildCalendar('default'));
  library.getCalendars.mockResolvedValue([
    buildCalendar('read-only', { isPrimary: true, allowsModifications: false }),
    buildCalendar('hidden', { isPrimary: true, isVisible: false }),
    buildCalendar('secondary'),
    buildCalendar('primary', { isPrimary: true }),
  ]);
});

test('writes to the default calendar on iOS and the visible, writable primary one on Android', async () => {
  expect(await calendar.createEntry(practice)).toBe(
    Platform.select({ ios: 'event-in-default', android: 'event-in-primary' }),
  );
});

test('gives an alarm as negative minutes from the start', async () => {
  await calendar.createEntry(practice);

  expect(recordDetails.mock.lastCall[0].alarms).toEqual([{ relativeOffset: -95, method: 'alert' }]);
});

test('keeps an all-day entry on its one day', async () => {
  await calendar.createEntry({
    ...practice,
    isAllDay: true,
    start: new Date(2027, 2, 9),
    end: new Date(2027, 2, 10),
  });

  expect(recordDetails.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: {
        startDate: new Date('2027-03-09T00:00:00-06:00'),
        endDate: new Date('2027-03-09T23:59:59-06:00'),
      },
      android: {
        startDate: new Date('2027-03-09T00:00:00Z'),
        endDate: new Date('2027-03-10T00:00:00Z'),
        timeZone: 'UTC',
      },
    }),
  );
});

test('updates an existing entry', async () => {
  library.ExpoCalendarEvent.get.mockResolvedValue({ update: recordDetails });

  expect(await calendar.updateEntry('7', practice)).toBe(true);
  expect(recordDetails.mock.lastCall[0]).toMatchObject({
    title: 'Soccer practice',
    location: 'Lincoln Park',
  });
});

test('reports an update of an entry that the user deleted', async () => {
  removeStoredEvent();

  expect(await calendar.updateEntry('7', practice)).toBe(false);
});

test('ignores the removal of an entry that the user deleted', async () => {
  removeStoredEvent();

  await expect(calendar.removeEntry('7')).resolves.toBeUndefined();
});

test('does not report a permission failure as a deleted entry', async () => {
  library.ExpoCalendarEvent.get.mockRejectedValue(new Error('Missing permission'));

  await expect(calendar.updateEntry('7', practice)).rejects.toThrow('Missing permission');
});
