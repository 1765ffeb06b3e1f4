import { act, screen, within } from '@testing-library/react-native';

import { buildClaim, buildSignupSheet } from '../support/builders';
import { chooseFromSheet } from '../support/choose-from-sheet';
import { getButton, renderApp } from '../support/render-app';
import { buildSignupRows, GUEST_CLAIM, MANAGED_BY_SAM } from '../support/signup-rows';
import { buildErrorReply } from '../support/test-transport';

const CLAIM_ROUTE = 'POST /signup-slots/signup-slot-1/claims';
const PORTAL_URL = 'https://thirdrow.example/portal/portal-token';

function renderSheet(rows = {}, isOnline = true) {
  return renderApp({
    rows: buildSignupRows(rows),
    route: { name: 'SignupSheet', params: { sheetId: 'sheet-1' } },
    isOnline,
  });
}

test('shows a claim as pending while offline', async () => {
  const { user } = await renderSheet({}, false);

  await user.press(getButton('Claim Snacks, Sat, Jan 16'));

  expect(within(getButton(/You/)).getByText('Pending')).toBeOnTheScreen();
});

test('shows a lost race for a slot on that slot', async () => {
  const { user, transport } = await renderSheet();
  transport.reply(CLAIM_ROUTE, buildErrorReply(409, 'slot_full', 'Slot just filled'));

  await user.press(getButton('Claim Snacks, Sat, Jan 16'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Slot just filled/);
});

test('releases my claim', async () => {
  const { user, transport } = await renderSheet({ ...MANAGED_BY_SAM, claims: [buildClaim()] });

  await user.press(getButton('Release Snacks, Sat, Jan 16'));

  expect(transport.listWrites()).toMatchObject([{ route: 'DELETE /claims/claim-1' }]);
});

test('shows a guest’s claim after one 5 s poll', async () => {
  const { transport } = await renderSheet();

  transport.publish({ claims: [GUEST_CLAIM] });
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(screen.getByText('Tom')).toBeOnTheScreen();
});

test('a finished sheet offers no claim', async () => {
  await renderSheet({ signupSheets: [buildSignupSheet({ state: 'finished' })] });

  expect(screen.getByText('No one signed up')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Claim/ })).toBeNull();
});

test('a member cannot manage another owner’s sheet', async () => {
  await renderSheet(MANAGED_BY_SAM);

  expect(screen.queryByRole('button', { name: /Manage sheet|Generate from season/ })).toBeNull();
});

test('says that publishing needs a connection', async () => {
  const { user } = await renderSheet({ signupSheets: [buildSignupSheet({ state: 'draft' })] }, false);

  await user.press(getButton('Publish'));

  expect(screen.getByRole('alert')).toHaveTextContent('This needs a connection. Check yours and try again.');
});

test('copies the link', async () => {
  const { user, adapters } = await renderSheet();

  await user.press(getButton('Copy the link'));

  expect(adapters.clipboard.text).toBe(PORTAL_URL);
});

test('texts the open slots with the link', async () => {
  const { user, adapters } = await renderSheet();

  await chooseFromSheet(user, 'Manage sheet', 'Text the open slots');

  expect(adapters.smsComposer.drafts.map(({ body }) => body)).toEqual([
    `Tigers: Game snacks\nStill open:\n• Snacks, Sat, Jan 16: 1 needed\n${PORTAL_URL}`,
  ]);
});

test.each([
  ['Get a new link', 'POST /sheets/sheet-1/link'],
  ['Close sheet', 'POST /sheets/sheet-1/close'],
  ['Delete sheet', 'DELETE /sheets/sheet-1'],
])('"%s" asks, then sends %s', async (name, route) => {
  const { user, adapters, transport } = await renderSheet();

  await chooseFromSheet(user, 'Manage sheet', name);

  expect(adapters.dialogs.confirmations).toHaveLength(1);
  expect(transport.listWrites()).toMatchObject([{ route }]);
});

test('a duty claimed on the Hub becomes a commitment', async () => {
  const { user } = await renderApp({ rows: buildSignupRows(), isOnline: false });

  await user.press(getButton('Claim Snacks, Sat, Jan 16'));

  expect(screen.getByText('Nothing needs you today')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Coming up' })).toBeOnTheScreen();
  expect(getButton('Snacks')).toBeOnTheScreen();
});

test('a closed sheet is listed under Finished only', async () => {
  const { user } = await renderApp({
    rows: buildSignupRows({ signupSheets: [buildSignupSheet({ state: 'finished' })] }),
    route: { name: 'Tabs', params: { screen: 'Signups' } },
  });
  expect(screen.queryByText('Game snacks')).toBeNull();

  await user.press(screen.getByRole('radio', { name: 'Finished' }));

  expect(screen.getByText('Game snacks')).toBeOnTheScreen();
});
