import { useEffect } from 'react';

import { buildForecastLookup, type ForecastState } from '../../domain/packing/forecast';
import { getForecast } from '../../services/api/forecast';
import type { Event } from '../../services/api/types';
import { useApiQuery } from '../data/use-api-query';
import { useNow } from '../device/use-now';

/** The server answers 404 while its first fetch of a location runs, which takes up to 10 s. */
const RETRY_DELAYS_MS = [3_000, 8_000];

export function useForecast(event: Event | undefined): ForecastState {
  const { query, reason } = buildForecastLookup(event, useNow());
  const { result: forecast, error, isOffline, retryCount, retry } = useApiQuery(getForecast, query);
  const retryDelayMs = error && RETRY_DELAYS_MS[retryCount];

  useEffect(() => {
    if (retryDelayMs === undefined) return;
    const timer = setTimeout(retry, retryDelayMs);
    return () => clearTimeout(timer);
  }, [retry, retryDelayMs]);

  if (reason) return { status: 'unavailable', reason };
  if (forecast) return { status: 'ready', forecast };
  if (isOffline) return { status: 'unavailable', reason: 'offline' };
  return error ? { status: 'unavailable', reason: 'noData' } : { status: 'loading' };
}
