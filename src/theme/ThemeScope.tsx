import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PALETTES, parseHexColor } from './colors';
import type { ColorScheme, Palette } from './colors';

function createVariables(palette: Palette): Record<string, string> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, color]) => [
        `--color-${name}`,
        parseHexColor(color).join(' '),
      ]),
    ),
  );
}

const VARIABLES = {
  light: createVariables(PALETTES.light),
  dark: createVariables(PALETTES.dark),
};

const SchemeContext = createContext<ColorScheme>('light');

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Fills its parent and applies `scheme` to every colour below it. */
export function ThemeScope({
  scheme,
  children,
}: ThemeScopeProps): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return useContext(SchemeContext);
}

/** Returns the current palette, for props that do not accept a class. */
export function useColors(): Palette {
  return PALETTES[useScheme()];
}
