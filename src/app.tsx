import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { getAppServices, type AppDependencies } from './app-services';
import { ErrorBoundary } from './components/shared/error-boundary';
import { showRejectionToast, ToastHost } from './components/shared/toast';
import { AppServicesProvider } from './hooks/data/use-app-services';
import { AppNavigator } from './navigation/app-navigator';
import { useTheme } from './theme';
import { FONT_ASSETS } from './theme/fonts';

// The splash screen stays until the fonts and the stored session have loaded.
void SplashScreen.preventAutoHideAsync();

export function App(dependencies: AppDependencies): ReactElement | null {
  const services = getAppServices(dependencies);
  const { colors } = useTheme();
  const [hasLoadedFonts, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });

  useEffect(() => services.startSync(), [services]);
  useEffect(() => services.onMutationRejected(({ error }) => showRejectionToast(error.message)), [services]);

  if (!hasLoadedFonts && !fontError) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppServicesProvider services={services}>
          <ErrorBoundary onError={SplashScreen.hide}>
            <AppNavigator />
          </ErrorBoundary>
        </AppServicesProvider>
        <ToastHost />
        <StatusBar style="auto" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
