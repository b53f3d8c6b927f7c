import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TINT_CLASSES } from '../theme';
import type { Tone } from '../theme';
import { Icon } from './Icon';

const SIZES = {
  regular: { tileClass: 'h-10 w-10 rounded-tile', iconSize: 20 },
  medium: { tileClass: 'h-14 w-14 rounded-[16px]', iconSize: 28 },
  large: { tileClass: 'h-24 w-24 rounded-[28px]', iconSize: 44 },
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({
  icon,
  tone = 'link',
  size = 'regular',
}: IconTileProps): ReactElement {
  const { tileClass, iconSize } = SIZES[size];
  return (
    <View
      className={clsx(
        'items-center justify-center',
        tileClass,
        TINT_CLASSES[tone],
      )}
    >
      <Icon icon={icon} color={tone} size={iconSize} />
    </View>
  );
}
