import { screen } from '@testing-library/react-native';

import { buildCircle, buildDriveSlot, buildEvent, buildKid, buildMember } from '../support/builders';
import { buildTakenSlot } from '../support/carpool-rows';
import { getButton, renderApp } from '../support/render-app';

function renderEventDetail(rows = {}, options = {}) {
  return renderApp({
    rows: { kids: [buildKid()], events: [buildEvent()], driveSlots: [buildDriveSlot()], ...rows },
    route: { name: 'EventDetail', params: { eventId: 'event-1' } },
    ...options,
  });
}

test('shows when to leave as soon as the drive is taken', async () => {
  const { user } = await renderEventDetail({}, { isOnline: false });

  await user.press(getButton('Take it'));

  expect(screen.getByLabelText('Leave by 4:25 PM')).toBeOnTheScreen();
});

test('labels the fallback travel time as a guess', async () => {
  await renderEventDetail({ driveSlots: [buildTakenSlot('user-1', { isTravelFallback: true })] });

  expect(screen.getByText('The 20 min of travel is a guess.')).toBeOnTheScreen();
});

test('does not label an estimated travel time as a guess', async () => {
  await renderEventDetail({ driveSlots: [buildTakenSlot('user-1', { isTravelFallback: false })] });

  expect(screen.queryByText(/guess/)).not.toBeOnTheScreen();
});

test('shows the driver and how many seats are taken', async () => {
  await renderEventDetail({
    members: [buildMember(), buildMember({ id: 'member-2', userId: 'user-2', displayName: 'Sam Rivera' })],
    driveSlots: [buildTakenSlot('user-2')],
  });

  expect(screen.getByText('Sam Rivera is driving')).toBeOnTheScreen();
  expect(screen.getByText('1 of 4 seats')).toBeOnTheScreen();
});

test('does not ask for a driver for an open car with no riders', async () => {
  await renderEventDetail({
    events: [buildEvent({ kidIds: [] })],
    driveSlots: [buildDriveSlot({ riderKidIds: [] })],
  });

  expect(screen.getByText('No driver')).toBeOnTheScreen();
  expect(screen.queryByText('Needs driver')).not.toBeOnTheScreen();
});

test('offers no drive for a cancelled event', async () => {
  await renderEventDetail({ events: [buildEvent({ cancelled: true })] });

  expect(screen.getByText('This event is cancelled.')).toBeOnTheScreen();
  expect(screen.queryByText('Take it')).not.toBeOnTheScreen();
});

test('hides edit and delete from a member without permission', async () => {
  await renderEventDetail({
    circles: [buildCircle({ ownerId: 'user-2' })],
    kids: [buildKid({ guardianUserIds: ['user-2'] })],
    events: [buildEvent({ createdByUserId: 'user-2' })],
  });

  expect(screen.queryByRole('button', { name: /(Edit|Delete) event/ })).not.toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('answering %s to the delete confirmation sends %d requests', async (confirmAnswer, expectedCount) => {
  const { user, adapters, transport } = await renderEventDetail();
  adapters.dialogs.confirmAnswer = confirmAnswer;

  await user.press(getButton('Delete event'));

  expect(transport.listRequests('DELETE /events/event-1')).toHaveLength(expectedCount);
});

test('says so when someone else deletes the open event', async () => {
  const { publishRows } = await renderEventDetail();

  await publishRows({}, [{ entityType: 'events', id: 'event-1' }]);

  expect(screen.getByText('This event isn’t here')).toBeOnTheScreen();
});
