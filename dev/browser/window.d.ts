import type { FakeAdapters } from '../fakes';

declare global {
  interface Window {
    /** For end-to-end tests and the browser's console. */
    fakes: FakeAdapters;
    /** Set by the end-to-end harness before the bundle loads. */
    testSettings?: { apiUrl?: string; isDemo?: boolean; configureFakes?(fakes: FakeAdapters): void };
  }
}
