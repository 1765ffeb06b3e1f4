import { useState, type ReactElement } from 'react';

import {
  Button,
  EmptyState,
  IconButton,
  RejectionList,
  SegmentedControl,
  TabListScreen,
} from '../components/shared';
import { SheetCard } from '../components/signups/sheet-card';
import { listActiveSheets, listFinishedSheets } from '../domain/signups/signups';
import { useCurrentUser } from '../hooks/data/use-current-user';
import { useRows } from '../hooks/data/use-rows';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { MUTATION_NAMES } from '../sync/mutations/mutation-groups';

const FILTER_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'finished', label: 'Finished' },
] as const;

function NoActiveSheets(): ReactElement {
  const navigation = useAppNavigation();
  const feed = useRows()
    .listRows('scheduleFeeds')
    .find(({ gameCount }) => gameCount > 0);
  return (
    <EmptyState
      icon="basket-outline"
      title="Who’s bringing snacks?"
      message="Make a sheet and text its link. Anyone on the team can claim a slot, with no app or account."
    >
      <Button label="Make a sheet" size="large" onPress={() => navigation.navigate('SheetEditor', {})} />
      {feed && (
        <Button
          label="Import a season"
          size="large"
          variant="outline"
          onPress={() => navigation.navigate('SeasonImport', { circleId: feed.circleId })}
        />
      )}
    </EmptyState>
  );
}

function NoFinishedSheets(): ReactElement {
  return (
    <EmptyState
      icon="archive-outline"
      title="No finished sheets"
      message="When a sheet is closed, it’s kept here with everyone who signed up."
    />
  );
}

export function SignupsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const rows = useRows();
  const user = useCurrentUser();
  const [filter, setFilter] = useState<'active' | 'finished'>('active');
  return (
    <TabListScreen
      overline="Snacks, potlucks and more"
      title="Signups"
      actions={
        <IconButton icon="add" label="New sheet" onPress={() => navigation.navigate('SheetEditor', {})} />
      }
      data={filter === 'active' ? listActiveSheets(rows, user.id) : listFinishedSheets(rows)}
      keyExtractor={(sheet) => sheet.id}
      renderItem={({ item }) => <SheetCard sheet={item} />}
      emptyState={filter === 'active' ? <NoActiveSheets /> : <NoFinishedSheets />}
    >
      <RejectionList mutationNames={MUTATION_NAMES.signups} />
      <SegmentedControl label="Sheets" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
    </TabListScreen>
  );
}
