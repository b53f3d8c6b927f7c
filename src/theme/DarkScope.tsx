import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { ThemeScope } from './ThemeScope';

interface DarkScopeProps {
  children: ReactNode;
}

/** Wraps a screen that is dark in both themes, with its sheets and status bar. */
export function DarkScope({ children }: DarkScopeProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </ThemeScope>
  );
}
