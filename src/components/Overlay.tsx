import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from './useBackHandler';

const ENTER_DURATION_MS = 180;

interface OverlayProps {
  placement: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop, entry animation and keyboard avoidance of sheets and dialogs. */
export function Overlay({
  placement,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const enterDistance = placement === 'bottom' ? 64 : 12;
  useBackHandler(onClose);
  useEffect(() => {
    progress.set(withTiming(1, { duration: ENTER_DURATION_MS }));
  }, [progress]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * enterDistance }],
  }));
  return (
    <Animated.View style={[styles.fill, fadeStyle]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-black/60"
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[
          styles.fill,
          styles[placement],
          { paddingTop: insets.top + 12 },
        ]}
      >
        <Animated.View
          style={[
            styles.panel,
            placement === 'center' && { marginBottom: insets.bottom + 12 },
            slideStyle,
          ]}
          pointerEvents="box-none"
        >
          <View
            role="dialog"
            aria-modal
            onAccessibilityEscape={onClose}
            className={
              placement === 'bottom'
                ? 'w-full max-w-[560px] shrink'
                : 'w-[86%] max-w-[360px] shrink'
            }
          >
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  panel: { flexShrink: 1, alignItems: 'center' },
});
