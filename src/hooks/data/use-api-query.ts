import { useCallback, useEffect, useState } from 'react';

import { toApiError, type ApiError } from '../../services/api/api-error';
import type { ApiOperation } from '../../services/api/client';
import { useAppServices } from './use-app-services';
import { useSyncStatus } from './use-sync-status';

interface QueryResponse<Result> {
  paramsJson: string;
  result?: Result;
  error?: ApiError;
}

export interface ApiQuery<Result> {
  /** `result` and `error` are both undefined until the current params have a response. */
  result: Result | undefined;
  error: ApiError | undefined;
  /** The latest response's result, which can belong to earlier params. */
  latestResult: Result | undefined;
  isOffline: boolean;
  retryCount: number;
  retry: () => void;
}

/**
 * Reads data that does not sync. It sends the request again when `params` changes by value and when the
 * connection returns, and sends none while `params` is undefined. A response to earlier params is dropped.
 */
export function useApiQuery<Params, Result>(
  operation: ApiOperation<Params, Result>,
  params: Params | undefined,
): ApiQuery<Result> {
  const { send } = useAppServices();
  const { isOffline } = useSyncStatus();
  const [response, setResponse] = useState<QueryResponse<Result>>();
  const [retryCount, setRetryCount] = useState(0);
  const retry = useCallback(() => setRetryCount((count) => count + 1), []);
  const paramsJson = params === undefined ? undefined : JSON.stringify(params);

  useEffect(() => {
    if (paramsJson === undefined || isOffline) return;
    let isCurrent = true;
    operation(send, JSON.parse(paramsJson)).then(
      (result) => isCurrent && setResponse({ paramsJson, result }),
      (cause) => isCurrent && setResponse({ paramsJson, error: toApiError(cause) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [operation, send, paramsJson, isOffline, retryCount]);

  const currentResponse = response?.paramsJson === paramsJson ? response : undefined;
  return {
    result: currentResponse?.result,
    error: currentResponse?.error,
    latestResult: response?.result,
    isOffline,
    retryCount,
    retry,
  };
}
