import { addWeeks, nextSaturday } from 'date-fns';

import type { SignupSlotInput } from '../../services/api/types';
import { formatIsoDate } from '../dates';

export const SNACK_SHEET = { title: 'Game-day snacks', label: 'Snacks and drinks', needed: 1 };

const SNACK_WEEK_COUNT = 4;
const POTLUCK_QUANTITIES = {
  'Main dish': 4,
  'Side or salad': 4,
  Dessert: 3,
  Drinks: 2,
  'Plates and napkins': 1,
};
const TAILGATE_QUANTITIES = {
  Grill: 1,
  'Burgers and buns': 3,
  'Cooler with drinks': 2,
  'Canopy and table': 1,
  'Clean-up': 2,
};

export interface SheetStarter {
  name: string;
  title: string;
  slots: Omit<SignupSlotInput, 'id'>[];
}

export function getDefaultSlotDate(today: Date): string {
  return formatIsoDate(nextSaturday(today));
}

/** With `hasSeason`, Snacks has no slots: Season Import would skip the game days that they fell on. */
export function listSheetStarters(today: Date, hasSeason: boolean): SheetStarter[] {
  const buildSlots = (quantities: Record<string, number>): SheetStarter['slots'] =>
    Object.entries(quantities).map(([label, needed]) => ({ date: getDefaultSlotDate(today), label, needed }));
  const { title, ...snackSlot } = SNACK_SHEET;
  const weeklySlots = Array.from({ length: SNACK_WEEK_COUNT }, (_, index) => ({
    date: getDefaultSlotDate(addWeeks(today, index)),
    ...snackSlot,
  }));
  return [
    { name: 'Snacks', title, slots: hasSeason ? [] : weeklySlots },
    { name: 'Potluck', title: 'Team potluck', slots: buildSlots(POTLUCK_QUANTITIES) },
    { name: 'Tailgate', title: 'Tailgate', slots: buildSlots(TAILGATE_QUANTITIES) },
  ];
}
