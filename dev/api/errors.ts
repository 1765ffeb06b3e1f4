import { ApiError } from '../../src/services/api/api-error';

/** The statuses and messages that the server gives these codes. */
const ERRORS = {
  invalid_code: [400, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  unauthorized: [401, 'Please sign in again.'],
  not_found: [404, 'We couldn’t find that. It may have been deleted.'],
  unknown_invite_code: [404, 'That invite code doesn’t match a circle. Check it, or ask for a new one.'],
  forecast_unavailable: [404, 'Forecast unavailable'],
  already_covered: [409, 'Already covered'],
  coverage_withdrawn: [409, 'Cover is no longer needed for this drive.'],
  rotation_exists: [409, 'These drives are already shared. Rebalance them instead.'],
  sheet_finished: [409, 'This sheet is finished, so it can’t be changed.'],
  slot_full: [409, 'Slot just filled'],
} as const;

export function createError(code: keyof typeof ERRORS, details?: string): ApiError {
  const [status, message] = ERRORS[code];
  return new ApiError({ code, message, details }, status);
}
