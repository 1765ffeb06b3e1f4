import type { ReactElement } from 'react';

import { useNotificationPermission } from '../../hooks/notifications/use-notification-permission';
import { Banner } from '../shared';

/** The app cannot read Android's exact-alarm setting, so this stays after the user has allowed it. */
export function ExactAlarmBanner(): ReactElement | null {
  const { permission, openExactAlarmSettings } = useNotificationPermission();
  if (permission !== 'granted' || !openExactAlarmSettings) return null;
  return (
    <Banner
      icon="alarm-outline"
      message="Check “Alarms & reminders”"
      detail="Unless it’s allowed, Android can hold a reminder for up to an hour. We send a backup too, so you may get two."
      onPress={openExactAlarmSettings}
    />
  );
}
