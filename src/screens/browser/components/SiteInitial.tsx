import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatHost } from '../../../browser/address';
import { Text } from '../../../components';
import { TINT_CLASSES, type Tone } from '../../../theme';

const SITE_TONES: Tone[] = ['link', 'success', 'agent', 'warning'];

const SIZES = {
  small: { boxClass: 'h-5 w-5 rounded-md', variant: 'caption' },
  regular: { boxClass: 'h-10 w-10 rounded-tile', variant: 'rowTitle' },
  large: { boxClass: 'h-14 w-14 rounded-card', variant: 'heading' },
} as const;

/** A site's letter and colour stand in for its favicon, which would need a request. */
export function getSiteBadge(url: string): {
  host: string;
  initial: string;
  tone: Tone;
} {
  const host = formatHost(url);
  const checksum = [...host].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 251,
    0,
  );
  const initial = /[a-z\d]/.exec(host)?.[0].toUpperCase() ?? '';
  return { host, initial, tone: SITE_TONES[checksum % SITE_TONES.length] };
}

interface SiteInitialProps {
  url: string;
  size: keyof typeof SIZES;
}

export function SiteInitial({ url, size }: SiteInitialProps): ReactElement {
  const { initial, tone } = getSiteBadge(url);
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
        {initial}
      </Text>
    </View>
  );
}
