import { arrangeCircle, arrangeKid } from '../e2e/support';
import { closeSheet, openTab, pressBack, pressButton, test } from './support';

test('tab and sheets @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openTab(page, 'Circle');
  await captureState(page, 'filled', 'Members');

  await pressButton(page, /^Invite$/);
  await captureState(page, 'invite-sheet', 'Text an invitation');
  await closeSheet(page);

  await pressButton(page, /^Priya/);
  await captureState(page, 'member-sheet', 'Remove from circle');
  await closeSheet(page);

  await pressButton(page, 'Zoe');
  await captureState(page, 'kid-sheet', 'Notes for drivers');
});

test('editors @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openTab(page, 'Circle');
  await pressButton(page, 'Edit Maya');
  await captureState(page, 'kid-editor', 'Edit kid');
  await pressBack(page);

  await pressButton(page, 'Grandma Jo');
  await captureState(page, 'stand-in-editor', 'Their private link');
  await pressBack(page);

  await pressButton(page, 'Rename circle');
  await captureState(page, 'rename', 'Circle name');
});

test('empty', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser);
  await openTab(page, 'Circle');
  await captureState(page, 'empty', 'Add your first kid');

  await pressButton(page, 'Add another circle');
  await captureState(page, 'add-circle', 'Create circle');
  await pressBack(page);

  await pressButton(page, 'Add a grandparent');
  await captureState(page, 'stand-in-editor-empty', 'New stand-in');
  await pressBack(page);

  await pressButton(page, 'Add your first kid');
  await captureState(page, 'kid-editor-empty', 'New kid');
});

test('co-parent', async ({ createUser, openApp, captureState }) => {
  const dana = await createUser('Dana Rivera');
  const sam = await createUser('Sam Rivera');
  await arrangeKid(dana, await arrangeCircle(dana, [sam]));
  const page = await openApp(sam);
  await captureState(page, 'hub-co-parent', 'Which kids are yours?');

  await pressButton(page, 'Add a kid');
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya');
  await captureState(page, 'kid-editor-duplicate', 'already in this circle');
});
