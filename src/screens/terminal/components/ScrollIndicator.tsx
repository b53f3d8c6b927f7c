import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clamp } from '../../../utils/math';

interface ScrollIndicatorProps {
  /** 0 at the oldest line and 1 at the bottom. */
  fraction: number;
}

export function ScrollIndicator({
  fraction,
}: ScrollIndicatorProps): ReactElement {
  const above = clamp(fraction || 0, 0, 1);
  return (
    <View pointerEvents="none" className="absolute inset-y-1 right-[3px]">
      <View style={{ flexGrow: above }} />
      <View className="h-10 w-[3px] rounded-full bg-muted/60" />
      <View style={{ flexGrow: 1 - above }} />
    </View>
  );
}
