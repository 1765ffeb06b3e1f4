import type { Handlers } from '../operations';
import { applyReducer, reuseReducer } from '../reducers';
import { editEvent, editFutureEvents, startSeries } from '../rules/series';
import { requireRow } from '../scopes';

export const eventHandlers = {
  deleteEvent: reuseReducer('deleteEvent'),

  createEvent(context, params) {
    const { id, recurrenceRule } = params.input;
    applyReducer(context, 'createEvent', params);
    if (recurrenceRule) startSeries(context, id, recurrenceRule);
  },

  updateEvent(context, { eventId, applyTo, input }) {
    const event = requireRow(context.rows, 'events', eventId);
    if (event.seriesId && applyTo === 'future') return editFutureEvents(context, event, input);

    editEvent(context, event, input);
    if (event.seriesId) {
      const { expectedKidIds, ...fields } = input;
      const editedFields = [...new Set([...event.editedFields, ...Object.keys(fields)])];
      context.rows.updateRow('events', eventId, { editedFields });
    } else if (input.recurrenceRule) {
      startSeries(context, eventId, input.recurrenceRule);
    }
  },
} satisfies Partial<Handlers>;
