import { locale } from '../../src/services/device/expo/locale';

jest.mock('expo-localization', () => {
  const { Weekday } = jest.requireActual('expo-localization');
  return {
    Weekday,
    getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: Weekday.MONDAY }],
    getLocales: () => [{ temperatureUnit: 'celsius', regionCode: 'DE' }],
  };
});

test("reads the device's settings, with Monday as weekday 1", () => {
  expect(locale.getSettings()).toEqual({
    timeZone: 'Europe/Berlin',
    uses24HourClock: true,
    weekStartsOn: 1,
    temperatureUnit: 'celsius',
    regionCode: 'DE',
  });
});
