import { isMyEvent } from '../../src/domain/events/ownership';
import { event, rows, USER_IDS } from '../support/role-rows';

test('an event is "mine" for a guardian, a driver and a claimant only', () => {
  expect(USER_IDS.filter((userId) => isMyEvent(rows, event, userId))).toEqual([
    'guardian',
    'driver',
    'claimant',
  ]);
});

test('an event to which my kid only rides is "mine"', () => {
  expect(isMyEvent(rows, { ...event, kidIds: [] }, 'guardian')).toBe(true);
});
