import { addDays, addMinutes } from 'date-fns';
import { z } from 'zod';

import type { Event, ScheduleFeed, SignupSheet, SignupSlot } from '../../services/api/types';
import { listUniqueBy } from '../arrays';
import { formatIsoDate } from '../dates';
import { listCircleFeeds } from '../feeds/feeds';
import { compareByStart } from '../ordering';
import { canManageSheet } from '../permissions';
import type { RowView } from '../row-view';
import { sheetTitleSchema, slotLabelSchema } from './sheet-form';
import { SNACK_SHEET } from './sheet-starters';
import { listActiveSheets, listSheetSlots } from './signups';
import { findTeamByName, listManagedTeams, NEW_TEAM_ID, teamFieldsSchema } from './team-form';

/** The `sheetId` of a form whose sheet is yet to be created from `title`. */
export const NEW_SHEET_ID = 'new-sheet';

export const seasonImportSchema = teamFieldsSchema.safeExtend({
  sheetId: z.string(),
  title: sheetTitleSchema,
  label: slotLabelSchema,
  needed: z.number(),
});

export type SeasonImportValues = z.infer<typeof seasonImportSchema>;

export interface GameDay {
  /** `YYYY-MM-DD` at the venue. */
  date: string;
  /** More than one for a doubleheader. */
  games: Event[];
  hasSlot: boolean;
  isPast: boolean;
  /** Whether the sheet's last import of the feed offered this day. Undefined before the first import. */
  wasOffered: boolean | undefined;
}

function isActiveGame(event: Event): boolean {
  return event.type === 'game' && !event.cancelled;
}

function listGames(rows: RowView, feedId: string): Event[] {
  return rows.listRowsBy('events', 'feedId', feedId).filter(isActiveGame).sort(compareByStart);
}

function getVenueDate(event: Event): string {
  return addMinutes(event.start, event.utcOffsetMinutes).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Season Import gives every game of the feed a `teamId`, so a game without one was added since. */
function isNewGame(event: Event): boolean {
  return isActiveGame(event) && event.teamId === null;
}

function listImportedFeedIds(rows: RowView, slots: SignupSlot[]): string[] {
  return [...new Set(slots.flatMap((slot) => rows.getRow('events', slot.eventId)?.feedId ?? []))];
}

/** Returns the games that the sheet's feeds added after their import: one for each date that has no slot. */
export function listNewGames(rows: RowView, sheetId: string, from: Date, dayCount: number): Event[] {
  const slots = rows.listRowsBy('signupSlots', 'sheetId', sheetId);
  const feedIds = listImportedFeedIds(rows, slots);
  if (feedIds.length === 0) return [];
  const games = rows
    .listEventsInRange(from, addDays(from, dayCount))
    .filter((event) => isNewGame(event) && feedIds.some((feedId) => feedId === event.feedId))
    .filter((game) => slots.every((slot) => slot.date !== getVenueDate(game)));
  return listUniqueBy(games, getVenueDate);
}

export function listFeedsWithGames(rows: RowView, circleId: string): ScheduleFeed[] {
  return listCircleFeeds(rows, circleId).filter((feed) =>
    rows.listRowsBy('events', 'feedId', feed.id).some(isActiveGame),
  );
}

export function isNewGameDay({ wasOffered, hasSlot, isPast }: GameDay): boolean {
  return wasOffered === false && !hasSlot && !isPast;
}

/** Previews the dates that the server would import. Upcoming days come before past ones. */
export function listGameDays(rows: RowView, feedId: string, sheetId: string, today: Date): GameDay[] {
  const slots = rows.listRowsBy('signupSlots', 'sheetId', sheetId);
  const slotDates = new Set(slots.map((slot) => slot.date));
  const wasImported = listImportedFeedIds(rows, slots).includes(feedId);
  const gamesByDate = new Map<string, Event[]>();
  for (const game of listGames(rows, feedId)) {
    const date = getVenueDate(game);
    gamesByDate.set(date, [...(gamesByDate.get(date) ?? []), game]);
  }
  return [...gamesByDate]
    .map(([date, games]) => ({
      date,
      games,
      hasSlot: slotDates.has(date),
      isPast: date < formatIsoDate(today),
      wasOffered: wasImported ? !games.some(isNewGame) : undefined,
    }))
    .sort((first, second) => Number(first.isPast) - Number(second.isPast));
}

export function listEditableSheets(rows: RowView, circleId: string, userId: string): SignupSheet[] {
  return listActiveSheets(rows, userId).filter(
    (sheet) => sheet.circleId === circleId && canManageSheet(rows, sheet, userId),
  );
}

/** Proposes the sheet and team of the feed's last import, so that running it again duplicates nothing. */
export function getDefaultImportTarget(
  rows: RowView,
  feed: ScheduleFeed,
  userId: string,
): Pick<SeasonImportValues, 'sheetId' | 'teamId' | 'teamName'> {
  const games = listGames(rows, feed.id);
  const gameSlots = games.flatMap((game) => rows.listRowsBy('signupSlots', 'eventId', game.id));
  const sheet = listEditableSheets(rows, feed.circleId, userId).find(({ id }) =>
    gameSlots.some((slot) => slot.sheetId === id),
  );
  const teams = listManagedTeams(rows, feed.circleId, userId);
  const team =
    teams.find(({ id }) => games.some((game) => game.teamId === id)) ?? findTeamByName(teams, feed.name);
  return { sheetId: sheet?.id ?? NEW_SHEET_ID, teamId: team?.id ?? NEW_TEAM_ID, teamName: feed.name };
}

/** Repeats the sheet's last game slot, so that games added later match the earlier ones. */
export function getDefaultSlotFields(
  rows: RowView,
  sheetId: string,
): Pick<SeasonImportValues, 'label' | 'needed'> {
  const gameSlots = listSheetSlots(rows, sheetId).filter((slot) => slot.eventId !== null);
  const { label, needed } = gameSlots.at(-1) ?? SNACK_SHEET;
  return { label, needed };
}

/** Returns the feed that the team last imported, or else the one with its name. */
export function findTeamFeed(rows: RowView, feeds: ScheduleFeed[], teamId: string): ScheduleFeed | undefined {
  return (
    feeds.find((feed) => listGames(rows, feed.id).some((game) => game.teamId === teamId)) ??
    feeds.find((feed) => feed.name === rows.getRow('teams', teamId)?.name)
  );
}
