import { vars } from 'nativewind';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './colors';

const SchemeContext = createContext<ColorScheme>('light');

function createVariables(colors: Colors): Record<string, string> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([role, value]) => [`--color-${role}`, value])),
  );
}

const VARIABLES = { light: createVariables(COLORS.light), dark: createVariables(COLORS.dark) };

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

/** Returns colour values for props that take no class name. */
export function useColors(): Colors {
  return COLORS[useScheme()];
}

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Fills its parent and binds the colour roles of its subtree to `scheme`. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
