import { generateEmail } from '../e2e/support';
import {
  expireToken,
  failRequests,
  pressButton,
  rejectWrites,
  selectOption,
  setOffline,
  stallRequests,
  test,
} from './support';

test('sign-up', async ({ openApp, server, captureState }) => {
  const email = generateEmail();
  const page = await openApp();
  await captureState(page, 'sign-in', 'Sign in or sign up');

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await setOffline(page, true);
  await pressButton(page, 'Email me a code');
  await captureState(page, 'sign-in-offline', 'connection');

  await setOffline(page, false);
  await pressButton(page, 'Email me a code');
  await captureState(page, 'code', 'Check your email');

  const code = await server.getSignInCode(email);
  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'code-rejected', 'Check your email');

  await setOffline(page, true);
  await page.getByLabel('Sign-in code').fill(code);
  await captureState(page, 'code-offline', 'connection');

  await setOffline(page, false);
  await pressButton(page, /^Sign in$/);
  await captureState(page, 'profile', 'About you');

  await page.getByLabel('Your name').fill('Dana Rivera');
  await pressButton(page, 'Continue');
  await captureState(page, 'create-circle', 'Create circle');

  await selectOption(page, 'I have a code');
  await page.getByLabel('Invite code').fill('AAAA BBBB');
  await pressButton(page, 'Join circle');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'join-circle-rejected', 'Join circle');
});

test('sign-in error and progress', async ({ openApp, captureState }) => {
  const page = await openApp();
  await page.getByRole('textbox', { name: 'Email' }).fill('dana@example.com');
  await failRequests(page, '**/auth/code');
  await pressButton(page, 'Email me a code');
  await captureState(page, 'sign-in-error', 'Something went wrong');

  await stallRequests(page, '**/auth/code');
  await pressButton(page, 'Email me a code');
  await captureState(page, 'sign-in-pending', 'Sign in or sign up');
});

test('code error and progress', async ({ openApp, captureState }) => {
  const page = await openApp();
  await page.getByRole('textbox', { name: 'Email' }).fill(generateEmail());
  await pressButton(page, 'Email me a code');
  await failRequests(page, '**/auth/verify');
  await page.getByLabel('Sign-in code').fill('123456');
  await captureState(page, 'code-error', 'Something went wrong');

  await stallRequests(page, '**/auth/verify');
  await pressButton(page, /^Sign in$/);
  await captureState(page, 'code-pending', 'Check your email');
});

test('rejected profile', async ({ createUser, openApp, captureState }) => {
  const page = await openApp(await createUser(undefined));
  await page.getByLabel('Your name').fill('Dana Rivera');
  await rejectWrites(page, { code: 'invalid_phone', message: 'That doesn’t look like a phone number.' });
  await pressButton(page, 'Continue');
  await captureState(page, 'profile-rejected', 'Not saved');
});

test('rejected first circle', async ({ createUser, openApp, captureState }) => {
  const page = await openApp(await createUser('Dana Rivera'));
  await page.getByLabel('Circle name').fill('Northside');
  await rejectWrites(page, { code: 'invalid_input', message: 'We don’t know that time zone.' });
  await pressButton(page, 'Create circle');
  await captureState(page, 'create-circle-rejected', 'Not saved');
});

test('first load', async ({ newUser, openApp, server, captureState }) => {
  const page = await openApp();
  await page.getByRole('textbox', { name: 'Email' }).fill(newUser.email);
  await pressButton(page, 'Email me a code');
  await page.getByText('Check your email').waitFor();
  await stallRequests(page, '**/sync*');
  await page.getByLabel('Sign-in code').fill(await server.getSignInCode(newUser.email));
  await captureState(page, 'first-load', 'Your week');

  await failRequests(page, '**/sync*');
  await page.reload();
  await captureState(page, 'first-load-error', 'Something went wrong');

  await setOffline(page, true);
  await captureState(page, 'first-load-offline', 'You’re offline');
});

test('expired sign-in', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser);
  await page.getByText('Nothing needs you today').waitFor();
  await expireToken(page);
  await captureState(page, 'sign-in-expired', 'Please sign in again.');
});
