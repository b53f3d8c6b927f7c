import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '../theme';
import type { ColorName } from '../theme';
import { Icon } from './Icon';
import { usePendingAction } from './usePendingAction';

const FILL_CLASSES = {
  plain: 'bg-transparent',
  card: 'bg-card',
  input: 'bg-input',
  primary: 'bg-primary',
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  /** While a returned promise is pending, the button is busy. */
  onPress: () => unknown;
  variant?: keyof typeof FILL_CLASSES;
  color?: ColorName;
  size?: number;
  busy?: boolean;
  disabled?: boolean;
  selected?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'white' : 'link',
  size = 22,
  busy = false,
  disabled = false,
  selected,
  testID,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const [handlePress, isPending] = usePendingAction(onPress);
  const isBusy = busy || isPending;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      aria-selected={selected}
      disabled={disabled || isBusy}
      onPress={handlePress}
      testID={testID}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        FILL_CLASSES[variant],
        disabled && 'opacity-40',
      )}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={size} />
      )}
    </Pressable>
  );
}
