import type { AppDependencies } from '../src/app-services';
import type { DeviceAdapters } from '../src/services/device/adapters';
import { FakeApi } from './api/fake-api';
import { createFakeHttpClient } from './api/http-client';
import { seedApi } from './api/seed';
import { ORGANIZER_EMAIL } from './api/seed/people';
import { createFakeAdapters } from './fakes';

async function showSignInCode({ dialogs, clipboard }: DeviceAdapters, code: string): Promise<void> {
  console.info(`Sign-in code: ${code}`);
  const shouldCopy = await dialogs.confirm({
    title: `Your sign-in code is ${code}`,
    message: `The demo sends no email. ${ORGANIZER_EMAIL} has the sample families, and a new address starts empty. Copy the code?`,
    confirmLabel: 'Copy',
    cancelLabel: 'Close',
  });
  if (shouldCopy) await clipboard.copyText(code);
}

/**
 * Runs the app on a newly seeded in-memory API. The adapters that store anything on the device, or that
 * probe a server, are fakes: each start is a fresh demo, and it shares no data with `npm run dev`.
 */
export function createDemoDependencies(deviceAdapters: DeviceAdapters): AppDependencies {
  const api = new FakeApi({
    generateId: deviceAdapters.idGenerator.generateId,
    sendSignInCode: (_email, code) => void showSignInCode(deviceAdapters, code),
  });
  seedApi(api, deviceAdapters.locale.getSettings().timeZone);

  const fakes = createFakeAdapters();
  const adapters = {
    ...deviceAdapters,
    secureStorage: fakes.secureStorage,
    keyValueStorage: fakes.keyValueStorage,
    calendar: fakes.calendar,
    notifications: fakes.notifications,
    backgroundTask: fakes.backgroundTask,
    connectivity: fakes.connectivity,
  };
  return { adapters, httpClient: createFakeHttpClient(api) };
}
