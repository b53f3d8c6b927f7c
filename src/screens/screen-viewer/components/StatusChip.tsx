import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusDot, Text, useAnnouncement } from '../../../components';
import type { ScreenSession } from '../../../screen-viewer/screen-session';
import { useObservable } from '../../../store/hooks';

const TONES = {
  requested: 'muted',
  live: 'success',
  slow: 'warning',
  reconnecting: 'warning',
  ended: 'muted',
  failed: 'danger',
} as const;

interface StatusChipProps {
  session: ScreenSession;
  /** Stacks the figures, for the rail beside the picture in landscape. */
  isCompact: boolean;
}

export function StatusChip({
  session,
  isCompact,
}: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  const { state } = useObservable(session.status);
  const { frameRate, latencyMs, isSlow } = useObservable(session.metrics);
  const condition = state === 'live' && isSlow ? 'slow' : state;
  const conditionText = t(`screen.status.${condition}`);
  useAnnouncement(conditionText);

  function getLines(): string[] {
    if (state !== 'live' || latencyMs === null) {
      // The canvas names these states too, and they do not fit in the rail.
      return isCompact ? [] : [conditionText];
    }
    const name = isSlow ? 'slow' : 'still';
    return [
      frameRate > 0 && !isSlow
        ? t('screen.status.frameRate', { value: frameRate })
        : t(
            isCompact ? `screen.status.${name}.short` : `screen.status.${name}`,
          ),
      t('screen.status.latency', { value: latencyMs }),
    ];
  }

  const lines = getLines();
  return (
    <View
      testID="screen-status"
      accessible
      aria-label={[...new Set([conditionText, ...lines])].join(', ')}
      className={
        isCompact
          ? 'h-[52px] w-14 items-center justify-center gap-1'
          : 'min-h-8 shrink flex-row items-center gap-2 rounded-full bg-card px-3'
      }
    >
      <StatusDot tone={TONES[condition]} />
      <Text
        variant={isCompact ? 'caption' : 'detail'}
        color={isCompact ? 'muted' : 'foreground'}
        numberOfLines={isCompact ? 2 : 1}
        maxFontSizeMultiplier={isCompact ? 1 : 1.4}
        tabular
        className={clsx('shrink text-center', !isCompact && 'font-medium')}
      >
        {lines.join(isCompact ? '\n' : ' · ')}
      </Text>
    </View>
  );
}
