import { buildForecastLookup, formatTemperature } from '../../src/domain/packing/forecast';
import { buildEvent } from '../support/builders';

const EVENT = buildEvent({ lat: 41.88, lng: -87.63 });

test('queries an event 7 days ahead', () => {
  expect(buildForecastLookup(EVENT, new Date('2027-01-05T00:00:00-06:00'))).toEqual({
    query: { date: '2027-01-12', lat: 41.88, lng: -87.63 },
  });
});

test('does not query an event 8 days ahead', () => {
  expect(buildForecastLookup(EVENT, new Date('2027-01-04T23:59:00-06:00'))).toEqual({
    reason: 'tooFarAhead',
  });
});

test('does not query a past day', () => {
  expect(buildForecastLookup(EVENT, new Date('2027-01-13T00:00:00-06:00'))).toEqual({ reason: 'past' });
});

test('does not query an event without coordinates', () => {
  expect(buildForecastLookup(buildEvent(), new Date('2027-01-12T09:00:00-06:00'))).toEqual({
    reason: 'noCoordinates',
  });
});

test('queries the date at the venue', () => {
  const tokyoEvent = { ...EVENT, utcOffsetMinutes: 540 };

  expect(buildForecastLookup(tokyoEvent, new Date('2027-01-12T09:00:00-06:00')).query?.date).toBe(
    '2027-01-13',
  );
});

test.each([
  [8, 'fahrenheit', '46°F'],
  [8, 'celsius', '8°C'],
  [-0.4, 'celsius', '0°C'],
] as const)('formats %d°C in %s as %s', (celsius, temperatureUnit, expectedText) => {
  expect(formatTemperature(celsius, { temperatureUnit })).toBe(expectedText);
});
