// The server expands a series. The app applies the same rules to count its dates and to validate a rule.
import {
  addDays,
  addWeeks,
  addYears,
  differenceInCalendarISOWeeks,
  format,
  getISODay,
  isSameYear,
  parseISO,
} from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import type { RecurrenceRule } from '../../services/api/types';
import { formatIsoDate, formatWeekdays, listSevenDates } from '../dates';

const MAX_SERIES_YEARS = 2;
const DEFAULT_SERIES_WEEKS = 12;

export interface RuleError {
  field: 'weekdays' | 'until';
  message: string;
}

export function buildDefaultRule(startDate: Date): RecurrenceRule {
  return {
    weekdays: [getISODay(startDate)],
    until: formatIsoDate(addWeeks(startDate, DEFAULT_SERIES_WEEKS)),
  };
}

/** A rule whose only weekday is that of `oldStart` takes the weekday of `newStart`. */
export function moveRuleStart(rule: RecurrenceRule, oldStart: Date, newStart: Date): RecurrenceRule {
  const followsStart = rule.weekdays.every((weekday) => weekday === getISODay(oldStart));
  return followsStart ? { ...rule, weekdays: [getISODay(newStart)] } : rule;
}

/** Gives equal rules equal JSON. */
export function normalizeRule(rule: RecurrenceRule): Required<RecurrenceRule> {
  const { weekdays, until, intervalWeeks = 1, skippedRanges = [] } = rule;
  return {
    weekdays: [...weekdays].sort(),
    until,
    intervalWeeks,
    skippedRanges: skippedRanges.map(({ from, to }) => ({ from, to })),
  };
}

export function getMaxUntilDate(startDate: Date): Date {
  return addYears(startDate, MAX_SERIES_YEARS);
}

/** Returns the first of the rule's weekdays from `date` on, or `date` when the rule has none. */
export function getFirstWeekdayDate({ weekdays }: RecurrenceRule, date: Date): Date {
  return listSevenDates(date).find((candidate) => weekdays.includes(getISODay(candidate))) ?? date;
}

/** Lists local midnights from `firstDate` on. The Monday-to-Sunday week of `startDate` is an active one. */
export function listRuleDates(rule: RecurrenceRule, startDate: Date, firstDate = startDate): Date[] {
  const { weekdays, until, intervalWeeks, skippedRanges } = normalizeRule(rule);
  const untilDate = parseISO(until);
  const maxDate = getMaxUntilDate(startDate);
  const dates = [];
  for (let date = firstDate; date <= untilDate && date <= maxDate; date = addDays(date, 1)) {
    if (!weekdays.includes(getISODay(date))) continue;
    const isoDate = formatIsoDate(date);
    const isActiveWeek = differenceInCalendarISOWeeks(date, startDate) % intervalWeeks === 0;
    const isSkipped = skippedRanges.some(({ from, to }) => from <= isoDate && isoDate <= to);
    if (isActiveWeek && !isSkipped) dates.push(date);
  }
  return dates;
}

export function findRuleError(rule: RecurrenceRule, startDate: Date): RuleError | undefined {
  if (rule.weekdays.length === 0) return { field: 'weekdays', message: 'Choose at least one day.' };
  if (parseISO(rule.until) > getMaxUntilDate(startDate))
    return { field: 'until', message: `An event can repeat for up to ${MAX_SERIES_YEARS} years.` };
  if (listRuleDates(rule, startDate).length === 0)
    return { field: 'until', message: 'None of the chosen days falls between the start and this date.' };
  return undefined;
}

/** "Every Tue, Thu", "Every second Sat" or "Every weekday". */
export function formatRuleDays(rule: RecurrenceRule): string {
  const { weekdays, intervalWeeks } = normalizeRule(rule);
  const names = formatWeekdays(weekdays);
  if (intervalWeeks === 2) return `Every second ${names}`;
  if (weekdays.length === daysInWeek) return 'Every day';
  return names === 'Mon, Tue, Wed, Thu, Fri' ? 'Every weekday' : `Every ${names}`;
}

/** "Until May 27", with the year when it is not that of `referenceDate`. */
export function formatRuleEnd({ until }: RecurrenceRule, referenceDate: Date): string {
  const untilDate = parseISO(until);
  return `Until ${format(untilDate, isSameYear(untilDate, referenceDate) ? 'MMM d' : 'MMM d, yyyy')}`;
}

/** "Skips Mar 15 – Mar 19, Apr 2". Returns undefined when the rule skips nothing. */
export function formatSkippedRanges({ skippedRanges = [] }: RecurrenceRule): string | undefined {
  const formatDay = (date: string): string => format(parseISO(date), 'MMM\u00A0d');
  const ranges = skippedRanges.map(({ from, to }) =>
    from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`,
  );
  return ranges.length > 0 ? `Skips ${ranges.join(', ')}` : undefined;
}
