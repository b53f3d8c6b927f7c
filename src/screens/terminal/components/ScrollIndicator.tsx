import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../../i18n/format';
import { clamp } from '../../../utils/math';

interface ScrollIndicatorProps {
  /** The number of lines above the view. */
  offset: number;
  /** The `offset` at the bottom. */
  maxOffset: number;
  rowCount: number;
  /** Scrolls down a page for 1, and up for -1. */
  onScrollPage(direction: 1 | -1): void;
}

/** Shown while scrolled up. A screen reader cannot swipe the output, and adjusts this instead. */
export function ScrollIndicator({
  offset,
  maxOffset,
  rowCount,
  onScrollPage,
}: ScrollIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const fraction = clamp(offset / maxOffset, 0, 1);
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('terminal.scrollback')}
      aria-valuetext={t('terminal.scrollback.position', {
        lineNumber: formatNumber(offset + 1),
        lineCount: formatNumber(maxOffset + rowCount),
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onScrollPage(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      className="absolute inset-y-1 right-0 w-3 items-end pr-[3px]"
    >
      <View style={{ flexGrow: fraction }} />
      {fraction < 1 && (
        <View className="h-10 w-[3px] rounded-full bg-muted/60" />
      )}
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}
