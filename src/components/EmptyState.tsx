import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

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
  return (
    <View className="grow items-center justify-center px-6 py-8">
      <IconTile icon={icon} tone={tone} size="large" />
      <Text variant="heading" role="heading" className="mt-5 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" className="mt-2 max-w-72 text-center">
          {message}
        </Text>
      )}
      <View className="mt-5 w-full max-w-[264px] gap-2">
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}
