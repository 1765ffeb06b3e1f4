import { createDemoDependencies } from '../../dev/demo';
import { createFakeAdapters } from '../../dev/fakes';

test.each([
  'secureStorage',
  'keyValueStorage',
  'calendar',
  'notifications',
  'backgroundTask',
  'connectivity',
] as const)('the demo does not use the device’s %s', (adapterName) => {
  const deviceAdapters = createFakeAdapters();

  const { adapters } = createDemoDependencies(deviceAdapters);

  expect(adapters[adapterName]).not.toBe(deviceAdapters[adapterName]);
});
