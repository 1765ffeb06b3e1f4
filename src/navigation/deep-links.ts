import { Linking } from 'react-native';

import { findLinkedInviteCode } from '../domain/circles/invites';
import type { Unsubscribe } from '../services/device/subscription';
import { openRoute } from './navigation-ref';
import type { AppRoute } from './routes';

/** Parses `thirdrow://join/:code` and `thirdrow://events/:eventId`. */
export function parseDeepLink(url: string): AppRoute | undefined {
  const inviteCode = findLinkedInviteCode(url);
  if (inviteCode) return { name: 'CircleSetup', params: { inviteCode } };
  const eventId = /\/events\/([\w-]+)/.exec(url)?.[1];
  return eventId ? { name: 'EventDetail', params: { eventId } } : undefined;
}

function openDeepLink(url: string | null): void {
  const route = url && parseDeepLink(url);
  if (route) openRoute(route);
}

/** Uses `openRoute` because React Navigation's `linking` option drops a link that arrives before sign-in. */
export function subscribeToDeepLinks(): Unsubscribe {
  void Linking.getInitialURL().then(openDeepLink);
  const subscription = Linking.addEventListener('url', ({ url }) => openDeepLink(url));
  return () => subscription.remove();
}
