import { getLocales } from 'expo-localization';

import { locale } from '../../src/services/device/expo/locale';

jest.mock('expo-localization', () => {
  const { Weekday } = jest.requireActual('expo-localization');
  return {
    Weekday,
    getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: Weekday.MONDAY }],
    getLocales: jest.fn(() => [{ temperatureUnit: 'celsius', regionCode: 'DE' }]),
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

test('synchronous calls share one read of the device', () => {
  jest.mocked(getLocales).mockClear();

  locale.getSettings();
  locale.getSettings();

  expect(getLocales).toHaveBeenCalledTimes(1);
});

test('a later call returns a changed setting', async () => {
  locale.getSettings();
  jest.mocked(getLocales).mockReturnValueOnce([{ regionCode: 'AT' }]);

  await Promise.resolve();

  expect(locale.getSettings().regionCode).toBe('AT');
});
