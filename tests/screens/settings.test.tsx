import { act, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/fakes';
import { getButton, renderApp } from '../support/render-app';

const route = { name: 'Settings', params: undefined } as const;

test('saves the name with the phone as E.164, and no device setting', async () => {
  const { user, transport } = await renderApp({ route });

  await user.press(getButton('Dana, edit name and phone'));
  await user.paste(screen.getByLabelText('Mobile number (optional)'), '312.555.0142');
  await user.press(getButton('Save'));

  expect(transport.listBodies('PATCH /me')).toEqual([{ displayName: 'Dana', phone: '+13125550142' }]);
});

test('saves the chosen buffer', async () => {
  const { user, transport } = await renderApp({ route });

  await user.press(getButton(/Time buffer/));
  await user.press(await screen.findByRole('radio', { name: '30 min' }));

  expect(transport.listBodies('PATCH /me')).toEqual([{ leadBufferMin: 30 }]);
});

describe('plan', () => {
  test.each(['Purchase Supporter', 'Restore purchases'])('shows the new plan after %s', async (label) => {
    const { user } = await renderApp({ route });

    await user.press(getButton(label));

    expect(screen.getByText('Supporter plan')).toBeOnTheScreen();
  });

  test.each([
    ['refused', 'The store declined that. Your plan hasn’t changed.'],
    ['timeout', 'The store didn’t answer. If you were charged, tap Restore purchases.'],
  ] as const)('explains a purchase with status=%s', async (outcome, expectedMessage) => {
    const { user, adapters } = await renderApp({ route });
    adapters.billing.outcome = outcome;

    await user.press(getButton('Purchase Supporter'));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('offers neither Purchase nor Restore without a product', async () => {
    const adapters = createFakeAdapters();
    adapters.billing.entitlements = { planName: 'Free', availableProducts: [] };

    await renderApp({ route, adapters });
    await screen.findByText('Free plan');

    expect(screen.queryByRole('button', { name: /purchase/i })).not.toBeOnTheScreen();
  });

  test('loads the plan on Retry after a failure', async () => {
    const adapters = createFakeAdapters();
    jest.spyOn(adapters.billing, 'getEntitlements').mockRejectedValueOnce(new Error('unreachable'));
    const { user } = await renderApp({ route, adapters });

    await user.press(getButton('Retry'));

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });
});

describe('account', () => {
  test('counts the unsent changes before signing out', async () => {
    const { user, adapters, services } = await renderApp({ route, isOnline: false });
    await act(async () => services.mutate('updateAccount', { input: { leadBufferMin: 5 } }));

    await user.press(getButton(/Sign out/));

    expect(adapters.dialogs.confirmations).toMatchObject([{ title: 'Sign out and lose 1 unsent change?' }]);
  });

  test('stays signed in when the confirmation is cancelled', async () => {
    const { user, adapters, services } = await renderApp({ route });
    adapters.dialogs.confirmAnswer = false;

    await user.press(getButton(/Sign out/));

    expect(services.stores.auth.getState().status).toBe('signedIn');
  });

  test('says that deleting the account needs a connection', async () => {
    const { user } = await renderApp({ route, isOnline: false });

    await user.press(getButton(/Delete account/));
    await user.press(getButton('Delete my account'));

    expect(screen.getByText('This needs a connection. Check yours and try again.')).toBeOnTheScreen();
  });
});
