import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useServices } from '../services';
import { Icon } from './Icon';
import { Text } from './Text';

const LONG_PRESS_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;

/** A modifier key is `once` for the next key, or `locked` until pressed again. */
export type StickyState = 'off' | 'once' | 'locked';

interface KeyCapProps {
  /** The accessibility label. */
  label: string;
  /** What the key shows. Defaults to `label`. */
  text?: string;
  icon?: LucideIcon;
  onPress: () => void;
  onLongPress?: () => void;
  /** Calls `onPress` repeatedly while the key is held. */
  repeat?: boolean;
  sticky?: StickyState;
  disabled?: boolean;
  /** Layout classes. Defaults to an equal share of the row. */
  className?: string;
}

export function KeyCap({
  label,
  text = label,
  icon,
  onPress,
  onLongPress,
  repeat = false,
  sticky,
  disabled = false,
  className = 'flex-1',
}: KeyCapProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatPress = useEffectEvent(onPress);
  useEffect(() => {
    if (isRepeating && !disabled) {
      repeatPress();
      const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isRepeating, disabled]);

  function handleLongPress(): void {
    haptics.trigger('impact');
    setIsRepeating(repeat);
    onLongPress?.();
  }

  const isActive = sticky === 'once' || sticky === 'locked';
  const color = isActive ? 'white' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={sticky && isActive}
      aria-valuetext={sticky === 'locked' ? t('common.locked') : undefined}
      disabled={disabled}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => {
        haptics.trigger('selection');
        onPress();
      }}
      onLongPress={repeat || onLongPress ? handleLongPress : undefined}
      onPressOut={() => setIsRepeating(false)}
      className={clsx(
        'h-11 items-center justify-center rounded-lg',
        isActive ? 'bg-primary active:opacity-70' : 'active:bg-input',
        disabled && 'opacity-40',
        className,
      )}
    >
      {icon ? (
        <Icon icon={icon} color={color} size={18} />
      ) : (
        <Text
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="font-medium"
        >
          {text}
        </Text>
      )}
      {sticky === 'locked' && (
        <View className="absolute bottom-1.5 h-0.5 w-4 rounded-full bg-white" />
      )}
    </Pressable>
  );
}
