import { screen } from '@testing-library/react-native';

import { buildCarpoolRows, buildStandInSlot } from '../support/carpool-rows';
import { getButton, renderApp } from '../support/render-app';

function renderEditor(params) {
  return renderApp({ rows: buildCarpoolRows(), route: { name: 'StandInEditor', params } });
}

test('saves a new stand-in with a trimmed name and an E.164 phone', async () => {
  const { user, transport } = await renderEditor({ circleId: 'circle-1' });
  await user.paste(screen.getByLabelText('Name'), ' Aunt Bea ');
  await user.paste(screen.getByLabelText('Mobile number'), '312.555.0199');

  await user.press(getButton('Save stand-in'));

  expect(transport.listRequests('POST /circles/circle-1/stand-in-drivers')).toMatchObject([
    { body: { name: 'Aunt Bea', phone: '+13125550199' } },
  ]);
});

test('requires a phone', async () => {
  const { user } = await renderEditor({ circleId: 'circle-1' });

  await user.press(getButton('Save stand-in'));

  expect(screen.getByText('Enter their mobile number.')).toBeOnTheScreen();
});

test('sends only the changed field', async () => {
  const { user, transport } = await renderEditor({ standInDriverId: 'stand-in-1' });
  await user.paste(screen.getByLabelText('Name'), 'Nana');

  await user.press(getButton('Save stand-in'));

  expect(transport.listBodies('PATCH /stand-in-drivers/stand-in-1')).toEqual([{ name: 'Nana' }]);
});

test('removes a stand-in', async () => {
  const { user, transport } = await renderEditor({ standInDriverId: 'stand-in-1' });

  await user.press(getButton('Remove Grandma Jo'));

  expect(transport.listRequests('DELETE /stand-in-drivers/stand-in-1')).toHaveLength(1);
});

/** The stand-in drives Sam's kid today at 23:00 UTC. */
function renderEditorWithDrive(assignedByUserId: string, now?: string) {
  const driveSlots = [{ ...buildStandInSlot(assignedByUserId), riderKidIds: ['kid-2'] }];
  const params = { standInDriverId: 'stand-in-1' };
  return renderApp({ rows: buildCarpoolRows({ driveSlots }), route: { name: 'StandInEditor', params }, now });
}

test('explains, in place of Remove, that the stand-in drives for another family', async () => {
  await renderEditorWithDrive('user-2');

  expect(screen.queryByRole('button', { name: 'Remove Grandma Jo' })).not.toBeOnTheScreen();
  expect(screen.getByText(/has upcoming drives for another family/)).toBeOnTheScreen();
});

test('offers Remove to whoever assigned the drive', async () => {
  await renderEditorWithDrive('user-1');

  expect(getButton('Remove Grandma Jo')).toBeOnTheScreen();
});

test('offers Remove once the other family’s drive is past', async () => {
  await renderEditorWithDrive('user-2', '2027-01-12T23:01:00Z');

  expect(getButton('Remove Grandma Jo')).toBeOnTheScreen();
});

test('does not offer the old link while a new one is pending', async () => {
  const { user, setOnline } = await renderEditor({ standInDriverId: 'stand-in-1' });
  await setOnline(false);

  await user.press(screen.getByText('Get a new link'));

  expect(screen.queryByText('Text the link')).not.toBeOnTheScreen();
});

test('copies the link', async () => {
  const { user, adapters } = await renderEditor({ standInDriverId: 'stand-in-1' });

  await user.press(getButton(/Copy the link/));

  expect(adapters.clipboard.text).toBe('https://thirdrow.example/drives/stand-in-token');
});
