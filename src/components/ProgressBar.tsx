import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from '../utils/math';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressBar({
  fraction,
  label,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 overflow-hidden rounded-full bg-input"
    >
      <View
        className="h-1 rounded-full bg-primary"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
