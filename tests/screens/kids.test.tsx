import { screen } from '@testing-library/react-native';

import { buildKid, buildMember } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';

const CREATE_ROUTE = 'POST /circles/circle-1/kids';
const members = [
  buildMember(),
  buildMember({ id: 'member-2', userId: 'user-2', role: 'member', displayName: 'Sam' }),
];

function renderCircleTab(kid) {
  return renderApp({ rows: { members, kids: [kid] }, route: { name: 'Tabs', params: { screen: 'Circle' } } });
}

test('gives a new kid the first unused color', async () => {
  const { user, transport } = await renderCircleTab(buildKid({ color: '#2f6fde' }));

  await user.press(getButton('Add a kid'));
  await user.paste(screen.getByLabelText('Name'), 'Leo');
  await user.press(getButton('Save kid'));

  expect(transport.listBodies(CREATE_ROUTE)).toMatchObject([{ name: 'Leo', color: '#C9377E' }]);
});

test('adds a kid with a second guardian', async () => {
  const { user, transport } = await renderCircleTab(buildKid());

  await user.press(getButton('Add a kid'));
  await user.paste(screen.getByLabelText('Name'), 'Leo');
  await user.press(screen.getByRole('checkbox', { name: 'Sam' }));
  await user.press(getButton('Save kid'));

  expect(transport.listBodies(CREATE_ROUTE)).toMatchObject([{ guardianUserIds: ['user-1', 'user-2'] }]);
});

test('sends only the edited field of a kid', async () => {
  const { user, transport } = await renderCircleTab(buildKid());

  await user.press(getButton('Edit Maya'));
  await user.paste(screen.getByLabelText('Notes for drivers'), 'Booster seat');
  await user.press(getButton('Save kid'));

  expect(transport.listBodies('PATCH /kids/kid-1')).toEqual([{ driverNotes: 'Booster seat' }]);
});

test('refuses a kid without a guardian', async () => {
  const { user } = await renderCircleTab(buildKid());

  await user.press(getButton('Edit Maya'));
  await user.press(screen.getByRole('checkbox', { name: 'You' }));
  await user.press(getButton('Save kid'));

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one parent.');
});

test('removes a kid after confirmation', async () => {
  const { user, adapters, transport } = await renderCircleTab(buildKid());

  await user.press(getButton('Edit Maya'));
  await user.press(getButton('Remove Maya'));

  expect(adapters.dialogs.confirmations).toMatchObject([{ title: 'Remove Maya?' }]);
  expect(transport.listRequests('DELETE /kids/kid-1')).toHaveLength(1);
});

test('shows the driver notes of another family’s kid in a sheet', async () => {
  const { user } = await renderCircleTab(
    buildKid({ guardianUserIds: ['user-2'], driverNotes: 'Peanut allergy' }),
  );

  await user.press(getButton('About Maya'));

  expect(await screen.findByText('Peanut allergy')).toBeOnTheScreen();
});
