import { useCallback, useRef, useState } from 'react';
import { toApiError, type ApiError } from '../../services/api/api-error';
import { addIdempotencyKey, type ApiOperation } from '../../services/api/client';
import { isEqualJson } from '../../domain/json';
import { useAppServices } from './use-app-services';

type Outcome<Result> = { ok: true; result: Result } | { ok: false; error: ApiError };

interface OnlineAction<Params, Result> {
  /** Resolves after the write and the poll that follows it. It never rejects. */
  run(params: Params): Promise<Outcome<Result>>;
  isRunning: boolean;
  /** Why the latest run failed. Offline, its message says that a connection is needed. */
  error: ApiError | null;
}

/** For a write that needs the server's answer, as in `useOnlineAction(joinCircle)`. */
export function useOnlineAction<Params extends object, Result>(
  operation: ApiOperation<Params, Result>,
): OnlineAction<Params, Result> {
  const { adapters, runOnline } = useAppServices();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  // A repeat of a request that got no final answer reuses its key, so that the write applies once.
  const unansweredRequest = useRef<{ params: Params; idempotencyKey: string } | null>(null);

  const run = useCallback(
    async (params: Params): Promise<Outcome<Result>> => {
      const previous = unansweredRequest.current;
      const isRepeat = previous !== null && isEqualJson(previous.params, params);
      const idempotencyKey = isRepeat ? previous.idempotencyKey : adapters.idGenerator.generateId();
      unansweredRequest.current = { params, idempotencyKey };
      setIsRunning(true);
      setError(null);
      try {
        const result = await runOnline((send) => operation(addIdempotencyKey(send, idempotencyKey), params));
        unansweredRequest.current = null;
        return { ok: true, result };
      } catch (cause) {
        const apiError = toApiError(cause);
        if (!apiError.isRetryable) unansweredRequest.current = null;
        setError(apiError);
        return { ok: false, error: apiError };
      } finally {
        setIsRunning(false);
      }
    },
    [adapters, operation, runOnline],
  );

  return { run, isRunning, error };
}
