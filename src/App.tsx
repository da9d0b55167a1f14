import './theme/global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Adapters } from '@/adapters/Adapters';
import { ToastProvider } from '@/components/ui/Toast';
import { useLaunch } from '@/hooks/useLaunch';
import { ServicesContext } from '@/hooks/useServices';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import type { Services } from '@/services/createServices';
import { AppTheme } from '@/theme/AppTheme';
import { FONT_ASSETS } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

function LaunchedApp({ services }: { services: Services }): ReactElement {
  const theme = useStore(services.preferences, (preferences) => preferences.theme);
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <AppTheme preference={theme}>
          <ToastProvider>
            <RootNavigator />
          </ToastProvider>
        </AppTheme>
      </I18nextProvider>
    </ServicesContext>
  );
}

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { state, retryLaunch } = useLaunch(adapters);
  const isReady = state.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {state.status === 'ready' ? (
            <LaunchedApp services={state.services} />
          ) : (
            <RecoveryScreen adapters={adapters} failure={state.failure} onRetry={retryLaunch} />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
