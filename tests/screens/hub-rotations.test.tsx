import { screen } from '@testing-library/react-native';

import { buildDriveSlot, buildRotation } from '../support/builders';
import { buildCarpoolRows } from '../support/carpool-rows';
import { getButton, renderApp } from '../support/render-app';

const CONFIRM_ROUTE = 'POST /rotations/rotation-1/confirm';

/** Renders the Hub with both of today's drives unconfirmed. */
function renderRotationHub(driverFields, rotations = [buildRotation()]) {
  const driveSlots = (['to', 'from'] as const).map((direction) =>
    buildDriveSlot({
      id: direction,
      direction,
      state: 'assigned',
      rotationId: 'rotation-1',
      ...driverFields,
    }),
  );
  return renderApp({ rows: buildCarpoolRows({ rotations, driveSlots }) });
}

test('a rotation’s drives are one action', async () => {
  await renderRotationHub({ driverUserId: 'user-1' });

  expect(screen.getByRole('heading', { name: '1 thing needs you' })).toBeOnTheScreen();
});

test('one tap confirms the user’s drives, at the times that they saw', async () => {
  const { user, transport } = await renderRotationHub({ driverUserId: 'user-1' });

  await user.press(getButton('Confirm 2 drives'));

  expect(transport.listBodies(CONFIRM_ROUTE)).toMatchObject([
    {
      expectedDrives: [
        { driveSlotId: 'to', expectedArriveAt: '2027-01-12T23:00:00.000Z' },
        { driveSlotId: 'from', expectedArriveAt: '2027-01-13T00:30:00.000Z' },
      ],
    },
  ]);
});

test('whoever assigned a stand-in confirms for them', async () => {
  const { user, transport } = await renderRotationHub({
    standInDriverId: 'stand-in-1',
    assignedByUserId: 'user-1',
  });

  await user.press(getButton('Confirm 2 drives'));

  expect(transport.listRequests(CONFIRM_ROUTE)).toMatchObject([{ body: { standInDriverId: 'stand-in-1' } }]);
});

test('nobody else confirms for a stand-in', async () => {
  await renderRotationHub({ standInDriverId: 'stand-in-1', assignedByUserId: 'user-2' });

  expect(screen.queryByText('Confirm 2 drives')).toBeNull();
});

test('a declined drive is excluded from the confirmation', async () => {
  const { user, setOnline } = await renderRotationHub({ driverUserId: 'user-1' });
  await setOnline(false);
  await user.press(getButton('See dates'));

  await user.press(getButton('I can’t: Soccer practice pick-up, Tue, Jan 12'));

  expect(getButton('Confirm 1 drive')).toBeOnTheScreen();
});

test('a stopped rotation’s drives are answered one by one', async () => {
  await renderRotationHub({ driverUserId: 'user-1' }, []);

  expect(screen.getAllByRole('button', { name: /^I’ll drive/ })).toHaveLength(2);
});
