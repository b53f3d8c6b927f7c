import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { AppParams, TabRoute } from './types';

export type AppNavigation = NativeStackNavigationProp<AppParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation() as unknown as AppNavigation;
}

/** Returns a function that closes full-screen routes and shows a tab's first screen. */
export function useOpenTab(): (route: TabRoute) => void {
  const navigation = useAppNavigation();
  return useCallback(
    route =>
      navigation.navigate(
        'Tabs',
        { screen: `${route}Tab`, params: { screen: route, pop: true } },
        { pop: true },
      ),
    [navigation],
  );
}
