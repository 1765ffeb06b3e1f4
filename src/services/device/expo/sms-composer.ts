import * as SMS from 'expo-sms';

import type { SmsComposer } from '../sharing';

export function createSmsComposer(): SmsComposer {
  let isComposerOpen = false;

  return {
    async composeMessage({ recipients, body }) {
      // iOS throws on a concurrent call, which a double tap would cause.
      if (isComposerOpen) return;
      isComposerOpen = true;
      try {
        await SMS.sendSMSAsync(recipients, body);
      } finally {
        isComposerOpen = false;
      }
    },
  };
}
