import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/fakes';
import { getButton, renderApp } from '../support/render-app';
import { createServicesFixture } from '../support/services-fixture';

const WARNING = 'Some of your changes may be lost';
const TRUNCATED_QUEUE = '{"formatVersion":1,"val';

function createAdaptersWithQueue(storedText: string) {
  const adapters = createFakeAdapters();
  adapters.keyValueStorage.values.set('queue/user-1', storedText);
  return adapters;
}

test.each([
  ['is truncated', TRUNCATED_QUEUE],
  ['has another format version', '{"formatVersion":99,"value":[]}'],
])('the Hub warns when the stored queue %s', async (_, storedText) => {
  await renderApp({ adapters: createAdaptersWithQueue(storedText) });

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('an absent queue causes no warning', async () => {
  await renderApp();

  expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
});

test('a dismissed warning does not return after a restart', async () => {
  const { user, adapters } = await renderApp({ adapters: createAdaptersWithQueue(TRUNCATED_QUEUE) });

  await user.press(getButton('Got it'));

  const { services } = await createServicesFixture({}, adapters);
  expect(services.stores.deviceState.getState().hasLostMutations).toBe(false);
});
