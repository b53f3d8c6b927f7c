import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { StatusDot, Text } from '../../../components';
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
}

export function StatusChip({ session }: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  const { state } = useObservable(session.status);
  const { frameRate, latencyMs, isSlow } = useObservable(session.metrics);
  const condition = state === 'live' && isSlow ? 'slow' : state;
  const conditionText = t(`screen.status.${condition}`);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(conditionText),
    [conditionText],
  );

  const motionText =
    frameRate > 0
      ? t('screen.status.frameRate', { value: frameRate })
      : t('screen.status.still');
  const text =
    state === 'live' && latencyMs !== null
      ? t('screen.status.latency', {
          status: isSlow ? conditionText : motionText,
          value: latencyMs,
        })
      : conditionText;
  return (
    <View
      testID="screen-status"
      className="min-h-8 shrink flex-row items-center gap-2 rounded-full bg-card/90 px-3"
    >
      <StatusDot tone={TONES[condition]} />
      <Text
        variant="detail"
        color="foreground"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="shrink font-medium"
        style={styles.figures}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
});
