import type { ReactElement } from 'react';

import { InviteCard } from '../components/circle/invite-card';
import { ConflictBanner } from '../components/conflicts/conflict-banner';
import { ActionsSection } from '../components/hub/actions-section';
import { CancelledEventsSection } from '../components/hub/cancelled-events-section';
import { CoParentBanner } from '../components/hub/co-parent-banner';
import { CommitmentsSection } from '../components/hub/commitments-section';
import { EndingSeriesBanner } from '../components/hub/ending-series-banner';
import { FeedPromptBanner } from '../components/hub/feed-prompt-banner';
import { HubEmptyState } from '../components/hub/hub-empty-state';
import { LostMutationsBanner } from '../components/hub/lost-mutations-banner';
import { TodaySettledBanner } from '../components/hub/today-settled-banner';
import { WeekDrivesSection } from '../components/hub/week-drives-section';
import { NotificationBell } from '../components/notifications/notification-bell';
import { NotificationPermissionBanner } from '../components/notifications/notification-permission-banner';
import { RejectionList, TabScreen } from '../components/shared';
import { useHub } from '../hooks/hub/use-hub';

export function HubScreen(): ReactElement {
  const hub = useHub();
  return (
    <TabScreen heroSize="tall" overline={hub.overline} title={hub.title} actions={<NotificationBell />}>
      <LostMutationsBanner />
      <RejectionList />
      <NotificationPermissionBanner />
      <CoParentBanner now={hub.now} />
      {hub.feedPrompts.map(({ kid, feeds }) => (
        <FeedPromptBanner key={kid.id} kid={kid} feeds={feeds} />
      ))}
      <ConflictBanner conflicts={hub.conflicts} now={hub.now} />
      {hub.isEmpty && <HubEmptyState now={hub.now} />}
      {hub.isTodaySettled && <TodaySettledBanner unsettledTripCount={hub.unsettledTripCount} />}
      <ActionsSection actions={hub.actions} />
      {hub.endingSeriesEvents.map((event) => (
        <EndingSeriesBanner key={event.id} lastEvent={event} />
      ))}
      <CancelledEventsSection events={hub.cancelledEvents} now={hub.now} />
      <CommitmentsSection commitments={hub.commitments} now={hub.now} />
      <WeekDrivesSection trips={hub.weekTrips} />
      {hub.circlesToInviteTo.map((circle) => (
        <InviteCard key={circle.id} circle={circle} />
      ))}
    </TabScreen>
  );
}
