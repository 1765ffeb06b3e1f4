import { findActivity } from '../../src/domain/packing/packing-activities';
import { listSuggestedItems } from '../../src/domain/packing/packing-rules';
import { buildEvent } from '../support/builders';

const LOCALE = { uses24HourClock: false, temperatureUnit: 'celsius' } as const;
const MILD_FORECAST = { date: '2027-01-12', highC: 20, lowC: 15, precipProb: 0, summary: 'Clear' };
/** The sun sets here at 16:41 on the day of `buildEvent()`. */
const CHICAGO = { lat: 41.88, lng: -87.63, start: '2027-01-12T15:00:00-06:00' };

/** Returns the items that follow the three base items. */
function listExtraItems(conditions) {
  return listSuggestedItems({ sport: '', setting: 'indoor', ...conditions }, LOCALE).slice(3);
}

function findFlashlight(eventFields, setting = 'outdoor') {
  return listExtraItems({ setting, event: buildEvent(eventFields) }).find(
    ({ text }) => text === 'Flashlight',
  );
}

test('starts from the base items', () => {
  expect(listSuggestedItems({ sport: '', setting: 'unknown' }, LOCALE)).toEqual([
    { text: 'Water bottle' },
    { text: 'Uniform' },
    { text: 'Shoes' },
  ]);
});

test('adds the items of the sport', () => {
  expect(listExtraItems({ sport: 'Soccer' })).toEqual([{ text: 'Shin guards' }, { text: 'Soccer ball' }]);
});

test('adds sunscreen and a chair outdoors', () => {
  expect(listExtraItems({ setting: 'outdoor' })).toEqual([
    { text: 'Sunscreen', reason: 'Outdoor' },
    { text: 'Chair', reason: 'Outdoor' },
  ]);
});

test.each([
  [{ precipProb: 39 }, []],
  [{ precipProb: 40 }, [{ text: 'Rain jacket', reason: '40% rain' }]],
  [{ lowC: 10.1 }, []],
  [{ lowC: 10 }, [{ text: 'Warm layer', reason: 'Low 10°C' }]],
  [{ highC: 26.9 }, []],
  [{ highC: 27 }, [{ text: 'Extra water', reason: 'High 27°C' }]],
])('a forecast with %j adds %j', (fields, expectedItems) => {
  expect(listExtraItems({ forecast: { ...MILD_FORECAST, ...fields } })).toEqual(expectedItems);
});

describe('flashlight', () => {
  test('is absent when the event ends just before sunset', () => {
    expect(findFlashlight({ ...CHICAGO, end: '2027-01-12T16:40:00-06:00' })).toBeUndefined();
  });

  test('is added when the event ends just after sunset', () => {
    expect(findFlashlight({ ...CHICAGO, end: '2027-01-12T16:42:00-06:00' })?.reason).toBe('Sunset 4:41 PM');
  });

  test('is added when the event ends the next morning', () => {
    expect(findFlashlight({ ...CHICAGO, end: '2027-01-13T10:00:00-06:00' })?.reason).toBe('Sunset 4:41 PM');
  });

  test('is absent indoors', () => {
    expect(findFlashlight(CHICAGO, 'indoor')).toBeUndefined();
  });

  test('is absent while the time is TBD', () => {
    expect(findFlashlight({ ...CHICAGO, isTimeTbd: true })).toBeUndefined();
  });

  test('is added during polar night', () => {
    expect(findFlashlight({ lat: 71.29, lng: -156.79 })?.reason).toBe('No daylight');
  });

  test('is absent on an evening whose sunset is after midnight', () => {
    const reykjavik = { lat: 64.15, lng: -21.94, utcOffsetMinutes: 0 };

    expect(
      findFlashlight({ ...reykjavik, start: '2027-06-21T19:00:00Z', end: '2027-06-21T21:00:00Z' }),
    ).toBeUndefined();
  });
});

describe('findActivity', () => {
  const FEED_SPORTS =
    'Soccer,Baseball,Softball,Basketball,Football,Field hockey,Hockey,Lacrosse,Volleyball,Swimming,Tennis,Track,Gymnastics,Dance,Wrestling,Martial arts,Golf,Rugby';

  test.each([...FEED_SPORTS.split(','), 'Music', 'Daycare'])('finds %s by its name', (name) => {
    expect(findActivity(name)?.name).toBe(name);
  });

  test.each([
    ['  SOCCER\n', 'Soccer'],
    ['U10soccer', 'Soccer'],
    ['Fútbol', 'Soccer'],
    ['T-Ball', 'Baseball'],
    ['basket ball', 'Basketball'],
    ['field-hockey', 'Field hockey'],
    ['Tae Kwon Do', 'Martial arts'],
    ['Golf camp', 'Golf'],
    ['School band', 'Music'],
    ['Day care', 'Daycare'],
  ])('reads %j as %s', (text, expectedName) => {
    expect(findActivity(text)?.name).toBe(expectedName);
  });

  test('does not match inside a word', () => {
    expect(findActivity('Birthday party')).toBeUndefined();
  });
});
