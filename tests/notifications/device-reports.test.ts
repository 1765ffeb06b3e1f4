import { buildNotification } from '../support/builders';
import { createGrantedAdapters, flushPromises, startServices } from '../support/started-services';

const ACKNOWLEDGMENT_ROUTE = 'PUT /me/reminder-acknowledgments';
const ROWS = { notifications: [buildNotification()] };
const FIRST_VERSION = [{ id: 'notification-1', version: 1 }];

function listAcknowledgedSets(transport) {
  return transport.listRequests(ACKNOWLEDGMENT_ROUTE).map(({ body }) => body.reminders);
}

function listPushTokens(transport) {
  return transport.listRequests('PUT /me/device').map(({ body }) => body.pushToken);
}

function startWithPushToken() {
  const adapters = createGrantedAdapters();
  adapters.notifications.pushToken = { platform: 'ios', token: 'apns-token' };
  return startServices({}, adapters);
}

describe('acknowledgments', () => {
  test('sends a scheduled reminder once across idle polls', async () => {
    const { transport, pollChanges } = await startServices(ROWS);

    await pollChanges();

    expect(listAcknowledgedSets(transport)).toEqual([FIRST_VERSION]);
  });

  test('sends the same set again after an hour', async () => {
    const { transport, pollChanges } = await startServices(ROWS);
    jest.setSystemTime(new Date('2027-01-12T16:00:00Z'));

    await pollChanges();

    expect(listAcknowledgedSets(transport)).toEqual([FIRST_VERSION, FIRST_VERSION]);
  });

  test('retries a failed request after the next poll', async () => {
    const { transport, pollChanges } = await startServices(ROWS);
    jest.setSystemTime(new Date('2027-01-12T16:00:00Z'));
    transport.replyOnce(ACKNOWLEDGMENT_ROUTE, 'timeout');
    await pollChanges();

    await pollChanges();

    expect(listAcknowledgedSets(transport)).toHaveLength(3);
  });

  test('omits a reminder that was already due when it synced', async () => {
    const { transport } = await startServices({
      notifications: [buildNotification({ sendAt: '2027-01-12T14:59:59Z' })],
    });

    expect(listAcknowledgedSets(transport)).toEqual([[]]);
  });

  test('omits a reminder that the system refused', async () => {
    const adapters = createGrantedAdapters();
    jest.spyOn(adapters.notifications, 'scheduleNotification').mockRejectedValue(new Error('refused'));

    const { transport } = await startServices(ROWS, adapters);

    expect(listAcknowledgedSets(transport)).toEqual([[]]);
  });

  test('omits every reminder where delivery may be late', async () => {
    const adapters = createGrantedAdapters();
    adapters.notifications.hasExactDelivery = false;

    const { transport } = await startServices(ROWS, adapters);

    expect(listAcknowledgedSets(transport)).toEqual([[]]);
  });

  test('keeps a reminder that has fired when the set changes', async () => {
    const { adapters, transport, publishRows } = await startServices(ROWS);
    jest.setSystemTime(new Date('2027-01-12T21:25:01Z'));
    adapters.notifications.scheduled = [];

    await publishRows({
      notifications: [buildNotification({ id: 'later', sendAt: '2027-01-12T22:00:00Z' })],
    });

    expect(listAcknowledgedSets(transport).at(-1)).toEqual([...FIRST_VERSION, { id: 'later', version: 1 }]);
  });

  test('empties the set when the permission is lost', async () => {
    const { adapters, transport, resumeApp } = await startServices(ROWS);
    adapters.notifications.permission = 'denied';

    await resumeApp();

    expect(listAcknowledgedSets(transport)).toEqual([FIRST_VERSION, []]);
  });
});

describe('push token', () => {
  test('registers once across resumes', async () => {
    const { transport, resumeApp } = await startWithPushToken();

    await resumeApp();

    expect(listPushTokens(transport)).toEqual(['apns-token']);
  });

  test('unregisters when the permission is lost', async () => {
    const { adapters, transport, resumeApp } = await startWithPushToken();
    adapters.notifications.permission = 'denied';

    await resumeApp();

    expect(listPushTokens(transport)).toEqual(['apns-token', null]);
  });

  test('registers again after a new sign-in', async () => {
    const { services, transport } = await startWithPushToken();
    await services.signOut();

    await services.signIn('dana@example.com', '123456');
    await flushPromises();

    expect(listPushTokens(transport)).toEqual(['apns-token', 'apns-token']);
  });
});
