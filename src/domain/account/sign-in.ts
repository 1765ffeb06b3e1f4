import { z } from 'zod';

import { LIMITS } from '../../services/api/limits';
import { createRequiredTextSchema } from '../forms/field-schemas';

export const SIGN_IN_CODE_LENGTH = 6;

export const signInSchema = z.object({
  email: createRequiredTextSchema(LIMITS.Email, 'Enter your email address.')
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an address like dana@example.com.'),
});

/** Returns the digits typed so far, or the code inside pasted text such as the email's subject. */
export function extractSignInCode(text: string): string {
  const codeText = /\d{3}[\s-]?\d{3}/.exec(text)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
