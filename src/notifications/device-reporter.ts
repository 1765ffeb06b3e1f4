import { millisecondsInHour } from 'date-fns/constants';

import type { AppStores } from '../stores/app-stores';
import { isEqualJson } from '../domain/json';
import { coalesceRuns } from '../sync/serial-tasks';

/** The server ignores an acknowledgment after 24 hours. */
const REFRESH_INTERVAL_MS = millisecondsInHour;

interface DeviceReport<Input> {
  /** Returns null while there is nothing to report. */
  getInput(): Input | null;
  sendInput(input: Input): Promise<void>;
}

/**
 * Returns a function that sends state which the server keeps per bearer token. It bypasses the mutation
 * queue, because only the latest value is true. It sends when the input or the token has changed, after a
 * failure, and after `REFRESH_INTERVAL_MS`. It never rejects.
 */
export function createDeviceReporter<Input extends object>(
  stores: AppStores,
  { getInput, sendInput }: DeviceReport<Input>,
): () => Promise<void> {
  let lastReport: { token: string; input: Input; sentAtMs: number } | null = null;

  function isReported(token: string, input: Input): boolean {
    return (
      lastReport?.token === token &&
      isEqualJson(lastReport.input, input) &&
      Date.now() - lastReport.sentAtMs < REFRESH_INTERVAL_MS
    );
  }

  return coalesceRuns(async () => {
    const { token } = stores.auth.getState();
    const input = getInput();
    if (!token || !input || !stores.syncStatus.getState().isOnline || isReported(token, input)) return;
    try {
      await sendInput(input);
      lastReport = { token, input, sentAtMs: Date.now() };
    } catch {
      // The server may have applied the request, so its state is unknown.
      lastReport = null;
    }
  });
}
