import { format } from 'date-fns';
import { useMemo, useState } from 'react';

import { listAgendaItems, type AgendaItem } from '../../domain/calendar/agenda';
import { listCalendarDays, listFilterKids, type CalendarDay } from '../../domain/calendar/calendar';
import type { CalendarViewer } from '../../domain/calendar/calendar-markers';
import { getPeriodStart, getVisibleRange, type CalendarPeriod } from '../../domain/calendar/calendar-period';
import { listCircles } from '../../domain/circles/people';
import { formatIsoDate, formatWeekRange } from '../../domain/dates';
import { formatNameList } from '../../domain/names';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Kid } from '../../services/api/types';
import { useCurrentUser } from '../data/use-current-user';
import { useRows } from '../data/use-rows';
import { useLocale } from '../device/use-locale';
import { useSelectedDate, type DateSelection } from './use-selected-date';

export interface Calendar extends DateSelection {
  overline: string;
  title: string;
  period: CalendarPeriod;
  setPeriod: (period: CalendarPeriod) => void;
  filterKids: Kid[];
  viewer: CalendarViewer;
  setProfileId: (profileId: string | undefined) => void;
  days: CalendarDay[];
  agendaItems: AgendaItem[];
  /** Opens the editor on the selected day. */
  addEvent: () => void;
}

export function useCalendar(): Calendar {
  const navigation = useAppNavigation();
  const rows = useRows();
  const userId = useCurrentUser().id;
  const locale = useLocale();
  const [period, setPeriod] = useState<CalendarPeriod>('month');
  const [pickedProfileId, setProfileId] = useState<string>();
  const selection = useSelectedDate(period);
  const { today, selectedDate } = selection;

  const filterKids = useMemo(() => listFilterKids(rows, userId), [rows, userId]);
  // The filter ends when its kid leaves the user's circles.
  const profileId = filterKids.find((kid) => kid.profileId === pickedProfileId)?.profileId;
  // As a number, it lets a tap on another day of the period reuse the derived days.
  const periodStartMs = getPeriodStart(period, selectedDate, 0, locale).getTime();
  const days = useMemo(
    () =>
      listCalendarDays(rows, {
        userId,
        today,
        profileId,
        ...getVisibleRange(period, new Date(periodStartMs), locale),
      }),
    [rows, userId, today, profileId, period, periodStartMs, locale],
  );

  return {
    ...selection,
    overline: formatNameList(listCircles(rows).map((circle) => circle.name)),
    title: period === 'month' ? format(selectedDate, 'MMMM yyyy') : formatWeekRange(new Date(periodStartMs)),
    period,
    setPeriod,
    filterKids,
    viewer: { userId, profileId },
    setProfileId,
    days,
    agendaItems: listAgendaItems(days, selectedDate, period),
    addEvent: () => navigation.navigate('EventEditor', { date: formatIsoDate(selectedDate) }),
  };
}
