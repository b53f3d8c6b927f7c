import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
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

/** The dot is centred on the first line of a label that wraps. */
const LABEL_LINE_HEIGHT = 18;

interface StatusDotProps {
  /** `muted` is drawn hollow, so that colour is not the only signal. */
  tone: Tone;
  label?: string;
  numberOfLines?: number;
  maxFontSizeMultiplier?: number;
}

export function StatusDot({
  tone,
  label,
  numberOfLines = 2,
  maxFontSizeMultiplier,
}: StatusDotProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const lineHeight =
    LABEL_LINE_HEIGHT * Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  return (
    <View className="flex-row items-start gap-1.5">
      <View
        className="justify-center"
        style={label !== undefined && { height: lineHeight }}
      >
        <View className={clsx('h-2 w-2 rounded-full', DOT_CLASSES[tone])} />
      </View>
      {label !== undefined && (
        <Text
          variant="detail"
          numberOfLines={numberOfLines}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          className="shrink"
        >
          {label}
        </Text>
      )}
    </View>
  );
}
