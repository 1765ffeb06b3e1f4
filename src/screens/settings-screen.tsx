import type { ReactElement } from 'react';

import { AccountSection } from '../components/settings/account-section';
import { PlanSection } from '../components/settings/plan-section';
import { ProfileCard } from '../components/settings/profile-card';
import { RemindersSection } from '../components/settings/reminders-section';
import { RejectionList, StackScreen } from '../components/shared';
import { useCurrentUser } from '../hooks/data/use-current-user';

export function SettingsScreen(): ReactElement {
  const user = useCurrentUser();
  return (
    <StackScreen title="Settings">
      <RejectionList itemId={user.id} />
      <ProfileCard user={user} />
      <RemindersSection user={user} />
      <PlanSection />
      <AccountSection email={user.email} />
    </StackScreen>
  );
}
