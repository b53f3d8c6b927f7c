import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TINT_CLASSES } from '../theme';
import type { Tone } from '../theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconTile({
  icon,
  tone = 'link',
  size = 'regular',
}: IconTileProps): ReactElement {
  const isLarge = size === 'large';
  return (
    <View
      className={clsx(
        'items-center justify-center',
        isLarge ? 'h-24 w-24 rounded-[28px]' : 'h-10 w-10 rounded-tile',
        TINT_CLASSES[tone],
      )}
    >
      <Icon icon={icon} color={tone} size={isLarge ? 44 : 20} />
    </View>
  );
}
