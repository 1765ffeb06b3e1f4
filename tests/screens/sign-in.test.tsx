import { act, fireEvent, screen } from '@testing-library/react-native';

import { getButton, renderApp } from '../support/render-app';
import { buildErrorReply } from '../support/test-transport';

async function submitEmail(email = 'dana@example.com', isOnline = true) {
  const app = await renderApp({ isSignedIn: false, isOnline });
  await app.user.paste(screen.getByLabelText('Email'), email);
  await app.user.press(getButton('Email me a code'));
  return app;
}

// userEvent would go on to blur an input that a correct code has already unmounted.
const enterCode = (text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Sign-in code'), text));

test('requests a code for the trimmed, lower-case address', async () => {
  const { transport } = await submitEmail(' Dana@Example.com ');

  expect(transport.listRequests('POST /auth/code')).toMatchObject([{ body: { email: 'dana@example.com' } }]);
});

test('refuses a malformed address beside the field', async () => {
  await submitEmail('dana@example');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like dana@example.com.');
});

test('says that signing in needs a connection', async () => {
  await submitEmail('dana@example.com', false);

  expect(screen.getByRole('alert')).toHaveTextContent('This needs a connection. Check yours and try again.');
});

test('signs in with the code inside a pasted subject line', async () => {
  const { transport } = await submitEmail();

  await enterCode('Valid for 10 minutes: 482 913');

  expect(await screen.findByText('Welcome, Dana')).toBeOnTheScreen();
  expect(transport.listRequests('POST /auth/verify')).toMatchObject([{ body: { code: '482913' } }]);
});

async function submitWrongCode() {
  const { transport } = await submitEmail();
  transport.reply('POST /auth/verify', buildErrorReply(400, 'invalid_code', 'That code is not right.'));
  await enterCode('111111');
}

test('shows why a code was refused', async () => {
  await submitWrongCode();

  expect(await screen.findByRole('alert')).toHaveTextContent('That code is not right.');
});

test('clears the error while the code is sent again', async () => {
  const { user, transport } = await submitEmail();
  transport.replyOnce('POST /auth/verify', 'networkError');
  await enterCode('482913');
  transport.replyOnce('POST /auth/verify', new Promise(() => {}));

  await user.press(getButton('Sign in'));

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('clears a refused code', async () => {
  await submitWrongCode();

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('offers a new code only after 60 seconds', async () => {
  await submitEmail();

  await act(() => jest.advanceTimersByTimeAsync(58_000));
  expect(screen.queryByText('Send a new code')).not.toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(3_000));
  expect(getButton('Send a new code')).toBeOnTheScreen();
});

test('shows an error instead of an empty Hub when the first sync fails', async () => {
  const { transport } = await submitEmail();
  transport.reply('GET /sync', buildErrorReply(500, 'internal', 'Our server had a problem.'));

  await enterCode('482913');

  expect(await screen.findByText('Our server had a problem.')).toBeOnTheScreen();
  expect(getButton('Retry')).toBeOnTheScreen();
});

test('prefills the address when the session has expired', async () => {
  const { transport, publishRows } = await renderApp();
  transport.reply('GET /sync', buildErrorReply(401, 'unauthorized', 'Please sign in again.'));

  await publishRows({});

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana@example.com');
});
