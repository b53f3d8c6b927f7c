import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Row } from './Row';
import type { RowProps } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'detail' | 'status' | 'icon' | 'tone' | 'disabled' | 'testID'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row that is one switch: a press anywhere on it toggles `value`. */
export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.detail}
      disabled={rowProps.disabled}
      onPress={() => onValueChange(!value)}
      className="active:bg-input/60"
    >
      <Row
        {...rowProps}
        accessory={
          <View
            className={clsx(
              'w-[51px] rounded-full p-0.5',
              value ? 'bg-toggle' : 'bg-muted/40',
              rowProps.disabled && 'opacity-40',
            )}
          >
            <Animated.View style={thumbStyle}>
              <View className="h-[27px] w-[27px] rounded-full bg-white" />
            </Animated.View>
          </View>
        }
      />
    </Pressable>
  );
}
