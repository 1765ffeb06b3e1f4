import { useEffect } from 'react';
import { useAppServices } from './use-app-services';

/** Polls at once and then every 5 s while `isEnabled`. A screen passes `useIsFocused()`. */
export function useFastPolling(isEnabled = true): void {
  const { stores, pollChanges } = useAppServices();

  useEffect(() => {
    if (!isEnabled) return undefined;
    const adjustCount = (difference: number): void =>
      stores.syncStatus.setState((state) => ({ fastPollingCount: state.fastPollingCount + difference }));
    adjustCount(1);
    void pollChanges();
    return () => adjustCount(-1);
  }, [isEnabled, stores, pollChanges]);
}
