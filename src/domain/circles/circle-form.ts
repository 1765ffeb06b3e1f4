import { z } from 'zod';

import { LIMITS } from '../../services/api/limits';
import { createRequiredTextSchema } from '../forms/field-schemas';

export const circleFormSchema = z.object({
  name: createRequiredTextSchema(LIMITS.Name, 'Give your circle a name.'),
});
