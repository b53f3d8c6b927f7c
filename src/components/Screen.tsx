import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme';
import type { ColorName } from '../theme';
import { useRefreshControl } from './useRefreshControl';

/** Leaves room for the focused field's error and the button below it. */
const KEYBOARD_CLEARANCE = 96;

/** The app-wide banners that the navigator places below each screen's header. */
export const BannersContext = createContext<ReactNode>(null);

interface ScreenProps {
  /** A `LargeHeader` or a `BackHeader`. */
  header?: ReactNode;
  /** With false, the content fills the screen without padding: use it for lists. */
  scroll?: boolean;
  /** Enables pull to refresh until the returned promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  background?: ColorName;
  showBanners?: boolean;
  children: ReactNode;
}

/** Keeps a screen's content inside the safe area and above the keyboard. */
export function Screen({
  header,
  scroll = true,
  onRefresh,
  footer,
  background = 'background',
  showBanners = true,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const banners = useContext(BannersContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // Otherwise the scroll view moves the focused field above the keyboard.
  const isResizedByKeyboard = !scroll || Boolean(footer);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isResizedByKeyboard}
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <View
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: bottomInset,
        }}
      >
        {header}
        {showBanners && banners}
        {scroll ? (
          <KeyboardAwareScrollView
            enabled={!isResizedByKeyboard}
            bottomOffset={KEYBOARD_CLEARANCE}
            style={styles.fill}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <View className="gap-2 px-4 py-2">{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: 16,
    paddingBottom: 16,
  },
});
