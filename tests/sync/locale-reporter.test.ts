import { buildUser } from '../support/builders';
import { startServices } from '../support/started-services';

test('sends the device’s settings after sign-in', async () => {
  const { transport } = await startServices({
    users: [buildUser({ timeZone: 'Europe/Berlin', uses24HourClock: true })],
  });

  expect(transport.listBodies('PATCH /me')).toEqual([
    { timeZone: 'America/Chicago', uses24HourClock: false },
  ]);
});

test('does not overwrite the time zone that another device stored, across a restart', async () => {
  const { transport, publishRows, restartApp } = await startServices();

  await publishRows({ users: [buildUser({ timeZone: 'America/Denver' })] });
  await restartApp();

  expect(transport.listBodies('PATCH /me')).toEqual([]);
});

test('sends only the setting that changed on this device', async () => {
  const { adapters, transport, publishRows, resumeApp } = await startServices();
  await publishRows({ users: [buildUser({ timeZone: 'America/Denver' })] });
  adapters.locale.settings.uses24HourClock = true;

  await resumeApp();

  expect(transport.listBodies('PATCH /me')).toEqual([{ uses24HourClock: true }]);
});
