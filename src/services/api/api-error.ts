import { isAxiosError } from 'axios';
import type { ErrorBody } from './types';

const CONNECTION_ERROR_CODE = 'connection_failed';
const UNEXPECTED_ERROR = { code: 'unexpected_error', message: 'Something went wrong. Please try again.' };

/** A failed request. Match it by `code`, and show its `message` to the user. */
export class ApiError extends Error {
  readonly code: string;
  readonly details: string | undefined;
  /** The HTTP status, or 0 when no response arrived. */
  readonly status: number;

  constructor({ code, message, details }: ErrorBody, status = 0) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
    this.status = status;
  }

  /** True for a network error or a timeout. The server may still have applied the request. */
  get isConnectionError(): boolean {
    return this.code === CONNECTION_ERROR_CODE;
  }

  get isUnauthorized(): boolean {
    return this.status === 401;
  }

  get isRetryable(): boolean {
    return this.isConnectionError || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function createConnectionError(details: string): ApiError {
  const message = 'This needs a connection. Check yours and try again.';
  return new ApiError({ code: CONNECTION_ERROR_CODE, message, details });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    return new ApiError({ ...UNEXPECTED_ERROR, details: String(error) });
  }
  if (!error.response) return createConnectionError(error.message);

  // A proxy's error page has a status but not the contract's body.
  const { code, message, details } = error.response.data ?? {};
  return new ApiError(code && message ? { code, message, details } : UNEXPECTED_ERROR, error.response.status);
}
