import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildDriveSlot, buildEvent } from '../support/builders';
import { buildCarpoolRows, buildTakenSlot } from '../support/carpool-rows';
import { getButton, renderApp } from '../support/render-app';

const RIDES_ROUTE = 'PUT /events/event-1/directions/to/rides';

function renderRiders(driveSlots = [buildDriveSlot()]) {
  return renderApp({
    rows: buildCarpoolRows({ driveSlots }),
    route: { name: 'Riders', params: { eventId: 'event-1', direction: 'to' } },
  });
}

function buildSecondCar(overrides = {}) {
  return buildDriveSlot({ id: 'drive-slot-2', position: 1, riderKidIds: [], ...overrides });
}

test.each([
  ['No driver · 4 free seats', { driveSlotId: 'drive-slot-2' }],
  ['Needs a ride', { driveSlotId: null }],
  ['Not riding', { driveSlotId: null, isNotRiding: true }],
])('moves a kid to "%s"', async (optionText, expectedBody) => {
  const { user, transport } = await renderRiders([buildDriveSlot(), buildSecondCar()]);
  await user.press(getButton('Move Maya'));

  await user.press(await screen.findByText(optionText));

  expect(transport.listBodies(`${RIDES_ROUTE}/kid-1`)).toEqual([expectedBody]);
});

test('adds a kid who is not on the event', async () => {
  const { user, transport } = await renderRiders();
  await user.press(getButton('Add a rider to Car 1'));

  await user.press(await screen.findByText('Omar'));

  expect(transport.listBodies(`${RIDES_ROUTE}/kid-2`)).toEqual([{ driveSlotId: 'drive-slot-1' }]);
});

test('does not offer a move to a full car', async () => {
  const { user } = await renderRiders([
    buildDriveSlot(),
    buildSecondCar({ seats: 1, riderKidIds: ['kid-2'] }),
  ]);

  await user.press(getButton('Move Maya'));

  expect(await screen.findByText('No other car has a free seat.')).toBeOnTheScreen();
});

test('the smallest seat count on offer is the number of riders', async () => {
  const { user, transport } = await renderRiders([buildDriveSlot({ riderKidIds: ['kid-1', 'kid-2'] })]);
  if (Platform.OS === 'ios') await user.press(getButton(/^Seats, not counting the driver: /));

  fireEvent(screen.getByLabelText('Seats, not counting the driver'), 'valueChange', undefined, 0);

  await waitFor(() =>
    expect(transport.listBodies('PATCH /drive-slots/drive-slot-1')).toEqual([{ seats: 2 }]),
  );
});

test('removes a second car', async () => {
  const { user, transport } = await renderRiders([buildDriveSlot(), buildSecondCar()]);

  await user.press(getButton('Remove Car 2'));

  expect(transport.listRequests('DELETE /drive-slots/drive-slot-2')).toHaveLength(1);
});

test('does not offer to remove the only car', async () => {
  await renderRiders();

  expect(screen.queryByText('Remove Car 1')).not.toBeOnTheScreen();
});

test('marks the direction "No ride needed"', async () => {
  const { transport } = await renderRiders();

  fireEvent(screen.getByLabelText('No ride needed'), 'valueChange', true);

  await waitFor(() =>
    expect(transport.listBodies('PUT /events/event-1/directions/to')).toEqual([{ isRideNeeded: false }]),
  );
});

test('copies "No ride needed" to the later events of a series', async () => {
  const events = [
    buildEvent({ seriesId: 'series-1', noRideDirections: ['to'] }),
    buildEvent({
      id: 'event-2',
      seriesId: 'series-1',
      start: '2027-01-19T23:00:00Z',
      end: '2027-01-20T00:30:00Z',
    }),
  ];
  const { user, transport } = await renderApp({
    rows: buildCarpoolRows({ events, driveSlots: [] }),
    route: { name: 'Riders', params: { eventId: 'event-1', direction: 'to' } },
  });

  await user.press(getButton('No drop-off for 1 later event'));

  expect(transport.listRequests('PUT /events/event-1/directions/to')).toMatchObject([
    { query: { applyTo: 'future' }, body: { isRideNeeded: false } },
  ]);
});

test('does not offer to remove a driver whom the user cannot replace', async () => {
  await renderRiders([buildTakenSlot('user-2', { riderKidIds: ['kid-2'] }), buildSecondCar()]);

  expect(screen.queryByText(/Remove Car 1|No ride needed/)).not.toBeOnTheScreen();
});
