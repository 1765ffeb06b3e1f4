import type { ReactElement } from 'react';

import type { HubAction } from '../../domain/hub-actions';
import { usePagedItems } from '../../hooks/use-paged-items';
import { CoverageRequestCard, UnansweredDrivesCard, UnsettledDriveCard } from './drive-action-cards';
import { TimeNotSetCard, UnseatedKidsCard } from './event-action-cards';
import { FailingFeedCard } from './failing-feed-card';
import { RotationDrivesCard } from './rotation-drives-card';
import { ShowMoreButton } from './show-more-button';
import { StandInNoticeCard } from './stand-in-notice-card';
import { UnclaimedDutiesCard } from './unclaimed-duties-card';

const PAGE_SIZE = 5;

function HubActionCard({ action }: { action: HubAction }): ReactElement {
  switch (action.kind) {
    case 'coverageRequest':
      return <CoverageRequestCard drive={action.drive} request={action.request} />;
    case 'unsettledDrive':
      return <UnsettledDriveCard drive={action.drive} isMine={action.isMine} />;
    case 'unansweredDrives':
      return <UnansweredDrivesCard drives={action.drives} dueAt={action.dueAt} />;
    case 'rotationDrives':
      return <RotationDrivesCard action={action} />;
    case 'standInNotice':
      return <StandInNoticeCard action={action} />;
    case 'unseatedKids':
      return <UnseatedKidsCard action={action} />;
    case 'timeNotSet':
      return <TimeNotSetCard action={action} />;
    case 'unclaimedDuties':
      return <UnclaimedDutiesCard action={action} />;
    case 'failingFeed':
      return <FailingFeedCard feed={action.feed} />;
  }
}

export function ActionsSection({ actions }: { actions: HubAction[] }): ReactElement {
  const pagedActions = usePagedItems(actions, PAGE_SIZE);
  return (
    <>
      {pagedActions.visibleItems.map((action) => (
        <HubActionCard key={action.id} action={action} />
      ))}
      <ShowMoreButton items={pagedActions} pluralNoun="things" />
    </>
  );
}
