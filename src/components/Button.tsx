import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { usePendingAction } from './usePendingAction';

const VARIANTS = {
  primary: { fillClass: 'bg-primary', color: 'white' },
  secondary: { fillClass: 'bg-input', color: 'foreground' },
  destructive: { fillClass: 'bg-destructive', color: 'white' },
  plain: { fillClass: 'bg-transparent', color: 'link' },
} as const;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is busy. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button and is shown below it. */
  disabledReason?: string;
  /** Layout classes for the outer view. */
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  disabledReason,
  className,
  testID,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const [handlePress, isPending] = usePendingAction(onPress);
  const isBusy = busy || isPending;
  const isDisabled = disabled || disabledReason !== undefined;
  const color = isDisabled ? 'muted' : VARIANTS[variant].color;
  const isPlain = variant === 'plain';
  return (
    <View className={clsx('gap-1.5', className)}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={isBusy}
        accessibilityHint={disabledReason}
        disabled={isDisabled || isBusy}
        onPress={handlePress}
        testID={testID}
        className={clsx(
          'min-w-11 flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70',
          isPlain ? 'min-h-11 px-2' : 'min-h-12 px-4',
          isDisabled && !isPlain ? 'bg-input/60' : VARIANTS[variant].fillClass,
        )}
      >
        {isBusy ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          icon && <Icon icon={icon} color={color} size={18} />
        )}
        <Text variant="rowTitle" color={color} className="shrink text-center">
          {label}
        </Text>
      </Pressable>
      {disabledReason !== undefined && (
        <Text variant="detail" className="text-center">
          {disabledReason}
        </Text>
      )}
    </View>
  );
}
