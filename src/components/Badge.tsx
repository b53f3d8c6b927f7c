import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TINT_CLASSES } from '../theme';
import type { Tone } from '../theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'muted' }: BadgeProps): ReactElement {
  return (
    <View className={clsx('rounded-full px-2.5 py-1', TINT_CLASSES[tone])}>
      <Text variant="caption" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}
