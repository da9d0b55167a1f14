import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemePreference } from '@/store/preferencesStore';

import { ThemeScope } from './ThemeScope';

interface AppThemeProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Applies the user's theme to the app and to the system's own views, such as the share sheet. */
export function AppTheme({ preference, children }: AppThemeProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  useEffect(() => colorScheme.set(preference), [preference]);
  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  );
}
