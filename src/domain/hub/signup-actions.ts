import { endOfDay, parseISO } from 'date-fns';

import { listUniqueBy } from '../arrays';
import { listUnclaimedDuties } from '../signups/duties';
import { listEditableSheets, listNewGames } from '../signups/season-import';
import type { ActionContext, HubAction } from './action-types';

const NEW_GAME_DAY_COUNT = 30;

/** One action for each sheet, so that a potluck's slots do not crowd out the rides. */
export function listDutyActions({ rows, userId, now }: ActionContext): HubAction[] {
  const duties = listUnclaimedDuties(rows, { userId, today: now });
  return listUniqueBy(duties, ({ sheet }) => sheet.id).map(({ sheet, slot }) => ({
    kind: 'unclaimedDuties',
    id: sheet.id,
    dueAt: endOfDay(parseISO(slot.date)),
    isMine: false,
    sheet,
    duties: duties.filter((duty) => duty.sheet === sheet),
  }));
}

export function listNewGameActions({ rows, userId, now }: ActionContext): HubAction[] {
  return rows
    .listRows('circles')
    .flatMap((circle) => listEditableSheets(rows, circle.id, userId))
    .flatMap((sheet): HubAction[] => {
      const games = listNewGames(rows, sheet.id, now, NEW_GAME_DAY_COUNT);
      if (!games[0]) return [];
      const dueAt = new Date(games[0].start);
      return [{ kind: 'newGames', id: `${sheet.id}/newGames`, dueAt, isMine: true, sheet, games }];
    });
}
