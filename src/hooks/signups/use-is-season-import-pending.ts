import { useHasPendingMutation } from '../data/use-pending-mutations';

/** The server creates an import's slots, so the sheet lacks them while this is true. */
export function useIsSeasonImportPending(sheetId: string): boolean {
  return useHasPendingMutation(({ name, params }) => name === 'importSeason' && params.sheetId === sheetId);
}
