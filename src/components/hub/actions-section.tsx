import type { ReactElement } from 'react';

import type { HubAction } from '../../domain/hub/action-types';
import { usePagedItems } from '../../hooks/use-paged-items';
import { Column, DoubleTapGuard, ShowMoreButton } from '../shared';
import { NewGamesBanner } from '../signups/new-games-banner';
import { CoverageRequestCard, UnansweredDrivesCard, UnsettledDriveCard } from './drive-action-cards';
import { TimeNotSetCard, UnseatedKidsCard } from './event-action-cards';
import { FailingFeedCard } from './failing-feed-card';
import { RotationDrivesCard } from './rotation-drives-card';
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
    case 'newGames':
      return <NewGamesBanner sheet={action.sheet} games={action.games} />;
    case 'failingFeed':
      return <FailingFeedCard feed={action.feed} />;
  }
}

/** Returns an id for each row of the card that has its own buttons. */
function listRowIds(action: HubAction): string[] {
  if (action.kind === 'unclaimedDuties') return action.duties.map(({ slot }) => slot.id);
  return action.kind === 'unansweredDrives' ? action.drives.map(({ slot }) => slot.id) : [action.id];
}

/** Ignores taps just after its rows move, so that a double tap cannot also take the next drive. */
export function ActionsSection({ actions }: { actions: HubAction[] }): ReactElement | null {
  const pagedActions = usePagedItems(actions, PAGE_SIZE);
  if (actions.length === 0) return null;
  return (
    <Column>
      {pagedActions.visibleItems.map((action) => (
        <HubActionCard key={action.id} action={action} />
      ))}
      <ShowMoreButton items={pagedActions} pluralNoun="things" />
      <DoubleTapGuard key={actions.flatMap(listRowIds).join()} />
    </Column>
  );
}
