import type { SendRequest } from './client';
import type * as Api from './types';

/** Returns the stored forecast, or 404 forecast_unavailable. */
export function getForecast(
  send: SendRequest,
  { date, lat, lng }: { date: string; lat: number; lng: number },
): Promise<Api.Forecast> {
  return send({ method: 'GET', url: '/forecast', params: { date, lat, lng } });
}
