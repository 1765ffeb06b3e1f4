import type { ReactElement } from 'react';

import { formatConflictDay, formatDoubleBooking } from '../../domain/conflicts/conflict-text';
import type { Conflict } from '../../domain/conflicts/conflicts';
import { formatIsoDate } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Banner } from '../shared';

interface ConflictBannerProps {
  conflicts: Conflict[];
  /** Adds the first conflict's day, relative to this time. */
  now?: Date;
}

export function ConflictBanner({ conflicts, now }: ConflictBannerProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [conflict, ...otherConflicts] = conflicts;
  if (!conflict) return null;
  const date = formatIsoDate(new Date(conflict.overlap.startMs));
  return (
    <Banner
      tone="danger"
      icon="git-compare-outline"
      message={formatDoubleBooking(conflict) + (now ? ` ${formatConflictDay(conflict, now)}` : '')}
      detail={
        otherConflicts.length > 0 ? `and ${formatCount(otherConflicts.length, 'more conflict')}` : undefined
      }
      onPress={() => navigation.navigate('Conflicts', { date })}
    />
  );
}
