import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getSiteInitial } from '../../../browser/site-badge';
import { Text } from '../../../components';
import { TINT_CLASSES, type Tone } from '../../../theme';

const SIZES = {
  small: { boxClass: 'h-5 w-5 rounded-md', variant: 'caption' },
  regular: { boxClass: 'h-10 w-10 rounded-tile', variant: 'rowTitle' },
  large: { boxClass: 'h-14 w-14 rounded-card', variant: 'heading' },
} as const;

interface SiteInitialProps {
  url: string;
  tone: Tone;
  size: keyof typeof SIZES;
}

export function SiteInitial({
  url,
  tone,
  size,
}: SiteInitialProps): ReactElement {
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center',
        SIZES[size].boxClass,
        TINT_CLASSES[tone],
      )}
    >
      <Text variant={SIZES[size].variant} color={tone} allowFontScaling={false}>
        {getSiteInitial(url)}
      </Text>
    </View>
  );
}
