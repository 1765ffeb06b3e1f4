import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, type ReactElement } from 'react';

import { BottomSheetProvider } from '../components/shared/bottom-sheet-provider';
import { useAppServices } from '../hooks/data/use-app-services';
import { useTheme } from '../theme';
import { subscribeToDeepLinks } from './deep-links';
import { navigationRef, openPendingRoute } from './navigation-ref';
import { subscribeToNotificationTaps } from './notification-taps';
import { RootStack } from './root-stack';
import { useAppStage } from './use-app-stage';

function handleReady(): void {
  SplashScreen.hide();
  openPendingRoute();
}

export function AppNavigator(): ReactElement | null {
  const services = useAppServices();
  const stage = useAppStage();
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors],
  );
  useEffect(() => subscribeToDeepLinks(), []);
  useEffect(() => subscribeToNotificationTaps(services), [services]);

  if (stage === 'launching') return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={handleReady}
      onStateChange={openPendingRoute}
    >
      <BottomSheetProvider>
        <RootStack stage={stage} />
      </BottomSheetProvider>
    </NavigationContainer>
  );
}
