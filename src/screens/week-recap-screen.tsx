import type { ReactElement } from 'react';

import {
  Button,
  Chip,
  Column,
  EmptyState,
  IconButton,
  PageHeading,
  RejectionList,
  Row,
  SegmentedControl,
  StackListScreen,
  StatusPill,
} from '../components/shared';
import { RecapDaySection } from '../components/week-recap/recap-day-section';
import { formatCount } from '../domain/text';
import { useWeekRecap } from '../hooks/drives/use-week-recap';
import type { ScreenProps } from '../navigation/routes';
import { MUTATION_NAMES } from '../sync/mutations/mutation-groups';

const WEEK_OPTIONS = [
  { value: 0, label: 'This week' },
  { value: 1, label: 'Next week' },
];
const SCOPE_OPTIONS = [
  { value: 'everyone', label: 'Everyone’s' },
  { value: 'mine', label: 'Mine' },
] as const;

export function WeekRecapScreen({ route, navigation }: ScreenProps<'WeekRecap'>): ReactElement {
  const { recap, weekOffset, setWeekOffset, setScope, textRecap, shareRecap } = useWeekRecap(
    route.params?.weekOffset,
  );
  const footer = (
    <Row gap="sm">
      <Column flex={1}>
        <Button label="Text the recap" icon="chatbubble-outline" size="large" onPress={textRecap} />
      </Column>
      <IconButton icon="share-outline" label="Share the recap" onPress={shareRecap} />
    </Row>
  );
  const emptyState =
    recap.scope === 'mine' ? (
      <EmptyState icon="cafe-outline" title="You’re not driving" message="Drives you take will show up here.">
        <Button label="See everyone’s drives" variant="tonal" onPress={() => setScope('everyone')} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="car-outline"
        title="No drives that week"
        message="Each event gets a drop-off and a pick-up."
      >
        <Button label="Add an event" variant="tonal" onPress={() => navigation.navigate('EventEditor', {})} />
      </EmptyState>
    );
  return (
    <StackListScreen
      title="Week recap"
      footer={recap.days.length > 0 && footer}
      isRefreshable
      data={recap.days}
      keyExtractor={(day) => day.date.toISOString()}
      renderItem={({ item }) => <RecapDaySection day={item} />}
      emptyState={emptyState}
    >
      <RejectionList mutationNames={MUTATION_NAMES.schedule} />
      <SegmentedControl label="Week" options={WEEK_OPTIONS} value={weekOffset} onChange={setWeekOffset} />
      <PageHeading
        title={recap.rangeText}
        subtitle={formatCount(recap.driveCount, 'drive')}
        trailing={
          recap.unsettledCount > 0 && (
            <StatusPill label={`${recap.unsettledCount} not settled`} icon="alert-circle" tone="warning" />
          )
        }
      />
      <Row role="radiogroup" aria-label="Whose drives" gap="sm">
        {SCOPE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === recap.scope}
            onPress={() => setScope(value)}
          />
        ))}
      </Row>
    </StackListScreen>
  );
}
