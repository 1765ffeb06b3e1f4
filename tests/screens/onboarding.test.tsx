import { screen } from '@testing-library/react-native';

import { buildCircle, buildMember, buildUser } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';
import { buildErrorReply } from '../support/test-transport';

const NO_CIRCLE = { circles: [], members: [] };

describe('name and phone', () => {
  const renderProfileSetup = () =>
    renderApp({ rows: { ...NO_CIRCLE, users: [buildUser({ displayName: '' })] } });

  async function submitProfile(user, phone) {
    await user.paste(screen.getByLabelText('Your name'), ' Dana Rivera ');
    await user.paste(screen.getByLabelText('Mobile number (optional)'), phone);
    await user.press(getButton('Continue'));
  }

  test.each([
    ['312.555.0142', '+13125550142'],
    ['+44 7911 123456', '+447911123456'],
    ['', null],
  ])('saves the phone "%s" as %s', async (text, expectedPhone) => {
    const { user, transport } = await renderProfileSetup();

    await submitProfile(user, text);

    expect(transport.listWrites()).toMatchObject([
      { route: 'PATCH /me', body: { displayName: 'Dana Rivera', phone: expectedPhone } },
    ]);
  });

  test('refuses an incomplete phone number', async () => {
    const { user } = await renderProfileSetup();

    await submitProfile(user, '555 0142');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the full number, with its area code.');
  });

  test('keeps the input that the server refused', async () => {
    const { user, transport } = await renderProfileSetup();
    transport.reply('PATCH /me', buildErrorReply(400, 'invalid_phone', 'Check the phone number.'));

    await submitProfile(user, '3125550142');

    expect(await screen.findByRole('alert', { name: 'Check the phone number.' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Dana Rivera');
  });
});

describe('first circle', () => {
  async function submitInviteCode(user) {
    await user.press(screen.getByRole('radio', { name: 'I have a code' }));
    await user.paste(screen.getByLabelText('Invite code'), 'k7mq-4xwp');
    await user.press(getButton('Join circle'));
  }

  test('opens the Hub for a circle created offline, without a code yet', async () => {
    const { user } = await renderApp({ rows: NO_CIRCLE, isOnline: false });

    await user.paste(screen.getByLabelText('Circle name'), 'Northside');
    await user.press(getButton('Create circle'));

    expect(screen.getByText('The code appears once Northside syncs.')).toBeOnTheScreen();
  });

  test('opens the Hub after joining', async () => {
    const { user, transport } = await renderApp({ rows: NO_CIRCLE });
    transport.reply('POST /circles/join', () => {
      transport.publish({ circles: [buildCircle()], members: [buildMember()] });
      return { status: 200, body: { circleId: 'circle-1' } };
    });

    await submitInviteCode(user);

    expect(await screen.findByText('Nothing needs you today')).toBeOnTheScreen();
  });

  test('shows an unknown invite code beside the field', async () => {
    const { user, transport } = await renderApp({ rows: NO_CIRCLE });
    transport.reply('POST /circles/join', buildErrorReply(404, 'not_found', 'No circle has that code.'));

    await submitInviteCode(user);

    expect(await screen.findByRole('alert')).toHaveTextContent('No circle has that code.');
  });
});

test('a user without a circle can delete their account', async () => {
  const { user, transport } = await renderApp({ rows: { circles: [], members: [] } });
  await user.press(getButton('Delete account'));

  await user.press(getButton('Delete my account'));

  expect(transport.listRequests('DELETE /me')).toHaveLength(1);
});
