import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type { InitialState, Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../store/hooks';
import { PALETTES, useScheme } from '../theme';
import type { Palette } from '../theme';
import { AppNavigator } from './AppNavigator';
import { AuthNavigator } from './AuthNavigator';

function createTheme(base: Theme, { background }: Palette): Theme {
  return { ...base, colors: { ...base.colors, background } };
}

const THEMES = {
  light: createTheme(DefaultTheme, PALETTES.light),
  dark: createTheme(DarkTheme, PALETTES.dark),
};

interface RootNavigatorProps {
  /** The routes that the signed-in app starts with. */
  initialState?: InitialState;
}

export function RootNavigator({
  initialState,
}: RootNavigatorProps): ReactElement {
  const theme = THEMES[useScheme()];
  const isSignedIn = useAppSelector(state => state.session.token !== null);
  return isSignedIn ? (
    <NavigationContainer key="app" theme={theme} initialState={initialState}>
      <AppNavigator />
    </NavigationContainer>
  ) : (
    <NavigationContainer key="auth" theme={theme}>
      <AuthNavigator />
    </NavigationContainer>
  );
}
