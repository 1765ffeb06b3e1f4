import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';

import type { AppRoute, RootStackParamList } from './routes';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

let pendingRoute: AppRoute | undefined;

/** Navigates from outside a screen. During launch or sign-in, the latest route waits until its screen exists. */
export function openRoute(route: AppRoute): void {
  pendingRoute = route;
  openPendingRoute();
}

export function openPendingRoute(): void {
  if (!pendingRoute || !navigationRef.isReady()) return;
  const { name, params } = pendingRoute;
  if (!navigationRef.getRootState()?.routeNames.includes(name)) return;
  pendingRoute = undefined;
  navigationRef.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
}
