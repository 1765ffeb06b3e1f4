import { listFeedOwnedFields } from '../../src/domain/events/feed-event-fields';
import { buildEvent } from '../support/builders';

test.each([
  ['every field given', { locationText: 'Gym' }, ['title', 'start', 'end', 'locationText']],
  ['a guessed end', { isEndEstimated: true }, ['title', 'start']],
  ['an end that a user corrected', { editedFields: ['end'] }, ['title', 'start']],
  ['no time', { isTimeTbd: true }, ['title']],
  ['a time that a user set', { editedFields: ['start'] }, ['title']],
  [
    'a location that a user added',
    { locationText: 'Gym', editedFields: ['locationText'] },
    ['title', 'start', 'end'],
  ],
  ['no feed', { feedId: null }, []],
])('lists the feed-owned fields of an event with %s', (_name, overrides, expectedFields) => {
  expect(listFeedOwnedFields(buildEvent({ feedId: 'feed-1', ...overrides }))).toEqual(expectedFields);
});
