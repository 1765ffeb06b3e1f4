import { applyMutation } from '../support/apply-mutation';
import { buildRowView } from '../support/build-row-view';
import {
  buildClaim,
  buildCoverageRequest,
  buildDriveSlot,
  buildEvent,
  buildPackingItem,
  buildSignupSlot,
  buildUser,
} from '../support/builders';

const driveSlotId = 'drive-slot-1';
const eventId = 'event-1';

test('Take it shows me as the confirmed driver of an open drive', () => {
  const rows = buildRowView({ driveSlots: [buildDriveSlot()] });

  applyMutation(rows, 'takeDriveSlot', { driveSlotId });

  expect(rows.getRow('driveSlots', driveSlotId)).toMatchObject({
    state: 'assigned',
    driverUserId: 'user-1',
    isConfirmed: true,
  });
});

test.each([
  [{ expectedArriveAt: '2027-01-12T22:31:00Z' }, true],
  [{ expectedArriveAt: '2027-01-12T22:30:00Z' }, false],
  [{ expectedLocationText: 'Oak Park' }, false],
])('Take it with %j gives me the drive with isConfirmed=%s', (input, isConfirmed) => {
  const rows = buildRowView({ events: [buildEvent()], driveSlots: [buildDriveSlot()] });

  applyMutation(rows, 'takeDriveSlot', { driveSlotId, input });

  expect(rows.getRow('driveSlots', driveSlotId)).toMatchObject({ driverUserId: 'user-1', isConfirmed });
});

test.each([{ driverUserId: 'user-2' }, { standInDriverId: 'stand-in-1' }])(
  'Take it does not change a drive that %j holds',
  (driver) => {
    const slot = buildDriveSlot({ state: 'assigned', ...driver });
    const rows = buildRowView({ driveSlots: [slot] });

    applyMutation(rows, 'takeDriveSlot', { driveSlotId });

    expect(rows.getRow('driveSlots', driveSlotId)).toBe(slot);
  },
);

test('an assignment does not replace a driver other than the expected one', () => {
  const rows = buildRowView({ driveSlots: [buildDriveSlot({ state: 'assigned', driverUserId: 'user-2' })] });

  applyMutation(rows, 'assignDriver', { driveSlotId, input: { userId: 'user-3', expectedDriverId: null } });

  expect(rows.getRow('driveSlots', driveSlotId)?.driverUserId).toBe('user-2');
});

test('assigning someone else shows the drive as unconfirmed', () => {
  const rows = buildRowView({ driveSlots: [buildDriveSlot()] });

  applyMutation(rows, 'assignDriver', { driveSlotId, input: { userId: 'user-2', expectedDriverId: null } });

  expect(rows.getRow('driveSlots', driveSlotId)).toMatchObject({
    driverUserId: 'user-2',
    isConfirmed: false,
  });
});

test('accepting a covered request does not replace its driver', () => {
  const rows = buildRowView({
    driveSlots: [buildDriveSlot({ state: 'assigned', driverUserId: 'user-3' })],
    coverageRequests: [buildCoverageRequest({ state: 'covered', acceptedBy: 'user-3' })],
  });

  applyMutation(rows, 'acceptCoverageRequest', { coverageRequestId: 'coverage-request-1' });

  expect(rows.getRow('driveSlots', driveSlotId)?.driverUserId).toBe('user-3');
});

test('moving a kid to another car takes them out of the first', () => {
  const rows = buildRowView({
    events: [buildEvent()],
    driveSlots: [buildDriveSlot(), buildDriveSlot({ id: 'van', riderKidIds: [] })],
  });

  applyMutation(rows, 'setRide', { eventId, direction: 'to', kidId: 'kid-1', input: { driveSlotId: 'van' } });

  expect(rows.listRows('driveSlots').map((slot) => slot.riderKidIds)).toEqual([[], ['kid-1']]);
});

test('moving a kid to a full car leaves them in the first', () => {
  const rows = buildRowView({
    events: [buildEvent()],
    driveSlots: [buildDriveSlot(), buildDriveSlot({ id: 'van', seats: 1, riderKidIds: ['kid-2'] })],
  });

  applyMutation(rows, 'setRide', { eventId, direction: 'to', kidId: 'kid-1', input: { driveSlotId: 'van' } });

  expect(rows.listRows('driveSlots').map((slot) => slot.riderKidIds)).toEqual([['kid-1'], ['kid-2']]);
});

test('moving an event moves its departure time', () => {
  const rows = buildRowView({ events: [buildEvent()], driveSlots: [buildDriveSlot()] });

  applyMutation(rows, 'updateEvent', { eventId, input: { start: '2027-01-12T22:00:00Z' } });

  expect(rows.getRow('driveSlots', driveSlotId)?.departAt).toBe('2027-01-12T21:25:00.000Z');
});

test('deleting all future events of a series keeps the earlier ones', () => {
  const events = ['05', '12', '19'].map((day) =>
    buildEvent({ id: day, seriesId: 'series-1', start: `2027-01-${day}T23:00:00Z` }),
  );
  const rows = buildRowView({ events });

  applyMutation(rows, 'deleteEvent', { eventId: '12', applyTo: 'future' });

  expect(rows.listRows('events').map((event) => event.id)).toEqual(['05']);
});

test('a claim on a full slot does not show', () => {
  const rows = buildRowView({ signupSlots: [buildSignupSlot({ needed: 1 })], claims: [buildClaim()] });

  applyMutation(rows, 'createClaim', { slotId: 'signup-slot-1', input: { id: 'claim-2' } });

  expect(rows.getRow('claims', 'claim-2')).toBeUndefined();
});

test('reordering a packing list puts the items that it does not name last', () => {
  const itemIds = ['ball', 'socks', 'towel'];
  const rows = buildRowView({
    packingItems: itemIds.map((id, position) => buildPackingItem({ id, position })),
  });

  applyMutation(rows, 'updatePackingList', { listId: 'packing-list-1', input: { itemIds: ['towel'] } });

  expect(itemIds.map((id) => rows.getRow('packingItems', id)?.position)).toEqual([1, 2, 0]);
});

test('changing one notification preference keeps the others', () => {
  const rows = buildRowView({ users: [buildUser({ notifyPrefs: { member_joined: false } })] });

  applyMutation(rows, 'updateAccount', { input: { notifyPrefs: { needs_driver: false } } });

  expect(rows.getRow('users', 'user-1')?.notifyPrefs).toEqual({ member_joined: false, needs_driver: false });
});
