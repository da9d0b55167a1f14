import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { ArtifactScreen } from '@/screens/artifact/ArtifactScreen';
import { DevicesScreen } from '@/screens/devices/DevicesScreen';
import { OpenRouterKeyScreen } from '@/screens/openRouterKey/OpenRouterKeyScreen';
import { PresetsScreen } from '@/screens/presets/PresetsScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { SmsBridgeScreen } from '@/screens/smsBridge/SmsBridgeScreen';
import { VoiceScreen } from '@/screens/voice/VoiceScreen';
import { VoiceSettingsScreen } from '@/screens/voiceSettings/VoiceSettingsScreen';
import { useColors, useScheme } from '@/theme/ThemeScope';

import { ChatRoute } from './ChatRoutes';
import type { RootParamList } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

const LINKING: LinkingOptions<RootParamList> = {
  prefixes: ['satchel://'],
  // Without the filter any route name would be a link, and one could open the microphone.
  filter: (url) => url.startsWith('satchel://sign-in'),
  config: { initialRouteName: 'Tabs', screens: { SignIn: 'sign-in' } },
};

const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

export function RootNavigator(): ReactElement {
  const status = useStore(useServices().account.store, (state) => state.status);
  const { canvas, primary } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background: canvas, primary },
  };
  return (
    <NavigationContainer theme={theme} linking={LINKING} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        {status !== 'signedOut' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Chat" component={ChatRoute} />
            <Stack.Screen name="Voice" component={VoiceScreen} options={SLIDE_UP} />
            <Stack.Screen name="Artifact" component={ArtifactScreen} />
            <Stack.Screen name="Presets" component={PresetsScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="OpenRouterKey" component={OpenRouterKeyScreen} />
            <Stack.Screen name="VoiceSettings" component={VoiceSettingsScreen} />
            <Stack.Screen name="Devices" component={DevicesScreen} />
            <Stack.Screen name="SmsBridge" component={SmsBridgeScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        )}
        {/* A changed navigationKey removes the screen, so every change of status closes it. */}
        {status !== 'signedIn' && (
          <Stack.Screen
            name="SignIn"
            navigationKey={status}
            component={SignInScreen}
            options={SLIDE_UP}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
