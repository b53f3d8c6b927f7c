import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme';
import { Text } from './Text';

const DOT_CLASSES: Record<Tone, string> = {
  link: 'bg-link',
  success: 'bg-success',
  warning: 'bg-warning',
  danger: 'bg-danger',
  agent: 'bg-agent',
  muted: 'border border-muted',
};

interface StatusDotProps {
  /** `muted` is drawn hollow, so that colour is not the only signal. */
  tone: Tone;
  label?: string;
}

export function StatusDot({ tone, label }: StatusDotProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={clsx('h-2 w-2 rounded-full', DOT_CLASSES[tone])} />
      {label !== undefined && (
        <Text variant="detail" numberOfLines={2} className="shrink">
          {label}
        </Text>
      )}
    </View>
  );
}
