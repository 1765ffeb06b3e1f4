import { isSunday } from 'date-fns';

import type { AppServices } from '../app-services';
import type { Unsubscribe } from '../services/device/subscription';
import { openRoute } from './navigation-ref';
import type { AppRoute } from './routes';

/** `targetType` is a string because a newer server can push a type that this build does not know. */
interface NotificationTarget {
  targetType?: string;
  targetId?: string | null;
}

function getTargetRoute({ targetType, targetId }: NotificationTarget): AppRoute {
  if (targetType === 'event' && targetId) return { name: 'EventDetail', params: { eventId: targetId } };
  if (targetType === 'sheet' && targetId) return { name: 'SignupSheet', params: { sheetId: targetId } };
  if (targetType === 'circle' && targetId) {
    return { name: 'Tabs', params: { screen: 'Circle', params: { circleId: targetId } } };
  }
  // The overview is sent on Sunday, about the week that starts the next day.
  if (targetType === 'week_recap')
    return { name: 'WeekRecap', params: { weekOffset: isSunday(new Date()) ? 1 : 0 } };
  return { name: 'Tabs', params: { screen: 'Hub' } };
}

export function openNotificationTarget(target: NotificationTarget): void {
  openRoute(getTargetRoute(target));
}

/** Opens the item of each tapped notification, including the one that launched the app, and marks it read. */
export function subscribeToNotificationTaps(services: AppServices): Unsubscribe {
  return services.adapters.notifications.subscribeToTaps(async ({ notificationId, targetType, targetId }) => {
    openNotificationTarget({ targetType, targetId });
    await services.hydrateStores();
    if (notificationId && services.stores.auth.getState().user) {
      services.mutate('markNotificationsRead', { input: { ids: [notificationId] } });
    }
  });
}
