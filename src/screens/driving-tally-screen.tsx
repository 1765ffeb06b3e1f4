import { useState, type ReactElement } from 'react';

import { DrivingTally } from '../components/rotations/driving-tally';
import { MissingItemScreen, PageHeading, SegmentedControl, StackScreen } from '../components/shared';
import { listTallyEvents, type TallyPeriod } from '../domain/rotations/driving-tally';
import { useRowSelector } from '../hooks/data/use-row-selector';
import { useToday } from '../hooks/device/use-today';
import type { ScreenProps } from '../navigation/routes';

const PERIOD_OPTIONS: { value: TallyPeriod; label: string }[] = [
  { value: 'year', label: 'Since a year ago' },
  { value: 'month', label: 'This month' },
];

export function DrivingTallyScreen({ route }: ScreenProps<'DrivingTally'>): ReactElement {
  const { circleId } = route.params;
  const today = useToday();
  const [period, setPeriod] = useState<TallyPeriod>('year');
  const circle = useRowSelector((rows) => rows.getRow('circles', circleId));
  const events = useRowSelector((rows) => listTallyEvents(rows, period, today));
  if (!circle) return <MissingItemScreen itemId={circleId} itemName="circle" />;
  return (
    <StackScreen title="Driving tally" isRefreshable>
      <PageHeading title={circle.name} subtitle="Each drop-off and each pick-up is one drive." />
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      <DrivingTally circleId={circleId} events={events} />
    </StackScreen>
  );
}
