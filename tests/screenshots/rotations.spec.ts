import { failRequests, openTab, pressBack, pressButton, stallRequests, test } from './support';

test('planner @extreme', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.game.id}` });
  await pressButton(page, 'Share the driving');
  await captureState(page, 'planner', /Share \d+ drives/);

  await pressButton(page, 'When can Sam');
  await captureState(page, 'availability-sheet', 'When can Sam');
});

test('rebalance', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.schoolRun.id}` });
  await pressButton(page, 'Rotation of 2 drivers');
  await captureState(page, 'rebalance', '10 drives');
});

test('loading', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.game.id}` });
  await stallRequests(page, '**/rotation-preview');
  await pressButton(page, 'Share the driving');
  await captureState(page, 'planner-loading', 'Working out the turns');
});

test('error', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.game.id}` });
  await failRequests(page, '**/rotation-preview');
  await pressButton(page, 'Share the driving');
  await captureState(page, 'planner-error', 'Retry');
});

test('turns and tally @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await pressButton(page, 'See dates');
  await captureState(page, 'turns', 'Turn down any');
  await pressBack(page);

  await openTab(page, 'Circle');
  await pressButton(page, 'Driving tally');
  await captureState(page, 'tally', 'This month');
});

test('empty tally', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser);
  await openTab(page, 'Circle');
  await pressButton(page, 'Driving tally');
  await captureState(page, 'tally-empty', 'This month');
});
