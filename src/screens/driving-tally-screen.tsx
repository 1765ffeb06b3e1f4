import { endOfMonth, startOfMonth } from 'date-fns';
import { useState, type ReactElement } from 'react';

import { DrivingTally } from '../components/rotations/driving-tally';
import { MissingItemScreen, PageHeading, SegmentedControl, StackScreen } from '../components/shared';
import { useRowSelector } from '../hooks/use-row-selector';
import { useToday } from '../hooks/use-today';
import type { ScreenProps } from '../navigation/routes';

type Period = 'allTime' | 'month';

const PERIOD_OPTIONS: { value: Period; label: string }[] = [
  { value: 'allTime', label: 'All time' },
  { value: 'month', label: 'This month' },
];

export function DrivingTallyScreen({ route }: ScreenProps<'DrivingTally'>): ReactElement {
  const { circleId } = route.params;
  const today = useToday();
  const [period, setPeriod] = useState<Period>('allTime');
  const circle = useRowSelector((rows) => rows.getRow('circles', circleId));
  const events = useRowSelector((rows) =>
    period === 'month'
      ? rows.listEventsInRange(startOfMonth(today), endOfMonth(today))
      : rows.listRowsBy('events', 'circleId', circleId),
  );
  if (!circle) return <MissingItemScreen itemId={circleId} itemName="circle" />;
  return (
    <StackScreen title="Driving tally" isRefreshable>
      <PageHeading title={circle.name} subtitle="Each drop-off and each pick-up is one drive." />
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      <DrivingTally circleId={circleId} events={events} />
    </StackScreen>
  );
}
