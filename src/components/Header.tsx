import { useIsFocused, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '../theme';
import { IconButton } from './IconButton';
import { StatusDot } from './StatusDot';
import { Text } from './Text';
import { useBackHandler } from './useBackHandler';
import { useIsCompactHeight } from './useIsCompactHeight';

interface LargeHeaderProps {
  title: string;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
}

/** The header of a tab's first screen. */
export function LargeHeader({
  title,
  actions,
}: LargeHeaderProps): ReactElement {
  const isCompact = useIsCompactHeight();
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 px-4',
        isCompact ? 'min-h-[52px] py-1' : 'min-h-[68px] py-3',
      )}
    >
      <Text
        variant={isCompact ? 'heading' : 'title'}
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

/** A header does not scroll, so its text must leave room for the content. */
const MAX_FONT_SCALE = 1.6;

interface BackHeaderProps extends LargeHeaderProps {
  subtitle?: string;
  /** Puts a status dot of this tone before `subtitle`. */
  status?: Tone;
  /** Replaces going back, for this control and Android's back button, and turns off iOS's swipe. */
  onBack?: () => void;
}

export function BackHeader({
  title,
  subtitle,
  status,
  actions,
  onBack,
}: BackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const handleBack = onBack ?? (() => navigation.goBack());
  const hasCustomBack = onBack !== undefined;
  useBackHandler(handleBack, isFocused && hasCustomBack);
  useEffect(() => {
    if (hasCustomBack) {
      navigation.setOptions({ gestureEnabled: false });
      return () => navigation.setOptions({ gestureEnabled: true });
    }
  }, [hasCustomBack, navigation]);
  return (
    <View className="min-h-[60px] flex-row items-center py-1.5 pr-1">
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        size={28}
        onPress={handleBack}
      />
      <View className="flex-1 pr-2">
        <Text
          variant="rowTitle"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined &&
          (status ? (
            <StatusDot
              tone={status}
              label={subtitle}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            />
          ) : (
            <Text
              variant="detail"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ))}
      </View>
      {actions}
    </View>
  );
}
