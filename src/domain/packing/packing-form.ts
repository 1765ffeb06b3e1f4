import { z } from 'zod';

import { LIMITS } from '../../services/api/limits';
import type { Event, EventSetting, PackingList } from '../../services/api/types';
import { createRequiredTextSchema } from '../forms/field-schemas';
import { findActivity } from './packing-activities';

export const MAX_ITEM_COUNT = LIMITS.CreatePackingListInput.items.maxItems;

export const listTitleSchema = createRequiredTextSchema(LIMITS.CreatePackingListInput.title, 'Enter a name.');

export const packingFormSchema = z.object({
  title: listTitleSchema,
  sport: z.string(),
  setting: z.custom<EventSetting>(),
});

export type PackingFormValues = z.infer<typeof packingFormSchema>;

/** An event without a sport gets the one that its title names. */
export function buildPackingFormValues(
  event: Event | undefined,
  template: PackingList | undefined,
): PackingFormValues {
  return {
    title: event?.title ?? template?.title ?? '',
    sport: event?.sport ?? findActivity(event?.title ?? '')?.name ?? '',
    setting: event?.setting ?? 'unknown',
  };
}

/** Texts that differ only in case or spacing share a key. */
export function getItemKey(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Validates the text of an item that is added to, or renamed among, `otherItems`. */
export function createItemTextSchema(otherItems: readonly { text: string }[]): z.ZodType<string, string> {
  return createRequiredTextSchema(LIMITS.PackingItemInput.text, 'Enter an item.')
    .refine(() => otherItems.length < MAX_ITEM_COUNT, `A list holds up to ${MAX_ITEM_COUNT} items.`)
    .refine(
      (text) => otherItems.every((item) => getItemKey(item.text) !== getItemKey(text)),
      'That’s already on the list.',
    );
}
