import {
  arrangeCircle,
  arrangeEvent,
  arrangeKid,
  evaluateFakes,
  expect,
  resumeApp,
  setOffline,
  test,
} from './support';

test('opens the app as a user, who stays signed in across a restart', async ({ createUser, openApp }) => {
  const dana = await createUser('Dana');
  await arrangeCircle(dana);
  const page = await openApp(dana);

  await page.reload();

  await expect(page.getByText('Nothing needs you today')).toBeVisible();
});

test('shows a row arranged through the API once the app resumes', async ({ createUser, openApp }) => {
  const dana = await createUser('Dana');
  const circle = await arrangeCircle(dana, [await createUser('Sam')]);
  const page = await openApp(dana);
  await expect(page.getByText('Nothing needs you today')).toBeVisible();

  await arrangeEvent(dana, await arrangeKid(dana, circle));
  await resumeApp(page);

  await expect(page.getByText('Soccer practice').first()).toBeVisible();
});

test('stays offline across a restart, until it is set online', async ({ createUser, openApp }) => {
  const dana = await createUser('Dana');
  await arrangeCircle(dana);
  const page = await openApp(dana);
  await expect(page.getByText('Nothing needs you today')).toBeVisible();

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByText(/offline/i)).toBeVisible();

  await setOffline(page, false);
  await expect(page.getByText(/offline/i)).toBeHidden();
});

test('sets the clock of pages opened before and after', async ({ openApp, setClock }) => {
  const earlierPage = await openApp();

  await setClock('2031-03-04T09:00:00-06:00');
  const laterPage = await openApp();

  for (const page of [earlierPage, laterPage]) {
    expect(await page.evaluate(() => new Date().toString())).toContain('Mar 04 2031 09:0');
  }
});

test('configures the fakes before the app starts', async ({ openApp }) => {
  const page = await openApp(undefined, {
    configureFakes: (fakes) => {
      fakes.notifications.permission = 'denied';
    },
  });

  expect(await evaluateFakes(page, (fakes) => fakes.notifications.getPermission())).toBe('denied');
});
