import { addWeeks } from 'date-fns';

import { ENTITY_TYPES } from '../../dev/api/change-log';
import { listDrivesInRange } from '../../src/domain/drives/drives';
import { createSeededApi } from './seeded-api';

afterEach(() => jest.useRealTimers());

test('the seed has a row of every entity type', () => {
  jest.useFakeTimers({ now: new Date('2027-03-08T09:00') });
  const { rows } = createSeededApi();

  expect(ENTITY_TYPES.filter((entityType) => rows.listRows(entityType).length === 0)).toEqual([]);
});

test.each(['2027-03-08T00:05', '2027-03-13T23:55', '2030-12-31T12:00'])(
  'at %s, the coming week has a drive of every status',
  (localTime) => {
    const now = new Date(localTime);
    jest.useFakeTimers({ now });
    const { rows } = createSeededApi();

    const drives = listDrivesInRange(rows, now, addWeeks(now, 1), '');

    const statuses = new Set(drives.map(({ status }) => status));
    expect(statuses).toEqual(new Set(['open', 'unconfirmed', 'covering', 'confirmed']));
  },
);
