import { screen } from '@testing-library/react-native';

import { buildCarpoolRows, buildStandInSlot, buildTakenSlot } from '../support/carpool-rows';
import { getButton, renderApp } from '../support/render-app';

const ASSIGN_ROUTE = 'POST /drive-slots/drive-slot-1/assign';

function renderDrive(overrides = {}) {
  return renderApp({
    rows: buildCarpoolRows(overrides),
    route: { name: 'EventDetail', params: { eventId: 'event-1' } },
  });
}

test('assigns a member with one tap in the sheet', async () => {
  const { user, transport } = await renderDrive();
  await user.press(getButton(/^Assign/));

  await user.press(await screen.findByText('Sam'));

  expect(transport.listRequests(ASSIGN_ROUTE)).toMatchObject([
    { body: { userId: 'user-2', expectedDriverId: null } },
  ]);
});

test.each([
  [true, [{ recipients: ['+13125550142'] }]],
  [false, []],
])('answering %s to the offered stand-in text opens the drafts %j', async (confirmAnswer, expectedDrafts) => {
  const { user, adapters } = await renderDrive();
  adapters.dialogs.confirmAnswer = confirmAnswer;
  await user.press(getButton(/^Assign/));

  await user.press(await screen.findByText('Grandma Jo'));

  expect(adapters.smsComposer.drafts).toMatchObject(expectedDrafts);
});

test('removing a driver names the driver that the user saw', async () => {
  const { user, transport } = await renderDrive({ driveSlots: [buildTakenSlot('user-2')] });
  await user.press(getButton('More: Soccer practice drop-off'));

  await user.press(await screen.findByText('Remove driver'));

  expect(transport.listBodies(ASSIGN_ROUTE)).toEqual([
    {
      expectedDriverId: 'user-2',
      expectedArriveAt: '2027-01-12T23:00:00.000Z',
      expectedLocationText: 'Juniper Park',
    },
  ]);
});

test.each([
  [
    'I’ll drive',
    buildTakenSlot('user-1', { isConfirmed: false }),
    { isAccepted: true, expectedDriverId: 'user-1' },
  ],
  [
    'I can’t',
    buildTakenSlot('user-1', { isConfirmed: false }),
    { isAccepted: false, expectedDriverId: 'user-1' },
  ],
  ['They’ll drive', buildStandInSlot('user-1'), { isAccepted: true, expectedDriverId: 'stand-in-1' }],
])('"%s" answers an unconfirmed drive', async (label, slot, body) => {
  const { user, transport } = await renderDrive({ driveSlots: [slot] });

  await user.press(getButton(label));

  expect(transport.listRequests('POST /drive-slots/drive-slot-1/answer')).toMatchObject([{ body }]);
});

test('an answer names the time and venue that the user saw', async () => {
  const { user, transport } = await renderDrive({ driveSlots: [buildStandInSlot('user-1')] });

  await user.press(getButton('They’ll drive'));

  expect(transport.listBodies('POST /drive-slots/drive-slot-1/answer')).toMatchObject([
    { expectedArriveAt: '2027-01-12T23:00:00.000Z', expectedLocationText: 'Juniper Park' },
  ]);
});

test('offers no driver change to a member without permission', async () => {
  const slot = buildTakenSlot('user-2', { riderKidIds: ['kid-2'], isConfirmed: false });
  const { user } = await renderDrive({ driveSlots: [slot] });

  await user.press(getButton('More: Soccer practice drop-off'));

  await screen.findByText('Riders and parents');
  expect(screen.queryByText(/Reassign|Change driver|Remove driver|Ask for cover/)).not.toBeOnTheScreen();
});
