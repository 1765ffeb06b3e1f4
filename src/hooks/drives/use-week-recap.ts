import { addWeeks } from 'date-fns';
import { useMemo, useState } from 'react';

import {
  buildWeekRecap,
  formatRecapText,
  type RecapScope,
  type WeekRecap,
} from '../../domain/drives/week-recap';
import { useCurrentUser } from '../data/use-current-user';
import { useRows } from '../data/use-rows';
import { useComposeText } from '../device/use-compose-text';
import { useLocale } from '../device/use-locale';
import { useNow } from '../device/use-now';
import { useShareText } from '../device/use-share-text';

interface WeekRecapState {
  recap: WeekRecap;
  /** 0 is this week, and 1 is next week. */
  weekOffset: number;
  setWeekOffset: (weekOffset: number) => void;
  setScope: (scope: RecapScope) => void;
  textRecap: () => void;
  shareRecap: () => void;
}

export function useWeekRecap(initialWeekOffset = 0): WeekRecapState {
  const rows = useRows();
  const user = useCurrentUser();
  const now = useNow();
  const locale = useLocale();
  const composeText = useComposeText();
  const shareText = useShareText();
  const [weekOffset, setWeekOffset] = useState(initialWeekOffset);
  const [scope, setScope] = useState<RecapScope>('everyone');
  const recap = useMemo(
    () => buildWeekRecap(rows, addWeeks(now, weekOffset), scope, user.id, now),
    [rows, now, weekOffset, scope, user.id],
  );

  return {
    recap,
    weekOffset,
    setWeekOffset,
    setScope,
    textRecap: () => composeText({ recipients: [], body: formatRecapText(recap, locale) }),
    shareRecap: () => shareText(formatRecapText(recap, locale)),
  };
}
