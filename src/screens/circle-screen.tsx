import type { ReactElement } from 'react';

import { CircleLinks } from '../components/circle/circle-links';
import { CircleManagement } from '../components/circle/circle-management';
import { CircleSwitcher } from '../components/circle/circle-switcher';
import { InviteCard } from '../components/circle/invite-card';
import { KidsSection } from '../components/circle/kids-section';
import { MembersSection } from '../components/circle/members-section';
import { StandInsSection } from '../components/circle/stand-ins-section';
import { IconButton, RejectionList, SectionHeader, TabScreen } from '../components/shared';
import { useCircleTab } from '../hooks/circles/use-circle-tab';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { MUTATION_NAMES } from '../sync/mutations/mutation-groups';

export function CircleScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const circleTab = useCircleTab();
  if (!circleTab) return null;
  const { circle, kids, members, selectCircle } = circleTab;
  return (
    // The key scrolls to the top when the circle changes, so that Leave circle is not under the thumb again.
    <TabScreen
      key={circle.id}
      overline="Your circle"
      title={circle.name}
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <RejectionList mutationNames={MUTATION_NAMES.circles} />
      <CircleSwitcher circleId={circle.id} onChange={selectCircle} />
      <KidsSection circle={circle} kids={kids} />
      <MembersSection circle={circle} members={members} kids={kids} />
      <StandInsSection circleId={circle.id} />
      <SectionHeader title="Planning" />
      <CircleLinks circleId={circle.id} />
      <SectionHeader title="More" />
      <InviteCard circle={circle} />
      <CircleManagement circle={circle} />
    </TabScreen>
  );
}
