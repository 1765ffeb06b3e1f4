import { setIncluded } from '../../domain/arrays';
import { listDirectionSlots } from '../../domain/drives/drives';
import { listFutureEvents } from '../../domain/events/series';
import * as api from '../../services/api/drives';
import type { DriveSlot } from '../../services/api/types';
import { defineMutation } from './definition';
import { describeDirection, describeKid } from './descriptions';
import { deleteDrive } from './drive-writes';

function hasSeatForKid(slot: DriveSlot | undefined, kidId: string): boolean {
  return slot !== undefined && (slot.riderKidIds.includes(kidId) || slot.riderKidIds.length < slot.seats);
}

export const rideMutations = {
  setRide: defineMutation({
    send: api.setRide,
    reduce(draft, { eventId, direction, kidId, input }) {
      const event = draft.getRow('events', eventId);
      if (!event) return;
      if (input.driveSlotId && !hasSeatForKid(draft.getRow('driveSlots', input.driveSlotId), kidId)) return;

      for (const slot of listDirectionSlots(draft, eventId, direction)) {
        const riderKidIds = setIncluded(slot.riderKidIds, kidId, slot.id === input.driveSlotId);
        draft.updateRow('driveSlots', slot.id, { riderKidIds });
      }
      const isNotRiding = input.driveSlotId === null && input.isNotRiding === true;
      const kidIds = setIncluded(event.notRidingKidIds[direction], kidId, isNotRiding);
      draft.updateRow('events', eventId, {
        notRidingKidIds: { ...event.notRidingKidIds, [direction]: kidIds },
      });
    },
    getItemIds({ eventId, direction, kidId, input }, rows) {
      const currentSlot = listDirectionSlots(rows, eventId, direction).find((slot) =>
        slot.riderKidIds.includes(kidId),
      );
      return [input.driveSlotId ?? currentSlot?.id ?? eventId];
    },
    describe: ({ eventId, direction, kidId }, rows) =>
      `Change ${describeKid(rows, kidId)}’s ride on ${describeDirection(rows, eventId, direction)}`,
  }),

  setRideNeeded: defineMutation({
    send: api.setRideNeeded,
    reduce(draft, { eventId, direction, applyTo, input }) {
      const firstEvent = draft.getRow('events', eventId);
      if (!firstEvent) return;
      for (const event of applyTo === 'future' ? listFutureEvents(draft, firstEvent) : [firstEvent]) {
        const noRideDirections = setIncluded(event.noRideDirections, direction, !input.isRideNeeded);
        draft.updateRow('events', event.id, { noRideDirections });
        if (input.isRideNeeded) continue;
        for (const slot of listDirectionSlots(draft, event.id, direction)) deleteDrive(draft, slot.id);
      }
    },
    getItemIds: ({ eventId }) => [eventId],
    describe: ({ eventId, direction, input }, rows) =>
      `Mark ${describeDirection(rows, eventId, direction)} as ${input.isRideNeeded ? 'needed' : 'not needed'}`,
  }),
};
