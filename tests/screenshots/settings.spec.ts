import { closeSheet, openTab, pressBack, pressButton, test } from './support';

test('account @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openTab(page, 'Circle');
  await pressButton(page, 'Settings');
  await captureState(page, 'filled', 'Free plan');

  await pressButton(page, 'edit name and phone');
  await captureState(page, 'profile', 'Your name');
  await pressBack(page);

  await pressButton(page, 'Delete account');
  await captureState(page, 'delete-account', 'Here’s what happens');
});

test('departure times', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser);
  await openTab(page, 'Circle');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Time buffer');
  await captureState(page, 'time-buffer-sheet', 'For finding shoes');
  await closeSheet(page);

  await pressButton(page, 'Home location');
  await captureState(page, 'home-empty', 'Where do your drives start?');
});
