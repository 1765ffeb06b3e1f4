import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeAdapters, type FakeAdapters } from '../../dev/fakes';
import { App } from '../../src/app';
import { getAppServices } from '../../src/app-services';
import { navigationRef, openRoute } from '../../src/navigation/navigation-ref';
import type { AppRoute } from '../../src/navigation/routes';
import type { SyncChanges, Tombstone } from '../../src/services/api/types';
import { buildCircle, buildMember } from './builders';
import { createServicesFixture } from './services-fixture';
import { TestTransport } from './test-transport';

interface RenderAppOptions {
  /** Cached on the device and served by the transport. `circles` and `members` default to the builders' rows. */
  rows?: SyncChanges;
  /** Opened over the Hub. */
  route?: AppRoute;
  isOnline?: boolean;
  isSignedIn?: boolean;
  /** Defaults to 09:00 in Chicago on the day of `buildEvent()`. */
  now?: string;
  adapters?: FakeAdapters;
}

/** Renders the real App on fake adapters, a scripted server and Jest's fake timers. */
export async function renderApp({
  rows,
  route,
  isOnline = true,
  isSignedIn = true,
  now = '2027-01-12T15:00:00Z',
  adapters = createFakeAdapters(),
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const allRows = { circles: [buildCircle()], members: [buildMember()], ...rows };
  const transport = isSignedIn
    ? (await createServicesFixture(allRows, adapters)).transport
    : new TestTransport(allRows);
  const dependencies = { adapters, httpClient: transport.createHttpClient() };
  const services = getAppServices(dependencies);

  async function setOnline(isReachable: boolean) {
    transport.isReachable = isReachable;
    await act(async () => adapters.connectivity.setOnline(isReachable));
  }

  /** Delivers rows and tombstones through a poll, as if someone else had written them. */
  async function publishRows(changes: SyncChanges, deletions: Tombstone[] = []) {
    transport.publish(changes, deletions);
    await act(() => services.pollChanges());
  }

  await setOnline(isOnline);
  render(<App {...dependencies} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await act(async () => openRoute(route));

  return { user: userEvent.setup(), adapters, transport, services, setOnline, publishRows };
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}
