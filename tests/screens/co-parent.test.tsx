import { screen } from '@testing-library/react-native';

import { buildCircle, buildKid, buildMember } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';

const SAM = buildMember({
  id: 'member-2',
  userId: 'user-2',
  role: 'member',
  displayName: 'Sam',
  phone: '+13125550142',
});
const KID_OF_SAM = buildKid({ guardianUserIds: ['user-2'] });

function renderNewKidEditor(rows) {
  const route = { name: 'KidEditor', params: { circleId: 'circle-1' } } as const;
  return renderApp({ rows: { members: [buildMember(), SAM], ...rows }, route });
}

async function renderMemberSheet(kid) {
  const route = { name: 'Tabs', params: { screen: 'Circle' } } as const;
  const app = await renderApp({ rows: { members: [buildMember(), SAM], kids: [kid] }, route });
  await app.user.press(getButton(/Sam/));
  return app;
}

test.each([
  ['2026-12-29T15:01:00Z', 1],
  ['2026-12-29T14:59:00Z', 0],
])(
  'the Hub asks a member without kids which are theirs, for two weeks from joinedAt=%s',
  async (joinedAt, expectedCount) => {
    await renderApp({ rows: { members: [buildMember({ joinedAt }), SAM], kids: [KID_OF_SAM] } });

    expect(screen.queryAllByText('Which kids are yours?')).toHaveLength(expectedCount);
  },
);

test('typing the name of an existing kid offers a text to their guardian', async () => {
  const { user, adapters } = await renderNewKidEditor({ kids: [KID_OF_SAM] });

  await user.paste(screen.getByLabelText('Name'), 'maya ');
  await user.press(getButton('Ask to be added as a parent'));

  expect(adapters.smsComposer.drafts).toEqual([
    {
      recipients: ['+13125550142'],
      body: 'Hi Sam, can you add me as Maya’s parent in Thirdrow? Open Circle and tap my name.',
    },
  ]);
});

test('asks before adding a second kid with the same name', async () => {
  const { user, adapters, transport } = await renderNewKidEditor({ kids: [KID_OF_SAM] });
  adapters.dialogs.confirmAnswer = false;

  await user.paste(screen.getByLabelText('Name'), 'Maya');
  await user.press(getButton('Save kid'));

  expect(adapters.dialogs.confirmations).toMatchObject([{ title: 'Add another Maya?' }]);
  expect(transport.listWrites()).toEqual([]);
});

test('links a new kid to the user’s kid of that name in another circle', async () => {
  const { user, transport } = await renderNewKidEditor({
    circles: [buildCircle(), buildCircle({ id: 'circle-2' })],
    kids: [buildKid({ circleId: 'circle-2' })],
  });

  await user.paste(screen.getByLabelText('Name'), 'Maya');
  await user.press(getButton('Save kid'));

  expect(transport.listWrites()).toMatchObject([{ body: { sourceKidId: 'kid-1' } }]);
});

test('a guardian adds a co-parent from the member’s sheet', async () => {
  const { user, transport } = await renderMemberSheet(buildKid());

  await user.press(await screen.findByRole('checkbox', { name: 'Maya' }));

  expect(transport.listWrites()).toMatchObject([{ body: { guardianUserIds: ['user-1', 'user-2'] } }]);
});

test('asks before removing a co-parent', async () => {
  const { user, adapters } = await renderMemberSheet(buildKid({ guardianUserIds: ['user-1', 'user-2'] }));

  await user.press(await screen.findByRole('checkbox', { name: 'Maya' }));

  expect(adapters.dialogs.confirmations).toMatchObject([{ title: 'Remove Sam as Maya’s parent?' }]);
});
