import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../components';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, for virtualized lists, whose rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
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
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
