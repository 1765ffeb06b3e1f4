import { canEditEventOrFeed, canManageTeam, canReplaceDriver } from '../../src/domain/permissions';
import { buildTeam } from '../support/builders';
import { event, rows, slot, USER_IDS } from '../support/role-rows';

test('the organizer, the creator and a guardian can edit an event', () => {
  expect(USER_IDS.filter((userId) => canEditEventOrFeed(rows, event, userId))).toEqual([
    'organizer',
    'creator',
    'guardian',
  ]);
});

test('the organizer, a guardian, the driver and the assigner can replace a driver', () => {
  expect(USER_IDS.filter((userId) => canReplaceDriver(rows, slot, userId))).toEqual([
    'organizer',
    'guardian',
    'driver',
    'assigner',
  ]);
});

test('the organizer and the owner can manage a team', () => {
  const team = buildTeam({ ownerUserId: 'creator' });

  expect(USER_IDS.filter((userId) => canManageTeam(rows, team, userId))).toEqual(['organizer', 'creator']);
});
