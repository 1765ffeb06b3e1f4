import { addDays, addMinutes, addWeeks, getISODay, parse } from 'date-fns';

import { formatIsoDate } from '../../../src/domain/dates';
import type { CreateEventInput, Event } from '../../../src/services/api/types';
import { runHandler } from '../handlers';
import type { HandlerContext } from '../operations';
import { requireRow } from '../scopes';

const SEASON_WEEK_COUNT = 10;

interface Activity {
  details: Pick<CreateEventInput, 'title' | 'type' | 'sport' | 'setting'>;
  venue: Pick<CreateEventInput, 'locationText' | 'lat' | 'lng'>;
  /** `dayOffsets` are the days of the first week, counted from today. */
  schedule: { dayOffsets: [number, ...number[]]; time: string; minutes: number; isWeekly: boolean };
}

export const SOCCER: Activity = {
  details: { title: 'Soccer practice', type: 'practice', sport: 'Soccer', setting: 'outdoor' },
  venue: { locationText: 'Juniper Park, Field 3', lat: 42.03, lng: -87.75 },
  schedule: { dayOffsets: [0, 2], time: '17:00', minutes: 90, isWeekly: true },
};

export const SWIM: Activity = {
  details: { title: 'Swim', type: 'practice', sport: 'Swimming', setting: 'indoor' },
  venue: { locationText: 'Lakeview Aquatic Center', lat: 41.93, lng: -87.65 },
  schedule: { dayOffsets: [1], time: '16:15', minutes: 60, isWeekly: true },
};

export const MATH_CLUB: Activity = {
  details: { title: 'Math club', type: 'school', setting: 'indoor' },
  venue: { locationText: 'Northside Elementary', lat: 41.99, lng: -87.7 },
  schedule: { dayOffsets: [2], time: '16:30', minutes: 60, isWeekly: false },
};

export const PIANO: Activity = {
  details: { title: 'Piano lesson', type: 'other', sport: 'Music', setting: 'indoor' },
  venue: { locationText: 'Harmony Music School', lat: 41.95, lng: -87.73 },
  schedule: { dayOffsets: [3], time: '15:45', minutes: 45, isWeekly: true },
};

export const GYMNASTICS: Activity = {
  details: { title: 'Gymnastics', type: 'practice', sport: 'Gymnastics', setting: 'indoor' },
  venue: { locationText: 'Tumble Town', lat: 42.01, lng: -87.68 },
  schedule: { dayOffsets: [4], time: '18:45', minutes: 60, isWeekly: true },
};

/** Returns the activity's first event. */
export function addActivity(
  creator: HandlerContext,
  circleId: string,
  { details, venue, schedule }: Activity,
  kidIds: string[],
): Event {
  const { rows, now } = creator;
  const start = parse(schedule.time, 'HH:mm', addDays(now, schedule.dayOffsets[0]));
  const weeklyRule = {
    weekdays: schedule.dayOffsets.map((dayOffset) => getISODay(addDays(now, dayOffset))),
    until: formatIsoDate(addWeeks(now, SEASON_WEEK_COUNT)),
  };
  const input = {
    ...details,
    ...venue,
    id: creator.generateId(),
    kidIds,
    start: start.toISOString(),
    end: addMinutes(start, schedule.minutes).toISOString(),
    timeZone: requireRow(rows, 'circles', circleId).timeZone,
    recurrenceRule: schedule.isWeekly ? weeklyRule : undefined,
  };
  runHandler(creator, 'createEvent', { circleId, input });
  return requireRow(rows, 'events', input.id);
}
