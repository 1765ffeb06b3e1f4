import type { ReactElement } from 'react';

import { InviteCard } from '../components/circle/invite-card';
import { CommitmentsSection } from '../components/hub/commitments-section';
import { HubEmptyState } from '../components/hub/hub-empty-state';
import { HubHeaderActions } from '../components/hub/hub-header-actions';
import { OpenDriveCard } from '../components/hub/open-drive-card';
import { WeekDrivesSection } from '../components/hub/week-drives-section';
import { Banner, RejectionList, TabScreen } from '../components/shared';
import { useHub } from '../hooks/use-hub';

export function HubScreen(): ReactElement {
  const { now, overline, title, isEmpty, openDrives, commitments, weekDrives, circlesToInviteTo } = useHub();
  return (
    <TabScreen heroSize="tall" overline={overline} title={title} actions={<HubHeaderActions />}>
      <RejectionList />
      {isEmpty && <HubEmptyState />}
      {!isEmpty && openDrives.length === 0 && (
        <Banner icon="checkmark-circle" message="Nothing needs you today" />
      )}
      {openDrives.map((drive) => (
        <OpenDriveCard key={drive.slot.id} drive={drive} now={now} />
      ))}
      <CommitmentsSection drives={commitments} now={now} />
      <WeekDrivesSection drives={weekDrives} />
      {circlesToInviteTo.map((circle) => (
        <InviteCard key={circle.id} circle={circle} />
      ))}
    </TabScreen>
  );
}
