import type { ReactElement } from 'react';

import { CircleLinks } from '../components/circle/circle-links';
import { CircleSelect } from '../components/circle/circle-select';
import { InviteCard } from '../components/circle/invite-card';
import { KidsSection } from '../components/circle/kids-section';
import { MembersSection } from '../components/circle/members-section';
import { TabScreen } from '../components/shared';
import { useCircleTab } from '../hooks/use-circle-tab';

export function CircleScreen(): ReactElement | null {
  const circleTab = useCircleTab();
  if (!circleTab) return null;
  const { circle, kids, members, selectCircle } = circleTab;
  return (
    <TabScreen overline="Your circle" title={circle.name}>
      <CircleSelect circleId={circle.id} onChange={selectCircle} />
      <KidsSection circleId={circle.id} kids={kids} />
      <MembersSection members={members} kids={kids} />
      <InviteCard circle={circle} />
      <CircleLinks />
    </TabScreen>
  );
}
