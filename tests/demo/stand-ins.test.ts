import { randomUUID } from 'node:crypto';

import { checkCanDeleteStandIn } from '../../dev/api/rules/stand-ins';
import { createSeededApi, EMAIL } from './seeded-api';

function checkDeletionBy(email: string): void {
  const { rows } = createSeededApi();
  const userId = rows.listRowsBy('users', 'email', email)[0]!.id;
  checkCanDeleteStandIn(
    { rows, userId, now: new Date(), generateId: randomUUID },
    rows.listRows('standInDrivers')[0]!.id,
  );
}

test('lets the assigner delete a stand-in', () => {
  expect(() => checkDeletionBy(EMAIL)).not.toThrow();
});

test('refuses a member who cannot remove the stand-in from a future drive', () => {
  expect(() => checkDeletionBy('priya@example.com')).toThrow(/can change the driver/);
});
