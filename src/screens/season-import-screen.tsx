import type { ReactElement } from 'react';

import { SeasonImportForm } from '../components/season-import/season-import-form';
import { Button, EmptyState, MissingItemScreen, StackScreen } from '../components/shared';
import { findTeamFeed, listFeedsWithGames } from '../domain/signups/season-import';
import { useRows } from '../hooks/data/use-rows';
import type { ScreenProps } from '../navigation/routes';

export function SeasonImportScreen({ navigation, route }: ScreenProps<'SeasonImport'>): ReactElement {
  const { circleId, feedId, sheetId } = route.params;
  const rows = useRows();
  const sheet = rows.getRow('signupSheets', sheetId);
  if (sheetId && !sheet) return <MissingItemScreen itemId={sheetId} itemName="sheet" />;

  const feeds = listFeedsWithGames(rows, circleId);
  const preferredFeed =
    feeds.find(({ id }) => id === feedId) ?? (sheet && findTeamFeed(rows, feeds, sheet.teamId));
  const initialFeed = preferredFeed ?? feeds[0];
  if (initialFeed) return <SeasonImportForm feeds={feeds} initialFeed={initialFeed} sheet={sheet} />;
  return (
    <StackScreen title="Season import" isRefreshable>
      <EmptyState
        icon="sparkles-outline"
        title="No games to import yet"
        message="Add the team’s schedule feed first, and we’ll make a slot for every game day."
      >
        <Button
          label="Open schedule feeds"
          size="large"
          onPress={() => navigation.navigate('ScheduleFeeds', { circleId })}
        />
      </EmptyState>
    </StackScreen>
  );
}
