import { screen } from '@testing-library/react-native';

import { buildClaim, buildScheduleFeed, buildSignupSlot } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';
import { buildGame, buildSignupRows } from '../support/signup-rows';
import { buildErrorReply } from '../support/test-transport';

const NO_SHEETS = { teams: [], signupSheets: [], signupSlots: [] };
const SEASON = {
  scheduleFeeds: [buildScheduleFeed({ gameCount: 4 })],
  events: ['09', '16', '23', '30'].map((day) => buildGame(`2027-01-${day}`)),
};

function renderEditor(params, rows = {}) {
  return renderApp({ rows: buildSignupRows(rows), route: { name: 'SheetEditor', params } });
}

test('creates a new team before its sheet', async () => {
  const { user, transport } = await renderEditor({}, NO_SHEETS);

  await user.press(screen.getByRole('radio', { name: 'Potluck' }));
  await user.paste(screen.getByLabelText('Team name'), 'Room 12');
  await user.press(getButton('Save sheet'));

  expect(transport.listWrites()).toMatchObject([
    { body: { name: 'Room 12' } },
    { body: { title: 'Team potluck' } },
  ]);
});

test('reuses the team whose name is typed again', async () => {
  const { user, transport } = await renderEditor({});

  await user.paste(screen.getByLabelText('Title'), 'Banquet');
  await user.press(screen.getByRole('radio', { name: 'New team' }));
  await user.paste(screen.getByLabelText('Team name'), 'tigers ');
  await user.press(getButton('Save sheet'));

  expect(transport.listWrites()).toMatchObject([{ route: 'POST /teams/team-1/sheets' }]);
});

test('a starter keeps a typed title', async () => {
  const { user } = await renderEditor({});

  await user.paste(screen.getByLabelText('Title'), 'Banquet');
  await user.press(screen.getByRole('radio', { name: 'Potluck' }));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Banquet');
});

test('shows each missing value beside its field', async () => {
  const { user } = await renderEditor({}, NO_SHEETS);

  await user.press(getButton('Add a slot'));
  await user.press(getButton('Save sheet'));

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Give the sheet a title.',
    'Enter the team’s name.',
    'Say what to bring or do.',
  ]);
});

test('the quantity cannot drop below the claims', async () => {
  const { user } = await renderEditor(
    { sheetId: 'sheet-1' },
    {
      signupSlots: [buildSignupSlot({ needed: 2 })],
      claims: [buildClaim(), buildClaim({ id: 'claim-2', claimantUserId: 'user-2' })],
    },
  );

  await user.press(getButton('Edit Snacks, Sat, Jan 16'));

  expect(getButton('Fewer people')).toBeDisabled();
});

test('counts the claims before removing their slot', async () => {
  const { user, adapters } = await renderEditor({ sheetId: 'sheet-1' }, { claims: [buildClaim()] });

  await user.press(getButton('Edit Snacks, Sat, Jan 16'));
  await user.press(getButton('Remove slot'));

  expect(adapters.dialogs.confirmations).toMatchObject([{ message: 'Saving will also remove its 1 claim.' }]);
});

test('refills the editor from a rejected edit', async () => {
  const { user, transport } = await renderEditor({ sheetId: 'sheet-1' });
  transport.reply(
    'PATCH /sheets/sheet-1',
    buildErrorReply(409, 'needed_below_claims', 'Remove a claim first.'),
  );
  await user.paste(screen.getByLabelText('Note'), 'No nuts');
  await user.press(getButton('Save sheet'));

  await user.press(await screen.findByRole('button', { name: 'Edit' }));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('No nuts');
});

test('Generate from season opens the preview for a sheet that was not saved yet', async () => {
  const { user, setOnline } = await renderEditor({}, SEASON);
  await setOnline(false);

  await user.press(screen.getByRole('radio', { name: 'Snacks' }));
  await user.press(getButton('Generate from season'));

  expect(getButton('Add 3 slots')).toBeOnTheScreen();
});

test('keeps the new date of a slot whose game moved while the editor was open', async () => {
  const { user, publishRows, setOnline } = await renderEditor({ sheetId: 'sheet-1' });
  await user.press(getButton('Edit Snacks, Sat, Jan 16'));
  await user.paste(screen.getByLabelText('What to bring or do'), 'Oranges');

  await publishRows({ signupSlots: [buildSignupSlot({ date: '2027-01-17' })] });
  await setOnline(false);
  await user.press(getButton('Save sheet'));

  expect(getButton('Claim Oranges, Sun, Jan 17')).toBeOnTheScreen();
});

test('does not offer to edit a sheet that was closed in the meantime', async () => {
  const { user, transport } = await renderEditor({ sheetId: 'sheet-1' });
  transport.reply('PATCH /sheets/sheet-1', buildErrorReply(409, 'sheet_finished', 'This sheet is finished.'));

  await user.paste(screen.getByLabelText('Note'), 'No nuts');
  await user.press(getButton('Save sheet'));

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});
