import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigation-ref';
import { buildCircle, buildKid, buildMember, buildStandInDriver } from '../support/builders';
import { chooseFromSheet } from '../support/choose-from-sheet';
import { getButton, renderApp } from '../support/render-app';
import { buildErrorReply } from '../support/test-transport';

const sam = buildMember({
  id: 'member-2',
  userId: 'user-2',
  role: 'member',
  displayName: 'Sam Okafor',
  phone: '+13125550199',
});
const NON_ORGANIZER_ROWS = { circles: [buildCircle({ ownerId: 'user-2' })] };

function renderCircleTab(rows = {}) {
  return renderApp({
    rows: { members: [buildMember(), sam], ...rows },
    route: { name: 'Tabs', params: { screen: 'Circle' } },
  });
}

test('calls a member', async () => {
  const { user, adapters } = await renderCircleTab();

  await chooseFromSheet(user, /Sam Okafor/, 'Call');

  expect(adapters.linkOpener.dialedPhones).toEqual(['+13125550199']);
});

test('texts a member', async () => {
  const { user, adapters } = await renderCircleTab();

  await chooseFromSheet(user, /Sam Okafor/, 'Text');

  expect(adapters.smsComposer.drafts).toMatchObject([{ recipients: ['+13125550199'] }]);
});

test('lets the organizer remove a member', async () => {
  const { user, transport } = await renderCircleTab();

  await chooseFromSheet(user, /Sam Okafor/, 'Remove from circle');

  expect(transport.listRequests('DELETE /circles/circle-1/members/user-2')).toHaveLength(1);
});

test('offers a member no removal of others', async () => {
  const { user } = await renderCircleTab(NON_ORGANIZER_ROWS);

  await user.press(getButton(/Sam Okafor/));
  await screen.findByRole('button', { name: 'Call' });

  expect(screen.queryByText('Remove from circle')).not.toBeOnTheScreen();
});

test('offers a member neither renaming nor a new code', async () => {
  await renderCircleTab(NON_ORGANIZER_ROWS);

  expect(screen.queryByText(/Rename circle|new invite code/)).not.toBeOnTheScreen();
});

test('renames the circle to the trimmed name', async () => {
  const { user, transport } = await renderCircleTab();

  await user.press(getButton(/Rename circle/));
  await user.paste(screen.getByLabelText('Circle name'), ' Lakeview ');
  await user.press(getButton('Save'));

  expect(transport.listRequests('PATCH /circles/circle-1')).toMatchObject([{ body: { name: 'Lakeview' } }]);
});

test('replaces the invite code', async () => {
  const { user, transport } = await renderCircleTab();

  await user.press(getButton(/Get a new invite code/));

  expect(transport.listRequests('POST /circles/circle-1/invite-code')).toHaveLength(1);
});

test('copies the invite link', async () => {
  const { user, adapters } = await renderCircleTab();

  await chooseFromSheet(user, 'Invite', 'Copy link');

  expect(adapters.clipboard.text).toBe('https://thirdrow.example/join/K7MQ4XWP');
});

test('shows leaving as pending while offline', async () => {
  const { user, setOnline } = await renderCircleTab();
  await setOnline(false);

  await user.press(getButton(/Leave circle/));

  expect(screen.getByText('Your drives stay yours until this syncs.')).toBeOnTheScreen();
});

test('shows a refused attempt to leave', async () => {
  const { user, transport } = await renderCircleTab();
  transport.reply('DELETE /circles/circle-1/members/user-1', buildErrorReply(404, 'not_found', 'Not found.'));

  await user.press(getButton(/Leave circle/));

  expect(screen.getByText('Not saved: Leave Northside')).toBeOnTheScreen();
});

test('opens a stand-in’s editor', async () => {
  const { user } = await renderCircleTab({ standInDrivers: [buildStandInDriver()] });

  await user.press(getButton(/Grandma Jo/));

  expect(navigationRef.getCurrentRoute()?.params).toEqual({
    circleId: 'circle-1',
    standInDriverId: 'stand-in-1',
  });
});

test('copies a kid to another circle without the guardian who is not in it', async () => {
  const { user, transport } = await renderCircleTab({
    circles: [buildCircle(), buildCircle({ id: 'circle-2', name: 'Swim team' })],
    members: [buildMember(), sam, buildMember({ id: 'member-3', circleId: 'circle-2' })],
    kids: [buildKid({ guardianUserIds: ['user-1', 'user-2'] })],
  });

  await user.press(screen.getByRole('radio', { name: 'Swim team' }));
  await chooseFromSheet(user, 'Add a kid', 'Add Maya');

  expect(transport.listRequests('POST /circles/circle-2/kids')).toMatchObject([
    { body: { sourceKidId: 'kid-1', name: 'Maya', guardianUserIds: ['user-1'] } },
  ]);
});
