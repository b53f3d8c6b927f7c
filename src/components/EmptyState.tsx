import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsCompactHeight } from './useIsCompactHeight';
import { useIsLargeText } from './useIsLargeText';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Further buttons, shown below `action`. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const gapClass = isCompact ? 'mt-3' : 'mt-5';
  return (
    <View
      className={clsx(
        'grow items-center justify-center',
        isCompact ? 'py-3' : 'py-8',
        isLargeText ? 'px-4' : 'px-6',
      )}
    >
      <IconTile
        icon={icon}
        tone={tone}
        size={isCompact || isLargeText ? 'medium' : 'large'}
      />
      <Text
        variant="heading"
        role="heading"
        maxFontSizeMultiplier={1.6}
        className={clsx('max-w-full text-center', gapClass)}
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text
          color="muted"
          className={clsx(
            'mt-2 w-full text-center',
            isCompact || isLargeText ? 'max-w-[480px]' : 'max-w-72',
          )}
        >
          {message}
        </Text>
      )}
      <View
        className={clsx(
          'w-full gap-2',
          gapClass,
          isLargeText ? 'max-w-[480px]' : 'max-w-[264px]',
        )}
      >
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}
