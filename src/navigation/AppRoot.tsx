import type { InitialState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary, ToastHost } from '../components';
import { i18n } from '../i18n';
import { ServicesContext } from '../services';
import { RuntimeContext, useAppSelector } from '../store/hooks';
import type { Runtime } from '../store/types';
import { ThemeScope } from '../theme';
import { RootNavigator } from './RootNavigator';

interface AppThemeProps {
  children: ReactNode;
}

function AppTheme({ children }: AppThemeProps): ReactElement {
  const appearance = useAppSelector(state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeScope scheme={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeScope>
  );
}

interface AppRootProps {
  runtime: Runtime;
  initialState?: InitialState;
}

/** The app's providers around its navigators. */
export function AppRoot({ runtime, initialState }: AppRootProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <ServicesContext value={runtime.services}>
        <StoreProvider store={runtime.store}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView style={styles.fill}>
              <KeyboardProvider>
                <AppTheme>
                  <ToastHost>
                    <ErrorBoundary>
                      <RootNavigator initialState={initialState} />
                    </ErrorBoundary>
                  </ToastHost>
                </AppTheme>
              </KeyboardProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
