import { formatIsoDate } from '../../../src/domain/dates';
import { getEventDate } from '../../../src/domain/events/events';
import { createError } from '../errors';
import type { Handlers } from '../operations';
import { generatePortalLink } from '../random-text';
import { applyReducer, reuseReducer } from '../reducers';
import { requireRow } from '../scopes';

export const signupHandlers = {
  createTeam: reuseReducer('createTeam'),
  updateSheet: reuseReducer('updateSheet'),
  deleteSheet: reuseReducer('deleteSheet'),
  closeSheet: reuseReducer('closeSheet'),
  deleteClaim: reuseReducer('deleteClaim'),

  createSheet(context, params) {
    applyReducer(context, 'createSheet', params);
    context.rows.updateRow('signupSheets', params.input.id, generatePortalLink());
  },

  importSeason(context, { sheetId, input: { feedId, label, needed, excludedDates = [] } }) {
    const { rows } = context;
    const { teamId } = requireRow(rows, 'signupSheets', sheetId);
    const slotDates = rows.listRowsBy('signupSlots', 'sheetId', sheetId).map((slot) => slot.date);
    const feedGames = rows.listRowsBy('events', 'feedId', feedId).filter((event) => event.type === 'game');
    const games = feedGames
      .filter((event) => !event.cancelled)
      .map((event) => ({ eventId: event.id, date: formatIsoDate(getEventDate(event)) }))
      .filter(({ date }) => !slotDates.includes(date) && !excludedDates.includes(date));

    for (const { eventId, date } of games) {
      const slot = { id: context.generateId(), date, label, needed };
      applyReducer(context, 'updateSheet', { sheetId, input: { slots: [slot] } });
      rows.updateRow('signupSlots', slot.id, { eventId });
    }
    for (const { id } of feedGames) rows.updateRow('events', id, { teamId });
    return { createdSlotCount: games.length };
  },

  publishSheet({ rows }, { sheetId }) {
    rows.updateRow('signupSheets', sheetId, { state: 'published' });
    const { portalToken, portalUrl } = requireRow(rows, 'signupSheets', sheetId);
    return { portalToken, portalUrl };
  },

  regeneratePortalLink({ rows }, { sheetId }) {
    const link = generatePortalLink();
    rows.updateRow('signupSheets', sheetId, link);
    return link;
  },

  createClaim(context, params) {
    const { rows } = context;
    const slot = requireRow(rows, 'signupSlots', params.slotId);
    const sheet = requireRow(rows, 'signupSheets', slot.sheetId);
    if (sheet.state === 'finished') throw createError('sheet_finished');
    if (rows.listRowsBy('claims', 'slotId', slot.id).length >= slot.needed) throw createError('slot_full');
    applyReducer(context, 'createClaim', params);
  },
} satisfies Partial<Handlers>;
