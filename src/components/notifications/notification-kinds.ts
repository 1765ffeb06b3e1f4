import type { NotificationKind } from '../../services/api/types';
import type { Tone } from '../../theme';
import type { IconName } from '../shared';

interface KindAppearance {
  title: string;
  description: string;
  icon: IconName;
  tone?: Tone;
}

export const KIND_APPEARANCES: Record<NotificationKind, KindAppearance> = {
  drive_reminder: {
    title: 'My drives',
    description: 'An hour before you need to leave',
    icon: 'car-outline',
  },
  duty_reminder: { title: 'My signups', description: 'The evening before your turn', icon: 'basket-outline' },
  weekly_overview: { title: 'The week ahead', description: 'Every Sunday evening', icon: 'calendar-outline' },
  needs_driver: {
    title: 'Needs a driver',
    description: 'Your kid’s ride is under two days away and not settled',
    icon: 'alert-circle-outline',
    tone: 'warning',
  },
  coverage_requested: {
    title: 'Cover requests',
    description: 'Someone asks you to drive',
    icon: 'hand-left-outline',
    tone: 'warning',
  },
  coverage_accepted: {
    title: 'Cover found',
    description: 'Someone takes over a drive',
    icon: 'checkmark-circle-outline',
  },
  driver_changed: {
    title: 'Driver changes',
    description: 'On your drives and your kids’ rides',
    icon: 'swap-horizontal-outline',
  },
  schedule_changed: {
    title: 'Schedule changes',
    description: 'An event moves or is cancelled',
    icon: 'time-outline',
  },
  member_joined: {
    title: 'New members',
    description: 'Someone joins, or you become the organizer',
    icon: 'person-add-outline',
  },
};

export const KIND_GROUPS: readonly { title: string; kinds: readonly NotificationKind[] }[] = [
  { title: 'Reminders', kinds: ['drive_reminder', 'duty_reminder', 'weekly_overview'] },
  { title: 'Finding a driver', kinds: ['needs_driver', 'coverage_requested', 'coverage_accepted'] },
  { title: 'Changes', kinds: ['driver_changed', 'schedule_changed', 'member_joined'] },
];
