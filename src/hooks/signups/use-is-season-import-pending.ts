import { useStore } from 'zustand';

import { isPending } from '../../stores/mutation-queue-store';
import { useAppServices } from '../data/use-app-services';

/** The server creates an import's slots, so the sheet lacks them while this is true. */
export function useIsSeasonImportPending(sheetId: string): boolean {
  return useStore(useAppServices().stores.mutationQueue, ({ mutations }) =>
    mutations.some(
      (mutation) =>
        isPending(mutation) && mutation.name === 'importSeason' && mutation.params.sheetId === sheetId,
    ),
  );
}
