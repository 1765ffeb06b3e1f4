import { addDays, addWeeks, isSameDay, max, parseISO, startOfDay, startOfISOWeek } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { useController, useWatch } from 'react-hook-form';

import { formatIsoDate } from '../../domain/dates';
import {
  findFormRuleError,
  getRuleStartDate,
  type EditedRows,
  type EventFormValues,
} from '../../domain/events/event-form';
import {
  buildDefaultRule,
  formatRuleEnd,
  listRuleDates,
  normalizeRule,
  type RuleError,
} from '../../domain/events/recurrence';
import { getDateInEventZone } from '../../domain/events/time-zones';
import { formatCount, joinDetails } from '../../domain/text';
import type { DateRange, Event, RecurrenceRule } from '../../services/api/types';

interface RepeatField {
  rule: Required<RecurrenceRule> | null;
  startDate: Date;
  summary: string | undefined;
  error: RuleError | undefined;
  changeInterval: (intervalWeeks: number | null) => void;
  changeRule: (changes: Partial<RecurrenceRule>) => void;
  addSkippedRange: () => void;
  /** A null `range` removes the one at `index`. */
  replaceSkippedRange: (index: number, range: DateRange | null) => void;
}

/** "Until May 27 · 24 events". */
function formatSummary(rule: RecurrenceRule, start: Date, event: Event | undefined): string {
  const startDate = getRuleStartDate(rule, start, event);
  const dates = listRuleDates(rule, startDate);
  // A single event that is made to repeat keeps its own date, even on a weekday that the rule lacks.
  const hasExtraDate = event?.seriesId === null && !dates.some((date) => isSameDay(date, startDate));
  return joinDetails(formatRuleEnd(rule, start), formatCount(dates.length + (hasExtraDate ? 1 : 0), 'event'));
}

/** Proposes the first whole week after `startDate` and after every range. */
function buildNextRange(startDate: Date, ranges: DateRange[]): DateRange {
  const monday = addWeeks(startOfISOWeek(max([startDate, ...ranges.map(({ to }) => parseISO(to))])), 1);
  return { from: formatIsoDate(monday), to: formatIsoDate(addDays(monday, daysInWeek - 1)) };
}

export function useRepeatField({ event, savedRule }: EditedRows): RepeatField {
  const { field } = useController<EventFormValues, 'recurrenceRule'>({ name: 'recurrenceRule' });
  const start = useWatch<EventFormValues, 'start'>({ name: 'start' });
  const startDate = event ? getDateInEventZone(event, start) : startOfDay(start);
  const rule = field.value && normalizeRule(field.value);
  const ranges = rule?.skippedRanges ?? [];

  function changeRule(changes: Partial<RecurrenceRule>): void {
    field.onChange(normalizeRule({ ...(rule ?? savedRule ?? buildDefaultRule(startDate)), ...changes }));
  }

  return {
    rule,
    startDate,
    summary: rule ? formatSummary(rule, start, event) : undefined,
    error: rule ? findFormRuleError(rule, start, { event, savedRule }) : undefined,
    changeInterval: (intervalWeeks) => (intervalWeeks ? changeRule({ intervalWeeks }) : field.onChange(null)),
    changeRule,
    addSkippedRange: () => changeRule({ skippedRanges: [...ranges, buildNextRange(startDate, ranges)] }),
    replaceSkippedRange: (index, range) =>
      changeRule({ skippedRanges: ranges.slice(0, index).concat(range ?? [], ranges.slice(index + 1)) }),
  };
}
