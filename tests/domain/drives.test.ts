import { getDriveStatus, listDrivesInRange } from '../../src/domain/drives/drives';
import { buildRowView } from '../support/build-row-view';
import { buildDriveSlot, buildEvent } from '../support/builders';

function listDirections(eventOverrides, from = '2027-01-12T00:00') {
  const rows = buildRowView({
    events: [buildEvent(eventOverrides)],
    driveSlots: [buildDriveSlot({ id: 'drive-slot-2', direction: 'from' }), buildDriveSlot()],
  });
  return listDrivesInRange(rows, new Date(from), new Date('2027-01-13T00:00'), 'user-1').map(
    ({ slot }) => slot.direction,
  );
}

test('orders drives by arrival', () => {
  expect(listDirections({})).toEqual(['to', 'from']);
});

test('keeps a pick-up that is under way after its event has ended', () => {
  expect(listDirections({}, '2027-01-12T18:40')).toEqual(['from']);
});

test('omits a direction that needs no ride', () => {
  expect(listDirections({ noRideDirections: ['to'] })).toEqual(['from']);
});

test.each([{ cancelled: true }, { allDay: true }, { isTimeTbd: true }])(
  'lists no drive for an event with %j',
  (overrides) => {
    expect(listDirections(overrides)).toEqual([]);
  },
);

test.each([
  ['open', false, 'open'],
  ['assigned', false, 'unconfirmed'],
  ['assigned', true, 'confirmed'],
  ['covering', true, 'covering'],
] as const)('a slot with state=%s and isConfirmed=%s is %s', (state, isConfirmed, expected) => {
  expect(getDriveStatus(buildDriveSlot({ state, isConfirmed }))).toBe(expected);
});
