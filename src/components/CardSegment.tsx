import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Card';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  dividers?: 'tile' | 'text';
  children: ReactNode;
}

/** One row's part of a card, for virtualized lists, whose rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  dividers,
  children,
}: CardSegmentProps): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden bg-card',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card',
      )}
    >
      {!isFirst && <Divider inset={dividers} />}
      {children}
    </View>
  );
}
