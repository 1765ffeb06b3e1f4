import { sendSMSAsync } from 'expo-sms';

import { createSmsComposer } from '../../src/services/device/expo/sms-composer';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));

const draft = { recipients: ['+13125550142'], body: '5 minutes away' };

beforeEach(() => jest.resetAllMocks());

test('opens one composer for two concurrent calls', async () => {
  const composer = createSmsComposer();

  await Promise.all([composer.composeMessage(draft), composer.composeMessage(draft)]);

  expect(jest.mocked(sendSMSAsync).mock.calls).toEqual([[['+13125550142'], '5 minutes away']]);
});

test('opens the composer again after a failure', async () => {
  const composer = createSmsComposer();
  jest.mocked(sendSMSAsync).mockRejectedValueOnce(new Error('No messaging application available'));
  await expect(composer.composeMessage(draft)).rejects.toThrow('No messaging application available');

  await composer.composeMessage(draft);

  expect(sendSMSAsync).toHaveBeenCalledTimes(2);
});
