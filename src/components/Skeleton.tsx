import { clsx } from 'clsx';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';

interface SkeletonProps {
  /** The size and corner radius of the placeholder. */
  className: string;
}

export function Skeleton({ className }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View className={clsx('overflow-hidden', className)}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View className="flex-1 bg-input" />
      </Animated.View>
    </View>
  );
}

interface SkeletonRowsProps {
  rowCount?: number;
}

/** A card of placeholders in the shape of `Row`. */
export function SkeletonRows({
  rowCount = 3,
}: SkeletonRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card dividers="tile">
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-2.5">
            <Skeleton className="h-10 w-10 rounded-tile" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-1/2 rounded-full" />
              <Skeleton className="h-3 w-1/3 rounded-full" />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}
