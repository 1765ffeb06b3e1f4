import { startOfDay } from 'date-fns';
import type { ReactElement } from 'react';

import { ConflictRow } from '../components/conflicts/conflict-row';
import { WeekStrip } from '../components/conflicts/week-strip';
import { Banner, EmptyState, RejectionList, StackListScreen } from '../components/shared';
import { formatLongDate } from '../domain/dates';
import { formatCount } from '../domain/text';
import { useConflicts } from '../hooks/conflicts/use-conflicts';
import type { ScreenProps } from '../navigation/routes';
import { MUTATION_NAMES } from '../sync/mutations/mutation-groups';

export function ConflictsScreen({ route }: ScreenProps<'Conflicts'>): ReactElement {
  const { days, weekStart, today, conflicts, laterConflicts, shiftPeriod, selectDate } = useConflicts(
    route.params.date,
  );
  const nextDate = laterConflicts[0] && startOfDay(laterConflicts[0].overlap.startMs);
  return (
    <StackListScreen
      title="Conflicts"
      isRefreshable
      data={conflicts}
      keyExtractor={(conflict) => conflict.id}
      renderItem={({ item, index }) => (
        <ConflictRow conflict={item} previousConflict={conflicts[index - 1]} />
      )}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          title="No conflicts this week"
          message="Nobody has to be in two places at once."
        />
      }
      ListFooterComponent={
        nextDate && (
          <Banner
            tone="danger"
            icon="git-compare-outline"
            message={`${formatCount(laterConflicts.length, 'conflict')} in the weeks after`}
            detail={`The next is on ${formatLongDate(nextDate)}`}
            onPress={() => selectDate(nextDate)}
          />
        )
      }
    >
      <RejectionList mutationNames={MUTATION_NAMES.schedule} />
      <WeekStrip days={days} weekStart={weekStart} today={today} onShift={shiftPeriod} />
    </StackListScreen>
  );
}
