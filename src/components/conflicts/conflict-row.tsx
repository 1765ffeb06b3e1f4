import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Conflict } from '../../domain/conflicts/conflicts';
import { formatLongDate } from '../../domain/dates';
import { SectionHeader } from '../shared';
import { ConflictCard } from './conflict-card';
import { useStyles } from './conflict-row.styles';

interface ConflictRowProps {
  conflict: Conflict;
  previousConflict: Conflict | undefined;
}

/** The first conflict of a day carries the day's heading. */
export function ConflictRow({ conflict, previousConflict }: ConflictRowProps): ReactElement {
  const startAt = new Date(conflict.overlap.startMs);
  const isFirstOfDay = !previousConflict || !isSameDay(previousConflict.overlap.startMs, startAt);
  return (
    <View style={useStyles().row}>
      {isFirstOfDay && <SectionHeader title={formatLongDate(startAt)} />}
      <ConflictCard conflict={conflict} />
    </View>
  );
}
