import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../runtime';

/** iOS reports `inactive` under a system prompt or Control Center, while the app is still on screen. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground: () => isForegroundStatus(AppState.currentState),

  subscribe(listener) {
    let wasForeground = isForegroundStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', (status) => {
      const isForeground = isForegroundStatus(status);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
