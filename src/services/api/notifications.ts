import type { SendRequest } from './client';
import type * as Api from './types';

/** Stores the push token of the signed-in device. */
export function registerDevice(
  send: SendRequest,
  { input }: { input: Api.RegisterDeviceInput },
): Promise<void> {
  return send({ method: 'PUT', url: '/me/device', data: input });
}

/** Replaces the set of reminders that this device will fire itself. */
export function replaceReminderAcknowledgments(
  send: SendRequest,
  { input }: { input: Api.ReplaceReminderAcknowledgmentsInput },
): Promise<void> {
  return send({ method: 'PUT', url: '/me/reminder-acknowledgments', data: input });
}

/** Sets readAt on the caller's given notifications. */
export function markNotificationsRead(
  send: SendRequest,
  { input }: { input: Api.MarkNotificationsReadInput },
): Promise<void> {
  return send({ method: 'POST', url: '/notifications/read', data: input });
}
