import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { parseDeepLink } from '../../src/navigation/deep-links';
import { buildEvent } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';

test('opens an event link on a cold start', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('thirdrow://events/event-1');

  await renderApp({ rows: { events: [buildEvent()] } });

  expect(await screen.findByRole('heading', { name: 'Soccer practice' })).toBeOnTheScreen();
});

test('keeps an invite link through sign-in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('thirdrow://join/k7mq4xwp');
  const { user } = await renderApp({ isSignedIn: false, rows: { circles: [], members: [] } });

  await user.paste(screen.getByLabelText('Email'), 'dana@example.com');
  await user.press(getButton('Email me a code'));
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '482913');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7MQ 4XWP');
});

test.each(['thirdrow://', 'thirdrow://join/', 'thirdrow://unknown/1'])('ignores the link %s', (url) => {
  expect(parseDeepLink(url)).toBeUndefined();
});
