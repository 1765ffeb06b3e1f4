// Validation that several forms share. The limits are generated from the API contract.
import { z } from 'zod';

import { parsePhone } from '../phone';

interface TextLimits {
  maxLength: number;
}

export function createTextSchema({ maxLength }: TextLimits): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function createRequiredTextSchema(limits: TextLimits, requiredMessage: string): z.ZodString {
  return createTextSchema(limits).min(1, requiredMessage);
}

/** Outputs E.164, or null for blank text. */
export function createOptionalPhoneSchema(regionCode: string): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => text === '' || parsePhone(text, regionCode),
      'Enter the full number, with its area code.',
    )
    .transform((text) => parsePhone(text, regionCode) ?? null);
}
