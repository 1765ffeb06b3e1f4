import { addWeeks, nextSaturday } from 'date-fns';

import { formatIsoDate } from '../../../src/domain/dates';
import type { CreateSheetInput, SignupSlotInput } from '../../../src/services/api/types';
import { runHandler } from '../handlers';
import type { HandlerContext } from '../operations';
import type { SeededCircle } from './people';

/** A member, or a guest's name. */
type Claimant = HandlerContext | string;

/** `weekOffset` counts Saturdays from the coming one. */
function buildSlot(
  owner: HandlerContext,
  weekOffset: number,
  label: string,
  needed: number,
): SignupSlotInput {
  const date = formatIsoDate(addWeeks(nextSaturday(owner.now), weekOffset));
  return { id: owner.generateId(), date, label, needed };
}

function addSheet(owner: HandlerContext, teamId: string, fields: Omit<CreateSheetInput, 'id'>): string {
  const id = owner.generateId();
  runHandler(owner, 'createSheet', { teamId, input: { id, ...fields } });
  return id;
}

/** The index of `claimantsByPosition` is a slot's `position`. */
function publishWithClaims(owner: HandlerContext, sheetId: string, claimantsByPosition: Claimant[][]): void {
  runHandler(owner, 'publishSheet', { sheetId });
  for (const slot of owner.rows.listRowsBy('signupSlots', 'sheetId', sheetId)) {
    for (const claimant of claimantsByPosition[slot.position] ?? []) {
      const fields =
        typeof claimant === 'string' ? { guestName: claimant } : { claimantUserId: claimant.userId };
      runHandler(owner, 'createClaim', { slotId: slot.id, input: { id: owner.generateId(), ...fields } });
    }
  }
}

/** Leaves a sheet in each state: finished, published and draft. */
export function seedSignups({ circleId, dana, sam, priya, marcus }: SeededCircle, feedId: string): void {
  const teamId = dana.generateId();
  runHandler(dana, 'createTeam', { circleId, input: { id: teamId, name: 'Otters U10' } });

  const potluckId = addSheet(dana, teamId, {
    title: 'Kickoff potluck',
    note: 'Juniper Park pavilion, at noon.',
    slots: [
      buildSlot(dana, -3, 'Main dish', 2),
      buildSlot(dana, -3, 'Salad or side', 3),
      buildSlot(dana, -3, 'Dessert', 2),
    ],
  });
  publishWithClaims(dana, potluckId, [
    [sam, 'Elena'],
    [priya, 'Aiko', 'Tom'],
    [marcus, 'Ben'],
  ]);
  runHandler(dana, 'closeSheet', { sheetId: potluckId });

  const snacksId = addSheet(dana, teamId, { title: 'Game-day snacks', note: 'No nuts, please.', slots: [] });
  const input = { feedId, label: 'Snacks and drinks', needed: 2 };
  runHandler(dana, 'importSeason', { sheetId: snacksId, input });
  publishWithClaims(dana, snacksId, [[dana, priya], [marcus, 'Elena'], ['Tom'], [], ['Aiko']]);

  addSheet(dana, teamId, {
    title: 'End-of-season party',
    slots: [buildSlot(dana, 6, 'Pizza', 3), buildSlot(dana, 6, 'Coach’s gift', 1)],
  });
}
