import { z } from 'zod';

import { LIMITS } from '../../services/api/limits';
import { createRequiredTextSchema, createTextSchema } from '../forms/field-schemas';

const MAX_GUARDIAN_COUNT = LIMITS.CreateKidInput.guardianUserIds.maxItems;

export const kidFormSchema = z.object({
  circleId: z.string(),
  name: createRequiredTextSchema(LIMITS.Name, 'Enter your kid’s name.'),
  color: z.string(),
  driverNotes: createTextSchema(LIMITS.LongNote),
  guardianUserIds: z
    .array(z.string())
    .min(1, 'Choose at least one parent.')
    .max(MAX_GUARDIAN_COUNT, `Choose up to ${MAX_GUARDIAN_COUNT} parents.`),
});

export type KidFormValues = z.infer<typeof kidFormSchema>;
