import { z } from 'zod';

import { LIMITS } from '../../services/api/limits';
import type { ConfirmOptions, PickedDocument } from '../../services/device/interaction';
import { createRequiredTextSchema, createTextSchema } from '../forms/field-schemas';

const MISSING_URL_MESSAGE = 'Paste the calendar’s link.';

const feedOptionsSchema = z.object({
  kidIds: z.array(z.string()).min(1, 'Choose at least one kid.'),
  color: z.string(),
});

/** The server reads and checks the link, because it accepts many forms of one. */
export const newFeedSchema = feedOptionsSchema
  .extend({
    id: z.string(),
    source: z.enum(['link', 'file']),
    url: createTextSchema(LIMITS.FeedUrl),
    file: z.custom<PickedDocument>().nullable(),
  })
  .refine(({ source, url }) => source !== 'link' || url !== '', {
    path: ['url'],
    error: MISSING_URL_MESSAGE,
  })
  .refine(({ source, file }) => source !== 'file' || file !== null, {
    path: ['file'],
    error: 'Choose a calendar file.',
  });

export const feedEditSchema = feedOptionsSchema.extend({
  name: createRequiredTextSchema(LIMITS.Title, 'Enter a name for this feed.'),
});

export const feedLinkSchema = z.object({
  url: createRequiredTextSchema(LIMITS.FeedUrl, MISSING_URL_MESSAGE),
});

export type FeedLinkValues = z.infer<typeof feedLinkSchema>;
export type FeedOptionValues = z.infer<typeof feedOptionsSchema>;
export type NewFeedValues = z.infer<typeof newFeedSchema>;
export type FeedEditValues = z.infer<typeof feedEditSchema>;

export function buildFileUpdateDialog(feedName: string, fileName: string): ConfirmOptions {
  return {
    title: `Update ${feedName} from this file?`,
    message: `Upcoming events that aren’t in ${fileName} will be marked cancelled.`,
    confirmLabel: 'Update',
  };
}
